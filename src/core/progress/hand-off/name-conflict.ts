import type { Connection } from '../../api/connection'
import type { ServerProgress } from '../../api/progress'
import { keyOf, type PlayableRef } from '../../model/refs'
import type { ProgressTables } from '../progress-tables'
import type { OtherDevices } from './other-devices'

/** An older place is merged without waiting to learn whose it is. This adds the name afterwards. */
export async function nameConflict(
  tables: ProgressTables,
  others: OtherDevices,
  connection: Connection,
  record: PlayableRef & ServerProgress,
) {
  const unnamed = () => {
    const { conflict } = tables.rowOf(record)
    return conflict?.there.positionSec === record.positionSec && !conflict.there.deviceName ? conflict : null
  }
  const deviceName = unnamed() && (await others.find(connection, record))?.deviceName
  tables.change(() => {
    const conflict = unnamed()
    if (!conflict || !deviceName) return
    tables.put({
      ...tables.rowOf(record),
      conflict: { ...conflict, there: { ...conflict.there, deviceName } },
    })
    tables.history.name(keyOf(record), record.positionSec, deviceName)
  })
}
