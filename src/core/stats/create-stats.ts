import { map } from 'nanostores'
import * as v from 'valibot'
import type { AccountScope } from '../accounts/account-scope'
import type { Accounts } from '../accounts/contract'
import { failureOf, type ServerFailure } from '../api/errors'
import { fetchStats } from '../api/stats'
import type { Foundation } from '../foundation'
import { statusOf } from '../model/progress'
import { createDayReader } from '../model/server-day'
import { statsSchema } from '../model/stats'
import { oneAtATime } from '../async/one-at-a-time'
import type { ProgressService } from '../progress/contract'
import type { Rows } from '../store/table'
import type { Sync } from '../sync/contract'

/** Listening goes on, here and elsewhere, while the figures stay on the screen. */
const CURRENT_FOR_MS = 5 * 60_000

const snapshotSchema = v.object({
  ...statsSchema.entries,
  fetchedAtMs: v.number(),
  /** The server's date at that moment. Streak and chart count from it, so old figures stay true to their date. */
  today: v.string(),
})

export type StatsSnapshot = v.InferOutput<typeof snapshotSchema>

export const snapshotId = (accountId: string) => `${accountId}/all`

interface Services {
  accounts: Accounts
  sync: Sync
  progress: ProgressService
}

/** The server adds up every session for each reading, so it is asked only while someone looks. */
export function createStats({ store, log }: Foundation, { accounts, sync, progress }: Services) {
  const table = store.table('stats', snapshotSchema)
  const snapshots: Rows<StatsSnapshot> = table
  const failures = map<Record<string, ServerFailure | null>>({})
  const current = map<Record<string, boolean>>({})

  async function read({ accountId, connection }: AccountScope) {
    // So that the figures include what was just heard here.
    if (sync.state(accountId).get().waiting > 0) await sync.push(accountId)
    const stats = await fetchStats(connection)
    const fetchedAtMs = connection.serverNowMs()
    const today = createDayReader(accounts.rows.get(accountId)?.timeZone ?? null)(fetchedAtMs)
    table.set(snapshotId(accountId), { ...stats, fetchedAtMs, today })
  }

  const readers = accounts.perAccount((scope) => {
    const { accountId, scheduler } = scope
    const expire = () => current.setKey(accountId, false)
    let cancelExpiry = () => {}
    return oneAtATime(async () => {
      cancelExpiry()
      expire()
      try {
        await read(scope)
        failures.setKey(accountId, null)
        current.setKey(accountId, true)
        cancelExpiry = scheduler.after(CURRENT_FOR_MS, expire)
      } catch (error) {
        log.note('stats', 'could not be read', error)
        failures.setKey(accountId, failureOf(error))
      }
    })
  })

  const bookRows = (accountId: string) =>
    progress.rows.all().filter((row) => row.accountId === accountId && row.episodeId === null)

  return {
    /** By `snapshotId`. */
    snapshots,
    /** How each account's last reading went: null when it worked. */
    failures,
    /** Whether each account's snapshot is from the latest reading, and a recent one. */
    current,
    /** Never rejects. */
    refresh: async (accountId: string) => readers.get(accountId)?.(),
    yearFacts: (accountId: string, { secByDay, today }: StatsSnapshot) => ({
      secByDay,
      today,
      timeZone: accounts.rows.get(accountId)?.timeZone ?? null,
      progress: bookRows(accountId),
    }),
    /** Newest first. */
    finishedBooks: (accountId: string) =>
      bookRows(accountId)
        .filter((row) => statusOf(row) === 'finished')
        .map((row) => ({ itemId: row.itemId, atMs: row.finishedAtMs ?? row.updatedAtMs }))
        .sort((a, b) => b.atMs - a.atMs),
  }
}
