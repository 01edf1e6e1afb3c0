import { expect, test } from 'vitest'
import { keyOf } from '@/core/model/refs'
import { createTime } from '../fakes/clock'
import { createWorld } from '../fakes/world'
import { DAY_MS } from './podcast-setup'

const HOUR_MS = DAY_MS / 24

/** A show whose episode `e0` is the newest. */
async function morning(count: number, apartMs: number) {
  const time = createTime()
  const episodes = Array.from({ length: count }, (_, index) => {
    const atMs = time.nowMs() - (index + 0.5) * apartMs
    return {
      id: `e${index}`,
      title: `Issue ${count - index}`,
      durationSec: 600,
      publishedAtMs: atMs,
      addedAtMs: atMs,
    }
  })
  const world = createWorld(
    {
      library: { books: [{ id: 'book', title: 'Book' }], shows: [{ id: 'daily', title: 'Daily', episodes }] },
    },
    time,
  )
  const libraryId = world.control.libraryIds.podcast

  async function open() {
    const device = await world.device({ live: true })
    const { accountId } = device.ref('daily')
    const { podcasts, newEpisodes, libraries, sync } = device.core
    const list = newEpisodes.listOf(accountId, libraryId)
    podcasts.shelvesOf(accountId, libraryId).follow()
    await world.until(libraries.refresh(libraryId))
    await world.wait(2)
    return {
      ...device.core,
      device,
      list,
      ids: () => list.get().map(({ episode }) => episode.id),
      unplayed: () => podcasts.unplayedCount(accountId, libraries.summary(device.ref('daily'))),
      markOlder: async (id) => (await world.until(podcasts.markOlderPlayed(device.ref('daily', id)))).value,
      changes: () =>
        sync
          .changes(accountId)
          .get()
          .map(({ subject }) => subject),
    }
  }
  const requestsTo = (path) => world.control.requests.filter((request) => request.path.includes(path))
  const onServer = (id) => world.control.progress('daily', { episode: id })
  return { world, open, requestsTo, onServer }
}

test('a show’s unplayed count follows marks from anywhere and deleted episodes, without loading the show', async () => {
  const { world, open, requestsTo } = await morning(5, DAY_MS)
  world.control.setProgress('daily', { episode: 'e4', isFinished: true })
  const { device, progress, unplayed } = await open()
  expect(unplayed()).toBe(4)
  progress.markFinished(device.ref('daily', 'e3'), 600)
  expect(unplayed()).toBe(3)
  await world.wait(2)
  world.control.removeEpisode('daily', 'e4')
  await device.restart()
  await world.until(device.core.libraries.refresh(world.control.libraryIds.podcast))
  await world.wait(5)
  const show = device.core.libraries.summary(device.ref('daily'))
  expect([
    show.show.episodeCount,
    device.core.podcasts.unplayedCount(device.ref('').accountId, show),
  ]).toEqual([4, 3])
  expect(requestsTo('/api/items/daily').filter(({ path }) => !path.endsWith('/cover'))).toEqual([])
})

test('new episodes are those of two weeks, and each way of clearing one can be undone', async () => {
  const { world, open, onServer } = await morning(8, 3 * DAY_MS)
  world.control.setProgress('daily', { episode: 'e4', currentTime: 60 })
  const { device, newEpisodes, list, ids, upNext, downloads } = await open()
  expect(ids()).toEqual(['e0', 'e1', 'e2', 'e3'])

  const undos = ['queue', 'download', 'played'].map((how) => newEpisodes.clear(list.get()[0], how))
  expect(ids()).toEqual(['e3'])
  await world.wait(10)
  expect(upNext.entries.get()).toMatchObject([{ ref: { episodeId: 'e0' }, title: 'Issue 8' }])
  expect(downloads.rows.get(keyOf(device.ref('daily', 'e1'))).state).toBe('complete')
  expect(onServer('e2').isFinished).toBe(true)

  world.control.addEpisode('daily', { id: 'fresh', title: 'Fresh' })
  await world.wait(10)
  undos.forEach((undo) => undo())
  await world.wait(10)
  expect(ids()).toEqual(['fresh', 'e0', 'e1', 'e2', 'e3'])
  expect([upNext.entries.get(), downloads.rows.all(), onServer('e2').isFinished]).toEqual([[], [], false])
})

test('an automatic download stays new, and is not made one that Undo would delete', async () => {
  const { world, open } = await morning(2, DAY_MS)
  const { device, shows, newEpisodes, list, ids } = await open()
  shows.change(device.ref('daily'), { autoDownloadCount: 1 })
  await world.wait(20)
  expect(newEpisodes.clear(list.get()[0], 'download')).toBe('downloaded')
  expect(ids()).toEqual(['e0', 'e1'])
})

test('Queue all new puts every one behind the queue, oldest first, and Undo leaves the rest', async () => {
  const { open } = await morning(70, HOUR_MS)
  const { device, newEpisodes, list, ids, upNext } = await open()
  const queued = () => upNext.entries.get().map(({ ref }) => ref.episodeId)
  upNext.add([device.ref('daily', 'e5')])
  const newestFirst = ids()
  expect(newestFirst).toHaveLength(69)
  const undo = newEpisodes.queueAll(list.get())
  expect([ids(), queued()]).toEqual([[], ['e5', ...newestFirst.reverse()]])
  undo()
  expect(queued()).toEqual(['e5'])
})

test('the latest episodes fill up again as they are played', async () => {
  const { world, open } = await morning(80, 10 * DAY_MS)
  const { device, podcasts, progress } = await open()
  for (let index = 0; index < 30; index++) progress.markFinished(device.ref('daily', `e${index}`), 600)
  await world.wait(10)
  const { latest } = podcasts
    .shelvesOf(device.ref('').accountId, world.control.libraryIds.podcast)
    .shelves.get()
  expect([latest.length, latest[0].episode.id]).toEqual([50, 'e30'])
})

test('Mark older played goes in batches that listening overtakes, reaches another device, and is undone exactly', async () => {
  const { world, open, requestsTo, onServer } = await morning(320, DAY_MS)
  world.control.setProgress('daily', { episode: 'e7', currentTime: 100 })
  world.control.setProgress('daily', { episode: 'e8', isFinished: true })
  const [phone, desk] = [await open(), await open()]
  world.control.fault({ kind: 'drop-reply', route: '/batch/update', skip: 1, times: 1 })
  await world.until(phone.libraries.details.refresh(phone.device.ref('daily')))
  const { count, undo } = (await phone.podcasts.markOlderPlayed(phone.device.ref('daily', 'e1'))).value
  phone.progress.markFinished(phone.device.ref('book'), 60)
  expect([count, phone.unplayed()]).toEqual([317, 2])
  await world.wait(30)
  expect([desk.unplayed(), phone.changes(), onServer('e319').isFinished, onServer('e1')]).toEqual([
    2,
    [],
    true,
    undefined,
  ])
  const writes = requestsTo('/batch/update')
  expect(writes.length).toBeLessThanOrEqual(6)
  expect(writes.findIndex(({ body }) => body[0].episodeId === null)).toBeLessThanOrEqual(1)

  undo()
  await world.wait(30)
  expect([phone.unplayed(), desk.unplayed()]).toEqual([319, 319])
  expect([onServer('e7'), onServer('e8')]).toMatchObject([
    { currentTime: 100, isFinished: false },
    { isFinished: true },
  ])
})

test('offline, many marks wait as one change, and an Undo leaves nothing to send', async () => {
  const { world, open, requestsTo } = await morning(2000, DAY_MS)
  const { device, libraries, markOlder, changes, unplayed } = await open()
  await world.until(libraries.details.refresh(device.ref('daily')))
  device.setConnection('none')
  const { undo } = await markOlder('e0')
  expect([unplayed(), changes()]).toEqual([1, [{ kind: 'marks', count: 1999 }]])
  undo()
  device.setConnection('unmetered')
  await world.wait(5)
  expect([unplayed(), changes(), requestsTo('/batch/update')]).toEqual([2000, [], []])
})

test('a mark that waited offline gives way to later listening on another device', async () => {
  const { world, open, onServer } = await morning(10, DAY_MS)
  const { device, libraries, markOlder, unplayed } = await open()
  await world.until(libraries.details.refresh(device.ref('daily')))
  device.setConnection('none')
  await markOlder('e0')
  await world.wait(60)
  world.control.setProgress('daily', { episode: 'e3', currentTime: 200 })
  device.setConnection('unmetered')
  await world.wait(10)
  expect([unplayed(), onServer('e3')]).toMatchObject([2, { currentTime: 200, isFinished: false }])
})
