import type { IncomingMessage } from 'node:http'
import { type ByteRange, parseContentRange } from '../http/byte-range'

/** Asks the server for one file, or for a range of it. */
export type AskForFile = (range: string | undefined) => Promise<IncomingMessage>

export interface MediaReply {
  body: IncomingMessage
  /** Where in the file the body begins: at zero whenever a proxy has dropped the range. */
  start: number
  sizeBytes: number | null
  etag: string | undefined
  type: string
}

export class FileChanged extends Error {
  override message = 'The file has changed on the server'
}

/** The server's tag is the file's size and its time in milliseconds, so it outlasts a dropped length. */
const SIZE_IN_ETAG = /^W\/"([\da-f]+)-[\da-f]{11}"$/

function sizeOfWhole({ headers }: IncomingMessage): number | null {
  if (headers['content-length']) return Number(headers['content-length'])
  const [, hex] = SIZE_IN_ETAG.exec(headers.etag ?? '') ?? []
  return hex ? parseInt(hex, 16) : null
}

export async function requestMedia(ask: AskForFile, range: string | undefined): Promise<MediaReply> {
  const body = await ask(range)
  const { etag, 'content-type': type = '' } = body.headers
  const part = parseContentRange(body.headers['content-range'])
  const isServed = body.statusCode === 200 || (body.statusCode === 206 && part)
  if (isServed && !/html/i.test(type))
    return { body, etag, type, start: part?.start ?? 0, sizeBytes: part?.sizeBytes ?? sizeOfWhole(body) }
  body.resume()
  throw new Error(isServed ? 'A web page came in place of audio' : `HTTP ${body.statusCode}`)
}

/** Yields a range of a file, however many replies that takes. It gives up on a reply that brings nothing new. */
export async function* readRange(
  ask: AskForFile,
  file: Pick<MediaReply, 'etag' | 'sizeBytes'>,
  { start, end }: ByteRange,
  firstReply?: MediaReply,
): AsyncIterable<Buffer> {
  for (let reply = firstReply; start <= end; reply = undefined) {
    reply ??= await requestMedia(ask, `bytes=${start}-${end}`)
    if (reply.etag !== file.etag || reply.sizeBytes !== file.sizeBytes || reply.start > start) {
      reply.body.destroy()
      throw new FileChanged()
    }
    const startBefore = start
    let offset = reply.start
    try {
      for await (const chunk of reply.body as AsyncIterable<Buffer>) {
        const wanted = chunk.subarray(Math.max(0, start - offset), Math.max(0, end + 1 - offset))
        offset += chunk.length
        start += wanted.length
        if (wanted.length > 0) yield wanted
        // A body that is read to its end leaves its connection fit for the next request.
        if (offset > end + 1) return
      }
    } catch (error) {
      if (start === startBefore) throw error
    }
    if (start === startBefore) throw new Error('The reply ended before the audio that was asked for')
  }
}
