import * as v from 'valibot'
import { expandedItem } from '../api/item-replies'
import { detailOfExpanded } from '../api/library-items'
import { libraryEvent } from '../api/library-requests'
import type { Foundation } from '../foundation'
import type { ItemDetail } from '../model/item'
import type { Unsubscribe } from '../async/emitter'
import { createTurns } from '../async/one-at-a-time'
import type { Work } from '../async/interruptible-work'
import type { RunInSlices } from '../time/slicer'
import type { AccountLibraries } from './account-libraries'
import type { UpdatableDetails } from './details/create-details'

/** A scan or a bulk edit sends many events in a row. */
const GATHER_MS = 1000

function* readItems(payload: unknown): Work<ItemDetail[]> {
  const items: ItemDetail[] = []
  for (const input of Array.isArray(payload) ? payload : [payload]) {
    const { success, output } = v.safeParse(expandedItem, input)
    if (success) items.push(yield* detailOfExpanded(output))
    yield
  }
  return items
}

interface Parts {
  libraries: AccountLibraries
  details: UpdatableDetails
  inSlices: RunInSlices
  catchUp(): void
  onReconnected(): void
}

/** Applies the socket's news to the copies. */
export function followLiveChanges(
  { scheduler }: Foundation,
  { libraries, details, inSlices, catchUp, onReconnected }: Parts,
): Unsubscribe {
  const { connection } = libraries
  const inTurn = createTurns()
  const gathering = new Map<() => void, () => void>()

  const soon = (work: () => void) => () => {
    if (gathering.has(work)) return
    const cancel = scheduler.after(GATHER_MS, () => {
      gathering.delete(work)
      work()
    })
    gathering.set(work, cancel)
  }
  const catchUpSoon = soon(catchUp)

  /** In order of arrival, so that an item edited and then deleted stays deleted. */
  const on = (events: string[], handle: (payload: unknown) => Promise<void> | void) =>
    events.map((event) => connection.onLive(event, (payload) => void inTurn(async () => handle(payload))))

  function subjectOf(payload: unknown) {
    const { success, output } = v.safeParse(libraryEvent, payload)
    if (!success) return { id: undefined, catalogues: [] }
    // Older servers leave the library out of some events.
    const catalogues = libraries
      .all()
      .filter(({ libraryId }) => libraryId === (output.libraryId ?? libraryId))
    return { id: output.id, catalogues }
  }

  const stops = [
    ...on(['item_added', 'item_updated', 'items_added', 'items_updated'], async (payload) => {
      for (const item of await inSlices(readItems(payload))) await details.receive(connection.accountId, item)
    }),
    ...on(['item_removed'], (payload) => {
      const { id, catalogues } = subjectOf(payload)
      catalogues.forEach((catalogue) => void catalogue.apply({ removeId: id }))
    }),
    // These change items without an event for each.
    ...on(['series_updated', 'author_removed'], async (payload) => {
      await Promise.all(subjectOf(payload).catalogues.map((catalogue) => catalogue.doubt()))
      catchUpSoon()
    }),
    ...on(['collection_added', 'collection_updated', 'collection_removed'], (payload) => {
      const seen = subjectOf(payload).catalogues.filter(({ collections }) => collections.get().list)
      seen.forEach((catalogue) => void catalogue.refreshCollections())
    }),
    ...on(['connected'], soon(onReconnected)),
    ...on(['library_added', 'library_updated', 'library_removed'], catchUpSoon),
  ]

  return () => {
    gathering.forEach((cancel) => cancel())
    stops.forEach((stop) => stop())
  }
}
