import { View } from 'react-native'
import { useItemLabel } from '@/hooks/use-item-label'
import type { Next } from '@/hooks/use-next-after'
import { useTranslation } from '@/i18n'
import { makeStyles, space, Text, useLayout } from '@/ui'
import { PlayControl } from './play-control'
import { PlayableCover } from './playable-cover'

const useStyles = makeStyles(({ colors }) => ({
  offer: { gap: space.md, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.rule },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, minWidth: 0 },
}))

interface Props {
  next: Next
  /** On a screen that has a main action already. */
  isAside?: boolean
}

/** What follows a finished item, with Play. */
export function NextOffer({ next: { ref, source }, isAside }: Props) {
  const { t } = useTranslation('item')
  const styles = useStyles()
  const isInline = useLayout().short || isAside
  const label = useItemLabel(ref)
  if (!label) return null
  const heading = t(source === 'queue' ? 'next.queued' : ref.episodeId ? 'next.episode' : 'next.book')
  const play = (
    <PlayControl compact={isAside} playableRef={ref} durationSec={label.durationSec} title={label.title} />
  )
  return (
    <View role="group" aria-label={heading} style={styles.offer}>
      <View style={styles.item}>
        <PlayableCover playable={{ ...label, ref }} size={56} />
        <View style={styles.words}>
          <Text variant="small" tone="soft" numberOfLines={1}>
            {heading}
          </Text>
          <Text variant="book" numberOfLines={2}>
            {label.title}
          </Text>
        </View>
        {isInline && play}
      </View>
      {!isInline && play}
    </View>
  )
}
