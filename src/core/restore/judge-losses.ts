import type { RecentSessions } from '../api/session-history'
import type { Loss, LossDecision } from '../model/loss'
import { keyOf } from '../model/refs'
import type { Receipt } from '../sync/session-receipts'

export interface Evidence {
  /** The server has just said that it applied a backup. */
  backupWasApplied: boolean
  /** When an earlier restore was noticed whose cost has not shown yet. The server's cache hides it until it restarts. */
  earlierRestoreAtMs: number | null
  /** The server has ended the sign-in since the last look, as a restore often does. */
  wasSignedOut: boolean
  /** Newest first. */
  receipts: Receipt[]
  /** Null when the server would not list them. */
  recent: RecentSessions | null
}

type Verdict = LossDecision | 'ask'

/** The server may round a total, and a record may be stamped a moment after its session. */
const ROUNDING_SEC = 1
const SAME_MOMENT_MS = 5_000
/** People reset one book, or tidy a playlist or two, or the bookmarks of a book or two. More than that is asked about. */
const MAX_UNASKED_WEIGHT = 2

export function checkReceipts({ receipts, recent }: Pick<Evidence, 'receipts' | 'recent'>) {
  const totals = new Map(recent?.sessions.map(({ id, listenedSec }) => [id, listenedSec]))
  const isIntact = ({ id, listenedSec }: Receipt) => (totals.get(id) ?? 0) >= listenedSec - ROUNDING_SEC
  const wouldBeListed = ({ updatedAtMs }: Receipt) => recent !== null && updatedAtMs > recent.completeAfterMs
  return {
    intact: receipts.filter(isIntact),
    lost: receipts.filter((receipt) => wouldBeListed(receipt) && !isIntact(receipt)),
  }
}

/** The session that wrote the record is still there, so the server has not gone back to before it. */
function sessionSurvives(loss: Loss, recent: RecentSessions | null): boolean {
  if (loss.kind !== 'place' || loss.knownAtMs === null) return false
  const { ref, knownAtMs } = loss
  return (recent?.sessions ?? []).some(
    ({ itemId, episodeId, updatedAtMs }) =>
      itemId === ref.itemId && episodeId === ref.episodeId && updatedAtMs >= knownAtMs - SAME_MOMENT_MS,
  )
}

function weightOf(removals: Loss[]): number {
  const weights = removals.map((loss): [string, number] => {
    if (loss.kind === 'bookmark') return [keyOf(loss.ref), 1]
    return [loss.id, loss.kind === 'place' ? 2 : 1]
  })
  return [...new Map(weights).values()].reduce((sum, weight) => sum + weight, 0)
}

/** Whether the server has certainly gone back in time. One session amid others may have been deleted by hand. */
export function wasRestored(losses: Loss[], evidence: Evidence): boolean {
  const lostKeys = new Set(losses.flatMap((loss) => (loss.kind === 'place' ? keyOf(loss.ref) : [])))
  const isLatest = (receipt: Receipt) =>
    receipt === evidence.receipts[0] && receipt.updatedAtMs > (evidence.earlierRestoreAtMs ?? 0)
  const isTelling = (receipt: Receipt) => isLatest(receipt) || lostKeys.has(keyOf(receipt))
  return evidence.backupWasApplied || checkReceipts(evidence).lost.some(isTelling)
}

/** Tells a restored backup from deliberate changes. Gives the verdict for each of the losses. */
export function judgeLosses(losses: Loss[], evidence: Evidence): (loss: Loss) => Verdict {
  const isReset = (loss: Loss) => sessionSurvives(loss, evidence.recent)
  if (wasRestored(losses, evidence)) return (loss) => (isReset(loss) ? 'accept' : 'put-back')

  const { intact, lost } = checkReceipts(evidence)
  const placeWentBack = losses.some((loss) => loss.kind === 'place' && !loss.isRemoved && !isReset(loss))
  const isSuspicious =
    evidence.earlierRestoreAtMs !== null || evidence.wasSignedOut || lost.length > 0 || placeWentBack
  // A backup that holds a later session also held this, so someone has removed it.
  const predatesIntactSession = ({ knownAtMs }: Loss) =>
    !isSuspicious && knownAtMs !== null && intact.some(({ updatedAtMs }) => updatedAtMs > knownAtMs)
  const isDeliberate = (loss: Loss) => isReset(loss) || predatesIntactSession(loss)

  const unexplained = losses.filter((loss) => loss.isRemoved && !isDeliberate(loss))
  const asks = weightOf(unexplained) > (isSuspicious ? 0 : MAX_UNASKED_WEIGHT)
  return (loss) => (asks && !isDeliberate(loss) ? 'ask' : 'accept')
}
