import { ACCOUNTS } from '../../demo-server'
import { expect, expectSound, signInThrough, soundOf, test } from './support'
import { button, openTab, pressPlay } from './support/controls'
import { startDesktopApp } from './support/desktop-app'

const books = ['Tide', 'Weir', 'Coda'].map((title) => ({ id: title.toLowerCase(), title, durationSec: 1800 }))
test.use({ serverOptions: { library: { books } } })

test('a second window continues what the first is playing, and Up Next follows once that is chosen', async ({
  app,
  page,
  browser,
  login,
}) => {
  const second = await browser.newPage()
  const secondApp = await startDesktopApp(second)
  await Promise.all([app.signIn(), secondApp.open().then(() => signInThrough(second, login))])
  await openTab(page, 'Settings')
  await button(page, /^Device name/).click()
  await page.getByRole('textbox', { name: 'Device name' }).fill('Kitchen')
  await button(page, 'Save').click()
  for (const itemId of ['weir', 'coda']) {
    await app.open(`/item/${itemId}`)
    await button(page, /^More/).click()
    await button(page, 'Add to Up Next').click()
  }
  await app.open('/item/tide')
  await pressPlay(page)

  await expect(second.getByText('Playing on Kitchen')).toBeVisible()
  await button(second, 'Continue here, Tide').click()
  await expectSound(second)
  await expect(page.getByRole('region', { name: 'Player' }).getByText(/^Playing on /)).toBeVisible()
  expect((await soundOf(page)).playing).toBe(false)

  await button(second, 'Share between devices').click()
  await button(second, 'Up Next').click()
  await expect(second.getByText('2 items · 1 h at your speeds')).toBeVisible()
  await button(second, 'Reorder, Weir').hover()
  await second.mouse.down()
  const { x, y } = await button(second, 'Reorder, Coda').boundingBox()
  await second.mouse.move(x + 20, y + 30, { steps: 10 })
  await second.mouse.up()
  await button(page, 'Up Next').click()
  await expect(page.getByRole('main').getByRole('button', { name: /^Play, / })).toHaveText([/Coda/, /Weir/])
  await second.close()
  await secondApp.close()
})

test('another person is added without an address, and two taps change who is listening and leave nothing behind', async ({
  app,
  page,
  server,
}) => {
  server.control.setProgress('tide', { currentTime: 100 })
  await app.signIn()
  const inProgress = page.getByRole('heading', { name: 'Continue listening' })
  await expect(inProgress).toBeVisible()
  await button(page, 'Listening as listener').click()
  await button(page, 'Add another person').click()
  await page.getByRole('textbox', { name: 'Username' }).fill(ACCOUNTS.admin.username)
  await expect(page.getByRole('textbox', { name: 'Server address' })).toHaveCount(0)
  await page.getByLabel('Password', { exact: true }).fill(ACCOUNTS.admin.password)
  await button(page, 'Connect').click()

  await expect(button(page, 'Listening as admin')).toBeVisible()
  await expect(inProgress).toHaveCount(0)
  const filter = page.getByRole('main').getByRole('textbox')
  await openTab(page, 'Browse')
  await filter.fill('weir')
  await button(page, /^Weir/).click({ button: 'right' })
  await button(page, 'Download').click()
  await openTab(page, 'Downloads')
  await expect(page.getByText(/used on this device/)).toBeVisible()
  await button(page, /^Weir/).click()
  await expect(button(page, /^Remove download/)).toBeVisible()
  await button(page, /^More/).first().click()
  await button(page, 'Add to Up Next').click()
  server.control.removeItem('weir')
  await openTab(page, 'Home')
  await button(page, 'Listening as admin').click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^listener/ })
    .click()
  await expect(inProgress).toBeVisible()
  expect(await button(page, 'Dismiss').count(), 'the other person’s toast').toBe(0)
  await openTab(page, 'Browse')
  await expect(filter).toHaveValue('')
  await openTab(page, 'Settings')
  await button(page, 'Clear all downloads').click()
  await expect(page.getByText(/1 download of another person/)).not.toContainText('Weir')
})
