import { useCore } from '@/hooks/core-context'
import { useRows } from '@/hooks/use-value'
import type { Account } from '@/core/accounts/contract'

/** An account's label, with its user or else its address where another account has the same label. */
export function useAccountName() {
  const saved = useRows(useCore().accounts.rows)
  return ({ id, label, username, baseUrl }: Account) => {
    const namesakes = saved.filter((other) => other.id !== id && other.label === label)
    if (namesakes.length === 0) return label
    return `${label} (${namesakes.some((other) => other.username === username) ? baseUrl : username})`
  }
}
