/** Chromium decodes `mp3` and `aac`. `alac` is a real file that it cannot decode; `wma` is only a header. */
export type Codec = 'mp3' | 'aac' | 'alac' | 'wma'

export interface Clip {
  path: string
  sizeBytes: number
}

export interface FileSpec {
  /** What the server states. */
  durationSec?: number
  /** How long the audio is, where the server's estimate is wrong. */
  trueDurationSec?: number
  /** Without a duration, makes an MP3 of about this size. */
  sizeBytes?: number
  /** May hold folders. */
  name?: string
  codec?: Codec
  kbps?: number
  /** Files on disk to serve end to end, in place of generated silence. */
  clips?: Clip[]
}

/** A count gives chapters of equal length. */
export type ChaptersSpec = number | { title: string; startSec: number; endSec?: number }[]

export interface BookDetails {
  title: string
  subtitle?: string
  authors?: string[]
  narrators?: string[]
  series?: { name: string; sequence?: string | null }[]
  genres?: string[]
  tags?: string[]
  description?: string
  publishedYear?: string
  publisher?: string
  language?: string
  asin?: string
  isbn?: string
  /** The first is the book's ebook, and the rest are supplementary. */
  documents?: DocumentSpec[]
  explicit?: boolean
  missing?: boolean
  /** `false` for none, or an image on disk. Otherwise one is drawn. */
  cover?: false | string
  /** Rewrites the item as it is sent in lists, to make odd data. */
  patchRow?: (row: Record<string, unknown>) => unknown
}

export interface DocumentSpec {
  name: string
  /** In place of a file of the type that the name says. */
  content?: string
  modifiedAtMs?: number
}

export interface BookSpec extends BookDetails {
  id?: string
  durationSec?: number
  /** A number is a duration in seconds. */
  files?: (number | FileSpec)[]
  codec?: Codec
  chapters?: ChaptersSpec
  ebookOnly?: boolean
  addedAtMs?: number
}

export interface EpisodeSpec extends Omit<FileSpec, 'name'> {
  id?: string
  title: string
  description?: string
  guid?: string | null
  url?: string
  publishedAtMs?: number | null
  season?: string
  episode?: string
  addedAtMs?: number
  chapters?: ChaptersSpec
}

export interface ShowSpec {
  id?: string
  title: string
  author?: string | null
  description?: string | null
  genres?: string[]
  tags?: string[]
  feedUrl?: string | null
  imageUrl?: string | null
  itunesId?: string | null
  type?: string | null
  cover?: false | string
  episodes?: number | EpisodeSpec[]
  addedAtMs?: number
}

/** What an admin has written about authors and series, by name. */
export interface Profiles {
  /** `photo` is an image on disk, or `true` to have one drawn. */
  authors: Record<string, { description?: string; photo?: true | string }>
  series: Record<string, { description: string }>
}

export interface LibrarySpec extends Partial<Profiles> {
  books?: number | BookSpec[]
  shows?: ShowSpec[]
  /** Books are named by id or title. */
  collections?: { name: string; description?: string; books: string[] }[]
  seed?: number
  script?: 'latin' | 'mixed'
  longNames?: boolean
}

export const SMALL_LIBRARY: LibrarySpec = {
  books: [
    {
      title: 'The Ferry Ledger',
      authors: ['Odile Marchbank'],
      narrators: ['Noël Ashgrove', 'Barnaby Finch, Jr.'],
      series: [{ name: 'Estuary', sequence: '1' }],
      description: '<p>A <b>ferry</b> &amp; its last passenger.</p>',
      durationSec: 3600,
      chapters: 6,
    },
    {
      title: 'Low Water',
      authors: ['Odile Marchbank'],
      narrators: ['Noël Ashgrove'],
      series: [{ name: 'Estuary', sequence: '2' }],
      files: [100, 100, 100],
      chapters: 4,
    },
    { title: 'Étude in Slate', authors: ['Rafi Tennant'], durationSec: 600, cover: false },
  ],
  shows: [{ title: 'Field Margins', author: 'Hedgerow Sound', episodes: 3 }],
  collections: [{ name: 'By the Water', books: ['Low Water', 'The Ferry Ledger'] }],
}
