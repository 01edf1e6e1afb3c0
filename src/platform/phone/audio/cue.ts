import type { AudioEvent, AudioFailureReason, AudioPhase, AudioPlace, AudioSource } from '@/core/ports'
import { LONGEST_SKIPPED_SILENCE_SEC } from '@/core/ports/audio'
import type { NativePlayer } from './native-player'
import type { NativeStatus } from './native-status'
import { explainLeaving, isBeyondEstimate, type Sighting, SLACK_SEC } from './source-end'

/**
 * `checking` waits for the address to be cleared, `opening` for the file, `seeking` for the player to take the
 * place, and `confirming` for it to be there. Only in `following` is the player's clock believed.
 */
type Step = 'checking' | 'opening' | 'seeking' | 'confirming' | 'following' | 'ended' | 'failed' | 'replaced'

/** What one cue hands on to the next. */
export interface CueContext {
  player: NativePlayer
  sources: AudioSource[]
  lastEarlyStop: { uri: string; offsetSec: number } | null
  emit(event: AudioEvent): void
}

/** One load or seek, from the asking to the end of the last source. */
export class Cue {
  seen: Sighting

  constructor(
    private readonly context: CueContext,
    public id: number,
    public step: Step,
    { index, offsetSec }: AudioPlace,
  ) {
    this.seen = { index, offsetSec, lengthSec: 0, atMs: this.nowMs() }
  }

  /** Reads the player afresh, because an event may have been queued before the last load or seek. */
  refresh(hasFinished = false): void {
    const { player, emit } = this.context
    const status = player.status()
    if (this.step === 'ended') player.holdAtEnd(status)
    else if (this.step === 'failed' && player.hasRestarted(status)) this.step = 'confirming'
    else if (this.isUnderWay()) this.advance(status, hasFinished)
    if (this.step === 'replaced') return
    const phase = this.follow(status)
    if (this.step === 'following') player.window.keepAheadOf(this.seen.index)
    emit({ type: 'status', cue: this.id, phase, index: this.seen.index, offsetSec: this.seen.offsetSec })
  }

  fail(reason: AudioFailureReason, detail: string): void {
    if (this.step === 'replaced') return
    this.step = 'failed'
    this.context.player.silence()
    this.context.emit({ type: 'failed', cue: this.id, reason, detail })
  }

  private isUnderWay() {
    return ['opening', 'seeking', 'confirming', 'following'].includes(this.step)
  }

  private nowMs() {
    return this.context.player.clock.monotonicMs()
  }

  /** The most that the player can have advanced since the last sighting. */
  private elapsedSec() {
    const { rate, skipsSilence } = this.context.player
    return ((this.nowMs() - this.seen.atMs) / 1000) * rate + (skipsSilence ? LONGEST_SKIPPED_SILENCE_SEC : 0)
  }

  private noteLength({ currentIndex, duration }: NativeStatus) {
    if (currentIndex === this.seen.index && duration > 0) this.seen.lengthSec = duration
  }

  private advance(status: NativeStatus, hasFinished: boolean) {
    const { player, sources } = this.context
    this.noteLength(status)
    // A seek to the end may finish before it lands. Any other finish of that time is an old one.
    const isNearEnd = this.seen.lengthSec > 0 && this.seen.offsetSec > this.seen.lengthSec - SLACK_SEC
    const isOver = hasFinished && (this.step === 'following' || (this.step !== 'opening' && isNearEnd))
    const reachedIndex = isOver ? player.window.endIndex : status.currentIndex
    for (const source of sources.slice(this.seen.index, reachedIndex))
      if (this.isUnderWay()) this.leave(source)
    if (this.step === 'confirming' && status.isLoaded) this.confirm(status)
    else if (this.step === 'opening' && (status.isLoaded || !player.onIos))
      this.land().catch((error) => this.fail('unknown', String(error)))
  }

  private leave(source: AudioSource) {
    const { player, sources, lastEarlyStop, emit } = this.context
    const { index, offsetSec } = this.seen
    const isLanding = this.step !== 'following'
    const end = explainLeaving(this.seen, {
      source,
      isLanding,
      elapsedSec: this.elapsedSec(),
      dropsFiles: player.onIos,
      stoppedBeforeAtSec: lastEarlyStop?.uri === source.uri ? lastEarlyStop.offsetSec : undefined,
    })
    if (end.kind === 'failed') {
      this.context.lastEarlyStop = { uri: source.uri, offsetSec }
      return this.fail(end.reason, end.detail)
    }
    const isLast = index === sources.length - 1
    this.step = isLast ? 'ended' : 'following'
    Object.assign(
      this.seen,
      isLast ? { offsetSec: end.lengthSec } : { index: index + 1, offsetSec: 0, lengthSec: 0 },
    )
    if (isLanding && !isLast) player.playIfAsked()
    emit({ type: 'source-ended', cue: this.id, index, lengthSec: end.lengthSec })
  }

  private async land() {
    const { player } = this.context
    this.step = 'seeking'
    await player.playlist.seekTo(this.seen.offsetSec)
    if (this.step !== 'seeking') return
    this.step = 'confirming'
    this.seen.atMs = this.nowMs()
    // Android shows the asked place until it has read the file, and sends statuses only while told to play.
    if (!player.onIos) player.playIfAsked()
    this.refresh()
  }

  private confirm({ currentTime }: NativeStatus) {
    const { player, sources } = this.context
    const { index, offsetSec, lengthSec } = this.seen
    const source = sources[index]
    const mayStopAtEnd = source && lengthSec > 0 && !isBeyondEstimate(source, offsetSec, lengthSec)
    const isEarly = currentTime < (mayStopAtEnd ? Math.min(offsetSec, lengthSec) : offsetSec) - SLACK_SEC
    const isLate = currentTime > offsetSec + this.elapsedSec() + SLACK_SEC
    if (isEarly || isLate) return this.fail('seek', 'The player cannot reach that place')
    this.step = 'following'
    if (player.onIos) player.playIfAsked()
  }

  private follow(status: NativeStatus): AudioPhase {
    const { player } = this.context
    if (this.step !== 'following') return this.step === 'ended' ? 'ended' : player.silentPhase()
    this.seen.atMs = this.nowMs()
    this.noteLength(status)
    // With no file open, iOS gives the time as zero.
    if (status.isLoaded || !player.onIos)
      Object.assign(this.seen, { index: status.currentIndex, offsetSec: status.currentTime })
    return player.followPhase(status)
  }
}
