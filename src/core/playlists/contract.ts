import type { ReadableAtom } from 'nanostores'
import type { ServerFailure } from '../api/errors'
import type { StatePlaylist } from '../api/state-playlists'
import type { Unsubscribe } from '../async/emitter'
import type { Playlist, PlaylistEntry } from '../model/playlist'
import type { Rows } from '../store/table'

/** Edits show at once and go through the outbox. A name with a `nameProblem` is an error. */
export interface Playlists {
  /** Of all accounts, by `id`. Those that are `gone` only wait for the server to be told. */
  rows: Rows<Playlist>
  /** Whether an account's playlists have ever been read. */
  isKnown(accountId: string): boolean
  /** How each account's last reading went: null when it worked. */
  failures: ReadableAtom<Readonly<Record<string, ServerFailure | null>>>
  /** Reports those that carry the shared state, which are not among the rows, whenever the list has changed. */
  onStatePlaylists(listener: (found: { accountId: string; listed: StatePlaylist[] }) => void): Unsubscribe
  /** Gives the new playlist's id. */
  create(accountId: string, libraryId: string, name: string, entries?: PlaylistEntry[]): string
  /** For one that another device may be making anew as well: the two become one. */
  recreate(accountId: string, libraryId: string, name: string, entries: PlaylistEntry[]): void
  rename(id: string, name: string): void
  /** At the end unless told. An entry that is already there stays where it is. */
  add(id: string, entry: PlaylistEntry, atIndex?: number): void
  move(id: string, entry: PlaylistEntry, toIndex: number): void
  /** The playlist goes with its last entry, as on the server. */
  removeEntry(id: string, entry: PlaylistEntry): void
  remove(id: string): void
}
