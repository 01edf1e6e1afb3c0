import fc from 'fast-check'
import { expect, test } from 'vitest'
import { nameProblem } from '@/core/model/playlist'
import { playPlaylist } from '@/core/playback/play-playlist'
import { createWorld } from '../fakes/world'

const library = {
  books: [...'abcde'].map((id) => ({ id, title: `Book ${id}`, authors: ['Ada Vell'], files: [30] })),
  shows: [{ id: 'notes', title: 'Notes', episodes: [{ id: 'e1', title: 'One', durationSec: 40 }] }],
}

const entry = (itemId, episodeId = null) => ({
  itemId,
  episodeId,
  title: '',
  byline: '',
  durationSec: 0,
  coverVersion: null,
})
const listsOf = (device) => device.core.playlists.rows.all().filter(({ gone }) => !gone)
const shown = (device) =>
  listsOf(device).map(({ name, entries }) => `${name}: ${entries.map(({ itemId }) => itemId).join('')}`)
const syncState = (device) => device.core.sync.state(device.ref('a').accountId).get()

async function setUp(itemIds?: string) {
  const world = createWorld({ library })
  const [phone, laptop] = [await world.device(), await world.device({ live: true })]
  const create = (name, ids, device = phone) =>
    device.core.playlists.create(
      device.ref('a').accountId,
      world.control.libraryIds.book,
      name,
      [...ids].map((id) => entry(id)),
    )
  const id = itemIds && create('Road', itemIds)
  await world.wait(2)
  const onServer = () =>
    world.control
      .playlists()
      .map(({ name, items }) => `${name}: ${items.map((item) => item.libraryItemId).join('')}`)

  async function expectEverywhere(...expected) {
    phone.setConnection('unmetered')
    await world.wait(20)
    expect([onServer(), shown(phone), shown(laptop)]).toEqual([expected, expected, expected])
    expect(syncState(phone)).toMatchObject({ waiting: 0, refused: 0 })
  }
  return { world, phone, laptop, id, create, expectEverywhere, playlists: phone.core.playlists }
}

test('edits made offline show at once, outlast a restart, and reach the server and a live device', async () => {
  const { world, phone, playlists, id, create, expectEverywhere } = await setUp('abc')
  phone.setConnection('none')
  playlists.rename(id, '  Long   road ')
  playlists.add(id, entry('d'))
  playlists.removeEntry(id, entry('b'))
  playlists.move(id, entry('d'), 0)
  playlists.remove(create('Never mind', 'a'))
  create('Bed', 'e')
  await world.wait(2)
  await phone.restart()
  expect(shown(phone)).toEqual(['Long road: dac', 'Bed: e'])
  await expectEverywhere('Long road: dac', 'Bed: e')
})

test.each([0, 1, 2])(
  'a lost reply to request %i of a creation, and then a kill, make one playlist',
  async (skip) => {
    const { world, phone, create, expectEverywhere } = await setUp()
    world.control.fault({ kind: 'drop-reply', method: 'POST', route: '/playlists', times: 1, skip })
    const id = create('Road', 'ab')
    await world.wait(0.5)
    phone.setConnection('none')
    expect(world.control.playlists()).toHaveLength(1)
    phone.core.playlists.rename(id, 'Rail')
    await world.wait(2)
    await phone.restart()
    await expectEverywhere('Rail: ab')
  },
)

test('a second playlist of the same name is not taken for the first', async () => {
  const { world, create, expectEverywhere } = await setUp('a')
  world.control.fault({ kind: 'reset', method: 'POST', route: '/playlists', times: 1 })
  create('Road', 'b')
  await expectEverywhere('Road: a', 'Road: b')
})

test('a new order keeps what another device added, removed and renamed', async () => {
  const { world, phone, laptop, playlists, id, expectEverywhere } = await setUp('abc')
  phone.setConnection('none')
  playlists.move(id, entry('c'), 0)
  const [theirs] = listsOf(laptop)
  laptop.core.playlists.add(theirs.id, entry('e'))
  laptop.core.playlists.removeEntry(theirs.id, entry('b'))
  laptop.core.playlists.rename(theirs.id, 'Rail')
  await world.wait(2)
  await expectEverywhere('Rail: cae')
})

test('removing the last entry deletes the playlist, unless another device has added one', async () => {
  const { world, phone, laptop, playlists, id, expectEverywhere } = await setUp('a')
  phone.setConnection('none')
  playlists.removeEntry(id, entry('a'))
  expect(shown(phone)).toEqual([])
  laptop.core.playlists.add(listsOf(laptop)[0].id, entry('b'))
  await world.wait(2)
  await expectEverywhere('Road: b')
  playlists.removeEntry(id, entry('b'))
  await expectEverywhere()
})

test('swapping the only entry keeps the same playlist, and a removal can be undone in place', async () => {
  const { world, phone, playlists, id, expectEverywhere } = await setUp('a')
  const [before] = world.control.playlists().map((playlist) => playlist.id)
  phone.setConnection('none')
  playlists.add(id, entry('b'))
  playlists.add(id, entry('c'))
  playlists.removeEntry(id, entry('a'))
  await expectEverywhere('Road: bc')
  expect(world.control.playlists()[0].id).toBe(before)
  playlists.removeEntry(id, entry('b'))
  await world.wait(2)
  playlists.add(id, entry('b'), 0)
  await expectEverywhere('Road: bc')
})

test('a playlist deleted elsewhere comes back only for what was added here meanwhile', async () => {
  const { world, phone, laptop, playlists, id, create, expectEverywhere } = await setUp('ab')
  const other = create('Bed', 'c')
  await world.wait(2)
  phone.setConnection('none')
  playlists.add(id, entry('d'))
  playlists.rename(other, 'Sofa')
  for (const playlist of listsOf(laptop)) laptop.core.playlists.remove(playlist.id)
  await world.wait(2)
  await expectEverywhere('Road: d')
})

test('a book that has left the library does not hold up the rest', async () => {
  const { world, phone, create, expectEverywhere } = await setUp()
  phone.setConnection('none')
  create('Road', 'abc')
  world.control.removeItem('b')
  await expectEverywhere('Road: ac')
})

test('whatever is edited over a failing connection, the server ends with what the listener meant', async () => {
  const step = fc.record({
    action: fc.constantFrom('add', 'add', 'move', 'move', 'remove'),
    itemId: fc.constantFrom(...'abcde'),
    index: fc.nat(4),
    fault: fc.constantFrom(null, 'drop-reply', 'reset'),
    skip: fc.nat(2),
    pauseSec: fc.constantFrom(0, 0.1, 3),
  })
  const property = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 12 }), async (steps) => {
    const { world, playlists, create, expectEverywhere } = await setUp()
    const id = create('Road', 'ab')
    let meant = ['a', 'b']
    for (const { action, itemId, index, fault, skip, pauseSec } of steps) {
      if (fault) world.control.fault({ kind: fault, route: '/playlists', times: 1, skip })
      const others = meant.filter((held) => held !== itemId)
      if (action === 'add' && !meant.includes(itemId)) {
        playlists.add(id, entry(itemId))
        meant = [...meant, itemId]
      } else if (action === 'move' && meant.includes(itemId)) {
        playlists.move(id, entry(itemId), index)
        meant = others.toSpliced(index, 0, itemId)
      } else if (action === 'remove' && others.length > 0) {
        playlists.removeEntry(id, entry(itemId))
        meant = others
      }
      await world.wait(pauseSec)
    }
    world.control.clearFaults()
    await expectEverywhere(`Road: ${meant.join('')}`)
  })
  await fc.assert(property, { seed: 5, numRuns: 12, endOnFailure: true })
}, 30_000)

test('entries take the server’s words, for books and episodes', async () => {
  const { world, phone, playlists } = await setUp('a')
  playlists.create(phone.ref('a').accountId, world.control.libraryIds.podcast, 'Shows', [
    entry('notes', 'e1'),
  ])
  await world.wait(2)
  expect(listsOf(phone).flatMap(({ entries }) => entries)).toMatchObject([
    { title: 'Book a', byline: 'Ada Vell', durationSec: expect.closeTo(30, 0) },
    { title: 'One', byline: 'Notes', episodeId: 'e1', durationSec: expect.closeTo(40, 0) },
  ])
})

test('a start with nothing changed costs one empty reply', async () => {
  const { world, phone } = await setUp('ab')
  await world.until(phone.core.sync.refresh(phone.ref('a').accountId))
  await world.wait(2)
  const seen = world.control.requests.length
  await phone.restart()
  await world.wait(5)
  const asked = world.control.requests.slice(seen).filter(({ path }) => path.includes('playlists'))
  expect(asked.map(({ status }) => status)).toEqual([304])
})

test('playing goes through the unfinished entries in order, ahead of the queue', async () => {
  const { world, phone } = await setUp('abcd')
  const { core } = phone
  core.upNext.add([phone.ref('e')])
  for (const id of 'ac') core.progress.markFinished(phone.ref(id), 30)
  await world.until(playPlaylist(core, listsOf(phone)[0]))
  const heard = []
  for (const seconds of [5, 30, 30]) {
    await world.wait(seconds)
    heard.push(core.player.state.get().playable.ref.itemId)
  }
  expect(heard).toEqual(['b', 'd', 'e'])
})

const queueOf = ({ core }) =>
  core.upNext.entries
    .get()
    .map(({ ref }) => ref.itemId)
    .join('')

test('tapping a later entry leaves only what follows it, and the rest of the queue', async () => {
  const { world, phone } = await setUp('abcd')
  phone.core.upNext.add([phone.ref('e')])
  await world.until(playPlaylist(phone.core, listsOf(phone)[0]))
  await world.until(playPlaylist(phone.core, listsOf(phone)[0], 2))
  await world.wait(2)
  expect([phone.core.player.state.get().playable.ref.itemId, queueOf(phone)]).toEqual(['c', 'de'])
})

test('a playlist that is all finished plays through again', async () => {
  const { world, phone } = await setUp('ab')
  for (const id of 'ab') phone.core.progress.markFinished(phone.ref(id), 30)
  await world.wait(60)
  await world.until(playPlaylist(phone.core, listsOf(phone)[0]))
  await world.wait(40)
  expect(phone.core.player.state.get()).toMatchObject({ phase: 'playing', playable: { title: 'Book b' } })
})

test('playing passes over entries that only show as finished', async () => {
  const { world, phone } = await setUp('abcd')
  for (const id of 'ac') world.control.setProgress(id, { currentTime: 29.7 })
  await world.until(phone.core.sync.refresh(phone.ref('a').accountId))
  await world.until(playPlaylist(phone.core, listsOf(phone)[0]))
  await world.wait(2)
  expect([phone.core.player.state.get().playable.ref.itemId, queueOf(phone)]).toEqual(['b', 'd'])
})

test.each(['<Sleep>', 'R&amp;B', 'R&B <3'])(
  'the name %j reaches the server as it was typed',
  async (name) => {
    const { playlists, id, create, expectEverywhere } = await setUp('a')
    playlists.rename(id, name)
    create(name, 'b')
    await expectEverywhere(`${name}: a`, `${name}: b`)
  },
)

test.each([
  ['  ', 'missing'],
  ['x'.repeat(201), 'too-long'],
  ['R&B <3 „Größe“ 雪', null],
])('the name %j has the problem %s', (name, problem) => {
  expect(nameProblem(name)).toBe(problem)
})
