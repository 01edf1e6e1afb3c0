import { useFailureText } from '@/hooks/use-failure-text'
import type { ServerFailure } from '@/core/api/errors'
import type { Catalogue } from '@/core/catalogue/contract'
import { useTranslation } from '@/i18n'
import { ErrorState, LoadingState } from '@/ui'

export function AwaitingCollections({
  catalogue,
  failure,
}: {
  catalogue: Catalogue
  failure: ServerFailure | null
}) {
  const { t } = useTranslation('library')
  const failureText = useFailureText()
  if (!failure) return <LoadingState />
  const retry = () => void catalogue.refreshCollections()
  return <ErrorState title={t('collectionsFailed')} message={failureText(failure)} onRetry={retry} />
}
