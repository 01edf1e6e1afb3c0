import { useCore } from '@/hooks/core-context'
import { useFailureWords } from '@/hooks/use-failure-text'
import { useConnectionStatus } from '@/hooks/use-account'
import { useSelected } from '@/hooks/use-value'
import type { ListedChange } from '@/core/sync/contract'
import { useTranslation } from '@/i18n'

export function useWaitReason(accountId: string, { failure, isRefused }: ListedChange): string {
  const { t } = useTranslation('sync')
  const wordsFor = useFailureWords()
  const status = useConnectionStatus(accountId)
  const runFailure = useSelected(useCore().sync.state(accountId), ({ lastRun }) =>
    lastRun.outcome === 'failed' ? lastRun.failure : null,
  )
  if (failure && isRefused) return t('changes.reason.refused', { detail: wordsFor(failure).detail })
  if (status !== 'online') return t(`changes.reason.${status}`)
  const cause = failure ?? runFailure
  return cause
    ? t('changes.reason.retrying', { detail: wordsFor(cause).detail })
    : t('changes.reason.sending')
}
