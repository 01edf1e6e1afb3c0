import type { ReadableAtom } from 'nanostores'
import type { Connection } from '../api/connection'

export interface SyncState {
  /** Items, bookmarks and other changes that have yet to reach the server. */
  waiting: number
  /** Changes that the server will not take, such as for a deleted item. They are kept. */
  refused: number
  lastSyncedAtMs: number | null
}

/** One kind of unsent work. */
export interface OutboxPart {
  count(accountId: string): Pick<SyncState, 'waiting' | 'refused'>
  /** Reads the server's side. Called at launch, on reconnecting and when the app comes to the front. */
  pull?(connection: Connection): Promise<void>
  /** Live events after which `pull` runs. */
  changedElsewhere?: string[]
  /** Sends all that waits. When it rejects, the sync tries again later. */
  push(connection: Connection): Promise<void>
}

export interface Sync {
  state(accountId: string): ReadableAtom<SyncState>
  add(part: OutboxPart): void
  /** Updates the counts without sending. */
  recount(accountId: string): void
  /** Call after changing a part's rows. Resolves when the run that covers the change is over; never rejects. */
  push(accountId: string): Promise<void>
  /** Pulls everything, then pushes. Never rejects. */
  refresh(accountId: string): Promise<void>
}
