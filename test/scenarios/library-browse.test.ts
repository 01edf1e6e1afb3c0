import { expect, test } from 'vitest'
import { collectionGroups } from '@/core/catalogue/listing/groups'
import { fold } from '@/core/model/text'
import { ACCOUNTS } from '../../demo-server/options'
import { createWorld } from '../fakes/world'

const harrow = (sequence) => [{ name: 'Harrow, Old and New', sequence }]
const BOOKS = [
  {
    id: 'ten',
    title: 'A Tenth Winter',
    series: harrow('10'),
    authors: ['Zed Vance'],
    narrators: ['Ruth Calloway, PhD'],
    addedAtMs: 5,
  },
  {
    id: 'one',
    title: 'First Light',
    series: harrow('1'),
    authors: ['Émile Aubry'],
    narrators: ['Ruth Calloway'],
    genres: ['Sea'],
    addedAtMs: 1,
  },
  {
    id: 'half',
    title: 'between Lamps',
    series: harrow('1.5'),
    authors: ['emile aubry'],
    narrators: ['Ash', 'Ember'],
    addedAtMs: 4,
  },
  {
    id: 'paper',
    title: 'Paper Only',
    series: harrow('1.7'),
    authors: ['Ida Moss'],
    narrators: [],
    ebookOnly: true,
    addedAtMs: 3,
  },
  {
    id: 'two',
    title: 'Échos',
    series: harrow('2'),
    authors: ['Ida Moss'],
    narrators: ['Ash, Ember', 'Ruth Calloway, PhD'],
    genres: ['sea'],
    addedAtMs: 2,
  },
  {
    id: 'none',
    title: 'Miscellany',
    series: harrow(null),
    authors: [],
    narrators: ['Ash, Ember'],
    addedAtMs: 6,
  },
].map((book) => ({ genres: [], durationSec: 600, ...book }))

const idsOf = (items) => items.map(({ id }) => id)

async function browsing(library = {}, options = {}) {
  const world = createWorld({
    library: { books: BOOKS, shows: [{ id: 'show', title: 'Winter Radio', episodes: 2 }], ...library },
    ...options,
  })
  const device = await world.device()
  await world.wait(1)
  const catalogue = () => device.core.libraries.catalogue(world.control.libraryIds.book)
  const group = (kind, name) => idsOf(catalogue().listing.get().groups[kind].get(fold(name)).items)
  const shelf = (name) => idsOf(device.core.home.shelves.get()[name])
  return { world, device, catalogue, group, shelf }
}

test('Acceptance 3, Browse by narrator: only items naming that narrator appear, commas or not', async () => {
  const { catalogue, group } = await browsing()
  const names = [...catalogue().listing.get().groups.narrator.values()].map(({ name }) => name)
  expect(names.map((name) => [name, group('narrator', name)])).toEqual([
    ['Ash', ['half']],
    ['Ash, Ember', ['two', 'none']],
    ['Ember', ['half']],
    ['Ruth Calloway', ['one']],
    ['Ruth Calloway, PhD', ['ten', 'two']],
  ])
})

test('a series is in order of its numbers, and spellings of an author make one group', async () => {
  const { group } = await browsing()
  expect(group('series', 'Harrow, Old and New')).toEqual(['one', 'half', 'paper', 'two', 'ten', 'none'])
  expect(group('author', 'Émile Aubry')).toEqual(['half', 'one'])
})

test('a collection keeps its order and leaves out what the user may not open', async () => {
  const library = {
    books: [...BOOKS, { id: 'rough', title: 'Rough', explicit: true }],
    collections: [{ name: 'Picks', books: ['two', 'rough', 'one'] }],
  }
  const world = createWorld({
    library,
    users: [{ username: 'child', password: ACCOUNTS.listener.password, explicit: false }],
  })
  const device = await world.device({ account: { ...ACCOUNTS.listener, username: 'child' } })
  await world.wait(1)
  const catalogue = device.core.libraries.catalogue(world.control.libraryIds.book)
  const [picks] = collectionGroups(catalogue.libraryId, catalogue.collections.get().list, catalogue.item)
  expect(idsOf(picks.items)).toEqual(['two', 'one'])
})

test('Continue listening has the latest first, and a hidden book leaves it but keeps its place', async () => {
  const { world, device, shelf } = await browsing()
  for (const id of ['one', 'two']) {
    await device.core.player.play(device.ref(id))
    await world.wait(10)
  }
  device.core.player.close()
  await world.wait(1)
  expect(shelf('continueListening')).toEqual(['two', 'one'])

  device.core.progress.setHidden(device.ref('two'), true)
  await world.wait(5)
  expect(shelf('continueListening')).toEqual(['one'])
  expect(world.control.progress('two').currentTime).toBeGreaterThan(5)
})

test('Continue series offers the next book that can play, until a book of the series is started', async () => {
  const { world, device, shelf } = await browsing()
  const { progress, player, libraries } = device.core
  expect(shelf('continueSeries')).toEqual([])
  progress.markFinished(device.ref('one'), 600)
  await world.wait(0)
  expect(shelf('continueSeries')).toEqual(['half'])
  progress.markFinished(device.ref('half'), 600)
  await world.wait(0)
  expect(shelf('continueSeries')).toEqual(['two'])
  expect((await libraries.nextInSeries(device.ref('one'))).id).toBe('two')
  expect(await libraries.nextInSeries(device.ref('none'))).toBeNull()

  await player.play(device.ref('two'))
  await world.wait(10)
  expect([shelf('continueSeries'), shelf('continueListening')]).toEqual([[], ['two']])
})

test('Home shows downloads offline when the whole cache is gone', async () => {
  const { world, device } = await browsing()
  device.core.downloads.add([device.ref('two')])
  await world.wait(30)
  device.setConnection('none')
  device.disk.cache.clear()
  await device.restart()
  await world.wait(1)
  expect(device.core.home.downloaded.get().map(({ title }) => title)).toEqual(['Échos'])
})

test('search covers books and shows in all libraries, offline and after a restart', async () => {
  const { world, device } = await browsing()
  device.setConnection('none')
  await device.restart()
  await world.until(device.core.search.prepare())
  const { complete, find } = device.core.search.finder.get()
  expect(complete).toBe(true)
  expect(
    find('wintre')
      .map(({ kind, items }) => [kind, idsOf(items)])
      .sort(),
  ).toEqual([
    ['book', ['ten']],
    ['podcast', ['show']],
  ])
})

test('details are asked for once at a time, cost nothing when unchanged, and open offline once seen', async () => {
  const { world, device } = await browsing()
  const ref = device.ref('show')
  const { details } = device.core.libraries
  await world.until(Promise.all([details.refresh(ref), details.get(ref), details.refresh(ref)]))
  await world.until(details.refresh(ref))
  expect(
    world.control.requests.filter(({ path }) => path === '/api/items/show').map(({ status }) => status),
  ).toEqual([200, 304])

  device.setConnection('none')
  await device.restart()
  const offline = device.core.libraries.details
  await expect(world.until(offline.refresh(ref))).rejects.toThrow('offline')
  expect(offline.state(ref).get()).toMatchObject({
    item: { episodes: [{}, {}] },
    loading: false,
    failure: { kind: 'offline' },
  })
})
