import type { Accounts } from '../accounts/contract'
import type { Connection } from '../api/connection'
import { ServerError } from '../api/errors'
import { reportSessions, type SessionReport } from '../api/listening-sessions'
import { fetchProgress, overwriteProgress, sendHidden } from '../api/progress'
import type { Foundation } from '../foundation'
import { keyOf, type PlayableRef } from '../model/refs'
import type { Sync } from '../sync/contract'
import { sessionFinishesFromSec } from './finish-rules'
import type { ProgressTables } from './progress-tables'
import type { ProgressRow } from './progress-row'
import { onceAccepted, placeToSend, whileSending } from './sent-place'
import type { ListeningSession } from './sessions'

const SESSIONS_PER_REQUEST = 5

const itemIsGone = () => new ServerError({ kind: 'status', status: 404, text: 'Media item not found' })

/** A session that goes further would finish an item that is not finished. */
function furthestReportSec({ finishedAtMs, durationSec, overwriteFromSec }: ProgressRow): number {
  if (finishedAtMs !== null) return Infinity
  const fromSec = Math.min(overwriteFromSec ?? Infinity, sessionFinishesFromSec(durationSec || Infinity))
  return Math.max(fromSec, 0)
}

/** Sends one item's unsent work. Its record must have been pulled just before. Resolves false on losing a race. */
export function createSender(
  { store }: Foundation,
  accounts: Accounts,
  tables: ProgressTables,
  { itemNames, receipts }: Sync,
) {
  const amend = (ref: PlayableRef, change: (row: ProgressRow) => Partial<ProgressRow>) =>
    tables.change(() => tables.put({ ...tables.rowOf(ref), ...change(tables.rowOf(ref)) }))

  /** A session never carries a place over the one that stands, nor a time that is yet to come. */
  function reportOf(session: ListeningSession, row: ProgressRow, nowMs: number): SessionReport {
    const recordMs = row.dirty ? row.updatedAtMs : (row.seen?.updatedAtMs ?? row.updatedAtMs)
    const furthestSec = furthestReportSec(row)
    // Dated just before the place, only its time counts. A late write can still let it stand, so it stops short too.
    const latestMs = row.positionSec > furthestSec ? Math.min(recordMs, nowMs) - 1 : nowMs
    const updatedAtMs = Math.min(session.updatedAtMs, latestMs)
    const couldStand = updatedAtMs >= Math.min(row.updatedAtMs, recordMs, nowMs)
    const positionSec = Math.min(couldStand ? row.positionSec : session.positionSec, furthestSec)
    return { ...session, updatedAtMs, positionSec, name: itemNames.get(session) }
  }

  function prepare(ref: PlayableRef) {
    tables.change(() => tables.sessions.sealDoubtful(ref.accountId))
    const nowMs = tables.nowMs(ref.accountId)
    const row = tables.rowOf(ref)
    const place = placeToSend(row, nowMs)
    // Newest first: the server then refuses the older positions and still counts their time.
    const sessions = tables.sessions
      .unsent(ref.accountId)
      .filter((session) => keyOf(session) === keyOf(ref))
      .sort((a, b) => b.updatedAtMs - a.updatedAtMs)
    const reports = sessions.map((session) => reportOf(session, row, nowMs))
    const newestMs = reports[0]?.updatedAtMs ?? 0
    const reported = reports.slice(0, 1).map(({ positionSec }) => ({ positionSec, atMs: newestMs }))
    tables.change(() => {
      sessions.forEach(tables.sessions.sending)
      tables.put(whileSending(row, [...(row.dirty ? [place] : []), ...reported]))
    })
    const sessionWillStand = row.seen !== null && row.seen.updatedAtMs <= place.atMs && newestMs >= place.atMs
    return {
      row,
      place,
      sessions,
      reports,
      overwrite: row.dirty && (row.needsOverwrite || !sessionWillStand),
    }
  }

  async function sendSessions(
    connection: Connection,
    sessions: ListeningSession[],
    reports: SessionReport[],
  ) {
    let movedPosition = false
    for (let start = 0; start < reports.length; start += SESSIONS_PER_REQUEST) {
      const batch = reports.slice(start, start + SESSIONS_PER_REQUEST)
      const results = await reportSessions(connection, accounts.deviceInfo, batch)
      const accepted = new Set(results.filter((result) => result.accepted).map(({ id }) => id))
      tables.change(() => {
        sessions.filter(({ id }) => accepted.has(id)).forEach(tables.sessions.accepted)
        batch
          .filter(({ id }) => accepted.has(id))
          .forEach((report) => receipts.add(connection.accountId, report))
      })
      if (accepted.size < batch.length) throw itemIsGone()
      movedPosition ||= results.some((result) => result.movedPosition)
    }
    return movedPosition
  }

  return async function send(
    connection: Connection,
    ref: PlayableRef,
    isLastChance: boolean,
  ): Promise<boolean> {
    const { row, place, sessions, reports, overwrite } = prepare(ref)
    // On a full disk this fails, and the server is then the only safe place for the work.
    if (!isLastChance) await store.flush()

    if (overwrite) {
      await overwriteProgress(connection, { ...row, updatedAtMs: place.atMs }, row.seen)
      // That route answers OK even for an item that it does not know.
      if (!row.seen && !(await fetchProgress(connection, ref))) throw itemIsGone()
    }
    const stands = (await sendSessions(connection, sessions, reports)) || overwrite
    if (row.dirty && !stands) return false
    if (row.dirty) amend(ref, (latest) => onceAccepted(latest, row, place, overwrite))

    if (row.hiddenUnsent) {
      const { seen } = tables.rowOf(ref)
      if (seen && !overwrite) await sendHidden(connection, ref, row.hidden, seen.updatedAtMs)
      amend(ref, (latest) => ({ hiddenUnsent: latest.hidden !== row.hidden }))
    }
    return true
  }
}
