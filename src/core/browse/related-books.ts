import { NAMES_OF, type Group } from '../catalogue/listing/groups'
import { seriesOf } from '../catalogue/listing/series-order'
import { groupKeyIn, type Listing } from '../catalogue/listing/sorted-listing'
import type { ItemSummary } from '../model/item'
import { compareKeys, fold } from '../model/text'

const MAX_RELATED = 20
/** An anthology or a full cast names dozens. */
const MAX_GROUPS_OF_A_KIND = 2

interface GroupPart {
  group: Group
  items: ItemSummary[]
}

/** More of a book's series, authors and narrators. Each book is offered once, and a series from the next one on. */
export function relatedTo(listing: Listing, book: ItemSummary): GroupPart[] {
  const offeredIds = new Set([book.id])

  function partOf(group: Group): GroupPart[] {
    const from = group.kind === 'series' ? group.items.findIndex(({ id }) => id === book.id) + 1 : 0
    const inOrder = [...group.items.slice(from), ...group.items.slice(0, from)]
    const items = inOrder.filter(({ id }) => !offeredIds.has(id)).slice(0, MAX_RELATED)
    for (const { id } of items) offeredIds.add(id)
    return items.length > 0 ? [{ group, items }] : []
  }

  return (['series', 'author', 'narrator'] as const).flatMap((kind) =>
    NAMES_OF[kind](book)
      .slice(0, MAX_GROUPS_OF_A_KIND)
      .flatMap((name) => listing.groups[kind].get(fold(name)) ?? [])
      .flatMap(partOf),
  )
}

/** An author's part of each series in its order, and the books that belong to none. */
export function bySeries(listing: Listing, { items }: Group): { series: GroupPart[]; others: ItemSummary[] } {
  const own = new Set(items)
  const keyOf = groupKeyIn(listing, 'series')
  const series = [...new Set(items.flatMap((item) => seriesOf(listing, item)))]
    .map((group) => ({ group, key: keyOf(group) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ group }) => ({ group, items: group.items.filter((item) => own.has(item)) }))
  return { series, others: items.filter((item) => item.series.length === 0) }
}
