import { useCallback, type ReactElement, type Ref } from 'react'
import { DENSE_ROW_COVER, ItemRow } from '@/components/item-row'
import { ItemTile } from '@/components/item-tile'
import { useCore } from '@/hooks/core-context'
import type { LibraryView } from '@/core/browse/library-views'
import type { TitleSort } from '@/core/browse/titles/view'
import type { Title } from '@/core/catalogue/listing/sorted-listing'
import type { ItemSummary } from '@/core/model/item'
import { keyOf } from '@/core/model/refs'
import { useFormat } from '@/i18n'
import { Grid, List, rowHeight, useLayout, type ListHandle } from '@/ui'

interface Props {
  ref: Ref<ListHandle>
  accountId: string
  data: readonly Title[]
  sort: TitleSort
  layout: LibraryView['layout']
  header: ReactElement | null
  empty: ReactElement | null
  resetKey: string
}

const keyOfTitle = (_: Title, index: number) => String(index)

/** Covers or rows. Each shows what it is sorted by, where that is not its title or author. */
export function TitleList({ accountId, sort, layout, ...list }: Props) {
  const { libraries, progress } = useCore()
  const { fontScale, wide } = useLayout()
  const format = useFormat()

  const factOf = useCallback(
    ({ id, year, durationSec }: ItemSummary) => {
      if (sort === 'year') return year?.toString()
      if (sort === 'length') return durationSec > 0 ? format.duration(durationSec) : undefined
      const row = sort === 'played' ? progress.rows.get(keyOf({ accountId, itemId: id })) : undefined
      return row && format.ago(row.updatedAtMs)
    },
    [sort, format, progress, accountId],
  )
  const renderTile = useCallback(
    ({ item }: Title, size: number) => (
      <ItemTile accountId={accountId} item={item} size={size} note={factOf(item)} />
    ),
    [accountId, factOf],
  )
  const renderRow = useCallback(
    ({ item }: Title) => {
      const fact = sort === 'length' ? undefined : factOf(item)
      const length = item.durationSec > 0 ? format.duration(item.durationSec) : undefined
      const words = wide ? { note: fact, value: length } : { note: fact }
      return <ItemRow accountId={accountId} item={item} coverSize={DENSE_ROW_COVER} {...words} />
    },
    [accountId, factOf, sort, format, wide],
  )

  const shared = { ...list, onRefresh: () => void libraries.refresh() }
  if (layout === 'covers') return <Grid {...shared} renderItem={renderTile} />
  const itemHeight = rowHeight(fontScale, { leading: DENSE_ROW_COVER })
  return <List {...shared} keyOf={keyOfTitle} renderItem={renderRow} itemHeight={itemHeight} />
}
