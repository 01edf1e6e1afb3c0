import { useCallback, useEffect, useSyncExternalStore } from 'react'
import type { ItemPage } from '@/core/items/create-items'
import type { ItemRef } from '@/core/model/refs'
import { useCore } from './core-context'
import { useValue } from './use-value'

export interface ItemView extends ItemPage {
  refresh(): void
}

/** A book or show for its own page. It is asked for on opening and on reconnecting. */
export function useItemDetail({ accountId, itemId }: ItemRef): ItemView {
  const { accounts, libraries, items } = useCore()
  const ref = { accountId, itemId }
  useValue(libraries.details.state(ref))
  const subscribe = useCallback(
    (notify: () => void) => items.watch({ accountId, itemId }, notify),
    [items, accountId, itemId],
  )
  useSyncExternalStore(subscribe, () => items.page(ref).summary)

  // The failure is part of the state.
  const refresh = useCallback(
    () => void libraries.details.refresh({ accountId, itemId }).catch(() => {}),
    [libraries, accountId, itemId],
  )
  useEffect(() => {
    refresh()
    return accounts.connection(accountId).status.listen((status) => status === 'online' && refresh())
  }, [accounts, accountId, refresh])

  return { ...items.page(ref), refresh }
}
