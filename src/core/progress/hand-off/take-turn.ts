import type { Merged } from '../merge'
import { changedHere } from '../progress-row'
import type { ProgressTables } from '../progress-tables'
import type { OtherDevice } from './other-device'
import type { Turn } from './turn'

export const standingSide = (turn: Turn) => (turn === 'answer' || turn === 'overrule' ? 'here' : 'there')

/** Saves a merge that was made with the turn's `standingSide`. Only inside `tables.change`. */
export function saveTurn(tables: ProgressTables, turn: Turn, other: OtherDevice, { row, history }: Merged) {
  const { ref, positionSec, atMs, deviceName } = other
  const withoutOwnPlace = { here: null, there: { positionSec, atMs, deviceName }, newer: 'there' } as const
  const sharedSec = Math.max(tables.nowMs(ref.accountId) - other.sinceMs, 0) / 1000
  switch (turn) {
    case 'answer': {
      const stoppedAtMs = tables.stamp(ref.accountId, false)
      // A device that waits for the answer has made no sound yet.
      tables.sessions.end(ref, stoppedAtMs, Math.min(sharedSec, other.session.listenedSec))
      return tables.put(changedHere(row, stoppedAtMs, { conflict: null, isHandedOver: true }))
    }
    case 'hand-over':
      tables.sessions.end(ref, atMs - 1, sharedSec)
      return tables.put({ ...row, conflict: withoutOwnPlace, isHandedOver: true }, history)
    case 'yield':
      tables.sessions.end(ref, atMs - 1, 0)
      return tables.put(row, history)
    case 'follow':
      return tables.put({ ...row, conflict: withoutOwnPlace }, history)
    case 'overrule':
      return tables.put(other.isPlaying || other.runsThisApp ? { ...row, conflict: null } : row, history)
  }
}
