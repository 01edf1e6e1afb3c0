import { createReadStream } from 'node:fs'
import { mkdir, readdir, rm, stat, statfs, writeFile } from 'node:fs/promises'
import { extname, join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { nullIfMissing, Refusal } from '../errors'
import { parseRange, rangeHeaders } from '../http/byte-range'
import { type HostContext, stream } from '../http/context'

export type DownloadFolder = Awaited<ReturnType<typeof openDownloadFolder>>

const HEAD_BYTES = 64
const NAME = /^[\w%@=+-][\w.%@=+-]*$/
const TYPES: Record<string, string> = {
  '.mp3': 'audio/mpeg',
  '.m4a': 'audio/mp4',
  '.aac': 'audio/aac',
  '.flac': 'audio/flac',
  '.ogg': 'audio/ogg',
  '.wav': 'audio/wav',
  '.webm': 'audio/webm',
  '.jpg': 'image/jpeg',
}

/** No download's name holds a tilde, so these never collide with one. */
export const partialOf = (file: string) => `${file}~part`
export const originOf = (file: string) => `${file}~origin`

export async function openDownloadFolder(root: string) {
  await mkdir(root, { recursive: true })
  // The mark by which backup tools know a folder that can be fetched again.
  await writeFile(join(root, 'CACHEDIR.TAG'), 'Signature: 8a477f597d28d172789f06886806bc55\n').catch(() => {})

  function locate(path: string): string {
    const names = path.replace(/\/$/, '').split('/')
    if (!names.every((name) => NAME.test(name)))
      throw new Refusal('That path is outside the downloads folder.')
    return join(root, ...names)
  }

  async function sizeOf(file: string): Promise<number | null> {
    const stats = await stat(file).catch(nullIfMissing)
    return stats?.isFile() ? stats.size : null
  }

  return {
    locate,

    async inspect(path: string) {
      const sizeBytes = await sizeOf(locate(path))
      if (sizeBytes === null) return null
      return { sizeBytes, head: [...(await buffer(createReadStream(locate(path), { end: HEAD_BYTES - 1 })))] }
    },

    async remove(path: string) {
      const file = locate(path)
      for (const each of [file, partialOf(file), originOf(file)]) {
        await rm(each, { recursive: true, force: true, maxRetries: 3 })
      }
    },

    async list() {
      const entries = await readdir(root, { withFileTypes: true }).catch(nullIfMissing)
      return (entries ?? []).filter((entry) => entry.isDirectory()).map(({ name }) => name)
    },

    async freeBytes() {
      await mkdir(root, { recursive: true })
      const { bavail, bsize } = await statfs(root)
      return bavail * bsize
    },

    async serve(c: HostContext, path: string): Promise<Response> {
      const file = locate(path)
      const sizeBytes = await sizeOf(file)
      if (!sizeBytes) return c.notFound()
      const range = parseRange(c.req.header('range'), sizeBytes)
      if (!range) return c.body(null, 416, { 'content-range': `bytes */${sizeBytes}` })
      const headers = {
        ...rangeHeaders(range, sizeBytes),
        'content-type': TYPES[extname(file)] ?? 'application/octet-stream',
        'cache-control': 'no-store',
      }
      return stream(c, c.req.header('range') ? 206 : 200, headers, createReadStream(file, range))
    },
  }
}
