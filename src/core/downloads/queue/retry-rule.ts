import { failureOf, hasStatus } from '../../api/errors'
import type { Log } from '../../log/log'
import type { DownloadFailure } from '../contract'
import type { TransferOutcome } from '../transfer/transfers'

/** Why one try at a download ended early. */
export type TryFailure = Exclude<DownloadFailure, 'files-lost'> | 'token' | 'file-moved' | 'stopped'

/** The tries of one download that have failed in a row. */
export interface Streak {
  tries: number
  badFiles: number
  mostBytes: number
}

export const NO_STREAK: Streak = { tries: 0, badFiles: 0, mostBytes: 0 }

// The first needs no timer, which a locked Android phone would not run.
const RETRY_DELAYS_MS = [0, 2000, 5000, 15_000, 30_000, 60_000, 120_000]

export function tryFailureOfError(error: unknown, log: Log): TryFailure {
  if (failureOf(error)?.kind === 'cancelled') return 'stopped'
  log.note('downloads', 'a try failed', error)
  if (hasStatus(error, 404)) return 'gone'
  return hasStatus(error, 403) ? 'not-allowed' : 'server'
}

export function tryFailureOfTransfer(outcome: TransferOutcome): TryFailure | null {
  if (outcome.reason === 'finished') return null
  if (outcome.reason === 'stopped' || outcome.reason === 'no-space') return outcome.reason
  if (outcome.reason !== 'refused') return 'server'
  if (outcome.status === 401) return 'token'
  if (outcome.status === 403) return 'not-allowed'
  return outcome.status === 404 ? 'file-moved' : 'server'
}

/** Tries count only while they bring nothing new, so a poor link gets there in the end. */
export function decideRetry(
  cause: Exclude<TryFailure, 'stopped'>,
  before: Streak,
  receivedBytes: number,
): { failure: DownloadFailure } | { streak: Streak; delayMs: number } {
  if (cause === 'no-space' || cause === 'not-allowed' || cause === 'gone' || cause === 'format')
    return { failure: cause }
  if (cause === 'bad-file' && before.badFiles > 0) return { failure: cause }
  const tries = receivedBytes > before.mostBytes ? 0 : before.tries
  const delayMs = RETRY_DELAYS_MS[tries]
  if (delayMs === undefined) return { failure: cause === 'file-moved' ? 'gone' : 'server' }
  const badFiles = before.badFiles + (cause === 'bad-file' ? 1 : 0)
  return {
    delayMs,
    streak: { tries: tries + 1, badFiles, mostBytes: Math.max(receivedBytes, before.mostBytes) },
  }
}
