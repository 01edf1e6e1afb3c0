import { expect, test } from 'vitest'
import type { Episode, ItemSummary } from '../model/item'
import { identityOf } from './identity'
import { indexKeysOf, matchBook, matchEpisode, searchKeysOf } from './match'

const SAVED_AT_MS = 1_000

const book = (fields: Partial<ItemSummary> = {}) =>
  ({
    id: 'new',
    mediaType: 'book',
    title: 'L’Échos du Nord',
    authors: ['J.R. Vell'],
    durationSec: 36_000,
    addedAtMs: SAVED_AT_MS + 1,
    unplayable: null,
    show: null,
    ...fields,
  }) as ItemSummary

function likeness(before: Partial<ItemSummary>, after: Partial<ItemSummary>) {
  const known = identityOf(book(before), null, SAVED_AT_MS)
  const isIndexed = indexKeysOf(book(after)).some((key) => searchKeysOf(known).includes(key))
  const match = matchBook(known, isIndexed ? [book(after)] : [])
  return !match ? 'none' : match.isCertain ? 'certain' : 'likely'
}

const OTHER = { title: 'Other', authors: ['Someone'] }

test.each<[string, Partial<ItemSummary>, Partial<ItemSummary>, string]>([
  ['other case, accents and punctuation', {}, { title: "l'echos, du nord (Unabridged)" }, 'certain'],
  ['the author surname first', {}, { authors: ['Vell', 'J. R.'] }, 'certain'],
  ['another encoding', {}, { durationSec: 36_020 }, 'certain'],
  ['the same ASIN under other names', { asin: 'B00ABCDEFG' }, { ...OTHER, asin: 'b00abcdefg' }, 'certain'],
  ['the long form of its ISBN', { isbn: '0-306-40615-2' }, { ...OTHER, isbn: '9780306406157' }, 'certain'],
  [
    'the same ASIN and another length',
    { asin: 'B00ABCDEFG' },
    { asin: 'B00ABCDEFG', durationSec: 900 },
    'likely',
  ],
  ['the same names and another ASIN', { asin: 'B00ABCDEFG' }, { asin: 'B00ZZZZZZ1' }, 'likely'],
  ['another recording', {}, { durationSec: 39_000 }, 'likely'],
  ['the same title and length and no author', {}, { authors: [] }, 'likely'],
  ['another title, added since', {}, { title: 'Nord' }, 'likely'],
  ['another title, there all along', {}, { title: 'Nord', addedAtMs: 0 }, 'none'],
  ['only its title', {}, { authors: ['Someone'], durationSec: 900 }, 'none'],
  ['a placeholder for an ISBN', { isbn: '0000000000' }, { ...OTHER, isbn: '0000000000' }, 'none'],
  ['its files missing', {}, { unplayable: 'missing' }, 'none'],
])('a book with %s', (_, before, after, expected) => expect(likeness(before, after)).toBe(expected))

test('of two copies the one added since is the match, and two new ones need a question', () => {
  const known = identityOf(book(), null, SAVED_AT_MS)
  const older = book({ id: 'older', addedAtMs: 0 })
  expect(matchBook(known, [older, book()])).toMatchObject({ found: { id: 'new' }, isCertain: true })
  expect(matchBook(known, [book(), book({ id: 'twin' })])?.isCertain).toBe(false)
})

const episode = (id: string, fields: Partial<Episode>) =>
  ({
    id,
    guid: 'guid',
    enclosureUrl: null,
    title: 'Frost',
    durationSec: 1800,
    track: {},
    ...fields,
  }) as Episode
const frost = identityOf(book(), episode('old', {}), SAVED_AT_MS)

test('an episode is known by its guid, even retitled and with other adverts', () => {
  const episodes = [
    episode('a', { guid: 'other', title: 'Thaw' }),
    episode('b', { title: '12', durationSec: 1900 }),
  ]
  expect(matchEpisode(frost, episodes)).toMatchObject({ found: { id: 'b' }, isCertain: true })
})

test('episodes that share one guid are told apart by their titles', () => {
  const others = [episode('a', { title: 'Thaw' }), episode('b', { title: 'Rain' })]
  expect(matchEpisode(frost, [...others, episode('c', {})])).toMatchObject({
    found: { id: 'c' },
    isCertain: true,
  })
  expect(matchEpisode(frost, others)).toBeNull()
})

test('an episode that a scan has found without its guid is known by title and length', () => {
  expect(matchEpisode(frost, [episode('a', { guid: null })])?.isCertain).toBe(true)
})
