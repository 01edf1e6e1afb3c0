export interface Place {
  positionSec: number
  /** On the server's clock. */
  atMs: number
}

/** This device and another have different places in one item. */
export interface Conflict {
  /** Null when this device has never played the item. */
  here: Place | null
  there: Place
  newer: 'here' | 'there'
}

export interface Progress {
  accountId: string
  itemId: string
  episodeId: string | null
  /** The newest place known, wherever it was reached. */
  positionSec: number
  durationSec: number
  /** Set by a mark or by the true end, never by the share heard. */
  finishedAtMs: number | null
  /** Where the server's own rule starts to count it as finished, once it has. It only changes what is shown. */
  finishedFromSec: number | null
  hidden: boolean
  updatedAtMs: number
  dirty: boolean
  conflict: Conflict | null
}

export type ListeningStatus = 'not-started' | 'in-progress' | 'finished'

type Extent = Pick<Progress, 'positionSec' | 'durationSec' | 'finishedAtMs'> &
  Partial<Pick<Progress, 'finishedFromSec'>>

const SHOWN_AS_FINISHED_FROM = 0.98

export function shareHeard(progress: Extent | undefined): number {
  if (!progress || progress.durationSec <= 0) return 0
  return Math.min(1, progress.positionSec / progress.durationSec)
}

export function isNearlyOver(progress: Extent): boolean {
  return shareHeard(progress) >= SHOWN_AS_FINISHED_FROM
}

export function statusOf(progress: Extent | undefined): ListeningStatus {
  if (!progress) return 'not-started'
  if (progress.finishedAtMs !== null || isNearlyOver(progress)) return 'finished'
  if (progress.positionSec > (progress.finishedFromSec ?? Infinity)) return 'finished'
  return progress.positionSec > 0 ? 'in-progress' : 'not-started'
}

/** Where Play starts. An item that only shows as finished keeps its place. */
export function resumePositionSec(progress: Extent | undefined): number {
  return !progress || progress.finishedAtMs !== null ? 0 : progress.positionSec
}
