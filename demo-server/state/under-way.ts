import type { EpisodeSpec } from '../library/specs'
import type { Transcoder } from '../media/transcoder'
import type { Item, ListeningSession, Playable, Show, User } from './model'

// What the server holds only in memory, and so loses at a restart.

export const PLAY_METHOD = { direct: 0, transcode: 2, local: 3 } as const

export interface OpenSession {
  user: User
  item: Item
  playable: Playable
  record: ListeningSession
  transcoder: Transcoder
}

/** The first in the queue is the one being fetched. */
export interface EpisodeFetch {
  id: string
  show: Show
  episode: EpisodeSpec & { url: string }
  createdAtMs: number
  startedAtMs: number | null
}
