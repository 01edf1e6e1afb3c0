import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { ItemTile, PlayableTile } from '@/components/item-tile'
import { playableHref } from '@/hooks/links'
import { useValue } from '@/hooks/use-value'
import type { ItemSummary } from '@/core/model/item'
import { keyOf } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { Section, Shelf, useLayout, wideShelfWidth } from '@/ui'

interface ItemShelfProps {
  title: string
  accountId: string
  items: readonly ItemSummary[]
  /** For a shelf beside another. */
  width?: number
  onSeeAll?: () => void
}

function ItemShelf({ title, accountId, items, width, onSeeAll }: ItemShelfProps) {
  const { t } = useTranslation()
  const { gutter } = useLayout()
  if (items.length === 0) return null
  return (
    <Section title={title} action={onSeeAll && { title: t('seeAll'), onPress: onSeeAll }}>
      <View style={{ paddingLeft: width ? gutter : 0 }}>
        <Shelf
          width={width && width - gutter}
          data={items}
          keyOf={({ id }) => id}
          renderItem={(item, size) => <ItemTile accountId={accountId} item={item} size={size} />}
        />
      </View>
    </Section>
  )
}

interface Props {
  accountId: string
  continueSeries: readonly ItemSummary[]
  recentlyAdded: readonly ItemSummary[]
}

/** A wide screen has room for both on one line, as long as few series are under way. */
export function SeriesAndRecent({ accountId, continueSeries, recentlyAdded }: Props) {
  const { t } = useTranslation('library')
  const { wide, contentWidth, fontScale, gutter } = useLayout()
  const seriesWidth = gutter + wideShelfWidth(continueSeries.length)
  const beside = wide && fontScale <= 1 && continueSeries.length > 0 && seriesWidth < contentWidth / 2
  const recentWidth = beside ? contentWidth - seriesWidth : undefined
  return (
    <View style={beside && styles.beside}>
      <View style={beside && { width: seriesWidth + gutter, marginRight: -gutter }}>
        <ItemShelf title={t('continueSeries')} accountId={accountId} items={continueSeries} />
      </View>
      <View style={{ width: recentWidth }}>
        <ItemShelf
          title={t('recentlyAdded')}
          accountId={accountId}
          items={recentlyAdded}
          width={recentWidth}
          onSeeAll={() => router.navigate('/browse?tab=titles&sort=added')}
        />
      </View>
    </View>
  )
}

export function DownloadedShelf() {
  const { t } = useTranslation('library')
  const downloads = useValue(useCore().home.downloaded)
  if (downloads.length === 0) return null
  return (
    <Section title={t('downloaded')}>
      <Shelf
        data={downloads}
        keyOf={({ ref }) => keyOf(ref)}
        renderItem={({ ref, title, byline, coverVersion }, size) => (
          <PlayableTile
            playableRef={ref}
            mediaType={ref.episodeId === null ? 'book' : 'podcast'}
            title={title}
            byline={byline}
            coverVersion={coverVersion}
            href={playableHref(ref)}
            size={size}
          />
        )}
      />
    </Section>
  )
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row' } })
