import type { AudioFailureReason, AudioPlace, AudioSource } from '@/core/ports'

/** How far the player's clock and ours may differ. */
export const SLACK_SEC = 2

/** What was last seen of the source that is open. */
export interface Sighting extends AudioPlace {
  /** The player's own figure, which for some MP3 files is an estimate. Zero until the source has opened. */
  lengthSec: number
  atMs: number
}

type SourceEnd =
  { kind: 'ended'; lengthSec: number } | { kind: 'failed'; reason: AudioFailureReason; detail: string }

interface Circumstances {
  source: AudioSource
  /** How much could have been played since the sighting. */
  elapsedSec: number
  isLanding: boolean
  /** iOS reports no errors. It passes over a file that it cannot open, and plays the next. */
  dropsFiles: boolean
  /** Where this source last stopped short. */
  stoppedBeforeAtSec: number | undefined
}

/** Neither player says why it has left a source, so that is told from where it was. */
export function explainLeaving({ offsetSec, lengthSec }: Sighting, circumstances: Circumstances): SourceEnd {
  const { source, elapsedSec, isLanding, dropsFiles, stoppedBeforeAtSec } = circumstances
  const reachedSec = offsetSec + (isLanding ? 0 : elapsedSec)
  if (lengthSec === 0) {
    const isTooShortToSee = source.durationSec - offsetSec < elapsedSec && source.durationSec < SLACK_SEC
    if (dropsFiles && !isTooShortToSee)
      return { kind: 'failed', reason: 'unknown', detail: 'The player could not open a file' }
    return { kind: 'ended', lengthSec: Math.min(reachedSec, Math.max(offsetSec, source.durationSec)) }
  }
  if (isLanding && isBeyondEstimate(source, offsetSec, lengthSec))
    return { kind: 'failed', reason: 'seek', detail: 'The player has misjudged the length of this file' }
  if (lengthSec <= reachedSec + SLACK_SEC)
    return { kind: 'ended', lengthSec: isLanding ? lengthSec : Math.max(lengthSec, offsetSec) }
  // A connection that is closed cleanly looks like the end, but only the true end comes twice at one place.
  const isRepeated = stoppedBeforeAtSec !== undefined && Math.abs(stoppedBeforeAtSec - offsetSec) < SLACK_SEC
  if (isRepeated || source.uri.startsWith('file:')) return { kind: 'ended', lengthSec: reachedSec }
  return { kind: 'failed', reason: 'network', detail: 'The audio stopped before its end' }
}

/** A place past both the server's and the player's estimate of an MP3 was once heard, so both are wrong. */
export function isBeyondEstimate(source: AudioSource, offsetSec: number, lengthSec: number): boolean {
  return source.mimeType === 'audio/mpeg' && offsetSec > Math.max(lengthSec, source.durationSec) + SLACK_SEC
}
