import { keyOf, type PlayableRef } from '../model/refs'
import type { ProgressEdit } from '../sync/contract'
import { mayBeFinishedByRule } from './finish-rules'
import type { ProgressTables } from './progress-tables'
import type { ProgressRow } from './progress-row'

/** Those with a change or with listening time to send, oldest first. */
export function unsentRows(tables: ProgressTables, accountId: string): ProgressRow[] {
  const refs = [...tables.unsentRows(accountId), ...tables.sessions.unsent(accountId)]
  const rows = new Map(refs.map((ref) => [keyOf(ref), tables.rowOf(ref)]))
  return [...rows.values()].sort((a, b) => a.updatedAtMs - b.updatedAtMs)
}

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

function withoutUnsent(row: ProgressRow): ProgressRow {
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

export function discardUnsent(tables: ProgressTables, ref: PlayableRef) {
  tables.change(() => {
    const row = tables.rowOf(ref)
    const reverted = withoutUnsent(row)
    const left = { positionSec: row.positionSec, toSec: reverted.positionSec, atMs: row.updatedAtMs }
    tables.put(reverted, row.dirty ? { kind: 'replaced', ...left } : null)
    tables.sessions.discardUnsent(ref)
  })
}
