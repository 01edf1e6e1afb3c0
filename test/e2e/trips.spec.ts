import { expect, test } from './support'
import { expectAccessible } from './support/access'
import { button, openTab } from './support/controls'

const books = ['One', 'Two', 'Three'].map((title, index) => ({
  title,
  durationSec: 1200,
  series: [{ name: 'Lights', sequence: String(index + 1) }],
}))
test.use({ serverOptions: { library: { books, shows: [] } } })

test('a trip is proposed, adjusted, downloaded and reported ready', async ({ app, page, server }) => {
  server.control.listen('One', { toSec: 600, listenedSec: 600 })
  await app.signIn()
  await expect(button(page, /^Resume/).first()).toBeVisible()
  await openTab(page, 'Downloads')
  await button(page, 'Pack for a trip').click()
  await page.getByRole('textbox', { name: 'Hours of listening' }).fill('0,5')
  await expect(page.getByText('30 min chosen')).toBeVisible()
  await page.getByRole('checkbox', { name: /^Three/ }).click()
  await expectAccessible(page, 'Pack for a trip')
  await button(page, 'Download').click()
  await expect(page.getByText('50 min ready offline')).toBeVisible()
  await expect(page.getByText(/used on this device · 50 min to hear/)).toBeVisible()
})
