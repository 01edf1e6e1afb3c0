import type { BookDocument } from './documents'
import type { PlayableRef } from './refs'

export type MediaType = 'book' | 'podcast'

export interface Library {
  id: string
  name: string
  mediaType: MediaType
  folders: { id: string; path: string }[]
  /** The country whose podcast directory is searched. */
  searchRegion?: string
}

export interface SeriesEntry {
  name: string
  sequence: string | null
}

/** What lists need. The whole library is held in this form, so it stays small. */
export interface ItemSummary {
  id: string
  libraryId: string
  mediaType: MediaType
  title: string
  subtitle: string | null
  authors: string[]
  narrators: string[]
  series: SeriesEntry[]
  genres: string[]
  durationSec: number
  addedAtMs: number
  /** Changes when the cover may have changed; null when there is no cover. */
  coverVersion: number | null
  unplayable: 'ebook-only' | 'missing' | null
  show: { feedUrl: string | null; directoryId: string | null; episodeCount: number } | null
  /** These are left out when the book has none, as many have. */
  tags?: string[]
  year?: number
  language?: string
  asin?: string
  isbn?: string
}

export interface Chapter {
  title: string
  startSec: number
  endSec: number
}

export interface Track {
  /** The server's file number. It changes when the file is replaced. */
  fileId: string
  startSec: number
  durationSec: number
  mimeType: string
  codec: string | null
  sizeBytes: number
}

export interface Episode {
  id: string
  guid: string | null
  enclosureUrl: string | null
  title: string
  publishedAtMs: number | null
  durationSec: number
  descriptionHtml: string | null
  chapters: Chapter[]
  track: Track | null
  /** These are left out when the feed gives none. */
  season?: number
  number?: number
  /** When the server fetched it. */
  addedAtMs?: number
}

export interface ItemDetail extends ItemSummary {
  descriptionHtml: string | null
  publishedYear: string | null
  chapters: Chapter[]
  tracks: Track[]
  /** The length of the files that the server holds but was told to leave out. */
  excludedSec?: number
  documents?: BookDocument[]
  episodes: Episode[]
  serverFetchesEpisodes: boolean
  /** Its episodes are meant to be heard from the first on. */
  isSerial?: boolean
}

export function summaryOf(detail: ItemDetail): ItemSummary {
  const { id, libraryId, mediaType, title, subtitle, authors, narrators, series, genres } = detail
  const { durationSec, addedAtMs, coverVersion, unplayable, show, tags, year, language, asin, isbn } = detail
  return {
    id,
    libraryId,
    mediaType,
    title,
    subtitle,
    authors,
    narrators,
    series,
    genres,
    durationSec,
    addedAtMs,
    coverVersion,
    unplayable,
    show,
    ...(tags && { tags }),
    ...(year && { year }),
    ...(language && { language }),
    ...(asin && { asin }),
    ...(isbn && { isbn }),
  }
}

/** The same item, whichever order the server's routes gave its names in. */
export function fingerprintOf({ authors, series, ...rest }: ItemSummary): string {
  return JSON.stringify([rest, [...authors].sort(), series.map((entry) => JSON.stringify(entry)).sort()])
}

/** All that is needed to play or download one book or episode. */
export interface Playable {
  ref: PlayableRef
  libraryId: string
  title: string
  /** A book's authors, or an episode's show. */
  byline: string
  coverVersion: number | null
  durationSec: number
  chapters: Chapter[]
  tracks: Track[]
  excludedSec?: number
}

export interface Collection {
  id: string
  name: string
  /** In the order that its keeper chose. */
  itemIds: string[]
}
