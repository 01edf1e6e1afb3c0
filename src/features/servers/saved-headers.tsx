import { useEffect, useState, type ReactNode } from 'react'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import type { CustomHeader } from '@/core/accounts/contract'
import { useTranslation } from '@/i18n'
import { ErrorState, LoadingState } from '@/ui'

interface Props {
  accountId: string
  children(headers: CustomHeader[]): ReactNode
}

/** Holds a form back until the keychain has answered, so that saving cannot drop headers that it never saw. */
export function SavedHeaders({ accountId, children }: Props) {
  const { t } = useTranslation('servers')
  const { accounts } = useCore()
  const headers = useValue(accounts.customHeaders(accountId))
  const [hasFailed, setFailed] = useState(false)

  useEffect(() => {
    if (!hasFailed) accounts.headersOf(accountId).catch(() => setFailed(true))
  }, [accounts, accountId, hasFailed])

  if (headers || !accounts.rows.get(accountId)?.hasHeaders) return children(headers ?? [])
  if (hasFailed) return <ErrorState title={t('headers.unreadable')} onRetry={() => setFailed(false)} />
  return <LoadingState />
}
