import { entryKey, playlistsIn, type PlaylistEntry } from '../model/playlist'
import { fold } from '../model/text'
import type { Playlists } from '../playlists/contract'

/** The list is known by its name alone, in any language of the app, since every device has to find it. */
export const WANT_LIST_NAMES = ['Want to listen', 'Möchte ich hören']

const FOLDED_NAMES = WANT_LIST_NAMES.map(fold)

interface LibraryRef {
  accountId: string
  libraryId: string
}

export type WantToListen = ReturnType<typeof createWantToListen>

/** An ordinary playlist in each library. Should two devices each have made one, they are read as one. */
export function createWantToListen(playlists: Pick<Playlists, 'rows' | 'recreate' | 'add' | 'removeEntry'>) {
  const listsIn = ({ accountId, libraryId }: LibraryRef) =>
    playlistsIn(playlists.rows.all(), accountId, libraryId).filter(({ name }) =>
      FOLDED_NAMES.includes(fold(name)),
    )
  const has = (library: LibraryRef, itemId: string) =>
    listsIn(library).some(({ entries }) => entries.some((entry) => entryKey(entry) === itemId))

  return {
    has,
    watchAll: playlists.rows.watchAll,
    playlistId: (library: LibraryRef) => listsIn(library)[0]?.id,
    itemIds: (library: LibraryRef) => [
      ...new Set(listsIn(library).flatMap(({ entries }) => entries.map(({ itemId }) => itemId))),
    ],
    /** Puts the book first. `listName` is one of WANT_LIST_NAMES, for a list that has yet to be made. */
    add(library: LibraryRef, entry: PlaylistEntry, listName: string) {
      const [list] = listsIn(library)
      if (!list) playlists.recreate(library.accountId, library.libraryId, listName, [entry])
      else if (!has(library, entry.itemId)) playlists.add(list.id, entry, 0)
    },
    remove(library: LibraryRef, itemId: string) {
      for (const { id, entries } of listsIn(library)) {
        const entry = entries.find((held) => entryKey(held) === itemId)
        if (entry) playlists.removeEntry(id, entry)
      }
    },
  }
}
