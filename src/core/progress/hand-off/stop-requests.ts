import type { Accounts } from '../../accounts/contract'
import { WEB_CLIENT_NAME } from '../../api/item-sessions'
import { closeStream } from '../../api/streams'
import type { Foundation } from '../../foundation'
import type { PlayableRef } from '../../model/refs'
import { changedHere } from '../progress-row'
import type { ProgressTables } from '../progress-tables'
import type { OtherDevice } from './other-device'
import type { OtherDevices } from './other-devices'
import { ANSWER_WITHIN_MS } from './turn'

export const SILENT_AT_MOST_MS = 2_000

/** A Play on this device. */
export interface Play {
  sinceMs: number
  isInformed: boolean
  awaited: { deviceId: string; untilMs: number; onAnswer(): void } | null
}

export interface HandOffParts {
  accounts: Accounts
  tables: ProgressTables
  others: OtherDevices
  /** Reads the item's record, and then sends what is unsent. */
  check(ref: PlayableRef): void
}

/** This app is told of a later Play by a session with that start, and answers with the place where it stopped. */
export function createStopRequests(
  { scheduler, log }: Foundation,
  { accounts, tables, others, check }: HandOffParts,
) {
  /** Another client plays on, except for the server's web player, which stops when its session is closed. */
  function askToStop(other: OtherDevice, play: Play) {
    const { ref, session } = other
    if (!other.runsThisApp && session.clientName !== WEB_CLIENT_NAME) return
    others.stopped(other)
    if (!other.runsThisApp)
      return void closeStream(accounts.connection(ref.accountId), session).catch((error: unknown) =>
        log.note('sync', 'could not stop the web player', error),
      )
    tables.change(() => {
      const row = changedHere(tables.rowOf(ref), tables.stamp(ref.accountId, true), { conflict: null })
      tables.sessions.announce(ref, play.sinceMs, { positionSec: row.positionSec, atMs: row.updatedAtMs })
      tables.put(row)
    })
    check(ref)
  }

  function awaitAnswer({ ref, session }: OtherDevice, play: Play): Promise<void> {
    // Without a socket, the answer has to be fetched.
    for (const delayMs of [SILENT_AT_MOST_MS / 2, ANSWER_WITHIN_MS])
      scheduler.after(delayMs, () => play.awaited && check(ref))
    const untilMs = tables.nowMs(ref.accountId) + 2 * ANSWER_WITHIN_MS
    return new Promise((onAnswer) => (play.awaited = { deviceId: session.deviceId, untilMs, onAnswer }))
  }

  return { askToStop, awaitAnswer }
}
