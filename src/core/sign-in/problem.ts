import { failureOf, type ServerFailure } from '../api/errors'
import { NotAServerError, type NotAServer } from '../connection/find-server'

/** What a server offers to someone who is not signed in. */
export interface ServerInfo {
  baseUrl: string
  version: string
  hasPassword: boolean
  /** The admin's words for the button, if any. Null without single sign-on. */
  openId: { buttonText: string | null } | null
}

/** Why a server could not be added or changed. */
export type Problem =
  | { kind: 'bad-address'; cause: 'empty' | 'malformed' | 'has-credentials' }
  | { kind: 'bad-header'; cause: 'name' | 'reserved' | 'repeated' | 'value' | 'too-many'; name: string }
  /** Ask the listener, then repeat with `allowHttp`. */
  | { kind: 'plain-http'; address: string }
  /** The same, for a saved address that has not shown that it is still the server. */
  | { kind: 'unproven'; address: string }
  | { kind: 'headers-refused'; address: string }
  | NotAServer
  /** The address is the plain half of a saved pair, and the https half does not answer. */
  | { kind: 'https-needed'; address: string }
  | { kind: 'request-failed'; failure: ServerFailure }
  | { kind: 'too-old'; version: string | null }
  | { kind: 'not-set-up' }
  | { kind: 'method-not-offered'; server: ServerInfo }
  | { kind: 'wrong-password' }
  | { kind: 'wrong-api-key' }
  | { kind: 'redirect-not-allowed'; redirectUri: string }
  | { kind: 'openid-failed' }
  | { kind: 'other-server' }
  | { kind: 'not-saved' }
  | { kind: 'cancelled' }

export interface Failed {
  outcome: 'failed'
  problem: Problem
}

export class ProblemError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.kind)
  }
}

/** Whatever is neither a refusal nor a failed request came from the keychain or the store. */
export function problemOf(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem
  if (error instanceof NotAServerError) return error.reason
  const failure = failureOf(error)
  if (!failure) return { kind: 'not-saved' }
  return failure.kind === 'cancelled' ? failure : { kind: 'request-failed', failure }
}
