import type { Bytes } from '../media/bytes'
import { type Call, text } from './http'

const CHUNK_BYTES = 128 * 1024

function stream(bytes: Bytes, start: number, end: number): ReadableStream<Uint8Array> {
  let at = start
  return new ReadableStream(
    {
      pull(controller) {
        const until = Math.min(end, at + CHUNK_BYTES)
        controller.enqueue(bytes.read(at, until))
        at = until
        if (at >= end) controller.close()
      },
    },
    { highWaterMark: 0 },
  )
}

interface FileFacts {
  type: string
  modifiedAtMs: number
  /** Set on the download route, which answers 500 to a range past the end. */
  downloadName?: string
}

export function sendFile(c: Call, bytes: Bytes, { type, modifiedAtMs, downloadName }: FileFacts): Response {
  const { size } = bytes
  const etag = `W/"${size.toString(16)}-${modifiedAtMs.toString(16)}"`
  const lastModified = new Date(modifiedAtMs).toUTCString()
  const headers = {
    'content-type': type,
    'accept-ranges': 'bytes',
    'cache-control': 'public, max-age=0',
    'last-modified': lastModified,
    etag,
    ...(downloadName && {
      'content-disposition': `attachment; filename="${downloadName.replace(/[^ -~]|["\\]/g, '?')}"`,
    }),
  }
  if (c.req.header('if-none-match') === etag) return new Response(null, { status: 304, headers: { etag } })

  const [, from, to] = c.req.header('range')?.match(/^bytes=(\d*)-(\d*)$/) ?? []
  const ifRange = c.req.header('if-range')
  const current = !ifRange || ifRange === etag || Date.parse(ifRange) >= Date.parse(lastModified)
  if (!(from || to) || !current) {
    return new Response(stream(bytes, 0, size), { headers: { ...headers, 'content-length': String(size) } })
  }

  const start = from ? Number(from) : size - Number(to)
  const end = from && to ? Math.min(size, Number(to) + 1) : size
  if (start < 0 || start >= end) {
    const range = { 'content-range': `bytes */${size}` }
    return downloadName ? text(500, 'Download failed', { ...headers, ...range }) : text(416, undefined, range)
  }
  return new Response(stream(bytes, start, end), {
    status: 206,
    headers: {
      ...headers,
      'content-length': String(end - start),
      'content-range': `bytes ${start}-${end - 1}/${size}`,
    },
  })
}
