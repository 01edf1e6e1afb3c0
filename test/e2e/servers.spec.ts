import type { Page } from '@playwright/test'
import { ACCOUNTS, startStandIn } from '../../demo-server'
import { expect, expectSound, signInThrough, soundOf, test } from './support'
import { button, openTab, pressPlay } from './support/controls'

const field = (page: Page, name: string) => page.getByLabel(name, { exact: true })

test.use({
  anyLibraryWillDo: true,
  serverOptions: { library: { books: [{ id: 'b1', title: 'Tide', files: [300] }] } },
})

test('Acceptance 1, First connection: Home shows the libraries, and Servers lists one active server', async ({
  app,
  page,
  login,
}) => {
  await app.signIn({ address: ` ${login.address.replace('http://', '')}/library/any/bookshelf ` })
  await expect(page.getByText('Audiobooks').first()).toBeVisible()
  await openTab(page, 'Settings')
  await button(page, /^Servers/).click()
  await expect(button(page, /Active/)).toHaveCount(1)
  await expect(button(page, /Active/)).toContainText(login.address)
})

test('Acceptance 2, Wrong password: the message is inline and nothing is saved', async ({
  app,
  page,
  login,
}) => {
  await app.open()
  await field(page, 'Server address').fill(login.address)
  await field(page, 'Username').fill(login.username)
  await field(page, 'Password').fill('not it')
  await page.keyboard.press('Enter')
  if (login.address.startsWith('http:')) await button(page, 'Connect anyway').click()
  await expect(page.getByRole('alert')).toHaveText('Wrong username or password')
  expect([...app.secrets.keys()].filter((name) => name.includes('tokens'))).toEqual([])
  await app.restart()
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible()
})

test('Acceptance 11, Two servers: switching changes the library and stops playback after a sync', async ({
  app,
  page,
  server,
}) => {
  const other = await startStandIn({ seed: 2, library: { books: [{ title: 'Ember', files: [60] }] } })
  await app.signIn({ address: other.url })
  await app.open('/servers')
  await button(page, 'Add').click()
  await field(page, 'Label').fill('Attic')
  await signInThrough(page, { address: server.url, ...ACCOUNTS.listener })
  await button(page, /^Tide/).first().click()
  await pressPlay(page)
  await expectSound(page)

  await openTab(page, 'Settings')
  await button(page, new RegExp(`^127.0.0.1:${other.port}`)).click()
  await expect(button(page, /^Ember/).first()).toBeVisible()
  expect(server.control.progress('b1').currentTime).toBeGreaterThan(0)
  expect((await soundOf(page))?.playing ?? false).toBe(false)

  await openTab(page, 'Settings')
  await button(page, 'Delete Attic').click()
  await expect(page.getByRole('dialog')).toContainText('Downloads from this server will also be removed')
  await button(page, 'Delete').click()
  await expect(button(page, /^Attic/)).toHaveCount(0)
  await other.close()
})

test('an SSO user whose session ended is offered SSO, not a password', async ({ app, page, server }) => {
  server.control.configure({ authMethods: ['openid'], openIdRedirects: ['audiobookclient://oauth'] })
  async function signInWithSso() {
    await expect(field(page, 'Password')).toHaveCount(0)
    await button(page, /OpenId|SSO/i).click()
    await expect.poll(() => app.signInPages.length).toBe(1)
    const follow = async (url) => (await fetch(url, { redirect: 'manual' })).headers.get('location')
    app.host().finishSignIn(await follow(await follow(`${app.signInPages.pop()}&user=listener`)))
    await expect(button(page, /^Tide/).first()).toBeVisible()
  }

  await app.open()
  await field(page, 'Server address').fill(server.url)
  await button(page, 'Connect').click()
  await button(page, 'Connect anyway').click()
  await signInWithSso()

  server.control.expireAccessTokens()
  server.control.revokeRefreshTokens()
  await page.clock.install()
  await app.restart()
  // A refused refresh is doubted for half a minute first.
  const address = field(page, 'Server address')
  await expect(async () => {
    await page.clock.fastForward(10_000)
    await expect(address).toHaveValue(server.url, { timeout: 500 })
  }).toPass()
  await signInWithSso()
})

test('a required header goes with everything, and a stream moves to the second address', async ({
  app,
  page,
  server,
}) => {
  const first = await server.listen()
  server.control.fault({ kind: 'require-header', name: 'X-Gate', value: 'open-sesame' })
  await app.open()
  await button(page, 'More options').click()
  await button(page, 'Add header').click()
  await field(page, 'Header 1 name').fill('X-Gate')
  await field(page, 'Header 1 value').fill('open-sesame')
  await signInThrough(page, { address: first.url, ...ACCOUNTS.listener })

  await app.restart('/servers')
  await button(page, /^Edit/).click()
  await field(page, 'Second address').fill(server.url)
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText('a stranger’s machine')
  await button(page, 'Save anyway').click()
  await expect(page.getByRole('heading', { name: 'Servers' })).toBeVisible()

  await openTab(page, 'Home')
  await button(page, /^Tide/).first().click()
  await pressPlay(page)
  await expectSound(page)
  await first.close()
  await button(page, /^Skip forward/).click()
  await expect.poll(() => server.control.progress('b1')?.currentTime).toBeGreaterThan(30)
  await expectSound(page)

  const paths = server.control.requests.map((request) => request.path).join()
  for (const part of ['/cover', '/file/', '/socket.io']) expect(paths).toContain(part)
  // Plain http is first asked without the header who it is, and covers may be asked for meanwhile.
  const refused = server.control.requests.filter((request) => request.status === 403)
  expect(refused.filter(({ path }) => !/\/(status|cover)$/.test(path))).toEqual([])
})

test.describe('without a keychain', () => {
  test.use({ hasKeychain: false })

  test('the app says so, and the demo still works after a restart', async ({ app, page }) => {
    await app.open()
    await expect(page.getByText('No keychain on this computer')).toBeVisible()
    await button(page, 'Try the demo').click()
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
    await app.restart('/servers')
    await expect(button(page, /^Demo/)).toContainText('Synced')
    await expect(button(page, /^Demo/)).not.toContainText('Signed out')
  })
})
