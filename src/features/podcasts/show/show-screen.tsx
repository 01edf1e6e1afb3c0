import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { useCallback, useMemo } from 'react'
import { View } from 'react-native'
import { ConnectionBanner } from '@/bindings/connection-banner'
import { useCore } from '@/bindings/core-context'
import { itemHref } from '@/bindings/links'
import { PlayControl } from '@/bindings/play-control'
import { useActiveAccount } from '@/bindings/use-account'
import { useItemDetail, type ItemView } from '@/bindings/use-item-detail'
import { useValue } from '@/bindings/use-value'
import type { Episode, ItemSummary } from '@/core/model/item'
import type { ItemRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { DetailLayout, EmptyState, Inset, List, RichText, Screen, space, Text, useDetailLayout } from '@/ui'
import { AwaitingShow } from '../awaiting-show'
import { FetchProgress } from '../curate/fetch-progress'
import { useEpisodeMenu } from '../episodes/episode-menu'
import { EpisodeRow, useEpisodeRowShape } from '../episodes/episode-row'
import { fetchHref } from '../links'
import { CoverWithHeading, Heading } from '../masthead'
import { dotted, useEpisodeWords } from '../use-episode-words'
import { ListControls } from './list-controls'
import { ShowActions } from './show-actions'
import { useEpisodeList } from './use-episode-list'

const idOf = ({ id }: Episode) => id

export function ShowScreen() {
  const accountId = useValue(useCore().accounts.activeId)
  const { itemId } = useLocalSearchParams<{ itemId: string }>()
  return accountId === null ? null : <Show key={itemId} accountId={accountId} itemId={itemId} />
}

function Show({ accountId, itemId }: ItemRef) {
  const { t } = useTranslation('podcasts')
  const showRef = useMemo(() => ({ accountId, itemId }), [accountId, itemId])
  const view = useItemDetail(showRef)
  if (view.summary?.mediaType === 'book') return <Redirect href={itemHref(view.summary)} />
  if (view.summary) return <KnownShow showRef={showRef} show={view.summary} view={view} />
  return (
    <Screen title={t('podcast')} hideTitle back>
      <AwaitingShow view={view} />
    </Screen>
  )
}

function KnownShow({ showRef, show, view }: { showRef: ItemRef; show: ItemSummary; view: ItemView }) {
  const { t } = useTranslation('podcasts')
  const words = useEpisodeWords()
  const { height } = useEpisodeRowShape(false)
  const { twoPane } = useDetailLayout()
  const { item } = view
  const list = useEpisodeList(showRef, item?.episodes)
  const { open, menu } = useEpisodeMenu({ linksToShow: false })
  const canFetch = Boolean(useActiveAccount()?.canAddPodcasts && show.show?.feedUrl)
  const title = show.title || t('untitled', { ns: 'library' })
  const episodeCount = t('episodeCount', words.counted(show.show?.episodeCount ?? 0))

  const renderEpisode = useCallback(
    (episode: Episode) => (
      <EpisodeRow entry={{ ref: { ...showRef, episodeId: episode.id }, show, episode }} onMore={open} />
    ),
    [showRef, show, open],
  )

  const heading = (
    <Heading title={title} facts={dotted(episodeCount, show.genres.join(', '))}>
      {show.authors.join(', ')}
    </Heading>
  )
  const aside = (
    <>
      <CoverWithHeading showRef={showRef} show={show} heading={heading} />
      {list.next && (
        <View style={{ gap: space.xs }}>
          <PlayControl
            playableRef={{ ...showRef, episodeId: list.next.id }}
            durationSec={list.next.durationSec}
            title={words.title(list.next)}
          />
          <Text variant="caption" tone="soft" center numberOfLines={1}>
            {words.title(list.next)}
          </Text>
        </View>
      )}
    </>
  )
  const about = (
    <>
      <Inset>
        {twoPane && heading}
        {item?.descriptionHtml ? <RichText html={item.descriptionHtml} collapsible /> : null}
      </Inset>
      {canFetch && <FetchProgress showRef={showRef} libraryId={show.libraryId} />}
      {list.total > 0 && <ListControls list={list} />}
    </>
  )

  function showAll() {
    list.setFilter('all')
    list.setText('')
  }
  const empty = !item ? (
    <AwaitingShow view={view} />
  ) : list.total > 0 ? (
    <EmptyState
      icon="filter"
      title={t('noMatch.title')}
      message={t('noMatch.hint')}
      action={{ title: t('noMatch.clear'), onPress: showAll }}
    />
  ) : (
    <EmptyState
      icon="podcast"
      title={t('noEpisodes.title')}
      message={t(canFetch ? 'noEpisodes.curator' : 'noEpisodes.listener')}
      action={
        canFetch ? { title: t('fetch.choose'), onPress: () => router.push(fetchHref(show.id)) } : undefined
      }
    />
  )

  return (
    <Screen
      title={title}
      hideTitle
      back
      scroll={false}
      actions={<ShowActions showRef={showRef} canFetch={canFetch} />}
    >
      {item && <ConnectionBanner failure={view.failure} onRetry={view.refresh} />}
      <DetailLayout aside={aside}>
        {(top) => (
          <List
            data={list.shown}
            keyOf={idOf}
            renderItem={renderEpisode}
            itemHeight={height}
            onRefresh={view.refresh}
            header={
              <>
                {top}
                {about}
              </>
            }
            empty={empty}
          />
        )}
      </DetailLayout>
      {menu}
    </Screen>
  )
}
