import * as v from 'valibot'
import type { PlayableRef } from '../model/refs'
import type { Connection } from './connection'
import { hasStatus } from './errors'
import { amount, flag, listOf, optionalNumber, readAs } from './fields'
import { fetchOwnList } from './user-lists'
import { itemPath, pathUnder, podcastPath } from './paths'

/** The server's record for one book or episode. */
export interface ServerProgress {
  itemId: string
  episodeId: string | null
  positionSec: number
  durationSec: number
  /** When the record was made. Nothing that we send sets it. */
  startedAtMs?: number | null
  finishedAtMs: number | null
  hidden: boolean
  /** The ebook is being read too, and each page that is turned moves `updatedAtMs`. */
  isReadToo?: boolean
  updatedAtMs: number
}

const recordSchema = v.pipe(
  v.object({
    libraryItemId: v.string(),
    episodeId: v.nullish(v.string(), null),
    currentTime: amount,
    duration: amount,
    isFinished: flag,
    hideFromContinueListening: flag,
    ebookLocation: v.optional(v.unknown()),
    lastUpdate: v.number(),
    startedAt: optionalNumber,
    finishedAt: optionalNumber,
  }),
  v.transform((record): ServerProgress => ({
    itemId: record.libraryItemId,
    episodeId: record.episodeId,
    positionSec: record.currentTime,
    durationSec: record.duration,
    startedAtMs: record.startedAt,
    finishedAtMs: record.isFinished ? (record.finishedAt ?? record.lastUpdate) : null,
    hidden: record.hideFromContinueListening,
    isReadToo: Boolean(record.ebookLocation),
    updatedAtMs: record.lastUpdate,
  })),
)

const allRecordsSchema = v.pipe(
  v.object({ mediaProgress: listOf(recordSchema) }),
  v.transform((reply) => reply.mediaProgress),
)

/** Less than any time remaining, which is negative once the audio has outrun its stated length. */
const NEVER_BY_RULE_SEC = -1e9

const MANY_WRITES_MS = 60_000

const recordPath = ({ itemId, episodeId }: PlayableRef) =>
  pathUnder('/api/me/progress', itemId, episodeId || null)

const nullWhenMissing = (error: unknown) => (hasStatus(error, 404) ? null : Promise.reject(error))

/** The records stay unchecked here, so that the caller can put them through `readProgress` a few at a time. */
export const fetchAllProgress = (connection: Connection, etag: string | null) =>
  fetchOwnList(connection, 'progress', v.object({ mediaProgress: v.array(v.unknown()) }), etag)

export const readProgress = (input: unknown) => readAs(recordSchema, input)

export function fetchProgress(connection: Connection, ref: PlayableRef): Promise<ServerProgress | null> {
  return connection.request({ path: recordPath(ref), schema: recordSchema }).catch(nullWhenMissing)
}

/** False for an item that was deleted, or that the account may no longer open. */
export async function isOnServer(connection: Connection, { itemId, episodeId }: PlayableRef) {
  const path = episodeId ? podcastPath(itemId, 'episode', episodeId) : itemPath(itemId)
  return connection.request({ path }).then(
    () => true,
    (error: unknown) => (hasStatus(error, 403, 404) ? false : Promise.reject(error)),
  )
}

export function progressInUserEvent(payload: unknown): ServerProgress[] | null {
  return readAs(allRecordsSchema, payload)
}

export function progressInSessionEvent(payload: unknown): ServerProgress | null {
  return readAs(v.object({ data: recordSchema }), payload)?.data ?? null
}

interface Overwrite {
  wanted: ServerProgress
  present: Pick<ServerProgress, 'finishedAtMs'> | null
}

/**
 * The server stamps a new record with its own time, zeroes the position when un-finishing,
 * and un-finishes when the position moves: each of those takes a step of its own.
 */
function stepsOf({ wanted, present }: Overwrite): object[] {
  const shared = {
    libraryItemId: wanted.itemId,
    episodeId: wanted.episodeId,
    lastUpdate: wanted.updatedAtMs,
    hideFromContinueListening: wanted.hidden,
    markAsFinishedTimeRemaining: NEVER_BY_RULE_SEC,
  }
  const place = {
    ...shared,
    currentTime: wanted.positionSec,
    duration: wanted.durationSec,
    progress: wanted.durationSec > 0 ? wanted.positionSec / wanted.durationSec : 0,
  }
  const steps: object[] = []
  if (!present && wanted.finishedAtMs === null) steps.push(place)
  else if (present && present.finishedAtMs !== null) steps.push({ ...shared, isFinished: false })
  steps.push(place)
  if (wanted.finishedAtMs !== null)
    steps.push({ ...shared, isFinished: true, finishedAt: wanted.finishedAtMs })
  return steps
}

const batchRequest = (overwrites: Overwrite[]) => ({
  method: 'PATCH' as const,
  path: '/api/me/progress/batch/update',
  body: overwrites.flatMap(stepsOf),
})

/** Makes the server's record equal `wanted`, in one request so that no kill can come between its steps. */
export const overwriteProgress = (
  connection: Connection,
  wanted: ServerProgress,
  present: Overwrite['present'],
) => connection.request(batchRequest([{ wanted, present }]))

/** The server writes step by step, and says nothing until the last. */
export const overwriteAll = (connection: Connection, overwrites: Overwrite[]) =>
  connection.request({ ...batchRequest(overwrites), timeoutMs: MANY_WRITES_MS })

/** Names the record's own time, which the server would otherwise move as if someone had listened. */
export async function sendHidden(connection: Connection, ref: PlayableRef, hidden: boolean, atMs: number) {
  await connection.request({
    method: 'PATCH',
    path: recordPath(ref),
    body: {
      hideFromContinueListening: hidden,
      lastUpdate: atMs,
      markAsFinishedTimeRemaining: NEVER_BY_RULE_SEC,
    },
  })
}
