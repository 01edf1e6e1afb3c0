import { router } from 'expo-router'
import type { ReactNode } from 'react'
import type { ItemRef, PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { Menu, type Point } from '@/ui'
import { itemHref } from '@/hooks/links'
import { useItemDetail } from '@/hooks/use-item-detail'
import { useShowEpisodes } from '@/hooks/use-show-episodes'

interface Props {
  showRef: ItemRef
  title: string
  at?: Point
  onClose: () => void
  /** Draws an episode's menu. */
  children: (episodeRef: PlayableRef) => ReactNode
}

/** A show's cover stands for the episode that it would play, as a series' cover does for its next book. */
export function ShowMenu({ showRef, children, ...menu }: Props) {
  const { t } = useTranslation('podcasts')
  const { item, loading } = useItemDetail(showRef)
  const { next } = useShowEpisodes(showRef, item)
  if (next) return children({ ...showRef, episodeId: next.id })
  const openShow = {
    title: t('openShow'),
    subtitle: item ? t('shelves.empty.latest') : loading ? t('loading', { ns: 'common' }) : undefined,
    icon: 'podcast',
    onPress: () => router.push(itemHref({ id: showRef.itemId, mediaType: 'podcast' })),
  } as const
  return <Menu {...menu} open actions={[openShow]} />
}
