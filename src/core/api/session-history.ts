import * as v from 'valibot'
import type { Connection } from './connection'
import { amount, listOf } from './fields'

export interface ServerSession {
  id: string
  itemId: string | null
  episodeId: string | null
  listenedSec: number
  updatedAtMs: number
}

export interface RecentSessions {
  /** From all of the account's devices. */
  sessions: ServerSession[]
  /** No session later than this is left out. */
  completeAfterMs: number
}

const PAGE_SIZE = 100
/** The server loads every session of the account for each page. */
const TIMEOUT_MS = 60_000

const sessionSchema = v.pipe(
  v.object({
    id: v.string(),
    libraryItemId: v.nullish(v.string(), null),
    episodeId: v.nullish(v.string(), null),
    timeListening: amount,
    updatedAt: v.number(),
  }),
  v.transform(({ id, libraryItemId, episodeId, timeListening, updatedAt }): ServerSession => ({
    id,
    itemId: libraryItemId,
    episodeId,
    listenedSec: timeListening,
    updatedAtMs: updatedAt,
  })),
)

export async function fetchRecentSessions(connection: Connection): Promise<RecentSessions> {
  const { sessions, total } = await connection.request({
    path: '/api/me/listening-sessions',
    query: { itemsPerPage: PAGE_SIZE, page: 0 },
    schema: v.object({ sessions: listOf(sessionSchema), total: v.number() }),
    timeoutMs: TIMEOUT_MS,
  })
  const oldestMs = Math.min(...sessions.map(({ updatedAtMs }) => updatedAtMs))
  return { sessions, completeAfterMs: total > sessions.length ? oldestMs : -Infinity }
}
