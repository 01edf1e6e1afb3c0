import type { IncomingMessage } from 'node:http'
import { describeError } from '../errors'
import { type ByteRange, parseContentRange, parseRange, rangeHeaders } from '../http/byte-range'
import { type HostContext, stream, whenDropped } from '../http/context'
import type { DiskCache } from '../storage/disk-cache'
import { type Edition, editionOf, isSameEdition, openCachedFile } from './audio-cache'
import { awaitSegment, isSegment } from './hls'
import type { MediaFailures } from './media-failures'
import { cacheKeyOf, mediaTargetOf } from './media-target'
import type { Upstream } from './upstream'

const LASTING_PATH = /^\/api\/items\/[^/]+\/file\/[^/?]+$/
const PLAYABLE_TYPE = /^(audio\/|video\/|application\/(ogg|[\w.-]+mpegurl))/i
const RECHECK_MS = 30_000

const typeHeaders = (type = '') => ({
  'content-type': PLAYABLE_TYPE.test(type) && !/[+,]/.test(type) ? type : 'application/octet-stream',
  'cache-control': 'no-store',
})

function requireAudio(incoming: IncomingMessage): IncomingMessage {
  const isPage = /html/i.test(incoming.headers['content-type'] ?? '')
  const isServed = incoming.statusCode === 200 || incoming.statusCode === 206
  if (isServed && !isPage) return incoming
  incoming.resume()
  throw new Error(isServed ? 'A web page came in place of audio' : `HTTP ${incoming.statusCode}`)
}

/** Streams audio by byte range. What was streamed lately comes from disk, so a resume needs no round trip. */
export async function relayAudio(
  c: HostContext,
  upstream: Upstream,
  cache: DiskCache,
  failures: MediaFailures,
) {
  const target = mediaTargetOf(c)
  const signal = whenDropped(c)
  const file = LASTING_PATH.test(target.path) ? openCachedFile(cache, cacheKeyOf(target)) : null
  const ask = (range?: string, until = signal) =>
    upstream.send({ ...target, headers: { range }, signal: until })

  function noteFailure(error: unknown): never {
    if (!signal.aborted) failures.note(c.env.incoming.url ?? '', describeError(error))
    throw error
  }

  async function* noting(source: AsyncIterable<Buffer>) {
    try {
      yield* source
    } catch (error) {
      noteFailure(error)
    }
  }

  async function* diskThenServer(edition: Edition, { start, end }: ByteRange) {
    if (!file) return
    for (
      let bytes;
      start <= end && (bytes = await file.read(edition, { start, end }));
      start += bytes.length
    ) {
      yield bytes
    }
    if (start > end) return
    const incoming = requireAudio(await ask(`bytes=${start}-${end}`))
    const present = editionOf(incoming)
    if (present && isSameEdition(present, edition)) return yield* file.keep(edition, start, incoming)
    incoming.destroy()
    await cache.remove(cacheKeyOf(target))
    throw new Error('The file has changed on the server')
  }

  /** A file that is wholly on disk would otherwise never be found to have changed. */
  async function recheck() {
    const incoming = await ask('bytes=0-0', AbortSignal.timeout(RECHECK_MS))
    const present = editionOf(incoming)
    if (present) await file?.setEdition(present)
    if (incoming.statusCode === 200) incoming.destroy()
    else incoming.resume()
  }

  async function fromServer() {
    const reply = isSegment(target.path)
      ? awaitSegment(upstream, { ...target, signal })
      : ask(c.req.header('range'))
    const incoming = requireAudio(await reply)
    const { headers } = incoming
    const edition = editionOf(incoming)
    const range = parseContentRange(headers['content-range'])
    if (edition) await file?.setEdition(edition)
    const passed = {
      ...typeHeaders(headers['content-type']),
      'accept-ranges': headers['accept-ranges'],
      'content-length': headers['content-length'],
      'content-range': headers['content-range'],
      etag: headers.etag,
    }
    const body = file && edition && range ? file.keep(edition, range.start, incoming) : incoming
    return stream(c, incoming.statusCode ?? 200, passed, noting(body))
  }

  const edition = c.req.header('range') ? await file?.edition() : null
  const range = edition && parseRange(c.req.header('range'), edition.sizeBytes)
  if (!edition || !range || !(await file?.read(edition, range))) return fromServer().catch(noteFailure)
  if (range.start === 0) recheck().catch(() => {})
  const headers = {
    ...typeHeaders(edition.type),
    ...rangeHeaders(range, edition.sizeBytes),
    etag: edition.etag,
  }
  return stream(c, 206, headers, noting(diskThenServer(edition, range)))
}
