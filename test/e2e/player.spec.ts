import { expect, expectSound, soundOf, test } from './support'
import { button, openPlayer, openTab } from './support/controls'

const series = (sequence) => [{ name: 'Lamps', sequence }]
const books = [
  { id: 'tide', title: 'Tide', files: [100, 100, 100, 100], chapters: 4 },
  { id: 'long', title: 'Long', durationSec: 4000 },
  { id: 'coda', title: 'Coda', durationSec: 60, series: series('1') },
  { id: 'sequel', title: 'Sequel', durationSec: 60, series: series('2') },
]
let serverAheadMs = 0
test.use({ serverOptions: { library: { books }, now: () => Date.now() + serverAheadMs } })
test.beforeEach(() => void (serverAheadMs = 0))

const scrubber = (page) => page.getByRole('slider', { name: 'Position' })
const currentChapter = (page) => page.getByRole('main').locator('[aria-current]')
const expectSilence = (page) => expect.poll(async () => (await soundOf(page)).playing).toBe(false)

async function playInPlayer(app, page, itemId) {
  await app.open(`/item/${itemId}`)
  await button(page, 'Play').first().click()
  await expectSound(page)
  await openPlayer(page)
}

test('Acceptance 8, Chapter navigation: previous restarts chapter 3, then goes to chapter 2', async ({
  app,
  page,
}) => {
  await app.signIn()
  await playInPlayer(app, page, 'tide')
  await button(page, /^Chapter 3/).click()
  await expectSound(page)
  await button(page, 'Pause').click()
  await scrubber(page).press('ArrowRight')
  await button(page, 'Previous chapter').click()
  await expect(scrubber(page)).toHaveAttribute('aria-valuenow', '0')
  await expect(currentChapter(page)).toHaveText([/^Chapter 3/])
  await button(page, 'Previous chapter').click()
  await expect(currentChapter(page)).toHaveText([/^Chapter 2/])
})

test('Acceptance 6, Progress on another device: a prompt offers 1:00:00, also at Play in the mini-player', async ({
  app,
  page,
  server,
}) => {
  await app.signIn()
  server.control.listen('long', { toSec: 3600, listenedSec: 3600 })
  await app.open('/item/long')
  await expect(page.getByText('Resume at 1:00:00 from another device?')).toBeVisible()
  await expect(button(page, /^Resume/)).toHaveCount(1)
  await button(page, 'Resume').click()
  await expectSound(page)
  expect((await soundOf(page)).offsetSec).toBeCloseTo(3610, -1.4)

  await openTab(page, 'Settings')
  await button(page, 'Pause').click()
  await expect.poll(() => server.control.progress('long').currentTime).toBeGreaterThan(3600)
  server.control.listen('long', { toSec: 600, listenedSec: 60 })
  await button(page, 'Play').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Resume at 0:10:00' }).click()
  await expectSound(page)
  expect((await soundOf(page)).offsetSec).toBeCloseTo(610, -1.4)
})

test('speed, time left, the scrubber span, Undo and smart rewind work, and outlast a restart', async ({
  app,
  page,
}) => {
  await app.signIn()
  await playInPlayer(app, page, 'tide')
  await button(page, /^Speed/).click()
  await button(page, '2.0×').click()
  await button(page, 'Close').click()
  await expectSound(page)
  expect((await soundOf(page)).rate).toBe(2)
  await button(page, 'Pause').click()

  await button(page, 'Next chapter').click()
  await expect(page.getByRole('main').getByText('−0:50')).toBeVisible()
  await button(page, 'Undo').click()
  await expect(page.getByText(/^Jumped from/)).toHaveCount(0, { timeout: 3000 })
  await expect(currentChapter(page)).toHaveText([/^Chapter 1/])

  await button(page, 'Next chapter').click()
  await button(page, /^Skip forward/).click()
  await button(page, 'More').click()
  await button(page, 'Scrub the whole length').click()
  await expect(scrubber(page)).toHaveAttribute('aria-valuenow', '130')

  serverAheadMs = 20 * 60_000
  await app.restart('/player')
  await expect(button(page, 'Speed 2.0×')).toBeVisible()
  await expect(scrubber(page)).toHaveAttribute('aria-valuenow', '130')
  await button(page, 'Play').click()
  await expectSound(page)
  expect((await soundOf(page)).offsetSec).toBeLessThan(30)
})

test('the sleep timer extends, stops at the end of the chapter, and offers the way back', async ({
  app,
  page,
}) => {
  await app.signIn()
  await playInPlayer(app, page, 'tide')
  await button(page, 'Sleep timer').click()
  await button(page, '5 minutes').click()
  await button(page, 'Add 10 minutes').click()
  await button(page, 'Sleep timer, 15 minutes left').click()
  await button(page, 'End of chapter').click()
  await scrubber(page).press('End')
  await expectSilence(page)
  await expect(currentChapter(page)).toHaveText([/^Chapter 2/])
  await expect(scrubber(page)).toHaveAttribute('aria-valuenow', '0')

  const notice = page.getByText('The sleep timer stopped playback.').last()
  await expect(notice).toBeVisible()
  await button(page, 'Play').last().click()
  await expect(notice).toBeHidden()
  await button(page, 'Pause').last().click()
  await button(page, /^Go back to 0:/).click()
  await expectSound(page)
  await expect(currentChapter(page)).toHaveText([/^Chapter 1/])
})

test('one tap adds a bookmark, which reaches the server and can be jumped to', async ({
  app,
  page,
  server,
}) => {
  await app.signIn()
  await playInPlayer(app, page, 'tide')
  await button(page, 'Pause').click()
  await button(page, 'Next chapter').click()
  await button(page, 'Add bookmark').click()
  await expect.poll(() => server.control.bookmarks()).toMatchObject([{ time: 100, title: 'Chapter 2' }])
  await button(page, 'Next chapter').click()
  await button(page, 'More').click()
  await button(page, 'Bookmarks').click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Chapter 2/ })
    .click()
  await expect(currentChapter(page)).toHaveText([/^Chapter 2/])
})

test('Up Next is reordered by keyboard, plays at the true end, and the series follows it', async ({
  app,
  page,
}) => {
  await app.signIn()
  for (const itemId of ['long', 'coda']) {
    await app.open(`/item/${itemId}`)
    await button(page, /^More/).click()
    await button(page, 'Add to Up Next').click()
  }
  await playInPlayer(app, page, 'tide')
  await button(page, 'Up Next').click()
  await button(page, 'Move down, Long').press('Enter')
  await expect(page.getByRole('dialog').getByRole('button', { name: /^Play, / })).toHaveText([/Coda/, /Long/])
  await expect(button(page, 'Move down, Long')).toBeFocused()
  await button(page, 'Remove, Long').click()
  await page.getByRole('switch', { name: 'Then continue the series or podcast' }).click()
  await button(page, 'Close').click()

  await button(page, /^Chapter 4/).click()
  for (const title of ['Coda', 'Sequel']) {
    await scrubber(page).press('End')
    await expect(page.getByRole('heading', { name: title })).toBeVisible()
    await expectSound(page)
  }
})

test('without the server, the player’s Play works while a paused stream is open, and is disabled after that', async ({
  app,
  page,
}) => {
  await app.signIn()
  await playInPlayer(app, page, 'tide')
  await button(page, 'Pause').click()
  await app.goOffline()
  await button(page, 'Play').click()
  await expectSound(page)

  await app.restart('/player')
  await expect(page.getByText('Not downloaded').filter({ visible: true })).toBeVisible()
  await expect(button(page, 'Play')).toBeDisabled()
  await app.goOnline()
  await button(page, 'Play').click()
  await expectSound(page)
})
