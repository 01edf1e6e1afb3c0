import { router } from 'expo-router'
import { memo } from 'react'
import type { Group, GroupKind } from '@/core/catalogue/listing/groups'
import { useFormat, useTranslation } from '@/i18n'
import { Cover, dotted, Row, rowHeight, useLayout } from '@/ui'
import { useCoverSource } from './item-cover'
import { ROW_COVER, RowCover } from './item-row'
import { groupHref } from '@/hooks/links'
import { useCoverMenu } from '@/hooks/use-cover-menu'
import { useGroupSummary } from '@/hooks/use-group-summary'

const TITLES_NAMED = 6

/** A series or collection is heard in its order, and is shown by a cover. */
export const hasOrder = (kind: GroupKind) => kind === 'series' || kind === 'collection'

export const groupRowHeight = (kind: GroupKind, fontScale: number) =>
  rowHeight(fontScale, hasOrder(kind) ? { leading: ROW_COVER } : { lines: 2 })

interface Props {
  accountId: string
  group: Group
  /** Tells apart groups of the same name in different libraries. */
  note?: string
}

export const GroupRow = memo(function GroupRow(props: Props) {
  return hasOrder(props.group.kind) ? <OrderedRow {...props} /> : <NameRow {...props} />
})

function NameRow({ group, note }: Props) {
  const { t } = useTranslation('library')
  const { number } = useFormat()
  const { cramped } = useLayout()
  const { name, kind, items } = group
  const isPerson = kind === 'author' || kind === 'narrator'
  const count = items.length
  const size = dotted(
    note,
    isPerson ? t('bookCount', { count }) : t('titleCount', { count, total: number(count) }),
  )
  return (
    <Row
      title={name}
      subtitle={dotted(...items.slice(0, TITLES_NAMED).map(({ title }) => title))}
      label={`${name}, ${size}`}
      lines={1}
      value={cramped ? undefined : size}
      chevron
      divider
      onPress={() => router.push(groupHref(group))}
    />
  )
}

/** What a row and a tile show of a series or collection: the cover and menu of the book that is next in it. */
export function useGroupFace(accountId: string, group: Group) {
  const { face, authors, ...summary } = useGroupSummary(accountId, group)
  const ref = { accountId, itemId: face?.id ?? '', episodeId: null }
  return {
    ...summary,
    byline: authors.join(', '),
    source: useCoverSource(ref, face?.coverVersion ?? null, 'small'),
    presses: { onPress: () => router.push(groupHref(group)), ...useCoverMenu(face ? ref : null) },
  }
}

function OrderedRow({ accountId, group, note }: Props) {
  const { source, byline, tally, finishedShare, presses } = useGroupFace(accountId, group)
  return (
    <Row
      serif
      lines={1}
      chevron
      title={group.name}
      subtitle={dotted(note, tally, byline)}
      label={[group.name, note, tally, byline].filter(Boolean).join(', ')}
      leading={
        <RowCover share={finishedShare} size={ROW_COVER}>
          <Cover source={source} title={group.name} size={ROW_COVER} />
        </RowCover>
      }
      {...presses}
    />
  )
}
