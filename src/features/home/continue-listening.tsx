import { useState } from 'react'
import { ItemTile } from '@/bindings/item-tile'
import { useHideAction } from '@/bindings/use-hide-action'
import { useQueueActions } from '@/bindings/use-queue-actions'
import type { ItemSummary } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { Menu, Section, Shelf } from '@/ui'
import { LastHeard } from './last-heard'

export function ContinueListening({
  accountId,
  items,
}: {
  accountId: string
  items: readonly ItemSummary[]
}) {
  const { t } = useTranslation('library')
  const [menuItem, setMenuItem] = useState<ItemSummary | null>(null)
  const [last, ...earlier] = items
  if (!last) return null
  return (
    <Section title={t('continueListening')}>
      <LastHeard accountId={accountId} item={last} onMore={() => setMenuItem(last)} />
      {earlier.length > 0 && (
        <Shelf
          data={earlier}
          keyOf={({ id }) => id}
          renderItem={(item, size) => (
            <ItemTile accountId={accountId} item={item} size={size} onLongPress={() => setMenuItem(item)} />
          )}
        />
      )}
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
