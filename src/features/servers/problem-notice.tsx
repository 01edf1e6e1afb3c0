import type { Problem } from '@/core/sign-in/problem'
import { useTranslation } from '@/i18n'
import { Banner, Reveal } from '@/ui'
import { isHttpWarning, useProblemWords } from './use-problem-words'

interface Props {
  problem: Problem | null
  /** Replaces the usual detail. */
  detail?: string
  onUseAddress(address: string): void
}

export function ProblemNotice({ problem, detail, onUseAddress }: Props) {
  const { t } = useTranslation('servers')
  const words = useProblemWords(problem)
  if (words?.place !== 'notice') return null
  return (
    <Reveal key={problem?.kind}>
      <Banner
        tone="error"
        icon={isHttpWarning(problem) ? 'warning' : 'error'}
        message={words.title}
        detail={detail ?? words.detail}
        action={
          problem?.kind === 'moved'
            ? { title: t('problem.moved.use'), onPress: () => onUseAddress(problem.address) }
            : undefined
        }
        style={{ marginVertical: 0 }}
      />
    </Reveal>
  )
}
