import { Redirect } from 'expo-router'
import { memo, useCallback, useMemo, useState } from 'react'
import { Keyboard, View } from 'react-native'
import { ConnectionBanner } from '@/components/connection-banner'
import { useCore } from '@/hooks/core-context'
import { useCoverSource } from '@/components/item-cover'
import { itemHref } from '@/hooks/links'
import { PlayControl } from '@/components/play-control'
import { useActiveAccount } from '@/hooks/use-account'
import { useItemDetail, type ItemView } from '@/hooks/use-item-detail'
import { useRouteParams } from '@/hooks/use-route-params'
import { useUnplayedWords } from '@/hooks/use-unplayed-words'
import { useValue } from '@/hooks/use-value'
import type { Episode, ItemSummary } from '@/core/model/item'
import type { ItemRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { DetailLayout, dotted, IconButton, Inset, List, Screen, space, Text, useDetailLayout } from '@/ui'
import { AwaitingShow } from '../awaiting-show'
import { FetchProgress } from '../adding/fetch-progress'
import { useEpisodeMenu } from '../episodes/episode-menu'
import { EpisodeRow, useEpisodeRowShape } from '../episodes/episode-row'
import { CoverWithHeading, Heading } from '../show-heading'
import { useEpisodeWords } from '../use-episode-words'
import { About } from './about'
import { ListControls } from './list-controls'
import { NoEpisodes } from './no-episodes'
import { ShowActions } from './show-actions'
import { useEpisodeList } from './use-episode-list'

const idOf = ({ id }: Episode) => id

export function ShowScreen() {
  const accountId = useValue(useCore().accounts.activeId)
  const { itemId } = useRouteParams<{ itemId: string }>()
  return accountId === null ? null : <Show key={itemId} accountId={accountId} itemId={itemId} />
}

/** The router draws a screen again as each step of a navigation lands. */
const Show = memo(function Show({ accountId, itemId }: ItemRef) {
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
})

function KnownShow({ showRef, show, view }: { showRef: ItemRef; show: ItemSummary; view: ItemView }) {
  const { t } = useTranslation('podcasts')
  const words = useEpisodeWords()
  const { height } = useEpisodeRowShape(false)
  const { twoPane } = useDetailLayout()
  const { item, descriptionHtml } = view
  const list = useEpisodeList(showRef, item)
  const { open, menu } = useEpisodeMenu({ linksToShow: false })
  // A phone's keyboard would cover the matches, so the cover and description make way for the filter.
  const [isFiltering, setFiltering] = useState(false)
  const makesWay = isFiltering && !twoPane
  const canFetch = Boolean(useActiveAccount()?.canAddPodcasts && show.show?.feedUrl)
  const title = show.title || t('untitled', { ns: 'library' })
  const source = useCoverSource(showRef, show.coverVersion, 'small')
  const episodeCount = t('episodeCount', words.counted(show.show?.episodeCount ?? 0))
  const unplayed = useUnplayedWords(show)

  const renderEpisode = useCallback(
    (episode: Episode) => (
      <EpisodeRow entry={{ ref: { ...showRef, episodeId: episode.id }, show, episode }} onMore={open} />
    ),
    [showRef, show, open],
  )

  const heading = (
    <Heading title={title} facts={dotted(episodeCount, unplayed, show.genres.join(', '))}>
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
        {descriptionHtml ? <About title={title} html={descriptionHtml} /> : null}
      </Inset>
      {canFetch && <FetchProgress showRef={showRef} libraryId={show.libraryId} />}
    </>
  )

  function stopFiltering() {
    Keyboard.dismiss()
    list.setText('')
    setFiltering(false)
  }

  return (
    <Screen
      title={title}
      hideTitle={!makesWay}
      back
      scroll={false}
      tint={{ source, title }}
      actions={
        makesWay ? (
          <IconButton icon="close" label={t('done', { ns: 'common' })} onPress={stopFiltering} />
        ) : (
          <ShowActions showRef={showRef} canFetch={canFetch} />
        )
      }
    >
      {item && <ConnectionBanner failure={view.failure} onRetry={view.refresh} />}
      <DetailLayout aside={aside}>
        {(top) => (
          <List
            data={list.shown}
            keyOf={idOf}
            renderItem={renderEpisode}
            itemHeight={height}
            resetKey={String(makesWay)}
            onRefresh={view.refresh}
            header={
              <>
                {!makesWay && top}
                {!makesWay && about}
                {list.total > 0 && <ListControls list={list} onTyping={() => setFiltering(true)} />}
              </>
            }
            empty={
              item ? (
                <NoEpisodes itemId={show.id} list={list} canFetch={canFetch} />
              ) : (
                <AwaitingShow view={view} />
              )
            }
          />
        )}
      </DetailLayout>
      {menu}
    </Screen>
  )
}
