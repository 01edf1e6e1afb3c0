import { expect, test } from 'vitest'
import { filterByName } from '@/core/browse/filter-by-name'
import { MAX_ITEMS } from '@/core/catalogue/copy/copy-policy'
import { createWorld } from '../fakes/world'

const catalogueOf = ({ core }) => core.libraries.catalogue(core.libraries.selected.get().id)
const itemsOf = (device) => catalogueOf(device).items.get()
const titlesOf = (device) => itemsOf(device).map(({ title }) => title)
const isPage = (url: URL) => url.pathname.endsWith('/items') && !url.searchParams.has('desc')

/** A link that counts what passes and lets a test step in before each page. */
function createLink() {
  const seen = { bytes: 0, pages: [], paths: [], beforePage: async (_index: number) => {} }
  async function link(request, send) {
    const url = new URL(request.url)
    if (isPage(url)) await seen.beforePage(Number(url.searchParams.get('page')))
    const response = await send(request)
    seen.bytes += (await response.clone().arrayBuffer()).byteLength
    seen.paths.push(url.pathname)
    if (isPage(url)) seen.pages.push({ path: url.pathname, status: response.status })
    return response
  }
  return { seen, link, forget: () => Object.assign(seen, { bytes: 0, pages: [], paths: [] }) }
}

async function copied(books, options = {}) {
  const world = createWorld({ library: { books } })
  const wire = createLink()
  const device = await world.device({ link: wire.link, ...options })
  await world.until(device.core.libraries.completeAll())
  await world.wait(2)
  const bookPages = () => wire.seen.pages.filter(({ path }) => path.includes(world.control.libraryIds.book))
  const reopen = async () => {
    wire.forget()
    await device.restart()
    await world.wait(2)
    await world.until(device.core.libraries.completeAll())
  }
  return { world, device, ...wire, bookPages, reopen }
}

const oldestIn = (device) =>
  catalogueOf(device)
    .items.get()
    .reduce((oldest, item) => (item.addedAtMs < oldest.addedAtMs ? item : oldest))

test('a big library starts on its saved Home, finds its last title, and asks for no item', async () => {
  const { world, device, seen, forget, bookPages } = await copied(10_000)
  expect(itemsOf(device)).toHaveLength(10_000)
  expect(seen.paths.length).toBeLessThan(80)
  const savedHome = device.core.home.shelves.get()
  const last = itemsOf(device).at(-1)

  world.control.fault({ kind: 'delay', ms: 2000 })
  forget()
  await device.restart()
  await world.wait(0)
  expect(device.core.home.shelves.get()).toEqual(savedHome)
  expect(catalogueOf(device).listing.get()).toBeNull()

  await world.wait(1)
  expect(
    filterByName(catalogueOf(device).listing.get().titles, last.title).map(({ item }) => item),
  ).toContainEqual(last)

  world.control.clearFaults()
  await world.until(device.core.libraries.refresh())
  expect(new Set(bookPages().map(({ status }) => status))).toEqual(new Set([304]))
  expect(seen.paths.filter((path) => path.startsWith('/api/items'))).toEqual([])
  expect(seen.bytes).toBeLessThan(150_000)
}, 60_000)

test('Home shows the newest books and those in progress before the first page has come', async () => {
  const world = createWorld({
    library: {
      books: [
        { id: 'old', title: 'Old', addedAtMs: 1 },
        ...Array.from({ length: 30 }, (_, n) => ({ title: `New ${n}` })),
      ],
    },
  })
  world.control.setProgress('old', { currentTime: 5 })
  const { seen, link } = createLink()
  seen.beforePage = () => new Promise(() => {})
  const device = await world.device({ link })
  await world.wait(1)

  const { recentlyAdded, continueListening } = device.core.home.shelves.get()
  expect([recentlyAdded.length, continueListening.map(({ id }) => id), itemsOf(device)]).toEqual([
    20,
    ['old'],
    [],
  ])
})

test('a first Home is not given the books in progress that the server cached for another device', async () => {
  const newer = Array.from({ length: 30 }, (_, n) => ({ title: `New ${n}` }))
  const world = createWorld({ library: { books: [{ id: 'old', title: 'Old', addedAtMs: 1 }, ...newer] } })
  await world.device()
  await world.wait(5)
  world.control.setProgress('old', { currentTime: 5 })
  const { seen, link } = createLink()
  seen.beforePage = () => new Promise(() => {})
  const second = await world.device({ link })
  await world.wait(1)

  expect(second.core.home.shelves.get().continueListening.map(({ id }) => id)).toEqual(['old'])
})

test('a large library is checked page by page every ten minutes at most, and new books arrive without that', async () => {
  const { world, device, bookPages, reopen } = await copied(1100)
  await reopen()
  expect(bookPages()).toEqual([])

  await world.wait(3600)
  world.control.editBook(oldestIn(device).id, { title: 'Renamed' })
  await reopen()
  expect(
    bookPages()
      .map(({ status }) => status)
      .sort(),
  ).toEqual([200, 304, 304, 304, 304])
  expect(titlesOf(device)).toContain('Renamed')

  world.control.addBook({ title: 'Just In', addedAtMs: world.time.nowMs() })
  await reopen()
  expect([bookPages(), device.core.home.shelves.get().recentlyAdded[0].title]).toEqual([[], 'Just In'])
})

test('an edit that a large library missed while the app was closed shows within ten minutes, by itself', async () => {
  const { world, device, reopen } = await copied(1100)
  world.control.editBook(oldestIn(device).id, { title: 'Renamed' })
  await reopen()
  await world.wait(610)
  await world.until(device.core.libraries.completeAll())
  expect(titlesOf(device)).toContain('Renamed')
})

test('a deleted book leaves only after a pass that reached the end', async () => {
  const { world, device, seen, reopen } = await copied(600)
  world.control.removeItem(itemsOf(device)[0].id)
  seen.beforePage = async (index) =>
    void (index === 2 && world.control.fault({ kind: 'status', status: 500, route: '/items' }))
  await world.until(device.core.libraries.refresh())
  expect([itemsOf(device).length, catalogueOf(device).status.get().failure]).toMatchObject([
    600,
    { status: 500 },
  ])

  seen.beforePage = async () => {}
  world.control.clearFaults()
  await reopen()
  expect([itemsOf(device).length, catalogueOf(device).status.get().failure]).toEqual([599, null])
})

test('a book that slips between pages during a pass is not taken for deleted', async () => {
  const { world, device, seen } = await copied(600)
  const before = itemsOf(device)
  const oldest = oldestIn(device)
  world.control.addBook({ title: 'Just In', addedAtMs: world.time.nowMs() })
  seen.beforePage = async (index) => {
    if (index !== 2) return
    seen.beforePage = async () => {}
    world.control.removeItem(oldest.id)
  }
  await world.until(device.core.libraries.refresh())
  expect(itemsOf(device)).toHaveLength(601)

  await world.wait(125)
  const expected = before.filter((item) => item.id !== oldest.id).map(({ title }) => title)
  expect(titlesOf(device).sort()).toEqual([...expected, 'Just In'].sort())
})

test.each([
  ['lost', (cache, key) => cache.delete(key)],
  ['cut short', (cache, key) => cache.set(key, cache.get(key).slice(0, 500))],
])('a part of the saved copy that is %s is fetched again', async (_, damage) => {
  const { device, reopen } = await copied(300)
  damage(
    device.disk.cache,
    [...device.disk.cache.keys()].find((key) => key.endsWith('items-1')),
  )
  await reopen()
  expect(itemsOf(device)).toHaveLength(300)
})

test('with a full disk the library still shows', async () => {
  const world = createWorld({ library: { books: 5 } })
  const refuse = () => Promise.reject(new Error('ENOSPC'))
  const device = await world.device({
    ports: { cache: { read: async () => null, write: refuse, remove: refuse } },
  })
  await world.wait(1)
  expect(itemsOf(device)).toHaveLength(5)
})

test('on cellular a large library that is not in use waits for Wi-Fi', async () => {
  const shows = Array.from({ length: 260 }, (_, n) => ({ title: `Show ${n}`, episodes: 0 }))
  const world = createWorld({ library: { books: 3, shows } })
  const device = await world.freshDevice()
  device.setConnection('cellular')
  await world.signIn(device)
  await world.wait(5)
  const showItems = device.core.libraries.items(world.control.libraryIds.podcast)
  expect([itemsOf(device).length, showItems.get().length]).toEqual([3, 0])
  expect(world.control.requests.filter(({ path }) => path.endsWith('/collections'))).toEqual([])

  device.setConnection('unmetered')
  await world.wait(5)
  expect(showItems.get()).toHaveLength(260)
})

test('an unreadable row affects that item alone', async () => {
  const patchRow = (row) => ({ ...row, media: null })
  const { device } = await copied([{ title: 'Before' }, { title: 'Odd', patchRow }, { title: 'Later' }])
  expect([titlesOf(device), catalogueOf(device).status.get().failure]).toEqual([['Before', 'Later'], null])
})

test('a library past the limit is refused with its size, and no page is asked for', async () => {
  const world = createWorld()
  const total = MAX_ITEMS + 1
  const link = async (request, send) =>
    request.url.includes('/items?') ? Response.json({ results: [], total }) : send(request)
  const device = await world.device({ link })
  await world.wait(1)
  expect(catalogueOf(device).status.get().failure).toEqual({
    kind: 'too-many-items',
    total,
    limit: MAX_ITEMS,
  })
})

test('books that are added, edited and removed on the server change by themselves, and stay so offline', async () => {
  const { world, device, bookPages, forget } = await copied(
    [
      { id: 'a', title: 'Amber' },
      { id: 'b', title: 'Bell' },
    ],
    { live: true },
  )
  await world.until(device.core.libraries.details.refresh(device.ref('a')))
  forget()
  world.control.addBook({ title: 'Cinder' })
  world.control.editBook('a', { title: 'Amber Signal', chapters: 4 })
  world.control.removeItem('b')
  await world.wait(0.5)
  expect([titlesOf(device), bookPages()]).toEqual([['Amber Signal', 'Cinder'], []])

  device.setConnection('none')
  await device.restart()
  await world.wait(1)
  expect(titlesOf(device)).toEqual(['Amber Signal', 'Cinder'])
  expect((await device.core.libraries.details.get(device.ref('a'))).chapters).toHaveLength(4)
})

test('changes missed while the socket was down are caught up', async () => {
  const { world, device } = await copied([{ id: 'a', title: 'Amber' }], { live: true })
  world.sockets.breakAll()
  world.control.editBook('a', { title: 'Amber Signal' })
  await world.wait(30)
  expect(titlesOf(device)).toEqual(['Amber Signal'])
})

test('a link that keeps dropping is not asked for the library each time, and its changes still arrive', async () => {
  const { world, device, seen, forget } = await copied([{ id: 'a', title: 'Amber' }], { live: true })
  forget()
  for (let drops = 0; drops < 10; drops++) {
    device.setConnection('none')
    await world.wait(2)
    if (drops === 9) world.control.editBook('a', { title: 'Amber Signal' })
    device.setConnection('unmetered')
    await world.wait(8)
  }
  expect(seen.paths.filter((path) => path.endsWith('/api/libraries')).length).toBeLessThanOrEqual(3)
  await world.wait(180)
  expect(titlesOf(device)).toEqual(['Amber Signal'])
})

test('each server keeps its own libraries and choice, and a deleted one leaves no copy', async () => {
  const { world, device } = await copied([{ title: 'First' }])
  const { accounts, libraries, search } = device.core
  const firstId = accounts.activeId.get()
  libraries.select(world.control.libraryIds.podcast)
  world.addServer('https://other.test', { seed: 2, library: { books: [{ title: 'Second' }] } })
  const secondId = await world.signIn(device, undefined, 'https://other.test')
  await world.wait(1)
  expect([titlesOf(device), search.finder.get().find('first')]).toEqual([['Second'], []])

  await world.until(accounts.switchTo(firstId))
  await world.until(accounts.remove(secondId))
  await world.wait(1)
  expect(libraries.selected.get().mediaType).toBe('podcast')
  expect([...device.disk.cache.keys()].filter((key) => key.startsWith(secondId))).toEqual([])
})

test('books whose names the server will not settle are listed, and join their groups once opened', async () => {
  const world = createWorld({
    library: {
      books: [
        { id: 'duo', title: 'Duo', narrators: ['Ash, Ember'] },
        { title: 'Pair', narrators: ['Ash', 'Ember'] },
      ],
    },
  })
  world.control.fault({ kind: 'status', status: 403, route: '/batch/get' })
  const device = await world.device()
  await world.wait(1)
  expect(itemsOf(device).map(({ narrators }) => narrators)).toEqual([[], []])

  await world.until(device.core.libraries.details.refresh(device.ref('duo')))
  await world.wait(0)
  expect(itemsOf(device).map(({ narrators }) => narrators)).toEqual([['Ash, Ember'], []])
})
