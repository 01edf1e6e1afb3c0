import type { ReadableAtom } from 'nanostores'
import type { ServerFailure } from '../api/errors'
import type { Playable } from '../model/item'
import type { ItemRef, PlayableRef } from '../model/refs'
import type { RemoteCommand } from '../ports'

export interface PlayerState {
  /** Null when nothing is loaded. Its lengths and chapters follow what the files have turned out to be. */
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
  /** No source can start at the place: a proxy drops byte ranges, or the file cannot be sought in. */
  | { kind: 'cannot-seek' }
  /** One file of a book of mixed formats, which this device cannot decode and the server cannot transcode. */
  | { kind: 'format'; fileNumber: number; nextFileSec: number | null }
  | { kind: 'ends-before-place' }
  /** The book has lost files since this device played it, so the end of what is left is not its end. */
  | { kind: 'audio-missing' }
  /** The download has ended, the server has more, and it cannot be reached. */
  | { kind: 'download-outdated' }
  | { kind: 'server'; failure: ServerFailure }

/**
 * A file may be longer or shorter than the server states. `positionSec`, `seek` and `state` count in real lengths.
 * Saved places (progress, History, bookmarks, `fromSec`) count in stated ones, which every device shares.
 */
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
  /** The last large jump, or one that cleared a mark, for as long as it can be undone. */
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
  savedSecOf(positionSec: number): number
  positionSecOf(savedSec: number): number
  skipBack(): void
  skipForward(): void
  previousChapter(): void
  nextChapter(): void
  /** Remembered for the loaded book or show. */
  setSpeed(speed: number): void
  speedOf(ref: ItemRef): number
  /** How long the rest of it takes at that speed. */
  listenSecOf(ref: PlayableRef, durationSec: number): number
  /** Restores the place, the mark, the queue and what was playing. */
  undoJump(): void
  dismissQuestion(): void
  close(): void
}

/** For controls that are not the phone's screen, where nobody can be asked a question. */
export interface Remote {
  obey(command: RemoteCommand): void
  /** Resolves with null once there is sound, or the listener has taken over. */
  play(ref: PlayableRef): Promise<PlaybackFailure | null>
}

export function wantsSound({ phase }: PlayerState): boolean {
  return phase === 'playing' || phase === 'waiting'
}
