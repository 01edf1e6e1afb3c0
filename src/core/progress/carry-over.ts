import { placeLossId } from '../model/loss'
import { statusOf } from '../model/progress'
import { keyOf, refOf, type PlayableRef } from '../model/refs'
import type { Sync } from '../sync/contract'
import type { ProgressCarrier } from './contract'
import type { ProgressTables } from './progress-tables'
import { blankRow, sentAgain, type ProgressRow } from './progress-row'

const isStarted = (row: ProgressRow) => statusOf(row) !== 'not-started'

function withPlaceOf(target: ProgressRow, source: ProgressRow, durationSec: number): ProgressRow {
  const { positionSec, finishedAtMs, finishedFromSec, updatedAtMs } = source
  // Another device that has carried over hides the old item, which says nothing of the new one.
  const hidden = source.hidden && (target.hidden || !isStarted(target))
  const place = { positionSec, finishedAtMs, finishedFromSec, updatedAtMs, hidden }
  // Another device may yet carry over a place that this one has sent and left behind.
  const sent = [...target.sent, ...source.sent]
  // A true end past the stated length stays an end.
  return sentAgain({
    ...target,
    ...place,
    sent,
    durationSec: Math.max(durationSec, positionSec),
    conflict: null,
  })
}

/** An item whose files are missing keeps its record, which would stay in Continue listening on every device. */
function leftBehind(source: ProgressRow, to: PlayableRef): ProgressRow {
  if (!source.seen || source.accountId !== to.accountId) return blankRow(source)
  // No newer than its record, which then needs no repair.
  const updatedAtMs = Math.min(source.updatedAtMs, source.seen.updatedAtMs)
  return {
    ...source,
    updatedAtMs,
    dirty: false,
    needsOverwrite: false,
    conflict: null,
    hidden: true,
    hiddenUnsent: true,
  }
}

export function createProgressCarrier(tables: ProgressTables, sync: Sync): ProgressCarrier {
  function carry(from: PlayableRef, to: PlayableRef, durationSec: number) {
    const [source, target] = [tables.rowOf(from), tables.rowOf(to)]
    for (const entry of tables.history.rows.get(keyOf(from))?.entries ?? [])
      tables.history.add(keyOf(to), entry)
    tables.history.rows.remove(keyOf(from))
    tables.sessions.moveUnsent(from, refOf(to))
    sync.losses.drop(placeLossId(from))
    if (!isStarted(source)) return source.dirty && tables.put(leftBehind(source, to))

    const sourceStands = source.updatedAtMs >= target.updatedAtMs
    const [newer, older] = sourceStands ? [source, target] : [target, source]
    const isWorthKeeping = older.positionSec > 0 && older.positionSec !== newer.positionSec
    const olderPlace = { positionSec: older.positionSec, toSec: newer.positionSec, atMs: older.updatedAtMs }
    tables.put(leftBehind(source, to))
    tables.put(
      sourceStands ? withPlaceOf(target, source, durationSec) : target,
      isWorthKeeping ? { kind: 'replaced', ...olderPlace } : null,
    )
  }

  function isOnlyHere(ref: PlayableRef) {
    const row = tables.rows.get(keyOf(ref))
    return !!row && !row.seen && !row.dirty && isStarted(row) && !sync.losses.rows.get(placeLossId(ref))
  }

  return {
    isOnlyHere,
    carryOver(from, to, durationSec) {
      tables.change(() => carry(from, to, durationSec))
      sync.recount(from.accountId)
      void sync.push(to.accountId)
    },
    leaveBehind(from, to) {
      tables.change(() => {
        tables.sessions.moveUnsent(from, refOf(to))
        if (tables.rowOf(from).dirty) tables.put(leftBehind(tables.rowOf(from), to))
      })
      sync.recount(from.accountId)
    },
    sendAgain(ref) {
      tables.change(() => isOnlyHere(ref) && tables.put(sentAgain(tables.rowOf(ref))))
      void sync.push(ref.accountId)
    },
  }
}
