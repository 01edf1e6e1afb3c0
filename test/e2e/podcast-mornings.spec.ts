import { readFile } from 'node:fs/promises'
import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { FEEDS } from '../../demo-server/library/directory'
import { ACCOUNTS } from '../../demo-server/options'
import { expect, expectSound, soundOf, test } from './support'
import { button, openPlayer, openTab, tab } from './support/controls'

const episodes = ['One', 'Two', 'Three', 'Four', 'Five'].map((title, index) => ({
  title,
  episode: String(index + 1),
  durationSec: 120,
  publishedAtMs: 86_400_000,
  description: '<p>The gate is at 1:30.</p>',
}))
const saga = {
  id: 'saga',
  title: 'Saga',
  type: 'serial',
  feedUrl: 'https://feeds.example.test/saga.xml',
  episodes,
}
test.use({ serverOptions: { library: { books: 1, shows: [saga] } }, viewport: { width: 390, height: 844 } })

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true })
const violations = async (page: Page) =>
  (await new AxeBuilder({ page }).analyze()).violations.map(({ id }) => id)

async function swipe(page: Page, title: string, distance: number) {
  const { y } = await button(page, new RegExp(`^${title},`)).boundingBox()
  await page.mouse.move(180, y + 20)
  await page.mouse.down()
  await page.mouse.move(180 + distance, y + 20, { steps: 6 })
  await page.mouse.up()
}

test('a morning: new episodes are cleared by swipes and keys, with Undo, and a serial starts at its start', async ({
  app,
  page,
  server,
}) => {
  const rows = button(page, /^\w+, Saga,/)
  await app.signIn()
  await button(page, /^Podcasts/).click()
  await expect(button(page, /^Saga, 5 unplayed/).first()).toBeVisible()
  await button(page, /^New episodes/).click()
  await expect(rows).toHaveCount(5)
  expect(await violations(page)).toEqual([])

  await swipe(page, 'Two', -150)
  await expect(shown(page, 'Marked “Two” played')).toBeVisible()
  await button(page, 'Undo').click()
  await swipe(page, 'Five', 150)
  await expect(shown(page, 'Queued “Five”')).toBeVisible()
  for (const [key, message] of [
    ['d', 'Downloading “Four”'],
    ['m', 'Marked “Three” played'],
  ]) {
    await page.keyboard.press(key)
    await expect(shown(page, message)).toBeVisible()
  }
  await page.keyboard.press('z')
  await expect(rows).toHaveCount(3)
  await button(page, 'Queue all new').click()
  await expect(shown(page, 'Queued 3 episodes')).toBeVisible()
  await expect(shown(page, 'No new episodes')).toBeVisible()

  await tab(page, 'Titles').click()
  await button(page, /^Saga/).click()
  await expect(button(page, 'Order: Oldest first')).toBeVisible()
  await button(page, /^Two,/).click({ button: 'right' })
  await button(page, 'Mark older played').click()
  await expect(shown(page, '5 episodes · 4 unplayed')).toBeVisible()
  await expect.poll(() => server.control.progress('saga', { episode: 'One' })?.isFinished).toBe(true)

  await page.getByRole('main').getByRole('button', { name: /^Play/ }).first().click()
  await expectSound(page)
  await openPlayer(page)
  await expect(page.getByRole('heading', { name: 'Two' })).toBeVisible()
  await button(page, 'Notes').click()
  await page.getByRole('link', { name: '1:30' }).click()
  await expect.poll(async () => (await soundOf(page)).offsetSec).toBeGreaterThanOrEqual(90)
})

test('OPML: a file is imported past a dead feed and exported again, and ticks outlast a filter', async ({
  app,
  page,
  server,
}) => {
  async function choose(buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser')
    await button(page, 'Choose file').click()
    await (await chooser).setFiles({ name: 'feeds.opml', mimeType: 'text/xml', buffer })
  }
  const outlines = [
    { title: 'Gone', url: 'https://feeds.example.test/gone.xml' },
    { title: 'Saga', url: saga.feedUrl },
    FEEDS[0],
  ].map(({ title, url }) => `<outline text="${title}" xmlUrl="${url}"/>`)
  await app.signIn(ACCOUNTS.admin)
  await button(page, /^Podcasts/).click()
  await openTab(page, 'Browse')
  await button(page, 'Add podcast').click()
  await button(page, 'Import OPML').click()
  await choose(Buffer.from('A shopping list'))
  await expect(shown(page, /^This is not an OPML file/)).toBeVisible()
  await choose(
    Buffer.from(
      `\ufeff<opml><body><outline text="feeds">${outlines.join('')}</outline></body></opml>`,
      'utf16le',
    ),
  )
  await page.getByRole('switch', { name: /^Fetch episodes/ }).click()
  await button(page, 'Add 2 podcasts').click()
  await expect(shown(page, '1 added · 1 already in library · 1 failed')).toBeVisible()
  expect(await violations(page)).toEqual([])

  await page.goBack()
  const download = page.waitForEvent('download')
  await button(page, 'Export OPML').click()
  expect((await readFile(await (await download).path(), 'utf8')).match(/https:[^"]+/g).sort()).toEqual([
    FEEDS[0].url,
    saga.feedUrl,
  ])

  await app.open(`/podcast-episodes/${server.control.itemId(FEEDS[0].title)}`)
  for (const word of ['ice', 'railway']) {
    await page.getByRole('textbox', { name: 'Filter' }).fill(word)
    await button(page, 'All').click()
  }
  server.control.fault({ kind: 'drop-reply', route: '/download-episodes', times: 1 })
  await button(page, 'Fetch 2 episodes').click()
  await expect(shown(page, 'The server fetched 2 episodes')).toBeVisible()
  await expect(page.getByRole('alert')).toHaveCount(0)
})
