import type { AccountScope } from '../accounts/account-scope'
import { isOutage } from '../api/errors'
import { fetchRecentSessions } from '../api/session-history'
import type { Foundation } from '../foundation'
import type { Loss } from '../model/loss'
import { keyOf } from '../model/refs'
import { setAsideDeletedEntries } from './displaced-playlist-entries'
import { checkReceipts, judgeLosses, wasRestored, type Evidence } from './judge-losses'
import type { SyncServices } from './services'
import { singleRowId, type RestoreTables } from './tables'
import { watchServer } from './watch-server'

const LOSSES_SHOW_WITHIN_MS = 60 * 24 * 60 * 60_000

/** Gathers the evidence on what one account's pulls have found missing, and settles what it can. */
export function createLossReview(
  base: Foundation,
  services: SyncServices,
  tables: RestoreTables,
  scope: AccountScope,
  onRestored: () => void,
) {
  const { sync } = services
  const { accountId, connection } = scope
  const { losses, receipts } = sync
  const restoreId = singleRowId(accountId)
  const server = watchServer(base, services, scope)
  const unasked = () => losses.of(accountId).filter(({ isAsked }) => !isAsked)
  const isBackupUnreviewed = () => tables.restores.get(restoreId)?.isReviewed === false

  scope.own(
    connection.onLive('backup_applied', () =>
      tables.restores.set(restoreId, { atMs: connection.serverNowMs(), isReviewed: false }),
    ),
  )

  async function gatherEvidence(): Promise<Evidence> {
    // Both at once: listening that goes on meanwhile writes the lost session anew.
    const receiptsBefore = receipts.of(accountId)
    const [recent] = await Promise.all([
      fetchRecentSessions(connection).catch((error: unknown) =>
        isOutage(error) ? Promise.reject(error) : null,
      ),
      sync.refresh(accountId),
    ])
    const restore = tables.restores.get(restoreId)
    const isRecent = restore && connection.serverNowMs() - restore.atMs < LOSSES_SHOW_WITHIN_MS
    return {
      backupWasApplied: isBackupUnreviewed(),
      earlierRestoreAtMs: isRecent ? restore.atMs : null,
      wasSignedOut: server.wasSignedOut(),
      receipts: receiptsBefore,
      recent,
    }
  }

  /** Places and bookmarks come from the server's cache of the user, which a restore leaves as it was. */
  function rememberRestore(judged: Loss[], evidence: Evidence, isRestored: boolean) {
    const costHasShown = judged.some(({ kind }) => kind !== 'playlist')
    if (costHasShown) {
      tables.restores.remove(restoreId)
      receipts.remove(accountId, checkReceipts(evidence).lost)
    } else if (isRestored)
      tables.restores.set(restoreId, { atMs: connection.serverNowMs(), isReviewed: true })
  }

  /** Only beside a place that goes back: a session alone would give a book that was reset a record again. */
  function resendListeningTime(putBack: Loss[], evidence: Evidence) {
    const keys = new Set(putBack.flatMap((loss) => (loss.kind === 'place' ? keyOf(loss.ref) : [])))
    for (const receipt of checkReceipts(evidence).lost)
      if (keys.has(keyOf(receipt))) receipts.sendAgain(receipt)
  }

  function settle(evidence: Evidence) {
    const isRestored = wasRestored(unasked(), evidence)
    const judged = isRestored ? losses.of(accountId) : unasked()
    const verdictOf = judgeLosses(judged, evidence)
    const judgedAs = (verdict: string) => judged.filter((loss) => verdictOf(loss) === verdict)
    base.store.transaction(() => {
      losses.settle(judgedAs('put-back'), 'put-back')
      resendListeningTime(judgedAs('put-back'), evidence)
      losses.settle(judgedAs('accept'), 'accept')
      losses.markAsked(judgedAs('ask'))
      rememberRestore(judged, evidence, isRestored)
    })
    server.reviewed()
    if (!isRestored) return
    base.log.note('restore', `the server went back in time; ${judgedAs('put-back').length} things put back`)
    void sync.push(accountId)
    onRestored()
  }

  return async function review() {
    if (connection.status.get() !== 'online' || (unasked().length === 0 && !isBackupUnreviewed())) return
    const found = unasked()
    if (!isBackupUnreviewed() && found.every(server.wasAnnounced)) {
      await setAsideDeletedEntries(losses, tables, connection)
      return losses.settle(found, 'accept')
    }
    const evidence = await gatherEvidence()
    await setAsideDeletedEntries(losses, tables, connection)
    if (connection.status.get() === 'online') settle(evidence)
  }
}
