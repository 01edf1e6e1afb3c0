import type { Connection } from '../api/connection'
import { sessionIdInEvent } from '../api/item-sessions'
import { progressInSessionEvent, progressInUserEvent, type ServerProgress } from '../api/progress'
import { keyOf, refOf, type PlayableRef } from '../model/refs'
import type { Rows } from '../store/table'
import type { OtherDevices } from './hand-off/other-devices'
import type { ProgressRow } from './progress-row'
import { isNews, newestByKey } from './puller'
import { isOwnWrite } from './record-origin'

/** Our own write coming back, with nothing added by the server. */
const isEcho = (row: ProgressRow, record: ServerProgress) =>
  isOwnWrite(row, record) && row.hidden === record.hidden && row.seen?.finishedAtMs === record.finishedAtMs

/** Names the items that live events say have changed. An event may be older than a write that is under way. */
export function watchLiveProgress(
  connection: Connection,
  rows: Rows<ProgressRow>,
  others: OtherDevices,
  onChanged: (refs: PlayableRef[]) => void,
) {
  const { accountId } = connection

  const changedAmong = (records: Map<string, ServerProgress>) =>
    [...records].flatMap(([key, record]) => {
      const row = rows.get(key)
      return isNews(row, record) && !(row && isEcho(row, record)) ? [refOf({ accountId, ...record })] : []
    })

  connection.onLive('user_item_progress_updated', (payload) => {
    const record = progressInSessionEvent(payload)
    if (!record) return
    const ref = refOf({ accountId, ...record })
    const row = rows.get(keyOf(ref))
    others.noteEvent(sessionIdInEvent(payload), record)
    // A first write reaches the record before its session exists to say whose it is.
    const namesWriter = !(row && isOwnWrite(row, record)) && others.isUnexplained(ref, record)
    onChanged(namesWriter ? [ref] : changedAmong(newestByKey(accountId, [record])))
  })

  connection.onLive('user_session_closed', others.noteClosed)

  connection.onLive('user_updated', (payload) => {
    const all = progressInUserEvent(payload)
    if (!all) return
    const records = newestByKey(accountId, all)
    const gone = rows
      .all()
      .filter((row) => row.accountId === accountId && row.seen && !records.has(keyOf(row)))
    onChanged([...changedAmong(records), ...gone])
  })
}
