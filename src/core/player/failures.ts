import { failureOf, hasStatus } from '../api/errors'
import type { PlaybackFailure } from './contract'

export class PlaybackError extends Error {
  constructor(readonly kind: Exclude<PlaybackFailure['kind'], 'server'>) {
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

/** Whether waiting may cure it: no network, a restarting server, or a proxy answering in its place. */
export function isOutage(error: unknown): boolean {
  const failure = failureOf(error)
  if (failure?.kind === 'status') return failure.status >= 500 || failure.status === 429
  return failure !== null && failure.kind !== 'signed-out' && failure.kind !== 'too-large'
}
