import type { Foundation } from '../foundation'
import type { AudioSource } from '../ports'
import type { PlaybackFailure } from './contract'
import type { Delivery } from './delivery'
import { mayPass, playbackFailureOf, PlaybackError } from './failures'
import { sameSources } from './reel'
import type { Supply } from './supply'

export type Trouble = 'network' | 'decode' | 'unknown' | 'stalled' | 'cut-short'

const OUTAGE_RETRY_MS = 3000
const PATIENCE_MS = { beforeSound: 45_000, afterSound: 30 * 60_000 }
const STRIKE_DELAY_MS = { step: 200, max: 4000 }
const STRIKE_THAT_REFRESHES = 2
const CLEAR_OF_TROUBLE_SEC = 5

/** How often a way of playing may fail, with the server in good health, before the next is tried. */
function strikesAllowed(way: Delivery, trouble: Trouble, hasSounded: boolean): number {
  if (way === 'local') return 1
  if (trouble === 'stalled' && !hasSounded) return 2
  // A segment that the server has yet to make answers 404, which players report in any of these ways.
  if (way === 'transcode') return 15
  return hasSounded && trouble !== 'decode' && trouble !== 'cut-short' ? 30 : 2
}

interface Outcomes {
  load(sources: AudioSource[]): void
  giveUp(failure: PlaybackFailure): void
}

/** Gets sources playing, and again after trouble. Players name causes badly, so it asks the server what is wrong. */
export function createRecovery({ scheduler, ports, log }: Foundation, supply: Supply, outcomes: Outcomes) {
  let attempt: { cancelWait?: () => void } | null = null
  let tried: { way: Delivery | null; sources: AudioSource[] } | null = null
  let strikes = 0
  let troubleAtSec = 0
  let outageSinceMs: number | null = null
  let hasSounded = false

  function cancel() {
    attempt?.cancelWait?.()
    attempt = null
  }

  async function diagnose(trouble: Trouble | 'outage', isCurrent: () => boolean) {
    const dropped = await supply.check()
    const way = supply.delivery()
    if (!isCurrent() || !way || way !== tried?.way || trouble === 'outage') return
    if (!dropped && !sameSources(tried.sources, supply.sources())) return
    if (++strikes === STRIKE_THAT_REFRESHES) await supply.refreshTracks()
    if (strikes <= strikesAllowed(way, trouble, hasSounded)) return
    supply.abandon(way)
    strikes = 0
  }

  function sitOut(error: unknown) {
    const nowMs = ports.clock.monotonicMs()
    outageSinceMs ??= nowMs
    const failure = playbackFailureOf(error)
    const patienceMs = hasSounded ? PATIENCE_MS.afterSound : PATIENCE_MS.beforeSound
    const hopeless = !mayPass(error) || (failure.kind === 'not-downloaded' && !hasSounded)
    if (!hopeless && nowMs - outageSinceMs < patienceMs) return begin('outage', OUTAGE_RETRY_MS)
    log.note('player', 'stopped', error)
    cancel()
    supply.forgive()
    strikes = 0
    outcomes.giveUp(failure)
  }

  function begin(trouble: Trouble | 'outage' | null, delayMs: number) {
    cancel()
    const mine: typeof attempt = (attempt = {})
    const isCurrent = () => attempt === mine

    async function run() {
      if (trouble) await diagnose(trouble, isCurrent)
      if (isCurrent()) await supply.ready()
      if (!isCurrent()) return
      const sources = supply.sources()
      if (!sources) throw new PlaybackError('unplayable')
      attempt = outageSinceMs = null
      tried = { way: supply.delivery(), sources }
      outcomes.load(sources)
    }

    const go = () => void run().catch((error: unknown) => isCurrent() && sitOut(error))
    if (delayMs === 0) go()
    else mine.cancelWait = scheduler.after(delayMs, go)
  }

  return {
    strikes: () => strikes,
    /** Loads afresh, at once. */
    start: () => begin(null, 0),
    repair(trouble: Trouble, positionSec: number) {
      if (attempt) return
      troubleAtSec = positionSec
      log.note(
        'player',
        `${supply.delivery()} playback in trouble at ${Math.round(positionSec)} s: ${trouble}`,
      )
      begin(trouble, Math.min(strikes * STRIKE_DELAY_MS.step, STRIKE_DELAY_MS.max))
    },
    /** The server is back, so there is no point in sitting out the rest of a wait. */
    hurry() {
      if (attempt && outageSinceMs !== null) begin('outage', 0)
    },
    sounded(positionSec: number) {
      hasSounded = true
      if (Math.abs(positionSec - troubleAtSec) > CLEAR_OF_TROUBLE_SEC) strikes = 0
    },
    stop() {
      cancel()
      outageSinceMs = null
    },
  }
}
