import { collect, each, sorted, type Work } from '../../async/interruptible-work'
import { nameKeyWithout, type Listing, type Title } from '../../catalogue/listing/sorted-listing'
import { fold, sortKeyOf } from '../../model/text'
import type { BookProgress } from '../book-progress'
import { memoized } from '../memoized'
import { surnameKeyOf } from './surname'
import type { TitleOrder } from './view'

/** Null for a title that lacks what is sorted by. */
type SortKey = (title: Title) => string | number | null

/** It depends on the id alone, so a new book moves no other. */
function randomKeyOf(id: string, seed: number): number {
  let hash = seed | 0
  for (let at = 0; at < id.length; at++) {
    hash = Math.imul(hash ^ id.charCodeAt(at), 0x9e3779b1)
    hash ^= hash >>> 15
  }
  return hash
}

export function authorKeyFor(sort: 'author' | 'surname') {
  const keyOf = memoized(sort === 'surname' ? surnameKeyOf : (name) => sortKeyOf(fold(name)))
  return ({ item: { authors } }: Title) => (authors[0] === undefined ? null : keyOf(authors[0]))
}

function sortKeyFor(listing: Listing, { sort, seed }: TitleOrder, progress: BookProgress): SortKey {
  switch (sort) {
    case 'title':
      return nameKeyWithout(listing.ignoredPrefixes)
    case 'author':
    case 'surname':
      return authorKeyFor(sort)
    case 'added':
      return ({ item }) => item.addedAtMs
    case 'year':
      return ({ item }) => item.year ?? null
    case 'length':
      return ({ item }) => item.durationSec || null
    case 'played':
      return ({ item }) =>
        progress.statusOf(item) === 'not-started' ? null : (progress.rows.get(item.id)?.updatedAtMs ?? null)
    case 'random':
      return ({ item }) => randomKeyOf(item.id, seed)
  }
}

/** Equals stay in order of title, and titles without a key come last, either way round. */
export function* sortTitles(
  listing: Listing,
  order: TitleOrder,
  progress: BookProgress,
): Work<readonly Title[]> {
  if (order.sort === 'title' && !order.descending) return listing.titles
  const keyOf = sortKeyFor(listing, order, progress)
  const keyed: { title: Title; key: string | number }[] = []
  const keyless: Title[] = []
  yield* each(listing.titles, (title) => {
    const key = keyOf(title)
    if (key === null) keyless.push(title)
    else keyed.push({ title, key })
  })
  const sign = order.descending ? -1 : 1
  const inOrder = yield* sorted(keyed, (a, b) => (a.key < b.key ? -sign : a.key > b.key ? sign : 0))
  return (yield* collect(inOrder, ({ title }) => title)).concat(keyless)
}
