import { useEffect } from 'react'
import type { Catalogue } from '@/core/catalogue/contract'
import type { Listing } from '@/core/catalogue/listing/sorted-listing'
import { useCore } from './core-context'
import { useSelected, useValue } from './use-value'

export function useCatalogue(libraryId: string | undefined): Catalogue | undefined {
  return useSelected(useCore().libraries.catalogues, (all) => all.find((one) => one.libraryId === libraryId))
}

/** Has the saved copy loaded at once, should that not have happened yet. */
export function useListing(catalogue: Catalogue): Listing | null {
  useEffect(() => void catalogue.load(), [catalogue])
  return useValue(catalogue.listing)
}
