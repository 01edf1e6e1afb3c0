import type { Foundation } from '../foundation'
import type { PlaylistContent } from '../model/playlist'
import type { Rows } from '../store/table'
import type { Playlists } from './contract'
import type { PlaylistRow } from './playlist-row'

const WATCHED_FOR_MS = 5 * 60_000

type Named = PlaylistContent & { libraryId: string }

export const isNamesake = (a: Named, b: Named) => a.name === b.name && a.libraryId === b.libraryId

/**
 * Two devices may make a lost playlist anew at the same moment. The one with the lower server id stays,
 * and the other's maker moves its entries there. Gives the function that starts watching one.
 */
export function mergeDuplicates(
  { scheduler }: Foundation,
  rows: Rows<PlaylistRow>,
  edits: () => Pick<Playlists, 'add' | 'remove'>,
) {
  return function watchForDuplicate(id: string) {
    const earlierIds = new Set(rows.all().map((row) => row.id))
    const stop = rows.watchAll(() => {
      const ours = rows.get(id)
      if (!ours?.serverId || ours.gone) return
      const { serverId, accountId, entries } = ours
      const isDuplicate = (row: PlaylistRow) =>
        !earlierIds.has(row.id) && row.accountId === accountId && isNamesake(row, ours)
      const duplicate = rows
        .all()
        .find((row) => isDuplicate(row) && !row.gone && row.serverId !== null && row.serverId < serverId)
      if (!duplicate) return
      stop()
      entries.forEach((entry, index) => edits().add(duplicate.id, entry, index))
      edits().remove(id)
    })
    scheduler.after(WATCHED_FOR_MS, stop)
  }
}
