import { fingerprintOf, type ItemSummary } from '../../model/item'
import { oneAtATime } from '../../async/one-at-a-time'
import { each, type Work } from '../../async/interruptible-work'
import { folderOf, type LibrarySource } from './library-source'
import { createInterner } from './intern-values'

const CHUNK_SIZE = 250
const CHUNKS_READ_AT_ONCE = 4
/** Items of an older shape still serve offline, but their pages are read again. */
const SHAPE = 3

/** What was last seen of one of the server's pages. Its items carry its stamp. */
interface PageMark {
  etag: string | null
  total: number
  stamp: number
  unreadableCount: number
}

interface Manifest {
  shape: number
  pages: (PageMark | null)[]
  newest: { etag: string | null; total: number } | null
  /** Whether every page has been read at some time. */
  complete: boolean
  checkedAtMs: number
  lastStamp: number
  chunkCount: number
}

interface Entry {
  item: ItemSummary
  stamp: number
  chunk: number
}

export type ItemCopy = ReturnType<typeof createItemCopy>

/** One library's items, in memory and in the cache. They are saved in chunks, so a change rewrites little. */
export function createItemCopy({ libraryId, cache, inSlices, signal }: LibrarySource) {
  const folder = folderOf(libraryId)
  const manifest: Manifest = {
    shape: SHAPE,
    pages: [],
    newest: null,
    complete: false,
    checkedAtMs: 0,
    lastStamp: 0,
    chunkCount: 0,
  }
  const entries = new Map<string, Entry>()
  const chunks: Entry[][] = []
  const unsaved = new Set<number>()
  const shareValues = createInterner()
  let revision = 0

  function* adopt(saved: Entry[] | null, index: number): Work<void> {
    if (!saved) Object.assign(manifest, { pages: [], newest: null, complete: false })
    chunks[index] = (saved ?? []).filter(({ item }) => !entries.has(item.id))
    yield* each(chunks[index], (entry) => {
      shareValues(entry.item)
      entries.set(entry.item.id, entry)
    })
    revision++
  }

  async function load() {
    const saved = await cache.read<Manifest>(`${folder}/manifest`)
    Object.assign(manifest, saved, saved?.shape !== SHAPE && { shape: SHAPE, pages: [], checkedAtMs: 0 })
    let nextIndex = 0
    const readOn = async () => {
      while (nextIndex < manifest.chunkCount && !signal.aborted) {
        const index = nextIndex++
        await inSlices(adopt(await cache.read<Entry[]>(`${folder}/items-${index}`), index))
      }
    }
    await Promise.all(Array.from({ length: CHUNKS_READ_AT_ONCE }, readOn))
  }

  function add(item: ItemSummary, stamp: number) {
    if ((chunks[chunks.length - 1]?.length ?? CHUNK_SIZE) >= CHUNK_SIZE) manifest.chunkCount = chunks.push([])
    const entry = { item, stamp, chunk: chunks.length - 1 }
    chunks[entry.chunk]?.push(entry)
    entries.set(item.id, entry)
    unsaved.add(entry.chunk)
    revision++
  }

  /** `stamp` is that of the page on which the item came, if it came on one. */
  function* put(items: readonly ItemSummary[], stamp?: number): Work<void> {
    for (const item of items) {
      yield
      shareValues(item)
      const entry = entries.get(item.id)
      if (!entry) {
        add(item, stamp ?? ++manifest.lastStamp)
        continue
      }
      const differs = fingerprintOf(entry.item) !== fingerprintOf(item)
      if (differs || stamp) unsaved.add(entry.chunk)
      if (stamp) entry.stamp = stamp
      if (differs) {
        entry.item = item
        revision++
      }
    }
  }

  function remove(itemId: string) {
    const entry = entries.get(itemId)
    if (!entry) return
    entries.delete(itemId)
    chunks[entry.chunk] = chunks[entry.chunk]?.filter((other) => other !== entry) ?? []
    unsaved.add(entry.chunk)
    revision++
  }

  // The manifest goes last, so that it never vouches for a page whose items were not saved.
  const save = oneAtATime(async () => {
    const vouched = { ...manifest, pages: [...manifest.pages] }
    for (const index of [...unsaved]) {
      if (signal.aborted) return
      unsaved.delete(index)
      if ((await cache.write(`${folder}/items-${index}`, chunks[index] ?? [])) !== null) continue
      unsaved.add(index)
      return
    }
    if (!signal.aborted) await cache.write(`${folder}/manifest`, vouched)
  })

  const readable: ReadonlyMap<string, Readonly<Entry>> = entries
  return { manifest, entries: readable, revision: () => revision, load, put, remove, save }
}
