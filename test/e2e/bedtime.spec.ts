import { expect, expectSound, soundOf, test } from './support'
import { expectAccessible } from './support/access'
import { button, openPlayer, pressPlay } from './support/controls'

const books = [
  {
    id: 'tide',
    title: 'Tide',
    files: [900],
    chapters: [
      { title: 'One', startSec: 0 },
      { title: 'Two', startSec: 9 },
    ],
  },
]
const shows = [{ id: 'talk', title: 'Talk', episodes: [{ id: 'e1', title: 'First', durationSec: 100 }] }]
test.use({ serverOptions: { library: { books, shows } }, viewport: { width: 390, height: 844 } })

const offsetSec = async (page) => (await soundOf(page))?.offsetSec

async function playTide(app, page) {
  await app.signIn()
  await app.open('/item/tide')
  await pressPlay(page)
  await expectSound(page)
  await openPlayer(page)
}

async function typeMinutes(page, minutes: string) {
  await page.getByRole('textbox', { name: 'Other number of minutes' }).fill(minutes)
  await button(page, 'Start').click()
}

function keepMediaKeys() {
  const { setActionHandler } = MediaSession.prototype
  window.mediaKeys = {}
  MediaSession.prototype.setActionHandler = function (action, handler) {
    setActionHandler.call(this, action, (window.mediaKeys[action] = handler))
  }
}

/** Makes a minute pass in a few seconds, for the sound and for the app's clock alike. */
function speedUpTime() {
  const FACTOR = 16
  const now = performance.now.bind(performance)
  const rate = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'playbackRate')
  const fromMs = now()
  performance.now = () => fromMs + (now() - fromMs) * FACTOR
  Object.defineProperty(HTMLMediaElement.prototype, 'playbackRate', {
    set(value) {
      rate.set.call(this, value * FACTOR)
    },
  })
  document.querySelector('audio').playbackRate = 1
}

test('any number of minutes can be set, and a headset press in the fade plays on', async ({ app, page }) => {
  await page.addInitScript(keepMediaKeys)
  await playTide(app, page)
  await button(page, 'Pause').click()
  await button(page, 'Sleep timer').click()
  await typeMinutes(page, '0')
  await expect(page.getByRole('dialog').getByText('Enter a number from 1 to 1,440.')).toBeVisible()
  await typeMinutes(page, '23')
  await button(page, 'Sleep timer, 23 minutes left').click()
  await button(page, 'Turn off').click()

  await page.getByRole('main').getByRole('slider', { name: 'Position' }).press('Home')
  await button(page, 'Play').click()
  await expectSound(page)
  await button(page, 'Sleep timer').click()
  await button(page, 'End of chapter').click()
  await page.waitForFunction(() => document.querySelector('audio').volume < 1 && !window.mediaKeys.pause())
  await expect(button(page, 'Sleep timer, 15 minutes left')).toBeVisible()
  await expectSound(page)
})

test('next morning, samples find where sleep came and move no place', async ({ app, page, server }) => {
  await playTide(app, page)
  await button(page, 'Sleep timer').click()
  await typeMinutes(page, '1.2')
  await page.evaluate(speedUpTime)
  await expect(page.getByText('The sleep timer stopped playback.').last()).toBeVisible()
  await expect.poll(() => server.control.progress('tide')?.currentTime).toBeGreaterThan(72)
  await app.restart()
  const stoppedAtSec = server.control.progress('tide').currentTime

  await button(page, 'Where did I drift off?').click()
  await expect(page.getByText('Sample 1 of 1 · Playing')).toBeVisible()
  await expectSound(page)
  const sampleSec = await offsetSec(page)
  expect(sampleSec).toBeLessThan(stoppedAtSec - 20)
  await button(page, 'Yes').dblclick({ delay: 80 })
  await expectAccessible(page, 'the drift search')
  expect(server.control.progress('tide').currentTime).toBe(stoppedAtSec)
  await button(page, /^Play from/).click()
  await expectSound(page)
  await expect.poll(() => server.control.progress('tide').currentTime).toBeLessThan(sampleSec + 10)
})

test('a show’s opening and closing are skipped, and the episode is finished', async ({
  app,
  page,
  server,
}) => {
  await app.signIn()
  await app.open('/podcast/talk')
  await button(page, 'Skip intro and outro').click()
  for (let presses = 0; presses < 6; presses++) await button(page, 'Skip at the start: more').click()
  await button(page, 'Skip at the end: more').click()
  await expect(page.getByText('30 seconds')).toBeVisible()
  await button(page, 'Close').click()
  await pressPlay(page)
  await expectSound(page)
  expect(await offsetSec(page)).toBeGreaterThan(30)
  await page.evaluate(speedUpTime)
  await expect.poll(() => server.control.progress('talk', { episode: 'e1' })?.isFinished).toBe(true)
  expect(server.control.stats().totalTime).toBeLessThan(70 + 7)
})

test('the nightly timer takes any number of minutes', async ({ app, page }) => {
  await app.signIn()
  await app.open('/settings/listening')
  await page.getByRole('switch', { name: /^Nightly sleep timer/ }).click()
  await button(page, /^Timer length/).click()
  await page.getByRole('textbox', { name: 'Minutes' }).fill('23 min')
  await button(page, 'Save').click()
  await expect(button(page, /^Timer length.*23 minutes/)).toBeVisible()
})
