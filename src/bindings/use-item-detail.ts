import { useCallback, useEffect } from 'react'
import type { DetailState } from '@/core/library/contract'
import type { ItemSummary } from '@/core/model/item'
import { keyOf, type ItemRef } from '@/core/model/refs'
import { useCore } from './core-context'
import { useRow, useSelected, useValue } from './use-value'

export interface ItemView extends DetailState {
  /** There at once for anything opened from a list, while the details are on their way. */
  summary: ItemSummary | undefined
  refresh(): void
}

/** The best that is known of a book or show: the server's version, the saved one, or the one kept with a download. */
export function useItemDetail({ accountId, itemId }: ItemRef): ItemView {
  const { accounts, libraries, downloads, home } = useCore()
  const ref = { accountId, itemId }
  const state = useValue(libraries.details.state(ref))
  const listed = useSelected(libraries.catalogues, () => libraries.summary(ref) ?? home.summary(itemId))
  useRow(downloads.rows, keyOf(ref))

  // The failure is part of the state.
  const refresh = useCallback(
    () => void libraries.details.refresh({ accountId, itemId }).catch(() => {}),
    [libraries, accountId, itemId],
  )
  useEffect(() => {
    refresh()
    return accounts.connection(accountId).status.listen((status) => status === 'online' && refresh())
  }, [accounts, accountId, refresh])

  const item = state.item ?? downloads.kept(ref)
  return { ...state, item, summary: item ?? listed, refresh }
}
