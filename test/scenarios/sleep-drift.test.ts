import { expect, test } from 'vitest'
import { createListener } from '../fakes/listener'

/** Sets a timer, sleeps through it, and starts the app again. */
async function nextMorning(itemId, minutes, { fromSec = 0, queue = [], speed = 1 } = {}) {
  const listener = await createListener()
  const { device, play, wait, until, heard } = listener
  device.audio.traits.statusIntervalMs = 2000
  device.core.settings.change({ defaultSpeed: speed })
  device.core.upNext.add(queue.map((id) => device.ref(id)))
  await play(itemId, 0.1, { fromSec })
  device.core.sleep.startMinutes(minutes)
  await wait(minutes * 60 + 20)
  await device.restart()
  await wait(1)
  const { drift } = device.core

  /** Answers by what really sounds, and gives the number of answers. */
  async function search(remembers: (itemId: string, sec: number) => boolean) {
    drift.start()
    while (!drift.step.get().isFound) {
      await wait(2)
      expect(heard().phase).toBe('playing')
      drift.answer(remembers(heard().source.uri.match(/items\/([^/]+)/)[1], heard().positionSec - 2 * speed))
    }
    return drift.step.get().answerCount
  }
  const accept = () => until(drift.accept()).then(() => wait(1))
  return { ...listener, drift, search, accept }
}

const queued = (device) => device.core.upNext.entries.get().map(({ ref }) => ref.itemId)

test('five answers narrow 30 minutes to one, at any speed, and the samples leave no trace', async () => {
  const { device, control, search, accept, heard, wait } = await nextMorning('long', 30, { speed: 1.5 })
  const { progress, player } = device.core
  const traces = () => [
    progress.rows.all(),
    progress.history.all(),
    player.positionSec.get(),
    control.progress('long'),
    control.stats().totalTime,
  ]
  const before = structuredClone(traces())
  expect(await search((_, sec) => sec < 1000)).toBe(5)
  await wait(30)
  expect(traces()).toEqual(before)
  await accept()
  expect(heard().phase).toBe('playing')
  expect(1000 - heard().positionSec).toBeGreaterThan(0)
  expect(1000 - heard().positionSec).toBeLessThan(60 * 1.5)
})

test.each([
  { asleepIn: 'weir', atSec: 400, finished: [], queue: ['bells', 'long'] },
  { asleepIn: 'bells', atSec: 80, finished: ['weir'], queue: ['long'] },
])('asleep in $asleepIn, the books after it are put back', async ({ asleepIn, atSec, finished, queue }) => {
  const order = ['weir', 'bells', 'long']
  const morning = await nextMorning('weir', 8, { fromSec: 240, queue: order.slice(1) })
  const { device, search, accept, loadedId, row, heard } = morning
  await search((id, sec) => (id === asleepIn ? sec < atSec : order.indexOf(id) < order.indexOf(asleepIn)))
  expect([loadedId(), queued(device)]).toEqual(['long', []])
  await accept()
  expect([loadedId(), queued(device), row('long').positionSec]).toEqual([asleepIn, queue, 0])
  expect(order.filter((id) => row(id).finishedAtMs)).toEqual(finished)
  expect(heard().positionSec).toBeCloseTo(atSec - 30, -1.8)
})

test('a sample stops by itself, an answer can be taken back, and Play goes on from the saved place', async () => {
  const { device, drift, wait, heard, row } = await nextMorning('weir', 4)
  drift.start()
  await wait(20)
  expect([heard().phase, heard().playedSec, drift.samplePhase.get()]).toEqual([
    'paused',
    expect.closeTo(8, -0.2),
    'over',
  ])
  const first = drift.step.get()
  drift.answer(false)
  drift.takeBackAnswer()
  expect(drift.step.get()).toEqual(first)
  await wait(1)
  device.audio.press({ name: 'play' })
  await wait(12)
  expect([drift.step.get(), heard().phase]).toEqual([null, 'playing'])
  expect([heard().positionSec, row('weir').positionSec]).toEqual([
    expect.closeTo(252, -0.5),
    expect.closeTo(252, -0.5),
  ])
})

test('it is offered when the book ended before the timer did, and says why a sample has no sound', async () => {
  const { device, drift, wait, loadedId, row } = await nextMorning('weir', 5, { fromSec: 280 })
  expect([loadedId(), device.core.sleep.wayBack.get().ranOutOfAudio]).toEqual([undefined, true])
  device.setConnection('none')
  drift.start()
  await wait(2)
  expect([drift.sampleFailure.get(), drift.samplePhase.get()]).toEqual([{ kind: 'not-downloaded' }, 'over'])
  device.setConnection('unmetered')
  await wait(5)
  drift.replay()
  await wait(2)
  expect([drift.samplePhase.get(), row('weir').finishedAtMs]).toEqual(['playing', expect.any(Number)])
})

test.each([
  { gone: 'weir', left: 'long', fromSec: 100 },
  { gone: 'weir', left: 'long', fromSec: 450 },
  { gone: 'long', left: 'weir', fromSec: 330 },
])('with $gone deleted, the search goes on in $left (set at $fromSec s)', async ({ gone, left, fromSec }) => {
  const { device, control, drift, wait, accept, loadedId, phase } = await nextMorning('weir', 8, {
    fromSec,
    queue: ['long'],
  })
  control.removeItem(gone)
  await wait(2)
  drift.start()
  for (let taps = 0; taps < 9 && drift.step.get(); taps++) {
    await wait(3)
    expect(drift.sampleFailure.get()).toBeNull()
    if (drift.step.get().isFound) await accept()
    else drift.answer(false)
  }
  await wait(5)
  expect([loadedId(), phase(), drift.leftOut.get().map(({ ref }) => ref.itemId)]).toEqual([
    left,
    'playing',
    [gone],
  ])
  expect(device.core.sync.state(device.core.accounts.activeId.get()).get().waiting).toBeLessThan(2)
})

test('a place that cannot be played without a signal is kept until it can', async () => {
  const { device, drift, search, accept, wait, loadedId } = await nextMorning('weir', 8, {
    fromSec: 240,
    queue: ['long'],
  })
  await search((id, sec) => id === 'weir' && sec < 400)
  const found = drift.step.get()
  device.setConnection('none')
  await wait(5)
  await accept()
  expect([drift.step.get(), loadedId()]).toEqual([found, 'long'])
  device.setConnection('unmetered')
  await wait(5)
  await accept()
  expect([drift.step.get(), loadedId()]).toEqual([null, 'weir'])
})

test('the search starts at the last thing that the listener did', async () => {
  const { device, player, play, wait } = await createListener()
  await play('weir', 1)
  device.core.sleep.startMinutes(3)
  await wait(60)
  player.seek(300)
  await wait(130)
  device.core.drift.start()
  device.core.drift.answer(false)
  expect(device.core.drift.step.get()).toMatchObject({
    isFound: true,
    place: { positionSec: expect.closeTo(300, -0.5) },
  })
})
