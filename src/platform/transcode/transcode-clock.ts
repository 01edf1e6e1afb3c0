import type { Audio, AudioEvent, AudioSource, MediaSource, NetworkRequest } from '@/core/ports'
import {
  firstStampSec,
  leadSecOf,
  SEGMENT_HEAD_BYTES,
  SEGMENT_SEC,
  segmentAt,
  segmentUri,
} from './segment-lead'

export type FetchMedia = (source: MediaSource, request: NetworkRequest) => Promise<Response>

interface Surroundings {
  engine: Audio
  fetchMedia: FetchMedia
  emit(event: AudioEvent): void
  onMeasured(): void
}

const SAME_PLACE_SEC = 0.5
/** A segment that plays this long and still cannot be read is taken at its word. */
const MEASURING_LIMIT_SEC = 3
/** The server starts 30 s before a place and works ahead, so a seek this near stays in the same run of ffmpeg. */
const SAME_RUN_SEC = { back: 24, ahead: 60 }
/** A run that leads may never make the playlist's last segment, so the engine waits or fails at the end. */
const LAST_INSTANT_SEC = 0.9

/** Translates between the item's time and the playlist's, for one load of a transcode. */
export class TranscodeClock {
  leadSec: number | null = null
  /** In the playlist's time, like `engineAtSec`. It keeps clear of the last segment. */
  readonly loadAtSec: number
  private engineAtSec: number
  private state: 'unmeasured' | 'measuring' | 'wrong-audio' | 'running' | 'ended' = 'unmeasured'
  private readonly closed = new AbortController()

  constructor(
    private readonly around: Surroundings,
    readonly source: AudioSource,
    private cue: number,
    private placeSec: number,
  ) {
    this.engineAtSec = this.loadAtSec = Math.max(0, Math.min(placeSec, source.durationSec - SEGMENT_SEC))
    void this.measure()
  }

  close(): void {
    this.closed.abort()
  }

  /** False when the place needs a load of its own. */
  seekNearby(cue: number, toSec: number): boolean {
    const isNear = toSec > this.loadAtSec - SAME_RUN_SEC.back && toSec < this.placeSec + SAME_RUN_SEC.ahead
    if (this.leadSec === null || !isNear) return false
    ;[this.cue, this.placeSec, this.state] = [cue, toSec, 'running']
    this.around.engine.seek(cue, { index: 0, offsetSec: Math.max(0, toSec - this.leadSec) })
    return true
  }

  receive(event: Exclude<AudioEvent, { type: 'command' }>): void {
    const { leadSec, source } = this
    if (event.cue !== this.cue) return
    if (event.type === 'status')
      return leadSec === null ? this.holdPlace(event) : this.translate(event, leadSec)
    if (event.type === 'failed') return this.endIfRunOut() ? undefined : this.around.emit(event)
    // The server's playlist holds no more than the stated length.
    if (leadSec !== null) this.end(Math.min(event.lengthSec + leadSec, source.durationSec))
  }

  private async measure() {
    const { source, cue, closed, around } = this
    const segment = segmentAt(this.loadAtSec)
    const request = {
      method: 'GET',
      signal: closed.signal,
      headers: { range: `bytes=0-${SEGMENT_HEAD_BYTES - 1}` },
    }
    this.state = 'measuring'
    const stampSec = await around
      .fetchMedia({ ...source, uri: segmentUri(source, segment) }, request)
      .then(async (response) => firstStampSec(new Uint8Array(await response.arrayBuffer())))
      .catch(() => null)
    if (closed.signal.aborted || this.leadSec !== null) return
    if (stampSec === null) return void (this.state = 'unmeasured')
    const leadSec = leadSecOf(source, segment, stampSec)
    if (leadSec !== null) return this.correctBy(leadSec)
    this.state = 'wrong-audio'
    around.emit({
      type: 'failed',
      cue,
      reason: 'seek',
      detail: 'The server transcoded another part of the item',
    })
  }

  private correctBy(leadSec: number) {
    ;[this.leadSec, this.state] = [leadSec, 'running']
    const offsetSec = Math.max(0, this.placeSec - leadSec)
    const isThere = Math.abs(offsetSec - this.engineAtSec) <= SAME_PLACE_SEC
    if (!isThere) this.around.engine.seek(this.cue, { index: 0, offsetSec })
    this.around.onMeasured()
  }

  private holdPlace(status: Extract<AudioEvent, { type: 'status' }>) {
    this.engineAtSec = status.offsetSec
    const isOverdue = status.phase === 'ended' || status.offsetSec > this.loadAtSec + MEASURING_LIMIT_SEC
    if (isOverdue && this.state !== 'wrong-audio') return this.correctBy(0)
    // A segment answers 404 until it is made, which it is once it plays.
    if (this.state === 'unmeasured' && status.phase === 'playing') void this.measure()
    const phase = status.phase === 'paused' ? 'paused' : 'waiting'
    this.around.emit({ ...status, offsetSec: this.placeSec, phase })
  }

  private translate(status: Extract<AudioEvent, { type: 'status' }>, leadSec: number) {
    this.placeSec = Math.max(0, Math.min(status.offsetSec + leadSec, this.source.durationSec))
    if (status.phase === 'waiting') this.endIfRunOut()
    if (this.closed.signal.aborted || status.cue !== this.cue) return
    const phase = this.state === 'ended' ? 'ended' : status.phase
    this.around.emit({ ...status, offsetSec: this.placeSec, phase })
  }

  private endIfRunOut(): boolean {
    const { durationSec } = this.source
    const hasRunOut = this.leadSec !== null && this.placeSec > durationSec - LAST_INSTANT_SEC
    if (hasRunOut) this.end(durationSec)
    return hasRunOut
  }

  private end(lengthSec: number) {
    if (this.state === 'ended') return
    this.state = 'ended'
    this.around.emit({ type: 'source-ended', cue: this.cue, index: 0, lengthSec })
  }
}
