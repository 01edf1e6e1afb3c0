import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import { keyOf, type ItemRef, type PlayableRef } from '../model/refs'
import type { ProgressService } from '../progress/contract'
import { createShowAdding } from './adding/add-shows'
import { createHeldShows } from './adding/held-shows'
import { outcomeOf } from './adding/outcome'
import { createShowFetches, type ShowFetches } from './adding/show-fetches'
import { createEpisodeShelves, type ShelfServices } from './episodes/episode-shelves'
import { markOlderPlayed } from './episodes/mark-older'
import { createUnplayedCounts } from './episodes/unplayed-counts'
import { exportShows } from './opml/export-shows'
import { createShowImport, type ShowImport } from './opml/import-shows'

function kept<Value>(values: Map<string, Value>, key: string, create: () => Value): Value {
  const value = values.get(key) ?? create()
  values.set(key, value)
  return value
}

export type Podcasts = ReturnType<typeof createPodcasts>

export function createPodcasts(
  base: Foundation,
  services: ShelfServices & { accounts: Accounts; progress: ProgressService },
) {
  const { accounts, libraries, progress } = services
  const held = createHeldShows(libraries)
  const adding = createShowAdding(base, { accounts, libraries, held })
  const shelves = new Map<string, ReturnType<typeof createEpisodeShelves>>()
  const fetches = new Map<string, ShowFetches>()
  const imports = new Map<string, ShowImport>()
  return {
    ...adding,
    unplayedCount: createUnplayedCounts(progress),
    markOlderPlayed: (ref: PlayableRef) => outcomeOf(() => markOlderPlayed(libraries.details, progress, ref)),
    exportShows: () => exportShows(libraries, held),
    importOf: (accountId: string) =>
      kept(imports, accountId, () => createShowImport(base, accounts, adding, accountId)),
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
