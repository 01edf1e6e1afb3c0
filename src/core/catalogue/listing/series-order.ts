import type { ItemSummary } from '../../model/item'
import type { ListeningStatus } from '../../model/progress'
import { fold } from '../../model/text'
import { each, type Work } from '../../async/interruptible-work'
import { sequenceIn, type Group } from './groups'
import type { Listing } from './sorted-listing'

type StatusOf = (item: ItemSummary) => ListeningStatus

export function seriesOf(listing: Listing, item: ItemSummary): Group[] {
  return item.series.flatMap(({ name }) => listing.groups.series.get(fold(name)) ?? [])
}

/** The first playable, unfinished book after this one. Another edition with the same number is not "next". */
export function bookAfter(series: Group, item: ItemSummary, statusOf: StatusOf): ItemSummary | null {
  const index = series.items.findIndex(({ id }) => id === item.id)
  const sequence = sequenceIn(series, item)
  const isNext = (later: ItemSummary) =>
    !later.unplayable &&
    statusOf(later) !== 'finished' &&
    (sequence === null || sequenceIn(series, later) !== sequence)
  return index < 0 ? null : (series.items.slice(index + 1).find(isNext) ?? null)
}

/** False for a book whose series has an earlier one that is yet to be heard. */
export function isPlaceToStart(listing: Listing, item: ItemSummary, statusOf: StatusOf): boolean {
  const isUnheard = (book: ItemSummary) => !book.unplayable && statusOf(book) !== 'finished'
  return seriesOf(listing, item).every(
    (series) => sequenceIn(series, item) === null || series.items.find(isUnheard) === item,
  )
}

/** The book after the furthest finished one. */
function bookAfterFinished(series: Group, statusOf: StatusOf): ItemSummary | null {
  const done = series.items.filter((item) => statusOf(item) === 'finished')
  const furthest = done.filter((item) => sequenceIn(series, item) !== null).pop() ?? done.pop()
  return furthest ? bookAfter(series, furthest, statusOf) : null
}

interface SeriesProgress {
  finishedCount: number
  /** The one under way, else the one after the furthest finished, else the first that is left. */
  next: ItemSummary | null
}

export function progressIn(series: Group, statusOf: StatusOf): SeriesProgress {
  const playable = series.items.filter(({ unplayable }) => !unplayable)
  const firstThatIs = (status: ListeningStatus) => playable.find((item) => statusOf(item) === status)
  return {
    finishedCount: series.items.filter((item) => statusOf(item) === 'finished').length,
    next:
      firstThatIs('in-progress') ?? bookAfterFinished(series, statusOf) ?? firstThatIs('not-started') ?? null,
  }
}

/** For each series of the finished books in which nothing is under way, the book to start. */
export function* booksToContinueWith(
  listing: Listing,
  finished: readonly ItemSummary[],
  statusOf: StatusOf,
  limit: number,
): Work<ItemSummary[]> {
  const books = new Set<ItemSummary>()
  const visited = new Set<Group>()

  function visit(series: Group) {
    visited.add(series)
    if (series.items.some((item) => statusOf(item) === 'in-progress')) return
    const next = bookAfterFinished(series, statusOf)
    if (next) books.add(next)
  }

  yield* each(finished, (item) => {
    if (books.size >= limit) return
    for (const series of seriesOf(listing, item)) if (!visited.has(series)) visit(series)
  })
  return [...books].slice(0, limit)
}
