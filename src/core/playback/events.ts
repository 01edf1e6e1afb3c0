import type { Playable } from '../model/item'
import type { Progress } from '../model/progress'
import type { PlayableRef } from '../model/refs'
import type { AudioEvent, AudioPlace, AudioSource, Device } from '../ports'
import type { SettingValues } from '../settings/settings'
import type { PlaybackFailure } from './contract'
import type { Skips } from './episode-skips'
import type { FileMemory } from './file-memory'
import type { Snapshot } from './undo-snapshot'
import type { Delivery, PlayRequest, SourcePlan, Versions } from './state'

export interface FoundItem {
  playable: Playable
  versions: Versions
  memory: FileMemory
  speed: number
}

export type JumpTarget =
  | { kind: 'position'; positionSec: number }
  | { kind: 'in-span'; offsetSec: number }
  | { kind: 'engine-place'; place: AudioPlace }
  | { kind: 'skip-back' | 'skip-forward' | 'previous-chapter' | 'next-chapter' }

export type PlaybackEvent =
  | { type: 'play-requested'; request: PlayRequest }
  | { type: 'pause-requested'; atSec?: number }
  /** The engine is about to play samples, so it no longer holds the loaded item. */
  | { type: 'engine-lent' }
  | { type: 'jump-requested'; target: JumpTarget }
  | { type: 'undo-requested' | 'undo-expired' | 'question-dismissed' | 'opening-cancelled' | 'closed' }
  | { type: 'speed-changed'; speed: number }
  | { type: 'item-found'; request: PlayRequest; found: FoundItem }
  | { type: 'item-not-found'; request: PlayRequest; cause: PlaybackFailure }
  /** It takes its place in the player as it was, without a press of Play. */
  | { type: 'item-restored'; found: FoundItem; wantsSound: boolean }
  | { type: 'item-described'; versions: Versions }
  | { type: 'item-confirmed' }
  /** By anything but the player. */
  | { type: 'progress-changed'; before: Progress | undefined }
  | { type: 'engine-reported'; report: Exclude<AudioEvent, { type: 'command' }> }
  | { type: 'sources-opened'; sources: AudioSource[] }
  /** The engine holds a token for a plain-http address, where a stranger may answer on this network. */
  | { type: 'network-changed'; harmless: AudioSource[] }
  | { type: 'sources-unavailable'; cause: PlaybackFailure; mayPass: boolean }
  | { type: 'sources-checked' | 'route-changed' | 'server-returned' | 'silence-lasted' }

/** The world at the moment of an event, as it concerns the item of that event. */
export interface Facts {
  nowMs: number
  serverNowMs: number
  row: Progress | undefined
  queueIndex: number
  isPlayingElsewhere: boolean
  isOnline: boolean
  hasNetwork: boolean
  inForeground: boolean
  settings: SettingValues
  skips: Skips
  shortensSilences: boolean
  platform: Device['platform']
  canDecode(mimeType: string, codec: string | null): boolean
}

/** What the sleep timer and Up Next follow. */
export type Notice =
  | { type: 'heard'; listenedSec: number }
  | { type: 'silence-skipped'; ref: PlayableRef; savedSec: number }
  /** The position or the timeline changed other than by playing. */
  | { type: 'placed' }
  | { type: 'loaded'; snapshot: Snapshot; byQueue: boolean }
  | { type: 'ended'; ref: PlayableRef }

type EngineEffect =
  | {
      type: 'load-audio'
      cue: number
      sources: AudioSource[]
      from: AudioPlace
      speed: number
      playing: boolean
    }
  | { type: 'seek-audio'; cue: number; to: AudioPlace }
  | { type: 'set-rate'; speed: number }
  | { type: 'play-audio' | 'pause-audio' | 'unload-audio' }

export interface Lengths {
  wholeSec: number
  statedSec: number
}

/** In saved seconds. */
type RecordEffect =
  | { type: 'record-start' | 'record-stop' | 'record-interruption' | 'accept-other-place' }
  | { type: 'record-heard'; savedSec: number; listenedSec: number; lengths: Lengths }
  | { type: 'record-move'; savedSec: number; lengths: Lengths }
  | { type: 'record-end'; lengths: Lengths }
  | { type: 'remember-files'; memory: FileMemory }

export type SourceEffect =
  | { type: 'open-sources'; plan: SourcePlan; stated: Playable; real: Playable }
  | { type: 'check-sources'; delivery: Delivery | null; delayMs: number; isRepeated: boolean }
  | { type: 'announce-listening'; delivery: Delivery }
  | { type: 'confirm-item' | 'refresh-item' | 'cancel-task' | 'close-stream' }

export type ItemEffect = RecordEffect | SourceEffect

export type Effect =
  | EngineEffect
  | ItemEffect
  | { type: 'find-item'; request: PlayRequest }
  /** Ends in `item-found`. */
  | { type: 'take-over'; request: PlayRequest; playable: Playable }
  | { type: 'attach-item'; found: FoundItem }
  | { type: 'detach-item' }
  | { type: 'save-last-item'; playable: Playable }
  | { type: 'restore-item'; playable: Playable; wantsSound: boolean }
  | { type: 'restore-snapshots'; snapshots: readonly Snapshot[] }
  | { type: 'forget-last-item'; accountId: string }
  | { type: 'dequeue'; ref: PlayableRef }
  /** A null delay only cancels. */
  | { type: 'set-timer'; event: 'silence-lasted' | 'undo-expired'; delayMs: number | null }
  | { type: 'notify'; notice: Notice }
  | { type: 'log'; message: string }
