import { authorize, readStatus, refresh, STATUS_PATH, type Grant, type Tokens } from '../api/auth'
import { failureOf, hasStatus, ServerError } from '../api/errors'
import type { Send } from '../api/http'
import type { Foundation } from '../foundation'
import { singleFlight } from '../model/turns'
import type { AccountRecord } from '../model/account'
import type { Credentials } from './credentials'
import type { AccountRoute } from './route'
import type { ServerClock } from './server-clock'
import { atMost } from '../accounts/account-hooks'
import { tokenLife } from './token-life'
import { isOlder } from '../model/server-version'

export interface TokenRefresh {
  /** Waits for a refresh when the token is spent. An ageing one is refreshed meanwhile, or first if asked. */
  token(ageing?: 'wait'): Promise<string>
  /** Replaces a token that the server refused, unless that has happened since. */
  replace(refusedToken: string): Promise<string>
  /** Resolves when no refresh is under way. */
  settled(): Promise<void>
}

interface Parts {
  account: AccountRecord
  credentials: Credentials
  route: AccountRoute
  clock: ServerClock
}

const RATE_LIMIT_WAIT_SEC = 60
const EARLY_ATTEMPT_GAP_MS = 30_000
// An older server never repeats its reply to a refresh, so giving up on a slow one would end the sign-in.
const GRACE_SINCE = { major: 2, minor: 35 }
const SLOW_REFRESH_MS = 60_000
const CALLER_WAIT_MS = 21_000
// Every refresh brings the permissions along, so only lasting tokens need this large request.
const PROFILE_LIFE_MS = 24 * 3_600_000

export function createTokenRefresh(
  base: Foundation,
  { account, credentials, route, clock }: Parts,
): TokenRefresh {
  const { ports, log } = base
  let limited: { untilMs: number; error: unknown } | null = null
  let nextEarlyAttemptMs = 0
  let latest = Promise.resolve()
  /** A token that seemed old on arrival: the server's clock is behind its proxy's, so only a 401 can tell. */
  let undatable: string | null = null

  async function heldTokens(): Promise<Tokens> {
    const { tokens } = await credentials.load()
    if (!tokens) throw new ServerError({ kind: 'signed-out' })
    return tokens
  }

  /** Null when the server refuses the sign-in. */
  function ask(send: Send, { accessToken, refreshToken }: Tokens): Promise<Grant | null> {
    if (refreshToken === null) {
      return authorize(send, accessToken).catch((error) =>
        hasStatus(error, 401) ? null : Promise.reject(error),
      )
    }
    const timeoutMs = isOlder(account.get().serverVersion, GRACE_SINCE) ? SLOW_REFRESH_MS : undefined
    return refresh(send, refreshToken, timeoutMs).catch((error) => {
      // The reply may have been lost, and the server repeats it only for a short while.
      const failure = failureOf(error)
      const mayHaveArrived =
        hasStatus(error, 502, 504) ||
        (failure?.kind === 'unreachable' && ['other', 'timed-out'].includes(failure.cause))
      return mayHaveArrived ? refresh(send, refreshToken, timeoutMs) : Promise.reject(error)
    })
  }

  /** On another network, one of two addresses can be somebody else's server, whose refusal means nothing. */
  async function askEither(tokens: Tokens): Promise<Grant | null> {
    const other = route.otherSecretSend()
    const grant = await ask(route.sendSecret, tokens)
    return grant ?? (other && ask(other, tokens).catch(() => null))
  }

  async function renewNow() {
    if (limited && ports.clock.monotonicMs() < limited.untilMs) throw limited.error
    const tokens = await heldTokens()
    const grant = await askEither(tokens).catch((error) => {
      const failure = failureOf(error)
      if (failure?.kind === 'status' && failure.status === 429) {
        const waitSec = Math.min(failure.retryAfterSec ?? RATE_LIMIT_WAIT_SEC, 10 * RATE_LIMIT_WAIT_SEC)
        limited = { untilMs: ports.clock.monotonicMs() + waitSec * 1000, error }
      }
      throw error
    })
    // A proxy that refuses everything refuses this too, which proves that the server was never asked.
    if (!grant) await confirmServerAnswers()
    if (credentials.keys.get()?.tokens !== tokens) return
    if (!grant) return credentials.refuse(tokens)
    const refreshToken = grant.tokens.refreshToken ?? tokens.refreshToken
    clock.observe(grant.reply)
    if (tokenLife(grant.tokens.accessToken, clock.nowMs()) !== 'fresh') undatable = grant.tokens.accessToken
    await credentials.rotate({ ...grant.tokens, refreshToken })
    account.update({ ...grant.profile, profileReadAtMs: ports.clock.nowMs() })
  }

  async function confirmServerAnswers() {
    const reply = await route.sendSecret({ path: STATUS_PATH })
    if (reply.status === 401) throw new ServerError({ kind: 'bad-reply', cause: 'web-page' })
    readStatus(reply)
  }

  const flight = singleFlight(() => {
    const run = renewNow().then(route.apply)
    latest = run.catch((error) => log.note('accounts', 'could not refresh', error))
    return run
  })

  /** A caller gives up as on any silent server, while the refresh goes on. */
  async function renew() {
    let isOver = false
    await atMost(
      base,
      CALLER_WAIT_MS,
      flight().then(() => (isOver = true)),
    )
    if (!isOver) throw new ServerError({ kind: 'unreachable', cause: 'timed-out' })
  }

  function renewEarly(): Promise<void> {
    if (ports.clock.monotonicMs() < nextEarlyAttemptMs) return Promise.resolve()
    return renew().catch(() => void (nextEarlyAttemptMs = ports.clock.monotonicMs() + EARLY_ATTEMPT_GAP_MS))
  }

  return {
    async token(ageing) {
      const { accessToken, refreshToken } = await heldTokens()
      const life =
        refreshToken === null || accessToken === undatable ? 'fresh' : tokenLife(accessToken, clock.nowMs())
      const isProfileOld = Math.abs(ports.clock.nowMs() - account.get().profileReadAtMs) > PROFILE_LIFE_MS
      if (life === 'spent') await renew()
      else if (life === 'ageing' && ageing === 'wait') await renewEarly()
      else if (life === 'ageing' || isProfileOld) void renewEarly()
      return (await heldTokens()).accessToken
    },
    async replace(refusedToken) {
      if ((await heldTokens()).accessToken === refusedToken) await renew()
      return (await heldTokens()).accessToken
    },
    settled: () => latest,
  }
}
