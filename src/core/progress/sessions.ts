import * as v from 'valibot'
import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import type { Place } from '../model/progress'
import { keyOf, refFields, refOf, type PlayableRef } from '../model/refs'
import { createDayReader } from '../model/server-day'
import type { Receipt } from '../sync/session-receipts'

const sessionSchema = v.object({
  ...refFields,
  id: v.string(),
  startSec: v.number(),
  positionSec: v.number(),
  listenedSec: v.number(),
  startedAtMs: v.number(),
  updatedAtMs: v.number(),
  unsent: v.boolean(),
  /** The total in the latest upload. */
  sentSec: v.optional(v.number(), 0),
  /** The total in an upload whose outcome is unknown. */
  inDoubtSec: v.nullable(v.number()),
})

export type ListeningSession = v.InferOutput<typeof sessionSchema>

const NEW_SESSION_AFTER_MS = 30 * 60_000

/** To the millisecond, so that a sum compares equal after a trip through JSON. */
export const roundedSec = (seconds: number) => Math.round(seconds * 1000) / 1000

/** Listening time, kept until the server has it. */
export function openSessions({ store, ports, settings }: Foundation, accounts: Accounts) {
  const table = store.table('sessions', sessionSchema)
  const rowId = (session: ListeningSession) => `${session.accountId}/${session.id}`
  const dayReaders = new Map<string | null, (atMs: number) => string>()
  let openId: string | null = null
  let lastStatedSec = 0

  function sameServerDay(accountId: string, firstMs: number, secondMs: number): boolean {
    const zone = accounts.rows.get(accountId)?.timeZone ?? null
    const dayOf = dayReaders.get(zone) ?? createDayReader(zone)
    dayReaders.set(zone, dayOf)
    return dayOf(firstMs) === dayOf(secondMs)
  }

  /** The server counts a session wholly on one of its days, so none may cross its midnight. */
  function continues(session: ListeningSession, ref: PlayableRef, atMs: number): boolean {
    return (
      keyOf(session) === keyOf(ref) &&
      atMs - session.updatedAtMs < NEW_SESSION_AFTER_MS &&
      sameServerDay(ref.accountId, session.updatedAtMs, atMs)
    )
  }

  function newSession(ref: PlayableRef, startSec: number, atMs: number): ListeningSession {
    const times = { startedAtMs: atMs, updatedAtMs: atMs }
    const amounts = { startSec, positionSec: startSec, listenedSec: 0, sentSec: 0, inDoubtSec: null }
    return { ...refOf(ref), id: ports.device.newId(), ...times, ...amounts, unsent: true }
  }

  function openOf(ref: PlayableRef) {
    const open = table.get(openId ?? '')
    return open && keyOf(open) === keyOf(ref) ? open : undefined
  }

  // Other devices remember a session's name.
  settings.values.listen((now, before) => now.deviceName !== before?.deviceName && (openId = null))

  function dropSent() {
    for (const session of table.all()) {
      if (!session.unsent && rowId(session) !== openId) table.remove(rowId(session))
    }
  }

  return {
    unsent: (accountId: string) => table.all().filter((row) => row.accountId === accountId && row.unsent),

    /** The server measures a session against the length that the item had when it began. */
    closeIfResized(statedSec: number) {
      const isOnlyAnnounced = table.get(openId ?? '')?.listenedSec === 0
      if (statedSec !== lastStatedSec && !isOnlyAnnounced) openId = null
      lastStatedSec = statedSec
    },

    extend(ref: PlayableRef, fromSec: number, positionSec: number, listenedSec: number, atMs: number) {
      const open = openId === null ? undefined : table.get(openId)
      const session = open && continues(open, ref, atMs) ? open : newSession(ref, fromSec, atMs)
      // A bare seek is no listening, and the server's history would list it as such.
      if (session !== open && listenedSec === 0) return
      const total = roundedSec(session.listenedSec + listenedSec)
      openId = rowId(session)
      table.set(openId, { ...session, positionSec, listenedSec: total, updatedAtMs: atMs, unsent: true })
      if (session !== open) dropSent()
    },

    openSinceMs: (ref: PlayableRef) => openOf(ref)?.startedAtMs ?? -Infinity,

    /** Has a session that starts no earlier than `sinceMs` sent, even before anything has been heard. */
    announce(ref: PlayableRef, sinceMs: number, { positionSec, atMs }: Place) {
      const open = openOf(ref)
      const isCurrent = open && open.startedAtMs >= sinceMs && continues(open, ref, atMs)
      const session = isCurrent ? open : newSession(ref, positionSec, sinceMs)
      openId = rowId(session)
      table.set(openId, { ...session, positionSec, updatedAtMs: atMs, unsent: true })
    },

    /** What is heard next begins a new one. */
    close(ref: PlayableRef) {
      if (openOf(ref)) openId = null
    },

    /** Closes it at that time. The last `sharedSec` are another device's to count, unless they have been sent. */
    end(ref: PlayableRef, atMs: number, sharedSec: number) {
      const open = openOf(ref)
      if (!open) return
      const listenedSec = Math.max(roundedSec(open.listenedSec - sharedSec), open.sentSec)
      table.update(rowId(open), { listenedSec, updatedAtMs: atMs, unsent: true })
      openId = null
    },

    /**
     * An upload in doubt may still arrive, and would then lower a later total under the same id.
     * So its total is final, and what was heard since moves to a session of its own.
     */
    sealDoubtful(accountId: string) {
      for (const session of table.all()) {
        const { inDoubtSec, listenedSec } = session
        if (session.accountId !== accountId || inDoubtSec === null || listenedSec === inDoubtSec) continue
        const rest = { ...session, id: ports.device.newId(), sentSec: 0, inDoubtSec: null }
        table.set(rowId(rest), { ...rest, listenedSec: roundedSec(listenedSec - inDoubtSec) })
        // Dated earlier, so that only one of the two moves the record, by one length of the item.
        table.update(rowId(session), { listenedSec: inDoubtSec, updatedAtMs: session.updatedAtMs - 1 })
        if (openId === rowId(session)) openId = rowId(rest)
      }
    },

    /** Under its old id, so that what the backup holds of it is not counted twice. */
    sendAgain(receipt: Receipt) {
      const startedAtMs = Math.round(receipt.updatedAtMs - receipt.listenedSec * 1000)
      const remade = { ...receipt, startedAtMs, sentSec: 0, inDoubtSec: null, unsent: true }
      table.set(rowId(remade), { ...(table.get(rowId(remade)) ?? remade), unsent: true })
    },

    discardUnsent(ref: PlayableRef) {
      for (const session of table.all()) if (keyOf(session) === keyOf(ref)) table.remove(rowId(session))
    },

    /**
     * The server keeps a session with its first item, so what was heard since its last upload gets a new one.
     * One in doubt keeps its id, so that a total which the server may have had is not counted again.
     */
    moveUnsent(from: PlayableRef, to: PlayableRef) {
      for (const session of table.all().filter((row) => keyOf(row) === keyOf(from))) {
        const { listenedSec, sentSec, inDoubtSec } = session
        const isOnServer = sentSec > 0 && inDoubtSec === null && from.accountId === to.accountId
        const rest = { id: ports.device.newId(), listenedSec: roundedSec(listenedSec - sentSec), sentSec: 0 }
        const moved = { ...session, ...to, ...(isOnServer && rest) }
        if (openId === rowId(session)) openId = null
        table.remove(rowId(session))
        if (session.unsent && moved.listenedSec > 0) table.set(rowId(moved), moved)
      }
    },

    sending(session: ListeningSession) {
      // A copy that is already in doubt stays so, whatever becomes of this one.
      if (session.inDoubtSec !== null && openId === rowId(session)) openId = null
      table.update(rowId(session), { sentSec: session.listenedSec, inDoubtSec: session.listenedSec })
    },

    accepted(sent: ListeningSession) {
      const latest = table.get(rowId(sent))
      if (!latest) return
      const unsent = latest.updatedAtMs !== sent.updatedAtMs || latest.listenedSec !== sent.listenedSec
      table.update(rowId(sent), { inDoubtSec: null, unsent })
      dropSent()
    },
  }
}
