import type { ReadableAtom } from 'nanostores'
import type { ServerFailure } from '../api/errors'
import type { Playable } from '../model/item'
import type { ItemRef, PlayableRef } from '../model/refs'

export interface PlayerState {
  /** Null when nothing is loaded. */
  playable: Playable | null
  /** `waiting` wants sound and has none yet. */
  phase: 'idle' | 'waiting' | 'playing' | 'paused' | 'failed'
}

export type PlaybackFailure =
  | { kind: 'not-downloaded' }
  /** The server no longer has the item, or has no audio for it. */
  | { kind: 'no-audio' }
  /** Neither this device nor the server's transcode could make sound of it. */
  | { kind: 'unplayable' }
  | { kind: 'server'; failure: ServerFailure }

export interface Player {
  /** Does not change with the position. */
  state: ReadableAtom<PlayerState>
  /** Seconds from the start of the loaded item. Only what shows the position subscribes to it. */
  positionSec: ReadableAtom<number>
  /** The item that Play was pressed for, while its details are on their way. */
  opening: ReadableAtom<PlayableRef | null>
  /** The item that waits for the listener to choose between two places. */
  question: ReadableAtom<Playable | null>
  failure: ReadableAtom<{ ref: PlayableRef; cause: PlaybackFailure } | null>
  /** The last large jump, for as long as it can be undone. */
  undoable: ReadableAtom<{ fromSec: number; toSec: number } | null>
  speed: ReadableAtom<number>
  /** Loads the item if need be, and plays from its saved place or from `fromSec`. Never rejects. */
  play(ref: PlayableRef, options?: { fromSec?: number }): Promise<void>
  /** Says that the listener is looking at an item and may well play it. */
  prepare(ref: PlayableRef): void
  /** Whether the loaded item's stream is open, so that what it has buffered can play without the server. */
  holdsSound(): boolean
  resume(): void
  pause(): void
  toggle(): void
  seek(positionSec: number): void
  skipBack(): void
  skipForward(): void
  previousChapter(): void
  nextChapter(): void
  /** Remembered for the loaded book or show. */
  setSpeed(speed: number): void
  speedOf(ref: ItemRef): number
  undoJump(): void
  dismissQuestion(): void
  close(): void
}

export function wantsSound({ phase }: PlayerState): boolean {
  return phase === 'playing' || phase === 'waiting'
}

export interface UpNext {
  /** The active account's queue. */
  entries: ReadableAtom<readonly { ref: PlayableRef }[]>
  playNext(refs: PlayableRef[]): void
  add(refs: PlayableRef[]): void
  move(ref: PlayableRef, toIndex: number): void
  remove(ref: PlayableRef): void
  clear(): void
}
