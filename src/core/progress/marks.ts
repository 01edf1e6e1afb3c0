import { isMarkedFinished, isNearlyOver, showsAsFinished } from '../model/progress'
import type { PlayableRef } from '../model/refs'
import type { Sync } from '../sync/contract'
import type { Marks } from './contract'
import { changedHere, type ProgressRow } from './progress-row'
import type { ProgressTables } from './progress-tables'

/** Since `before`, only the mark has happened, and the server has not been told. */
const isTraceless = (row: ProgressRow, before: ProgressRow) =>
  row.revision === before.revision + 1 &&
  row.sent[0]?.atMs === before.sent[0]?.atMs &&
  row.seen?.updatedAtMs === before.seen?.updatedAtMs

/** `insist` makes a mark stand, whatever a check that is under way finds. */
export function createMarks(tables: ProgressTables, sync: Sync, insist: (ref: PlayableRef) => void): Marks {
  function edit(accountId: string, apply: (atMs: number) => void) {
    tables.change(() => apply(tables.nowMs(accountId)))
    void sync.push(accountId)
  }

  function mark(row: ProgressRow, atMs: number, change: Partial<ProgressRow>, isListed = true) {
    insist(row)
    const marked = changedHere(row, atMs, { ...change, needsOverwrite: true, conflict: null })
    const kind = marked.finishedAtMs === null ? 'unfinished' : 'finished'
    tables.put(marked, isListed ? { kind, positionSec: row.positionSec, toSec: null, atMs } : null)
  }

  const finishing = (row: ProgressRow, atMs: number, durationSec: number) => ({
    finishedAtMs: atMs,
    durationSec: durationSec || row.durationSec,
  })

  function takeBack(before: ProgressRow, markedAtMs: number, atMs: number) {
    const row = tables.rowOf(before)
    if (row.finishedAtMs !== markedAtMs) return
    if (isTraceless(row, before)) tables.put({ ...before, revision: row.revision + 1 })
    else mark(row, atMs, { finishedAtMs: null }, row.positionSec > 0)
  }

  return {
    markFinished: (ref, durationSec) =>
      edit(ref.accountId, (atMs) => {
        const row = tables.rowOf(ref)
        if (!isMarkedFinished(row)) mark(row, atMs, finishing(row, atMs, durationSec))
      }),

    markUnfinished: (ref) =>
      edit(ref.accountId, (atMs) => {
        const row = tables.rowOf(ref)
        if (!showsAsFinished(row)) return
        const positionSec = isNearlyOver(row) ? 0 : row.positionSec
        const startedAtMs = positionSec === 0 ? atMs : row.startedAtMs
        mark(row, atMs, { finishedAtMs: null, finishedFromSec: null, positionSec, startedAtMs })
      }),

    markAllFinished(accountId, entries) {
      const before: ProgressRow[] = []
      let markedAtMs = 0
      edit(accountId, (atMs) => {
        markedAtMs = atMs
        for (const { ref, durationSec } of entries) {
          const row = tables.rowOf(ref)
          if (showsAsFinished(row)) continue
          before.push(row)
          // History is for going back, and an episode that was never begun has no place to go back to.
          mark(row, atMs, finishing(row, atMs, durationSec), row.positionSec > 0)
        }
      })
      const undo = () => edit(accountId, (atMs) => before.forEach((row) => takeBack(row, markedAtMs, atMs)))
      return { count: before.length, undo }
    },
  }
}
