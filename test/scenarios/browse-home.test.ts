import { expect, test } from 'vitest'
import { WANT_LIST_NAMES } from '@/core/browse/want-to-listen'
import { de } from '@/i18n/de'
import { en } from '@/i18n/en'
import { createWorld } from '../fakes/world'
import { browsing, HOUR_SEC, idsOf } from './browse-setup'

const lamps = (sequence) => ({ authors: ['Ida Moss'], series: [{ name: 'Lamps', sequence }] })
const BOOKS = [
  { id: 'lamp-1', ...lamps('1'), narrators: ['Bo Lind'] },
  { id: 'lamp-2', ...lamps('2') },
  { id: 'lamp-3', ...lamps('3') },
  { id: 'moss', authors: ['Ida Moss'] },
  { id: 'lind', narrators: ['Bo Lind'] },
  { id: 'brief', durationSec: 60 },
  { id: 'paper', ebookOnly: true },
  ...Array.from({ length: 50 }, (_, index) => ({ id: `other-${index}` })),
].map((book, index) => ({ title: book.id, durationSec: 4 * HOUR_SEC, addedAtMs: index + 1, ...book }))

const entryOf = (itemId) => ({
  itemId,
  episodeId: null,
  title: itemId,
  byline: '',
  durationSec: 60,
  coverVersion: null,
})

async function atHome() {
  const scene = await browsing({ books: BOOKS })
  const { device, accountId, libraryId } = scene
  return {
    ...scene,
    library: { accountId, libraryId },
    names: () => device.core.home.shown.get().map(({ name }) => name),
    shelf: (wanted) => idsOf(device.core.home.shown.get().find(({ name }) => name === wanted)?.items ?? []),
    want: (itemId, on = device, name = WANT_LIST_NAMES[0]) =>
      on.core.wantToListen.add({ accountId: on.ref('').accountId, libraryId }, entryOf(itemId), name),
  }
}

test('a new listener is offered books to start with, and no shelf that is empty', async () => {
  const { names, shelf } = await atHome()
  expect(names()).toEqual(['recentlyAdded', 'shortListens', 'discover'])
  expect(shelf('recentlyAdded').slice(0, 2)).toEqual(['other-49', 'other-48'])
  expect(shelf('shortListens')).toEqual(['brief'])
  expect(shelf('discover')).toHaveLength(15)
})

test('Discover fills from the first pages of a copy, and stays as the rest arrive', async () => {
  const world = createWorld({ library: { books: 600 } })
  let release
  const released = new Promise((resolve) => (release = resolve))
  const link = async (request, send) => (request.url.includes('page=2') && (await released), send(request))
  const { core } = await world.device({ link })
  await world.wait(2)
  const early = idsOf(core.home.shelves.get().discover)
  const { listing } = core.libraries.catalogue(world.control.libraryIds.book)
  expect([early.length, listing.get().complete]).toEqual([15, false])
  release()
  await world.wait(2)
  expect([idsOf(core.home.shelves.get().discover), listing.get().complete]).toEqual([early, true])
})

test('Discover stays through a restart and new books, and changes only where it must or when shuffled', async () => {
  const { world, device, shelf, restart, finish } = await atHome()
  const before = shelf('discover')
  await world.wait(60)
  world.control.addBook({ title: 'A New One', durationSec: 4 * HOUR_SEC })
  await restart()
  expect(shelf('discover')).toEqual(before)

  const heard = before.find((id) => id.startsWith('other'))
  await finish(heard)
  expect(shelf('discover').slice(0, 14)).toEqual(before.filter((id) => id !== heard))

  const seen = new Set(shelf('discover'))
  for (let turn = 0; turn < 12; turn++) {
    device.core.home.shuffle()
    await world.wait(0.007)
    for (const id of shelf('discover')) seen.add(id)
  }
  expect(seen.size).toBeGreaterThan(30)
  expect(['lamp-2', 'lamp-3', 'paper', 'brief', heard].filter((id) => seen.has(id))).toEqual([])
})

test('a finished book leads to its series, author and narrator, and after a month to itself', async () => {
  const { world, device, shelf, finish } = await atHome()
  await finish('lamp-1', 31)
  await finish('other-1', 2)
  world.control.addBook({ id: 'lamp-4', title: 'Fourth', ...lamps('4') })
  await world.until(device.core.libraries.refresh())
  await world.wait(1)
  expect(['newInSeries', 'continueSeries', 'fromAuthors', 'fromNarrators', 'listenAgain'].map(shelf)).toEqual(
    [['lamp-4'], ['lamp-2'], ['moss'], ['lind'], ['lamp-1']],
  )
})

test('a hidden shelf stays hidden', async () => {
  const { device, accountId, libraryId, names, restart } = await atHome()
  device.core.libraryViews.change(accountId, libraryId, { hiddenShelves: ['shortListens'] })
  expect(names()).toEqual(['recentlyAdded', 'discover'])
  await restart()
  expect(names()).toEqual(['recentlyAdded', 'discover'])
})

test('offline, what can play comes first', async () => {
  const { world, device, names, shelf, want, accountId } = await atHome()
  world.control.setProgress('moss', { currentTime: 60 })
  await world.until(device.core.sync.refresh(accountId))
  want('brief')
  want('lind')
  device.core.downloads.add([device.ref('brief')])
  await world.wait(30)
  expect(names()).toEqual([
    'continueListening',
    'wantToListen',
    'recentlyAdded',
    'shortListens',
    'discover',
    'downloaded',
  ])
  expect(shelf('wantToListen')).toEqual(['lind', 'brief'])

  device.setConnection('none')
  await world.wait(1)
  expect(names()).toEqual([
    'downloaded',
    'wantToListen',
    'shortListens',
    'continueListening',
    'recentlyAdded',
    'discover',
  ])
  expect(shelf('wantToListen')).toEqual(['brief', 'lind'])
})

const listsOn = ({ control }) =>
  control.playlists().map(({ name, items }) => [name, items.map(({ libraryItemId }) => libraryItemId)])

test('Want to listen is one playlist on the server, which goes with its last book', async () => {
  const { world, device, library, shelf, want } = await atHome()
  for (const itemId of ['moss', 'lind', 'lind']) want(itemId)
  await world.wait(5)
  expect(listsOn(world)).toEqual([['Want to listen', ['lind', 'moss']]])

  for (const itemId of ['moss', 'lind']) device.core.wantToListen.remove(library, itemId)
  await world.wait(5)
  expect([listsOn(world), shelf('wantToListen')]).toEqual([[], []])
  want('brief')
  await world.wait(5)
  expect([listsOn(world), shelf('wantToListen')]).toEqual([[['Want to listen', ['brief']]], ['brief']])
})

test.each(WANT_LIST_NAMES)(
  'a list begun offline as “%s” joins the one that another device began',
  async (name) => {
    const { world, device, accountId, shelf, want } = await atHome()
    const other = await world.device()
    other.setConnection('none')
    want('lind', other, name)
    want('moss')
    await world.wait(5)
    other.setConnection('unmetered')
    await world.wait(10)
    await world.until(device.core.sync.refresh(accountId))
    await world.wait(1)
    expect(shelf('wantToListen').sort()).toEqual(['lind', 'moss'])
    expect(listsOn(world).filter(([listName]) => listName === name)).toHaveLength(1)
  },
)

test('the list is found under its name in every language', () => {
  expect([en, de].map(({ library }) => library.shelf.wantToListen)).toEqual(WANT_LIST_NAMES)
})
