import { failureOf, hasStatus, isOutage } from '../../api/errors'
import type { PlaybackFailure } from '../contract'

export class PlaybackError extends Error {
  constructor(readonly kind: 'not-downloaded' | 'no-audio') {
    super(kind)
  }
}

export function playbackFailureOf(error: unknown): PlaybackFailure {
  if (error instanceof PlaybackError) return { kind: error.kind }
  if (hasStatus(error, 404)) return { kind: 'no-audio' }
  const failure = failureOf(error)
  if (!failure) return { kind: 'unplayable' }
  return failure.kind === 'offline' ? { kind: 'not-downloaded' } : { kind: 'server', failure }
}

/** Whether waiting may cure it. */
export function mayPass(error: unknown): boolean {
  return isOutage(error) || hasStatus(error, 429, 500)
}
