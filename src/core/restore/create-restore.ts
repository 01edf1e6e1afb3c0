import { atom } from 'nanostores'
import type { Foundation } from '../foundation'
import { createSlicer } from '../time/slicer'
import { createBackgroundJob } from './background-job'
import { usedItemsOf } from './used-items'
import type { Restore, RestoreQuestion } from './contract'
import { createMoveFollower } from './follow-moves'
import { createIdentityLearner } from './learn-identities'
import { applyAnswer, questionFor } from './question'
import { agreedPreviousId, concludeReplacement } from './replaced-account'
import type { RestoreServices } from './services'
import type { LossReviews } from './start-loss-reviews'

/** Changes come in bursts, and the first screen is drawn before any of this. */
const AFTER_CHANGE_MS = 500
/** A show's details can be large, so those wanted only to name old episodes wait until the start is long over. */
const SHOWS_AFTER_START_MS = 2 * 60_000

export function createRestore(
  base: Foundation,
  services: RestoreServices,
  { tables, onRestored }: LossReviews,
): Restore {
  const { accounts, sync, libraries } = services
  const inSlices = createSlicer(base)
  const learner = createIdentityLearner(base, services, tables.identities, inSlices)
  const followMoves = createMoveFollower(base, services, tables, inSlices)
  const question = atom<RestoreQuestion | null>(null)
  const seenShows = new WeakSet<object>()
  let mayLoadShows = false

  async function learnUsedItems(accountId: string) {
    const usedItems = await inSlices(usedItemsOf(services, tables, accountId))
    await learner.learnFromMemory(accountId, usedItems)
    return usedItems
  }

  const isReadyToMatch = (accountId: string) =>
    accounts.activeId.get() === accountId &&
    accounts.connection(accountId).status.get() === 'online' &&
    sync.losses.of(accountId).every(({ isAsked }) => isAsked) &&
    libraries.listStatus.get().known &&
    libraries.catalogues.get().every(({ listing }) => listing.get() !== null)

  const following = createBackgroundJob(base, async () => {
    const accountId = accounts.activeId.get()
    if (accountId === null) return
    const own = await learnUsedItems(accountId)
    if (!isReadyToMatch(accountId)) return
    const previousId = agreedPreviousId(services, tables, accountId)
    if (previousId === null) await followMoves(accountId, own)
    else {
      await libraries.completeAll()
      const previous = await learnUsedItems(previousId)
      await followMoves(accountId, [...own, ...previous])
      await concludeReplacement(services, tables, { accountId, previousId }, previous)
    }
    if (mayLoadShows) await learner.learnFromShows(accountId, own)
  })

  const followSoon = () => following.runIn(AFTER_CHANGE_MS)
  const connections = accounts.perAccount((scope) => {
    scope.own(scope.connection.status.listen(followSoon))
    return scope.connection
  })

  function update() {
    const accountId = accounts.activeId.get()
    const next = accountId === null ? null : questionFor(services, tables, accountId)
    if (JSON.stringify(next) !== JSON.stringify(question.get())) question.set(next)
    if (accountId !== null) connections.get(accountId)
    followSoon()
  }

  accounts.activeId.subscribe(update)
  for (const rows of [accounts.rows, sync.losses.rows, tables.moves, tables.replacements])
    rows.watchAll(update)
  for (const { rows } of [services.bookmarks, services.playlists, services.downloads])
    rows.watchAll(followSoon)
  for (const state of [services.progress.listVersion, services.upNext.entries, libraries.catalogues])
    state.listen(followSoon)
  // In a store from before identities were saved, the library's copy must be read before a refresh prunes it.
  libraries.catalogues.listen(() => tables.identities.hasNone() && following.runNow())
  libraries.details.onRefreshed(({ item }) => {
    if (item.mediaType === 'podcast' && !seenShows.has(item)) followSoon()
    seenShows.add(item)
  })
  onRestored(() => libraries.list.get().forEach(({ id }) => void libraries.refresh(id)))
  base.scheduler.after(SHOWS_AFTER_START_MS, () => {
    mayLoadShows = true
    followSoon()
  })

  return {
    question,
    answer(asked, isYes) {
      base.store.transaction(() => applyAnswer(services, tables, asked, isYes))
      void sync.push(asked.accountId)
    },
  }
}
