import { expect, expectSound, signInThrough, test as base } from './support'
import { GATE, startNginx } from './support/nginx'

const { ABS_URL, ABS_NGINX } = process.env

const test = base.extend<{ nginx: Awaited<ReturnType<typeof startNginx>> }>({
  async nginx({ login }, use) {
    const { SSL_CERT_FILE = '' } = process.env
    const nginx = await startNginx(login.address)
    await use(nginx)
    process.env.SSL_CERT_FILE = SSL_CERT_FILE
    await nginx.close()
  },
})

test.skip(!ABS_URL || !ABS_NGINX, 'It needs a real server, nginx and openssl, on Linux.')

test('sign-in, streaming, download and sync work behind nginx with a private authority, a sub-path and a header', async ({
  app,
  page,
  request,
  login,
  nginx,
}) => {
  const button = (name) => page.getByRole('button', { name, exact: true }).first()
  const field = (name: string) => page.getByLabel(name, { exact: true })
  const { user } = await (await request.post(`${ABS_URL}/login`, { data: login })).json()
  const headers = { authorization: `Bearer ${user.accessToken}` }
  const read = async (path: string) => (await request.get(`${ABS_URL}/api${path}`, { headers })).json()
  const library = (await read('/libraries')).libraries.find(({ mediaType }) => mediaType === 'book')
  const { results } = await read(`/libraries/${library.id}/items?limit=100&sort=media.duration`)
  const progressOf = ({ mediaProgress }, id) => mediaProgress.find((each) => each.libraryItemId === id)
  const book = results.find(
    ({ id, isMissing, media }) =>
      media.duration >= 120 && media.coverPath && !isMissing && !progressOf(user, id),
  )
  expect(book, 'a book of two minutes or more, with a cover, that the account has not begun').toBeDefined()

  async function expectRefusal(path: string, words: string) {
    await field('Server address').fill(nginx.origin + path)
    await button('Connect').click()
    await expect(page.getByRole('alert')).toContainText(words)
  }
  await app.open()
  await expectRefusal('/books', 'certificate')
  process.env.SSL_CERT_FILE = nginx.authorityFile
  await expectRefusal('/basic', 'HTTP Basic')
  await expectRefusal('/books', 'custom header')

  await button('More options').click()
  await button('Add header').click()
  await field('Header 1 name').fill(GATE.name)
  await field('Header 1 value').fill(GATE.value)
  await signInThrough(page, { ...login, address: `${nginx.origin}/books/item/${book.id}` })

  await app.restart(`/item/${book.id}`)
  await button(/^Play/).click()
  await expectSound(page)
  for (let skips = 0; skips < 2; skips++) await button(/^Skip forward/).click()
  await expectSound(page)
  await button(/^Pause/).click()
  await expect.poll(async () => progressOf(await read('/me'), book.id)?.currentTime).toBeGreaterThan(60)
  await button('Download').click()
  await expect(button('Remove download')).toBeVisible()

  await app.open('/add-server')
  await field('Server address').fill(login.address)
  await field('Username').fill(login.username)
  await field('Password').fill(login.password)
  await button('Connect').click()
  if (login.address.startsWith('http:')) await button('Connect anyway').click()
  await button('Use as second address').click()
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
  await app.open('/servers')
  await page.getByRole('button', { name: /^Edit/ }).click()
  await expect(field('Second address')).toHaveValue(login.address)

  const requests = await nginx.requests()
  expect(requests.filter((line) => !line.includes(GATE.value) && !line.endsWith('/status'))).toEqual([])
  const passed = requests.filter((line) => /^(101|20\d) /.test(line)).join('\n')
  for (const path of [/\/cover\?/, /\/file\/\w+$/m, /\/download$/m, /\/local-all$/m, /\/socket\.io\//]) {
    expect(passed).toMatch(path)
  }
})
