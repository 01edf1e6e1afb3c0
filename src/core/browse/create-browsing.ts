import type { Foundation } from '../foundation'
import { createSearch } from './search/create-search'
import type { Libraries } from '../catalogue/contract'
import { createHome, type HomeServices } from './home/create-home'

export function createBrowsing(base: Foundation, services: HomeServices & { libraries: Libraries }) {
  return { home: createHome(base, services), search: createSearch(base, services.libraries) }
}
