import { each, type Work } from '../../async/interruptible-work'
import { NAMES_OF, type Group } from '../../catalogue/listing/groups'
import { booksToContinueWith, isPlaceToStart, seriesOf } from '../../catalogue/listing/series-order'
import type { Listing } from '../../catalogue/listing/sorted-listing'
import type { ItemSummary } from '../../model/item'
import { fold } from '../../model/text'
import type { BookProgress } from '../book-progress'
import { lengthOf } from '../titles/facets'
import { pickAcross } from './pick-across'

export const MAX_SUGGESTED = 15
const MAX_SERIES = 50
/** In a smaller library, Recently added already shows all that there is. */
const FEWEST_TO_SAMPLE = 10

const NAMES = [
  'newInSeries',
  'continueSeries',
  'fromAuthors',
  'fromNarrators',
  'shortListens',
  'discover',
] as const

/** Books that have not been started. Each stands on one of these shelves at most. */
type Suggestions = Record<(typeof NAMES)[number], ItemSummary[]>

export const NO_SUGGESTIONS: Suggestions = {
  newInSeries: [],
  continueSeries: [],
  fromAuthors: [],
  fromNarrators: [],
  shortListens: [],
  discover: [],
}

export function stillUnstarted(saved: Suggestions, progress: BookProgress): Suggestions {
  const left = { ...NO_SUGGESTIONS }
  for (const name of NAMES)
    left[name] = saved[name].filter((item) => progress.statusOf(item) === 'not-started')
  return left
}

interface Facts {
  listing: Listing
  itemOf(itemId: string): ItemSummary | null
  progress: BookProgress
  /** The latest first. */
  finished: readonly { item: ItemSummary; atMs: number }[]
  saved: Suggestions
  seed: number
}

export function* suggestionsOf({
  listing,
  itemOf,
  progress,
  finished,
  saved,
  seed,
}: Facts): Work<Suggestions> {
  const taken = new Set<ItemSummary>()
  const isFree = (item: ItemSummary) =>
    item.mediaType === 'book' &&
    !item.unplayable &&
    !taken.has(item) &&
    progress.statusOf(item) === 'not-started'
  const isStart = (item: ItemSummary) => isFree(item) && isPlaceToStart(listing, item, progress.statusOf)

  function take(items: ItemSummary[]) {
    for (const item of items) taken.add(item)
    return items
  }

  /** Those that reached the server after the last book of their series had been finished. */
  function* newInSeries(): Work<ItemSummary[]> {
    const visited = new Set<Group>()
    const books = new Set<ItemSummary>()
    yield* each(finished, ({ item, atMs }) => {
      for (const series of seriesOf(listing, item)) {
        if (visited.has(series)) continue
        visited.add(series)
        for (const book of series.items) if (book.addedAtMs > atMs && isFree(book)) books.add(book)
      }
    })
    return [...books].sort((a, b) => b.addedAtMs - a.addedAtMs).slice(0, MAX_SUGGESTED)
  }

  /** One book from each person in turn, so that a prolific one does not fill the shelf. */
  function* fromPeople(kind: 'author' | 'narrator'): Work<ItemSummary[]> {
    const booksByPerson = new Map<Group, ItemSummary[]>()
    let peopleWithBooks = 0
    for (const { item } of finished) {
      if (peopleWithBooks >= MAX_SUGGESTED) break
      for (const name of NAMES_OF[kind](item)) {
        const person = listing.groups[kind].get(fold(name))
        if (!person || booksByPerson.has(person)) continue
        const books = yield* pickAcross(person.items, { count: MAX_SUGGESTED, seed: 0, fits: isStart })
        booksByPerson.set(person, books)
        if (books.length > 0) peopleWithBooks++
      }
      yield
    }
    const lists = [...booksByPerson.values()]
    const turns = Array.from({ length: MAX_SUGGESTED }, (_, turn) =>
      lists.flatMap((books) => books[turn] ?? []),
    )
    return [...new Set(turns.flat())].slice(0, MAX_SUGGESTED)
  }

  /** Keeps what the shelf held, so that it is the same at the next visit, and fills only its gaps. */
  function* sampled(before: ItemSummary[], fits: (item: ItemSummary) => boolean): Work<ItemSummary[]> {
    if (listing.items.length < FEWEST_TO_SAMPLE) return []
    const kept = take(before.flatMap(({ id }) => itemOf(id) ?? []).filter(fits))
    return [
      ...kept,
      ...take(yield* pickAcross(listing.items, { count: MAX_SUGGESTED - kept.length, seed, fits })),
    ]
  }

  const books = finished.map(({ item }) => item)
  return {
    newInSeries: take(yield* newInSeries()),
    continueSeries: take(
      (yield* booksToContinueWith(listing, books, progress.statusOf, MAX_SERIES)).filter(isFree),
    ),
    fromAuthors: take(yield* fromPeople('author')),
    fromNarrators: take(yield* fromPeople('narrator')),
    shortListens: yield* sampled(saved.shortListens, (item) => lengthOf(item) === 'short' && isStart(item)),
    discover: yield* sampled(saved.discover, isStart),
  }
}
