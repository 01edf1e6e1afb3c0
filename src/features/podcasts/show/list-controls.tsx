import { StyleSheet, View } from 'react-native'
import { EPISODE_FILTERS } from '@/core/podcasts/episodes/episode-filter'
import { useFormat, useTranslation } from '@/i18n'
import { Chip, ChipRow, FilterField, Inset, Section, space } from '@/ui'
import type { EpisodeListView } from './use-episode-list'

export function ListControls({ list, onTyping }: { list: EpisodeListView; onTyping: () => void }) {
  const { t } = useTranslation('podcasts')
  const { number } = useFormat()
  const total = number(list.total)
  const order = t(`order.${list.order}`)
  return (
    <Section
      title={t('episodes')}
      detail={
        list.shown.length === list.total ? total : t('shownOf', { shown: number(list.shown.length), total })
      }
      action={{ title: order, label: t('order.named', { order }), onPress: list.toggleOrder }}
    >
      <View style={styles.controls}>
        <Inset>
          <FilterField
            label={t('filter', { ns: 'common' })}
            value={list.text}
            onChangeText={list.setText}
            onFocus={onTyping}
          />
        </Inset>
        <ChipRow>
          {EPISODE_FILTERS.map((filter) => (
            <Chip
              key={filter}
              title={t(`filter.${filter}`)}
              selected={filter === list.filter}
              onPress={() => list.setFilter(filter)}
            />
          ))}
        </ChipRow>
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({ controls: { gap: space.xs } })
