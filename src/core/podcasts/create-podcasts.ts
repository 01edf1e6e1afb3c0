import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import { keyOf, type ItemRef } from '../model/refs'
import { createShowAdding } from './adding/add-shows'
import { createHeldShows } from './adding/held-shows'
import { createEpisodeShelves, type ShelfServices } from './episodes/episode-shelves'
import { createShowFetches, type ShowFetches } from './adding/show-fetches'

function kept<Value>(values: Map<string, Value>, key: string, create: () => Value): Value {
  const value = values.get(key) ?? create()
  values.set(key, value)
  return value
}

export function createPodcasts(base: Foundation, services: ShelfServices & { accounts: Accounts }) {
  const { accounts, libraries } = services
  const shelves = new Map<string, ReturnType<typeof createEpisodeShelves>>()
  const fetches = new Map<string, ShowFetches>()
  return {
    ...createShowAdding(base, { ...services, held: createHeldShows(libraries) }),
    shelvesOf: (accountId: string, libraryId: string) =>
      kept(shelves, `${accountId}/${libraryId}`, () =>
        createEpisodeShelves(base, services, accountId, libraryId),
      ),
    fetchesOf: ({ accountId, itemId }: ItemRef, libraryId: string) =>
      kept(fetches, keyOf({ accountId, itemId }), () =>
        createShowFetches(base, { accounts, details: libraries.details }, { accountId, itemId }, libraryId),
      ),
  }
}
