import { isMarkedFinished, showsAsFinished, type Place, type Progress } from './progress'

/** A finished item that is played from before this share of it is being heard anew. */
const STARTS_OVER_BELOW_SHARE = 0.1

/** The server's record keeps the date of the first hearing for ever, so a second one is dated here. */
export function startAfterHearing(before: Progress, heard: Place): number | null {
  const isFirst = before.startedAtMs === null && before.positionSec === 0
  const startsOver =
    isMarkedFinished(before) && heard.positionSec < before.durationSec * STARTS_OVER_BELOW_SHARE
  return isFirst || startsOver ? heard.atMs : before.startedAtMs
}

/** Null until it is finished. What was only marked so was never begun. */
export function listeningDates(progress: Progress | undefined) {
  if (!progress || !showsAsFinished(progress)) return null
  const { startedAtMs, positionSec } = progress
  const endedAtMs = progress.finishedAtMs ?? progress.updatedAtMs
  const wasBegun = positionSec > 0 && startedAtMs !== null && startedAtMs <= endedAtMs
  return { beganAtMs: wasBegun ? startedAtMs : null, endedAtMs }
}
