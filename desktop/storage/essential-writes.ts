import { codeOf } from '../errors'
import type { DiskCache } from './disk-cache'

const isFull = (error: unknown) => ['ENOSPC', 'EDQUOT'].includes(codeOf(error) ?? '')
const isUnwritable = (error: unknown) =>
  isFull(error) || ['EROFS', 'EACCES', 'EPERM', 'EFBIG'].includes(codeOf(error) ?? '')

/** Writes that matter more than caches, which are given in the order in which they are given up. */
export function createEssentialWrites(caches: DiskCache[]) {
  const postponed: (() => Promise<unknown>)[] = []

  async function makingRoom<Result>(write: () => Promise<Result>): Promise<Result> {
    for (const cache of caches) {
      try {
        return await write()
      } catch (error) {
        if (!isFull(error)) throw error
        await cache.clear().catch(() => {})
      }
    }
    return write()
  }

  return {
    /** A write of the start. If the folder is full or read-only, it waits for the next save, as do those after it. */
    async doOrPostpone(write: () => Promise<unknown>) {
      if (postponed.length > 0) return void postponed.push(write)
      await makingRoom(write).catch((error) => {
        if (!isUnwritable(error)) throw error
        postponed.push(write)
      })
    },
    hasPostponed: () => postponed.length > 0,
    /** One at a time. */
    async save(write: () => Promise<void>) {
      for (const earlier of [...postponed]) {
        await makingRoom(earlier)
        postponed.shift()
      }
      await makingRoom(write)
    },
  }
}
