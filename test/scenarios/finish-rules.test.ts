import { expect, test } from 'vitest'
import { resumePositionSec, statusOf } from '@/core/model/progress'
import { keyOf } from '@/core/model/refs'
import { createWorld } from '../fakes/world'

const library = { books: [{ id: 'tide', title: 'Tide', durationSec: 3000 }] }
const NINETY_PERCENT = { markAsFinishedPercentComplete: 90 }

const rowOn = (device) => device.core.progress.rows.get(keyOf(device.ref('tide')))
const shownOn = (device) => ({
  status: statusOf(rowOn(device)),
  isMarked: rowOn(device).finishedAtMs !== null,
  resumeSec: Math.round(resumePositionSec(rowOn(device))),
})

async function setUp(finishRule = {}, deviceOptions = {}) {
  const world = createWorld({ library, finishRule })
  const device = await world.device(deviceOptions)
  async function listen(fromSec: number, seconds: number) {
    await world.until(device.core.player.play(device.ref('tide'), { fromSec }))
    await world.wait(seconds)
    device.core.player.pause()
    await world.wait(10)
    return Math.round(rowOn(device).positionSec)
  }
  const refresh = () => world.until(device.core.sync.refresh(device.ref('tide').accountId))
  return { world, control: world.control, device, listen, refresh }
}

test.each([
  ['percentage', NINETY_PERCENT, false],
  ['percentage, with live events', NINETY_PERCENT, true],
  ['time remaining', { markAsFinishedTimeRemaining: 300 }, false],
])("every device shows a library's own finish (%s) and offers the place", async (_, finishRule, live) => {
  const { world, control, device, listen } = await setUp(finishRule, { live })
  const resumeSec = await listen(2690, 40)
  expect(resumeSec).toBeGreaterThan(2725)
  expect(control.progress('tide').isFinished).toBe(true)

  const second = await world.device()
  await world.wait(2)
  expect(shownOn(device)).toEqual({ status: 'finished', isMarked: false, resumeSec })
  expect(shownOn(second)).toEqual(shownOn(device))
})

test("going back before the library's threshold shows the book in progress again", async () => {
  const { control, device, listen } = await setUp(NINETY_PERCENT)
  await listen(2720, 20)
  await listen(1000, 5)
  expect(statusOf(rowOn(device))).toBe('in-progress')
  expect(control.progress('tide').isFinished).toBe(false)
})

test('a mark made past the threshold is a mark on every device', async () => {
  const { world, device, listen } = await setUp(NINETY_PERCENT)
  await listen(2720, 20)
  device.core.progress.markFinished(device.ref('tide'), 3000)
  await world.wait(10)
  const second = await world.device()
  await world.wait(2)
  expect(shownOn(second)).toEqual({ status: 'finished', isMarked: true, resumeSec: 0 })
})

test.each([
  ["another client's mark before the threshold", { currentTime: 1500 }, true],
  ['the true end in another client', { currentTime: 3000 }, true],
  ['a place within ten seconds of the stated end', { currentTime: 2993 }, false],
  ['a place beyond the stated end', { currentTime: 3400 }, false],
])('%s is told apart by where it stands', async (_, place, isMarked) => {
  const { world, control, device, refresh } = await setUp()
  control.setProgress('tide', { ...place, isFinished: true, finishedAt: world.time.nowMs() - 3 })
  await refresh()
  expect(shownOn(device)).toMatchObject({ status: 'finished', isMarked })
})

test('a record at zero that nobody listened to leaves an unsent place standing', async () => {
  const { world, control, device, listen } = await setUp()
  device.core.downloads.add([device.ref('tide')])
  await world.wait(60)
  device.setConnection('none')
  const placeSec = await listen(2000, 20)
  await world.wait(60)
  control.setProgress('tide', { duration: 0 })
  device.setConnection('unmetered')
  await world.wait(20)
  expect(rowOn(device)).toMatchObject({ conflict: null, dirty: false })
  expect(shownOn(device).resumeSec).toBe(placeSec)
  expect(Math.round(control.progress('tide').currentTime)).toBe(placeSec)
})

test('starting over on another device still moves a place that the server knew', async () => {
  const { control, device, listen, refresh } = await setUp()
  await listen(2000, 20)
  control.setProgress('tide', { currentTime: 0 })
  await refresh()
  expect(rowOn(device).positionSec).toBe(0)
})

test('an older place that another client wrote is repaired by the check that finds it', async () => {
  const { world, control, device, listen } = await setUp()
  const placeSec = await listen(2000, 20)
  control.setProgress('tide', { currentTime: 100, lastUpdate: world.time.nowMs() - 600_000 })
  device.core.progress.check(device.ref('tide'))
  await world.wait(2)
  expect(Math.round(control.progress('tide').currentTime)).toBe(placeSec)
})

test("a library's own finish neither pauses the player nor starts the queue", async () => {
  const { world, control, device } = await setUp(NINETY_PERCENT, { live: true })
  const { player, upNext } = device.core
  control.addBook({ id: 'weir', title: 'Weir', durationSec: 60 })
  upNext.add([device.ref('weir')])
  await world.until(player.play(device.ref('tide'), { fromSec: 2690 }))
  await world.wait(90)
  expect(control.progress('tide').isFinished).toBe(true)
  expect(player.state.get()).toMatchObject({ phase: 'playing', playable: { title: 'Tide' } })
  expect(rowOn(device).positionSec).toBeGreaterThan(2770)
})

test("Mark unfinished undoes a library's own finish, and keeps the place", async () => {
  const { world, control, device, listen } = await setUp(NINETY_PERCENT)
  const resumeSec = await listen(2720, 20)
  device.core.progress.markUnfinished(device.ref('tide'))
  await world.wait(30)
  expect(shownOn(device)).toEqual({ status: 'in-progress', isMarked: false, resumeSec })
  expect(control.progress('tide').isFinished).toBe(false)
})

test.each([299, 301, 400])('a pause at %i s of a book stated as 300 s is no finish', async (atSec) => {
  const books = [{ id: 'tide', title: 'Tide', files: [{ durationSec: 300, trueDurationSec: 600 }] }]
  const world = createWorld({ library: { books } })
  const device = await world.device()
  await world.until(device.core.player.play(device.ref('tide'), { fromSec: 270 }))
  await world.wait(atSec - 270)
  device.core.player.pause()
  await world.wait(20)
  const second = await world.device()
  await world.wait(2)
  expect(shownOn(device)).toMatchObject({ isMarked: false, resumeSec: expect.closeTo(atSec, -0.5) })
  expect(shownOn(second)).toEqual(shownOn(device))
  expect(world.control.progress('tide').isFinished).toBe(false)
})

test('playing on past the stated length leaves the record unfinished, at the usual rate of writes', async () => {
  const books = [{ id: 'tide', title: 'Tide', files: [{ durationSec: 300, trueDurationSec: 900 }] }]
  const { control, device: signedIn, until, wait } = createWorld({ library: { books } })
  const device = await signedIn({ live: true })
  await until(device.core.player.play(device.ref('tide'), { fromSec: 270 }))
  await wait(90)
  const seen = control.requests.length
  for (let step = 0; step < 60; step++) {
    await wait(2)
    expect(control.progress('tide').isFinished).toBe(false)
  }
  const writes = control.requests.slice(seen).filter(({ method }) => method !== 'GET')
  expect(writes.length).toBeLessThanOrEqual(2 * 9)
  expect(control.progress('tide').currentTime).toBeGreaterThan(460)
  expect(control.stats().totalTime).toBeGreaterThan(190)
})

test('the start of an item that is shorter than the time remaining is not taken for a mark', async () => {
  const { world, device, listen } = await setUp({ markAsFinishedTimeRemaining: 3600 })
  await listen(0, 20)
  device.core.player.seek(0)
  await world.wait(10)
  const second = await world.device()
  await world.wait(2)
  expect([shownOn(device).isMarked, shownOn(second).isMarked]).toEqual([false, false])
})

test("a device stops showing a library's finish as soon as its own write has taken it back", async () => {
  const { world, control, device, listen } = await setUp(NINETY_PERCENT)
  await listen(2750, 20)
  await device.restart()
  device.core.player.seek(2800)
  await world.wait(1)
  expect([control.progress('tide').isFinished, shownOn(device).status]).toEqual([false, 'in-progress'])
})
