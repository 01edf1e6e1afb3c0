import type { ReadableAtom } from 'nanostores'
import type { Progress } from '../model/progress'
import type { PlayableRef } from '../model/refs'
import type { Unsubscribe } from '../async/emitter'
import type { Rows } from '../store/table'
import type { HandOff } from './hand-off/contract'

export const HISTORY_KINDS = [
  'paused',
  'jumped',
  'replaced',
  'elsewhere',
  /** Marked by the listener. */
  'finished',
  'unfinished',
  /** Heard to the true end. */
  'ended',
  /** Playing or seeking cleared the mark. */
  'reopened',
] as const
export type HistoryKind = (typeof HISTORY_KINDS)[number]

/** Whether a write came through a recorder, or from anywhere else: a mark, a choice, another device. */
export type Origin = 'player' | 'outside'

export interface PlaceChange {
  before: Progress | undefined
  after: Progress
  origin: Origin
}

/** What Undo puts back. */
export type ProgressSnapshot = Pick<
  Progress,
  'positionSec' | 'durationSec' | 'finishedAtMs' | 'finishedFromSec' | 'hidden'
> & { updatedAtMs: number | null }

export interface HistoryEntry {
  kind: HistoryKind
  /** The place to go back to: for a jump, where it began. */
  positionSec: number
  toSec: number | null
  atMs: number
  /** The other device that has a part in it, once that is known. */
  deviceName?: string
}

/** Writes what the player does with one item. It decides when to save and when to wake the sync. */
export interface Recorder {
  /** Play was pressed. It records nothing, but asks the server whether another device has gone further. */
  started(): void
  /** Audio was heard up to here. `listenedSec` is the real time spent playing since the last call. */
  advanced(positionSec: number, listenedSec: number): void
  /** The listener chose a place. A rewind that the app makes by itself is not reported. */
  moved(toSec: number): void
  /** Playback paused or the item is being unloaded. It records nothing unless something was heard. */
  stopped(): void
  /** A mark or another device's place has stopped the sound, and stands as it is. */
  interrupted(): void
  /** The true end was reached. */
  ended(): void
  /** The item has turned out to have another length. `statedSec` is the server's word for the files being played. */
  resized(durationSec: number, statedSec: number): void
  /** The listener took back what was done since the snapshot. */
  restored(snapshot: ProgressSnapshot): void
}

export interface ProgressCarrier {
  /** Moves the place, mark, history and unsent listening time. A newer place in `to` stands. */
  carryOver(from: PlayableRef, to: PlayableRef, durationSec: number): void
  /** After `carryOver`, for the last moment that the player records on letting go of the old item. */
  leaveBehind(from: PlayableRef, to: PlayableRef): void
  /** Whether the server's record went with its item, so that the place is on this device alone. */
  isOnlyHere(ref: PlayableRef): boolean
  /** Sends such a place, dated as it was. */
  sendAgain(ref: PlayableRef): void
}

export interface Marks {
  markFinished(ref: PlayableRef, durationSec: number): void
  markUnfinished(ref: PlayableRef): void
  /** Marks those that do not show as finished, and counts them. `undo` leaves alone what has changed since. */
  markAllFinished(
    accountId: string,
    entries: readonly { ref: PlayableRef; durationSec: number }[],
  ): { count: number; undo(): void }
}

/** The only writer of positions and listening time. */
export interface ProgressService extends ProgressCarrier, Marks {
  /** By `keyOf(ref)`. The playing row changes every second. */
  rows: Rows<Progress>
  /** Counts the changes that can alter a list: status, order and hiding, but not a position tick. */
  listVersion: ReadableAtom<number>
  /** By `keyOf(ref)`, newest first. */
  history: Rows<{ entries: HistoryEntry[] }>
  /** Reports each change of a place or a mark, and each new conflict, once it has been saved. */
  onPlaceChanged(listener: (change: PlaceChange) => void): Unsubscribe
  handOff: HandOff
  record(ref: PlayableRef, durationSec: number): Recorder
  /** Asks the server whether another device has moved this item. */
  check(ref: PlayableRef): void
  /** Whether a position, mark or listening time for it has yet to reach the server. */
  hasUnsent(ref: PlayableRef): boolean
  setHidden(ref: PlayableRef, hidden: boolean): void
  /**
   * Settles a conflict; the other place stays in the history. While the other device's place is the newer one
   * and unsettled, what is heard here does not replace it.
   */
  choose(ref: PlayableRef, side: 'here' | 'there'): void
}
