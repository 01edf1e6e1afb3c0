import { expect, test } from 'vitest'
import { bySeries, relatedTo } from '@/core/browse/related-books'
import { progressIn } from '@/core/catalogue/listing/series-order'
import { browsing, idsOf } from './browse-setup'

const NAME = 'Lamps / 50% & More'
const lamps = (sequence) => ({
  authors: ['Ida Moss'],
  narrators: ['Bo Lind'],
  series: [{ name: NAME, sequence }],
})
const LIBRARY = {
  books: [
    { id: 'one', title: 'Wick', ...lamps('1'), tags: ['Bedtime'] },
    { id: 'two', title: 'Oil', ...lamps('2'), genres: ['Sea Stories'] },
    { id: 'three', title: 'Glass', ...lamps('3') },
    { id: 'alone', title: 'Alone', authors: ['Ida Moss'], narrators: ['Bo Lind'] },
    { id: 'read', title: 'Read', authors: ['Zed Vance'], narrators: ['Bo Lind'] },
  ],
  shows: [
    { id: 'opened', title: 'Opened', episodes: [{ id: 'heron', title: 'The Heron' }] },
    { id: 'unopened', title: 'Unopened', episodes: [{ title: 'The Other Heron' }] },
  ],
  authors: { 'Ida Moss': { description: 'Keeps bees.', photo: true } },
  series: { [NAME]: { description: 'Three lamps.' } },
}
const partsOf = (parts) => parts.map(({ group, items }) => [group.name, idsOf(items)])

test('a biography, a photo and a series’ description are fetched, and are there offline', async () => {
  const { world, device, accountId, group, restart } = await browsing(LIBRARY)
  const groups = () => [group('author', 'Ida Moss'), group('series', NAME), group('author', 'Zed Vance')]
  const refreshAll = () =>
    world.until(Promise.all(groups().map((one) => device.core.profiles.refresh(accountId, one))))
  await refreshAll()
  await restart({ offline: true })
  await refreshAll()
  await world.wait(0)
  expect(groups().map((one) => device.core.profiles.known(accountId, one))).toMatchObject([
    { description: 'Keeps bees.', photoVersion: expect.any(Number) },
    { description: 'Three lamps.', photoVersion: null },
    { description: '', photoVersion: null },
  ])
})

test.each([
  [{}, 0, 'one'],
  [{ one: 'finished' }, 1, 'two'],
  [{ two: 'finished' }, 1, 'three'],
  [{ one: 'in-progress', two: 'finished' }, 1, 'one'],
  [{ two: 'finished', three: 'finished' }, 2, 'one'],
  [{ one: 'finished', two: 'finished', three: 'finished' }, 3, undefined],
])('a series heard as %j has %i finished and goes on with %s', async (statuses, count, nextId) => {
  const { group } = await browsing(LIBRARY)
  const { finishedCount, next } = progressIn(group('series', NAME), ({ id }) => statuses[id] ?? 'not-started')
  expect([finishedCount, next?.id]).toEqual([count, nextId])
})

test('an author’s books go by series, and a book leads on to each related book once', async () => {
  const { device, listing, group } = await browsing(LIBRARY)
  const { series, others } = bySeries(listing(), group('author', 'Ida Moss'))
  expect([partsOf(series), idsOf(others)]).toEqual([[[NAME, ['one', 'two', 'three']]], ['alone']])
  expect(partsOf(relatedTo(listing(), device.core.items.summary(device.ref('two'))))).toEqual([
    [NAME, ['three', 'one']],
    ['Ida Moss', ['alone']],
    ['Bo Lind', ['read']],
  ])
})

test('search covers tags, genres and the episodes of shows that were opened, offline too', async () => {
  const { world, device, restart } = await browsing(LIBRARY)
  await world.until(device.core.libraries.details.refresh(device.ref('opened')))
  await restart({ offline: true })
  await world.until(device.core.search.prepare())
  const found = (query) =>
    device.core.search.finder
      .get()
      .find(query)
      .map(({ kind, items, groups, episodes }) => [
        kind,
        (items ?? groups ?? episodes).map((one) => one.title ?? one.name),
      ])
  expect(found('bedtime')).toEqual([
    ['tag', ['Bedtime']],
    ['book', ['Wick']],
  ])
  expect(found('sea stor')).toEqual([
    ['genre', ['Sea Stories']],
    ['book', ['Oil']],
  ])
  expect(found('heron')).toEqual([['episode', ['The Heron']]])
})
