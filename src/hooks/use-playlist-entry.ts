import type { PlaylistEntry } from '@/core/model/playlist'
import type { PlayableRef } from '@/core/model/refs'
import { useItemLabel } from './use-item-label'

/** Its words stand until the server sends its own. */
export function usePlaylistEntry(ref: PlayableRef): PlaylistEntry {
  const { title = '', byline = '', durationSec = 0, coverVersion = null } = useItemLabel(ref) ?? {}
  return { itemId: ref.itemId, episodeId: ref.episodeId, title, byline, durationSec, coverVersion }
}
