import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import type { Page } from '@playwright/test'
import { ACCOUNTS } from '../../demo-server'
import { expect, expectSound, signInThrough, test } from './support'
import { openTab } from './support/controls'

const books = [
  { id: 'tide', title: 'Tide', files: [100, 100], chapters: 2 },
  { id: 'ebb', title: 'Ebb', durationSec: 60 },
  { id: 'lossless', title: 'Lossless', durationSec: 60, codec: 'alac' },
]
let serverAheadMs = 0
test.use({
  serverOptions: { library: { books }, now: () => Date.now() + serverAheadMs },
  permissions: ['clipboard-read', 'clipboard-write'],
})
test.beforeEach(() => void (serverAheadMs = 0))

const inArea = (role: 'main' | 'dialog') => (page: Page, name: string | RegExp) =>
  page.getByRole(role).getByRole('button', { name, exact: true })
const button = inArea('main')
const choice = inArea('dialog')
const words = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true })

async function download(app, page: Page, itemId: string) {
  await app.open(`/item/${itemId}`)
  await button(page, 'Download').click()
  await expect(button(page, 'Remove download')).toBeVisible()
}

test('clean-up removes a finished download a day later, and Clear all downloads removes the rest', async ({
  app,
  page,
  server,
}) => {
  await app.signIn()
  await download(app, page, 'tide')
  await download(app, page, 'ebb')
  await button(page, 'Mark finished').click()
  await expect.poll(() => server.control.progress('ebb')?.isFinished).toBe(true)
  await app.open('/settings/automatic-downloads')
  await page.getByRole('switch', { name: /^Remove finished downloads/ }).click()

  serverAheadMs = 25 * 3_600_000
  await app.restart('/downloads')
  await expect(button(page, /^Tide.*Complete/)).toBeVisible()
  await expect(button(page, /^Ebb.*Complete/)).toHaveCount(0)

  await openTab(page, 'Settings')
  await button(page, 'Clear all downloads').click()
  await choice(page, 'Clear all').click()
  await expect(words(page, 'Downloads cleared')).toBeVisible()
  expect(await readdir(join(app.dataDir, 'downloads'))).toEqual(['CACHEDIR.TAG'])
})

test('a format that cannot play offline says so, and without the server no chapter moves the place', async ({
  app,
  page,
}) => {
  await app.signIn()
  await app.open('/item/lossless')
  await button(page, 'Download').click()
  await expect(button(page, 'This format only streams')).toBeVisible()

  await app.open('/item/tide')
  await button(page, /^Chapter 2/).click()
  await expectSound(page)
  await button(page, 'Pause').click()
  await app.goOffline()
  await expect(button(page, 'Not downloaded')).toBeDisabled()
  await expect(button(page, /^Chapter 1/)).toHaveCount(0)
})

test('Home says Syncing during playback, History leads back, and diagnostics hold no secret', async ({
  app,
  page,
  server,
}) => {
  await app.signIn()
  await app.open('/item/tide')
  await button(page, /^Chapter 2/).click()
  await expectSound(page)
  await openTab(page, 'Home')
  await expect(words(page, 'Syncing')).toBeVisible()

  await page.getByRole('button', { name: /^Open player/ }).click()
  await button(page, 'Pause').click()
  await button(page, 'More').click()
  await choice(page, 'History').click()
  await choice(page, /^0:00.*Jumped to 1:40/).click()
  await expect.poll(() => server.control.progress('tide').currentTime).toBe(0)

  await app.open('/settings')
  await button(page, /^Copy diagnostics/).click()
  await expect(words(page, 'Diagnostics copied')).toBeVisible()
  const copied = await page.evaluate(() => navigator.clipboard.readText())
  expect(copied).toContain('on desktop')
  expect(copied).not.toMatch(/eyJ/)
})

test('two accounts on one server are told apart when one is deleted', async ({ app, page, server }) => {
  await app.signIn()
  await app.open('/add-server')
  await signInThrough(page, { address: server.url, ...ACCOUNTS.admin })
  await app.open('/servers')
  await button(page, /^Delete .*\(admin\)$/).click()
  await expect(page.getByRole('dialog', { name: /\(admin\)\?$/ })).toBeVisible()
  await choice(page, 'Delete').click()
  await expect(button(page, /^Delete [\d.:]+$/)).toBeVisible()
  await expect(words(page, 'listener · Active')).toBeVisible()
})
