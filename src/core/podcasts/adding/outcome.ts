import { failureOf, hasStatus } from '../../api/errors'
import type { Outcome, PodcastProblem } from './contract'

export class PodcastError extends Error {
  constructor(readonly kind: Exclude<PodcastProblem['kind'], 'server'>) {
    super(kind)
  }
}

/** Rejects only for a fault in the app. */
export async function outcomeOf<Value>(run: () => Promise<Value>): Promise<Outcome<Value>> {
  try {
    return { value: await run(), problem: null }
  } catch (error) {
    if (error instanceof PodcastError) return { problem: { kind: error.kind } }
    if (hasStatus(error, 403)) return { problem: { kind: 'not-allowed' } }
    const failure = failureOf(error)
    if (!failure) throw error
    return { problem: { kind: 'server', failure } }
  }
}
