import type { Clock } from '../ports'

const JITTER_SEC = 0.5
const LONGEST_GUESS_SEC = 0.5

/** Measures real time spent playing. The audio's own advance vouches for it, so stalls and sleep count nothing. */
export function createListeningMeter(clock: Clock) {
  let mark: { atMs: number; positionSec: number; playing: boolean } | null = null
  const secondsSince = (atMs: number) => (clock.monotonicMs() - atMs) / 1000

  return {
    /** The time played since the last reading. */
    read(positionSec: number, rate: number, stillPlaying: boolean): number {
      const last = mark
      mark = { atMs: clock.monotonicMs(), positionSec, playing: stillPlaying }
      if (!last || positionSec <= last.positionSec) return 0
      const elapsedSec = secondsSince(last.atMs)
      const audibleSec = (positionSec - last.positionSec) / rate
      // On a busy device, the news that sound has begun comes well after the sound.
      if (!last.playing) return stillPlaying ? Math.min(elapsedSec, audibleSec) : 0
      return elapsedSec <= audibleSec + JITTER_SEC ? elapsedSec : audibleSec
    },
    /** The time played since the last reading, when playing stops between two. */
    stop(): number {
      const listenedSec = mark?.playing ? Math.min(secondsSince(mark.atMs), LONGEST_GUESS_SEC) : 0
      mark = null
      return listenedSec
    },
  }
}
