import type { PlayableLabel } from '../model/playable'
import { entryRef, type Playlist } from '../model/playlist'
import type { PlayableRef } from '../model/refs'

interface LibraryFacts {
  /** Whether a whole copy of the library lacks the item. */
  lacks(itemId: string): boolean
  labelOf(ref: PlayableRef): PlayableLabel | undefined
}

/**
 * A playlist as its library now stands. The server sends no playlist event when a book is renamed, and it leaves a
 * book in a playlist after hiding it from the account.
 */
export function shownPlaylist(playlist: Playlist, { lacks, labelOf }: LibraryFacts): Playlist {
  const entries = playlist.entries
    .filter(({ itemId }) => !lacks(itemId))
    .map((entry) => ({ ...entry, ...labelOf(entryRef(playlist.accountId, entry)) }))
  return { ...playlist, entries }
}
