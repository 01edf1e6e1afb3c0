import type { ItemSummary } from '../../model/item'
import type { ListeningStatus, Progress } from '../../model/progress'
import { keyOf } from '../../model/refs'
import { collect, each, sorted, type Work } from '../../async/interruptible-work'
import type { Catalogue } from '../../catalogue/contract'
import { FIRST_ITEMS_COUNT } from '../../catalogue/copy/update-copy'
import type { Listing } from '../../catalogue/listing/sorted-listing'
import type { Rows } from '../../store/table'
import { bookProgressOf } from '../book-progress'
import { NO_SUGGESTIONS, stillUnstarted, suggestionsOf } from './suggestions'

const MAX_ON_SHELF = 50
const MAX_HEARD_AGAIN = 15
/** Nobody wants to be offered the book that they have just finished. */
const LISTEN_AGAIN_AFTER_MS = 30 * 86_400_000

/** Only `recentlyAdded` holds shows; their episodes are not items. */
export type Shelves = Record<
  'continueListening' | 'wantToListen' | 'recentlyAdded' | 'listenAgain' | keyof typeof NO_SUGGESTIONS,
  ItemSummary[]
>

export const NO_SHELVES: Shelves = {
  continueListening: [],
  wantToListen: [],
  recentlyAdded: [],
  listenAgain: [],
  ...NO_SUGGESTIONS,
}

export const itemsOn = (shelves: Shelves) => Object.values(shelves).flat()

interface Facts {
  catalogue: Catalogue
  accountId: string
  progressRows: Rows<Progress>
  wantedIds: readonly string[]
  saved: Shelves
  nowMs: number
}

/** One pass, where sorting a whole library would cost many times as much. */
export function* newestIn({ items }: Listing): Work<ItemSummary[]> {
  const newest: ItemSummary[] = []
  yield* each(items, (item) => {
    if (item.addedAtMs <= (newest[FIRST_ITEMS_COUNT - 1]?.addedAtMs ?? -1)) return
    const place = newest.findIndex((other) => other.addedAtMs < item.addedAtMs)
    newest.splice(place < 0 ? newest.length : place, 0, item)
    newest.splice(FIRST_ITEMS_COUNT)
  })
  return newest
}

/** Until the listing is complete, the saved shelves and the first reply stand in for it. */
export function* shelvesOf(facts: Facts): Work<Shelves> {
  const { catalogue, accountId, progressRows, wantedIds, saved, nowMs } = facts
  const listing = catalogue.listing.get()
  const firstItems = catalogue.firstItems.get()
  const standIns = listing?.complete
    ? []
    : [firstItems?.inProgress ?? [], firstItems?.newest ?? [], itemsOn(saved)].flat()
  const standInsById = new Map(
    standIns.filter(({ libraryId }) => libraryId === catalogue.libraryId).map((item) => [item.id, item]),
  )
  const itemOf = (itemId: string) => catalogue.item(itemId) ?? standInsById.get(itemId) ?? null
  // The first Home reads only its own books' rows, however many have been heard.
  const rows = listing
    ? progressRows.oneByOne()
    : [...standInsById.keys(), ...wantedIds].flatMap(
        (itemId) => progressRows.get(keyOf({ accountId, itemId })) ?? [],
      )
  const progress = yield* bookProgressOf(accountId, rows)

  function* latestFirst(status: ListeningStatus, atMs: (row: Progress) => number) {
    const heard = yield* collect(progress.rows.values(), (row) => {
      const item = itemOf(row.itemId)
      return item && progress.statusOf(item) === status ? { item, hidden: row.hidden, atMs: atMs(row) } : null
    })
    return yield* sorted(heard, (a, b) => b.atMs - a.atMs)
  }

  const begun = yield* latestFirst('in-progress', (row) => row.updatedAtMs)
  const continueListening = begun.flatMap(({ item, hidden }) => (hidden ? [] : item)).slice(0, MAX_ON_SHELF)
  const wanted = wantedIds.flatMap((itemId) => itemOf(itemId) ?? [])
  const wantedAs = (status: ListeningStatus) => wanted.filter((item) => progress.statusOf(item) === status)
  const wantToListen = [...wantedAs('not-started'), ...wantedAs('finished')].slice(0, MAX_ON_SHELF)
  if (!listing?.complete) {
    // A first copy can take a minute, and its first pages already have something to offer.
    const isFirstHome = listing && saved.discover.length === 0
    const early =
      isFirstHome && (yield* suggestionsOf({ listing, itemOf, progress, finished: [], saved, seed: nowMs }))
    return {
      continueListening,
      wantToListen,
      recentlyAdded: firstItems?.newest ?? saved.recentlyAdded,
      listenAgain: saved.listenAgain.filter((item) => progress.statusOf(item) === 'finished'),
      ...stillUnstarted(saved, progress),
      ...(early && { shortListens: early.shortListens, discover: early.discover }),
    }
  }
  const finished = yield* latestFirst('finished', (row) => row.finishedAtMs ?? row.updatedAtMs)
  return {
    continueListening,
    wantToListen,
    recentlyAdded: yield* newestIn(listing),
    listenAgain: finished
      .filter(({ item, atMs }) => nowMs - atMs >= LISTEN_AGAIN_AFTER_MS && !item.unplayable)
      .slice(0, MAX_HEARD_AGAIN)
      .map(({ item }) => item),
    ...(yield* suggestionsOf({ listing, itemOf, progress, finished, saved, seed: nowMs })),
  }
}
