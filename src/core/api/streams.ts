import * as v from 'valibot'
import type { PlayableRef } from '../model/refs'
import type { Connection } from './connection'
import { itemPath, pathUnder } from './paths'

const sessionSchema = v.object({ id: v.string(), currentTime: v.fallback(v.number(), 0) })

export interface Stream {
  id: string
  /** The server's idea of the position, which is where its transcode begins. */
  openedAtSec: number
}

/** It closes this device's earlier stream. The reply repeats the whole item: megabytes for a long show. */
export async function openStream(
  connection: Connection,
  { itemId, episodeId }: PlayableRef,
  deviceInfo: object,
  method: 'direct' | 'transcode',
): Promise<Stream> {
  const session = await connection.request({
    method: 'POST',
    path: itemPath(itemId, 'play', episodeId),
    body: { deviceInfo, forceDirectPlay: method === 'direct', forceTranscode: method === 'transcode' },
    schema: sessionSchema,
  })
  return { id: session.id, openedAtSec: session.currentTime }
}

/** The empty body leaves progress alone, which travels through the outbox. */
export function closeStream(connection: Connection, stream: Stream): Promise<void> {
  const path = pathUnder('/api/session', stream.id, 'close')
  return connection.request({ method: 'POST', path, body: {} })
}

const SEGMENT_SEC = 6
const TRANSCODE_RUN_UP_SEC = 30
const TRANSCODE_REACH_SEC = 60

/**
 * The server starts transcoding shortly before its saved position, and numbers that first segment as if it began
 * on a multiple of 6 s. So the sound runs ahead of the playlist's time, until a request for a place out of
 * reach makes it start again on a true multiple.
 */
export function transcodeRun({ openedAtSec }: Stream) {
  const fromSec = Math.max(openedAtSec - TRANSCODE_RUN_UP_SEC, 0)
  return {
    fromSec: fromSec < SEGMENT_SEC ? 0 : fromSec,
    reachSec: openedAtSec + TRANSCODE_REACH_SEC,
    leadSec: fromSec % SEGMENT_SEC,
  }
}

export function playlistPath(stream: Stream): string {
  return pathUnder('/hls', stream.id, 'output.m3u8')
}

/** A small request that needs a live token, so that it renews one that the server no longer takes. */
export function checkServer(connection: Connection): Promise<void> {
  return connection.request({ path: '/api/libraries' })
}
