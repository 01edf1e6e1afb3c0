/** How far a busy device's reading of the position may trail the sound. */
const LONGEST_LAG_SEC = 2
const LONGEST_GUESS_SEC = 0.5

interface Reading {
  atMs: number
  positionSec: number
  isPlaying: boolean
}

export type Meter = (Reading & { spareSec: number }) | null

/**
 * The real time played since the last reading: the audio's own advance, as far as the time passed allows. The rest
 * of the advance is `gainedSec`.
 */
export function readMeter(
  last: Meter,
  reading: Reading,
  speed: number,
): { meter: Meter; listenedSec: number; gainedSec: number } {
  // The news that sound has begun can come well after the sound.
  if (!last || (!last.isPlaying && !reading.isPlaying))
    return { meter: { ...reading, spareSec: 0 }, listenedSec: 0, gainedSec: 0 }
  const passedSec = (reading.atMs - last.atMs) / 1000 + last.spareSec
  const advanceSec = Math.max(reading.positionSec - last.positionSec, 0) / speed
  const listenedSec = Math.min(advanceSec, passedSec)
  const spareSec = reading.isPlaying ? Math.min(passedSec - listenedSec, LONGEST_LAG_SEC) : 0
  return { meter: { ...reading, spareSec }, listenedSec, gainedSec: advanceSec - listenedSec }
}

/** The time played since the last reading, when playing stops between two. */
export function unreadSec(last: Meter, nowMs: number): number {
  return last?.isPlaying ? Math.min((nowMs - last.atMs) / 1000, LONGEST_GUESS_SEC) : 0
}
