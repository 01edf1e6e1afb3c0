import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, expectSound, test } from './support'
import { projectRoot } from './support/build'
import { button, openTab, pressPlay } from './support/controls'
import { makeFile } from './support/real-audio'
import { BLOCK_SEC, measure, tapEffects } from './support/recording'

test.use({ serverOptions: { library: { books: [] } } })

const SPEECH = join(projectRoot, 'demo-server/demo/assets/audio/chapter-low-1.mp3')
const PHRASES =
  'atrim=duration=1.5,loudnorm=I=-19,aresample=44100,apad=pad_dur=2.5,aloop=loop=2:size=176400,adelay=500'

/** As in a window that has been minimised for a while. */
function throttleTimers() {
  for (const name of ['setTimeout', 'setInterval']) {
    const set = window[name]
    window[name] = (run, delayMs) => set(run, window.isThrottled ? 60_000 : delayMs)
  }
}

test('a quiet narrator with long pauses is heard whole, at a normal level and in less time', async ({
  app,
  page,
  server,
}) => {
  const normal = measure(readFileSync(makeFile('normal.mp3', `-i ${SPEECH} -af ${PHRASES}`).clips[0].path))
  const file = makeFile('quiet.mp3', `-i ${SPEECH} -af ${PHRASES},volume=-20dB`)
  server.control.addBook({ id: 'quiet', title: 'Quiet', files: [file], chapters: 0 })
  const startRecording = await tapEffects(page)
  await page.addInitScript(throttleTimers)
  await app.signIn()
  await app.open('/item/quiet')
  await pressPlay(page)
  await expectSound(page)
  await button(page, /^Pause/)
    .first()
    .click()
  await button(page, /^Speed/).click()
  for (const name of [/^Voice boost/, /^Shorter silences/]) await page.getByRole('switch', { name }).click()
  await button(page, 'Close').click()
  await page.getByRole('slider', { name: 'Position' }).press('Home')
  await expect.poll(() => server.control.progress('quiet')?.currentTime).toBe(0)
  const listenedBeforeSec = server.control.stats().totalTime

  const stopRecording = await startRecording()
  await page.evaluate(() => (window.isThrottled = true))
  await pressPlay(page)
  await expect.poll(() => server.control.progress('quiet').isFinished, { timeout: 60_000 }).toBe(true)
  await page.evaluate(() => (window.isThrottled = false))
  const heard = await stopRecording()
  expect(Math.abs(heard.speechDb - normal.speechDb)).toBeLessThan(3)
  expect(heard.peakDb).toBeLessThan(0)
  // Each edge of the three phrases may fall into the next measured block.
  expect(heard.speechSec).toBeGreaterThan(normal.speechSec - 6 * BLOCK_SEC)
  expect(heard.lengthSec).toBeLessThan(normal.lengthSec * 0.85)
  expect(server.control.stats().totalTime - listenedBeforeSec).toBeLessThan(file.durationSec * 0.85)

  await openTab(page, 'Statistics')
  await expect(page.getByText(/^Shorter silences have saved you \d+ s/)).toBeVisible()
})
