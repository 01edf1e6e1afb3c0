import type { Connection } from '../api/connection'
import { fetchFinishRules, type FinishRule } from '../api/finish-rules'
import type { ServerProgress } from '../api/progress'

/** What the server applies where a library says nothing, and to every write that is not a session. */
const DEFAULT_REMAINING_SEC = 10
/** Players disagree by this much about where the audio ends. */
export const AT_END_WITHIN_SEC = 2

/** A session that reaches the stated length finishes the item, which other devices would take for the true end. */
export const sessionFinishesFromSec = (statedSec: number) => statedSec - AT_END_WITHIN_SEC - 1

type Finish = Pick<ServerProgress, 'positionSec' | 'durationSec' | 'finishedAtMs' | 'updatedAtMs'>

/** A mark names one moment for both. A rule stamps the finish by itself, as some write goes by. */
export const isStampedAsMark = (record: Finish) => record.finishedAtMs === record.updatedAtMs

const isAtEnd = (record: Finish) => Math.abs(record.durationSec - record.positionSec) <= AT_END_WITHIN_SEC

/** False for a record that is unfinished, or plainly marked or played out. */
export const mayBeFinishedByRule = (record: Finish) =>
  record.finishedAtMs !== null && !isStampedAsMark(record) && !isAtEnd(record)

/** Asks the server only when the answer matters to one of the records. */
export async function finishRulesFor(connection: Connection, records: readonly ServerProgress[]) {
  return records.some(mayBeFinishedByRule) ? fetchFinishRules(connection) : []
}

/**
 * The place from which the server counts an item of this length as finished. A record does not name its
 * library, so the earliest rule is taken: at worst, another client's late mark then keeps the place.
 */
export function finishThresholdSec(rules: readonly FinishRule[], isEpisode: boolean, durationSec: number) {
  const thresholds = rules
    .filter((rule) => rule.forEpisodes === isEpisode)
    .map(({ percentComplete, remainingSec }) =>
      percentComplete
        ? (durationSec * percentComplete) / 100
        : durationSec - (remainingSec ?? DEFAULT_REMAINING_SEC),
    )
  return Math.min(durationSec - DEFAULT_REMAINING_SEC, ...thresholds)
}
