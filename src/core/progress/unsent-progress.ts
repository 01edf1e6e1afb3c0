import type { ProgressEdit } from '../sync/contract'
import { mayBeFinishedByRule } from './finish-rules'
import type { ProgressRow } from './progress-row'

/** The weightiest thing that waits to be sent. A row that is in step can still have listening time to send. */
export function unsentEditOf(row: ProgressRow): ProgressEdit {
  if (row.dirty) return row.finishedAtMs === null ? 'moved' : 'finished'
  if (row.hiddenUnsent) return row.hidden ? 'hidden' : 'shown'
  return 'listened'
}

function lastServerPlace({ seen, durationSec }: ProgressRow): Partial<ProgressRow> {
  if (!seen) return { positionSec: 0, finishedAtMs: null, finishedFromSec: null }
  if (!mayBeFinishedByRule({ ...seen, durationSec })) return { ...seen, finishedFromSec: null }
  // Without the libraries' rules at hand, the reading that keeps the place is the safe one.
  return { ...seen, finishedAtMs: null, finishedFromSec: seen.positionSec - 1 }
}

export function withoutUnsent(row: ProgressRow): ProgressRow {
  return {
    ...row,
    ...(row.dirty && { ...lastServerPlace(row), conflict: null }),
    hidden: row.hiddenUnsent ? !row.hidden : row.hidden,
    dirty: false,
    needsOverwrite: false,
    hiddenUnsent: false,
    revision: row.revision + 1,
    // An upload that is under way may still land, and must then be followed like anyone's.
    sent: [],
  }
}
