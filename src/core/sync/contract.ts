import type { ReadableAtom } from 'nanostores'
import type { Connection } from '../api/connection'
import type { ServerFailure } from '../api/errors'
import type { PlayableRef } from '../model/refs'
import type { ItemNames } from './item-names'
import type { Losses } from './losses'
import type { Receipts } from './session-receipts'

/** How the latest run since the start went. A failure is null when it was not the server's. */
export type LastRun = { outcome: 'none' | 'succeeded' } | { outcome: 'failed'; failure: ServerFailure | null }

export interface SyncState {
  /** Changes that have yet to reach the server, apart from those that it has refused. */
  waiting: number
  refused: number
  lastSyncedAtMs: number | null
  lastRun: LastRun
}

export type ProgressEdit = 'moved' | 'finished' | 'hidden' | 'shown' | 'listened'

export type ChangeSubject =
  | { kind: 'progress'; ref: PlayableRef; edit: ProgressEdit }
  /** Many episodes, marked played or unplayed. */
  | { kind: 'marks'; count: number }
  | { kind: 'bookmark'; ref: PlayableRef; edit: 'added' | 'renamed' | 'deleted'; title: string }
  | { kind: 'playlist'; name: string; edit: 'created' | 'edited' | 'deleted' }
  | { kind: 'shared-state'; edit: 'changed' | 'stopped' }

/** Something done on this device that the server does not have yet. */
export interface UnsentChange {
  /** Stays the same while it waits. */
  id: string
  /** Differs once the listener has changed it further. */
  version: string
  subject: ChangeSubject
  send(connection: Connection): Promise<void>
  /** Goes back to what the server was last known to have. */
  discard(): void
}

export interface ListedChange extends Pick<UnsentChange, 'id' | 'subject'> {
  /** The server's answer to the last try. Null when it has given none. */
  failure: ServerFailure | null
  /** The server will not take it as things stand, as for a deleted item. */
  isRefused: boolean
}

/** One kind of data that is kept in step with the server. */
export interface SyncPart {
  /** In the order of sending. */
  unsent(accountId: string): UnsentChange[]
  /** Reads the server's side. Called at launch, on reconnecting and when the app comes to the front. */
  pull?(connection: Connection): Promise<void>
  /** Live events after which `pull` runs. */
  changedElsewhere?: string[]
  /** Narrows those down by what they carry. */
  concerns?(event: string, payload: unknown): boolean
  /** Ends every run that reached the server. */
  afterSending?(connection: Connection): Promise<void>
}

export interface Sync {
  state(accountId: string): ReadableAtom<SyncState>
  changes(accountId: string): ReadableAtom<readonly ListedChange[]>
  itemNames: ItemNames
  losses: Losses
  receipts: Receipts
  add(part: SyncPart): void
  /** Updates the list of changes without sending. */
  recount(accountId: string): void
  /** Call after changing a part's rows. Resolves when the run that covers the change is over; never rejects. */
  push(accountId: string): Promise<void>
  /** Pulls everything, then sends everything, refused or not. Never rejects. */
  refresh(accountId: string): Promise<void>
  discard(accountId: string, changeId: string): void
}
