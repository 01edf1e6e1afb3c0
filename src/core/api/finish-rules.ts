import * as v from 'valibot'
import type { Connection } from './connection'
import { listOf, optionalNumber } from './fields'

/** When a library counts an item as finished although nobody marked it. A percentage comes first. */
export interface FinishRule {
  forEpisodes: boolean
  percentComplete: number | null
  remainingSec: number | null
}

const ruleSchema = v.pipe(
  v.object({
    mediaType: v.string(),
    settings: v.object({
      markAsFinishedPercentComplete: optionalNumber,
      markAsFinishedTimeRemaining: optionalNumber,
    }),
  }),
  v.transform(({ mediaType, settings }): FinishRule => ({
    forEpisodes: mediaType === 'podcast',
    percentComplete: settings.markAsFinishedPercentComplete,
    remainingSec: settings.markAsFinishedTimeRemaining,
  })),
)

export async function fetchFinishRules(connection: Connection): Promise<FinishRule[]> {
  const schema = v.object({ libraries: listOf(ruleSchema) })
  return (await connection.request({ path: '/api/libraries', schema })).libraries
}
