import { setTimeout as sleep } from 'node:timers/promises'
import { type HostContext, whenDropped } from '../http/context'
import type { DiskCache } from '../storage/disk-cache'
import { cacheKeyOf, mediaTargetOf } from './media-target'
import type { Upstream } from './upstream'
import { isWholePicture } from './whole-picture'

const LIMIT_BYTES = 20 * 1024 * 1024
/** A cover that never comes would hold one of the lane's six connections for good. */
const TIMEOUT_MS = 30_000
/** About as long as the server takes to finish resizing. */
const RESIZE_MS = 400
const PICTURE = /^image\/(jpeg|png|webp|gif|avif)\b/

/** With `ts`, a changed cover has a new address. */
const isVersioned = (c: HostContext) => c.req.query('ts') !== undefined

function show(c: HostContext, picture: Buffer): Response {
  const lifetime = isVersioned(c) ? 'private, max-age=604800, immutable' : 'private, max-age=600'
  const caching = isWholePicture(picture) ? lifetime : 'no-store'
  // Browsers tell picture formats apart by their bytes.
  return c.body(new Uint8Array(picture), 200, { 'content-type': 'image/jpeg', 'cache-control': caching })
}

export function createCovers(upstream: Upstream, cache: DiskCache, laneOrigin: string) {
  async function download(c: HostContext): Promise<Buffer | null> {
    const headers = { accept: 'image/webp,*/*' }
    const request = new AbortController()
    const giveUp = () => request.abort()
    const timer = setTimeout(giveUp, TIMEOUT_MS)
    whenDropped(c).addEventListener('abort', giveUp)
    c.env.outgoing.once('close', () => clearTimeout(timer))
    const incoming = await upstream.send({ ...mediaTargetOf(c), headers, signal: request.signal })
    if (incoming.statusCode !== 200 || !PICTURE.test(incoming.headers['content-type'] ?? '')) {
      incoming.resume()
      return null
    }
    const chunks: Buffer[] = []
    let sizeBytes = 0
    for await (const chunk of incoming) {
      if ((sizeBytes += chunk.length) > LIMIT_BYTES) return null
      chunks.push(chunk)
    }
    return Buffer.concat(chunks)
  }

  async function readCached(c: HostContext): Promise<Buffer | null> {
    const picture = await cache.read(cacheKeyOf(mediaTargetOf(c)))
    return picture && isWholePicture(picture) ? picture : null
  }

  return {
    /** Never waits for a server: a cover that is not on disk is sent to the covers' own lane. */
    async fromCache(c: HostContext): Promise<Response> {
      const picture = isVersioned(c) ? await readCached(c) : null
      return picture ? show(c, picture) : c.redirect(laneOrigin + c.env.incoming.url, 307)
    },

    async fromServer(c: HostContext): Promise<Response> {
      let fresh = await download(c).catch(() => null)
      if (fresh && !isWholePicture(fresh)) {
        await sleep(RESIZE_MS)
        fresh = await download(c).catch(() => null)
      }
      if (fresh && isWholePicture(fresh)) {
        await cache.write(cacheKeyOf(mediaTargetOf(c)), fresh).catch(() => {})
        return show(c, fresh)
      }
      const picture = (await readCached(c)) ?? fresh
      return picture?.length ? show(c, picture) : c.notFound()
    },
  }
}
