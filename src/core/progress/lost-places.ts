import type { ServerProgress } from '../api/progress'
import { placeLossId, type LossOf, type LossDecision } from '../model/loss'
import { refOf } from '../model/refs'
import type { Losses } from '../sync/losses'
import type { ProgressTables } from './progress-tables'
import { blankRow, sentAgain, type ProgressRow } from './progress-row'

const lossOf = (row: ProgressRow, isRemoved: boolean) => ({
  kind: 'place' as const,
  id: placeLossId(row),
  accountId: row.accountId,
  ref: refOf(row),
  isRemoved,
  knownAtMs: row.seen?.updatedAtMs ?? null,
})

const wentBack = (row: ProgressRow, record: ServerProgress) =>
  row.seen !== null && record.updatedAtMs < row.seen.updatedAtMs

/** Places and marks whose record on the server is gone, or older than it was. */
export function trackLostPlaces(tables: ProgressTables, losses: Losses) {
  function startOver(row: ProgressRow) {
    const { positionSec, updatedAtMs } = row
    const oldPlace = { kind: 'replaced', positionSec, toSec: 0, atMs: updatedAtMs } as const
    tables.put(blankRow(row), positionSec > 0 ? oldPlace : null)
  }

  function settle({ ref, isRemoved }: LossOf<'place'>, outcome: LossDecision) {
    const row = tables.rowOf(ref)
    if (!isRemoved) {
      // The merge has repaired the record, and took the backup's place for another device's.
      if (outcome === 'put-back' && row.conflict?.newer === 'here') tables.put({ ...row, conflict: null })
    } else if (!row.dirty && !row.seen) {
      if (outcome === 'put-back') tables.put(sentAgain(row))
      else startOver(row)
    }
  }

  losses.onSettled(({ loss, outcome }) => loss.kind === 'place' && tables.change(() => settle(loss, outcome)))

  return {
    /** Before the record is merged into the row. */
    recordFound(row: ProgressRow, record: ServerProgress) {
      if (wentBack(row, record)) losses.note(lossOf(row, false))
      else if (losses.rows.get(placeLossId(row))?.isRemoved) losses.drop(placeLossId(row))
    },

    /** A record goes with its item too, which may still be downloaded. What has changed here since is sent anyway. */
    recordMissing(row: ProgressRow, isItemOnServer: boolean) {
      if (row.seen && isItemOnServer && !row.dirty) losses.note(lossOf(row, true))
      if (row.dirty) losses.drop(placeLossId(row))
      if (row.seen) tables.put({ ...row, seen: null, hiddenUnsent: false })
    },
  }
}
