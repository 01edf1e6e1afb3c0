import { createHash, randomUUID } from 'node:crypto'
import { mkdir, readdir, readFile, rename, rm, stat, statfs, utimes, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

export interface DiskCache {
  read(key: string): Promise<Buffer | null>
  /** Rejects when it would eat into the reserve. */
  write(key: string, body: Buffer): Promise<void>
  remove(prefix: string): Promise<void>
  clear(): Promise<void>
}

interface CacheLimits {
  limitBytes: number
  /** The free space that this cache leaves to saves and downloads. */
  reserveBytes: number
}

const digest = (text: string) => createHash('sha256').update(text).digest('hex').slice(0, 24)
/** Keys that start with the same account share the start of their file names. */
const groupOf = (key: string) => digest(key.split('/', 1).join(''))
const nameOf = (key: string) => `${groupOf(key)}-${digest(key)}`

/** A file is its key and length on one line, then the body. The length exposes a file cut short. */
function unpack(file: Buffer): { key: string; body: Buffer } | null {
  const lineEnd = file.indexOf('\n')
  const [key = '', length] = file.toString('utf8', 0, Math.max(0, lineEnd)).split(' ')
  const body = file.subarray(lineEnd + 1)
  return Number(length) === body.length ? { key: Buffer.from(key, 'base64').toString(), body } : null
}

/** Files by key, within a size limit. What was used longest ago goes first. */
export function createDiskCache(folder: string, { limitBytes, reserveBytes }: CacheLimits): DiskCache {
  const readEntry = (name: string) => readFile(join(folder, name)).then(unpack, () => null)
  const listNames = () => readdir(folder).catch(() => [])
  /** Oldest first. Measured at the first write, so that a start which only reads never lists the folder. */
  const sizes = new Map<string, number>()
  let totalBytes = 0
  let measuring: Promise<void> | undefined

  function account(name: string, sizeBytes: number | null) {
    totalBytes += (sizeBytes ?? 0) - (sizes.get(name) ?? 0)
    sizes.delete(name)
    if (sizeBytes !== null) sizes.set(name, sizeBytes)
  }

  async function measure() {
    const found = []
    for (const name of await listNames()) {
      const stats = await stat(join(folder, name)).catch(() => null)
      if (stats && !sizes.has(name)) found.push({ name, stats })
    }
    const recent = [...sizes]
    found.sort((a, b) => a.stats.mtimeMs - b.stats.mtimeMs)
    for (const { name, stats } of found) account(name, stats.size)
    for (const [name, sizeBytes] of recent) account(name, sizeBytes)
  }

  async function drop(name: string) {
    account(name, null)
    await rm(join(folder, name), { force: true })
  }

  async function trim() {
    await (measuring ??= measure())
    for (const name of sizes.keys()) {
      if (totalBytes <= limitBytes) return
      await drop(name)
    }
  }

  return {
    async read(key) {
      const name = nameOf(key)
      const entry = await readEntry(name)
      if (!entry) return null
      const sizeBytes = sizes.get(name)
      if (sizeBytes !== undefined) account(name, sizeBytes)
      utimes(join(folder, name), new Date(), new Date()).catch(() => {})
      return entry.body
    },

    async write(key, body) {
      const line = Buffer.from(`${Buffer.from(key).toString('base64')} ${body.length}\n`)
      const draft = randomUUID()
      try {
        await mkdir(folder, { recursive: true })
        const { bavail, bsize } = await statfs(folder)
        if (bavail * bsize - body.length < reserveBytes)
          throw new Error('The disk is too full to cache more.')
        await writeFile(join(folder, draft), [line, body])
        await rename(join(folder, draft), join(folder, nameOf(key)))
      } catch (error) {
        await drop(draft).catch(() => {})
        throw error
      }
      account(nameOf(key), line.length + body.length)
      trim().catch(() => {})
    },

    async clear() {
      for (const name of await listNames()) await drop(name)
    },

    async remove(prefix) {
      const group = prefix.includes('/') ? groupOf(prefix) : ''
      const isWholeGroup = /^[^/]*\/$/.test(prefix)
      for (const name of await listNames()) {
        if (!name.startsWith(group)) continue
        if (isWholeGroup || (await readEntry(name))?.key.startsWith(prefix)) await drop(name)
      }
    },
  }
}
