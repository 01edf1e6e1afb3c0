import { useFailureWords, type FailureWords } from '@/hooks/use-failure-text'
import type { PodcastProblem } from '@/core/podcasts/adding/contract'
import { useTranslation } from '@/i18n'
import { Banner, ErrorState } from '@/ui'

export function useProblemWords(): (problem: PodcastProblem) => FailureWords {
  const { t } = useTranslation('podcasts')
  const failureWords = useFailureWords()
  return (problem) =>
    problem.kind === 'server'
      ? failureWords(problem.failure)
      : { title: t(`problem.${problem.kind}.title`), detail: t(`problem.${problem.kind}.detail`) }
}

export function ProblemState({ problem, onRetry }: { problem: PodcastProblem; onRetry: () => void }) {
  const { title, detail } = useProblemWords()(problem)
  return (
    <ErrorState
      title={title}
      message={detail}
      onRetry={problem.kind === 'not-allowed' ? undefined : onRetry}
    />
  )
}

export function ProblemBanner({ problem }: { problem: PodcastProblem }) {
  const { title, detail } = useProblemWords()(problem)
  return <Banner tone="error" message={title} detail={detail} />
}
