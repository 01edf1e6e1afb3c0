import type { Episode, ItemDetail, ItemSummary, Playable } from './item'
import type { PlayableRef } from './refs'

/** An episode with as much of its show as it takes to list and play it. */
export interface ShowEpisode {
  ref: PlayableRef
  show: Pick<ItemSummary, 'libraryId' | 'title' | 'coverVersion'>
  episode: Episode
}

/** What names a book or episode in a list. */
export type PlayableLabel = Omit<Playable, 'ref' | 'chapters' | 'tracks'>

export function labelOfItem(item: ItemSummary): PlayableLabel {
  const { libraryId, coverVersion, title, durationSec } = item
  return { libraryId, coverVersion, title, byline: item.authors.join(', '), durationSec }
}

export function labelOfEpisode(show: ShowEpisode['show'], { title, durationSec }: Episode): PlayableLabel {
  return {
    libraryId: show.libraryId,
    coverVersion: show.coverVersion,
    title,
    byline: show.title,
    durationSec,
  }
}

/** Null when the item holds no audio for this reference. */
export function playableOf(item: ItemDetail, ref: PlayableRef): Playable | null {
  if (ref.episodeId !== null) {
    const episode = item.episodes.find(({ id }) => id === ref.episodeId)
    return episode ? playableOfEpisode({ ref, show: item, episode }) : null
  }
  if (item.unplayable || item.tracks.length === 0) return null
  const { chapters, tracks, excludedSec } = item
  return { ref, ...labelOfItem(item), chapters, tracks, ...(excludedSec && { excludedSec }) }
}

export function playableOfEpisode({ ref, show, episode }: ShowEpisode): Playable | null {
  const { chapters, track } = episode
  return track && { ref, ...labelOfEpisode(show, episode), chapters, tracks: [track] }
}

interface Decoder {
  canDecode(mimeType: string, codec: string | null): boolean
}

export function isDecodable({ tracks }: Playable, audio: Decoder): boolean {
  return tracks.every(({ mimeType, codec }) => audio.canDecode(mimeType, codec))
}
