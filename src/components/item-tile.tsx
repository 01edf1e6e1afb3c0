import { router, type Href } from 'expo-router'
import { memo } from 'react'
import type { ItemSummary, MediaType } from '@/core/model/item'
import type { PlayableRef } from '@/core/model/refs'
import { dotted, Tile } from '@/ui'
import { useCoverSource } from './item-cover'
import { itemHref } from '@/hooks/links'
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
  onLongPress?: () => void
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
  const { share, badge, spoken } = useItemMarks(playableRef)
  return (
    <Tile
      {...tile}
      source={useCoverSource(playableRef, coverVersion, 'small')}
      kind={mediaType}
      subtitle={dotted(note, byline)}
      progress={share}
      badge={badge}
      label={[tile.title, note, byline, ...spoken].filter(Boolean).join(', ')}
      onPress={() => router.push(href)}
    />
  )
}

interface ItemTileProps extends Pick<PlayableTileProps, 'size' | 'note' | 'onLongPress'> {
  accountId: string
  item: ItemSummary
}

export const ItemTile = memo(function ItemTile({ accountId, item, ...tile }: ItemTileProps) {
  return (
    <PlayableTile
      {...tile}
      {...useItemWords(item)}
      playableRef={{ accountId, itemId: item.id, episodeId: null }}
      mediaType={item.mediaType}
      coverVersion={item.coverVersion}
      href={itemHref(item)}
    />
  )
})
