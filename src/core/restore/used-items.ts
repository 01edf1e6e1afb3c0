import { entryRef, type PlaylistEntry } from '../model/playlist'
import { statusOf } from '../model/progress'
import { keyOf, refOf, type PlayableRef } from '../model/refs'
import { each, type Work } from '../async/interruptible-work'
import type { RestoreServices } from './services'
import type { RestoreTables } from './tables'

/** A book or episode in which the listener has something. */
export interface UsedItem {
  ref: PlayableRef
  /** How a list names it, where one does. */
  entry: PlaylistEntry | null
}

export function* usedItemsOf(
  services: RestoreServices,
  tables: RestoreTables,
  accountId: string,
): Work<UsedItem[]> {
  const { progress, bookmarks, playlists, downloads, upNext, player } = services
  const byKey = new Map<string, UsedItem>()
  function add(ref: PlayableRef, entry: PlaylistEntry | null = null) {
    if (ref.accountId === accountId) byKey.set(keyOf(ref), { ref: refOf(ref), entry })
  }

  // Up Next comes first, so that it is carried over in its order.
  yield* each(upNext.entriesOf(accountId), ({ ref }) => add(ref))
  yield* each(progress.rows.oneByOne(), (row) => statusOf(row) !== 'not-started' && add(row))
  yield* each(bookmarks.rows.all(), (row) => add(row))
  // Those with an entry come last, so that it is kept.
  yield* each(tables.displacedEntries.all(), (row) => add(entryRef(row.accountId, row.entry), row.entry))
  for (const playlist of playlists.rows.all().filter(({ gone }) => !gone))
    yield* each(playlist.entries, (entry) => add(entryRef(playlist.accountId, entry), entry))
  const { playable } = player.state.get()
  yield* each([...downloads.rows.all(), ...(playable ? [playable] : [])], (held) =>
    add(held.ref, { ...held, ...held.ref }),
  )
  return [...byKey.values()]
}
