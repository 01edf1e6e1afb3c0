import { router } from 'expo-router'
import { memo } from 'react'
import { useCoverSource } from '@/components/item-cover'
import { groupHref } from '@/hooks/links'
import type { Group } from '@/core/catalogue/listing/groups'
import { useTranslation } from '@/i18n'
import { Tile } from '@/ui'

interface Props {
  accountId: string
  group: Group
  size: number
}

/** A series or collection, shown by its first book's cover. */
export const GroupTile = memo(function GroupTile({ accountId, group, size }: Props) {
  const { t } = useTranslation('library')
  const [first] = group.items
  const source = useCoverSource({ accountId, itemId: first?.id ?? '' }, first?.coverVersion ?? null, 'small')
  return (
    <Tile
      source={source}
      size={size}
      title={group.name}
      subtitle={t('bookCount', { count: group.items.length })}
      onPress={() => router.push(groupHref(group))}
    />
  )
})
