import type { FinishRule } from '../api/finish-rules'
import type { ServerProgress } from '../api/progress'
import { overtakingConflict, type Place } from '../model/progress'
import type { HistoryEntry } from './contract'
import { hasUncheckedDate } from './record-dates'
import type { ProgressRow } from './progress-row'
import {
  cameLate,
  finishedTooSoon,
  isUnheard,
  movedElsewhere,
  provesToBeMark,
  ruleThresholdSec,
  survivingMark,
} from './record-origin'

export interface Merged {
  row: ProgressRow
  /** The place that did not stand. */
  history: HistoryEntry | null
}

export interface MergeMoment {
  nowMs: number
  /** From `finishRulesFor`, for a record that is news to the row. */
  finishRules: readonly FinishRule[]
  /** When the row last changed before a Play or seek that was made without knowing the server's record. */
  uninformedSinceMs?: number
  /** When the record's place was reached, where its own date may be that of its arrival. */
  heardAtMs?: number
  /** Of the device that wrote the record. */
  deviceName?: string
  /** Set while two devices play, when the later Play decides and not the later write. */
  stands?: 'here' | 'there'
}

/** Places closer than this are the same to a listener. */
const SAME_PLACE_SEC = 5
/** The server's clock is known only from a header with whole seconds. */
const CLOCK_ERROR_MS = 3_000

/** The one rule for two places in an item: the newer stands, and the other is kept. */
export function merge(local: ProgressRow, record: ServerProgress, moment: MergeMoment): Merged {
  const { positionSec, finishedAtMs, updatedAtMs } = record
  const thresholdSec = ruleThresholdSec(local, record, moment.finishRules)
  const row: ProgressRow = {
    ...local,
    durationSec: local.durationSec || record.durationSec,
    startedAtMs: local.startedAtMs ?? record.startedAtMs ?? null,
    hidden: local.hiddenUnsent || local.dirty ? local.hidden : record.hidden,
    finishedFromSec: local.needsOverwrite ? local.finishedFromSec : thresholdSec,
    seen: { positionSec, finishedAtMs, updatedAtMs },
  }
  const isNewFinish = thresholdSec !== null && local.seen?.finishedAtMs !== finishedAtMs
  const toRepair = { ...row, finishedFromSec: null, dirty: true, needsOverwrite: true }
  const survivor = thresholdSec === null ? survivingMark(local, record) : null
  if (cameLate(local, record) || survivor === 'older') return { row: toRepair, history: null }
  if (isNewFinish && finishedTooSoon(local, record, moment.finishRules)) {
    return { row: { ...toRepair, overwriteFromSec: thresholdSec }, history: null }
  }
  const isMarkedElsewhere = survivor === 'newer' || provesToBeMark(local, record)
  if (!moment.stands && !isMarkedElsewhere && !movedElsewhere(local, record)) return { row, history: null }

  // No record can be newer than the moment at which it was read, whatever its writer's clock said.
  const atMs = Math.min(updatedAtMs, moment.heardAtMs ?? Infinity, moment.nowMs)
  const there = { positionSec, atMs, deviceName: moment.deviceName }
  const theirs = thresholdSec === null ? record : { ...record, finishedAtMs: null }
  if (!moment.stands && isUnheard(local, record)) {
    const hasPlace = local.positionSec > 0 || local.finishedAtMs !== null
    return hasPlace ? keep(row, theirs, there) : { row, history: null }
  }
  const changesAnything = differ(placeOf(local), there) || theirs.finishedAtMs !== null
  const sinceMs = (changesAnything ? moment.uninformedSinceMs : undefined) ?? local.updatedAtMs
  const isLater = hasUncheckedDate(local, record) || there.atMs + (local.dirty ? 0 : CLOCK_ERROR_MS) > sinceMs
  const thereIsNewer = moment.stands ? moment.stands === 'there' : isLater
  return thereIsNewer
    ? adopt({ ...row, finishedFromSec: thresholdSec }, theirs, there)
    : keep(row, theirs, there)
}

const differ = (a: Place, b: Place) => Math.abs(a.positionSec - b.positionSec) > SAME_PLACE_SEC
const placeOf = (row: ProgressRow): Place => ({ positionSec: row.positionSec, atMs: row.updatedAtMs })

function adopt(row: ProgressRow, record: ServerProgress, there: Place): Merged {
  const before = placeOf(row)
  const following = overtakingConflict(row) !== null
  const started = row.positionSec > 0 && row.finishedAtMs === null && !row.isHandedOver
  const here = following ? (row.conflict?.here ?? null) : started ? before : null
  const worthOffering = record.finishedAtMs === null && (here ? differ(here, there) : there.positionSec > 0)
  return {
    row: {
      ...row,
      positionSec: there.positionSec,
      durationSec: record.durationSec || row.durationSec,
      finishedAtMs: record.finishedAtMs,
      hidden: row.hiddenUnsent ? row.hidden : record.hidden,
      updatedAtMs: there.atMs,
      dirty: false,
      needsOverwrite: false,
      conflict: worthOffering ? { here, there, newer: 'there' } : null,
    },
    // Following a device as it plays would otherwise add an entry every few seconds.
    history:
      !following && before.positionSec > 0 && before.positionSec !== there.positionSec
        ? { kind: 'replaced', ...before, toSec: there.positionSec, deviceName: there.deviceName }
        : null,
  }
}

/** Also repairs a record that a late or careless write has set back. */
function keep(row: ProgressRow, record: ServerProgress, there: Place): Merged {
  const here = placeOf(row)
  const worthOffering = row.finishedAtMs === null && record.finishedAtMs === null && differ(here, there)
  const conflict = worthOffering && there.positionSec > 0 ? { here, there, newer: 'here' as const } : null
  return {
    row: {
      ...row,
      dirty: true,
      needsOverwrite: row.needsOverwrite || !row.dirty,
      conflict: overtakingConflict(row) ?? conflict,
    },
    history: there.positionSec > 0 ? { kind: 'elsewhere', ...there, toSec: null } : null,
  }
}
