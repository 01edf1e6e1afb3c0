import type { Playlist } from '@/core/model/playlist'
import { shownPlaylist } from '@/core/playlists/shown-playlist'
import { useCore } from './core-context'
import { useValue } from './use-value'

/** Gives playlists their books' present names, without the hidden ones, and renders again as those change. */
export function useShownPlaylist(): (playlist: Playlist) => Playlist {
  const { episodes, items, libraries } = useCore()
  const catalogues = useValue(libraries.catalogues)
  useValue(episodes.changes)
  return (playlist) => {
    const catalogue = catalogues.find(({ libraryId }) => libraryId === playlist.libraryId)
    const lacks = (itemId: string) => Boolean(catalogue?.listing.get()?.complete && !catalogue.item(itemId))
    return shownPlaylist(playlist, { lacks, labelOf: items.label })
  }
}
