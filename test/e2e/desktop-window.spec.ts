import { expect, expectSound, soundOf, test } from './support'
import { pressPlay } from './support/controls'

test.use({ serverOptions: { library: { books: [{ id: 'tide', title: 'Tide', durationSec: 600 }] } } })

test('a second window takes over at the same place, and the first falls silent', async ({
  app,
  page,
  server,
}) => {
  server.control.setProgress('tide', { currentTime: 300 })
  await app.signIn()
  await app.open('/item/tide')
  await pressPlay(page)
  await expectSound(page)

  const second = await page.context().newPage()
  await app.open('/item/tide', second)
  await expect(page.getByText('The app is open in another window.')).toBeVisible()
  expect(await soundOf(page)).toBeNull()
  await pressPlay(second)
  await expectSound(second)
  expect((await soundOf(second))?.offsetSec).toBeGreaterThan(280)

  await page.getByRole('button', { name: 'Use it here' }).click()
  await expect(second.getByText('The app is open in another window.')).toBeVisible()
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
})

test('a window without the key gets nothing but the way in, and the key leaves the address', async ({
  app,
  page,
}) => {
  const { origin } = new URL(app.host().url)
  await page.goto(origin)
  await expect(page.getByText(/open the whole address that it printed/)).toBeVisible()
  await page.goto(app.host().url)
  await expect(page.getByRole('textbox', { name: 'Server address' })).toBeVisible()
  expect(page.url()).not.toContain('key=')
})

test('a window says when the host has stopped', async ({ app, page }) => {
  await app.signIn()
  await app.host().close()
  await expect(page.getByText(/The app has stopped/)).toBeVisible()
})

test.describe('without a keychain', () => {
  test.use({ hasKeychain: false })

  test('the demo plays, and still does after a restart', async ({ app, page }) => {
    const openBook = () =>
      page
        .getByRole('button', { name: /^Bitter Oranges/ })
        .first()
        .click()
    await app.open()
    await page.getByRole('button', { name: 'Try the demo' }).click()
    await expect(page.getByRole('heading', { name: 'Continue listening' })).toBeVisible()
    await app.restart()
    await openBook()
    await pressPlay(page)
    await expectSound(page)
  })
})
