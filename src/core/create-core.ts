import { createSyncCore } from './create-sync-core'
import { createAutomaticDownloads } from './automatic-downloads/create-automatic-downloads'
import { createDownloads } from './downloads/create-downloads'
import { createItems } from './items/create-items'
import { createBrowsing } from './browse/create-browsing'
import { createCar } from './car/create-car'
import { createLibraries } from './catalogue/create-libraries'
import { createNewEpisodes } from './new-episodes/create-new-episodes'
import { createShowPreferences } from './podcasts/show-preferences'
import { createPlayback } from './playback/create-playback'
import { createPlaylists } from './playlists/create-playlists'
import { createPodcasts } from './podcasts/create-podcasts'
import { createEpisodeIndex } from './podcasts/episodes/episode-index'
import type { Ports } from './ports'
import { createRestore } from './restore/create-restore'
import { createSharedState } from './shared-state/create-shared-state'
import { createStats } from './stats/create-stats'
import { createTrips } from './trips/create-trips'

export type Core = Awaited<ReturnType<typeof createCore>>

/** Builds each service from those above it. It waits for local storage, and never for the network. */
export async function createCore(ports: Ports) {
  const { base, accounts, sync, progress, bookmarks, lossReviews } = await createSyncCore(ports)
  const { store, log } = base
  const playlists = createPlaylists(base, { sync })
  const stats = createStats(base, { accounts, sync, progress })
  const shows = createShowPreferences(store)
  const libraries = await createLibraries(base, { accounts, progress })
  const catalogue = { accounts, sync, progress, bookmarks, shows, libraries }
  const offline = createDownloads(base, catalogue)
  const episodes = createEpisodeIndex(base, { ...catalogue, ...offline })
  const browsing = createBrowsing(base, { ...catalogue, ...offline, episodes, playlists })
  const items = createItems({ libraries, episodes, ...offline, ...browsing })
  const podcasts = createPodcasts(base, { ...catalogue, episodes })
  const { itemChoices, ...playback } = createPlayback(base, { ...catalogue, ...offline, items, episodes })
  const newEpisodes = createNewEpisodes({ ...catalogue, ...offline, ...playback, podcasts })
  const automaticDownloads = createAutomaticDownloads(base, { ...catalogue, ...offline, ...playback })
  const sharedState = createSharedState(base, { ...catalogue, ...playback, ...itemChoices, playlists })
  const trips = createTrips(base, {
    ...catalogue,
    ...offline,
    ...browsing,
    ...playback,
    items,
    episodes,
    podcasts,
  })
  const restore = createRestore(
    base,
    { ...catalogue, ...offline, ...playback, playlists, episodes, items },
    lossReviews,
  )
  const car = createCar(base, { ...catalogue, ...offline, ...browsing, ...playback, items, podcasts })

  sync.itemNames.lookUpWith(items.name)
  // Registered after the player's step, so the final sync carries the last second heard.
  accounts.beforeLeaving(sync.push)
  ports.audio.listen(base.scheduler.pump)
  ports.files.listen(base.scheduler.pump)

  return {
    ...catalogue,
    downloads: offline.downloads,
    automaticDownloads,
    trips,
    episodes,
    items,
    podcasts,
    newEpisodes,
    playlists,
    stats,
    restore,
    sharedState,
    car,
    ...browsing,
    ...playback,
    settings: base.settings,
    log,
    device: ports.device,
    storage: {
      saveFailure: store.saveFailure,
      damage: store.damage,
      dismissDamage: store.dismissDamage,
      setAside: store.setAside,
      flush: store.flush,
    },
  }
}
