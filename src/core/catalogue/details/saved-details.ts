import type { ItemDetail } from '../../model/item'
import { tidyDetail } from '../../model/tidy-audio'
import type { AccountCache } from '../../cache/account-cache'

export const SAVED_DETAILS = { maxCount: 500, maxChars: 40e6 }

interface SavedDetail {
  item: ItemDetail
  etag: string | null
}

/** Details of an older shape still serve offline, but the server is asked for them whole. */
const SHAPE = 3
const INDEX_NAME = 'details'
const folderOf = (itemId: string) => `detail/${encodeURIComponent(itemId)}`

/** One account's saved details. Past its limits, those opened longest ago leave. */
export function openSavedDetails(cache: AccountCache) {
  const opening = cache.read<[itemId: string, chars: number][]>(INDEX_NAME).then((saved) => new Map(saved))

  async function markUsed(itemId: string, newChars?: number) {
    const sizes = await opening
    const chars = newChars ?? sizes.get(itemId) ?? 0
    sizes.delete(itemId)
    let totalChars = [...sizes.values()].reduce((sum, size) => sum + size, chars)
    const leaving: string[] = []
    for (const [oldId, size] of sizes) {
      if (sizes.size < SAVED_DETAILS.maxCount && totalChars <= SAVED_DETAILS.maxChars) break
      sizes.delete(oldId)
      totalChars -= size
      leaving.push(oldId)
    }
    sizes.set(itemId, chars)
    await Promise.all(leaving.map((oldId) => cache.removeFolder(folderOf(oldId))))
    await cache.write(INDEX_NAME, [...sizes])
  }

  return {
    has: async (itemId: string) => (await opening).has(itemId),
    async read(itemId: string): Promise<SavedDetail | null> {
      const saved = await cache.read<SavedDetail & { shape?: number }>(`${folderOf(itemId)}/item`)
      if (!saved) return null
      const { item, etag, shape } = saved
      return shape === SHAPE ? { item, etag } : { item: tidyDetail(item), etag: null }
    },
    markUsed,
    async save(detail: SavedDetail) {
      const chars = await cache.write(`${folderOf(detail.item.id)}/item`, { ...detail, shape: SHAPE })
      if (chars !== null) await markUsed(detail.item.id, chars)
    },
  }
}
