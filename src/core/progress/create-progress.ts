import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import { isMarkedFinished, isNearlyOver, showsAsFinished } from '../model/progress'
import type { PlayableRef } from '../model/refs'
import type { Sync } from '../sync/contract'
import { createProgressCarrier } from './carry-over'
import { choosePlace } from './choose-place'
import type { ProgressService } from './contract'
import { openProgressTables } from './progress-tables'
import { createProgressSync } from './progress-sync'
import { changedHere, type ProgressRow } from './progress-row'
import { createRecorder } from './recorder'

export function createProgress(
  base: Foundation,
  { accounts, sync }: { accounts: Accounts; sync: Sync },
): ProgressService {
  const tables = openProgressTables(base, accounts)
  const progressSync = createProgressSync(base, accounts, sync, tables)
  base.ports.device.inForeground.listen(() => tables.change())

  function edit(ref: PlayableRef, apply: (row: ProgressRow, atMs: number) => void) {
    tables.change(() => apply(tables.rowOf(ref), tables.nowMs(ref.accountId)))
    void sync.push(ref.accountId)
  }

  function mark(row: ProgressRow, atMs: number, change: Partial<ProgressRow>) {
    progressSync.insist(row)
    const marked = changedHere(row, atMs, { ...change, needsOverwrite: true, conflict: null })
    const kind = marked.finishedAtMs === null ? 'unfinished' : 'finished'
    tables.put(marked, { kind, positionSec: row.positionSec, toSec: null, atMs })
  }

  return {
    ...createProgressCarrier(tables, sync),
    rows: tables.rows,
    listVersion: tables.listVersion,
    history: tables.history.rows,
    onPlaceChanged: tables.onPlaceChanged,
    handOff: progressSync.handOff,
    check: progressSync.check,
    hasUnsent: progressSync.hasUnsent,

    record(ref, durationSec) {
      const forItem = {
        send: () => void sync.push(ref.accountId),
        recount: () => sync.recount(ref.accountId),
        verify: () => progressSync.verify(ref),
        insist: () => progressSync.insist(ref),
      }
      return createRecorder(tables, forItem, ref, durationSec)
    },

    markFinished: (ref, durationSec) =>
      edit(ref, (row, atMs) => {
        if (isMarkedFinished(row)) return
        mark(row, atMs, { finishedAtMs: atMs, durationSec: durationSec || row.durationSec })
      }),

    markUnfinished: (ref) =>
      edit(ref, (row, atMs) => {
        if (!showsAsFinished(row)) return
        const positionSec = isNearlyOver(row) ? 0 : row.positionSec
        const startedAtMs = positionSec === 0 ? atMs : row.startedAtMs
        mark(row, atMs, { finishedAtMs: null, finishedFromSec: null, positionSec, startedAtMs })
      }),

    setHidden: (ref, hidden) => edit(ref, (row) => tables.put({ ...row, hidden, hiddenUnsent: true })),

    choose: (ref, side) => edit(ref, () => choosePlace(tables, ref, side)),
  }
}
