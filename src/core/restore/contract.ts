import type { ReadableAtom } from 'nanostores'
import type { PlayableRef } from '../model/refs'

export interface Described {
  title: string
  byline: string
  durationSec: number
}

export type RestoreQuestion = { accountId: string } & (
  | /** The server lacks things that this device has, and nothing shows whether that was meant. */
    { kind: 'lost'; places: PlayableRef[]; bookmarkCount: number; playlistNames: string[] }
    /** Items have left the library, and others may be the same. */
  | { kind: 'moved'; pairs: { from: Described; to: Described }[] }
  /** This account has taken the place of another, as after a reinstall. */
  | { kind: 'replaced'; previousUsername: string }
  /** Some of what was to be carried over from that account has no match, and stays with it. */
  | { kind: 'unmatched'; previousLabel: string; count: number }
)

/** Puts back what the server has lost, and carries what the listener has in an item over to its new id. */
export interface Restore {
  /** The active account's. Nothing that it names is erased while it is open, and it outlasts a restart. */
  question: ReadableAtom<RestoreQuestion | null>
  /** Yes puts back or carries over; no lets the server's state stand. It works offline. */
  answer(question: RestoreQuestion, isYes: boolean): void
}
