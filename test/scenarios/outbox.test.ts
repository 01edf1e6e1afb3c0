import { expect, test } from 'vitest'
import { keyOf } from '@/core/model/refs'
import { createListener } from '../fakes/listener'

const entry = (itemId: string) => ({
  itemId,
  episodeId: null,
  title: '',
  byline: '',
  durationSec: 0,
  coverVersion: null,
})

async function setUp() {
  const listener = await createListener()
  const { device, control } = listener
  const { accountId } = device.ref('weir')
  return {
    ...listener,
    accountId,
    core: device.core,
    changes: () => device.core.sync.changes(accountId).get(),
    createPlaylist: (name: string) =>
      device.core.playlists.create(accountId, control.libraryIds.book, name, [entry('weir')]),
    discardAll() {
      for (const { id } of device.core.sync.changes(accountId).get()) device.core.sync.discard(accountId, id)
    },
  }
}

const KINDS = [
  {
    kind: 'progress',
    route: '/batch/update',
    make: ({ core, device }) => core.progress.markFinished(device.ref('weir'), 480),
    hasArrived: (control) => control.progress('weir')?.isFinished === true,
  },
  {
    kind: 'bookmark',
    route: '/bookmark',
    make: ({ core, device }) => core.bookmarks.add(device.ref('weir'), 12, 'Here'),
    hasArrived: (control) => control.bookmarks().length === 1,
  },
  {
    kind: 'playlist',
    route: '/playlists',
    make: ({ createPlaylist }) => createPlaylist('Road'),
    hasArrived: (control) => control.playlists().length === 1,
  },
]

async function refuse({ kind, route, make }, times?: number) {
  const setup = await setUp()
  await setup.until(setup.core.sync.refresh(setup.accountId))
  const method = kind === 'progress' ? 'PATCH' : 'POST'
  setup.control.fault({ kind: 'status', status: 404, method, route, times })
  make(setup)
  await setup.wait(5)
  expect(setup.changes()).toMatchObject([{ subject: { kind }, isRefused: true, failure: { status: 404 } }])
  return setup
}

test.each(KINDS)('a $kind change that was refused once goes again by itself', async (kind) => {
  const { control, changes, wait } = await refuse(kind, 1)
  await wait(40)
  expect([kind.hasArrived(control), changes()]).toEqual([true, []])
})

test.each(KINDS)('a refused $kind change goes again at a refresh that finds nothing new', async (kind) => {
  const { control, core, accountId, changes, until } = await refuse(kind, 1)
  await until(core.sync.refresh(accountId))
  expect([kind.hasArrived(control), changes()]).toEqual([true, []])
})

test('a change that is refused for good is tried ever more rarely', async () => {
  const { control, wait } = await refuse(KINDS[1])
  await wait(1000)
  expect(control.requests.filter(({ path }) => path.endsWith('/bookmark'))).toHaveLength(6)
})

test('discarding a place goes back to what the server has, and leaves it in the history', async () => {
  const { control, core, device, changes, discardAll, play, player, row, wait } = await setUp()
  await play('weir', 20)
  player.pause()
  await wait(10)
  const sent = { ...control.progress('weir'), listenedSec: control.stats().totalTime }
  control.fault({ kind: 'status', status: 400, route: '/local-all' })
  await play('weir', 60)
  player.pause()
  await wait(10)
  const { positionSec } = row('weir')
  discardAll()
  control.clearFaults()
  await wait(60)
  expect([changes(), row('weir').positionSec]).toEqual([[], sent.currentTime])
  expect({ ...control.progress('weir'), listenedSec: control.stats().totalTime }).toEqual(sent)
  const { entries } = core.progress.history.get(keyOf(device.ref('weir')))
  expect(entries).toContainEqual(expect.objectContaining({ kind: 'replaced', positionSec }))
})

test('discarding one change offline undoes that one alone', async () => {
  const { control, core, device, accountId, changes, createPlaylist, discardAll, wait } = await setUp()
  const ref = device.ref('weir')
  const marks = () => core.bookmarks.rows.get(keyOf(ref)).marks.map(({ title }) => title)
  const playlists = () => core.playlists.rows.all().map(({ name, gone }) => !gone && name)
  for (const [timeSec, title] of ['One', 'Two'].entries()) core.bookmarks.add(ref, timeSec, title)
  const [road, bed] = ['Road', 'Bed'].map(createPlaylist)
  await wait(5)
  device.setConnection('none')
  core.bookmarks.rename(ref, 0, 'First')
  core.bookmarks.remove(ref, 1)
  core.bookmarks.add(ref, 2, 'Three')
  core.playlists.rename(road, 'Rail')
  core.playlists.remove(bed)
  createPlaylist('New')
  expect(
    changes()
      .map(({ subject }) => subject.edit)
      .sort()
      .join(),
  ).toBe('added,created,deleted,deleted,edited,renamed')

  core.sync.discard(accountId, changes().find(({ subject }) => subject.edit === 'renamed').id)
  expect([marks(), playlists()]).toEqual([
    ['One', 'Three'],
    ['Rail', false, 'New'],
  ])
  discardAll()
  expect([marks(), playlists(), changes()]).toEqual([['One', 'Two'], ['Road', 'Bed'], []])
  device.setConnection('unmetered')
  await wait(20)
  expect([marks(), control.playlists().map(({ name }) => name)]).toEqual([
    ['One', 'Two'],
    ['Road', 'Bed'],
  ])
})

test('a bare seek moves the place on the server, and makes no session', async () => {
  const { control, player, play, wait } = await setUp()
  await play('weir', 5)
  player.pause()
  await wait(3600)
  player.seek(200)
  await wait(10)
  expect([control.progress('weir').currentTime, control.sessions().length]).toEqual([200, 1])
})

test("an episode's session carries the episode's own title", async () => {
  const { control, player, play, wait } = await setUp()
  await play('notes', 5, { episodeId: 'e2' })
  player.pause()
  await wait(2)
  expect(control.sessions()).toMatchObject([{ displayTitle: 'e2' }])
})

test('a change keeps the name of a book that was deleted, also after a restart', async () => {
  const { control, core, device, changes, wait } = await setUp()
  await wait(5)
  control.removeItem('weir')
  core.progress.markFinished(device.ref('weir'), 480)
  await wait(3600)
  await device.restart()
  await wait(120)
  expect(device.core.items.label(device.ref('weir'))).toBeUndefined()
  expect(changes()).toMatchObject([{ isRefused: true, subject: { edit: 'finished' } }])
  expect(device.core.sync.itemNames.get(device.ref('weir')).title).toBe('Weir')
})
