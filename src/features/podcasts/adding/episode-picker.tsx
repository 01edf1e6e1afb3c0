import { router } from 'expo-router'
import { useCallback, useMemo, useState, type ReactNode } from 'react'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import type { ItemDetail } from '@/core/model/item'
import type { Feed, FeedEpisode } from '@/core/model/podcast'
import type { ItemRef } from '@/core/model/refs'
import type { PodcastProblem } from '@/core/podcasts/adding/contract'
import { titled } from '@/core/podcasts/episodes/episode-filter'
import { episodeSet } from '@/core/podcasts/same-episode'
import { useTranslation } from '@/i18n'
import {
  Button,
  CheckRow,
  Chip,
  ChipRow,
  dotted,
  EmptyState,
  FilterField,
  Inset,
  List,
  Row,
  rowHeight,
  space,
  useLayout,
  useToast,
} from '@/ui'
import { showHref } from '../links'
import { useEpisodeWords } from '../use-episode-words'
import { FetchProgress } from './fetch-progress'
import { ProblemBanner } from './problem'

const LATEST_FEW = 3
const STATE_ICONS = {
  waiting: 'clock',
  fetching: 'cloudDownload',
  left: 'cloudDownload',
  done: 'finished',
} as const
const keyOfEpisode = ({ enclosureUrl }: FeedEpisode) => enclosureUrl

interface Props {
  showRef: ItemRef
  show: ItemDetail
  feed: Feed
  /** Scrolls above the episodes. */
  children: ReactNode
}

export function EpisodePicker({ showRef, show, feed, children }: Props) {
  const { t } = useTranslation('podcasts')
  const words = useEpisodeWords()
  const toast = useToast()
  const { fontScale } = useLayout()
  const server = useCore().podcasts.fetchesOf(showRef, show.libraryId)
  const fetches = useValue(server.fetches)
  const [text, setText] = useState('')
  const [ticked, setTicked] = useState<readonly FeedEpisode[]>([])
  const [sending, setSending] = useState<number | null>(null)
  const [problem, setProblem] = useState<PodcastProblem | null>(null)

  const states = useMemo(() => {
    const stored = episodeSet(show.episodes)
    const asked = episodeSet(fetches)
    return new Map(
      feed.episodes.map((one) => [one, stored.find(one) ? 'done' : asked.find(one)?.state] as const),
    )
  }, [feed, show, fetches])
  const missing = (episodes: readonly FeedEpisode[]) =>
    episodes.filter((episode) => (states.get(episode) ?? 'failed') === 'failed')
  const shown = useMemo(() => titled(feed.episodes, text), [feed, text])
  const chosen = missing(ticked)
  const count = sending ?? chosen.length

  const renderEpisode = useCallback(
    (episode: FeedEpisode) => {
      const state = states.get(episode)
      const subtitle = dotted(state && t(`fetch.state.${state}`), words.date(episode), words.length(episode))
      const row = { title: words.title(episode), subtitle, lines: 1, divider: true }
      if (state && state !== 'failed') return <Row {...row} icon={STATE_ICONS[state]} />
      return (
        <CheckRow
          {...row}
          danger={state === 'failed'}
          value={ticked.includes(episode)}
          onChange={(on) =>
            setTicked(on ? [...ticked, episode] : ticked.filter((other) => other !== episode))
          }
        />
      )
    },
    [states, ticked, t, words],
  )

  async function submit() {
    setSending(chosen.length)
    const asked = await server.ask(chosen).finally(() => setSending(null))
    setProblem(asked.problem)
    if (asked.problem) return
    setTicked([])
    if (asked.value === 0) toast({ message: t('fetch.nothingNew') })
  }

  const pick = (title: string, episodes: readonly FeedEpisode[]) => (
    <Chip title={title} onPress={() => setTicked(missing(episodes))} />
  )
  const header = (
    <>
      {children}
      <Inset>
        <FilterField label={t('filter', { ns: 'common' })} value={text} onChangeText={setText} />
      </Inset>
      <ChipRow>
        {pick(t('fetch.latest', { count: LATEST_FEW }), shown.slice(0, LATEST_FEW))}
        {pick(t('fetch.all'), shown)}
        {pick(t('fetch.none'), [])}
      </ChipRow>
    </>
  )

  return (
    <>
      <List
        data={shown}
        keyOf={keyOfEpisode}
        renderItem={renderEpisode}
        itemHeight={rowHeight(fontScale)}
        header={header}
        empty={
          <EmptyState icon="feed" title={t(feed.episodes.length > 0 ? 'noMatch.title' : 'fetch.emptyFeed')} />
        }
      />
      {problem && <ProblemBanner problem={problem} />}
      <FetchProgress showRef={showRef} libraryId={show.libraryId} />
      <Inset style={{ paddingVertical: space.md }}>
        {count > 0 ? (
          <Button
            icon="cloudDownload"
            title={t('fetch.submit', words.counted(count))}
            busy={sending !== null}
            onPress={() => void submit()}
          />
        ) : (
          <Button
            variant="secondary"
            title={t('openShow')}
            onPress={() => router.dismissTo(showHref(show.id))}
          />
        )}
      </Inset>
    </>
  )
}
