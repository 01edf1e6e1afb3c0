import { router, useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useFailureText } from '@/hooks/use-failure-text'
import { useValue } from '@/hooks/use-value'
import { keyOf } from '@/core/model/refs'
import type { ShowEpisode } from '@/core/model/playable'
import { useTranslation } from '@/i18n'
import { Banner, EmptyState, ErrorState, List, LoadingState, READING_WIDTH, Section, useLayout } from '@/ui'
import { useEpisodeMenu } from './episode-menu'
import { EpisodeRow, useEpisodeRowShape } from './episode-row'

type ListName = 'latest' | 'in-progress'

const ON_HOME = { 'in-progress': 3, latest: 5 }
const COLUMNS_FROM_WIDTH = 1150
const keyOfEntry = ({ ref }: ShowEpisode) => keyOf(ref)

function useShelves(libraryId: string) {
  const { accounts, podcasts } = useCore()
  const { shelves, follow, refresh } = podcasts.shelvesOf(useValue(accounts.activeId) ?? '', libraryId)
  useFocusEffect(follow)
  const { open, menu } = useEpisodeMenu({ linksToShow: true })
  const renderEntry = useCallback(
    (entry: ShowEpisode) => <EpisodeRow withShow entry={entry} onMore={open} />,
    [open],
  )
  return { ...useValue(shelves), refresh: () => void refresh(), renderEntry, menu }
}

/** The top of a podcast library's Home. */
export function EpisodeShelves({ libraryId }: { libraryId: string }) {
  const { t } = useTranslation('podcasts')
  const { inProgress, latest, failure, refresh, renderEntry, menu } = useShelves(libraryId)
  const { contentWidth, fontScale } = useLayout()
  const started = new Set(inProgress.map(keyOfEntry))
  const hasColumns = contentWidth / fontScale >= COLUMNS_FROM_WIDTH

  const section = (list: ListName, title: string, entries: readonly ShowEpisode[]) =>
    entries.length > 0 && (
      <Section
        title={title}
        action={{
          title: t('seeAll', { ns: 'common' }),
          onPress: () => router.navigate(`/browse?tab=${list}`),
        }}
      >
        <View style={hasColumns && styles.columns}>
          {entries.slice(0, ON_HOME[list] + Number(hasColumns)).map((entry) => (
            <View key={keyOfEntry(entry)} style={hasColumns && styles.half}>
              {renderEntry(entry)}
            </View>
          ))}
        </View>
      </Section>
    )

  return (
    <View style={!hasColumns && styles.measure}>
      {section('in-progress', t('shelf.continueListening', { ns: 'library' }), inProgress)}
      {section(
        'latest',
        t('shelves.latest'),
        latest?.filter((entry) => !started.has(keyOfEntry(entry))) ?? [],
      )}
      {failure?.kind === 'status' && (
        <Banner tone="error" message={t('shelves.latestFailed')} onRetry={refresh} />
      )}
      {menu}
    </View>
  )
}

/** A tab of a podcast library's Browse. */
export function LibraryEpisodes({ libraryId, list }: { libraryId: string; list: ListName }) {
  const { t } = useTranslation('podcasts')
  const failureText = useFailureText()
  const { height } = useEpisodeRowShape(true)
  const { inProgress, latest, failure, refresh, renderEntry, menu } = useShelves(libraryId)
  const entries = list === 'latest' ? latest : inProgress
  if (!entries && !failure) return <LoadingState />
  if (failure && list === 'latest' && !entries?.length)
    return <ErrorState title={t('shelves.latestFailed')} message={failureText(failure)} onRetry={refresh} />
  return (
    <View style={[styles.fill, styles.measure]}>
      <List
        data={entries ?? []}
        keyOf={keyOfEntry}
        renderItem={renderEntry}
        itemHeight={height}
        resetKey={list}
        onRefresh={refresh}
        empty={
          <EmptyState
            icon="podcast"
            title={t(`shelves.empty.${list}`)}
            message={t(`shelves.emptyHint.${list}`)}
          />
        }
      />
      {menu}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { width: '50%' },
  measure: { maxWidth: READING_WIDTH + 160 },
})
