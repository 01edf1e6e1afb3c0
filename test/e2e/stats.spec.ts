import { readFile } from 'node:fs/promises'
import { expect, test } from './support'
import { expectAccessible } from './support/access'
import { button, openTab } from './support/controls'

const DAY_MS = 86_400_000

test.use({
  serverOptions: {
    library: { books: [{ id: 'tide', title: 'Tide', authors: ['Ada <Marsh> & Co'], durationSec: 9000 }] },
  },
})

test('Acceptance 12, Statistics offline: cached numbers show with an "as of" date', async ({
  app,
  page,
  server,
}) => {
  server.control.listen('tide', { toSec: 60, listenedSec: 1800, atMs: Date.now() - 12 * DAY_MS })
  server.control.listen('tide', { toSec: 90, listenedSec: 2700, atMs: Date.now() })
  const total = page.getByRole('group', { name: 'Total time listened: 1 h 15 min' })
  await app.signIn()
  await openTab(page, 'Statistics')
  await expect(total).toBeVisible()
  await expect(page.getByText(/^as of/)).toBeHidden()

  await app.goOffline()
  await app.open('/statistics')
  await expect(page.getByText(/^as of \w+ \d+, \d{4}/)).toBeVisible()
  await expect(total).toBeVisible()
  await expect(page.getByRole('group', { name: 'Days listened: 2' })).toBeVisible()
  await expect(page.getByRole('group', { name: 'Current streak: 1 day' })).toBeVisible()
  await expect(page.getByRole('img', { name: /last 7 days: 45 min in all/ })).toBeVisible()
  await page.getByRole('tab', { name: '30 days' }).click()
  await expect(page.getByRole('img', { name: /last 30 days: 1 h 15 min in all/ })).toBeVisible()
  await page.getByRole('button', { name: 'Show as list' }).click()
  await expect(page.getByText('30 min', { exact: true })).toBeVisible()

  await app.goOnline()
  await expect(page.getByText(/^as of/)).toBeHidden()
})

test('Your year shows the finished books, and is saved as a picture', async ({ app, page, server }) => {
  server.control.listen('tide', { toSec: 9000, listenedSec: 7200, atMs: Date.now() })
  await app.signIn()
  await openTab(page, 'Statistics')
  await button(page, 'Your year').click()
  await expect(
    page.getByRole('img', {
      name: /2 hours\. 1 book finished\. 1 day\. Top authors: Ada <Marsh> & Co\. Tide/,
    }),
  ).toBeVisible()
  await expectAccessible(page, 'Your year')

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save picture').click()])
  const png = await readFile(await download.path())
  expect(download.suggestedFilename()).toMatch(/^listening-\d{4}\.png$/)
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1680])
})
