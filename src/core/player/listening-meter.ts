import type { Clock } from '../ports'

const JITTER_SEC = 0.5
const LONGEST_GUESS_SEC = 0.5

/** Measures real time spent playing. The audio's own advance vouches for it, so stalls and sleep count nothing. */
export function createListeningMeter(clock: Clock) {
  let mark: { atMs: number; positionSec: number } | null = null
  const secondsSince = (atMs: number) => (clock.monotonicMs() - atMs) / 1000

  return {
    /** The time played since the last reading. */
    read(positionSec: number, rate: number, stillPlaying: boolean): number {
      const last = mark
      mark = stillPlaying ? { atMs: clock.monotonicMs(), positionSec } : null
      if (!last || positionSec <= last.positionSec) return 0
      const elapsedSec = secondsSince(last.atMs)
      const audibleSec = (positionSec - last.positionSec) / rate
      return elapsedSec <= audibleSec + JITTER_SEC ? elapsedSec : audibleSec
    },
    /** The time played since the last reading, when playing stops between two. */
    stop(): number {
      const listenedSec = mark ? Math.min(secondsSince(mark.atMs), LONGEST_GUESS_SEC) : 0
      mark = null
      return listenedSec
    },
  }
}
