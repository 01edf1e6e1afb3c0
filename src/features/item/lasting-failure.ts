import type { ServerFailure } from '@/core/api/errors'

/** The failures that asking again will not mend. */
export function lastingFailureOf(failure: ServerFailure | null): 'gone' | 'forbidden' | null {
  if (failure?.kind !== 'status') return null
  return failure.status === 404 ? 'gone' : failure.status === 403 ? 'forbidden' : null
}
