import { hasStatus } from '../api/errors'
import type { Log } from '../log/log'
import type { DownloadFailure } from './contract'
import { Stopped } from './stopper'
import type { TransferOutcome } from './transfers'

/** Why one try at a download ended early. */
export type Setback = Exclude<DownloadFailure, 'files-lost'> | 'token' | 'file-moved' | 'stopped'

/** The setbacks that one download has had in a row. */
export interface Streak {
  tries: number
  badFiles: number
  mostBytes: number
}

export const NO_STREAK: Streak = { tries: 0, badFiles: 0, mostBytes: 0 }

// The first needs no timer, which a locked Android phone would not run.
const RETRY_DELAYS_MS = [0, 2000, 5000, 15_000, 30_000, 60_000, 120_000]

export function setbackOfError(error: unknown, log: Log): Setback {
  if (error instanceof Stopped) return 'stopped'
  log.note('downloads', 'a try failed', error)
  if (hasStatus(error, 404)) return 'gone'
  return hasStatus(error, 403) ? 'not-allowed' : 'server'
}

export function setbackOfTransfer(outcome: TransferOutcome): Setback | null {
  if (outcome.reason === 'finished') return null
  if (outcome.reason === 'stopped' || outcome.reason === 'no-space') return outcome.reason
  if (outcome.reason !== 'refused') return 'server'
  if (outcome.status === 401) return 'token'
  if (outcome.status === 403) return 'not-allowed'
  return outcome.status === 404 ? 'file-moved' : 'server'
}

/** Tries count only while they bring nothing new, so a poor link gets there in the end. */
export function judge(
  setback: Exclude<Setback, 'stopped'>,
  before: Streak,
  receivedBytes: number,
): { failure: DownloadFailure } | { streak: Streak; delayMs: number } {
  if (setback === 'no-space' || setback === 'not-allowed' || setback === 'gone' || setback === 'format')
    return { failure: setback }
  if (setback === 'bad-file' && before.badFiles > 0) return { failure: setback }
  const tries = receivedBytes > before.mostBytes ? 0 : before.tries
  const delayMs = RETRY_DELAYS_MS[tries]
  if (delayMs === undefined) return { failure: setback === 'file-moved' ? 'gone' : 'server' }
  const badFiles = before.badFiles + (setback === 'bad-file' ? 1 : 0)
  return {
    delayMs,
    streak: { tries: tries + 1, badFiles, mostBytes: Math.max(receivedBytes, before.mostBytes) },
  }
}
