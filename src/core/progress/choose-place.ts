import { keyOf, type PlayableRef } from '../model/refs'
import { changedHere } from './progress-row'
import type { ProgressTables } from './progress-tables'

/** Settles a conflict, and lists the other place in History. Only inside `tables.change`. */
export function choosePlace(tables: ProgressTables, ref: PlayableRef, side: 'here' | 'there') {
  const row = tables.rowOf(ref)
  if (!row.conflict) return
  const { here, there, newer } = row.conflict
  const { deviceName, positionSec: toSec } = there
  const chosen = side === 'here' && here ? here : there
  if (chosen === here) tables.history.add(keyOf(ref), { kind: 'elsewhere', ...there, toSec: null })
  else if (here) tables.history.add(keyOf(ref), { kind: 'replaced', ...here, toSec, deviceName })
  const settled = { ...row, conflict: null }
  if (chosen === row.conflict[newer]) return tables.put(settled)
  tables.put(changedHere(settled, tables.nowMs(ref.accountId), { positionSec: chosen.positionSec }))
}
