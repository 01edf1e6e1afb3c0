import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react'
import { useListing } from '@/hooks/use-catalogue'
import { useValue } from '@/hooks/use-value'
import type { Catalogue } from '@/core/catalogue/contract'
import { collectionGroups } from '@/core/catalogue/listing/groups'

/** The saved collections at once, then the server's. `groups` is null while there are neither. */
export function useCollections(catalogue: Catalogue) {
  const listing = useListing(catalogue)
  const { list, failure } = useValue(catalogue.collections)
  useEffect(() => void catalogue.refreshCollections(), [catalogue])
  const groups = useMemo(
    () => listing && list && collectionGroups(listing.libraryId, list, catalogue.item),
    [catalogue, listing, list],
  )
  return { groups, failure }
}

/** The name as it is now, where a link holds the name as it was. */
export function useCollectionName(catalogue: Catalogue | undefined, id: string | undefined) {
  const collections = catalogue?.collections
  const subscribe = useCallback(
    (notify: () => void) => collections?.listen(notify) ?? (() => {}),
    [collections],
  )
  return useSyncExternalStore(subscribe, () => collections?.get().list?.find((one) => one.id === id)?.name)
}
