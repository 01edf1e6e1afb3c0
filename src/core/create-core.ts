import { createAccounts } from './accounts/create-accounts'
import { createBookmarks } from './bookmarks/create-bookmarks'
import { createAutomaticDownloads } from './downloads/automatic/create-automatic-downloads'
import { createDownloadServices } from './downloads/create-download-services'
import type { Foundation } from './foundation'
import { createBrowsing } from './library/create-browsing'
import { createLibraries } from './library/create-libraries'
import { createShowPreferences } from './library/show-preferences'
import { createLog } from './log/log'
import { createPlayback } from './player/create-playback'
import { createPlaylists } from './playlists/create-playlists'
import { createPodcasts } from './podcasts/create-podcasts'
import { createEpisodeIndex } from './podcasts/episode-index'
import type { Ports } from './ports'
import { createProgress } from './progress/create-progress'
import { createSettings } from './settings/settings'
import { createStats } from './stats/create-stats'
import { openUserStore } from './store/user-store'
import { createSync } from './sync/create-sync'
import { createScheduler } from './time/scheduler'

export type Core = Awaited<ReturnType<typeof createCore>>

/** Builds each service from those above it. It waits for local storage, and never for the network. */
export async function createCore(ports: Ports) {
  const scheduler = createScheduler(ports.clock)
  const log = createLog(ports.clock)
  const store = await openUserStore(ports.storage, scheduler, log)
  const base: Foundation = { ports, scheduler, log, store, settings: createSettings(store) }

  const accounts = await createAccounts(base)
  const sync = createSync(base, { accounts })
  const progress = createProgress(base, { accounts, sync })
  const bookmarks = createBookmarks(base, { accounts, sync })
  const playlists = createPlaylists(base, { accounts, sync })
  const stats = createStats(base, { accounts, sync, progress })
  const shows = createShowPreferences(store)
  const libraries = await createLibraries(base, { accounts, progress })
  const catalogue = { accounts, sync, progress, bookmarks, shows, libraries }
  const offline = createDownloadServices(base, catalogue)
  const browsing = createBrowsing(base, { ...catalogue, ...offline })
  const episodes = createEpisodeIndex(base, { ...catalogue, ...offline })
  const podcasts = createPodcasts(base, { ...catalogue, episodes })
  const playback = createPlayback(base, { ...catalogue, ...offline, episodes })
  const automaticDownloads = createAutomaticDownloads(base, { ...catalogue, ...offline, ...playback })

  // Registered after the player's step, so the final sync carries the last second heard.
  accounts.beforeLeaving(sync.push)
  ports.audio.listen(scheduler.pump)
  ports.files.listen(scheduler.pump)

  return {
    ...catalogue,
    downloads: offline.downloads,
    automaticDownloads,
    episodes,
    podcasts,
    playlists,
    stats,
    ...browsing,
    ...playback,
    settings: base.settings,
    log,
    device: ports.device,
    storage: { saveFailure: store.saveFailure, setAside: store.setAside, flush: store.flush },
  }
}
