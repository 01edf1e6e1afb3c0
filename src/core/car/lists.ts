import { collect, sorted, type Work } from '../async/interruptible-work'
import { newestIn } from '../browse/home/shelves'
import type { Listing } from '../catalogue/listing/sorted-listing'
import type { ItemSummary } from '../model/item'
import { statusOf, timeLeftSec } from '../model/progress'
import { keyOf, refOf, type PlayableRef } from '../model/refs'
import type { CarEntry, CarLists, CarServices } from './contract'
import { idOf } from './entry-ids'

/** A driver does not scroll further. */
const MOST_ENTRIES = 50

export const NO_LISTS: CarLists = { continue: [], upNext: [], downloads: [], books: [], episodes: [] }

const newestByListing = new WeakMap<Listing, ItemSummary[]>()

export const librariesOf = ({ libraries }: CarServices, mediaType: ItemSummary['mediaType']) =>
  libraries.list.get().filter((library) => library.mediaType === mediaType)

function* newestBooks(services: CarServices, accountId: string): Work<PlayableRef[]> {
  const books: ItemSummary[] = []
  for (const { id } of librariesOf(services, 'book')) {
    const listing = services.libraries.catalogue(id)?.listing.get()
    if (!listing) continue
    const newest = newestByListing.get(listing) ?? (yield* newestIn(listing))
    newestByListing.set(listing, newest)
    books.push(...newest)
  }
  return books.sort((a, b) => b.addedAtMs - a.addedAtMs).map(({ id }) => refOf({ accountId, itemId: id }))
}

function newestEpisodes(services: CarServices, accountId: string): PlayableRef[] {
  return librariesOf(services, 'podcast')
    .flatMap(({ id }) => services.podcasts.shelvesOf(accountId, id).shelves.get().latest ?? [])
    .sort((a, b) => (b.episode.publishedAtMs ?? 0) - (a.episode.publishedAtMs ?? 0))
    .map(({ ref }) => ref)
}

export function* listsOf(services: CarServices, accountId: string): Work<CarLists> {
  const { downloads, items, progress, upNext } = services
  const isFinished = (ref: PlayableRef) => statusOf(progress.rows.get(keyOf(ref))) === 'finished'

  function entryOf(ref: PlayableRef): CarEntry | null {
    const download = downloads.rows.get(keyOf(ref))
    const label = items.label(ref) ?? download
    if (!label || (ref.episodeId === null && !download && items.summary(ref)?.unplayable)) return null
    const row = progress.rows.get(keyOf(ref))
    const isBegun = statusOf(row) === 'in-progress'
    const leftSec = isBegun ? timeLeftSec(row, label.durationSec) : label.durationSec
    return { id: idOf(ref), ref: refOf(ref), title: label.title, byline: label.byline, leftSec, isBegun }
  }

  function* entriesOf(refs: readonly PlayableRef[]): Work<CarEntry[]> {
    let room = MOST_ENTRIES
    return yield* collect(refs, (ref) => {
      const entry = room > 0 && services.canPlay(ref) ? entryOf(ref) : null
      if (entry) room--
      return entry
    })
  }

  const begun = yield* collect(progress.rows.oneByOne(), (row) =>
    row.accountId === accountId && !row.hidden && statusOf(row) === 'in-progress' ? row : null,
  )
  const downloaded = downloads.rows
    .all()
    .filter(({ ref, state }) => ref.accountId === accountId && state === 'complete')
    .sort((a, b) => b.serial - a.serial)
    .map(({ ref }) => ref)
  return {
    continue: yield* entriesOf(yield* sorted(begun, (a, b) => b.updatedAtMs - a.updatedAtMs)),
    upNext: yield* entriesOf(upNext.entriesOf(accountId).map(({ ref }) => ref)),
    downloads: yield* entriesOf([
      ...downloaded.filter((ref) => !isFinished(ref)),
      ...downloaded.filter(isFinished),
    ]),
    books: yield* entriesOf(yield* newestBooks(services, accountId)),
    episodes: yield* entriesOf(newestEpisodes(services, accountId)),
  }
}
