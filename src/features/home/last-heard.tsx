import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { ItemCover, useCoverSource } from '@/components/item-cover'
import { itemHref } from '@/hooks/links'
import { PlayControl } from '@/components/play-control'
import { ProgressLine } from '@/components/progress-line'
import { useCoverMenu } from '@/hooks/use-cover-menu'
import { useItemWords } from '@/hooks/use-item-words'
import type { ItemSummary } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { Backdrop, IconButton, Inset, radius, space, Tap, Text, useLayout } from '@/ui'

interface Props {
  accountId: string
  item: ItemSummary
}

/** The book that was played last, one tap from sounding again. */
export function LastHeard({ accountId, item }: Props) {
  const { t } = useTranslation('library')
  const { wide, short, cramped, gutter, fontScale } = useLayout()
  const { title, byline } = useItemWords(item)
  const ref = { accountId, itemId: item.id, episodeId: null }
  const source = useCoverSource(ref, item.coverVersion, 'small')
  const menu = useCoverMenu(ref)
  const opens = { feedback: 'dim', onPress: () => router.push(itemHref(item)), ...menu } as const
  const label = [title, byline].filter(Boolean).join(', ')

  const cover = (
    <ItemCover
      itemRef={ref}
      coverVersion={item.coverVersion}
      mediaType="book"
      title={title}
      size={short ? 104 : wide ? 180 : cramped ? 72 : 112}
    />
  )
  const words = (
    <>
      <View>
        <Text variant={wide && !short ? 'title' : 'section'} numberOfLines={short ? 1 : 2}>
          {title}
        </Text>
        <Text variant="small" tone="soft" numberOfLines={1}>
          {byline}
        </Text>
      </View>
      {!short && <ProgressLine playableRef={ref} />}
    </>
  )
  const actions = (
    <View style={styles.actions}>
      <View style={styles.play}>
        <PlayControl playableRef={ref} durationSec={item.durationSec} title={title} />
      </View>
      <IconButton icon="more" label={t('moreFor', { title })} onPress={menu?.onLongPress} />
    </View>
  )

  if (wide)
    return (
      <Backdrop
        source={source}
        title={title}
        style={[styles.band, short && styles.low, { marginHorizontal: gutter }]}
      >
        <Tap aria-label={label} style={styles.cover} {...opens}>
          {cover}
        </Tap>
        <View style={[styles.words, { maxWidth: 480 * fontScale }]}>
          <Tap aria-hidden tabIndex={-1} style={styles.lines} {...opens}>
            {words}
          </Tap>
          {actions}
        </View>
      </Backdrop>
    )
  return (
    <Inset gap={space.md} style={styles.block}>
      <Tap aria-label={label} style={styles.book} {...opens}>
        {cover}
        <View aria-hidden style={styles.words}>
          {words}
        </View>
      </Tap>
      {actions}
    </Inset>
  )
}

const styles = StyleSheet.create({
  block: { paddingTop: space.xs, paddingBottom: space.lg },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xl,
    padding: space.xl,
    marginTop: 6,
    marginBottom: space.lg,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  low: { padding: space.md, marginTop: 0 },
  book: { flexDirection: 'row', gap: space.lg },
  cover: { outlineOffset: 3 },
  words: { flex: 1, justifyContent: 'center', gap: space.md },
  lines: { gap: space.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  play: { flex: 1 },
})
