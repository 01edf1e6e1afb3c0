import { useCore } from '@/bindings/core-context'
import { useRows } from '@/bindings/use-value'
import type { Account } from '@/core/accounts/contract'

/** An account's label, with its user where another account has the same label. */
export function useAccountName() {
  const saved = useRows(useCore().accounts.rows)
  return ({ id, label, username }: Account) =>
    saved.some((other) => other.id !== id && other.label === label) ? `${label} (${username})` : label
}
