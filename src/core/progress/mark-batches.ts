import type { Connection } from '../api/connection'
import { overwriteAll } from '../api/progress'
import type { Foundation } from '../foundation'
import { keyOf } from '../model/refs'
import type { Sync, UnsentChange } from '../sync/contract'
import type { ProgressRow } from './progress-row'
import type { ProgressTables } from './progress-tables'
import { onceAccepted, placeToSend, whileSending } from './sent-place'
import { discardUnsent } from './unsent-progress'

const MOST_SENT_SINGLY = 5
/** A run sends one batch, so that listening never waits behind thousands of marks. */
const MARKS_PER_RUN = 100

/** Many episodes' marks, as one change. Sent singly, each would cost three requests and an event with every record. */
export function createMarkBatches(
  { store }: Foundation,
  sync: Sync,
  tables: ProgressTables,
  pullAll: (connection: Connection) => Promise<void>,
) {
  function bareMarks(accountId: string): ProgressRow[] {
    const listened = new Set(tables.sessions.unsent(accountId).map(keyOf))
    const isMark = (row: ProgressRow) =>
      row.needsOverwrite && (row.finishedAtMs !== null || row.positionSec === 0)
    return tables
      .unsentRows(accountId)
      .filter(
        (row) => row.episodeId !== null && isMark(row) && !row.hiddenUnsent && !listened.has(keyOf(row)),
      )
  }

  async function send(connection: Connection) {
    const { accountId } = connection
    await pullAll(connection)
    tables.change()
    const nowMs = tables.nowMs(accountId)
    const batch = bareMarks(accountId)
      .slice(0, MARKS_PER_RUN)
      .map((row) => ({ row, place: placeToSend(row, nowMs) }))
    if (batch.length === 0) return
    tables.change(() => batch.forEach(({ row, place }) => tables.put(whileSending(row, [place]))))
    await store.flush()
    await overwriteAll(
      connection,
      batch.map(({ row, place }) => ({ wanted: { ...row, updatedAtMs: place.atMs }, present: row.seen })),
    )
    tables.change(() =>
      batch.forEach(({ row, place }) => tables.put(onceAccepted(tables.rowOf(row), row, place, true))),
    )
    void sync.push(accountId)
  }

  /** Null while there are few enough to be sent like any other change. */
  return function batchFor(accountId: string): { keys: Set<string>; change: UnsentChange } | null {
    const rows = bareMarks(accountId)
    if (rows.length <= MOST_SENT_SINGLY) return null
    const change: UnsentChange = {
      id: `marks/${accountId}`,
      version: String(rows.reduce((sum, { revision }) => sum + revision, 0)),
      subject: { kind: 'marks', count: rows.length },
      send,
      discard: () => tables.change(() => rows.forEach((row) => discardUnsent(tables, row))),
    }
    return { keys: new Set(rows.map(keyOf)), change }
  }
}
