import type { AudioFile } from '../audio-file'
import type { LookAhead, Silence } from './look-ahead'

/** Played at the usual speed on each side of a silence, where words fade in and out. */
const MARGIN_SEC = 0.1
/** The speed falls as the end comes near, so that a busy page may be this late without harm. */
const LATENESS_SEC = 0.1
const FASTEST_RATE = 5
const SAME_SILENCE_WITHIN_SEC = 0.25
const DRIFT_WEIGHT = 0.3

/** Plays one file faster through each silence that the look-ahead has found, and that is heard here too. */
export class SilenceShortener {
  private silentSinceSec = 0
  private lastSilentSec = 0
  private silence: Silence | undefined
  private isHurrying = false
  private mayHurryFromSec = 0
  /** Each change of speed moves an element's clock a little against its sound, and so against the look-ahead. */
  private driftSec = 0
  private readonly released = new AbortController()

  constructor(
    private readonly file: AudioFile,
    private readonly lookAhead: LookAhead,
  ) {
    file.element.addEventListener('seeking', () => this.forget(), this.released)
  }

  /** Takes what was heard since the last call, and gives the rate to play at. */
  rateAfter(reading: 'silence' | 'sound', speed: number): number {
    const { file, lookAhead } = this
    if (!file.isSounding()) {
      lookAhead.pause()
      return speed
    }
    const atSec = file.offsetSec()
    lookAhead.keepAheadOf(atSec, speed)
    if (reading === 'sound') this.soundAt(atSec)
    const rate = reading === 'silence' ? this.rateInSilence(atSec) : 0
    this.isHurrying = rate > speed
    return Math.max(rate, speed)
  }

  release(): void {
    this.released.abort()
    this.lookAhead.release()
  }

  private soundAt(atSec: number) {
    this.silence = undefined
    this.silentSinceSec = atSec
    if (!this.isHurrying) return
    // Something was hurried over, so it is played again.
    this.mayHurryFromSec = atSec
    this.file.seek(Math.max(this.lastSilentSec - MARGIN_SEC, 0))
  }

  private rateInSilence(atSec: number): number {
    this.lastSilentSec = atSec
    if (atSec < this.silentSinceSec + MARGIN_SEC || atSec < this.mayHurryFromSec) return 0
    if (!this.silence) {
      this.silence = this.lookAhead.silenceStartingNear(
        this.silentSinceSec - this.driftSec,
        SAME_SILENCE_WITHIN_SEC,
      )
      if (!this.silence) return 0
      this.driftSec += (this.silentSinceSec - this.silence.fromSec - this.driftSec) * DRIFT_WEIGHT
    }
    const leftSec = this.silence.toSec + this.driftSec - MARGIN_SEC - atSec
    return Math.min(Math.floor(leftSec / LATENESS_SEC), FASTEST_RATE)
  }

  /** A seek sets the clock right again. */
  private forget() {
    const atSec = this.file.element.currentTime
    if (atSec < this.lastSilentSec - 1) this.mayHurryFromSec = 0
    this.silence = undefined
    this.isHurrying = false
    this.silentSinceSec = atSec
    this.driftSec = 0
  }
}
