import type { Connection } from '../api/connection'
import { fetchAllProgress, fetchProgress, isOnServer, type ServerProgress } from '../api/progress'
import type { Foundation } from '../foundation'
import { keyOf, refOf, type PlayableRef } from '../model/refs'
import { openEtags } from '../sync/etags'
import type { Ledger } from './ledger'
import { merge } from './merge'
import { blankRow, type ProgressRow } from './progress-row'

const MERGED_AT_ONCE = 100

export type Puller = ReturnType<typeof createPuller>

export function isNews(row: ProgressRow | undefined, record: ServerProgress): boolean {
  const seen = row?.seen
  return (
    seen?.updatedAtMs !== record.updatedAtMs ||
    seen.positionSec !== record.positionSec ||
    seen.finishedAtMs !== record.finishedAtMs ||
    row?.hidden !== record.hidden
  )
}

/** Simultaneous first writes leave the server with two records for one item. */
export function newestByKey(accountId: string, records: ServerProgress[]): Map<string, ServerProgress> {
  const oldestFirst = [...records].sort((a, b) => a.updatedAtMs - b.updatedAtMs)
  return new Map(oldestFirst.map((record) => [keyOf({ accountId, ...record }), record]))
}

/** Brings the server's records into the ledger. */
export function createPuller({ store, scheduler }: Foundation, ledger: Ledger) {
  const etags = openEtags(store, 'progress')
  const uninformedSince = new Map<string, number>()

  function take(accountId: string, record: ServerProgress) {
    const ref = refOf({ accountId, ...record })
    const moment = { nowMs: ledger.nowMs(accountId), uninformedSinceMs: uninformedSince.get(keyOf(ref)) }
    const { row, history } = merge(ledger.rowOf(ref), record, moment)
    ledger.put(row, history)
  }

  /** A record goes when someone discards it, and also when its item is deleted, which may still be downloaded. */
  async function takeAbsence(connection: Connection, ref: PlayableRef) {
    if (!ledger.rowOf(ref).seen) return
    const discarded = await isOnServer(connection, ref)
    ledger.change(() => {
      const row = ledger.rowOf(ref)
      if (row.dirty || !discarded) return ledger.put({ ...row, seen: null, hiddenUnsent: false })
      const { positionSec, updatedAtMs } = row
      ledger.put(
        blankRow(ref),
        positionSec > 0 ? { kind: 'replaced', positionSec, toSec: 0, atMs: updatedAtMs } : null,
      )
    })
  }

  return {
    uninformedSince,

    async pullOne(connection: Connection, ref: PlayableRef) {
      const record = await fetchProgress(connection, ref)
      if (record) ledger.change(() => take(ref.accountId, record))
      else await takeAbsence(connection, ref)
    },

    async pullAll(connection: Connection) {
      const { accountId } = connection
      const changed = await fetchAllProgress(connection, etags.get(accountId))
      if (!changed) return
      const records = newestByKey(accountId, changed.reply)
      // Newest first, so that Continue listening is right after the first slice.
      const news = [...records].filter(([key, record]) => isNews(ledger.rows.get(key), record)).reverse()
      for (let start = 0; start < news.length; start += MERGED_AT_ONCE) {
        if (start > 0) await scheduler.sleep(0)
        const slice = news.slice(start, start + MERGED_AT_ONCE)
        ledger.change(() => slice.forEach(([, record]) => take(accountId, record)))
      }
      for (const row of ledger.rows.all()) {
        if (row.accountId === accountId && !records.has(keyOf(row))) await takeAbsence(connection, row)
      }
      etags.set(accountId, changed.etag)
    },
  }
}
