import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { afterEach, expect, test, vi } from 'vitest'
import { createDiskCache } from '../../desktop/storage/disk-cache'
import { openDataFolder } from '../../desktop/storage/open-data-folder'
import { tempDir } from './support'

/** While `refusal` gives a code, whatever would write fails with it. */
const disk = vi.hoisted(() => ({ refusal: async (): Promise<string | null> => null, freeBytes: 1e12 }))
vi.mock('node:fs/promises', async (original) => {
  const real = await original<typeof import('node:fs/promises')>()
  const refusing =
    (call) =>
    async (...parts) => {
      const code = await disk.refusal()
      if (code) throw Object.assign(new Error(code), { code })
      return call(...parts)
    }
  const statfs = async () => ({ bavail: disk.freeBytes, bsize: 1 })
  return { ...real, statfs, open: refusing(real.open), writeFile: refusing(real.writeFile) }
})
afterEach(() => void Object.assign(disk, { refusal: async () => null, freeBytes: 1e12 }))

const open = (dataDir: string) => openDataFolder(dataDir, 1, 'token')

test.each(['ENOSPC', 'EROFS', 'EACCES'])(
  'a folder that refuses with %s opens, and saves once it can',
  async (code) => {
    const dataDir = await tempDir()
    const first = await open(dataDir)
    await first.rows.write([['a', '1']])
    await first.release()

    disk.refusal = async () => code
    const { rows, release } = await open(dataDir)
    expect(await rows.load()).toMatchObject({ entries: [['a', '1']], needsSave: true })
    await expect(rows.write([['b', '2']])).rejects.toThrow(code)
    disk.refusal = async () => null
    await rows.write([['b', '2']])
    await release()
    expect((await (await open(dataDir)).rows.load()).entries).toHaveLength(2)
  },
)

test('a first start on a full disk keeps its id once there is space', async () => {
  const dataDir = await tempDir()
  disk.refusal = async () => 'ENOSPC'
  const first = await open(dataDir)
  disk.refusal = async () => null
  await first.rows.write([['a', '1']])
  await first.release()
  expect((await open(dataDir)).id).toBe(first.id)
})

test('cached audio gives way to a save, and the catalogue stays when that was enough', async () => {
  const dataDir = await tempDir()
  const { rows, caches } = await open(dataDir)
  for (const cache of Object.values(caches)) await cache.write('a/1', Buffer.from('cached'))
  disk.refusal = async () => ((await readdir(join(dataDir, 'cache', 'audio'))).length > 0 ? 'ENOSPC' : null)
  await rows.write([['a', '1']])
  expect(await caches.audio.read('a/1')).toBeNull()
  expect(String(await caches.catalogue.read('a/1'))).toBe('cached')
})

test('a cache leaves its reserve free', async () => {
  const cache = createDiskCache(await tempDir(), { limitBytes: 1e9, reserveBytes: 1_000 })
  disk.freeBytes = 1_500
  await cache.write('a/small', Buffer.alloc(400))
  await expect(cache.write('a/large', Buffer.alloc(600))).rejects.toThrow('too full')
})
