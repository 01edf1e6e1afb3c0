import { chapterAt } from '../model/chapters'
import type { Chapter } from '../model/item'
import { isNearlyOver, type Progress } from '../model/progress'

const MINUTE_MS = 60_000
const REWINDS = [
  { afterMs: 24 * 60 * MINUTE_MS, bySec: 30 },
  { afterMs: 60 * MINUTE_MS, bySec: 20 },
  { afterMs: 10 * MINUTE_MS, bySec: 10 },
  { afterMs: MINUTE_MS, bySec: 3 },
]

/** Where to pick up after a pause. It stays inside the chapter, and leaves what shows as finished alone. */
export function rewoundSec(progress: Progress, chapters: readonly Chapter[], nowMs: number): number {
  const { positionSec } = progress
  if (isNearlyOver(progress)) return positionSec
  const bySec = REWINDS.find(({ afterMs }) => nowMs - progress.updatedAtMs >= afterMs)?.bySec ?? 0
  const chapterStartSec = Math.min(chapterAt(chapters, positionSec)?.startSec ?? 0, positionSec)
  return Math.max(positionSec - bySec, chapterStartSec)
}
