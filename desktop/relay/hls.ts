import type { IncomingMessage } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Upstream, UpstreamRequest } from './upstream'

const RETRY_MS = 100
const PATIENCE_MS = 30_000

export const isSegment = (path: string) => /^\/hls\/[^/]+\/[^/]+\.ts(\?|$)/.test(path)

/** The server answers 404 for a segment that it is still making, and also once the stream has ended. */
export async function awaitSegment(upstream: Upstream, request: UpstreamRequest): Promise<IncomingMessage> {
  const playlist = {
    ...request,
    method: 'HEAD',
    headers: {},
    path: request.path.replace(/[^/]+\.ts/, 'output.m3u8'),
  }
  const giveUpAtMs = performance.now() + PATIENCE_MS
  for (let misses = 0; ; misses++) {
    const segment = await upstream.send(request)
    if (segment.statusCode !== 404 || performance.now() > giveUpAtMs) return segment
    segment.resume()
    if (misses % 10 === 3 && (await upstream.send(playlist)).resume().statusCode === 404) return segment
    await sleep(RETRY_MS, null, { signal: request.signal })
  }
}
