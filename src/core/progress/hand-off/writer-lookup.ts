import type { Accounts } from '../../accounts/contract'
import type { Connection } from '../../api/connection'
import { failureOf, isOutage } from '../../api/errors'
import { fetchNewestSessions, type ItemSession } from '../../api/item-sessions'
import type { ServerProgress } from '../../api/progress'
import { createEmitter } from '../../async/emitter'
import { refOf } from '../../model/refs'

/** The server stamps a session and its record one after the other, unless the client gives the time. */
const STAMPED_WITHIN_MS = 5_000

/** A record does not say who wrote it. The session with the same place and time does. */
export function createWriterLookup({ deviceInfo }: Accounts) {
  const secondDevices = createEmitter<string>()
  const runsThisApp = (session: ItemSession) => session.clientName === deviceInfo.clientName

  function wrote(session: ItemSession, record: ServerProgress): boolean {
    const apartMs = Math.abs(session.updatedAtMs - record.updatedAtMs)
    const isSamePlace = Math.abs(session.positionSec - record.positionSec) < 0.01
    return isSamePlace && (runsThisApp(session) ? apartMs === 0 : apartMs < STAMPED_WITHIN_MS)
  }

  /** Undefined for a mark, a seek, or a write of this device's. */
  async function find(connection: Connection, record: ServerProgress): Promise<ItemSession | undefined> {
    const ref = refOf({ ...record, accountId: connection.accountId })
    const sessions = await fetchNewestSessions(connection, ref).catch((error: unknown) =>
      failureOf(error) && !isOutage(error) ? [] : Promise.reject(error),
    )
    const others = sessions.filter(({ deviceId }) => deviceId !== deviceInfo.deviceId)
    if (others.some(runsThisApp)) secondDevices.emit(ref.accountId)
    return others.find((session) => wrote(session, record))
  }

  return { find, runsThisApp, onSecondDevice: secondDevices.listen }
}
