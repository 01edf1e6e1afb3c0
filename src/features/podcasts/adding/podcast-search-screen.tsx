import { useCallback, useEffect, useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { useActiveAccount, useConnectionStatus } from '@/hooks/use-account'
import type { DirectoryResult } from '@/core/model/podcast'
import { readQuery, SEARCH_LENGTH, type Query } from '@/core/podcasts/adding/feed-address'
import { useTranslation } from '@/i18n'
import { Banner, EmptyState, FilterField, Inset, List, LoadingState, Screen, space } from '@/ui'
import { OpmlButtons } from '../opml/opml-buttons'
import { AddSheet } from './add-sheet'
import { ProblemState } from './problem'
import { ResultRow } from './result-row'
import { useOutcome } from './use-outcome'

/** The directory allows a server only some twenty searches a minute. */
const TYPING_PAUSE_MS = 600

export function PodcastSearchScreen() {
  const { podcasts } = useCore()
  const { t } = useTranslation('podcasts')
  const isOnline = useConnectionStatus() === 'online'
  const account = useActiveAccount()
  const [typed, setTyped] = useState('')
  const [settledTerm, setSettledTerm] = useState<string | null>(null)
  const [adding, setAdding] = useState<DirectoryResult | null>(null)
  const query = readQuery(typed)
  const term = query.kind === 'term' ? query.term : null

  useEffect(() => void podcasts.refreshLibraries(), [podcasts])
  useEffect(() => {
    const timer = setTimeout(() => setSettledTerm(term), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [term])

  const pasted: DirectoryResult | null =
    query.kind === 'address'
      ? {
          directoryId: null,
          title: query.feedUrl,
          author: t('search.address'),
          feedUrl: query.feedUrl,
          artworkUrl: null,
          genres: [],
        }
      : null

  function submit() {
    setSettledTerm(term)
    if (pasted && isOnline && account?.canAddPodcasts && !podcasts.inLibrary(pasted)) setAdding(pasted)
  }

  return (
    <Screen title={t('search.title')} back narrow scroll={false}>
      <Inset style={{ paddingBottom: space.sm }}>
        <FilterField
          label={t('search', { ns: 'common' })}
          placeholder={t('search.placeholder')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          autoFocus
        />
      </Inset>
      {account?.canAddPodcasts === false && (
        <Banner
          icon="lock"
          message={t('problem.not-allowed.title')}
          detail={t('problem.not-allowed.detail')}
        />
      )}
      {!isOnline ? (
        <EmptyState icon="offline" title={t('search.away')} message={t('search.awayHint')}>
          <OpmlButtons />
        </EmptyState>
      ) : pasted ? (
        <ResultRow result={pasted} onAdd={setAdding} />
      ) : term === null ? (
        <Hint query={query} />
      ) : (
        <Results term={settledTerm} onAdd={setAdding} />
      )}
      {adding && <AddSheet result={adding} onClose={() => setAdding(null)} />}
    </Screen>
  )
}

function Hint({ query: { kind } }: { query: Query }) {
  const { t } = useTranslation('podcasts')
  if (kind === 'term' || kind === 'address') return null
  return (
    <EmptyState icon="podcast" title={t('search.prompt')} message={t(`search.${kind}`, SEARCH_LENGTH)}>
      <OpmlButtons />
    </EmptyState>
  )
}

const keyOfResult = (_: DirectoryResult, index: number) => String(index)

function Results({ term, onAdd }: { term: string | null; onAdd: (result: DirectoryResult) => void }) {
  const { podcasts } = useCore()
  const { t } = useTranslation('podcasts')
  const search = useCallback((signal: AbortSignal) => podcasts.search(term ?? '', signal), [podcasts, term])
  const { outcome, retry } = useOutcome(term === null ? null : search)
  const renderResult = useCallback(
    (result: DirectoryResult) => <ResultRow result={result} onAdd={onAdd} />,
    [onAdd],
  )
  if (!outcome) return <LoadingState message={t('search.searching')} />
  if (outcome.problem) return <ProblemState problem={outcome.problem} onRetry={retry} />
  return (
    <List
      data={outcome.value}
      keyOf={keyOfResult}
      renderItem={renderResult}
      empty={
        <EmptyState icon="search" title={t('search.nothing', { term })} message={t('search.nothingHint')} />
      }
    />
  )
}
