import { atom, type ReadableAtom } from 'nanostores'
import { failureOf } from '../api/errors'
import type { Foundation } from '../foundation'
import { createBackoff } from '../time/backoff'

export interface Reachability {
  state: ReadableAtom<'online' | 'offline' | 'unreachable'>
  /** The server itself answered a real request. */
  answered(): void
  /** A probe found it. */
  found(): void
  missed(error: unknown): void
  /** Looks for the server now. Rejects when it is not found. */
  check(): Promise<void>
  /** Makes the gaps between probes short again, since something has changed. */
  shortenGaps(): void
  /** Sets the next probe anew, since work has begun to wait. */
  reschedule(): void
  stop(): void
}

interface Watch {
  name: string
  probe(): Promise<unknown>
  /** False for an account that is signed out or removed. */
  isWanted(): boolean
  /** A phone in a pocket, with nothing playing. */
  isResting(): boolean
  /** Whether any work waits for the server. */
  isAwaited(): boolean
}

const FIRST_GAPS_MS = [1_000, 2_000]
const STEADY_GAP_MS = 3_000
const LONG_OUTAGE = { afterProbes: 100, gapMs: 5_000 }
const RESTING_GAP_MS = 60_000
const IDLE_GAP_MS = { first: 1_000, longest: 5 * 60_000 }
const FLAPPING_WITHIN_MS = 1_000

/** Probes with a request of a few hundred bytes, and only while the server is away. */
export function createReachability({ ports, scheduler, log }: Foundation, watch: Watch): Reachability {
  const state = atom<'online' | 'offline' | 'unreachable'>('online')
  const idleGaps = createBackoff(IDLE_GAP_MS.first, IDLE_GAP_MS.longest)
  let probes = 0
  /** It answers, but has yet to show whether the sign-in stands. That takes half a minute of tries at most. */
  let isBusy = false
  let returnedAtMs = -Infinity
  let cancelProbe: (() => void) | null = null

  function stop() {
    cancelProbe?.()
    cancelProbe = null
  }

  function become(next: 'online' | 'offline' | 'unreachable', error?: unknown) {
    if (next !== state.get()) log.note('accounts', `${watch.name} is ${next}`, error)
    state.set(next)
  }

  function gapMs() {
    const leastMs = watch.isResting() ? RESTING_GAP_MS : awaitedGapMs()
    return isBusy || watch.isAwaited() ? leastMs : Math.max(leastMs, idleGaps.nextMs())
  }

  function awaitedGapMs() {
    return probes > LONG_OUTAGE.afterProbes ? LONG_OUTAGE.gapMs : (FIRST_GAPS_MS[probes] ?? STEADY_GAP_MS)
  }

  function missed(error: unknown) {
    const failure = failureOf(error)
    isBusy = failure?.kind === 'unreachable' && failure.cause === 'busy'
    const isOffline = failure?.kind === 'offline' && ports.device.connection.get() === 'none'
    become(isOffline ? 'offline' : 'unreachable', error)
    if (!cancelProbe && watch.isWanted()) schedule()
  }

  function schedule() {
    stop()
    cancelProbe = scheduler.after(gapMs(), () => {
      probes += 1
      check().catch(() => {})
    })
  }

  async function check() {
    stop()
    try {
      await watch.probe()
    } catch (error) {
      missed(error)
      throw error
    }
    found()
  }

  function found() {
    stop()
    if (state.get() !== 'online') returnedAtMs = ports.clock.monotonicMs()
    become('online')
  }

  return {
    state,
    found,
    missed,
    check,
    stop,
    shortenGaps: idleGaps.reset,
    reschedule: () => void (cancelProbe && schedule()),
    answered() {
      // Only here, so that a server which answers probes and nothing else is not hammered.
      probes = 0
      idleGaps.reset()
      // Each return wakes every waiting caller. When only some routes fail, that must wait for the next probe.
      if (cancelProbe && ports.clock.monotonicMs() - returnedAtMs < FLAPPING_WITHIN_MS) return
      found()
    },
  }
}
