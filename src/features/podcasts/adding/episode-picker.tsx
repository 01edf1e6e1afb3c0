import { router } from 'expo-router'
import { useCallback, useMemo, useState, type ReactNode } from 'react'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import type { ItemDetail } from '@/core/model/item'
import type { Feed, FeedEpisode } from '@/core/model/podcast'
import type { ItemRef } from '@/core/model/refs'
import type { PodcastProblem, ServerFetch } from '@/core/podcasts/adding/contract'
import { inOrder, orderOf } from '@/core/podcasts/episode-order'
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

const FEW = 3
const STATE_ICONS = {
  waiting: 'clock',
  fetching: 'cloudDownload',
  left: 'cloudDownload',
  done: 'finished',
} as const
const keyOfEpisode = ({ enclosureUrl }: FeedEpisode) => enclosureUrl
const isMissing = (state: ServerFetch['state'] | undefined) =>
  state === undefined || state === 'failed' || state === 'interrupted'

/** Ticks outside `among` stay, so that one choice can span several filters. */
function retick(
  ticked: ReadonlySet<FeedEpisode>,
  among: readonly FeedEpisode[],
  chosen: readonly FeedEpisode[],
) {
  const next = new Set(ticked)
  for (const episode of among) next.delete(episode)
  for (const episode of chosen) next.add(episode)
  return next
}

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
  const [ticked, setTicked] = useState<ReadonlySet<FeedEpisode>>(new Set())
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
    episodes.filter((episode) => isMissing(states.get(episode)))
  const shown = useMemo(() => titled(feed.episodes, text), [feed, text])
  const chosen = missing(feed.episodes).filter((episode) => ticked.has(episode))
  const count = sending ?? chosen.length

  // A request that seemed to fail may turn out to have arrived.
  if (problem && chosen.length === 0 && fetches.some(({ state }) => state === 'done')) setProblem(null)

  const renderEpisode = useCallback(
    (episode: FeedEpisode) => {
      const state = states.get(episode)
      const subtitle = dotted(state && t(`fetch.state.${state}`), words.date(episode), words.length(episode))
      const row = { title: words.title(episode), subtitle, lines: 1, divider: true }
      if (!isMissing(state)) return <Row {...row} icon={STATE_ICONS[state]} />
      return (
        <CheckRow
          {...row}
          danger={state === 'failed'}
          value={ticked.has(episode)}
          onChange={(on) => setTicked(retick(ticked, [episode], on ? [episode] : []))}
        />
      )
    },
    [states, ticked, t, words],
  )

  async function submit() {
    setSending(chosen.length)
    setProblem(null)
    const asked = await server
      .ask(inOrder({ ...feed, episodes: chosen }, orderOf(feed, 'own')))
      .finally(() => setSending(null))
    setProblem(asked.problem)
    if (asked.problem) return
    setTicked(new Set())
    if (asked.value === 0) toast({ message: t('fetch.nothingNew') })
  }

  const pick = (title: string, episodes: readonly FeedEpisode[]) => (
    <Chip title={title} onPress={() => setTicked(retick(ticked, shown, missing(episodes)))} />
  )
  const header = (
    <>
      {children}
      <Inset>
        <FilterField label={t('filter', { ns: 'common' })} value={text} onChangeText={setText} />
      </Inset>
      <ChipRow>
        {feed.isSerial && pick(t('fetch.first', { count: FEW }), shown.slice(-FEW))}
        {pick(t('fetch.latest', { count: FEW }), shown.slice(0, FEW))}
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
      {problem && chosen.length > 0 && <ProblemBanner problem={problem} />}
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
