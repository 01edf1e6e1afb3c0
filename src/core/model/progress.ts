export interface Place {
  positionSec: number
  /** On the server's clock. */
  atMs: number
  /** Of the other device that reached it, once that is known. */
  deviceName?: string
}

/** This device and another have different places in one item. */
export interface Conflict {
  /** Null when this device has no place of its own: it has never played the item, or has handed it over. */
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
  /** When this hearing of it began. */
  startedAtMs: number | null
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

function shareHeard(progress: Extent | undefined): number {
  if (!progress || progress.durationSec <= 0) return 0
  return Math.min(1, progress.positionSec / progress.durationSec)
}

/** Rounded up, so that an item which has been begun never reads 0%. */
export const percentHeard = (progress: Extent | undefined) =>
  Math.ceil(Math.round(shareHeard(progress) * 1e9) / 1e7)

export function isNearlyOver(progress: Extent): boolean {
  return shareHeard(progress) >= SHOWN_AS_FINISHED_FROM
}

/** By a mark or by the true end. Play then starts over. */
export function isMarkedFinished(progress: Pick<Progress, 'finishedAtMs'> | undefined): boolean {
  return progress !== undefined && progress.finishedAtMs !== null
}

/** Also in the credits, and past the library's own threshold. Such an item keeps its place. */
export function showsAsFinished(progress: Extent | undefined): boolean {
  if (!progress) return false
  const isPastThreshold = progress.positionSec > (progress.finishedFromSec ?? Infinity)
  return isMarkedFinished(progress) || isNearlyOver(progress) || isPastThreshold
}

export function statusOf(progress: Extent | undefined): ListeningStatus {
  if (showsAsFinished(progress)) return 'finished'
  return progress && progress.positionSec > 0 ? 'in-progress' : 'not-started'
}

export function resumePositionSec(progress: Extent | undefined): number {
  return !progress || isMarkedFinished(progress) ? 0 : progress.positionSec
}

/** A place past the stated length lies in audio that is longer than stated, or missing for now. */
export function knownLengthSec(progress: Extent | undefined, statedSec: number): number {
  return progress && progress.positionSec > statedSec ? Math.max(progress.durationSec, statedSec) : statedSec
}

export const timeLeftSec = (progress: Extent | undefined, statedSec: number) =>
  Math.max(knownLengthSec(progress, statedSec) - resumePositionSec(progress), 0)

/** Finished or not, on any device, unless it is hidden. */
export function lastHeardBook(rows: readonly Progress[], accountId: string): Progress | null {
  let last: Progress | null = null
  for (const row of rows) {
    const counts =
      row.accountId === accountId && !row.episodeId && !row.hidden && statusOf(row) !== 'not-started'
    if (counts && (!last || row.updatedAtMs > last.updatedAtMs)) last = row
  }
  return last
}

/** The conflict, while another device's place is the newer one and the listener has yet to settle it. */
export function overtakingConflict(progress: Pick<Progress, 'conflict'> | undefined): Conflict | null {
  return progress?.conflict?.newer === 'there' ? progress.conflict : null
}
