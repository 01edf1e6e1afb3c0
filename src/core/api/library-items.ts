import type { Episode, ItemDetail, ItemSummary } from '../model/item'
import { tidyAudio, tidyEpisode } from '../model/tidy-audio'
import { readAs } from './fields'
import { episodeReply, listRowReply, type ExpandedItem, type ListRowReply } from './item-replies'
import { isSerialType, numberingOf } from './podcast-numbering'

/** A list's row. The server joins its names with commas, so `item` has none until they are split. */
export interface ListRow {
  item: ItemSummary
  joined: { authors: string; narrators: string; series: string }
  descriptionHtml: string | null
  /** When it was last edited; 0 when it is as it was added. */
  editedAtMs: number
}

function summaryWithoutNames(found: ListRowReply | ExpandedItem): ItemSummary {
  const { media, mediaType } = found
  const { title, subtitle, genres, author, feedUrl, itunesId, publishedYear, language, asin, isbn } =
    media.metadata
  // The server keeps whatever a file's tag says, which is often a whole date.
  const year = Number(publishedYear?.match(/\b\d{3,4}/)?.[0] ?? 0)
  const isShow = mediaType === 'podcast'
  const trackCount = 'tracks' in media ? media.tracks.length : media.numTracks
  const episodeCount = 'episodes' in media ? media.episodes.length : media.numEpisodes
  return {
    id: found.id,
    libraryId: found.libraryId,
    mediaType,
    title,
    subtitle,
    authors: isShow && author ? [author] : [],
    narrators: [],
    series: [],
    genres,
    durationSec: media.duration,
    addedAtMs: found.addedAt,
    coverVersion: media.coverPath ? found.updatedAt : null,
    unplayable: found.isMissing ? 'missing' : !isShow && trackCount === 0 ? 'ebook-only' : null,
    show: isShow ? { feedUrl, directoryId: itunesId, episodeCount } : null,
    ...(media.tags.length > 0 && { tags: media.tags }),
    ...(year > 0 && { year }),
    ...(language && { language }),
    ...(asin && { asin }),
    ...(isbn && { isbn }),
  }
}

export function readListRow(input: unknown): ListRow | null {
  const found = readAs(listRowReply, input)
  if (!found) return null
  const { authorName, narratorName, seriesName, description } = found.media.metadata
  return {
    item: summaryWithoutNames(found),
    joined: { authors: authorName, narrators: narratorName, series: seriesName },
    descriptionHtml: description,
    editedAtMs: found.updatedAt > found.addedAt ? found.updatedAt : 0,
  }
}

export function summaryOfExpanded(found: ExpandedItem): ItemSummary {
  const item = summaryWithoutNames(found)
  if (item.show) return item
  const { authors, narrators, series } = found.media.metadata
  return { ...item, authors: authors.map(({ name }) => name), narrators, series }
}

export function readEpisode(input: unknown): Episode | null {
  const found = readAs(episodeReply, input)
  if (!found) return null
  return tidyEpisode({
    id: found.id,
    guid: found.guid,
    enclosureUrl: found.enclosure.url,
    title: found.title,
    publishedAtMs: found.publishedAt,
    durationSec: found.duration,
    descriptionHtml: found.description,
    chapters: found.chapters,
    track: found.audioTrack,
    ...numberingOf(found),
    ...(found.addedAt > 0 && { addedAtMs: found.addedAt }),
  })
}

/** Yields after each episode, since a show can have thousands. */
export function* detailOfExpanded(found: ExpandedItem): Generator<void, ItemDetail> {
  const { media } = found
  const episodes: Episode[] = []
  for (const input of media.episodes) {
    const read = readEpisode(input)
    if (read) episodes.push(read)
    yield
  }
  const excludedSec = media.audioFiles.reduce((sum, { duration }) => sum + duration, 0)
  return tidyAudio({
    ...summaryOfExpanded(found),
    descriptionHtml: media.metadata.description,
    publishedYear: media.metadata.publishedYear,
    chapters: media.chapters,
    tracks: media.tracks,
    ...(excludedSec > 0 && { excludedSec }),
    ...(found.libraryFiles.length > 0 && { documents: found.libraryFiles }),
    episodes,
    serverFetchesEpisodes: media.autoDownloadEpisodes,
    ...(isSerialType(media.metadata.type) && { isSerial: true }),
  })
}
