import type { BookDetails, ChaptersSpec, ShowSpec } from '../library/specs'
import type { AudioFile } from '../media/audio-file'
import type { UserSpec } from '../options'

export type MediaType = 'book' | 'podcast'

export interface Playable {
  /** In playing order. */
  files: AudioFile[]
  excludedFiles?: AudioFile[]
  chapters: ChaptersSpec
}

interface ItemBase {
  id: string
  ino: string
  path: string
  missing?: boolean
  addedAtMs: number
  updatedAtMs: number
}

export interface Book extends ItemBase, BookDetails, Playable {
  mediaType: 'book'
}

export interface Episode extends Playable {
  id: string
  title: string
  description: string
  guid: string | null
  url: string
  publishedAtMs: number | null
  season?: string
  episode?: string
  addedAtMs: number
}

export interface Show extends ItemBase, Omit<ShowSpec, 'id' | 'episodes' | 'addedAtMs'> {
  mediaType: 'podcast'
  episodes: Episode[]
  autoDownloadEpisodes: boolean
}

export type Item = Book | Show

export interface Collection {
  id: string
  name: string
  description: string | null
  bookIds: string[]
}

export interface MediaRef {
  libraryItemId: string
  episodeId: string | null
}

export interface Progress extends MediaRef {
  id: string
  duration: number
  progress: number
  currentTime: number
  isFinished: boolean
  hideFromContinueListening: boolean
  lastUpdate: number
  startedAt: number
  finishedAt: number | null
  ebookLocation?: string
  ebookProgress?: number
}

export interface Bookmark {
  libraryItemId: string
  time: number
  title: string
  createdAt: number
}

export interface Playlist {
  id: string
  name: string
  libraryId: string
  description: string | null
  createdAt: number
  lastUpdate: number
  items: MediaRef[]
}

export interface DeviceInfo {
  deviceId?: string
  clientName?: string
  clientVersion?: string
  manufacturer?: string
  model?: string
}

export interface ListeningSession extends MediaRef {
  id: string
  libraryId: string
  mediaType: MediaType
  mediaMetadata: object
  displayTitle: string
  displayAuthor: string
  duration: number
  playMethod: number
  mediaPlayer: string | null
  deviceInfo: DeviceInfo
  date: string
  dayOfWeek: string | null
  timeListening: number
  startTime: number
  currentTime: number
  startedAt: number
  updatedAt: number
}

export interface SignIn {
  refreshToken: string
  previous?: { token: string; usableUntilMs: number }
}

/** Plain data throughout, so that the demo can keep it in a file. */
export interface User extends Required<UserSpec> {
  id: string
  hiddenItemIds?: string[]
  signIns: SignIn[]
  progress: Progress[]
  bookmarks: Bookmark[]
  playlists: Playlist[]
  sessions: ListeningSession[]
}
