import type { ItemSummary } from '../../model/item'
import { statusOf, type ListeningStatus, type Progress } from '../../model/progress'
import { keyOf } from '../../model/refs'
import { collect, sorted, type Work } from '../../async/interruptible-work'
import type { Rows } from '../../store/table'
import type { Catalogue } from '../../catalogue/contract'
import { booksToContinueWith } from '../../catalogue/listing/series-order'
import { FIRST_ITEMS_COUNT } from '../../catalogue/copy/update-copy'

const MAX_ON_SHELF = 50

/** Books in the first two; a show's episodes are not items. */
export interface Shelves {
  continueListening: ItemSummary[]
  continueSeries: ItemSummary[]
  recentlyAdded: ItemSummary[]
}

export const NO_SHELVES: Shelves = { continueListening: [], continueSeries: [], recentlyAdded: [] }

export const itemsOn = (shelves: Shelves) => [
  ...shelves.continueListening,
  ...shelves.continueSeries,
  ...shelves.recentlyAdded,
]

interface Facts {
  accountId: string
  catalogue: Catalogue
  progress: Rows<Progress>
  saved: Shelves
}

/** Until the listing is complete, the saved shelves and the first reply stand in for it. */
export function* shelvesOf({ accountId, catalogue, progress, saved }: Facts): Work<Shelves> {
  const listing = catalogue.listing.get()
  const firstItems = catalogue.firstItems.get()
  const statusFor = ({ id }: ItemSummary) => statusOf(progress.get(keyOf({ accountId, itemId: id })))
  const standIns = listing?.complete
    ? []
    : [firstItems?.inProgress ?? [], firstItems?.newest ?? [], itemsOn(saved)].flat()
  const standInsById = new Map(
    standIns.filter(({ libraryId }) => libraryId === catalogue.libraryId).map((item) => [item.id, item]),
  )

  function* latestFirst(status: ListeningStatus): Work<ItemSummary[]> {
    const belongs = (row: Progress) =>
      row.accountId === accountId &&
      row.episodeId === null &&
      statusOf(row) === status &&
      (status !== 'in-progress' || !row.hidden)
    const rows = yield* collect(progress.all(), (row) => (belongs(row) ? row : null))
    const inOrder = yield* sorted(rows, (a, b) => b.updatedAtMs - a.updatedAtMs)
    return yield* collect(inOrder, ({ itemId }) => catalogue.item(itemId) ?? standInsById.get(itemId) ?? null)
  }

  const continueListening = (yield* latestFirst('in-progress')).slice(0, MAX_ON_SHELF)
  if (!listing?.complete) {
    const continueSeries = saved.continueSeries.filter((item) => statusFor(item) === 'not-started')
    return { continueListening, continueSeries, recentlyAdded: firstItems?.newest ?? saved.recentlyAdded }
  }
  return {
    continueListening,
    continueSeries: yield* booksToContinueWith(
      listing,
      yield* latestFirst('finished'),
      statusFor,
      MAX_ON_SHELF,
    ),
    recentlyAdded: listing.titles.added.slice(0, FIRST_ITEMS_COUNT).map(({ item }) => item),
  }
}
