import { atom } from 'nanostores'
import type { Accounts } from '../../accounts/contract'
import type { Connection } from '../../api/connection'
import type { ServerProgress } from '../../api/progress'
import type { Foundation } from '../../foundation'
import { keyOf, refOf, type PlayableRef } from '../../model/refs'
import { afterReport, LONGEST_REPORT_GAP_MS, playsUntilMs, type OtherDevice } from './other-device'
import { createWriterLookup } from './writer-lookup'

const ASK_AFTER_DUE_MS = 3_000

export type OtherDevices = ReturnType<typeof watchOtherDevices>

/** Who has been listening to what in the last minute or two. */
export function watchOtherDevices(base: Foundation, accounts: Accounts, check: (ref: PlayableRef) => void) {
  const writers = createWriterLookup(accounts)
  const recent = atom<readonly OtherDevice[]>([])
  let lastEvent: { sessionId: string | undefined; atMs: number } | null = null

  const nowMsOf = (ref: PlayableRef) => accounts.connection(ref.accountId).serverNowMs()
  const on = (ref: PlayableRef) => recent.get().filter((other) => keyOf(other.ref) === keyOf(ref))
  const replace = (other: OtherDevice | undefined, ...next: OtherDevice[]) =>
    recent.set([...recent.get().filter((known) => known !== other), ...next])

  function follow(other: OtherDevice) {
    const at = (atMs: number, run: () => void) =>
      accounts.scope(other.ref.accountId)?.scheduler.after(atMs - nowMsOf(other.ref), run)
    const isLatest = () => recent.get().includes(other)
    at(other.atMs + LONGEST_REPORT_GAP_MS * 2, () =>
      recent.set(
        recent.get().filter((known) => known.session !== other.session || known.atMs !== other.atMs),
      ),
    )
    if (!other.isPlaying) return
    // Without a socket, nothing else would bring the next report.
    at(other.nextReportDueMs + ASK_AFTER_DUE_MS, () => {
      if (isLatest() && base.ports.device.inForeground.get()) check(other.ref)
    })
    at(playsUntilMs(other), () => isLatest() && stopped(other))
  }

  const stopped = (other: OtherDevice) => replace(other, { ...other, isPlaying: false })

  /** Whether a record is recent enough for its writer to be playing still, and that writer is yet to be found. */
  function isUnexplained(ref: PlayableRef, { updatedAtMs }: ServerProgress): boolean {
    const isRecent = Math.abs(nowMsOf(ref) - updatedAtMs) < LONGEST_REPORT_GAP_MS
    return isRecent && !on(ref).some(({ atMs }) => atMs === updatedAtMs)
  }

  return {
    ...writers,
    recent,
    isUnexplained,
    /** For a device that has been told to stop. */
    stopped: (other: OtherDevice) => recent.get().includes(other) && stopped(other),
    playing: (ref: PlayableRef) =>
      on(ref)
        .filter((other) => playsUntilMs(other) > nowMsOf(ref))
        .sort((a, b) => b.sinceMs - a.sinceMs)[0],

    noteClosed(sessionId: unknown) {
      recent
        .get()
        .filter(({ session }) => session.id === sessionId)
        .forEach(stopped)
    },

    /** A live event names its session, which spares a request for one that is known. */
    noteEvent(sessionId: string | undefined, record: ServerProgress) {
      lastEvent = { sessionId, atMs: record.updatedAtMs }
    },

    async identify(connection: Connection, record: ServerProgress): Promise<OtherDevice | undefined> {
      const ref = refOf({ ...record, accountId: connection.accountId })
      const { positionSec, updatedAtMs: atMs } = record
      const namedId = lastEvent?.atMs === atMs ? lastEvent.sessionId : undefined
      const session =
        on(ref).find((other) => other.session.id === namedId)?.session ??
        (await writers.find(connection, record))
      if (!session) {
        if (record.finishedAtMs !== null) on(ref).forEach(stopped)
        return undefined
      }
      const earlier = on(ref).find((other) => other.session.deviceId === session.deviceId)
      const runsThisApp = writers.runsThisApp(session)
      const other = afterReport(earlier, { ref, session, runsThisApp, positionSec, atMs })
      replace(earlier, other)
      follow(other)
      return other
    },
  }
}
