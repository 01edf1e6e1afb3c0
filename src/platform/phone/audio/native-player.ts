import type { AudioPlaylist } from 'expo-audio'
import { Platform } from 'react-native'
import type { AudioPhase, Clock, SoundEffects } from '@/core/ports'
import { type NativeStatus, phaseOf } from './native-status'
import { SourceWindow } from './source-window'

/** iOS may take a moment to show that it has started or stopped. */
const OBEY_MS = 500
/** Android's enhancer adds a fixed gain, and compresses what would then clip. */
const BOOST_MILLIBELS = 1200

/** Our patch adds this on Android. */
interface WithEffects {
  setEffects(gainMillibels: number, skipsSilence: boolean): void
}

/** Starts and stops the playlist, and notices when the system does. */
export class NativePlayer {
  readonly onIos = Platform.OS === 'ios'
  /** The last word from the core or the system. */
  intent: 'play' | 'pause' = 'pause'
  rate = 1
  skipsSilence = false
  readonly window: SourceWindow
  private toldAtMs = -Infinity

  constructor(
    readonly playlist: AudioPlaylist,
    readonly clock: Clock,
  ) {
    this.window = new SourceWindow(playlist)
  }

  /** Its index counts in the whole list of sources. */
  status(): NativeStatus {
    const status = this.playlist.currentStatus
    return { ...status, currentIndex: this.window.startIndex + status.currentIndex }
  }

  tell(action: 'play' | 'pause'): void {
    this.toldAtMs = this.clock.monotonicMs()
    this.playlist[action]()
  }

  playIfAsked(): void {
    if (this.intent === 'play') this.tell('play')
  }

  setRate(rate: number): void {
    this.playlist.playbackRate = this.rate = rate
  }

  setEffects({ voiceBoost, shortSilences }: SoundEffects): void {
    const playlist = this.playlist as AudioPlaylist & WithEffects
    this.skipsSilence = shortSilences
    playlist.setEffects(voiceBoost ? BOOST_MILLIBELS : 0, shortSilences)
  }

  /** Pausing would stop Android's statuses, and with them the core on a locked phone. An empty list does not. */
  silence(): void {
    if (this.onIos) return this.tell('pause')
    if (!this.status().playing) return
    this.window.clear()
    this.playIfAsked()
  }

  silentPhase(): AudioPhase {
    return this.intent === 'play' ? 'waiting' : 'paused'
  }

  /** Takes a start or a stop that nobody here asked for as the new intent. */
  followPhase(status: NativeStatus): AudioPhase {
    const phase = phaseOf(status, this.intent)
    const shownIntent = phase === 'paused' ? 'pause' : 'play'
    if (shownIntent !== this.intent && this.mayLag()) return this.silentPhase()
    this.intent = shownIntent
    // iOS ignores a change of rate while it waits for data.
    if (phase === 'playing' && Math.abs(status.playbackRate - this.rate) > 0.01) this.setRate(this.rate)
    return phase
  }

  /** Play on Android's lock screen would start the last file again. */
  holdAtEnd({ playing, playWhenReady }: NativeStatus): void {
    if (!this.onIos && (playing || (playWhenReady && this.intent === 'pause'))) this.tell('pause')
  }

  /** Play on the lock screen makes Android try a failed file again. iOS would play the one after it. */
  hasRestarted(status: NativeStatus): boolean {
    if (status.playWhenReady !== undefined) this.intent = status.playWhenReady ? 'play' : 'pause'
    if (phaseOf(status, this.intent) !== 'playing' || this.mayLag()) return false
    this.intent = 'play'
    if (this.onIos) this.tell('pause')
    return !this.onIos
  }

  private mayLag(): boolean {
    return this.onIos && this.clock.monotonicMs() - this.toldAtMs < OBEY_MS
  }
}
