import { router } from 'expo-router'
import { useCallback, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ShowEpisode } from '@/core/model/playable'
import { NEW_FOR_DAYS } from '@/core/podcasts/episodes/recent'
import { useTranslation } from '@/i18n'
import { Button, EmptyState, host, Inset, List, space, Text, type ListHandle } from '@/ui'
import { useEpisodeRowShape } from '../episodes/episode-row'
import { keyOfEntry } from '../episodes/use-shelves'
import { NewEpisodeRow } from './new-episode-row'
import { useClearing } from './use-clearing'
import { useClearingKeys } from './use-clearing-keys'

interface Props {
  entries: readonly ShowEpisode[]
  onMore: (entry: ShowEpisode) => void
  onRefresh: () => void
}

export function NewEpisodes({ entries, onMore, onRefresh }: Props) {
  const { t } = useTranslation('podcasts')
  const { height } = useEpisodeRowShape(true)
  const list = useRef<ListHandle>(null)
  const clearing = useClearing()
  const chosen = useClearingKeys(entries, clearing, list)
  const renderEntry = useCallback(
    (entry: ShowEpisode) => (
      <NewEpisodeRow entry={entry} isChosen={entry === chosen} onClear={clearing.clear} onMore={onMore} />
    ),
    [chosen, clearing, onMore],
  )
  const header = (
    <Inset style={styles.header}>
      <Button
        variant="secondary"
        icon="playLast"
        title={t('new.queueAll')}
        onPress={() => clearing.queueAll(entries)}
      />
      <View style={styles.hint}>
        <Text variant="caption" tone="soft">
          {t(host.hasKeyboard ? 'new.keys' : 'new.swipes')}
        </Text>
      </View>
    </Inset>
  )
  return (
    <List
      ref={list}
      data={entries}
      keyOf={keyOfEntry}
      renderItem={renderEntry}
      itemHeight={height}
      onRefresh={onRefresh}
      header={entries.length > 0 ? header : null}
      empty={
        <EmptyState
          icon="finished"
          title={t('new.empty')}
          message={t('new.emptyHint', { days: NEW_FOR_DAYS })}
          action={{ title: t('queue.title', { ns: 'player' }), onPress: () => router.push('/up-next') }}
        />
      }
    />
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: space.sm,
    paddingVertical: space.md,
  },
  hint: { flexGrow: 1, flexBasis: 140 },
})
