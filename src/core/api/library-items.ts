import * as v from 'valibot'
import type { Chapter, Episode, ItemDetail, ItemSummary, Track } from '../model/item'
import { tidyAudio, tidyEpisode } from '../model/tidy-audio'
import { documentsSchema } from './documents'
import { mimeTypeOfExtension } from './audio-types'
import { amount, flag, optionalListOf, optionalNumber, readAs, text, uncheckedList } from './fields'
import { isSerialType, numberingFields, numberingOf } from './podcast-numbering'

const id = v.pipe(v.string(), v.nonEmpty())

const optionalText = v.fallback(
  v.nullable(v.pipe(v.union([v.string(), v.number()]), v.transform(String), v.nonEmpty())),
  null,
)

const chapters = optionalListOf(
  v.pipe(
    v.object({ title: text, start: v.pipe(v.number(), v.finite()), end: amount }),
    v.transform(({ title, start, end }): Chapter => ({ title, startSec: Math.max(start, 0), endSec: end })),
  ),
)

const track = v.pipe(
  v.object({
    contentUrl: id,
    startOffset: amount,
    duration: amount,
    mimeType: text,
    codec: optionalText,
    metadata: v.fallback(v.object({ size: amount, ext: text }), { size: 0, ext: '' }),
  }),
  v.transform((found): Track => ({
    fileId: found.contentUrl.slice(found.contentUrl.lastIndexOf('/') + 1),
    startSec: found.startOffset,
    durationSec: found.duration,
    // The event that announces a newly scanned file leaves its type out.
    mimeType: found.mimeType || mimeTypeOfExtension(found.metadata.ext),
    codec: found.codec,
    sizeBytes: found.metadata.size,
  })),
)

const episode = v.object({
  id,
  guid: optionalText,
  enclosure: v.fallback(v.object({ url: optionalText }), { url: null }),
  title: text,
  publishedAt: optionalNumber,
  duration: amount,
  description: optionalText,
  chapters,
  audioTrack: v.fallback(v.nullable(track), null),
  addedAt: amount,
  ...numberingFields,
})

const itemFields = {
  id,
  libraryId: id,
  mediaType: v.picklist(['book', 'podcast']),
  addedAt: amount,
  updatedAt: amount,
  isMissing: flag,
}
const mediaFields = {
  coverPath: optionalText,
  duration: amount,
  numTracks: amount,
  numEpisodes: amount,
  tags: optionalListOf(id),
}
const metadataFields = {
  title: text,
  subtitle: optionalText,
  description: optionalText,
  genres: optionalListOf(id),
  author: optionalText,
  feedUrl: optionalText,
  itunesId: optionalText,
  publishedYear: optionalText,
  language: optionalText,
  asin: optionalText,
  isbn: optionalText,
}

const row = v.object({
  ...itemFields,
  media: v.object({
    ...mediaFields,
    metadata: v.object({ ...metadataFields, authorName: text, narratorName: text, seriesName: text }),
  }),
})

export const expandedItem = v.object({
  ...itemFields,
  libraryFiles: documentsSchema,
  media: v.object({
    ...mediaFields,
    chapters,
    // One unreadable track would shift the whole timeline, so the book then has none.
    tracks: v.fallback(v.array(track), []),
    // Only the excluded ones fit.
    audioFiles: optionalListOf(v.object({ exclude: v.literal(true), duration: amount })),
    episodes: uncheckedList,
    autoDownloadEpisodes: flag,
    metadata: v.object({
      ...metadataFields,
      authors: optionalListOf(v.object({ name: id })),
      narrators: optionalListOf(id),
      series: optionalListOf(v.object({ name: id, sequence: optionalText })),
      type: optionalText,
    }),
  }),
})

type ExpandedItem = v.InferOutput<typeof expandedItem>

/** A list's row. The server joins its names with commas, so `item` has none until they are split. */
export interface ListRow {
  item: ItemSummary
  joined: { authors: string; narrators: string; series: string }
  descriptionHtml: string | null
  /** When it was last edited; 0 when it is as it was added. */
  editedAtMs: number
}

function summaryWithoutNames(found: v.InferOutput<typeof row> | ExpandedItem): ItemSummary {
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
  const found = readAs(row, input)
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
  const found = readAs(episode, input)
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
