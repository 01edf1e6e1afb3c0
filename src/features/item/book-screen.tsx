import { Redirect } from 'expo-router'
import { memo, useMemo } from 'react'
import { useCore } from '@/hooks/core-context'
import { useFailureText } from '@/hooks/use-failure-text'
import { itemHref } from '@/hooks/links'
import { useItemDetail } from '@/hooks/use-item-detail'
import { useRouteParams } from '@/hooks/use-route-params'
import { useValue } from '@/hooks/use-value'
import { useTranslation } from '@/i18n'
import { ErrorState, LoadingState, Screen } from '@/ui'
import { BookPage } from './book-page'
import { lastingFailureOf } from './lasting-failure'

export function BookScreen() {
  const accountId = useValue(useCore().accounts.activeId)
  const { itemId } = useRouteParams<{ itemId: string }>()
  return accountId === null ? null : <Book key={itemId} accountId={accountId} itemId={itemId} />
}

/** The router draws a screen again as each step of a navigation lands. */
const Book = memo(function Book({ accountId, itemId }: { accountId: string; itemId: string }) {
  const { t } = useTranslation('item')
  const failureText = useFailureText()
  const bookRef = useMemo(() => ({ accountId, itemId, episodeId: null }), [accountId, itemId])
  const view = useItemDetail(bookRef)
  const { summary, failure } = view
  if (summary?.mediaType === 'podcast') return <Redirect href={itemHref(summary)} />
  if (summary) return <BookPage bookRef={bookRef} summary={summary} view={view} />

  const refusal = lastingFailureOf(failure)
  return (
    <Screen title={t('book')} hideTitle back>
      {refusal ? (
        <ErrorState title={t(`refusal.${refusal}`)} />
      ) : failure ? (
        <ErrorState title={t('notLoaded')} message={failureText(failure)} onRetry={view.refresh} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  )
})
