import { useEffect } from 'react'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import type { ItemRef } from '@/core/model/refs'
import type { Outcome } from '@/core/podcasts/adding/contract'
import { hasNotArrived, isQueued, isUnsettled } from '@/core/podcasts/adding/fetch-states'
import { useFormat, useTranslation } from '@/i18n'
import { Banner, Inset, ProgressBar, useToast } from '@/ui'
import { useEpisodeWords } from '../use-episode-words'
import { useProblemWords } from './problem'

const NAMED_FAILURES = 3

/** How far the server has come with a show's episodes, and which it could not fetch. */
export function FetchProgress({ showRef, libraryId }: { showRef: ItemRef; libraryId: string }) {
  const { t } = useTranslation('podcasts')
  const { number } = useFormat()
  const words = useEpisodeWords()
  const problemWords = useProblemWords()
  const toast = useToast()
  const server = useCore().podcasts.fetchesOf(showRef, libraryId)
  const fetches = useValue(server.fetches)
  useEffect(() => server.check(), [server])
  if (fetches.length === 0) return null

  async function reportProblem(outcome: Promise<Outcome<unknown>>) {
    const { problem } = await outcome
    if (problem) toast({ message: problemWords(problem).title })
  }

  if (fetches.some(isUnsettled)) {
    const past = fetches.length - fetches.filter(isQueued).length
    const current = fetches.find(({ state }) => state === 'fetching')
    const message = t('fetch.running', {
      current: number(Math.min(past + 1, fetches.length)),
      total: number(fetches.length),
    })
    const canCancel = fetches.some(({ state }) => state === 'waiting')
    return (
      <>
        <Banner
          icon="cloudDownload"
          message={message}
          detail={current && words.title(current)}
          action={
            canCancel
              ? { title: t('fetch.stop'), onPress: () => void reportProblem(server.cancelWaiting()) }
              : undefined
          }
        />
        <Inset>
          <ProgressBar value={past / fetches.length} label={message} />
        </Inset>
      </>
    )
  }

  const failed = fetches.filter(hasNotArrived)
  if (failed.length === 0)
    return (
      <Banner
        icon="check"
        message={t('fetch.done', words.counted(fetches.length))}
        onDismiss={server.dismiss}
      />
    )
  const titles =
    failed.slice(0, NAMED_FAILURES).map(words.title).join(', ') +
    (failed.length > NAMED_FAILURES ? ', …' : '')
  const how = failed.some(({ state }) => state === 'interrupted') ? 'interrupted' : 'failed'
  const retriable = server.retriable()
  return (
    <Banner
      tone="error"
      message={t(`fetch.${how}`, words.counted(failed.length))}
      detail={t(`fetch.${how}Hint`, { titles })}
      onRetry={retriable.length > 0 ? () => void reportProblem(server.ask(retriable)) : undefined}
      onDismiss={server.dismiss}
    />
  )
}
