import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { ItemTile } from '@/components/item-tile'
import { useHideAction } from '@/hooks/use-hide-action'
import { useQueueActions } from '@/hooks/use-queue-actions'
import type { ItemSummary } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { Menu, Section, Shelf, useLayout } from '@/ui'
import { LastHeard } from './last-heard'

const SIDE_BY_SIDE_FROM_WIDTH = 1040
const LAST_HEARD_WIDTH = 608
const SHELF_GAP = 24

export function ContinueListening({
  accountId,
  items,
}: {
  accountId: string
  items: readonly ItemSummary[]
}) {
  const { t } = useTranslation('library')
  const { contentWidth, fontScale, gutter } = useLayout()
  const [menuItem, setMenuItem] = useState<ItemSummary | null>(null)
  const [last, ...earlier] = items
  if (!last) return null
  const beside = earlier.length > 0 && contentWidth / fontScale >= SIDE_BY_SIDE_FROM_WIDTH
  return (
    <Section title={t('continueListening')}>
      <View style={beside && styles.beside}>
        <View style={beside && { width: LAST_HEARD_WIDTH, marginRight: SHELF_GAP - gutter }}>
          <LastHeard accountId={accountId} item={last} onMore={() => setMenuItem(last)} />
        </View>
        {earlier.length > 0 && (
          <Shelf
            width={beside ? contentWidth - LAST_HEARD_WIDTH - SHELF_GAP + gutter : undefined}
            data={earlier}
            keyOf={({ id }) => id}
            renderItem={(item, size) => (
              <ItemTile accountId={accountId} item={item} size={size} onLongPress={() => setMenuItem(item)} />
            )}
          />
        )}
      </View>
      {menuItem && <ItemMenu accountId={accountId} item={menuItem} onClose={() => setMenuItem(null)} />}
    </Section>
  )
}

function ItemMenu({
  accountId,
  item,
  onClose,
}: {
  accountId: string
  item: ItemSummary
  onClose: () => void
}) {
  const ref = { accountId, itemId: item.id, episodeId: null }
  const actions = [...useQueueActions([ref]), useHideAction(ref)]
  return <Menu open title={item.title} actions={actions} onClose={onClose} />
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row' } })
