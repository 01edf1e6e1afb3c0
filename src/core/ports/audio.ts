import type { Unsubscribe } from '../async/emitter'
import type { MediaSource } from './network'

/** The type of the server's transcode, which is one source for the whole item. */
export const HLS_MIME_TYPE = 'application/vnd.apple.mpegurl'

export interface AudioSource extends MediaSource {
  mimeType: string
  /** What the server states. It may be wrong either way, so it never clamps or ends anything. */
  durationSec: number
  /** For a transcode: where each of the item's files starts. Its places are then in the item's own time. */
  fileStartsSec?: number[]
}

export interface AudioPlace {
  index: number
  offsetSec: number
}

export interface NowPlaying {
  title: string
  byline: string
  chapterTitle: string | null
  artwork: MediaSource | null
  skipBackSec: number
  skipForwardSec: number
  /** What the scrubber spans. The open source starts at `sourceStartSec` of it, often before it. */
  span: { lengthSec: number; sourceStartSec: number }
}

export interface SoundEffects {
  /** Makes quiet speech louder, without clipping. */
  voiceBoost: boolean
  /** The engine's clock then leaps or runs ahead in a pause, but only once it has sounded at the asked place. */
  shortSilences: boolean
}

export const NO_EFFECTS: SoundEffects = { voiceBoost: false, shortSilences: false }
/** A longer leap of the engine's clock is taken for a fault. */
export const LONGEST_SKIPPED_SILENCE_SEC = 30

export type AudioPhase = 'waiting' | 'playing' | 'paused' | 'ended'

export type RemoteCommand =
  | { name: 'play' | 'pause' | 'skip-back' | 'skip-forward' | 'previous' | 'next' }
  /** A call has come or the headphones have gone: unlike `pause`, it is no press of a button. */
  | { name: 'interrupt' }
  | { name: 'seek'; to: AudioPlace }
  | { name: 'seek-in-span'; offsetSec: number }

/** `seek`: the engine cannot reach the asked place in this source, and has fallen silent. */
export type AudioFailureReason = 'network' | 'decode' | 'seek' | 'unknown'

export type AudioEvent =
  /**
   * At least twice a second while sound is wanted, waiting included, and on every change. `cue` is that of the
   * last load or seek. Until that has landed the place is the asked one, and the phase is never `playing`. From
   * then on `offsetSec` is the engine's own clock, which may pass the stated length. A call, another app or an
   * unplugged cable shows as `paused`, and a start that the system made by itself as `playing`. `ended` is the
   * end of the last source only.
   */
  | ({ type: 'status'; cue: number; phase: AudioPhase } & AudioPlace)
  /**
   * The engine reached the end of a source, which was this long. It comes before any status of the next source,
   * and before `ended`. A place past the true end gives it too, with a length below that place.
   */
  | { type: 'source-ended'; cue: number; index: number; lengthSec: number }
  /** Statuses go on afterwards, as `waiting`: they are the only clock that a locked phone has. */
  | { type: 'failed'; cue: number; reason: AudioFailureReason; detail: string }
  /** From the lock screen, a headset or a media key. The core carries it out. */
  | { type: 'command'; command: RemoteCommand }

/** Plays a list of files in order. It keeps the next one ready, and moves on to it by itself. */
export interface Audio {
  canDecode(mimeType: string, codec: string | null): boolean
  /** Opens a file ahead and in silence, in case the next load starts there. What is playing goes on. */
  prepare?(source: AudioSource, offsetSec: number): void
  load(cue: number, sources: AudioSource[], from: AudioPlace, playing: boolean): void
  seek(cue: number, to: AudioPlace): void
  play(): void
  pause(): void
  /** Rate and volume outlast a load. */
  setRate(rate: number): void
  setVolume(volume: number): void
  /** They outlast a load too. Absent where the platform has none. */
  setEffects?(effects: SoundEffects): void
  setNowPlaying(nowPlaying: NowPlaying): void
  /** Lets go of the files and the lock screen. */
  unload(): void
  listen(listener: (event: AudioEvent) => void): Unsubscribe
}
