import { router } from 'expo-router'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { useFailureText } from '@/hooks/use-failure-text'
import type { ShowEpisode } from '@/core/model/playable'
import { useFormat, useTranslation } from '@/i18n'
import {
  Banner,
  EmptyState,
  ErrorState,
  List,
  LoadingState,
  READING_WIDTH,
  Row,
  Section,
  useLayout,
} from '@/ui'
import { NewEpisodes } from '../new/new-episodes'
import { useNewEpisodes } from '../new/use-new-episodes'
import { useEpisodeMenu } from './episode-menu'
import { EpisodeRow, useEpisodeRowShape } from './episode-row'
import { keyOfEntry, useShelves } from './use-shelves'

type ListName = 'latest' | 'in-progress'

const ON_HOME = { 'in-progress': 3, latest: 5 }
const COLUMNS_FROM_WIDTH = 1150

function useEpisodeLists(libraryId: string) {
  const { open, menu } = useEpisodeMenu({ linksToShow: true })
  const renderEntry = useCallback(
    (entry: ShowEpisode) => <EpisodeRow withShow entry={entry} onMore={open} />,
    [open],
  )
  return { ...useShelves(libraryId), fresh: useNewEpisodes(libraryId), renderEntry, open, menu }
}

/** The top of a podcast library's Home. */
export function EpisodeShelves({ libraryId }: { libraryId: string }) {
  const { t } = useTranslation('podcasts')
  const { inProgress, latest, fresh, failure, refresh, renderEntry, menu } = useEpisodeLists(libraryId)
  const { contentWidth, fontScale } = useLayout()
  const format = useFormat()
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
      {fresh && fresh.length > 0 && (
        <Row
          serif
          divider
          chevron
          icon="podcast"
          title={t('new.title')}
          value={format.number(fresh.length)}
          onPress={() => router.navigate('/browse?tab=new')}
        />
      )}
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
export function LibraryEpisodes({ libraryId, list }: { libraryId: string; list: ListName | 'new' }) {
  const { t } = useTranslation('podcasts')
  const failureText = useFailureText()
  const { height } = useEpisodeRowShape(true)
  const { inProgress, latest, fresh, failure, refresh, renderEntry, open, menu } = useEpisodeLists(libraryId)
  const entries = { new: fresh, latest, 'in-progress': inProgress }[list]
  if (!entries && !failure) return <LoadingState />
  if (failure && list !== 'in-progress' && !latest?.length)
    return <ErrorState title={t('shelves.latestFailed')} message={failureText(failure)} onRetry={refresh} />
  return (
    <View style={[styles.fill, styles.measure]}>
      {list === 'new' ? (
        <NewEpisodes key={libraryId} entries={entries ?? []} onMore={open} onRefresh={refresh} />
      ) : (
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
      )}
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
