import { router } from 'expo-router'
import { View } from 'react-native'
import { ChapterList } from '@/components/chapter-list'
import { ConnectionBanner } from '@/components/connection-banner'
import { useCore } from '@/hooks/core-context'
import { DownloadControl } from '@/components/download-control'
import { useFailureText } from '@/hooks/use-failure-text'
import { useCoverSource } from '@/components/item-cover'
import { ProgressLine } from '@/components/progress-line'
import { ResumeControl } from '@/components/resume-control'
import { ShowNotes } from '@/components/show-notes'
import { useEpisode } from '@/hooks/use-episode'
import { useRouteParams } from '@/hooks/use-route-params'
import { useValue } from '@/hooks/use-value'
import type { PlayableRef } from '@/core/model/refs'
import type { ShowEpisode } from '@/core/model/playable'
import { useTranslation } from '@/i18n'
import {
  Button,
  DetailLayout,
  dotted,
  ErrorState,
  IconButton,
  Inset,
  LinkText,
  LoadingState,
  Screen,
  Section,
  space,
  useDetailLayout,
} from '@/ui'
import { showHref } from '../links'
import { CoverWithHeading, Heading } from '../show-heading'
import { useEpisodeWords } from '../use-episode-words'
import { useEpisodeMenu } from './episode-menu'
import { useMarkActions } from './use-mark-actions'

export function EpisodeScreen() {
  const accountId = useValue(useCore().accounts.activeId)
  const { itemId, episodeId } = useRouteParams<{ itemId: string; episodeId: string }>()
  return accountId === null ? null : <Lookup key={episodeId} episodeRef={{ accountId, itemId, episodeId }} />
}

function Lookup({ episodeRef }: { episodeRef: PlayableRef }) {
  const { t } = useTranslation('podcasts')
  const failureText = useFailureText()
  const { found, failure, retry } = useEpisode(episodeRef)
  if (found) return <KnownEpisode entry={found} />
  return (
    <Screen title={t('episode')} hideTitle back>
      {found === null ? (
        <ErrorState title={t('episodeGone')} />
      ) : failure ? (
        <ErrorState title={t('episodeNotLoaded')} message={failureText(failure)} onRetry={retry} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  )
}

function KnownEpisode({ entry }: { entry: ShowEpisode }) {
  const { player } = useCore()
  const { t } = useTranslation('podcasts')
  const words = useEpisodeWords()
  const { twoPane } = useDetailLayout()
  const { open, menu } = useEpisodeMenu({ linksToShow: true })
  const { ref, show, episode } = entry
  const { durationSec, chapters } = episode
  const title = words.title(episode)
  const source = useCoverSource(ref, show.coverVersion, 'small')
  const playFrom = (fromSec: number) => void player.play(ref, { fromSec })

  const heading = (
    <Heading title={title} facts={dotted(words.date(episode), words.length(episode))}>
      <LinkText onPress={() => router.push(showHref(ref.itemId))}>{show.title}</LinkText>
    </Heading>
  )
  const aside = (
    <>
      <CoverWithHeading showRef={ref} show={show} heading={heading} />
      <View style={{ gap: space.sm }}>
        <ProgressLine playableRef={ref} />
        <ResumeControl playableRef={ref} durationSec={durationSec} title={title} chapters={chapters} />
        <DownloadControl playableRef={ref} title={title} />
        {useMarkActions(entry).all.map((action) => (
          <Button key={action.icon} variant="quiet" {...action} />
        ))}
      </View>
    </>
  )

  return (
    <Screen
      title={title}
      hideTitle
      back
      scroll={false}
      tint={{ source, title: show.title }}
      actions={<IconButton icon="more" label={t('more', { ns: 'common' })} onPress={() => open(entry)} />}
    >
      <ConnectionBanner />
      <DetailLayout aside={aside}>
        {(top) => (
          <ChapterList playableRef={ref} chapters={chapters} playable>
            {top}
            {twoPane && <Inset>{heading}</Inset>}
            <Section title={t('showNotes')}>
              <ShowNotes episode={episode} collapsible={chapters.length > 0} onJump={playFrom} />
            </Section>
          </ChapterList>
        )}
      </DetailLayout>
      {menu}
    </Screen>
  )
}
