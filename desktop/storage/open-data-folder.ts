import { mkdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { nullIfMissing } from '../errors'
import { createTurns } from '../../src/core/async/one-at-a-time'
import { newToken } from './data-folder'
import { createDiskCache } from './disk-cache'
import { createEssentialWrites } from './essential-writes'
import { claimDataDir } from './data-folder-lock'
import { openRowLog, type RowLog } from './row-log'
import { writeWhole } from './write-whole'

const MB = 1_000_000

async function readToken(file: string): Promise<string | null> {
  const text = await readFile(file, 'utf8').catch(nullIfMissing)
  return text !== null && /^[0-9a-f]{48}$/.test(text) ? text : null
}

/** Takes a data folder for this process. A full or read-only one opens too, and saves fail until it can be written. */
export async function openDataFolder(dataDir: string, port: number, launchToken: string) {
  const openCache = (name: string, limitMb: number, reserveMb: number) =>
    createDiskCache(join(dataDir, 'cache', name), { limitBytes: limitMb * MB, reserveBytes: reserveMb * MB })
  const caches = {
    audio: openCache('audio', 500, 200),
    covers: openCache('covers', 250, 50),
    catalogue: openCache('catalogue', 1_000, 10),
  }
  const writes = createEssentialWrites([caches.audio, caches.covers, caches.catalogue])
  let release = async () => {}

  /** A random value that stays the same for a data folder, in a file that only its owner can read. */
  async function openToken(name: string) {
    const saved = await readToken(join(dataDir, name))
    const token = saved ?? newToken()
    if (!saved) await writes.doOrPostpone(() => writeWhole(join(dataDir, name), token))
    return token
  }

  await writes.doOrPostpone(async () => {
    await mkdir(dataDir, { recursive: true, mode: 0o700 })
    release = (await claimDataDir(dataDir, port, launchToken)).release
  })
  try {
    // The id is written after the first log, so an id without a log means that the log was lost.
    const wasUsedBefore = (await readToken(join(dataDir, 'id'))) !== null
    const log = await openRowLog(join(dataDir, 'rows.log'), { wasUsedBefore })
    const enqueue = createTurns()
    const rows: RowLog = {
      load: () => enqueue(async () => ({ ...(await log.load()), needsSave: writes.hasPostponed() })),
      write: (changes) => enqueue(() => writes.save(() => log.write(changes))),
      close: () => enqueue(async () => (writes.hasPostponed() ? undefined : log.close())),
    }
    const [windowKey, id] = [await openToken('window-key'), await openToken('id')]
    return { rows, caches, windowKey, id, release: () => release().catch(() => {}) }
  } catch (error) {
    await release()
    throw error
  }
}
