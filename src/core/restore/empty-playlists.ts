import { entryRef, playlistsIn } from '../model/playlist'
import { keyOf } from '../model/refs'
import type { RestoreServices } from './services'
import type { RestoreTables } from './tables'

/** With no entry to follow, each goes where its library's other playlists went, or else to the library in view. */
export function carryOverEmptyPlaylists(
  { playlists, libraries }: RestoreServices,
  { moves }: RestoreTables,
  { accountId, previousId }: { accountId: string; previousId: string },
) {
  const previous = playlists.rows.all().filter((row) => row.accountId === previousId && !row.gone)
  for (const { name, libraryId } of previous.filter(({ entries }) => entries.length === 0)) {
    const [moved] = playlistsIn(previous, previousId, libraryId)
      .flatMap(({ entries }) => entries)
      .flatMap((entry) => moves.get(keyOf(entryRef(previousId, entry))) ?? [])
    const toLibraryId = moved?.toLibraryId ?? libraries.selected.get()?.id
    if (!toLibraryId) continue
    if (playlistsIn(playlists.rows.all(), accountId, toLibraryId).some((row) => row.name === name)) continue
    playlists.recreate(accountId, toLibraryId, name, [])
  }
}
