import { expect, test } from 'vitest'
import { facetsIn } from '@/core/browse/titles/facets'
import { NO_FILTER, orderBy } from '@/core/browse/titles/view'
import { browsing, HOUR_SEC } from './browse-setup'

const book = (id, title, author, hours, more = {}) => ({
  id,
  title,
  authors: author ? [author] : [],
  durationSec: hours * HOUR_SEC,
  ...more,
})
const BOOKS = [
  book('tide', 'A Tide', 'Zed Abbot', 2, {
    addedAtMs: 3,
    publishedYear: '1999',
    genres: ['Sea'],
    tags: ['Cosy'],
    language: 'en-GB',
  }),
  book('echo', 'Échos', 'Ursula K. Le Guin', 9, {
    addedAtMs: 1,
    publishedYear: '2004-05-01',
    genres: ['sea'],
    language: 'French',
  }),
  book('moth', 'moth-Man & Me', 'Ada Young, Jr.', 30, {
    addedAtMs: 4,
    publishedYear: '1991',
    tags: ['cosy'],
    language: 'English',
  }),
  book('bell', 'The Bell', null, 3, { addedAtMs: 2, series: [{ name: 'The Abbey' }, { name: 'Chimes' }] }),
]

async function listing(serverOptions = {}) {
  const scene = await browsing({ books: BOOKS }, serverOptions)
  const { world, device, accountId } = scene
  const viewOf = ({ sort = 'title', turned = false, seed = 0, text = '', ...filter }) => {
    const order = orderBy(sort, seed)
    return {
      text,
      order: { ...order, descending: order.descending !== turned },
      filter: { ...NO_FILTER, ...filter },
    }
  }
  async function titles(choices = {}) {
    const found = await world.until(device.core.titles.list(accountId, scene.listing(), viewOf(choices)))
    return found.map(({ item }) => item.id).join(' ')
  }
  async function options(facet, choices = {}) {
    const found = await world.until(
      device.core.titles.options(accountId, scene.listing(), viewOf(choices), facet),
    )
    return found.map(({ value, count }) => `${value} ${count}`)
  }
  return { ...scene, titles, options }
}

test('each sort goes either way round, and a book that lacks its value stays last', async () => {
  const { titles, finish } = await listing()
  await finish('moth', 2)
  await finish('echo', 1)
  const bothWays = async (sort) => [await titles({ sort }), await titles({ sort, turned: true })]
  expect(await bothWays('title')).toEqual(['tide echo moth bell', 'bell moth echo tide'])
  expect(await bothWays('author')).toEqual(['moth echo tide bell', 'tide echo moth bell'])
  expect(await bothWays('surname')).toEqual(['tide echo moth bell', 'moth echo tide bell'])
  expect(await bothWays('added')).toEqual(['moth tide bell echo', 'echo bell tide moth'])
  expect(await bothWays('year')).toEqual(['echo tide moth bell', 'moth tide echo bell'])
  expect(await bothWays('length')).toEqual(['tide bell echo moth', 'moth echo bell tide'])
  expect(await bothWays('played')).toEqual(['echo moth tide bell', 'moth echo tide bell'])
  await finish('bell')
  expect(await titles({ sort: 'played' })).toBe('bell echo moth tide')
})

test('a random order stays as books are added, until it is asked for again', async () => {
  const { world, device, titles } = await listing()
  const orders = await Promise.all([1, 2, 3, 4, 5].map((seed) => titles({ sort: 'random', seed })))
  expect(new Set(orders).size).toBeGreaterThan(2)
  world.control.addBook({ id: 'new', title: 'New' })
  await world.until(device.core.libraries.refresh())
  expect((await titles({ sort: 'random', seed: 1 })).replace(/new | new/, '')).toBe(orders[0])
})

test('titles and series follow the server’s "ignore prefixes", also once it is changed', async () => {
  const { world, device, titles, listing: listed } = await listing({ ignorePrefixes: true })
  const series = () => [...listed().groups.series.keys()]
  expect([await titles(), series()]).toEqual(['bell echo moth tide', ['the abbey', 'chimes']])
  world.control.configure({ ignorePrefixes: false })
  world.control.expireAccessTokens()
  await world.until(device.core.libraries.refresh())
  await world.wait(1)
  expect([await titles(), series()]).toEqual(['tide echo moth bell', ['chimes', 'the abbey']])
})

test('filters work together and offline, whichever way a value is spelled', async () => {
  const { world, device, titles, finish, restart } = await listing()
  await finish('echo')
  device.core.downloads.add([device.ref('tide')])
  await world.wait(60)
  await restart({ offline: true })
  expect(await titles({ text: ' ECHO ' })).toBe('echo')
  expect(await titles({ text: 'mothman and me' })).toBe('moth')
  expect(await titles({ status: 'not-started' })).toBe('tide moth bell')
  expect(await titles({ downloaded: true })).toBe('tide')
  expect(await titles({ genre: 'Sea' })).toBe('tide echo')
  expect(await titles({ genre: 'Sea', status: 'finished' })).toBe('echo')
  expect(await titles({ tag: 'Cosy', language: 'English', year: '1990–1999', sort: 'length' })).toBe(
    'tide moth',
  )
  expect(await titles({ tag: 'Cosy', year: '1991' })).toBe('moth')
  expect(await titles({ length: 'medium' })).toBe('bell')
})

test('a filter offers its values with the number that each would leave', async () => {
  const { options, listing: listed } = await listing()
  expect(facetsIn(listed())).toEqual(['genre', 'tag', 'length', 'year', 'language'])
  expect(await options('language')).toEqual(['English 2', 'Français 1'])
  expect(await options('year')).toEqual(['2000–2009 1', '1990–1999 2', '2004 1', '1999 1', '1991 1'])
  expect(await options('length', { tag: 'Cosy', length: 'long' })).toEqual(['short 1', 'longest 1'])
})

test('choices are kept for each library, through a restart', async () => {
  const { world, device, accountId, libraryId, restart } = await listing()
  const chosen = { order: orderBy('year'), filter: { ...NO_FILTER, tag: 'Cosy' }, layout: 'list' }
  device.core.libraryViews.change(accountId, libraryId, chosen)
  await restart()
  const { get } = device.core.libraryViews
  expect(get(accountId, libraryId)).toMatchObject(chosen)
  expect(get(accountId, world.control.libraryIds.podcast)).toMatchObject({
    filter: NO_FILTER,
    layout: 'covers',
  })
})

test('a copy from before tags were kept still serves offline, and gains them from the server', async () => {
  const { world, device, titles, restart } = await listing()
  for (const [key, text] of device.disk.cache)
    device.disk.cache.set(key, text.replace('"shape":3', '"shape":2').replace(/,"tags":\[.*?\]/g, ''))
  await restart({ offline: true })
  expect([await titles(), await titles({ tag: 'Cosy' })]).toEqual(['tide echo moth bell', ''])
  device.setConnection('unmetered')
  await world.wait(5)
  expect(await titles({ tag: 'Cosy' })).toBe('tide moth')
})
