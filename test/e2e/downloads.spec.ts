import { readdir, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { expect, expectSound, soundOf, test } from './support'
import { openTab } from './support/controls'

const book = (id: string, title: string, sequence: string, files: number[]) => ({
  id,
  title,
  files,
  series: [{ name: 'Coast', sequence }],
})
test.use({
  serverOptions: { library: { books: [book('tide', 'Tide', '1', [60, 60]), book('ebb', 'Ebb', '2', [60])] } },
})

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('main').getByRole('button', { name, exact: true })

async function openBook(page: Page, title: string) {
  await openTab(page, 'Home')
  await button(page, new RegExp(`^${title}`))
    .first()
    .click()
}

/** NaN when a file leaves while it is being counted. */
async function audioBytesIn(dataDir: string) {
  const folder = join(dataDir, 'downloads')
  const count = async () => {
    const names = (await readdir(folder, { recursive: true })).filter((name) => name.includes('.mp3'))
    const found = await Promise.all(names.map((name) => stat(join(folder, name))))
    return found.reduce((sum, { size }) => sum + size, 0)
  }
  return count().catch(() => NaN)
}

test('Acceptance 4, Offline playback, and Acceptance 5, Offline sync', async ({ app, page, server }) => {
  await app.signIn()
  await openBook(page, 'Tide')
  await button(page, 'Download').press('Enter')
  await expect(button(page, 'Remove download')).toBeFocused()

  await app.goOffline()
  await app.restart('/item/tide')
  await button(page, 'Play').click()
  await expectSound(page)
  await expect.poll(async () => (await soundOf(page)).offsetSec).toBeGreaterThan(2)
  await button(page, 'Pause').click()
  await openTab(page, 'Home')
  await expect(page.getByText('1 change waiting')).toBeVisible()
  expect(server.control.progress('tide')).toBeUndefined()

  await app.goOnline()
  await expect(page.getByText('Synced')).toBeVisible({ timeout: 30_000 })
  expect(server.control.progress('tide').currentTime).toBeCloseTo((await soundOf(page)).offsetSec, 0)
})

test('a download pauses, resumes by range after a restart, and leaves no file when deleted', async ({
  app,
  page,
  server,
}) => {
  const endStall = server.control.fault({ kind: 'stall', route: '/download' })
  await app.signIn()
  await openBook(page, 'Ebb')
  await button(page, 'Download').click()
  await openTab(page, 'Downloads')
  await expect(button(page, /^Ebb.*Downloading/)).toBeVisible()
  await expect
    .poll(() => audioBytesIn(app.dataDir))
    .toBeGreaterThan(server.control.fileBytes('ebb').length / 3)
  await button(page, 'Pause download of Ebb').click()
  await expect(button(page, /^Ebb.*Paused/)).toBeVisible()
  expect((await new AxeBuilder({ page }).include('main').analyze()).violations).toEqual([])

  endStall()
  await app.restart('/downloads')
  await button(page, 'Resume download of Ebb').click()
  await expect(button(page, /^Ebb.*Complete/)).toBeVisible()
  await expect(page.getByText(/used on this device/)).toBeVisible()
  const statuses = server.control.requests
    .filter(({ path }) => path.endsWith('/download'))
    .map(({ status }) => status)
  expect(statuses).toEqual([200, 206])

  await button(page, 'Delete download of Ebb').click()
  await expect(page.getByText('No downloads yet')).toBeVisible()
  await expect.poll(() => audioBytesIn(app.dataDir)).toBe(0)
})

test('automatic downloads fetch the current book and the next in its series', async ({
  app,
  page,
  server,
}) => {
  server.control.listen('tide', { toSec: 30 })
  await app.signIn()
  await openTab(page, 'Settings')
  await button(page, /^Automatic downloads/).click()
  await page.getByRole('switch', { name: /^Current book/ }).click()
  await page.getByRole('switch', { name: /^Next in series/ }).click()
  await openTab(page, 'Downloads')
  await expect(button(page, /^Tide.*Complete.*Automatic/)).toBeVisible()
  await expect(button(page, /^Ebb.*Complete.*Automatic/)).toBeVisible()
})

test('deleting an only copy asks first, and it is back after the saved data is lost', async ({
  app,
  page,
  server,
}) => {
  await app.signIn()
  await openBook(page, 'Ebb')
  await button(page, 'Download').click()
  await expect(button(page, 'Remove download')).toBeVisible()
  server.control.replaceFile('ebb')
  await button(page, 'Remove download').click()
  await expect(page.getByRole('dialog').getByText(/This is the only copy/)).toBeVisible()

  await page.goto('about:blank')
  for (const name of ['rows.log', 'rows.log.copy']) await rm(join(app.dataDir, name))
  await app.restart()
  await expect(page.getByText(/1 download .* is still on this device/)).toBeVisible()
  await app.signIn()
  await openTab(page, 'Downloads')
  await expect(button(page, /^Ebb.*Complete/)).toHaveCount(1)
})
