import type { AudioPlaylist } from 'expo-audio'
import { Platform } from 'react-native'
import type { AudioEvent, AudioFailureReason, AudioPhase, AudioPlace, AudioSource, Clock } from '@/core/ports'
import { checkAddress } from '../check-address'
import { commandOf, type NativeStatus, phaseOf, reasonOf } from './native-status'
import { explainLeaving, isBeyondEstimate, type Sighting, SLACK_SEC } from './source-end'

/** iOS may take a moment to show that it has started or stopped. */
const OBEY_MS = 500

/**
 * `checking` waits for the address to be cleared, `opening` for the file, `seeking` for the player to take the
 * place, and `confirming` for it to be there. Only in `following` is the player's clock believed.
 */
type Step = 'checking' | 'opening' | 'seeking' | 'confirming' | 'following' | 'ended' | 'failed'

interface Cue {
  id: number
  step: Step
  seen: Sighting
}

/** Turns expo-audio's playlist, which differs between iOS and Android, into the port's events. */
export class PlaylistDriver {
  /** The last word from the core or the system, which the player is given once it is at its place. */
  intent: 'play' | 'pause' = 'pause'
  private readonly onIos = Platform.OS === 'ios'
  private sources: AudioSource[] = []
  private cue: Cue | null = null
  private rate = 1
  private toldAtMs = -Infinity
  private earlyStop: { uri: string; offsetSec: number } | null = null

  constructor(
    private readonly playlist: AudioPlaylist,
    private readonly clock: Clock,
    private readonly emit: (event: AudioEvent) => void,
  ) {}

  load(id: number, sources: AudioSource[], from: AudioPlace, playing: boolean): void {
    this.unload()
    this.sources = sources
    this.intent = playing ? 'play' : 'pause'
    const first = sources[from.index]
    if (!this.onIos || !first || first.uri.startsWith('file:')) return this.open(id, from)
    const cue = this.begin(id, 'checking', from)
    this.refresh()
    void checkAddress(first, this.clock)
      .then((failure) => {
        if (this.cue !== cue) return
        if (failure) this.fail(cue, 'network', JSON.stringify(failure))
        else this.open(cue.id, cue.seen)
      })
      .catch((error) => this.fail(cue, 'unknown', String(error)))
  }

  seek(id: number, to: AudioPlace): void {
    const { cue } = this
    if (cue?.step === 'checking') Object.assign(cue, { id, seen: { ...cue.seen, ...to } })
    else if (cue?.step === 'failed') this.load(id, this.sources, to, this.intent === 'play')
    else if (cue) this.goTo(id, to, cue.step === 'ended')
  }

  play(): void {
    const step = this.cue?.step
    if (step) this.intent = 'play'
    if (step === 'following' || (!this.onIos && (step === 'confirming' || step === 'failed')))
      this.tell('play')
    this.refresh()
  }

  pause(): void {
    // Pausing a player that a call has paused would stop Android from resuming after the call.
    if (this.intent === 'play' || this.status().playing) this.tell('pause')
    this.intent = 'pause'
    this.refresh()
  }

  setRate(rate: number): void {
    this.playlist.playbackRate = this.rate = rate
  }

  unload(): void {
    this.cue = null
    this.intent = 'pause'
    this.playlist.clear()
  }

  receive(event: NativeStatus): void {
    const { cue } = this
    if (!cue) return
    // Android's Play button reaches only the player, whose stream may be dead and so never start.
    const isPlayPressed = this.intent === 'pause' && cue.step !== 'ended' && this.status().playWhenReady
    const command = commandOf(event) ?? (isPlayPressed ? ({ name: 'play' } as const) : null)
    // Android also "finishes" when its list is emptied.
    this.refresh(event.didJustFinish && event.trackCount > 0)
    if (event.error && cue === this.cue) this.fail(cue, reasonOf(event.error.code), event.error.message ?? '')
    if (command) this.emit({ type: 'command', command })
  }

  /** Reads the player afresh, because an event may have been queued before the last load or seek. */
  refresh(hasFinished = false): void {
    const { cue } = this
    if (!cue) return
    const status = this.status()
    if (cue.step === 'ended') this.holdAtEnd(status)
    else if (cue.step === 'failed') this.watchForRestart(cue, status)
    else if (cue.step !== 'checking') this.advance(cue, status, hasFinished)
    if (cue !== this.cue) return
    const phase = cue.step === 'following' ? this.follow(cue, status) : this.phaseWhileAway(cue)
    this.emit({ type: 'status', cue: cue.id, phase, index: cue.seen.index, offsetSec: cue.seen.offsetSec })
  }

  private status(): NativeStatus {
    return this.playlist.currentStatus
  }

  private tell(action: 'play' | 'pause') {
    this.toldAtMs = this.clock.monotonicMs()
    this.playlist[action]()
  }

  private begin(id: number, step: Step, { index, offsetSec }: AudioPlace): Cue {
    return (this.cue = { id, step, seen: { index, offsetSec, lengthSec: 0, atMs: this.clock.monotonicMs() } })
  }

  private open(id: number, place: AudioPlace) {
    for (const { uri, headers } of this.sources) this.playlist.add({ uri, headers })
    this.goTo(id, place, false)
  }

  private goTo(id: number, place: AudioPlace, reopen: boolean) {
    this.begin(id, 'opening', place)
    if (reopen || this.playlist.currentIndex !== place.index) {
      // Or iOS would sound the start of the file until the seek lands.
      if (this.onIos) this.tell('pause')
      this.playlist.skipTo(place.index)
    }
    this.refresh()
  }

  private fail(cue: Cue, reason: AudioFailureReason, detail: string) {
    cue.step = 'failed'
    // After an error of its own, Android is silent and keeps its statuses coming.
    if (this.onIos || this.status().playing) this.silence()
    this.emit({ type: 'failed', cue: cue.id, reason, detail })
  }

  /** Pausing would stop Android's statuses, and with them the core on a locked phone. An empty list does not. */
  private silence() {
    if (this.onIos) return this.tell('pause')
    this.playlist.clear()
    if (this.intent === 'play') this.tell('play')
  }

  private elapsedSec({ seen }: Cue): number {
    return ((this.clock.monotonicMs() - seen.atMs) / 1000) * this.rate
  }

  private advance(cue: Cue, status: NativeStatus, hasFinished: boolean) {
    if (status.currentIndex === cue.seen.index && status.duration > 0) cue.seen.lengthSec = status.duration
    // A seek to the end may finish before it lands. Any other finish of that time is an old one.
    const isNearEnd = cue.seen.lengthSec > 0 && cue.seen.offsetSec > cue.seen.lengthSec - SLACK_SEC
    const isOver = hasFinished && (cue.step === 'following' || (cue.step !== 'opening' && isNearEnd))
    const reachedIndex = isOver ? this.sources.length : status.currentIndex
    while (cue === this.cue && cue.seen.index < reachedIndex && this.leaveSource(cue));
    if (cue !== this.cue) return
    if (cue.step === 'confirming' && status.isLoaded) this.confirm(cue, status)
    else if (cue.step === 'opening' && (status.isLoaded || !this.onIos))
      this.land(cue).catch((error) => this.fail(cue, 'unknown', String(error)))
  }

  /** False when there is no going on. */
  private leaveSource(cue: Cue): boolean {
    const { index, offsetSec, atMs } = cue.seen
    const source = this.sources[index]
    if (!source) return false
    const end = explainLeaving(cue.seen, {
      source,
      elapsedSec: this.elapsedSec(cue),
      isLanding: cue.step !== 'following',
      dropsFiles: this.onIos,
      stoppedBeforeAtSec: this.earlyStop?.uri === source.uri ? this.earlyStop.offsetSec : undefined,
    })
    if (end.kind === 'failed') {
      this.earlyStop = { uri: source.uri, offsetSec }
      this.fail(cue, end.reason, end.detail)
      return false
    }
    const isLast = index === this.sources.length - 1
    if (cue.step !== 'following' && !isLast && this.intent === 'play') this.tell('play')
    cue.step = isLast ? 'ended' : 'following'
    cue.seen = isLast
      ? { ...cue.seen, offsetSec: end.lengthSec }
      : { index: index + 1, offsetSec: 0, lengthSec: 0, atMs }
    this.emit({ type: 'source-ended', cue: cue.id, index, lengthSec: end.lengthSec })
    return !isLast
  }

  private async land(cue: Cue) {
    cue.step = 'seeking'
    await this.playlist.seekTo(cue.seen.offsetSec)
    if (this.cue !== cue || cue.step !== 'seeking') return
    cue.step = 'confirming'
    cue.seen.atMs = this.clock.monotonicMs()
    // Android shows the asked place until it has read the file, and sends statuses only while told to play.
    if (!this.onIos && this.intent === 'play') this.tell('play')
    this.refresh()
  }

  private confirm(cue: Cue, { currentTime }: NativeStatus) {
    const { index, offsetSec, lengthSec } = cue.seen
    const source = this.sources[index]
    const missSec = currentTime - Math.min(offsetSec, lengthSec || Infinity)
    const hasMissed = missSec < -SLACK_SEC || missSec > SLACK_SEC + this.elapsedSec(cue)
    const wasClamped =
      source && currentTime < offsetSec - SLACK_SEC && isBeyondEstimate(source, offsetSec, lengthSec)
    if (hasMissed || wasClamped) return this.fail(cue, 'seek', 'The player cannot reach that place')
    cue.step = 'following'
    if (this.onIos && this.intent === 'play') this.tell('play')
  }

  private follow(cue: Cue, status: NativeStatus): AudioPhase {
    const nowMs = this.clock.monotonicMs()
    cue.seen.atMs = nowMs
    if (status.currentIndex === cue.seen.index && status.duration > 0) cue.seen.lengthSec = status.duration
    // With no file open, iOS gives the time as zero.
    if (status.isLoaded || !this.onIos)
      Object.assign(cue.seen, { index: status.currentIndex, offsetSec: status.currentTime })
    const phase = phaseOf(status, this.intent)
    const disobeys = (this.intent === 'play') === (phase === 'paused')
    if (this.onIos && disobeys && nowMs - this.toldAtMs < OBEY_MS) return this.phaseWhileAway(cue)
    this.intent = phase === 'paused' ? 'pause' : 'play'
    // iOS ignores a change of rate while it waits for data.
    if (phase === 'playing' && Math.abs(status.playbackRate - this.rate) > 0.01) this.setRate(this.rate)
    return phase
  }

  private phaseWhileAway({ step }: Cue): AudioPhase {
    if (step === 'ended') return 'ended'
    return this.intent === 'play' ? 'waiting' : 'paused'
  }

  /** Play on Android's lock screen would start the last file again. */
  private holdAtEnd({ playing, playWhenReady }: NativeStatus) {
    if (!this.onIos && (playing || (playWhenReady && this.intent === 'pause'))) this.tell('pause')
  }

  /** Play on the lock screen makes Android try the failed file again, and iOS play the one after it. */
  private watchForRestart(cue: Cue, status: NativeStatus) {
    if (status.playWhenReady !== undefined) this.intent = status.playWhenReady ? 'play' : 'pause'
    if (phaseOf(status, this.intent) !== 'playing') return
    if (!this.onIos) cue.step = 'confirming'
    else if (this.clock.monotonicMs() - this.toldAtMs >= OBEY_MS) {
      this.intent = 'play'
      this.tell('pause')
    }
  }
}
