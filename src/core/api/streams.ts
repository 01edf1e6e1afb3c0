import * as v from 'valibot'
import type { PlayableRef } from '../model/refs'
import type { Connection } from './connection'
import { itemPath, pathUnder } from './paths'

const sessionSchema = v.object({ id: v.string() })

export interface Stream {
  id: string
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
  return { id: session.id }
}

/** The empty body leaves progress alone, which travels through the outbox. */
export function closeStream(connection: Connection, stream: Stream): Promise<void> {
  const path = pathUnder('/api/session', stream.id, 'close')
  return connection.request({ method: 'POST', path, body: {} })
}

export function playlistPath(stream: Stream): string {
  return pathUnder('/hls', stream.id, 'output.m3u8')
}

/** A small request that needs a live token, so that it renews one that the server no longer takes. */
export function checkServer(connection: Connection): Promise<void> {
  return connection.request({ path: '/api/libraries' })
}
