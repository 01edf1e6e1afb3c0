import { createAccounts } from './accounts/create-accounts'
import { createBookmarks } from './bookmarks/create-bookmarks'
import type { Foundation } from './foundation'
import { createLog } from './log/log'
import type { Ports } from './ports'
import { createProgress } from './progress/create-progress'
import { startLossReviews } from './restore/start-loss-reviews'
import { createSettings } from './settings/settings'
import { createSigningIn } from './sign-in/create-signing-in'
import { openUserStore } from './store/user-store'
import { createSync } from './sync/create-sync'
import { createScheduler } from './time/scheduler'
import { createSlicer } from './time/slicer'

/** The first screen and the library's copy come first. */
const CHECK_ROWS_AFTER_MS = 3_000

/** The part of the core that keeps the listener's place. It needs no catalogue and no player. */
export async function createSyncCore(ports: Ports) {
  const scheduler = createScheduler(ports.clock)
  const log = createLog(ports.clock)
  const store = await openUserStore(ports.storage, scheduler, log)
  const base: Foundation = { ports, scheduler, log, store, settings: createSettings(store) }

  const saved = await createAccounts(base)
  const accounts = { ...saved.accounts, ...createSigningIn(base, saved) }
  const sync = createSync(base, { accounts })
  const progress = createProgress(base, { accounts, sync })
  const bookmarks = createBookmarks(base, { sync })
  const lossReviews = startLossReviews(base, { accounts, sync })
  scheduler.after(CHECK_ROWS_AFTER_MS, () => void createSlicer(base)(store.checkAllRows()))
  return { base, accounts, sync, progress, bookmarks, lossReviews }
}
