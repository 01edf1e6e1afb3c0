import { router } from 'expo-router'
import { useCallback, useMemo } from 'react'
import { ItemTile } from '@/components/item-tile'
import { groupHref } from '@/hooks/links'
import { useBookNumber } from '@/hooks/use-book-number'
import { useGroupSummary } from '@/hooks/use-group-summary'
import { bySeries } from '@/core/browse/related-books'
import type { Group } from '@/core/catalogue/listing/groups'
import type { Listing } from '@/core/catalogue/listing/sorted-listing'
import type { ItemSummary } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { List, Row, rowHeight, TileRow, useLayout, useTileRows } from '@/ui'
import { GroupHeader } from './group-header'

/** A heading when it has no books. `series` is null for the books that belong to none. */
interface Line {
  series: Group | null
  books: ItemSummary[] | null
}

function linesOf(listing: Listing, author: Group, columns: number): Line[] {
  const { series, others } = bySeries(listing, author)
  const parts = [...series, { group: null, items: others }].filter(({ items }) => items.length > 0)
  return parts.flatMap(({ group, items }) => [
    ...(series.length > 0 ? [{ series: group, books: null }] : []),
    ...Array.from({ length: Math.ceil(items.length / columns) }, (_, row) => ({
      series: group,
      books: items.slice(row * columns, (row + 1) * columns),
    })),
  ])
}

const typeOf = ({ books }: Line) => (books ? 'books' : 'heading')
const keyOf = (line: Line, index: number) => `${typeOf(line)}/${index}`

interface Props {
  accountId: string
  listing: Listing
  author: Group
}

export function AuthorBooks({ accountId, listing, author }: Props) {
  const { t } = useTranslation('library')
  const { columns, height } = useTileRows()
  const { fontScale } = useLayout()
  const numberIn = useBookNumber()
  const lines = useMemo(() => linesOf(listing, author, columns), [listing, author, columns])
  const heightOf = useCallback(
    ({ books }: Line) => (books ? height : rowHeight(fontScale, { lines: 1 })),
    [height, fontScale],
  )
  const renderLine = useCallback(
    ({ series, books }: Line) => {
      if (books) {
        const tileOf = (item: ItemSummary, size: number) => (
          <ItemTile
            accountId={accountId}
            item={item}
            size={size}
            showsLength
            note={series ? numberIn(series, item) : undefined}
          />
        )
        return <TileRow items={books} renderItem={tileOf} />
      }
      if (!series) return <Row serif lines={1} title={t('otherBooks')} />
      return <SeriesHeading accountId={accountId} series={series} />
    },
    [accountId, numberIn, t],
  )
  return (
    <List
      data={lines}
      keyOf={keyOf}
      typeOf={typeOf}
      renderItem={renderLine}
      itemHeight={heightOf}
      header={<GroupHeader accountId={accountId} group={author} />}
    />
  )
}

function SeriesHeading({ accountId, series }: { accountId: string; series: Group }) {
  const { tally } = useGroupSummary(accountId, series)
  return (
    <Row
      serif
      chevron
      lines={1}
      title={series.name}
      value={tally}
      label={`${series.name}, ${tally}`}
      onPress={() => router.push(groupHref(series))}
    />
  )
}
