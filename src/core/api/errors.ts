export const MAX_REPLY_BYTES = 64_000_000

export type UnreachableCause =
  | 'name-not-found'
  | 'refused'
  | 'timed-out'
  | 'certificate'
  /** A plain-http address answers, but has not shown that it is the server. */
  | 'unproven'
  /** The server refused a refresh, as it also does while its database is locked. */
  | 'busy'
  | 'other'

export type ServerFailure =
  | { kind: 'offline' }
  | { kind: 'unreachable'; cause: UnreachableCause }
  | { kind: 'signed-out' }
  /** The server answered with an error status. `text` is its short reason, if it gave one. */
  | { kind: 'status'; status: number; text: string; retryAfterSec?: number }
  /** Something answered, but not as the server would: a proxy's page, a redirect or a wrong shape. */
  | { kind: 'bad-reply'; cause: 'web-page' | 'basic-auth' | 'redirect' | 'shape' }
  | { kind: 'too-large' }
  | { kind: 'cancelled' }

export class ServerError extends Error {
  constructor(readonly failure: ServerFailure) {
    super(Object.values(failure).join(' '))
  }
}

/** Null for an error that did not come from a request. */
export function failureOf(error: unknown): ServerFailure | null {
  return error instanceof ServerError ? error.failure : null
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  const failure = failureOf(error)
  return failure?.kind === 'status' && statuses.includes(failure.status)
}

/** True when the server itself gave no answer: nothing replied, or only a proxy in front of it did. */
export function isOutage(error: unknown): boolean {
  const failure = failureOf(error)
  if (failure?.kind === 'status') return failure.status >= 502
  if (failure?.kind === 'bad-reply') return failure.cause !== 'shape'
  return failure?.kind === 'offline' || failure?.kind === 'unreachable'
}
