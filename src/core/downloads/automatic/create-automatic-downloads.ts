import { atom } from 'nanostores'
import type { Accounts } from '../../accounts/contract'
import type { Foundation } from '../../foundation'
import type { Libraries } from '../../library/contract'
import { keyOf } from '../../model/refs'
import { oneAtATime } from '../../model/turns'
import type { Player } from '../../playback/contract'
import type { ProgressKeeper } from '../../progress/contract'
import type { AutomaticDownloads, Download, Downloads, DownloadUpkeep } from '../contract'
import { createObstacles } from '../obstacles'
import { planDownloads } from './plan'
import { createWishes, type WishSources } from './wishes'

const DAY_MS = 24 * 60 * 60_000
const SETTLE_MS = 3000
const REVIEW_EVERY_MS = 60 * 60_000

interface Services extends WishSources {
  accounts: Accounts
  libraries: WishSources['libraries'] & Pick<Libraries, 'list' | 'items'>
  progress: ProgressKeeper
  downloads: Downloads
  downloadUpkeep: DownloadUpkeep
  player: Pick<Player, 'state'>
}

export function createAutomaticDownloads(base: Foundation, services: Services): AutomaticDownloads {
  const { ports, settings, scheduler, log } = base
  const { accounts, libraries, progress, shows, downloads, downloadUpkeep, player } = services
  const overLimit = atom(0)
  const obstacles = createObstacles(base, accounts)
  const wishesOf = createWishes(base, services, reviewSoon)
  let isReviewDue = false
  let cancelNextReview = () => {}

  /** Whether a download can go unasked. The day's wait is for a listener who fell asleep. */
  function isExpendable({ ref, onServer }: Download) {
    const loaded = player.state.get().playable?.ref
    if (onServer === 'gone' || progress.hasUnsent(ref) || (loaded && keyOf(loaded) === keyOf(ref)))
      return false
    const heard = progress.rows.get(keyOf(ref))
    const lastUsedMs = heard ? (heard.finishedAtMs ?? heard.updatedAtMs) : -Infinity
    return accounts.connection(ref.accountId).serverNowMs() - lastUsedMs >= DAY_MS
  }

  async function cleanUp() {
    for (const { ref } of downloads.rows.all()) {
      const row = downloads.rows.get(keyOf(ref))
      const finishedAtMs = progress.rows.get(keyOf(ref))?.finishedAtMs ?? null
      // One downloaded after it was finished is there to be heard again.
      const isDoneWith = row && finishedAtMs !== null && finishedAtMs >= row.addedAtMs
      if (isDoneWith && isExpendable(row)) await downloadUpkeep.evict(ref)
    }
  }

  async function stockUp(accountId: string) {
    const { wishes, isComplete } = await wishesOf(accountId)
    if (accounts.activeId.get() !== accountId) return
    const plan = planDownloads(
      wishes.filter(({ ref }) => !downloadUpkeep.isDeclined(ref)),
      downloads.rows.all(),
      settings.values.get().autoDownloadLimitBytes,
      (row) => isComplete && row.ref.accountId === accountId && isExpendable(row),
    )
    overLimit.set(plan.overLimit)
    const evicting = plan.evict.map(downloadUpkeep.evict)
    plan.add.forEach(downloadUpkeep.add)
    await Promise.all(evicting)
  }

  const review = oneAtATime(async () => {
    try {
      if (settings.values.get().removeFinishedDownloads) await cleanUp()
      const account = accounts.rows.get(accounts.activeId.get() ?? '')
      // Nothing makes room while its successor cannot come.
      if (account?.canDownload && !obstacles.of(account.id)) await stockUp(account.id)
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
    if (!isSwitchedOn()) return overLimit.set(0)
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

  for (const source of [settings.values, progress.outline, accounts.activeId, ports.device.inForeground])
    source.listen(reviewSoon)
  shows.rows.watchAll(reviewSoon)
  downloads.rows.watchAll(reviewSoon)
  obstacles.onChange(reviewSoon)
  reviewSoon()

  return { overLimit }
}
