import { Platform } from 'react-native'
import { readMedia } from './media'

const BUFFER_SEC = 20
export const onIos = () => Platform.OS === 'ios'

/** ExoPlayer or AVQueuePlayer. Where their documents leave a choice, it does what is worse for the app. */
export class PlayerEngine {
  sources = []
  index = 0
  timeSec = 0
  durationSec = 0
  /** `idle` is after an error on Android, and an empty queue on iOS. */
  state: 'idle' | 'buffering' | 'ready' | 'ended' = 'idle'
  playWhenReady = false
  rate = 1
  soundedSec = 0
  bufferedToSec = 0
  reading = null
  /** False as for a file without an index, or a server without ranges. */
  canSeek = true
  skipsSilence = false
  /** In every file, each from and to a second. */
  silences: [number, number][] = []

  constructor(public changed: (extra?: object) => void) {}

  get sounding() {
    return this.playWhenReady && this.state === 'ready'
  }

  open(index: number) {
    Object.assign(this, { index, durationSec: 0 })
    this.moveTo(0)
  }

  /** Android shows the asked time until it has read the file. iOS has read it already. */
  seek(timeSec: number) {
    this.moveTo(onIos() ? this.reachable(timeSec) : timeSec)
  }

  reachable(timeSec: number) {
    return this.canSeek ? Math.min(timeSec, this.durationSec) : 0
  }

  moveTo(timeSec: number) {
    Object.assign(this, { timeSec, bufferedToSec: timeSec, state: 'buffering' })
    this.read()
    this.changed()
  }

  read() {
    const reading = (this.reading = { error: null })
    const fromSec = this.bufferedToSec
    readMedia(this.sources[this.index], fromSec).then(
      (durationSec) => {
        if (this.reading !== reading) return
        Object.assign(this, { durationSec, bufferedToSec: fromSec + BUFFER_SEC, reading: null })
        if (this.state !== 'buffering') return
        this.state = 'ready'
        this.timeSec = this.reachable(this.timeSec)
        this.changed()
      },
      (error) => {
        reading.error = error
        if (this.reading === reading && this.state === 'buffering') this.starve()
      },
    )
  }

  starve() {
    this.state = 'buffering'
    const error = this.reading?.error
    if (error && !onIos()) {
      this.stop('idle', { error: { message: error.message, code: error.code } })
    } else if (error && this.durationSec === 0) {
      if (this.index + 1 < this.sources.length) this.open(this.index + 1)
      else this.stop('idle')
    } else this.changed()
  }

  stop(state: 'idle' | 'ended', extra?: object) {
    Object.assign(this, { state, reading: null })
    if (onIos()) Object.assign(this, { state: 'idle', timeSec: 0, durationSec: 0, playWhenReady: false })
    this.changed(extra)
  }

  advance(elapsedMs: number) {
    if (!this.sounding) return
    this.soundedSec += elapsedMs / 1000
    this.timeSec = Math.min(this.timeSec + (elapsedMs / 1000) * this.rate, this.bufferedToSec)
    const silence = this.silences.find(([from, to]) => from <= this.timeSec && this.timeSec < to)
    if (silence && this.skipsSilence) this.timeSec = Math.min(silence[1], this.bufferedToSec)
    if (this.timeSec >= this.durationSec) {
      const overSec = this.timeSec - this.durationSec
      this.timeSec = this.durationSec
      if (this.index + 1 === this.sources.length)
        return this.stop('ended', { didJustFinish: true, playing: false })
      this.open(this.index + 1)
      this.timeSec = Math.min(overSec, 1)
    } else if (this.timeSec === this.bufferedToSec) this.starve()
    else if (!this.reading && this.bufferedToSec - this.timeSec < BUFFER_SEC / 2) this.read()
  }
}
