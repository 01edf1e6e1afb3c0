import { atom } from 'nanostores'
import type { Account } from '@/core/accounts/contract'
import type { ConnectionStatus } from '@/core/api/connection'
import { useCore } from './core-context'
import { useRow, useValue } from './use-value'

const NO_ACCOUNT = atom<ConnectionStatus>('signed-out')
const NO_ADDRESS = atom(null)

export function useActiveAccount(): Account | undefined {
  const { accounts } = useCore()
  return useRow(accounts.rows, useValue(accounts.activeId))
}

/** Of the active account, unless another is named. */
export function useConnectionStatus(accountId?: string): ConnectionStatus {
  const { accounts } = useCore()
  const activeId = useValue(accounts.activeId)
  const id = accountId ?? activeId
  return useValue(id !== null && accounts.rows.get(id) ? accounts.connection(id).status : NO_ACCOUNT)
}

/** Of the active account. */
export function useUnprovenAddress(): string | null {
  const { accounts } = useCore()
  const id = useValue(accounts.activeId)
  return useValue(id === null ? NO_ADDRESS : accounts.unprovenAddress(id))
}

export const signInAgainHref = (accountId: string) =>
  ({ pathname: '/add-server', params: { account: accountId } }) as const
