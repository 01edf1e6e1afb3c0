import { expect, test } from 'vitest'
import { ACCOUNTS } from '../../demo-server/options'
import { createListener } from '../fakes/listener'

/** Five seconds before a timer of two minutes ends, on a locked phone. */
async function inTheFade() {
  const listener = await createListener()
  const { device, play, wait } = listener
  const { sleep } = device.core
  device.setLocked(true)
  await play('long', 1)
  sleep.startMinutes(2)
  await wait(115)
  return {
    ...listener,
    sleep,
    timer: () => [listener.phase(), sleep.remainingSec.get(), listener.heard().volume],
    async move(...forcesG: number[]) {
      for (const forceG of forcesG) {
        device.feel(forceG)
        await wait(0.2)
      }
    },
  }
}

const RUNNING_AGAIN = ['playing', expect.closeTo(119, -0.5), 1]

test('a shake during the fade runs the whole timer again, and one before it does nothing', async () => {
  const { move, wait, timer, sleep } = await inTheFade()
  await move(1, 2.2, 0.4, 1.9)
  expect(timer()).toEqual(RUNNING_AGAIN)
  await wait(60)
  await move(2.2, 0.4, 1.9)
  expect(sleep.remainingSec.get()).toBeLessThan(61)
})

test('turning over, or putting the phone down hard, is no shake', async () => {
  const { move, wait, phase } = await inTheFade()
  await move(1.2, 0.8, 1.3, 1.1, 0.1, 3, 1)
  await wait(5)
  expect(phase()).toBe('paused')
})

test.each([
  ['before', false],
  ['after', true],
])(
  'a headset press in the fade, told %s the pause, plays on; a second one pauses',
  async (_, pausesFirst) => {
    const { device, wait, timer, phase } = await inTheFade()
    if (pausesFirst) device.audio.interrupt()
    await wait(0.1)
    device.audio.press({ name: 'pause' })
    await wait(1)
    expect(timer()).toEqual(RUNNING_AGAIN)
    device.audio.press({ name: 'pause' })
    await wait(1)
    expect(phase()).toBe('paused')
  },
)

test('headphones that come out in the fade, a call and Pause on the screen all leave it silent', async () => {
  const stops = [
    ({ device }) => device.audio.press({ name: 'interrupt' }),
    ({ device }) => device.audio.interrupt(),
    ({ player }) => player.pause(),
  ]
  for (const stop of stops) {
    const bed = await inTheFade()
    stop(bed)
    await bed.move(2, 1, 2)
    await bed.wait(3)
    bed.device.audio.press({ name: 'pause' })
    await bed.wait(3)
    expect([bed.heard().phase, bed.sleep.remainingSec.get()]).toEqual(['paused', 5])
  }
})

test('Play soon after the stop runs the timer again, and Play next morning does not', async () => {
  const { device, wait, time, timer, sleep } = await inTheFade()
  await wait(200)
  device.audio.press({ name: 'play' })
  await wait(1)
  expect(timer()).toEqual(RUNNING_AGAIN)
  await wait(125)
  time.skip(8 * 3600_000)
  device.audio.press({ name: 'play' })
  await wait(2)
  expect([timer()[0], sleep.mode.get()]).toEqual(['playing', 'off'])
})

test.each([
  ['a minute later', 60_000, 'minutes'],
  ['next morning', 8 * 3600_000, 'off'],
])('after a pause in the fade, Play %s leaves the timer at: %s', async (_, pausedMs, mode) => {
  const { player, wait, time, phase, heard, sleep } = await inTheFade()
  player.pause()
  await wait(1)
  time.skip(pausedMs)
  player.resume()
  await wait(20)
  expect([phase(), heard().volume, sleep.mode.get()]).toEqual(['playing', 1, mode])
})

test('the next person on the device gets neither the timer nor the way back', async () => {
  const { device, wait, signIn, play, sleep } = await inTheFade()
  await wait(10)
  device.setLocked(false)
  await signIn(device, ACCOUNTS.admin)
  expect(sleep.wayBack.get()).toBeNull()
  await play('weir', 2)
  expect(sleep.mode.get()).toBe('off')
})

test('a timer for the chapter runs again for one more chapter', async () => {
  const { device, play, wait, heard } = await createListener()
  await play('weir', 1, { fromSec: 80 })
  device.core.sleep.startUntilChapterEnd()
  await wait(4)
  device.audio.press({ name: 'pause' })
  await wait(130)
  expect([heard().phase, heard().positionSec]).toEqual(['paused', expect.closeTo(200)])
})

test('the next book starting in the fade is no sign of being awake', async () => {
  const { device, play, wait, phase, loadedId } = await createListener()
  device.core.upNext.add([device.ref('weir')])
  await play('bells', 1, { fromSec: 34 })
  device.core.sleep.startMinutes(1)
  await wait(70)
  expect([loadedId(), phase()]).toEqual(['weir', 'paused'])
})
