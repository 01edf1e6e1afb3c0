import type { Grant, RefreshRefusal, Tokens } from '../api/auth'
import { failureOf, ServerError } from '../api/errors'
import type { Foundation } from '../foundation'
import { SIGNED_IN, type AccountRecord } from '../model/account'
import type { Credentials } from './credentials'
import { requestTokens } from './request-tokens'
import type { AccountRoute } from './route'

export interface RefreshParts {
  account: AccountRecord
  credentials: Credentials
  route: AccountRoute
}

/**
 * A server whose database is busy refuses a good token in the very words that it has for a revoked one. These are
 * the waits between tries before the listener is asked to sign in. The server allows 40 tries in ten minutes.
 */
const DOUBT_WAITS_MS = [1_000, 3_000, 9_000, 15_000]
const RATE_LIMIT_WAIT_SEC = 60

/** What becomes of each try at a refresh: new tokens, a wait, or the end of the sign-in. */
export function createRefreshAttempts(
  { ports: { clock }, log }: Foundation,
  { account, credentials, route }: RefreshParts,
  onGranted: (grant: Grant) => void,
) {
  /** The failures in a row of one pair of tokens. */
  let failed: { tokens: Tokens; refusals: number; untilMs: number; error: unknown } | null = null
  const failuresOf = (tokens: Tokens) => (failed?.tokens === tokens ? failed : null)

  function holdOff(tokens: Tokens, refusals: number, waitMs: number, error: unknown): never {
    failed = { tokens, refusals, untilMs: clock.monotonicMs() + waitMs, error }
    throw error
  }

  async function onRefused(tokens: Tokens, refusal: RefreshRefusal, refusalsBefore: number) {
    if (await credentials.takeUpOthersThan(tokens)) return
    const waitMs = DOUBT_WAITS_MS[refusalsBefore]
    if (refusal === 'uncertain' && waitMs && !account.get().signedOut)
      holdOff(tokens, refusalsBefore + 1, waitMs, new ServerError({ kind: 'unreachable', cause: 'busy' }))
    log.note('accounts', 'the server ended the sign-in')
    account.update({ signedOut: true, signedOutBy: 'server' })
    if (refusal === 'expired') await credentials.setTokens(null)
  }

  return {
    isInDoubt: (tokens: Tokens) => (failuresOf(tokens)?.refusals ?? 0) > 0,
    async run() {
      const { tokens } = await credentials.load()
      if (!tokens) throw new ServerError({ kind: 'signed-out' })
      const { refusals = 0, untilMs = -Infinity, error: lastError } = failuresOf(tokens) ?? {}
      if (clock.monotonicMs() < untilMs) throw lastError

      const answer = await requestTokens(route, tokens, account.get().serverVersion).catch((error) => {
        const failure = failureOf(error)
        if (failure?.kind !== 'status' || failure.status !== 429) throw error
        const waitSec = Math.min(failure.retryAfterSec ?? RATE_LIMIT_WAIT_SEC, 10 * RATE_LIMIT_WAIT_SEC)
        return holdOff(tokens, refusals, waitSec * 1000, error)
      })
      if (credentials.secrets.get()?.tokens !== tokens) return
      if (typeof answer === 'string') return onRefused(tokens, answer, refusals)

      onGranted(answer)
      const refreshToken = answer.tokens.refreshToken ?? tokens.refreshToken
      const saved = credentials.setTokens({ ...answer.tokens, refreshToken })
      account.update({ ...answer.profile, ...SIGNED_IN, profileReadAtMs: clock.nowMs() })
      await saved
    },
  }
}
