export const PAGE_SIZE = 250
/** The most items that the app copies from one library. */
export const MAX_ITEMS = 250_000

const CHECKED_EVERY_TIME_UP_TO = 4 * PAGE_SIZE
export const CHECK_INTERVAL_MS = 10 * 60_000

/** Whether the listener asked for a refresh, is using the library, or only might. */
export type Demand = 'asked' | 'in-use' | 'speculative'

interface CopyFacts {
  demand: Demand
  onCellular: boolean
  complete: boolean
  /** The server's count now, and on the pages last read. */
  total: number
  pagedTotal: number | null
  heldCount: number
  sinceCheckMs: number
}

/**
 * Whether to go through all pages. The server builds each page even to say that it has not changed,
 * and a new total changes every one of them, so a large library is spared where that is safe.
 */
export function wantsFullPass(facts: CopyFacts): boolean {
  const { demand, onCellular, total, heldCount, sinceCheckMs } = facts
  if (demand === 'asked' || total <= PAGE_SIZE) return true
  if (!facts.complete) return !onCellular || demand === 'in-use'
  if (onCellular && (facts.pagedTotal !== total || heldCount !== total)) return false
  const isDue = sinceCheckMs < 0 || sinceCheckMs >= CHECK_INTERVAL_MS
  return isDue || heldCount !== total || total <= CHECKED_EVERY_TIME_UP_TO
}
