import { collect, type Work } from '../../async/interruptible-work'
import type { Listing, Title } from '../../catalogue/listing/sorted-listing'
import type { Downloads } from '../../downloads/contract'
import type { Foundation } from '../../foundation'
import { matcherFor } from '../../model/text'
import type { ProgressService } from '../../progress/contract'
import { createSlicer } from '../../time/slicer'
import { bookProgressOf, type BookProgress } from '../book-progress'
import { facetTest, optionsAmong, type FacetOption } from './facets'
import { sortTitles } from './sort-titles'
import { FACETS, type Facet, type TitleOrder, type TitlesView } from './view'

interface Services {
  progress: Pick<ProgressService, 'rows'>
  downloads: Pick<Downloads, 'rows'>
}

const ORDERS_KEPT = 3

/** Sorts and filters in slices, and only when a list is asked for. */
export function createTitles(base: Foundation, { progress, downloads }: Services) {
  const inSlices = createSlicer(base)
  const orders = new WeakMap<Listing, Map<string, Promise<readonly Title[]>>>()
  const progressOf = (accountId: string) => inSlices(bookProgressOf(accountId, progress.rows.oneByOne()))

  function inOrder(listing: Listing, order: TitleOrder, books: BookProgress) {
    const sort = () => inSlices(sortTitles(listing, order, books))
    if (order.sort === 'played') return sort()
    const key = JSON.stringify(order)
    const kept = orders.get(listing) ?? new Map<string, Promise<readonly Title[]>>()
    const titles = kept.get(key) ?? sort()
    orders.set(listing, new Map([...kept.set(key, titles)].slice(-ORDERS_KEPT)))
    return titles
  }

  function downloadedIdsOf(accountId: string) {
    const own = downloads.rows
      .all()
      .filter(({ ref, state }) => ref.accountId === accountId && state === 'complete')
    return new Set(own.map(({ ref }) => ref.itemId))
  }

  function* narrowed(
    accountId: string,
    titles: readonly Title[],
    { text, filter }: TitlesView,
    books: BookProgress,
  ): Work<readonly Title[]> {
    const downloadedIds = filter.downloaded && downloadedIdsOf(accountId)
    const matches = text.trim() !== '' && matcherFor(text)
    const tests = FACETS.flatMap((facet) => (filter[facet] === null ? [] : facetTest(facet, filter[facet])))
    if (downloadedIds) tests.push(({ id }) => downloadedIds.has(id))
    if (filter.status) tests.push((item) => books.statusOf(item) === filter.status)
    if (!matches && tests.length === 0) return titles
    return yield* collect(titles, (title) =>
      (!matches || matches(title.foldedName)) && tests.every((test) => test(title.item)) ? title : null,
    )
  }

  return {
    async list(accountId: string, listing: Listing, view: TitlesView): Promise<readonly Title[]> {
      const books = await progressOf(accountId)
      return inSlices(narrowed(accountId, await inOrder(listing, view.order, books), view, books))
    },
    /** Each value of a facet, with the number of titles that choosing it would leave. */
    async options(
      accountId: string,
      listing: Listing,
      view: TitlesView,
      facet: Facet,
    ): Promise<FacetOption[]> {
      const others = { ...view, filter: { ...view.filter, [facet]: null } }
      const titles = await inSlices(narrowed(accountId, listing.titles, others, await progressOf(accountId)))
      return inSlices(optionsAmong(titles, facet))
    },
  }
}
