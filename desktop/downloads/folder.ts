import { createReadStream } from 'node:fs'
import { mkdir, readdir, readFile, rm, stat, statfs, writeFile } from 'node:fs/promises'
import { dirname, extname, join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import type { StoredFile } from '../../src/core/ports'
import { nullIfMissing, ExplainedError } from '../errors'
import { parseRange, rangeHeaders } from '../http/byte-range'
import { type HostContext, stream } from '../http/context'
import { writeWhole } from '../storage/write-whole'

export type DownloadFolder = Awaited<ReturnType<typeof openDownloadFolder>>

const HEAD_BYTES = 64
const CACHE_TAG = 'Signature: 8a477f597d28d172789f06886806bc55\n'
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
const PARTIAL = '~part'
export const partialOf = (file: string) => `${file}${PARTIAL}`
export const originOf = (file: string) => `${file}~origin`

export async function openDownloadFolder(root: string) {
  // The mark by which backup tools know a folder that can be fetched again. A full or read-only disk does without.
  await mkdir(root, { recursive: true })
    .then(() => writeFile(join(root, 'CACHEDIR.TAG'), CACHE_TAG, { flag: 'wx' }))
    .catch(() => {})

  function locate(path: string): string {
    const names = path.replace(/\/$/, '').split('/')
    if (!names.every((name) => NAME.test(name)))
      throw new ExplainedError('That path is outside the downloads folder.')
    return join(root, ...names)
  }

  async function sizeOf(file: string): Promise<number | null> {
    const stats = await stat(file).catch(nullIfMissing)
    return stats?.isFile() ? stats.size : null
  }

  async function read(path: string, start: number, lengthBytes: number) {
    return [...(await buffer(createReadStream(locate(path), { start, end: start + lengthBytes - 1 })))]
  }

  return {
    locate,
    read,
    readText: (path: string) => readFile(locate(path), 'utf8').catch(nullIfMissing),

    async writeText(path: string, text: string) {
      await mkdir(dirname(locate(path)), { recursive: true })
      await writeWhole(locate(path), text)
    },

    async inspect(path: string) {
      const sizeBytes = await sizeOf(locate(path))
      if (sizeBytes === null) return null
      return { sizeBytes, head: await read(path, 0, HEAD_BYTES) }
    },

    async remove(path: string) {
      const file = locate(path)
      for (const each of [file, partialOf(file), originOf(file)]) {
        await rm(each, { recursive: true, force: true, maxRetries: 3 })
      }
    },

    async listFiles(path: string) {
      const files: StoredFile[] = []
      for (const entry of (await readdir(locate(path)).catch(nullIfMissing)) ?? []) {
        const isFinished = !entry.endsWith(PARTIAL)
        const name = isFinished ? entry : entry.slice(0, -PARTIAL.length)
        const sizeBytes = NAME.test(name) ? await sizeOf(join(locate(path), entry)) : null
        if (sizeBytes !== null) files.push({ name, sizeBytes, isFinished })
      }
      return files
    },

    async listFolders() {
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
