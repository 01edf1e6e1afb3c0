import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { ItemCover } from '@/bindings/item-cover'
import { itemHref } from '@/bindings/links'
import { PlayControl } from '@/bindings/play-control'
import { ProgressLine } from '@/bindings/progress-line'
import { useItemWords } from '@/bindings/use-item-words'
import type { ItemSummary } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { IconButton, Inset, space, Tap, Text, useLayout } from '@/ui'

interface Props {
  accountId: string
  item: ItemSummary
  onMore: () => void
}

/** The book that was played last, one tap from sounding again. */
export function LastHeard({ accountId, item, onMore }: Props) {
  const { t } = useTranslation('library')
  const { wide } = useLayout()
  const { title, byline } = useItemWords(item)
  const ref = { accountId, itemId: item.id, episodeId: null }
  return (
    <Inset gap={space.md} style={styles.block}>
      <Tap
        aria-label={[title, byline].filter(Boolean).join(', ')}
        feedback="dim"
        style={styles.book}
        onPress={() => router.push(itemHref(item))}
      >
        <ItemCover
          itemRef={ref}
          coverVersion={item.coverVersion}
          mediaType="book"
          title={title}
          size={wide ? 160 : 112}
        />
        <View aria-hidden style={styles.words}>
          <View>
            <Text variant={wide ? 'title' : 'section'} numberOfLines={2}>
              {title}
            </Text>
            <Text variant="small" tone="soft" numberOfLines={1}>
              {byline}
            </Text>
          </View>
          <ProgressLine playableRef={ref} />
        </View>
      </Tap>
      <View style={styles.actions}>
        <View style={styles.play}>
          <PlayControl playableRef={ref} durationSec={item.durationSec} title={title} />
        </View>
        <IconButton icon="more" label={t('moreFor', { title })} onPress={onMore} />
      </View>
    </Inset>
  )
}

const styles = StyleSheet.create({
  block: { maxWidth: 640, paddingTop: space.xs, paddingBottom: space.lg },
  book: { flexDirection: 'row', gap: space.lg },
  words: { flex: 1, justifyContent: 'center', gap: space.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  play: { flex: 1 },
})
