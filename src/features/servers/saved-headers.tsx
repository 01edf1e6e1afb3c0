import { useEffect, useState, type ReactNode } from 'react'
import { useCore } from '@/bindings/core-context'
import type { Account, CustomHeader } from '@/core/accounts/contract'
import { useTranslation } from '@/i18n'
import { ErrorState, LoadingState } from '@/ui'

interface Props {
  account: Account | undefined
  children(headers: CustomHeader[]): ReactNode
}

/** Holds a form back until the keychain has answered, so that saving cannot drop headers that it never saw. */
export function SavedHeaders({ account, children }: Props) {
  const { t } = useTranslation('servers')
  const { accounts } = useCore()
  const [ownerId] = useState(account?.hasHeaders ? account.id : null)
  const [headers, setHeaders] = useState<CustomHeader[] | 'loading' | 'unreadable'>(ownerId ? 'loading' : [])

  useEffect(() => {
    if (headers !== 'loading' || ownerId === null) return
    accounts.headersOf(ownerId).then(setHeaders, () => setHeaders('unreadable'))
  }, [accounts, ownerId, headers])

  if (headers === 'loading') return <LoadingState />
  if (headers === 'unreadable') {
    return <ErrorState title={t('headers.unreadable')} onRetry={() => setHeaders('loading')} />
  }
  return children(headers)
}
