import type { Playable } from '../model/item'
import { keyOf, type PlayableRef } from '../model/refs'
import type { AudioFailureReason } from '../ports/audio'
import type { PlaybackFailure, PlayerState } from './contract'
import type { Meter } from './listening-meter'
import type { Timelines } from './timelines'
import type { FileMemory } from './file-memory'
import type { Snapshot } from './undo-snapshot'

export interface PlayRequest {
  ref: PlayableRef
  /** Only at the screen can the listener be asked a question. */
  by: 'screen' | 'remote' | 'queue'
  fromSec?: number
}

/** The only record of whether sound is wanted. */
type Intent =
  /** `beforeJump` is set when Play was pressed on a place, such as a chapter or a bookmark. */
  | { kind: 'play'; by: PlayRequest['by']; beforeJump?: Snapshot; closingSkippedAtSec?: number }
  | { kind: 'paused' }
  | { kind: 'failed' }

export type Delivery = 'local' | 'direct' | 'transcode'

/** A run of files that can be played in one way. */
export interface SourcePlan {
  delivery: Delivery
  firstIndex: number
  lastIndex: number
}

/** `misplaced` is sound from another place than was asked for; `cut-short` is a file left before its end. */
export type PlaybackFault = AudioFailureReason | 'stalled' | 'misplaced' | 'cut-short'

/** The one step under way that waits for the server or the disk. */
export type Task =
  | { kind: 'opening'; plan: SourcePlan }
  | { kind: 'checking'; fault: PlaybackFault | 'outage' }
  /** Playback can go no further, unless the item has changed. `failure` is null at the end of the audio. */
  | { kind: 'confirming'; failure: PlaybackFailure | null }

export interface Recovery {
  /** The way of playing that was loaded last, and its failures in a row while the server was well. */
  delivery: Delivery | null
  strikes: number
  abandoned: readonly Delivery[]
  lastFault: { fault: PlaybackFault; atSec: number } | null
  outageSinceMs: number | null
  /** A file that stops early is really short only if it stops there again. */
  earlyEnd: { fileId: string; lengthSec: number } | null
}

/** The item as its download has it, and as the server last described it. */
export interface Versions {
  download: Playable | null
  server: Playable | null
  isDownloadChanged: boolean
}

export interface LoadedItem extends Timelines {
  versions: Versions
  memory: FileMemory
  /** On the real timeline. It may lie past the end, when audio has gone or is longer than stated. */
  positionSec: number
  positionAtMs: number
  /** Whether the listener picked this place among the present files, so that it may stand for their end. */
  isPlaceChosen: boolean
  speed: number
  intent: Intent
  /** When the engine was last told to play or pause, until a status shows that it has. */
  unconfirmedSinceMs: number | null
  /** Of the last load or seek. Null while the engine holds nothing of this item that matters. */
  cue: number | null
  /** What the engine can be trusted to hold. */
  loaded: SourcePlan | null
  /** The token or the address has changed since the load. */
  isRouteOutdated: boolean
  isSounding: boolean
  hasSounded: { ever: boolean; sinceLoad: boolean; sincePlay: boolean }
  meter: Meter
  task: Task | null
  recovery: Recovery
}

export interface UndoOffer {
  jump: { fromSec: number; toSec: number }
  /** The item of the jump, and then each one that the queue has started since. */
  snapshots: readonly Snapshot[]
  /** What was in the player. */
  before: { stated: Playable; wantedSound: boolean } | null
}

export interface PlaybackState {
  item: LoadedItem | null
  opening: PlayRequest | null
  question: Playable | null
  failure: { ref: PlayableRef; cause: PlaybackFailure } | null
  undo: UndoOffer | null
  /** Cues are never reused, so that a late event is known for what it is. */
  lastCue: number
  /** Counts what the listener has asked for, so that Up Next can tell when they have taken over. */
  commands: number
}

export const IDLE: PlaybackState = {
  item: null,
  opening: null,
  question: null,
  failure: null,
  undo: null,
  lastCue: 0,
  commands: 0,
}

export const NO_RECOVERY: Recovery = {
  delivery: null,
  strikes: 0,
  abandoned: [],
  lastFault: null,
  outageSinceMs: null,
  earlyEnd: null,
}

export const holds = (item: LoadedItem | null, ref: PlayableRef): item is LoadedItem =>
  item !== null && keyOf(item.stated.ref) === keyOf(ref)

export const isPlayIntended = (item: LoadedItem | null) => item?.intent.kind === 'play'

export function phaseOf(item: LoadedItem | null): PlayerState['phase'] {
  if (!item) return 'idle'
  if (item.intent.kind !== 'play') return item.intent.kind
  return item.isSounding ? 'playing' : 'waiting'
}
