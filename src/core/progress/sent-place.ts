import type { Place } from '../model/progress'
import type { ProgressRow } from './progress-row'

const MOST_SENT_PLACES = 8

/** A write never carries a time that is yet to come. */
export const placeToSend = (row: ProgressRow, nowMs: number): Place => ({
  positionSec: row.positionSec,
  atMs: Math.min(row.updatedAtMs, nowMs),
})

/** The row as it is saved before an upload of these places. */
export const whileSending = (row: ProgressRow, places: Place[]): ProgressRow => ({
  ...row,
  sent: [...places, ...row.sent]
    .filter((entry, index, all) => index === all.findIndex(({ atMs }) => atMs === entry.atMs))
    .slice(0, MOST_SENT_PLACES),
})

/** The row once the server has taken `place` from `sent`, which is the row as it was then. */
export function onceAccepted(
  latest: ProgressRow,
  sent: ProgressRow,
  place: Place,
  wasOverwrite: boolean,
): ProgressRow {
  // A change that was discarded meanwhile is left for the next pull to find.
  if (latest.sent.length === 0) return latest
  return {
    ...latest,
    seen: { positionSec: place.positionSec, finishedAtMs: sent.finishedAtMs, updatedAtMs: place.atMs },
    // An overwrite also takes back a finish by the library's rule.
    ...(wasOverwrite && { finishedFromSec: null }),
    ...(latest.revision === sent.revision && {
      updatedAtMs: place.atMs,
      dirty: false,
      needsOverwrite: false,
    }),
  }
}
