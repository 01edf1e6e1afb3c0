import type { Clock } from '../ports'

/** How far a busy device's reading of the position may trail the sound. */
const LONGEST_LAG_SEC = 2
const LONGEST_GUESS_SEC = 0.5

/** Measures real time spent playing: the audio's own advance, as far as the time that has passed allows. */
export function createListeningMeter(clock: Clock) {
  let mark: { atMs: number; positionSec: number; playing: boolean; spareSec: number } | null = null
  const secondsSince = (atMs: number) => (clock.monotonicMs() - atMs) / 1000

  return {
    /** The time played since the last reading. */
    read(positionSec: number, rate: number, stillPlaying: boolean): number {
      const last = mark
      mark = { atMs: clock.monotonicMs(), positionSec, playing: stillPlaying, spareSec: 0 }
      // The news that sound has begun can come well after the sound.
      if (!last || (!last.playing && !stillPlaying)) return 0
      const passedSec = secondsSince(last.atMs) + last.spareSec
      const listenedSec = Math.min(Math.max(positionSec - last.positionSec, 0) / rate, passedSec)
      if (stillPlaying) mark.spareSec = Math.min(passedSec - listenedSec, LONGEST_LAG_SEC)
      return listenedSec
    },
    /** The time played since the last reading, when playing stops between two. */
    stop(): number {
      const listenedSec = mark?.playing ? Math.min(secondsSince(mark.atMs), LONGEST_GUESS_SEC) : 0
      mark = null
      return listenedSec
    },
  }
}
