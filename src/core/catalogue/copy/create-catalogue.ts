import { atom } from 'nanostores'
import { failureOf } from '../../api/errors'
import type { Foundation } from '../../foundation'
import type { ItemSummary } from '../../model/item'
import { oneAtATime } from '../../async/one-at-a-time'
import { createCollections } from './collections'
import type { Catalogue, CopyStatus, FirstItems } from '../contract'
import { MAX_ITEMS, type Demand } from './copy-policy'
import { readDescription } from './descriptions'
import { createItemCopy } from './item-copy'
import { buildListing, type Listing } from '../listing/sorted-listing'
import type { LibrarySource } from './library-source'
import { updateCopy } from './update-copy'

const AFTER_MOVING_MS = 2 * 60_000
/** Listing a first copy only each time it has doubled keeps the total work linear. */
const GROWTH_BETWEEN_LISTINGS = 2
const DEMANDS: Demand[] = ['asked', 'in-use', 'speculative']

export interface UpdatableCatalogue extends Catalogue {
  /** Never rejects. */
  refresh(demand: Demand): Promise<void>
  /** Applies what the server said outside its pages. */
  apply(change: { put?: readonly ItemSummary[]; removeId?: string }): Promise<void>
  /** Makes the next refresh check every page. */
  doubt(): Promise<void>
  /** Lists a loaded copy anew if the ignored prefixes have changed. */
  followPrefixes(): void
}

/** One library's copy, and the listing made from it. */
export function createCatalogue(
  base: Foundation,
  source: LibrarySource,
  onListed: () => void,
): UpdatableCatalogue {
  const { libraryId, inSlices, signal } = source
  const copy = createItemCopy(source)
  const collections = createCollections(source, base.log)
  const listing = atom<Listing | null>(null)
  const items = atom<readonly ItemSummary[]>([])
  const firstItems = atom<FirstItems | null>(null)
  const status = atom<CopyStatus>({ copying: null, failure: null })
  const demands = new Set<Demand>()
  let loading: Promise<void> | null = null
  let listedRevision = -1
  let listedCount = 0
  let cancelFollowUp = () => {}

  const relist = oneAtATime(async () => {
    const { complete } = copy.manifest
    const prefixes = source.ignoredPrefixes()
    const listed = listing.get()
    const isCurrent =
      listedRevision === copy.revision() &&
      listed?.complete === complete &&
      listed.ignoredPrefixes.join() === prefixes.join()
    if (isCurrent || signal.aborted) return
    listedRevision = copy.revision()
    listedCount = copy.entries.size
    const built = await inSlices(buildListing(libraryId, copy.entries.values(), complete, prefixes))
    items.set(built.items)
    listing.set(built)
    onListed()
  })

  const load = () => (loading ??= Promise.all([copy.load(), collections.load()]).then(relist))

  function onPage(total: number) {
    if (copy.manifest.complete) return
    status.set({ copying: { count: Math.min(copy.entries.size, total), total }, failure: null })
    if (copy.entries.size >= listedCount * GROWTH_BETWEEN_LISTINGS) void relist()
  }

  async function update(demand: Demand): Promise<CopyStatus['failure']> {
    try {
      const outcome = await updateCopy(base, { source, copy, demand, onFirstItems: firstItems.set, onPage })
      cancelFollowUp()
      if (outcome.kind === 'moved')
        cancelFollowUp = base.scheduler.after(AFTER_MOVING_MS, () => void refresh('in-use'))
      return outcome.kind === 'too-many-items' ? { ...outcome, limit: MAX_ITEMS } : null
    } catch (error) {
      if (signal.aborted) return null
      base.log.note('library', 'could not refresh a library', error)
      return failureOf(error) ?? { kind: 'bad-reply', cause: 'shape' }
    }
  }

  const runRefresh = oneAtATime(async () => {
    await load()
    const demand = DEMANDS.find((strongest) => demands.has(strongest))
    demands.clear()
    if (!demand || signal.aborted) return
    if (demand === 'asked') status.set({ ...status.get(), failure: null })
    const failure = await update(demand)
    await Promise.all([relist(), copy.save()])
    status.set({ copying: null, failure })
  })

  function refresh(demand: Demand) {
    demands.add(demand)
    return runRefresh()
  }

  return {
    libraryId,
    listing,
    items,
    firstItems,
    status,
    collections: collections.state,
    refreshCollections: collections.refresh,
    item: (itemId) => copy.entries.get(itemId)?.item,
    async description(itemId) {
      if (!copy.entries.has(itemId)) await load()
      const stamp = copy.entries.get(itemId)?.stamp
      const pageIndex = copy.manifest.pages.findIndex((page) => page && page.stamp === stamp)
      return readDescription(source, pageIndex < 0 ? 'newest' : pageIndex, itemId)
    },
    load,
    refresh,
    async apply({ put = [], removeId }) {
      await load()
      const before = copy.revision()
      await inSlices(copy.put(put))
      if (removeId) copy.remove(removeId)
      if (copy.revision() !== before) await Promise.all([relist(), copy.save()])
    },
    followPrefixes: () => void loading?.then(relist),
    async doubt() {
      await load()
      copy.manifest.checkedAtMs = 0
      await copy.save()
    },
  }
}
