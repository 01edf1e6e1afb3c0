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
import { fetchHeardAtMs, mayBeOlderThanDated } from './record-dates'
import type { HandOffService } from './hand-off/create-hand-off'
import { nameConflict } from './hand-off/name-conflict'
import type { OtherDevices } from './hand-off/other-devices'
import { trackLostPlaces } from './lost-places'
import { merge, type MergeMoment } from './merge'
import type { ProgressRow } from './progress-row'
import type { ProgressTables } from './progress-tables'
import { isOwnWrite } from './record-origin'
import { createUnansweredPlays } from './unanswered-plays'

const MERGED_AT_ONCE = 25
const MOST_PLAYING_AT_ONCE = 3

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
export function createPuller(
  base: Foundation,
  tables: ProgressTables,
  losses: Losses,
  handOff: HandOffService & { others: OtherDevices },
) {
  const { others } = handOff
  const inSlices = createUrgentSlicer(base)
  const etags = openEtags(base.store, 'progress')
  const lostPlaces = trackLostPlaces(tables, losses)
  const unanswered = createUnansweredPlays(tables)

  function merged(ref: PlayableRef, record: ServerProgress, moment: MergeMoment) {
    lostPlaces.recordFound(tables.rowOf(ref), record)
    // A date that leads our clock by a moment is kept exact, so that a repair from here writes the same record.
    const isAhead = record.updatedAtMs > moment.nowMs
    if (isAhead) tables.stampAfter(ref.accountId, record.updatedAtMs)
    return merge(tables.rowOf(ref), record, {
      ...moment,
      nowMs: isAhead ? tables.nowMs(ref.accountId) : moment.nowMs,
      uninformedSinceMs: unanswered.uninformedSinceMs(ref),
    })
  }

  function take(accountId: string, record: ServerProgress, moment: MergeMoment) {
    const { row, history } = merged(refOf({ accountId, ...record }), record, moment)
    tables.put(row, history)
  }

  const isDateInDoubt = (accountId: string, record: ServerProgress) =>
    mayBeOlderThanDated(tables.rowOf(refOf({ accountId, ...record })), record)

  async function takeDated(connection: Connection, record: ServerProgress, finishRules: FinishRule[]) {
    const { accountId } = connection
    const heardAtMs = isDateInDoubt(accountId, record) ? await fetchHeardAtMs(connection, record) : undefined
    tables.change(() => take(accountId, record, { nowMs: tables.nowMs(accountId), finishRules, heardAtMs }))
  }

  const mayBePlaying = (ref: PlayableRef, record: ServerProgress) =>
    others.isUnexplained(ref, record) && !isOwnWrite(tables.rowOf(ref), record)

  /** For a record whose writer may be playing still. */
  async function takeRecent(connection: Connection, record: ServerProgress, finishRules: FinishRule[]) {
    const { accountId } = connection
    const ref = refOf({ accountId, ...record })
    const other = await others.identify(connection, record)
    if (!other || (record.finishedAtMs !== null && !other.isPlaying))
      return takeDated(connection, record, finishRules)
    const moment = { nowMs: tables.nowMs(accountId), finishRules, deviceName: other.deviceName }
    const isUnanswered = unanswered.uninformedSinceMs(ref) !== undefined
    handOff.meet(other, isUnanswered, (stands) => merged(ref, record, { ...moment, stands }))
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
      tables.change(() => slice.forEach((record) => take(accountId, record, { nowMs, finishRules })))
      yield
    }
    const isAbsent = (row: ProgressRow) => row.accountId === accountId && !records.has(keyOf(row))
    return yield* collect(tables.rows.oneByOne(), (row) => (isAbsent(row) ? row : null))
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
      const isRecent = record && mayBePlaying(ref, record)
      if (!record) await takeAbsence(connection, ref)
      else if (isRecent) await takeRecent(connection, record, finishRules)
      else await takeDated(connection, record, finishRules)
      unanswered.remove(ref)
      handOff.informed(ref)
      if (record && !isRecent) await nameConflict(tables, others, connection, { ...record, ...refOf(ref) })
    },

    async pullAll(connection: Connection) {
      const { accountId } = connection
      const changed = await fetchAllProgress(connection, etags.get(accountId))
      if (!changed) return
      const { records, news } = await inSlices(readAll(accountId, changed.reply.mediaProgress))
      const finishRules = await finishRulesFor(connection, news)
      const recent = news
        .slice(0, MOST_PLAYING_AT_ONCE)
        .filter((record) => mayBePlaying(refOf({ accountId, ...record }), record))
      const older = news.filter((record) => !recent.includes(record))
      const inDoubt = new Set(older.filter((record) => isDateInDoubt(accountId, record)))
      const plain = older.filter((record) => !inDoubt.has(record))
      const absent = await inSlices(takeAll(accountId, records, plain, finishRules))
      for (const record of recent) await takeRecent(connection, record, finishRules)
      for (const record of inDoubt) await takeDated(connection, record, finishRules)
      for (const row of absent) await takeAbsence(connection, row)
      etags.set(accountId, changed.etag)
    },
  }
}
