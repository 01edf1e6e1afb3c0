import type { Foundation } from '../foundation'
import { createEmitter } from '../async/emitter'
import { createBackgroundJob } from './background-job'
import { createLossReview } from './review-losses'
import type { SyncServices } from './services'
import { openRestoreTables } from './tables'

export type LossReviews = ReturnType<typeof startLossReviews>

/** Reviews the active account's losses as they are found. It needs no catalogue. */
export function startLossReviews(base: Foundation, services: SyncServices) {
  const { accounts, sync } = services
  const tables = openRestoreTables(base.store)
  const restored = createEmitter<void>()
  const reviews = accounts.perAccount((scope) => {
    scope.own(scope.connection.status.listen(job.runNow))
    return createLossReview(base, services, tables, scope, restored.emit)
  })
  const job = createBackgroundJob(base, async () => reviews.get(accounts.activeId.get() ?? '')?.())

  accounts.activeId.listen(job.runNow)
  sync.losses.rows.watchAll(job.runNow)
  tables.restores.watchAll(job.runNow)
  // Deferred, so that every part of the sync can take its outcomes.
  base.scheduler.after(0, job.runNow)
  return { tables, onRestored: restored.listen }
}
