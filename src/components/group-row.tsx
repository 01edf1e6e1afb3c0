import { router } from 'expo-router'
import { memo } from 'react'
import type { Group, GroupKind } from '@/core/catalogue/listing/groups'
import { useTranslation } from '@/i18n'
import { Cover, dotted, Row, rowHeight, useLayout } from '@/ui'
import { ItemCover } from './item-cover'
import { ROW_COVER } from './item-row'
import { groupHref } from '@/hooks/links'

export const isPerson = (kind: GroupKind) => kind === 'author' || kind === 'narrator'

export const groupRowHeight = (kind: GroupKind, fontScale: number) =>
  rowHeight(fontScale, isPerson(kind) ? { lines: 1 } : { leading: ROW_COVER })

interface Props {
  accountId: string
  group: Group
  /** Tells apart groups of the same name in different libraries. */
  note?: string
}

export const GroupRow = memo(function GroupRow({ accountId, group, note }: Props) {
  const { t } = useTranslation('library')
  const { cramped } = useLayout()
  const { name, items } = group
  const size = dotted(note, t('bookCount', { count: items.length }))
  const shared = {
    title: name,
    label: `${name}, ${size}`,
    lines: 1,
    onPress: () => router.push(groupHref(group)),
  }
  if (isPerson(group.kind)) return <Row {...shared} value={cramped ? undefined : size} chevron divider />

  const [first] = items
  const cover = first ? (
    <ItemCover
      itemRef={{ accountId, itemId: first.id }}
      coverVersion={first.coverVersion}
      mediaType="book"
      title={name}
      size={ROW_COVER}
    />
  ) : (
    <Cover source={null} title={name} size={ROW_COVER} />
  )
  return <Row {...shared} serif subtitle={size} leading={cover} chevron />
})
