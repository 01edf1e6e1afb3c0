import { expect, test } from 'vitest'
import { snapshotId } from '@/core/stats/create-stats'
import { addDays, currentStreak } from '@/core/stats/days'
import { createWorld } from '../fakes/world'

const DAY_MS = 86_400_000
const library = {
  books: [
    { id: 'tide', title: 'Tide', durationSec: 9000 },
    { id: 'weir', title: 'Weir', durationSec: 9000 },
  ],
  shows: [
    {
      id: 'notes',
      title: 'Notes',
      episodes: [
        { id: 'e1', title: 'One' },
        { id: 'e2', title: 'Two' },
      ],
    },
  ],
}

async function setUp(options = {}) {
  const world = createWorld({ library, ...options })
  const device = await world.device()
  const { accountId } = device.ref('tide')
  return {
    world,
    device,
    accountId,
    heard: (item, listenedSec, daysAgo, episode?) =>
      world.control.listen(item, {
        toSec: 5,
        listenedSec,
        episode,
        atMs: world.time.nowMs() - daysAgo * DAY_MS,
      }),
    refresh: () => world.until(device.core.stats.refresh(accountId)),
    snapshot: () => device.core.stats.snapshots.get(snapshotId(accountId)),
    failure: () => device.core.stats.failures.get()[accountId],
  }
}

test('Acceptance 12, Statistics offline: the figures and their date outlast a restart without a connection', async () => {
  const { world, device, heard, refresh, snapshot, failure } = await setUp()
  heard('tide', 600, 1)
  heard('notes', 400, 2, 'e1')
  heard('notes', 500, 4, 'e2')
  await refresh()
  const loaded = snapshot()
  expect(loaded.totalSec).toBe(1500)
  expect(currentStreak(loaded.secByDay, loaded.today)).toBe(2)
  expect(loaded.topItems).toEqual([
    { itemId: 'notes', title: 'Notes', mediaType: 'podcast', timeSec: 900 },
    { itemId: 'tide', title: 'Tide', mediaType: 'book', timeSec: 600 },
  ])
  expect(Math.abs(loaded.fetchedAtMs - world.time.nowMs())).toBeLessThan(2000)

  device.setConnection('none')
  await world.wait(60)
  await device.restart()
  await refresh()
  expect([snapshot(), failure()]).toEqual([loaded, { kind: 'offline' }])
})

test('today is the server’s day', async () => {
  const todays = []
  for (const timeZone of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
    const { heard, refresh, snapshot } = await setUp({ timeZone })
    heard('tide', 60, 0)
    await refresh()
    expect(snapshot().secByDay).toEqual({ [snapshot().today]: 60 })
    todays.push(snapshot().today)
  }
  expect(todays[1]).toBe(addDays(todays[0], 1))
})

test('a server error keeps the last figures, and a start asks for none', async () => {
  const { world, heard, refresh, snapshot, failure } = await setUp()
  expect(world.control.requests.filter(({ path }) => path.includes('stats'))).toEqual([])
  heard('tide', 60, 0)
  await refresh()
  world.control.fault({ kind: 'status', status: 500, route: 'listening-stats', times: 1 })
  await refresh()
  expect([snapshot().totalSec, failure()]).toMatchObject([60, { status: 500 }])
  await refresh()
  expect(failure()).toBeNull()
})

test('figures stop passing as current as soon as new ones are asked for, and with age', async () => {
  const { world, device, accountId, refresh } = await setUp()
  const isCurrent = () => device.core.stats.current.get()[accountId]
  await refresh()
  expect(isCurrent()).toBe(true)
  const refreshing = device.core.stats.refresh(accountId)
  await Promise.resolve()
  expect(isCurrent()).toBe(false)
  await world.until(refreshing)
  expect(isCurrent()).toBe(true)
  await world.wait(600)
  expect(isCurrent()).toBe(false)
})

test('finished books are listed newest first, without episodes', async () => {
  const { world, device, accountId } = await setUp()
  for (const ref of [device.ref('tide'), device.ref('notes', 'e1'), device.ref('weir')]) {
    device.core.progress.markFinished(ref, 60)
    await world.wait(5)
  }
  expect(device.core.stats.finishedBooks(accountId).map(({ itemId }) => itemId)).toEqual(['weir', 'tide'])
})
