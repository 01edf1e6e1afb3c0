import type { ItemSummary } from '../model/item'
import type { ListeningStatus } from '../model/progress'
import { fold } from '../model/text'
import { sequenceIn, type Group } from './groups'
import type { Listing } from './listing'

export type StatusOf = (item: ItemSummary) => ListeningStatus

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

/** For each series of the finished books in which nothing is under way, the book to start. */
export function booksToContinueWith(
  listing: Listing,
  finished: readonly ItemSummary[],
  statusOf: StatusOf,
): ItemSummary[] {
  const books = new Set<ItemSummary>()
  for (const series of new Set(finished.flatMap((item) => seriesOf(listing, item)))) {
    if (series.items.some((item) => statusOf(item) === 'in-progress')) continue
    const done = series.items.filter((item) => statusOf(item) === 'finished')
    const furthest = done.filter((item) => sequenceIn(series, item) !== null).pop() ?? done.pop()
    const next = furthest && bookAfter(series, furthest, statusOf)
    if (next) books.add(next)
  }
  return [...books]
}
