import type { Episode, Library } from './item'

export interface DirectoryResult {
  directoryId: string | null
  title: string
  author: string
  /** Null for a show that only its publisher's app can play. */
  feedUrl: string | null
  artworkUrl: string | null
  genres: string[]
}

/** What tells one episode from another, in a feed, in the server's queue and in a show. */
export type EpisodeIdentity = Pick<Episode, 'title' | 'guid' | 'enclosureUrl'>

export interface FeedEpisode
  extends EpisodeIdentity, Pick<Episode, 'publishedAtMs' | 'durationSec' | 'season' | 'number'> {
  enclosureUrl: string
  /** The server wants its own description of the episode back. */
  asRead: object
}

export interface Feed {
  feedUrl: string
  title: string
  author: string
  descriptionHtml: string | null
  artworkUrl: string | null
  genres: string[]
  language: string | null
  isSerial: boolean
  explicit: boolean
  episodes: FeedEpisode[]
}

export interface Placement {
  libraryId: string
  folder: Library['folders'][number]
  /** As typed. It is made safe before it is used. */
  folderName: string
}
