import type { AudioFailureReason, AudioPhase, AudioPlace, AudioSource } from '../../src/core/ports'
import { type OpenedSource, openLocal, openRemote, type SourceAccess } from './audio-sources'
import type { defaultTraits } from './audio-traits'

/** An unbroken stretch of sound, in one source's own time. */
export interface HeardSpan {
  source: AudioSource
  index: number
  fromSec: number
  toSec: number
  isMuted: boolean
}

interface PlayheadListeners {
  onFailed(reason: AudioFailureReason): void
  onSourceEnded(index: number, lengthSec: number): void
  /** A reply is about to change the buffer, so the time until now must be played first. */
  beforeReply(): void
  /** A reply has come while there was nothing left to play. */
  onWaitOver(): void
}

/** Where the fake engine is in its sources, and how much of them it has buffered. It knows no clock. */
export class Playhead {
  readonly heard: HeardSpan[] = []
  isMuted = false
  sources: AudioSource[] = []
  index = 0
  offsetSec = 0
  isWanted = false
  skipsSilence = false
  private lengthSec = Infinity
  private bufferedToSec = 0
  private request: object | null = null
  private isLanding = false
  private isBroken = false
  private hasEnded = false

  constructor(
    private readonly traits: ReturnType<typeof defaultTraits>,
    private readonly access: SourceAccess,
    private readonly listeners: PlayheadListeners,
  ) {}

  get source() {
    return this.sources[this.index]
  }

  phase(): AudioPhase {
    if (this.hasEnded) return 'ended'
    if (!this.isWanted || this.sources.length === 0) return 'paused'
    return this.offsetSec < this.bufferedToSec ? 'playing' : 'waiting'
  }

  load(sources: AudioSource[], from: AudioPlace, isWanted: boolean) {
    Object.assign(this, { sources, isWanted, isBroken: false })
    this.moveTo(from)
  }

  unload() {
    Object.assign(this, { sources: [], isWanted: false, hasEnded: false, request: null })
  }

  seek(to: AudioPlace) {
    const outcome = this.sources[to.index] && this.traits.seekOutcome(this.sources[to.index])
    const isOpen = to.index === this.index && !this.isLanding && !this.isBroken
    const isBuffered = to.offsetSec < this.bufferedToSec && to.offsetSec > this.offsetSec - 60
    this.hasEnded = this.isBroken = false
    if (isOpen && outcome === 'ignored') return
    if (isOpen && isBuffered && outcome === 'lands') this.offsetSec = to.offsetSec
    else this.moveTo(to)
  }

  leaveSource() {
    if (this.index < this.sources.length - 1) this.moveTo({ index: this.index + 1, offsetSec: 0 })
    else this.hasEnded = true
  }

  /** Plays up to this much audio, and returns how much there was. */
  advance(bySec: number): number {
    let soundedSec = 0
    while (this.phase() === 'playing') {
      const { offsetSec, source } = this
      const endSec = Math.min(
        this.lengthSec,
        Math.max(offsetSec, this.traits.endsEarlyAtSec(source, offsetSec)),
      )
      const stepSec = Math.min(bySec - soundedSec, Math.min(this.bufferedToSec, endSec) - offsetSec)
      if (stepSec > 0) this.sound(stepSec)
      soundedSec += Math.max(stepSec, 0)
      if (stepSec > 0 && this.skipsSilence) this.leapSilence(endSec)
      if (this.offsetSec < endSec - 1e-6) break
      this.offsetSec = endSec
      this.listeners.onSourceEnded(this.index, endSec)
      this.leaveSource()
      this.fill()
    }
    return soundedSec
  }

  fill() {
    const { source, traits, access, bufferedToSec, offsetSec } = this
    if (!source || this.isBroken || this.request || bufferedToSec - offsetSec > traits.bufferSec / 2) return
    if (traits.failsToDecode(source)) return this.breakDown('decode')
    if (!access.fetch || !source.uri.startsWith('http'))
      return this.receive(openLocal(source, access), Infinity)
    if (bufferedToSec >= this.lengthSec && bufferedToSec > offsetSec) return
    const mine = (this.request = {})
    void openRemote(source, bufferedToSec, access)
      .catch(() => null)
      .then((opened) => {
        if (this.request === mine) this.listeners.beforeReply()
        if (this.request !== mine) return
        this.request = null
        const isStarved = this.offsetSec >= this.bufferedToSec
        if (opened) this.receive(opened, traits.bufferSec)
        else if (isStarved) this.breakDown('network')
        if (isStarved) this.listeners.onWaitOver()
      })
  }

  private moveTo({ index, offsetSec }: AudioPlace) {
    Object.assign(this, { index, offsetSec, bufferedToSec: offsetSec, lengthSec: Infinity })
    Object.assign(this, { request: null, hasEnded: false, isLanding: true })
  }

  private sound(stepSec: number) {
    const { source, index, offsetSec } = this
    const last = this.heard.at(-1)
    const { isMuted } = this
    if (last?.source === source && last.toSec === offsetSec && last.isMuted === isMuted) last.toSec += stepSec
    else this.heard.push({ source, index, fromSec: offsetSec, toSec: offsetSec + stepSec, isMuted })
    this.offsetSec += stepSec
  }

  private leapSilence(endSec: number) {
    const { offsetSec } = this
    const silence = this.traits
      .silences(this.source)
      .find(([from, to]) => from <= offsetSec && offsetSec < to)
    if (!silence) return
    this.sound(Math.min(silence[1], endSec) - offsetSec)
    this.bufferedToSec = Math.max(this.bufferedToSec, this.offsetSec + 1)
  }

  private receive(opened: OpenedSource, aheadSec: number) {
    const outcome = opened.isSeekable ? this.traits.seekOutcome(this.source) : 'refused'
    const hasMissed = this.isLanding && this.offsetSec > 0 && outcome !== 'lands'
    this.isLanding = false
    if (hasMissed && outcome === 'refused') return this.breakDown('seek')
    if (hasMissed) this.offsetSec = this.bufferedToSec = 0
    this.lengthSec = opened.lengthSec
    this.bufferedToSec += aheadSec
  }

  private breakDown(reason: AudioFailureReason) {
    this.isBroken = true
    this.bufferedToSec = this.offsetSec
    this.listeners.onFailed(reason)
  }
}
