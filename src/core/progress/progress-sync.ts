import type { Accounts } from '../accounts/contract'
import type { Connection } from '../api/connection'
import type { Foundation } from '../foundation'
import { keyOf, refOf, type PlayableRef } from '../model/refs'
import type { Sync, UnsentChange } from '../sync/contract'
import { isRefusal } from '../sync/outbox'
import { createHandOff } from './hand-off/create-hand-off'
import { watchOtherDevices } from './hand-off/other-devices'
import { createDueRecordReads } from './due-record-reads'
import { createMarkBatches } from './mark-batches'
import type { ProgressTables } from './progress-tables'
import { watchLiveProgress } from './live-progress'
import type { ProgressRow } from './progress-row'
import { createPuller } from './puller'
import { createSender } from './sender'
import { discardUnsent, unsentEditOf, unsentRows } from './unsent-progress'

/** Beyond this many, one request for all records is cheaper than one for each. */
const MOST_SINGLE_CHECKS = 5
const IDLE_AFTER_MS = 6_000

/** Progress as a part of the sync: each item is pulled, merged and then sent, oldest first. */
export function createProgressSync(base: Foundation, accounts: Accounts, sync: Sync, tables: ProgressTables) {
  const others = watchOtherDevices(base, accounts, check)
  const handOff = createHandOff(base, { accounts, tables, others, check })
  const puller = createPuller(base, tables, sync.losses, { others, ...handOff })
  const sendUnsent = createSender(base, accounts, tables, sync)
  const batchFor = createMarkBatches(base, sync, tables, puller.pullAll)
  const checks = createDueRecordReads(base.ports, puller.pullOne)
  const hasUnsent = (ref: PlayableRef) =>
    unsentRows(tables, ref.accountId).some((row) => keyOf(row) === keyOf(ref))

  function check(ref: PlayableRef) {
    checks.request(ref)
    void sync.push(ref.accountId)
  }

  const liveWatches = accounts.perAccount(({ accountId, connection }) =>
    watchLiveProgress(connection, tables.rows, others, (refs) =>
      refs.length > MOST_SINGLE_CHECKS ? void sync.refresh(accountId) : refs.forEach(check),
    ),
  )

  /** The reply to a session does not say whether the library's rule has finished the item. */
  function checkOnceIdle(ref: PlayableRef) {
    const { revision, finishedAtMs } = tables.rowOf(ref)
    if (finishedAtMs !== null) return
    base.scheduler.after(IDLE_AFTER_MS, () => tables.rowOf(ref).revision === revision && check(ref))
  }

  async function send(connection: Connection, ref: PlayableRef) {
    const isLastChance = checks.isLastChance(ref)
    if (!isLastChance) await checks.run(connection, ref)
    if (!hasUnsent(ref)) return
    if (await sendUnsent(connection, ref, isLastChance)) checkOnceIdle(ref)
    else check(ref)
  }

  function changeOf(row: ProgressRow): UnsentChange {
    const ref = refOf(row)
    return {
      id: `progress/${keyOf(ref)}`,
      version: `${row.revision} ${row.hidden}`,
      subject: { kind: 'progress', ref, edit: unsentEditOf(row) },
      send: (connection) => send(connection, ref),
      discard() {
        discardUnsent(tables, ref)
        check(ref)
      },
    }
  }

  sync.receipts.onSendAgain((receipt) => tables.change(() => tables.sessions.sendAgain(receipt)))

  sync.add({
    unsent(accountId) {
      tables.change()
      const batch = batchFor(accountId)
      const singles = unsentRows(tables, accountId).filter((row) => !batch?.keys.has(keyOf(row)))
      return [...singles.map(changeOf), ...(batch ? [batch.change] : [])]
    },
    pull(connection) {
      liveWatches.get(connection.accountId)
      return puller.pullAll(connection)
    },
    async afterSending(connection) {
      for (const ref of checks.dueFor(connection.accountId)) {
        const wasUnsent = hasUnsent(ref)
        await checks.run(connection, ref).catch((error: unknown) => isRefusal(error) || Promise.reject(error))
        // The merge may have found something to repair.
        if (hasUnsent(ref) && !wasUnsent) void sync.push(ref.accountId)
      }
    },
  })

  return {
    handOff: handOff.handOff,
    check,
    hasUnsent,
    insist: puller.ignoreAnswer,
    verify(ref: PlayableRef) {
      tables.change()
      if (accounts.connection(ref.accountId).status.get() === 'online') puller.expectAnswer(ref)
      check(ref)
    },
  }
}
