import type { ItemDetail, Playable, Track } from './item'
import type { PlayableRef } from './refs'

/** Null when the item holds no audio for this reference. */
export function playableOf(item: ItemDetail, ref: PlayableRef): Playable | null {
  const shared = { ref, libraryId: item.libraryId, coverVersion: item.coverVersion }
  if (ref.episodeId === null) {
    if (item.unplayable || item.tracks.length === 0) return null
    const { title, durationSec, chapters, tracks } = item
    return { ...shared, title, byline: item.authors.join(', '), durationSec, chapters, tracks }
  }
  const episode = item.episodes.find(({ id }) => id === ref.episodeId)
  if (!episode?.track) return null
  const { title, durationSec, chapters, track } = episode
  return { ...shared, title, byline: item.title, durationSec, chapters, tracks: [track] }
}

export function trackPath(itemId: string, track: Track): string {
  return `/api/items/${encodeURIComponent(itemId)}/file/${encodeURIComponent(track.fileId)}`
}
