import { expect, test } from 'vitest'
import { createListener } from '../fakes/listener'

/** A show whose first 20 s and last 30 s are skipped, on a locked phone. */
async function withShow(...lengths: object[]) {
  const episodes = lengths.map((length, index) => ({
    id: `e${index + 1}`,
    title: `E${index + 1}`,
    ...length,
  }))
  const listener = await createListener({
    server: { library: { shows: [{ id: 'talk', title: 'Talk', episodes }] } },
  })
  const { device } = listener
  device.core.shows.change(device.ref('talk'), { skipStartSec: 20, skipEndSec: 30 })
  device.setLocked(true)
  return {
    ...listener,
    playFirst: (seconds: number, fromSec?: number) =>
      listener.play('talk', seconds, { episodeId: 'e1', fromSec }),
    spans: () => device.audio.heard().map(({ fromSec, toSec }) => [Math.floor(fromSec), Math.floor(toSec)]),
    isFinished: (episodeId = 'e1') => listener.row('talk', episodeId).finishedAtMs !== null,
  }
}

test('each episode plays from after its opening to its closing, and only that counts as listening', async () => {
  const { device, control, playFirst, spans, isFinished } = await withShow(
    { durationSec: 100 },
    { durationSec: 80 },
  )
  device.core.upNext.add([device.ref('talk', 'e2')])
  await playFirst(90)
  expect(spans()).toEqual([
    [20, 70],
    [20, 50],
  ])
  expect([isFinished('e1'), isFinished('e2')]).toEqual([true, true])
  expect(control.stats().totalTime).toBeCloseTo(80, -0.5)
})

test('whoever goes into the opening or the closing hears it', async () => {
  const { player, playFirst, wait, spans } = await withShow({ durationSec: 100 })
  await playFirst(5)
  player.pause()
  player.seek(0)
  player.resume()
  await wait(5)
  player.seek(80)
  await wait(30)
  expect(spans()).toEqual([
    [20, 25],
    [0, 5],
    [80, 100],
  ])
})

test('a rewind after a break does not lead into the opening', async () => {
  const { player, playFirst, wait, time, heard } = await withShow({ durationSec: 100 })
  await playFirst(5)
  player.pause()
  await wait(1)
  time.skip(2 * 3600_000)
  player.resume()
  await wait(1)
  expect(heard().positionSec).toBeCloseTo(21, 0)
})

test('an episode that is too short for the skips is played whole', async () => {
  const { playFirst, spans } = await withShow({ durationSec: 45 })
  await playFirst(50)
  expect(spans()).toEqual([[0, 45]])
})

test('an episode that is longer than stated loses nothing to the skip', async () => {
  const { playFirst, wait, spans, isFinished } = await withShow({ durationSec: 100, trueDurationSec: 150 })
  await playFirst(90)
  expect(isFinished()).toBe(false)
  await wait(60)
  // An end past the stated one is reached twice, since a broken stream ends in the same way.
  expect([spans()[0], ...spans().slice(-2), isFinished()]).toEqual([[20, 70], [70, 150], [149, 150], true])
})

test('one that is shorter than stated still ends', async () => {
  const { playFirst, spans, isFinished, player } = await withShow({ durationSec: 100, trueDurationSec: 85 })
  await playFirst(60)
  expect([spans(), isFinished(), player.failure.get()]).toEqual([[[20, 70]], true, null])
})

test.each([15, 21])('one whose audio really ends after %d s is played whole', async (trueDurationSec) => {
  const { playFirst, spans, isFinished, player } = await withShow({ durationSec: 100, trueDurationSec })
  await playFirst(30)
  expect([spans().at(-1), isFinished(), player.failure.get()]).toEqual([[0, trueDurationSec], true, null])
})

test('a sleep timer for the episode fades out before the closing, and nothing follows', async () => {
  const { device, playFirst, wait, heard, loadedId, isFinished } = await withShow({ durationSec: 100 }, {})
  device.core.upNext.add([device.ref('talk', 'e2')])
  await playFirst(1)
  device.core.sleep.startUntilChapterEnd()
  await wait(44)
  expect(heard().volume).toBeCloseTo(0.5, 1)
  await wait(10)
  expect([loadedId(), isFinished()]).toEqual(['e1', true])
})
