import * as v from 'valibot'
import type { PlayableRef } from './refs'

export const MAX_PLAYLIST_NAME_LENGTH = 200

/** It carries its own words, so that a playlist reads offline without its books and shows. */
export const playlistEntrySchema = v.object({
  itemId: v.string(),
  episodeId: v.nullable(v.string()),
  title: v.string(),
  /** A book's authors, or an episode's show. */
  byline: v.string(),
  durationSec: v.number(),
  coverVersion: v.nullable(v.number()),
})

export type PlaylistEntry = v.InferOutput<typeof playlistEntrySchema>

export interface PlaylistContent {
  name: string
  entries: PlaylistEntry[]
}

export interface ServerPlaylist extends PlaylistContent {
  serverId: string
  libraryId: string
}

export interface Playlist extends PlaylistContent {
  /** Ours: it stays the same when the server gives a new playlist its id. */
  id: string
  accountId: string
  libraryId: string
  gone: boolean
}

export const entryKey = ({ itemId, episodeId }: Pick<PlaylistEntry, 'itemId' | 'episodeId'>) =>
  episodeId ? `${itemId}/${episodeId}` : itemId

export const entryRef = (accountId: string, { itemId, episodeId }: PlaylistEntry): PlayableRef => ({
  accountId,
  itemId,
  episodeId,
})

export const cleanName = (typed: string) => typed.trim().replace(/\s+/g, ' ')

export function nameProblem(typed: string): 'missing' | 'too-long' | null {
  const name = cleanName(typed)
  if (name === '') return 'missing'
  return name.length > MAX_PLAYLIST_NAME_LENGTH ? 'too-long' : null
}

export function playlistsIn(all: readonly Playlist[], accountId: string, libraryId: string): Playlist[] {
  return all
    .filter(
      (playlist) => playlist.accountId === accountId && playlist.libraryId === libraryId && !playlist.gone,
    )
    .sort((a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }))
}
