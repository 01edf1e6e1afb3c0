import type { ServerProgress } from '../api/progress'
import type { Place } from '../model/progress'
import type { HistoryEntry } from './contract'
import type { ProgressRow } from './progress-row'

interface Merged {
  row: ProgressRow
  /** The place that did not stand. */
  history: HistoryEntry | null
}

interface MergeMoment {
  nowMs: number
  /** When the row last changed before a Play or seek that was made without knowing the server's record. */
  uninformedSinceMs?: number
}

/** Places closer than this are the same to a listener. */
const SAME_PLACE_SEC = 5
/** The server's clock is known only from a header with whole seconds. */
const CLOCK_ERROR_MS = 3_000

export function isOwnWrite(row: ProgressRow, record: ServerProgress): boolean {
  return row.sent.some(
    ({ atMs, positionSec }) => atMs === record.updatedAtMs && positionSec === record.positionSec,
  )
}

/** One of our earlier writes, or a mark that we have since undone, has landed on top of a newer one. */
function cameLate(row: ProgressRow, record: ServerProgress): boolean {
  const markIsUndone = row.finishedAtMs === null && row.sent.some(({ atMs }) => atMs === record.finishedAtMs)
  return isOwnWrite(row, record) && (markIsUndone || record.updatedAtMs < (row.seen?.updatedAtMs ?? 0))
}

/** Hiding an item, or an idle client repeating itself, moves the record's time although nobody listened. */
function movedElsewhere(row: ProgressRow, record: ServerProgress): boolean {
  if (isOwnWrite(row, record)) return false
  return row.seen?.positionSec !== record.positionSec || row.seen.finishedAtMs !== record.finishedAtMs
}

/** The one rule for two places in an item: the newer stands, and the other is kept. */
export function merge(local: ProgressRow, record: ServerProgress, moment: MergeMoment): Merged {
  const { positionSec, finishedAtMs, updatedAtMs } = record
  const row: ProgressRow = {
    ...local,
    durationSec: local.durationSec || record.durationSec,
    hidden: local.hiddenUnsent || local.dirty ? local.hidden : record.hidden,
    refused: false,
    seen: { positionSec, finishedAtMs, updatedAtMs },
  }
  if (cameLate(local, record)) {
    return { row: { ...row, dirty: true, needsOverwrite: true }, history: null }
  }
  if (!movedElsewhere(local, record)) return { row, history: null }

  // No record can be newer than the moment at which it was read, whatever its writer's clock said.
  const there = { positionSec, atMs: Math.min(updatedAtMs, moment.nowMs) }
  const changesAnything = differ(placeOf(local), there) || finishedAtMs !== null
  const sinceMs = (changesAnything ? moment.uninformedSinceMs : undefined) ?? local.updatedAtMs
  const thereIsNewer = there.atMs + (local.dirty ? 0 : CLOCK_ERROR_MS) > sinceMs
  return thereIsNewer ? adopt(row, record, there) : keep(row, record, there)
}

const differ = (a: Place, b: Place) => Math.abs(a.positionSec - b.positionSec) > SAME_PLACE_SEC
const placeOf = (row: ProgressRow): Place => ({ positionSec: row.positionSec, atMs: row.updatedAtMs })

function adopt(row: ProgressRow, record: ServerProgress, there: Place): Merged {
  const before = placeOf(row)
  const following = row.conflict?.newer === 'there'
  const started = row.positionSec > 0 && row.finishedAtMs === null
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
        ? { kind: 'replaced', ...before, toSec: there.positionSec }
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
      conflict: row.conflict?.newer === 'there' ? row.conflict : conflict,
    },
    history: there.positionSec > 0 ? { kind: 'elsewhere', ...there, toSec: null } : null,
  }
}
