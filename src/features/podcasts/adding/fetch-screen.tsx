import { useCallback, useMemo, useState } from 'react'
import { ConnectionBanner } from '@/components/connection-banner'
import { useCore } from '@/hooks/core-context'
import { useItemDetail } from '@/hooks/use-item-detail'
import { useRouteParams } from '@/hooks/use-route-params'
import { useValue } from '@/hooks/use-value'
import type { ItemDetail } from '@/core/model/item'
import type { ItemRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { Banner, EmptyState, Inset, LoadingState, Screen, SwitchRow, Text, useToast } from '@/ui'
import { AwaitingShow } from '../awaiting-show'
import { EpisodePicker } from './episode-picker'
import { ProblemState, useProblemWords } from './problem'
import { useOutcome } from './use-outcome'

export function FetchScreen() {
  const accountId = useValue(useCore().accounts.activeId)
  const { itemId } = useRouteParams<{ itemId: string }>()
  return accountId === null ? null : <Fetching key={itemId} accountId={accountId} itemId={itemId} />
}

function Fetching({ accountId, itemId }: ItemRef) {
  const { podcasts } = useCore()
  const { t } = useTranslation('podcasts')
  const showRef = useMemo(() => ({ accountId, itemId }), [accountId, itemId])
  const { added } = useRouteParams<{ added: string }>()
  const view = useItemDetail(showRef)
  const show = view.item
  const feedUrl = view.summary?.show?.feedUrl ?? null
  const read = useCallback(
    (signal: AbortSignal) => podcasts.readFeed({ feedUrl, directoryId: null }, signal),
    [podcasts, feedUrl],
  )
  const { outcome, retry } = useOutcome(feedUrl === null ? null : read)

  function body() {
    if (!show) return <AwaitingShow view={view} />
    if (feedUrl === null)
      return <EmptyState icon="feed" title={t('fetch.noFeed')} message={t('fetch.noFeedHint')} />
    if (!outcome) return <LoadingState message={t('add.reading')} />
    const automatic = <AutomaticSwitch showRef={showRef} show={show} />
    if (outcome.problem) {
      return (
        <>
          {outcome.problem.kind === 'unreadable-feed' && automatic}
          <ProblemState problem={outcome.problem} onRetry={retry} />
        </>
      )
    }
    return (
      <EpisodePicker showRef={showRef} show={show} feed={outcome.value}>
        {added && <Banner icon="check" message={t('add.added', { title: show.title })} />}
        <Inset>
          <Text tone="soft">{t('fetch.intro', { title: show.title })}</Text>
        </Inset>
        {automatic}
      </EpisodePicker>
    )
  }

  return (
    <Screen title={t('fetch.title')} back narrow scroll={false}>
      <ConnectionBanner />
      {body()}
    </Screen>
  )
}

function AutomaticSwitch({ showRef, show }: { showRef: ItemRef; show: ItemDetail }) {
  const { podcasts } = useCore()
  const { t } = useTranslation('podcasts')
  const toast = useToast()
  const problemWords = useProblemWords()
  const [wanted, setWanted] = useState<boolean | null>(null)

  async function change(on: boolean) {
    setWanted(on)
    const { problem } = await podcasts.fetchesOf(showRef, show.libraryId).setAutomatic(on)
    setWanted(null)
    if (problem) toast({ message: problemWords(problem).title })
  }

  return (
    <SwitchRow
      title={t('fetch.automatic')}
      subtitle={t('fetch.automaticHint')}
      value={wanted ?? show.serverFetchesEpisodes}
      onChange={(on) => void change(on)}
    />
  )
}
