import { overtakingConflict } from '../../model/progress'
import type { ProgressRow } from '../progress-row'
import type { OtherDevice } from './other-device'

/**
 * A merge takes two places that are close for one. A client that was left running only passes ours, and would
 * carry it along from there.
 */
export function keepOwnPlace(before: ProgressRow, merged: ProgressRow, other: OtherDevice): ProgressRow {
  const { positionSec, atMs, deviceName } = other
  if (merged.conflict || merged.finishedAtMs !== null || merged.positionSec !== positionSec) return merged
  const here = overtakingConflict(before)?.here ?? {
    positionSec: before.positionSec,
    atMs: before.updatedAtMs,
  }
  return { ...merged, conflict: { here, there: { positionSec, atMs, deviceName }, newer: 'there' } }
}
