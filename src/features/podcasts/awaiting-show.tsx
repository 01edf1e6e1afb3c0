import { useFailureText } from '@/hooks/use-failure-text'
import type { ItemView } from '@/hooks/use-item-detail'
import { useTranslation } from '@/i18n'
import { ErrorState, LoadingState } from '@/ui'

/** Stands in for a show's episodes while there are none to list. */
export function AwaitingShow({ view: { failure, refresh } }: { view: ItemView }) {
  const { t } = useTranslation('podcasts')
  const failureText = useFailureText()
  if (!failure) return <LoadingState />
  if (failure.kind === 'status' && failure.status === 404) return <ErrorState title={t('showGone')} />
  return <ErrorState title={t('showNotLoaded')} message={failureText(failure)} onRetry={refresh} />
}
