import type { Connection } from '../api/connection'
import { fetchNewestSessions, isAtPlaceOf } from '../api/item-sessions'
import type { ServerProgress } from '../api/progress'
import type { ProgressRow } from './progress-row'

// The write that makes a record is dated on arrival, though its session may have been heard days before.

/** The server reads its clock once for each of a new record's two dates. */
const MADE_WITHIN_MS = 50

const isTimeOfMaking = (record: ServerProgress, atMs: number) =>
  Math.abs(atMs - (record.startedAtMs ?? Infinity)) <= MADE_WITHIN_MS

const isOwnDate = ({ sent }: ProgressRow, dateMs: number) => sent.some(({ atMs }) => atMs === dateMs)

/** Whether a record would replace the row's place on the strength of such a date. */
export function mayBeOlderThanDated(row: ProgressRow, record: ServerProgress): boolean {
  const isAnotherPlace =
    record.finishedAtMs === null && record.positionSec > 0 && record.positionSec !== row.positionSec
  const isNews = record.updatedAtMs !== row.seen?.updatedAtMs && !isOwnDate(row, record.updatedAtMs)
  return row.updatedAtMs > 0 && isAnotherPlace && isNews && isTimeOfMaking(record, record.updatedAtMs)
}

/** A date that was taken over may be that of an arrival or a page turn. Only its writer can defend it. */
export function hasUncheckedDate(row: ProgressRow, record: ServerProgress): boolean {
  const isTakenOver = !row.dirty && !isOwnDate(row, row.updatedAtMs)
  return isTakenOver && (record.isReadToo || isTimeOfMaking(record, row.updatedAtMs))
}

/** Undefined unless a session made the record. */
export async function fetchHeardAtMs(connection: Connection, record: ServerProgress) {
  const sessions = await fetchNewestSessions(connection, record)
  return sessions.find((session) => isAtPlaceOf(session, record))?.updatedAtMs
}
