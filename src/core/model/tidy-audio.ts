import type { Chapter, Episode, ItemDetail, Track } from './item'

/** Next chapter would otherwise land on the end, and finish the book. */
const SHORTEST_LAST_CHAPTER_SEC = 1

/** In order, inside the audio, and each running until the next. Tagged files overlap, repeat and overshoot. */
export function tidyChapters(chapters: readonly Chapter[], durationSec: number): Chapter[] {
  const lastStartSec = durationSec > 0 ? Math.max(durationSec - SHORTEST_LAST_CHAPTER_SEC, 0) : Infinity
  // Of chapters that start together the longest stays, since the others are empty or lie inside it.
  const inOrder = chapters
    .filter(({ startSec }) => startSec <= lastStartSec)
    .sort((a, b) => a.startSec - b.startSec || b.endSec - a.endSec)
    .filter(({ startSec }, index, all) => startSec !== all[index - 1]?.startSec)
  return inOrder.map(({ title, startSec, endSec }, index) => ({
    title,
    startSec,
    endSec: inOrder[index + 1]?.startSec ?? (durationSec || Math.max(startSec, endSec)),
  }))
}

/** The server's own total also counts files that are excluded from the book. */
const lengthSecOf = (tracks: readonly Track[], statedSec: number) =>
  tracks.reduce((sum, { durationSec }) => sum + durationSec, 0) || statedSec

/** Makes a length and chapters agree with the files. A second pass changes nothing. */
export function tidyAudio<Audio extends Pick<ItemDetail, 'durationSec' | 'chapters' | 'tracks'>>(
  audio: Audio,
): Audio {
  const durationSec = lengthSecOf(audio.tracks, audio.durationSec)
  return { ...audio, durationSec, chapters: tidyChapters(audio.chapters, durationSec) }
}

export function tidyEpisode(episode: Episode): Episode {
  const durationSec = episode.track?.durationSec || episode.durationSec
  return { ...episode, durationSec, chapters: tidyChapters(episode.chapters, durationSec) }
}

/** For details that format 1 saved as the server sent them. */
export const tidyDetail = (item: ItemDetail): ItemDetail => ({
  ...tidyAudio(item),
  episodes: item.episodes.map(tidyEpisode),
})
