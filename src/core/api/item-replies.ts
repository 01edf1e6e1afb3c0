import * as v from 'valibot'
import type { Chapter, Track } from '../model/item'
import { mimeTypeOfExtension } from './audio-types'
import { documentsSchema } from './documents'
import { amount, flag, optionalListOf, optionalNumber, text, uncheckedList } from './fields'
import { numberingFields } from './podcast-numbering'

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

export const episodeReply = v.object({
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

export const listRowReply = v.object({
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

export type ListRowReply = v.InferOutput<typeof listRowReply>
export type ExpandedItem = v.InferOutput<typeof expandedItem>
