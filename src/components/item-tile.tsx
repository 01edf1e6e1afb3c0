import { router, type Href } from 'expo-router'
import { memo } from 'react'
import type { ItemSummary, MediaType } from '@/core/model/item'
import type { PlayableRef } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { dotted, Tile } from '@/ui'
import { useCoverSource } from './item-cover'
import { itemHref } from '@/hooks/links'
import { useCoverMenu } from '@/hooks/use-cover-menu'
import { useItemMarks } from '@/hooks/use-item-marks'
import { useItemWords } from '@/hooks/use-item-words'

interface PlayableTileProps {
  playableRef: PlayableRef
  mediaType: MediaType
  title: string
  byline: string
  coverVersion: number | null
  href: Href
  size: number
  /** Comes before the byline, as a book's number in its series does. */
  note?: string
  /** It cannot play while the server is out of reach. */
  dimmed?: boolean
}

export function PlayableTile({
  playableRef,
  mediaType,
  note,
  byline,
  coverVersion,
  href,
  ...tile
}: PlayableTileProps) {
  const { t } = useTranslation('player')
  const { share, badge, spoken } = useItemMarks(playableRef)
  return (
    <Tile
      {...tile}
      {...useCoverMenu(playableRef)}
      source={useCoverSource(playableRef, coverVersion, 'small')}
      kind={mediaType}
      subtitle={dotted(note, byline)}
      progress={share}
      badge={badge}
      label={[tile.title, note, byline, ...spoken, tile.dimmed && t('notDownloaded')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(href)}
    />
  )
}

interface ItemTileProps extends Pick<PlayableTileProps, 'size' | 'note' | 'dimmed'> {
  accountId: string
  item: ItemSummary
  /** In place of the author, among books that all have the same one. */
  showsLength?: boolean
}

export const ItemTile = memo(function ItemTile({ accountId, item, showsLength, ...tile }: ItemTileProps) {
  const format = useFormat()
  const { title, byline } = useItemWords(item)
  return (
    <PlayableTile
      {...tile}
      title={title}
      byline={showsLength && !item.unplayable ? format.duration(item.durationSec) : byline}
      playableRef={{ accountId, itemId: item.id, episodeId: null }}
      mediaType={item.mediaType}
      coverVersion={item.coverVersion}
      href={itemHref(item)}
    />
  )
})
