import * as v from 'valibot'
import type { Connection } from './connection'

export interface SessionReport {
  id: string
  itemId: string
  episodeId: string | null
  /** Without it, the server lists an episode under its show's title. */
  name: { title: string; author: string } | null
  startSec: number
  positionSec: number
  /** The session's total, which replaces what the server has, so a repeat counts nothing twice. */
  listenedSec: number
  startedAtMs: number
  updatedAtMs: number
}

const LOCAL_PLAY_METHOD = 3
/** The server loads the whole item anew for each session, which takes seconds for a long show. */
const TIMEOUT_MS = { base: 7_000, perSession: 3_000 }

const resultsSchema = v.object({
  results: v.array(
    v.object({ id: v.string(), success: v.boolean(), progressSynced: v.optional(v.boolean()) }),
  ),
})

export async function reportSessions(connection: Connection, deviceInfo: object, reports: SessionReport[]) {
  const sessions = reports.map((report) => ({
    id: report.id,
    libraryItemId: report.itemId,
    episodeId: report.episodeId,
    mediaType: report.episodeId ? 'podcast' : 'book',
    displayTitle: report.name?.title,
    displayAuthor: report.name?.author,
    playMethod: LOCAL_PLAY_METHOD,
    mediaPlayer: 'audiobook-client',
    startTime: report.startSec,
    currentTime: report.positionSec,
    timeListening: report.listenedSec,
    startedAt: report.startedAtMs,
    updatedAt: report.updatedAtMs,
  }))
  const { results } = await connection.request({
    method: 'POST',
    path: '/api/session/local-all',
    body: { deviceInfo, sessions },
    schema: resultsSchema,
    timeoutMs: TIMEOUT_MS.base + TIMEOUT_MS.perSession * sessions.length,
  })
  return results.map(({ id, success, progressSynced }) => ({
    id,
    accepted: success,
    movedPosition: progressSynced === true,
  }))
}
