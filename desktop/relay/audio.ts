import { describeError } from '../errors'
import { type ByteRange, parseRange, rangeHeaders } from '../http/byte-range'
import { type HostContext, stream, whenDropped } from '../http/context'
import type { DiskCache } from '../storage/disk-cache'
import { type Edition, openCachedFile } from './audio-cache'
import { awaitSegment, isSegment } from './hls'
import type { MediaFailures } from './media-failures'
import { type AskForFile, FileChanged, type MediaReply, readRange, requestMedia } from './media-reply'
import { cacheKeyOf, mediaTargetOf } from './media-target'
import type { Upstream } from './upstream'

const LASTING_PATH = /^\/api\/items\/[^/]+\/file\/[^/?]+$/
const PLAYABLE_TYPE = /^(audio\/|video\/|application\/(ogg|[\w.-]+mpegurl))/i
const RECHECK_MS = 30_000

type CachedFile = ReturnType<typeof openCachedFile>

const fileHeaders = ({ type, etag }: Pick<MediaReply, 'type' | 'etag'>) => ({
  'content-type': PLAYABLE_TYPE.test(type) && !/[+,]/.test(type) ? type : 'application/octet-stream',
  'cache-control': 'no-store',
  etag,
})

const editionOf = ({ etag, sizeBytes, type }: MediaReply): Edition | null =>
  etag && sizeBytes !== null ? { etag, sizeBytes, type } : null

async function* diskThenServer(
  ask: AskForFile,
  file: CachedFile,
  edition: Edition,
  { start, end }: ByteRange,
) {
  for (let bytes; start <= end && (bytes = await file.read(edition, { start, end })); start += bytes.length) {
    yield bytes
  }
  yield* file.keep(edition, start, readRange(ask, edition, { start, end }))
}

/** A file that is wholly on disk would otherwise never be found to have changed. */
async function recheck(ask: AskForFile, file: CachedFile) {
  const reply = await requestMedia(ask, 'bytes=0-0')
  if (reply.body.statusCode === 200) reply.body.destroy()
  else reply.body.resume()
  const edition = editionOf(reply)
  if (edition) await file.setEdition(edition)
}

/**
 * Streams audio by byte range, also where a proxy drops ranges or lengths, or cuts replies short. What was
 * streamed lately comes from disk, so a resume needs no round trip.
 */
export async function relayAudio(
  c: HostContext,
  upstream: Upstream,
  cache: DiskCache,
  failures: MediaFailures,
) {
  const target = mediaTargetOf(c)
  const dropped = whenDropped(c)
  const askedRange = c.req.header('range')
  const file = LASTING_PATH.test(target.path) ? openCachedFile(cache, cacheKeyOf(target)) : null
  const askUntil = (signal: AbortSignal) => (range: string | undefined) => {
    const request = { ...target, headers: { range }, signal }
    return isSegment(target.path) ? awaitSegment(upstream, request) : upstream.send(request)
  }
  const ask = askUntil(dropped)

  function noteFailure(error: unknown): never {
    if (!dropped.aborted) failures.note(c.env.incoming.url ?? '', describeError(error))
    throw error
  }

  async function* noting(source: AsyncIterable<Buffer>) {
    try {
      yield* source
    } catch (error) {
      if (error instanceof FileChanged) await cache.remove(cacheKeyOf(target))
      noteFailure(error)
    }
  }

  async function fromServer() {
    const reply = await requestMedia(ask, askedRange)
    const { sizeBytes } = reply
    const range = sizeBytes === null ? null : parseRange(askedRange, sizeBytes)
    // Without a size there are no ranges, and the window finds that it cannot seek.
    if (sizeBytes === null || !range) return stream(c, 200, fileHeaders(reply), noting(reply.body))
    const edition = editionOf(reply)
    if (edition) await file?.setEdition(edition)
    const bytes = readRange(ask, reply, range, reply)
    const body = noting(file && edition ? file.keep(edition, range.start, bytes) : bytes)
    const lengths = askedRange ? rangeHeaders(range, sizeBytes) : { 'content-length': sizeBytes }
    return stream(c, askedRange ? 206 : 200, { ...fileHeaders(reply), ...lengths }, body)
  }

  const edition = askedRange ? await file?.edition() : null
  const range = edition && parseRange(askedRange, edition.sizeBytes)
  if (!file || !edition || !range || !(await file.read(edition, range)))
    return fromServer().catch(noteFailure)
  if (range.start === 0) recheck(askUntil(AbortSignal.timeout(RECHECK_MS)), file).catch(() => {})
  const headers = { ...fileHeaders(edition), ...rangeHeaders(range, edition.sizeBytes) }
  return stream(c, 206, headers, noting(diskThenServer(ask, file, edition, range)))
}
