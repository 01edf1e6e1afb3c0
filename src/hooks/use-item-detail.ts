import { useCallback, useEffect, useState, useSyncExternalStore } from 'react'
import type { ItemPage } from '@/core/items/create-items'
import type { ItemRef } from '@/core/model/refs'
import { useCore } from './core-context'
import { useValue } from './use-value'

export interface ItemView extends ItemPage {
  /** The library's copy stands in until there are details. */
  descriptionHtml: string | null
  refresh(): void
}

function useDescription({ item, summary }: ItemPage): string | null {
  const { libraries } = useCore()
  const [listed, setListed] = useState<{ itemId: string; html: string | null }>()
  const { id: itemId, libraryId } = (!item && summary) || {}
  useEffect(() => {
    if (itemId && libraryId)
      void libraries
        .catalogue(libraryId)
        ?.description(itemId)
        .then((html) => setListed({ itemId, html }))
  }, [libraries, libraryId, itemId])
  if (item) return item.descriptionHtml
  return listed && listed.itemId === itemId ? listed.html : null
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

  const page = items.page(ref)
  return { ...page, descriptionHtml: useDescription(page), refresh }
}
