import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import type { PlayableRef } from '../model/refs'
import type { Sync } from '../sync/contract'
import { createProgressCarrier } from './carry-over'
import { choosePlace } from './choose-place'
import type { ProgressService } from './contract'
import { createMarks } from './marks'
import { openProgressTables } from './progress-tables'
import { createProgressSync } from './progress-sync'
import type { ProgressRow } from './progress-row'
import { createRecorder } from './recorder'

export function createProgress(
  base: Foundation,
  { accounts, sync }: { accounts: Accounts; sync: Sync },
): ProgressService {
  const tables = openProgressTables(base, accounts)
  const progressSync = createProgressSync(base, accounts, sync, tables)
  base.ports.device.inForeground.listen(() => tables.change())

  function edit(ref: PlayableRef, apply: (row: ProgressRow) => void) {
    tables.change(() => apply(tables.rowOf(ref)))
    void sync.push(ref.accountId)
  }

  return {
    ...createProgressCarrier(tables, sync),
    ...createMarks(tables, sync, progressSync.insist),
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

    setHidden: (ref, hidden) => edit(ref, (row) => tables.put({ ...row, hidden, hiddenUnsent: true })),

    choose: (ref, side) => edit(ref, () => choosePlace(tables, ref, side)),
  }
}
