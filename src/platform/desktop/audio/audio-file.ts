import type { AudioSource } from '@/core/ports'
import type { HostLink } from '../host-link'
import { covers, seekChecked, whenOpen } from './checked-seek'
import { attachCountedMp3, canCountFrames } from './counted-mp3'
import { attachHls, needsHlsLibrary } from './hls'
import { explainError, type MediaFailure } from './media-failure'
import { createMp3Reader, type Mp3Reader } from './mp3-reader'

export interface AudioFileListeners {
  onLanded(file: AudioFile): void
  onChanged(file: AudioFile): void
  onFailed(file: AudioFile, failure: MediaFailure): void
}

const CHANGES = ['playing', 'waiting', 'pause', 'ended', 'timeupdate']
/** A clock that falls back this far by itself has started the file again. */
const RESTART_SEC = 2
/** A server that has gone quiet must not hold up a seek in what is buffered. */
const SAMPLING_LIMIT_MS = 3000
/** How far the server's and the browser's figures for one file may differ. */
const LENGTH_SLACK_SEC = 2

/** One source in one audio element. Its clock is believed only once a seek is seen to have landed. */
export class AudioFile {
  readonly element = document.createElement('audio')
  state: 'landing' | 'landed' | 'failed' = 'landed'
  private placeSec = 0
  private readonly released = new AbortController()
  private seeking = new AbortController()
  private counting: AbortController | null = null
  private readonly mp3: Mp3Reader | null
  private needsCounting: Promise<boolean> | undefined

  constructor(
    link: HostLink,
    readonly source: AudioSource,
    startSec: number,
    private readonly listeners: AudioFileListeners,
  ) {
    const { element, released } = this
    const listen = (name: string, run: () => void) => element.addEventListener(name, run, released)
    for (const name of CHANGES) listen(name, () => listeners.onChanged(this))
    listen('error', () => element.error && explainError(link, source.uri, element.error).then(this.fail))
    this.mp3 = canCountFrames(source.mimeType) ? createMp3Reader(source.uri) : null
    element.preload = 'metadata'
    // The host's audio has an origin of its own, and Web Audio would otherwise get only silence from it.
    element.crossOrigin = 'anonymous'
    if (needsHlsLibrary(source.mimeType)) {
      attachHls(element, source.uri, () => this.placeSec, released.signal, this.fail).catch((error) =>
        this.fail({ reason: 'unknown', detail: String(error) }),
      )
    } else {
      element.src = source.uri
    }
    if (startSec > 0) this.seek(startSec)
  }

  offsetSec(): number {
    const { currentTime, ended, error } = this.element
    if (this.state !== 'landed' || error) return this.placeSec
    if (ended || currentTime > this.placeSec - RESTART_SEC) this.placeSec = currentTime
    else this.fail({ reason: 'seek', detail: 'The player went back by itself' })
    return this.placeSec
  }

  isAtEnd(): boolean {
    return this.state === 'landed' && this.element.ended && this.element.duration > 0
  }

  isSounding(): boolean {
    const { paused, seeking, error, readyState } = this.element
    const isHeldUp = paused || seeking || error
    return this.state === 'landed' && !isHeldUp && readyState >= HTMLMediaElement.HAVE_FUTURE_DATA
  }

  seek(toSec: number): void {
    this.seeking.abort()
    const { signal } = (this.seeking = new AbortController())
    this.state = 'landing'
    this.placeSec = toSec
    this.reach(toSec, signal).then(
      (hasLanded) => {
        if (signal.aborted) return
        if (!hasLanded) return this.fail({ reason: 'seek', detail: 'The player cannot reach that place' })
        this.state = 'landed'
        this.placeSec = this.element.currentTime
        this.listeners.onLanded(this)
      },
      (error) => signal.aborted || this.fail({ reason: 'unknown', detail: String(error) }),
    )
  }

  /** Until now it has fetched only enough to start. */
  bufferAhead(): void {
    this.element.preload = 'auto'
    if (!this.element.isConnected) document.body.append(this.element)
  }

  release(): void {
    for (const controller of [this.released, this.seeking, this.counting]) controller?.abort()
    this.element.pause()
    this.element.removeAttribute('src')
    this.element.load()
    this.element.remove()
  }

  private async reach(toSec: number, signal: AbortSignal): Promise<boolean> {
    const { element, mp3 } = this
    if (element.readyState === element.HAVE_NOTHING) element.pause()
    if (!this.counting) {
      // The file's start is looked at while the element seeks, so that an ordinary file loses no time.
      this.needsCounting ??= mp3?.needsCounting(AbortSignal.timeout(SAMPLING_LIMIT_MS)).catch(() => false)
      await whenOpen(element, signal)
      const isPastEstimate = element.duration > 0 && toSec > element.duration + LENGTH_SLACK_SEC
      if (!mp3 || !isPastEstimate) {
        const hasLanded = await seekChecked(element, toSec, signal)
        if (!(await this.needsCounting)) return hasLanded
      }
      signal.throwIfAborted()
    }
    if (mp3 && !(this.counting && covers(element.buffered, toSec))) this.countTo(toSec, mp3)
    await whenOpen(element, signal)
    return seekChecked(element, toSec, signal)
  }

  private countTo(toSec: number, mp3: Mp3Reader) {
    this.counting?.abort()
    const { signal } = (this.counting = new AbortController())
    attachCountedMp3(this.element, mp3, toSec, signal).catch(
      (error) => signal.aborted || this.fail({ reason: 'network', detail: String(error) }),
    )
  }

  private readonly fail = (failure: MediaFailure) => {
    if (this.released.signal.aborted || this.state === 'failed') return
    this.state = 'failed'
    this.seeking.abort()
    this.element.pause()
    queueMicrotask(() => this.listeners.onFailed(this, failure))
  }
}
