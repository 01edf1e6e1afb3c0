import type { Connection } from '../api/connection'
import type { FinishRule } from '../api/finish-rules'
import {
  fetchAllProgress,
  fetchProgress,
  isOnServer,
  readProgress,
  type ServerProgress,
} from '../api/progress'
import type { Foundation } from '../foundation'
import { keyOf, refOf, type PlayableRef } from '../model/refs'
import { atOnce, collect, each, sorted, type Work } from '../async/interruptible-work'
import { openEtags } from '../sync/etags'
import type { Losses } from '../sync/losses'
import { createUrgentSlicer } from '../time/slicer'
import { finishRulesFor } from './finish-rules'
import { trackLostPlaces } from './lost-places'
import { merge } from './merge'
import type { ProgressRow } from './progress-row'
import type { ProgressTables } from './progress-tables'
import { createUnansweredPlays } from './unanswered-plays'

const MERGED_AT_ONCE = 25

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
function* keepNewest(accountId: string, records: ServerProgress[]): Work<Map<string, ServerProgress>> {
  const byKey = new Map<string, ServerProgress>()
  const oldestFirst = yield* sorted(records, (a, b) => a.updatedAtMs - b.updatedAtMs)
  yield* each(oldestFirst, (record) => byKey.set(keyOf({ accountId, ...record }), record))
  return byKey
}

export const newestByKey = (accountId: string, records: ServerProgress[]) =>
  atOnce(keepNewest(accountId, records))

/** Brings the server's records into the tables. */
export function createPuller(base: Foundation, tables: ProgressTables, losses: Losses) {
  const inSlices = createUrgentSlicer(base)
  const etags = openEtags(base.store, 'progress')
  const lostPlaces = trackLostPlaces(tables, losses)
  const unanswered = createUnansweredPlays(tables)

  function take(
    accountId: string,
    record: ServerProgress,
    finishRules: FinishRule[],
    nowMs = tables.nowMs(accountId),
  ) {
    const ref = refOf({ accountId, ...record })
    const moment = { nowMs, finishRules, uninformedSinceMs: unanswered.uninformedSinceMs(ref) }
    lostPlaces.recordFound(tables.rowOf(ref), record)
    const { row, history } = merge(tables.rowOf(ref), record, moment)
    tables.put(row, history)
  }

  function* readAll(accountId: string, inputs: unknown[]) {
    const records = yield* keepNewest(accountId, yield* collect(inputs, readProgress))
    const news = yield* collect(records, ([key, record]) =>
      isNews(tables.rows.get(key), record) ? record : null,
    )
    // Newest first, so that Continue listening is right after the first slice.
    return { records, news: news.reverse() }
  }

  /** Gives the rows that the server no longer has a record for. */
  function* takeAll(
    accountId: string,
    records: Map<string, ServerProgress>,
    news: ServerProgress[],
    finishRules: FinishRule[],
  ): Work<ProgressRow[]> {
    for (let start = 0; start < news.length; start += MERGED_AT_ONCE) {
      const slice = news.slice(start, start + MERGED_AT_ONCE)
      const nowMs = tables.nowMs(accountId)
      tables.change(() => slice.forEach((record) => take(accountId, record, finishRules, nowMs)))
      yield
    }
    const isAbsent = (row: ProgressRow) => row.accountId === accountId && !records.has(keyOf(row))
    return yield* collect(tables.rows.all(), (row) => (isAbsent(row) ? row : null))
  }

  async function takeAbsence(connection: Connection, ref: PlayableRef) {
    const { seen, dirty } = tables.rowOf(ref)
    if (!seen && !dirty) return
    const isItemOnServer = seen !== null && (await isOnServer(connection, ref))
    tables.change(() => lostPlaces.recordMissing(tables.rowOf(ref), isItemOnServer))
  }

  return {
    /** What is heard from now until the next pull does not make this device's place the newer one. */
    expectAnswer: unanswered.add,

    /** A mark, or the true end, stands whatever the answer is. */
    ignoreAnswer: unanswered.remove,

    async pullOne(connection: Connection, ref: PlayableRef) {
      const record = await fetchProgress(connection, ref)
      const finishRules = await finishRulesFor(
        connection,
        record && isNews(tables.rowOf(ref), record) ? [record] : [],
      )
      // The list may yet return to the state that its tag stands for, while our rows have moved on.
      const row = tables.rowOf(ref)
      if (row.dirty || (record ? isNews(row, record) : row.seen)) etags.set(ref.accountId, null)
      if (record) tables.change(() => take(ref.accountId, record, finishRules))
      else await takeAbsence(connection, ref)
      unanswered.remove(ref)
    },

    async pullAll(connection: Connection) {
      const { accountId } = connection
      const changed = await fetchAllProgress(connection, etags.get(accountId))
      if (!changed) return
      const { records, news } = await inSlices(readAll(accountId, changed.reply.mediaProgress))
      const absent = await inSlices(takeAll(accountId, records, news, await finishRulesFor(connection, news)))
      for (const row of absent) await takeAbsence(connection, row)
      etags.set(accountId, changed.etag)
    },
  }
}
