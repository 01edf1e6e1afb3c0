import { pageRequest } from '../../api/library-requests'
import { each } from '../../async/interruptible-work'
import { MAX_ITEMS, PAGE_SIZE } from './copy-policy'
import { saveDescriptions } from './descriptions'
import type { ItemCopy } from './item-copy'
import { readRows, type createRowReader } from './row-reader'
import type { LibrarySource } from './library-source'

/** Two keep the link busy while the server builds the next, and leave room for its other users. */
const PAGES_AT_ONCE = 2

interface Pass {
  source: LibrarySource
  copy: ItemCopy
  withNames: ReturnType<typeof createRowReader>
  total: number
  onPage(): void
}

/**
 * Reads every page, then removes what none of them holds.
 * `moved` means that the library changed meanwhile: an item may have slipped between pages, so nothing is removed.
 */
export async function runFullPass(pass: Pass): Promise<'settled' | 'moved'> {
  const { source, copy, withNames } = pass
  const { libraryId, connection, inSlices, signal } = source
  const { manifest } = copy
  const stampAtStart = manifest.lastStamp
  const pageCount = Math.max(1, Math.ceil(Math.min(pass.total, MAX_ITEMS) / PAGE_SIZE))
  let nextIndex = 0
  let trustedOldPages = false

  async function readPage(index: number) {
    const request = { ...pageRequest(libraryId, index, PAGE_SIZE), signal }
    const changed = await connection.requestIfChanged(request, manifest.pages[index]?.etag ?? null)
    trustedOldPages ||= !changed
    if (!changed) return
    const { results, total } = changed.reply
    const rows = await inSlices(readRows(results))
    saveDescriptions(source, index, rows)
    const items = await withNames(rows)
    const stamp = ++manifest.lastStamp
    await inSlices(copy.put(items, stamp))
    manifest.pages[index] = {
      etag: changed.etag,
      total,
      stamp,
      unreadableCount: results.length - items.length,
    }
    void copy.save()
    pass.onPage()
  }

  async function readOn() {
    try {
      while (nextIndex < pageCount) await readPage(nextIndex++)
    } catch (error) {
      nextIndex = pageCount
      throw error
    }
  }

  for (const reader of await Promise.allSettled(Array.from({ length: PAGES_AT_ONCE }, readOn))) {
    if (reader.status === 'rejected') throw reader.reason
  }
  manifest.pages.length = pageCount
  if (manifest.pages.some((page) => page?.total !== pass.total)) return 'moved'

  const stamps = new Set(manifest.pages.map((page) => page?.stamp))
  const goneIds: string[] = []
  let listedCount = unreadableCountOf(copy)
  await inSlices(
    each(copy.entries.values(), ({ item, stamp }) => {
      if (stamps.has(stamp)) listedCount++
      else if (stamp <= stampAtStart) goneIds.push(item.id)
    }),
  )
  if (listedCount === pass.total) await inSlices(each(goneIds, copy.remove))
  else if (trustedOldPages) {
    manifest.pages = []
    return runFullPass(pass)
  }
  return 'settled'
}

export function unreadableCountOf({ manifest }: ItemCopy): number {
  return manifest.pages.reduce((sum, page) => sum + (page?.unreadableCount ?? 0), 0)
}
