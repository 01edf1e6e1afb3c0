import * as v from 'valibot'
import type { Chapter, Episode, ItemDetail, ItemSummary, Track } from '../model/item'

// A value of the wrong type counts as absent, so that one odd field does not cost the item.
const id = v.pipe(v.string(), v.nonEmpty())
const text = v.fallback(v.string(), '')
const optionalText = v.fallback(
  v.nullable(v.pipe(v.union([v.string(), v.number()]), v.transform(String), v.nonEmpty())),
  null,
)
const measure = v.pipe(v.number(), v.finite(), v.minValue(0))
const amount = v.fallback(measure, 0)
const flag = v.fallback(v.boolean(), false)
const uncheckedList = v.fallback(v.array(v.unknown()), [])

/** Leaves out the entries that do not fit. */
export function lenientList<Entry>(schema: v.GenericSchema<unknown, Entry>) {
  const entry = v.fallback(v.nullable(schema), null)
  return v.pipe(
    v.fallback(v.array(entry), []),
    v.transform((entries) => entries.filter((found) => found !== null)),
  )
}

const chapters = v.pipe(
  lenientList(v.object({ title: text, start: measure, end: measure })),
  v.transform((found): Chapter[] =>
    found
      .map(({ title, start, end }) => ({ title, startSec: start, endSec: Math.max(start, end) }))
      .sort((a, b) => a.startSec - b.startSec),
  ),
)

const track = v.pipe(
  v.object({
    contentUrl: id,
    startOffset: amount,
    duration: amount,
    mimeType: text,
    codec: optionalText,
    metadata: v.fallback(v.object({ size: amount }), { size: 0 }),
  }),
  v.transform((found): Track => ({
    fileId: found.contentUrl.slice(found.contentUrl.lastIndexOf('/') + 1),
    startSec: found.startOffset,
    durationSec: found.duration,
    mimeType: found.mimeType,
    codec: found.codec,
    sizeBytes: found.metadata.size,
  })),
)

const episode = v.object({
  id,
  guid: optionalText,
  enclosure: v.fallback(v.object({ url: optionalText }), { url: null }),
  title: text,
  publishedAt: v.fallback(v.nullable(v.pipe(v.number(), v.finite())), null),
  duration: amount,
  description: optionalText,
  chapters,
  audioTrack: v.fallback(v.nullable(track), null),
})

const itemFields = {
  id,
  libraryId: id,
  mediaType: v.picklist(['book', 'podcast']),
  addedAt: amount,
  updatedAt: amount,
  isMissing: flag,
}
const mediaFields = { coverPath: optionalText, duration: amount, numTracks: amount, numEpisodes: amount }
const metadataFields = {
  title: text,
  subtitle: optionalText,
  genres: lenientList(id),
  author: optionalText,
  feedUrl: optionalText,
  itunesId: optionalText,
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
  media: v.object({
    ...mediaFields,
    chapters,
    // One unreadable track would shift the whole timeline, so the book then has none.
    tracks: v.fallback(v.array(track), []),
    episodes: uncheckedList,
    autoDownloadEpisodes: flag,
    metadata: v.object({
      ...metadataFields,
      authors: lenientList(v.object({ name: id })),
      narrators: lenientList(id),
      series: lenientList(v.object({ name: id, sequence: optionalText })),
      description: optionalText,
      publishedYear: optionalText,
    }),
  }),
})

export type ExpandedItem = v.InferOutput<typeof expandedItem>

/** A list's row. The server joins its names with commas, so `item` has none until they are split. */
export interface ListRow {
  item: ItemSummary
  joined: { authors: string; narrators: string; series: string }
  /** When it was last edited; 0 when it is as it was added. */
  editedAtMs: number
}

function summaryWithoutNames(found: v.InferOutput<typeof row> | ExpandedItem): ItemSummary {
  const { media, mediaType } = found
  const { title, subtitle, genres, author, feedUrl, itunesId } = media.metadata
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
  }
}

export function readListRow(input: unknown): ListRow | null {
  const { success, output } = v.safeParse(row, input)
  if (!success) return null
  const { authorName, narratorName, seriesName } = output.media.metadata
  return {
    item: summaryWithoutNames(output),
    joined: { authors: authorName, narrators: narratorName, series: seriesName },
    editedAtMs: output.updatedAt > output.addedAt ? output.updatedAt : 0,
  }
}

export function summaryOfExpanded(found: ExpandedItem): ItemSummary {
  const item = summaryWithoutNames(found)
  if (item.show) return item
  const { authors, narrators, series } = found.media.metadata
  return { ...item, authors: authors.map(({ name }) => name), narrators, series }
}

export function readEpisode(input: unknown): Episode | null {
  const { success, output } = v.safeParse(episode, input)
  if (!success) return null
  return {
    id: output.id,
    guid: output.guid,
    enclosureUrl: output.enclosure.url,
    title: output.title,
    publishedAtMs: output.publishedAt,
    durationSec: output.duration || (output.audioTrack?.durationSec ?? 0),
    descriptionHtml: output.description,
    chapters: output.chapters,
    track: output.audioTrack,
  }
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
  return {
    ...summaryOfExpanded(found),
    descriptionHtml: media.metadata.description,
    publishedYear: media.metadata.publishedYear,
    chapters: media.chapters,
    tracks: media.tracks,
    episodes,
    serverFetchesEpisodes: media.autoDownloadEpisodes,
  }
}
