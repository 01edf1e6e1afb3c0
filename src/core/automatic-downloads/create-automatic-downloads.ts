import type { Foundation } from '../foundation'
import type { Libraries } from '../catalogue/contract'
import { oneAtATime } from '../async/one-at-a-time'
import type { AutomaticDownloads } from './contract'
import { createEviction, type EvictionSources } from './eviction'
import { createDownloadWanted } from './download-wanted'
import { createFindWanted, type WantedSources } from './wanted'

const SETTLE_MS = 3000
const REVIEW_EVERY_MS = 60 * 60_000

type Services = EvictionSources & WantedSources & { libraries: Pick<Libraries, 'list' | 'items'> }

/** Decides when to look at what should be downloaded or removed by itself. */
export function createAutomaticDownloads(base: Foundation, services: Services): AutomaticDownloads {
  const { ports, settings, scheduler, log } = base
  const { accounts, libraries, progress, shows, downloads, unattendedDownloads } = services
  const eviction = createEviction(base, services)
  const findWanted = createFindWanted(base, services, reviewSoon)
  const { fill, overLimit, declined } = createDownloadWanted(base, services, { eviction, findWanted })
  let isReviewDue = false
  let cancelNextReview = () => {}

  const review = oneAtATime(async () => {
    try {
      await eviction.removeFinished()
      const account = accounts.rows.get(accounts.activeId.get() ?? '')
      // Nothing makes room while its successor cannot come.
      if (account?.canDownload && !unattendedDownloads.waitReason(account.id)) await fill(account.id)
    } catch (error) {
      log.note('downloads', 'the review of automatic downloads failed', error)
    }
  })

  function isSwitchedOn() {
    const { autoDownloadCurrent, autoDownloadNextInSeries, removeFinishedDownloads } = settings.values.get()
    const followsShows = shows.rows.all().some((show) => show.autoDownloadCount > 0)
    return autoDownloadCurrent || autoDownloadNextInSeries || removeFinishedDownloads || followsShows
  }

  function reviewSoon() {
    if (!isSwitchedOn()) {
      overLimit.set(0)
      return declined.set([])
    }
    if (isReviewDue) return
    isReviewDue = true
    cancelNextReview()
    scheduler.after(SETTLE_MS, () => {
      isReviewDue = false
      cancelNextReview = scheduler.after(REVIEW_EVERY_MS, reviewSoon)
      void review()
    })
  }

  // The next in a series is known only once the library has been copied.
  let stopWatchingItems: (() => void)[] = []
  function watchItems() {
    stopWatchingItems.forEach((stop) => stop())
    const watched = settings.values.get().autoDownloadNextInSeries ? libraries.list.get() : []
    stopWatchingItems = watched.map(({ id }) => libraries.items(id).listen(reviewSoon))
  }
  libraries.list.listen(watchItems)
  settings.values.listen(
    (now, before) => now.autoDownloadNextInSeries !== before?.autoDownloadNextInSeries && watchItems(),
  )
  watchItems()

  for (const source of [settings.values, progress.listVersion, accounts.activeId, ports.device.inForeground])
    source.listen(reviewSoon)
  shows.rows.watchAll(reviewSoon)
  downloads.rows.watchAll(reviewSoon)
  unattendedDownloads.onWaitReasonChanged(reviewSoon)
  reviewSoon()

  return {
    overLimit,
    declined,
    allowDeclined() {
      unattendedDownloads.forgetDeclined([...declined.get()])
      declined.set([])
      void review()
    },
  }
}
