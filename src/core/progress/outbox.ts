import type { Accounts } from '../accounts/contract'
import type { Connection } from '../api/connection'
import { progressInSessionEvent, progressInUserEvent, type ServerProgress } from '../api/progress'
import type { Foundation } from '../foundation'
import { keyOf, refOf, type PlayableRef } from '../model/refs'
import type { Sync, UnsentChange } from '../sync/contract'
import { isRefusal } from '../sync/outbox'
import type { Ledger } from './ledger'
import { isOwnWrite } from './merge'
import type { ProgressRow } from './progress-row'
import { createPuller, isNews, newestByKey } from './puller'
import { createPusher } from './pusher'
import { unsentEditOf, withoutUnsent } from './unsent-progress'

/** Beyond this many, one request for all records is cheaper than one for each. */
const MOST_SINGLE_CHECKS = 5
/** While an item plays, its record is read more often than this. */
const STILL_FRESH_MS = 20_000
const LEAVING_MS = 500
const IDLE_AFTER_MS = 6_000

/** Progress as a part of the sync: each item is pulled, merged and then pushed, oldest first. */
export function createOutbox(base: Foundation, accounts: Accounts, sync: Sync, ledger: Ledger) {
  const puller = createPuller(base, ledger, sync.losses)
  const pushItem = createPusher(base, accounts, ledger, sync)
  const toCheck = new Map<string, PlayableRef>()
  const watched = new Set<string>()
  const { clock, device } = base.ports
  let lastPull = { key: '', atMs: 0 }
  let leftAtMs = -Infinity
  device.inForeground.listen((inForeground) => (leftAtMs = inForeground ? -Infinity : clock.monotonicMs()))

  /** A window that is closing can start one more request, but will never see a reply. */
  function isLastChance(ref: PlayableRef): boolean {
    const nowMs = clock.monotonicMs()
    const fresh = lastPull.key === keyOf(ref) && nowMs - lastPull.atMs < STILL_FRESH_MS
    return fresh && nowMs - leftAtMs < LEAVING_MS && !toCheck.has(keyOf(ref))
  }

  function unsentRows(accountId: string): ProgressRow[] {
    const refs = [...ledger.unsentRows(accountId), ...ledger.sessions.unsent(accountId)]
    const rows = new Map(refs.map((ref) => [keyOf(ref), ledger.rowOf(ref)]))
    return [...rows.values()].sort((a, b) => a.updatedAtMs - b.updatedAtMs)
  }

  const hasUnsent = (ref: PlayableRef) => unsentRows(ref.accountId).some((row) => keyOf(row) === keyOf(ref))

  function check(ref: PlayableRef) {
    toCheck.set(keyOf(ref), refOf(ref))
    void sync.push(ref.accountId)
  }

  async function pullItem(connection: Connection, ref: PlayableRef) {
    toCheck.delete(keyOf(ref))
    await puller.pullOne(connection, ref)
    lastPull = { key: keyOf(ref), atMs: clock.monotonicMs() }
  }

  async function sendItem(connection: Connection, ref: PlayableRef) {
    const hurried = isLastChance(ref)
    if (!hurried) await pullItem(connection, ref)
    if (!hasUnsent(ref)) return
    if (await pushItem(connection, ref, hurried)) readBackOnceIdle(ref)
    else check(ref)
  }

  /** The reply to a session does not say whether the library's rule has finished the item. */
  function readBackOnceIdle(ref: PlayableRef) {
    const { revision, finishedAtMs } = ledger.rowOf(ref)
    if (finishedAtMs !== null) return
    base.scheduler.after(IDLE_AFTER_MS, () => ledger.rowOf(ref).revision === revision && check(ref))
  }

  function checkNews(accountId: string, records: ServerProgress[], complete: boolean) {
    const byKey = newestByKey(accountId, records)
    const news = [...byKey].flatMap(([key, record]) => {
      const row = ledger.rows.get(key)
      const ours =
        row &&
        isOwnWrite(row, record) &&
        row.hidden === record.hidden &&
        row.seen?.finishedAtMs === record.finishedAtMs
      return isNews(row, record) && !ours ? [refOf({ accountId, ...record })] : []
    })
    const isGone = (row: ProgressRow) => row.accountId === accountId && row.seen && !byKey.has(keyOf(row))
    const refs = complete ? [...news, ...ledger.rows.all().filter(isGone)] : news
    if (refs.length > MOST_SINGLE_CHECKS) void sync.refresh(accountId)
    else refs.forEach(check)
  }

  /** An event only prompts a pull, because it may be older than a write that is under way. */
  function watch(connection: Connection) {
    const { accountId } = connection
    if (watched.has(accountId)) return
    watched.add(accountId)
    connection.onLive('user_item_progress_updated', (payload) => {
      const record = progressInSessionEvent(payload)
      if (record) checkNews(accountId, [record], false)
    })
    connection.onLive('user_updated', (payload) => {
      const records = progressInUserEvent(payload)
      if (records) checkNews(accountId, records, true)
    })
  }

  function discard(ref: PlayableRef) {
    ledger.change(() => {
      const row = ledger.rowOf(ref)
      const reverted = withoutUnsent(row)
      const left = { positionSec: row.positionSec, toSec: reverted.positionSec, atMs: row.updatedAtMs }
      ledger.put(reverted, row.dirty ? { kind: 'replaced', ...left } : null)
      ledger.sessions.discardUnsent(ref)
    })
    check(ref)
  }

  function changeOf(row: ProgressRow): UnsentChange {
    const ref = refOf(row)
    return {
      id: `progress/${keyOf(ref)}`,
      version: `${row.revision} ${row.hidden}`,
      subject: { kind: 'progress', ref, edit: unsentEditOf(row) },
      send: (connection) => sendItem(connection, ref),
      discard: () => discard(ref),
    }
  }

  sync.add({
    unsent(accountId) {
      ledger.change()
      return unsentRows(accountId).map(changeOf)
    },
    async pull(connection) {
      watch(connection)
      await puller.pullAll(connection)
    },
    async afterSending(connection) {
      for (const ref of [...toCheck.values()].filter(({ accountId }) => accountId === connection.accountId)) {
        const wasUnsent = hasUnsent(ref)
        await pullItem(connection, ref).catch((error: unknown) => isRefusal(error) || Promise.reject(error))
        // The merge may have found something to repair.
        if (hasUnsent(ref) && !wasUnsent) void sync.push(ref.accountId)
      }
    },
  })

  return {
    check,
    hasUnsent,
    insist: puller.ignoreAnswer,
    verify(ref: PlayableRef) {
      ledger.change()
      if (accounts.connection(ref.accountId).status.get() === 'online') puller.expectAnswer(ref)
      check(ref)
    },
  }
}
