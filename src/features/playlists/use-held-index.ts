import { useCore } from '@/hooks/core-context'
import { entryKey, type Playlist, type PlaylistEntry } from '@/core/model/playlist'

/** Where an entry stands among all that the playlist holds, the hidden ones included. */
export function useHeldIndex({ id }: Playlist) {
  const { playlists } = useCore()
  return (entry: PlaylistEntry) =>
    playlists.rows.get(id)?.entries.findIndex((held) => entryKey(held) === entryKey(entry)) ?? -1
}
