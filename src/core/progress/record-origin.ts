import type { FinishRule } from '../api/finish-rules'
import type { ServerProgress } from '../api/progress'
import type { Place } from '../model/progress'
import { AT_END_WITHIN_SEC, finishThresholdSec, isStampedAsMark, mayBeFinishedByRule } from './finish-rules'
import type { ProgressRow } from './progress-row'

// The server's record does not say who or what wrote it. These work that out from what this device knows.

export function isOwnWrite(row: ProgressRow, record: ServerProgress): boolean {
  return row.sent.some(
    ({ atMs, positionSec }) => atMs === record.updatedAtMs && positionSec === record.positionSec,
  )
}

/** One of our earlier writes, or a mark that we have since undone, has landed on top of a newer one. */
export function cameLate(row: ProgressRow, record: ServerProgress): boolean {
  const markIsUndone = row.finishedAtMs === null && row.sent.some(({ atMs }) => atMs === record.finishedAtMs)
  const acceptedAtMs = Math.max(row.seen?.updatedAtMs ?? 0, row.dirty ? 0 : row.updatedAtMs)
  return isOwnWrite(row, record) && (markIsUndone || record.updatedAtMs < acceptedAtMs)
}

/** A write of ours whose reply was lost, under a later date. */
function isRedatedOwnWrite({ dirty, sent, seen }: ProgressRow, record: ServerProgress): boolean {
  const isUnanswered = ({ atMs }: Place) => atMs > (seen?.updatedAtMs ?? 0)
  const isSame = ({ positionSec, atMs }: Place) =>
    positionSec === record.positionSec && (record.finishedAtMs ?? atMs) === atMs
  return dirty && sent.some((place) => isUnanswered(place) && isSame(place))
}

/** Hiding an item, or an idle client repeating itself, moves the record's time although nobody listened. */
export function movedElsewhere(row: ProgressRow, record: ServerProgress): boolean {
  if (isOwnWrite(row, record) || isRedatedOwnWrite(row, record)) return false
  return row.seen?.positionSec !== record.positionSec || row.seen.finishedAtMs !== record.finishedAtMs
}

/** A write that knew of no mark does not clear one at the same place, and only gives it our date. */
export function survivingMark(row: ProgressRow, record: ServerProgress): 'older' | 'newer' | null {
  if (row.finishedAtMs !== null || record.finishedAtMs === null || !isOwnWrite(row, record)) return null
  // A finish that was seen before has been judged, and may be waiting for its repair.
  if (row.seen?.finishedAtMs === record.finishedAtMs) return null
  return record.finishedAtMs > row.updatedAtMs ? 'newer' : 'older'
}

/** What passed for the library's rule was a mark under a late write's date, which its writer has now repaired. */
export function provesToBeMark(row: ProgressRow, record: ServerProgress): boolean {
  const isRedated =
    row.seen?.finishedAtMs === record.finishedAtMs && row.seen.updatedAtMs !== record.updatedAtMs
  return row.finishedFromSec !== null && isRedated && isStampedAsMark(record) && !isOwnWrite(row, record)
}

/** Opening an ebook, or hiding an item, makes a record at zero although nobody listened. */
export function isUnheard(row: ProgressRow, record: ServerProgress): boolean {
  if (record.positionSec > 0 || record.finishedAtMs !== null) return false
  return row.seen === null || (row.dirty && record.durationSec === 0)
}

/** Null unless it was the server's own rule that finished the record, and neither a mark nor the true end. */
export function ruleThresholdSec(row: ProgressRow, record: ServerProgress, rules: readonly FinishRule[]) {
  if (record.finishedAtMs === null) return null
  if (record.finishedAtMs === row.finishedAtMs && record.positionSec === row.positionSec) return null
  if (provesToBeMark(row, record)) return null
  const { seen } = row
  if (seen?.finishedAtMs === record.finishedAtMs && !movedElsewhere(row, record)) return row.finishedFromSec
  const weOnlyListened = isOwnWrite(row, record) && row.finishedAtMs === null
  if (record.durationSec === 0 || !(weOnlyListened || mayBeFinishedByRule(record))) return null
  const thresholdSec = finishThresholdSec(rules, record.episodeId !== null, record.durationSec)
  return record.positionSec > thresholdSec ? thresholdSec : null
}

/**
 * The server measures a session against the stated length, which the audio heard here may outrun.
 * Other devices would take a finish at that length for the true end.
 */
export function finishedTooSoon(
  row: ProgressRow,
  record: ServerProgress,
  rules: readonly FinishRule[],
): boolean {
  if (!isOwnWrite(row, record)) return false
  if (record.positionSec >= record.durationSec - AT_END_WITHIN_SEC) return true
  const thresholdSec = finishThresholdSec(rules, record.episodeId !== null, row.durationSec)
  return row.durationSec > record.durationSec && row.positionSec <= thresholdSec
}
