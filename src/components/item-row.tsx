import { router } from 'expo-router'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ItemSummary } from '@/core/model/item'
import { useFormat } from '@/i18n'
import { dotted, Icon, ProgressBar, Row } from '@/ui'
import { ItemCover } from './item-cover'
import { itemHref } from '@/hooks/links'
import { useItemMarks } from '@/hooks/use-item-marks'
import { useItemWords } from '@/hooks/use-item-words'

export const ROW_COVER = 56

interface Props {
  accountId: string
  item: ItemSummary
  /** Comes before the authors, as a book's number in its series does. */
  note?: string
}

export const ItemRow = memo(function ItemRow({ accountId, item, note }: Props) {
  const format = useFormat()
  const ref = { accountId, itemId: item.id, episodeId: null }
  const { title, byline } = useItemWords(item)
  const { share, badge, spoken } = useItemMarks(ref)
  const duration = item.durationSec > 0 && format.duration(item.durationSec)
  return (
    <Row
      serif
      lines={1}
      title={title}
      subtitle={dotted(note, byline, duration)}
      label={[title, note, byline, ...spoken].filter(Boolean).join(', ')}
      leading={
        <View>
          <ItemCover
            itemRef={ref}
            coverVersion={item.coverVersion}
            mediaType={item.mediaType}
            title={title}
            size={ROW_COVER}
          />
          {share > 0 && <ProgressBar value={share} style={styles.progress} />}
        </View>
      }
      accessory={badge && <Icon name={badge} size={18} tone="accent" />}
      onPress={() => router.push(itemHref(item))}
    />
  )
})

const styles = StyleSheet.create({
  progress: { position: 'absolute', top: ROW_COVER + 2, left: 0, right: 0 },
})
