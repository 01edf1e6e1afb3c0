import { inProgressRequest, newestRequest } from '../../api/library-requests'
import type { Foundation } from '../../foundation'
import type { ItemSummary } from '../../model/item'
import type { FirstItems } from '../contract'
import { MAX_ITEMS, PAGE_SIZE, wantsFullPass, type Demand } from './copy-policy'
import { saveDescriptions } from './descriptions'
import { runFullPass, unreadableCountOf } from './full-pass'
import type { ItemCopy } from './item-copy'
import { createRowReader, readRows } from './row-reader'
import type { LibrarySource } from './library-source'
import { withUnsplitByline } from './split-names'

export const FIRST_ITEMS_COUNT = 20
/** A first Home's covers would otherwise queue behind the pages, on the link and in the server. */
const COVERS_HEAD_START_MS = 500

type UpdateOutcome = { kind: 'settled' | 'moved' | 'spared' } | { kind: 'too-many-items'; total: number }

interface Update {
  source: LibrarySource
  copy: ItemCopy
  demand: Demand
  onFirstItems(firstItems: FirstItems): void
  onPage(total: number): void
}

/** Asks for the newest items, which tells whether any came or went, and goes through all pages if that is due. */
export async function updateCopy(
  { ports, log, scheduler }: Foundation,
  update: Update,
): Promise<UpdateOutcome> {
  const { source, copy, demand } = update
  const { libraryId, connection, inSlices, signal } = source
  const { manifest } = copy
  const withNames = createRowReader(source)

  async function fetchInProgress(): Promise<ItemSummary[]> {
    try {
      const { results } = await connection.request({
        ...inProgressRequest(libraryId, FIRST_ITEMS_COUNT, ports.clock.nowMs()),
        signal,
      })
      return (await inSlices(readRows(results))).map(withUnsplitByline)
    } catch (error) {
      log.note('library', 'no early list of items in progress', error)
      return []
    }
  }

  const wantsFirstItems = !manifest.complete && demand !== 'speculative'
  const [newest, inProgress] = await Promise.all([
    connection.requestIfChanged(
      { ...newestRequest(libraryId, FIRST_ITEMS_COUNT), signal },
      manifest.newest?.etag ?? null,
    ),
    wantsFirstItems ? fetchInProgress() : [],
  ])
  const total = (newest?.reply ?? manifest.newest)?.total ?? 0
  if (total > MAX_ITEMS) return { kind: 'too-many-items', total }

  if (newest) {
    const rows = await inSlices(readRows(newest.reply.results))
    saveDescriptions(source, 'newest', rows)
    if (manifest.complete) await inSlices(copy.put(await withNames(rows)))
    else update.onFirstItems({ newest: rows.map(withUnsplitByline), inProgress })
  }
  const newestMark = newest ? { etag: newest.etag, total } : manifest.newest
  if (manifest.complete) manifest.newest = newestMark

  const wanted = wantsFullPass({
    demand,
    onCellular: ports.device.connection.get() === 'cellular',
    complete: manifest.complete,
    total,
    pagedTotal: manifest.pages[0]?.total ?? null,
    heldCount: copy.entries.size + unreadableCountOf(copy),
    sinceCheckMs: ports.clock.nowMs() - manifest.checkedAtMs,
  })
  if (!wanted) return { kind: 'spared' }

  if (wantsFirstItems && total > PAGE_SIZE) await scheduler.sleep(COVERS_HEAD_START_MS)
  manifest.checkedAtMs = 0
  const kind = await runFullPass({ source, copy, withNames, total, onPage: () => update.onPage(total) })
  manifest.complete = true
  manifest.newest = newestMark
  if (kind === 'settled') manifest.checkedAtMs = ports.clock.nowMs()
  return { kind }
}
