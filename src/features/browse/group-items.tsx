import { useCallback, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { DownloadAllButton } from '@/components/download-control'
import { isPerson } from '@/components/group-row'
import { ItemRow, ROW_COVER } from '@/components/item-row'
import { ItemTile } from '@/components/item-tile'
import { sequenceIn, type Group } from '@/core/catalogue/listing/groups'
import type { ItemSummary } from '@/core/model/item'
import { useFormat, useTranslation } from '@/i18n'
import { dotted, Grid, Inset, List, rowHeight, space, Text, useLayout } from '@/ui'

interface Props {
  accountId: string
  group: Group
}

/** A person's books are covers. A series or collection has an order, so on a phone it is a list. */
export function GroupItems({ accountId, group }: Props) {
  const { t } = useTranslation('library')
  const { fontScale, wide } = useLayout()
  const header = <GroupHeader accountId={accountId} group={group} />
  const propsOf = useCallback(
    (item: ItemSummary) => {
      const sequence = group.kind === 'series' ? sequenceIn(group, item) : null
      return { accountId, item, note: sequence ? t('bookNumber', { sequence }) : undefined }
    },
    [accountId, group, t],
  )
  const renderTile = useCallback(
    (item: ItemSummary, size: number) => <ItemTile {...propsOf(item)} size={size} />,
    [propsOf],
  )
  const renderRow = useCallback((item: ItemSummary) => <ItemRow {...propsOf(item)} />, [propsOf])

  if (wide || isPerson(group.kind)) return <Grid data={group.items} renderItem={renderTile} header={header} />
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

function GroupHeader({ accountId, group: { kind, items } }: Props) {
  const { t } = useTranslation('library')
  const format = useFormat()
  const totalSec = items.reduce((sum, item) => sum + item.durationSec, 0)
  const facts = [
    t(`kind.${kind}`),
    t('bookCount', { count: items.length }),
    totalSec > 0 && format.duration(totalSec),
  ]
  const refs = useMemo(
    () =>
      items.flatMap(({ id, unplayable }) => (unplayable ? [] : { accountId, itemId: id, episodeId: null })),
    [accountId, items],
  )
  return (
    <Inset gap={space.md} style={styles.header}>
      <Text variant="small" tone="soft">
        {dotted(...facts)}
      </Text>
      {!isPerson(kind) && refs.length > 0 && (
        <View style={styles.action}>
          <DownloadAllButton refs={refs} />
        </View>
      )}
    </Inset>
  )
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md }, action: { maxWidth: 320 } })
