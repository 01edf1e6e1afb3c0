import type { Accounts } from '../../accounts/contract'
import type { Connection } from '../../api/connection'
import { fetchNewestSessions, isAtPlaceOf, type ItemSession } from '../../api/item-sessions'
import type { ServerProgress } from '../../api/progress'
import { createEmitter } from '../../async/emitter'

/** The server stamps a session and its record one after the other, unless the client gives the time. */
const STAMPED_WITHIN_MS = 5_000

/** A record does not say who wrote it. The session with the same place and time does. */
export function createWriterLookup({ deviceInfo }: Accounts) {
  const secondDevices = createEmitter<string>()
  const runsThisApp = (session: ItemSession) => session.clientName === deviceInfo.clientName

  function wrote(session: ItemSession, record: ServerProgress): boolean {
    const apartMs = Math.abs(session.updatedAtMs - record.updatedAtMs)
    return (
      isAtPlaceOf(session, record) && (runsThisApp(session) ? apartMs === 0 : apartMs < STAMPED_WITHIN_MS)
    )
  }

  /** Undefined for a mark, a seek, or a write of this device's. */
  async function find(connection: Connection, record: ServerProgress): Promise<ItemSession | undefined> {
    const sessions = await fetchNewestSessions(connection, record)
    const others = sessions.filter(({ deviceId }) => deviceId !== deviceInfo.deviceId)
    if (others.some(runsThisApp)) secondDevices.emit(connection.accountId)
    return others.find((session) => wrote(session, record))
  }

  return { find, runsThisApp, onSecondDevice: secondDevices.listen }
}
