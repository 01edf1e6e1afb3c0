import type { ReadableAtom } from 'nanostores'
import type { Playable } from '../model/item'
import type { PlayableRef } from '../model/refs'

export interface PlayerState {
  /** Null when nothing is loaded. */
  playable: Playable | null
  /** `waiting` wants sound and has none yet. */
  phase: 'idle' | 'waiting' | 'playing' | 'paused' | 'failed'
}

export interface Player {
  /** Does not change with the position. */
  state: ReadableAtom<PlayerState>
  /** Seconds from the start of the loaded item. Only what shows the position subscribes to it. */
  positionSec: ReadableAtom<number>
  /** Loads the item if need be, and plays from its saved place or from `fromSec`. Never rejects. */
  play(ref: PlayableRef, options?: { fromSec?: number }): Promise<void>
  /** Says that the listener is looking at an item and may well play it. */
  prepare(ref: PlayableRef): void
  resume(): void
  pause(): void
  toggle(): void
  seek(positionSec: number): void
  skipBack(): void
  skipForward(): void
  previousChapter(): void
  nextChapter(): void
  close(): void
}

export interface UpNext {
  /** The active account's queue. */
  entries: ReadableAtom<readonly { ref: PlayableRef }[]>
  playNext(refs: PlayableRef[]): void
  add(refs: PlayableRef[]): void
  remove(ref: PlayableRef): void
}
