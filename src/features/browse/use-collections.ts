import { useEffect, useMemo } from 'react'
import { useListing } from '@/bindings/use-catalogue'
import { useValue } from '@/bindings/use-value'
import type { Catalogue } from '@/core/library/contract'
import { collectionGroups } from '@/core/library/groups'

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
