import { router, type Href } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ItemSummary, MediaType } from '@/core/model/item'
import type { PlayableLabel } from '@/core/model/playable'
import type { PlayableRef } from '@/core/model/refs'
import { useFormat } from '@/i18n'
import { dotted, Icon, ProgressBar, Row } from '@/ui'
import { ItemCover } from './item-cover'
import { itemHref } from '@/hooks/links'
import { useCoverMenu } from '@/hooks/use-cover-menu'
import { useItemMarks } from '@/hooks/use-item-marks'
import { useItemWords } from '@/hooks/use-item-words'

export const ROW_COVER = 56
export const DENSE_ROW_COVER = 44
const BADGE_SIZE = 18

interface PlayableRowProps extends Pick<PlayableLabel, 'title' | 'byline' | 'coverVersion' | 'durationSec'> {
  playableRef: PlayableRef
  mediaType: MediaType
  href: Href
  /** Comes before the byline, as a book's number in its series does. */
  note?: string
  /** Stands at the end, where it lines up from row to row. The length is then left out of the second line. */
  value?: string
  coverSize?: number
}

export function PlayableRow(props: PlayableRowProps) {
  const { playableRef, mediaType, title, byline, note, value, durationSec, coverSize = ROW_COVER } = props
  const format = useFormat()
  const { share, badge, spoken } = useItemMarks(playableRef)
  return (
    <Row
      serif
      lines={1}
      title={title}
      subtitle={dotted(note, byline, !value && durationSec > 0 && format.duration(durationSec))}
      value={value}
      label={[title, note, byline, value, ...spoken].filter(Boolean).join(', ')}
      leading={
        <RowCover share={share} size={coverSize}>
          <ItemCover
            itemRef={playableRef}
            coverVersion={props.coverVersion}
            mediaType={mediaType}
            title={title}
            size={coverSize}
          />
        </RowCover>
      }
      accessory={
        (badge || value) && (
          <View style={styles.badge}>{badge && <Icon name={badge} size={BADGE_SIZE} tone="accent" />}</View>
        )
      }
      onPress={() => router.push(props.href)}
      {...useCoverMenu(playableRef)}
    />
  )
}

/** Draws the progress bar under a row's cover. */
export function RowCover({ share, size, children }: { share: number; size: number; children: ReactNode }) {
  return (
    <View>
      {children}
      {share > 0 && <ProgressBar value={share} style={[styles.progress, { top: size + 2 }]} />}
    </View>
  )
}

interface ItemRowProps extends Pick<PlayableRowProps, 'note' | 'value' | 'coverSize'> {
  accountId: string
  item: ItemSummary
}

export const ItemRow = memo(function ItemRow({ accountId, item, ...row }: ItemRowProps) {
  return (
    <PlayableRow
      {...row}
      {...useItemWords(item)}
      playableRef={{ accountId, itemId: item.id, episodeId: null }}
      mediaType={item.mediaType}
      coverVersion={item.coverVersion}
      durationSec={item.durationSec}
      href={itemHref(item)}
    />
  )
})

const styles = StyleSheet.create({
  badge: { width: BADGE_SIZE },
  progress: { position: 'absolute', left: 0, right: 0 },
})
