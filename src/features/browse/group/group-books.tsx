import { useCallback } from 'react'
import { hasOrder } from '@/components/group-row'
import { ItemRow, ROW_COVER } from '@/components/item-row'
import { ItemTile } from '@/components/item-tile'
import { useBookNumber } from '@/hooks/use-book-number'
import type { Group } from '@/core/catalogue/listing/groups'
import type { ItemSummary } from '@/core/model/item'
import { Grid, List, rowHeight, useLayout } from '@/ui'
import { GroupHeader } from './group-header'

/** A narrator's books are covers. A series or collection has an order, so on a phone it is a list. */
export function GroupBooks({ accountId, group }: { accountId: string; group: Group }) {
  const { fontScale, wide } = useLayout()
  const numberIn = useBookNumber()
  const header = <GroupHeader accountId={accountId} group={group} />
  const propsOf = useCallback(
    (item: ItemSummary) => ({ accountId, item, note: numberIn(group, item) }),
    [accountId, group, numberIn],
  )
  const renderTile = useCallback(
    (item: ItemSummary, size: number) => <ItemTile {...propsOf(item)} size={size} />,
    [propsOf],
  )
  const renderRow = useCallback((item: ItemSummary) => <ItemRow {...propsOf(item)} />, [propsOf])

  if (wide || !hasOrder(group.kind))
    return <Grid data={group.items} renderItem={renderTile} header={header} />
  return (
    <List
      data={group.items}
      keyOf={({ id }) => id}
      renderItem={renderRow}
      itemHeight={rowHeight(fontScale, { leading: ROW_COVER })}
      header={header}
    />
  )
}
