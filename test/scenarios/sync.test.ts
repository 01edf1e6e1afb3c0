import { expect, test } from 'vitest'
import { keyOf } from '@/core/model/refs'
import { createTime } from '../fakes/clock'
import { createWorld } from '../fakes/world'

const DURATION_SEC = 14_400
const library = { books: ['tide', 'moor'].map((id) => ({ id, title: id, durationSec: DURATION_SEC })) }

async function setUp(options = {}, time?) {
  const world = createWorld({ library, ...options }, time)
  const device = await world.device()
  const row = (id = 'tide') => device.core.progress.rows.get(keyOf(device.ref(id)))
  const waiting = () => device.core.sync.state(device.ref('').accountId).get()

  async function listen(seconds, id = 'tide', stepSec = 5) {
    const recorder = device.core.progress.record(device.ref(id), DURATION_SEC)
    const fromSec = row(id)?.positionSec ?? 0
    recorder.started()
    for (let heardSec = stepSec; heardSec <= seconds; heardSec += stepSec) {
      await world.wait(stepSec)
      recorder.advanced(fromSec + heardSec, stepSec)
    }
    recorder.stopped()
    await world.wait(1)
  }

  async function reconnect() {
    device.setConnection('unmetered')
    await world.wait(15)
  }

  return { world, control: world.control, device, row, waiting, listen, reconnect }
}

test('the place goes up with the first sound and every 15 seconds of play, under one session', async () => {
  const { control, listen } = await setUp()
  await listen(50)
  const uploads = control.requests.filter(({ path }) => path.endsWith('local-all'))
  expect(uploads.map(({ body }) => body.sessions[0].timeListening)).toEqual([5, 20, 35, 50])
  expect(control.sessions()).toHaveLength(1)
  expect(control.progress('tide').currentTime).toBe(50)
})

test('an idle device does not overwrite newer progress', async () => {
  const { world, control, device, listen } = await setUp()
  await listen(300)
  await world.wait(60)
  control.listen('tide', { toSec: 1500 })
  device.setLocked(true)
  device.setLocked(false)
  device.core.progress.record(device.ref('tide'), DURATION_SEC).stopped()
  await device.restart()
  await world.wait(40)
  expect(control.progress('tide').currentTime).toBe(1500)
})

test('listening time lands on the right days, without pauses, and once when a reply is lost', async () => {
  const { world, control, device, listen, reconnect } = await setUp({ timeZone: 'UTC' })
  device.setConnection('none')
  for (let day = 0; day < 3; day++) {
    await listen(1200, 'tide', 60)
    world.time.skip(24 * 3_600_000)
  }
  control.fault({ kind: 'drop-reply', route: 'local-all', times: 1 })
  await reconnect()
  expect(control.stats().days).toEqual({ '2027-01-12': 1200, '2027-01-13': 1200, '2027-01-14': 1200 })
  expect(control.progress('tide').currentTime).toBe(3600)
})

test("a session splits at the server's midnight, not the device's", async () => {
  const beforeMidnightInTokyo = createTime(Date.UTC(2027, 0, 12, 14, 58, 2))
  const { control, listen } = await setUp({ timeZone: 'Asia/Tokyo' }, beforeMidnightInTokyo)
  await listen(300)
  expect(control.stats().days).toEqual({ '2027-01-12': 115, '2027-01-13': 185 })
})

test('a newer place from elsewhere stands over older offline listening, whose time still counts', async () => {
  const { world, control, device, row, listen, reconnect } = await setUp()
  device.setConnection('none')
  await listen(60)
  await world.wait(60)
  control.listen('tide', { toSec: 3600 })
  await reconnect()
  expect(control.progress('tide').currentTime).toBe(3600)
  expect(control.stats().totalTime).toBe(60)
  expect(row().conflict).toMatchObject({
    newer: 'there',
    here: { positionSec: 60 },
    there: { positionSec: 3600 },
  })

  device.core.progress.choose(device.ref('tide'), 'here')
  await world.wait(1)
  expect(control.progress('tide').currentTime).toBe(60)
  expect(device.core.progress.history.get(keyOf(device.ref('tide'))).entries).toContainEqual(
    expect.objectContaining({ kind: 'elsewhere', positionSec: 3600 }),
  )
})

test('hiding an item elsewhere does not beat offline listening', async () => {
  const { world, control, device, listen, reconnect } = await setUp()
  await listen(60)
  device.setConnection('none')
  await listen(60)
  await world.wait(60)
  control.setProgress('tide', { hideFromContinueListening: true })
  await reconnect()
  expect(control.progress('tide').currentTime).toBe(120)
})

test('a record dated in the future does not block later listening', async () => {
  const { world, control, device, listen } = await setUp()
  control.setProgress('tide', { currentTime: 100, lastUpdate: world.time.nowMs() + 3_600_000 })
  await world.until(device.core.sync.refresh(device.ref('').accountId))
  await listen(20)
  expect(control.progress('tide').currentTime).toBe(120)
})

test('a mark keeps the position and its date, and undoing it keeps the position too', async () => {
  const { world, control, device, listen, reconnect } = await setUp()
  device.setConnection('none')
  await listen(60)
  const markedAtMs = world.time.nowMs()
  device.core.progress.markFinished(device.ref('tide'), DURATION_SEC)
  world.time.skip(3_600_000)
  await reconnect()
  expect(control.progress('tide')).toMatchObject({ isFinished: true, currentTime: 60 })
  expect(Math.abs(control.progress('tide').finishedAt - markedAtMs)).toBeLessThan(1500)

  device.core.progress.markUnfinished(device.ref('tide'))
  await world.wait(1)
  expect(control.progress('tide')).toMatchObject({ isFinished: false, currentTime: 60 })
})

test('from 98% the server is not told "finished", and Mark unfinished starts over', async () => {
  const { world, control, device } = await setUp()
  device.core.progress.record(device.ref('tide'), DURATION_SEC).moved(14_200)
  await world.wait(1)
  expect(control.progress('tide')).toMatchObject({ isFinished: false, currentTime: 14_200 })
  device.core.progress.markUnfinished(device.ref('tide'))
  await world.wait(1)
  expect(control.progress('tide').currentTime).toBe(0)
})

test('hiding reaches the server without moving the place or its date', async () => {
  const { world, control, device, listen } = await setUp()
  await listen(20)
  const before = control.progress('tide')
  await world.wait(60)
  device.core.progress.setHidden(device.ref('tide'), true)
  await world.wait(1)
  expect(control.progress('tide')).toEqual({ ...before, hideFromContinueListening: true })
})

test('a record that the server refuses blocks nothing, and its place is kept', async () => {
  const { control, device, row, waiting, listen, reconnect } = await setUp()
  await listen(10)
  device.setConnection('none')
  await listen(20)
  await listen(30, 'moor')
  expect(waiting()).toMatchObject({ waiting: 2, refused: 0 })
  control.removeItem('tide')
  await reconnect()
  expect(control.progress('moor').currentTime).toBe(30)
  expect(waiting()).toMatchObject({ waiting: 0, refused: 1 })
  expect(row().positionSec).toBe(30)
})

test('a server error for one item does not hold up another', async () => {
  const { control, device, listen, reconnect } = await setUp()
  device.setConnection('none')
  await listen(20)
  await listen(30, 'moor')
  control.fault({ kind: 'status', status: 500, route: '/api/me/progress/tide' })
  await reconnect()
  expect(control.progress('moor').currentTime).toBe(30)
})

test('with a full disk the failure is shown and listening still reaches the server', async () => {
  const { control, device, listen } = await setUp()
  device.disk.full = true
  await listen(20)
  expect(device.core.storage.saveFailure.get()).toContain('no space')
  expect(control.progress('tide').currentTime).toBe(20)
})

test('an inactive server gets its unsent work within seconds of its return', async () => {
  const { world, control, device, listen } = await setUp()
  const restore = control.fault({ kind: 'refuse' })
  await listen(20)
  world.addServer('https://other.test', { seed: 2 })
  await world.signIn(device, undefined, 'https://other.test')
  await device.restart()
  await world.wait(120)
  restore()
  await world.wait(15)
  expect(control.progress('tide').currentTime).toBe(20)
})

test('unsent work outlasts being signed out', async () => {
  const { world, control, device, listen } = await setUp()
  control.revokeRefreshTokens()
  control.expireAccessTokens()
  await listen(20)
  await device.restart()
  expect(control.progress('tide')).toBeFalsy()
  await world.signIn(device)
  await world.wait(1)
  expect(control.progress('tide').currentTime).toBe(20)
})

test('a server from before 2.36 syncs too', async () => {
  const { world, control, device, row, listen } = await setUp({ version: '2.26.0' })
  await listen(20)
  control.listen('moor', { toSec: 500 })
  await world.until(device.core.sync.refresh(device.ref('').accountId))
  expect([control.progress('tide').currentTime, row('moor').positionSec]).toEqual([20, 500])
})

test('an offline bookmark is listed throughout and reaches the server exactly once', async () => {
  const { control, device, reconnect } = await setUp()
  const listed = () => device.core.bookmarks.rows.get(keyOf(device.ref('tide'))).marks
  device.setConnection('none')
  device.core.bookmarks.add(device.ref('tide'), 450.6, ' The lighthouse ')
  await device.core.storage.flush()
  await device.restart()
  expect(listed()).toEqual([{ timeSec: 450, title: 'The lighthouse' }])
  control.fault({ kind: 'drop-reply', route: '/bookmark', method: 'POST', times: 1 })
  await reconnect()
  expect(listed()).toEqual([{ timeSec: 450, title: 'The lighthouse' }])
  expect(control.bookmarks()).toMatchObject([{ time: 450, title: 'The lighthouse' }])
})
