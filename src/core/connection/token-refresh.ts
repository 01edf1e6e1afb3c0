import type { Tokens } from '../api/auth'
import { ServerError } from '../api/errors'
import type { Foundation } from '../foundation'
import { singleFlight } from '../async/one-at-a-time'
import { waitAtMost } from '../time/wait-at-most'
import { createRefreshAttempts, type RefreshParts } from './refresh-attempts'
import type { ServerClock } from './server-clock'
import { tokenLife } from './token-life'

/** When an account's token is refreshed. One refresh runs at a time. */
export interface TokenRefresh {
  /** Waits for a refresh when the token is spent. An ageing one is refreshed meanwhile, or first if asked. */
  token(ageing?: 'wait'): Promise<string>
  /** Replaces a token that the server refused, unless that has happened since. */
  replace(refusedToken: string): Promise<string>
  /** Refreshes now, also for an account that the server has signed out. */
  run(): Promise<void>
  /** Resolves when no refresh is under way. */
  settled(): Promise<void>
}

const EARLY_ATTEMPT_GAP_MS = 30_000
const CALLER_WAIT_MS = 21_000
// Every refresh brings the permissions along, so only lasting tokens need this large request.
const PROFILE_LIFE_MS = 24 * 3_600_000

export function createTokenRefresh(base: Foundation, parts: RefreshParts, clock: ServerClock): TokenRefresh {
  const { ports, log, scheduler } = base
  const { account, credentials, route } = parts
  let nextEarlyAttemptMs = 0
  let latest = Promise.resolve()
  /** A token that seemed old on arrival: the server's clock is behind its proxy's, so only a 401 can tell. */
  let undatableToken: string | null = null
  let lastRefusedToken: string | null = null

  const attempts = createRefreshAttempts(base, parts, ({ reply, tokens: { accessToken } }) => {
    clock.observe(reply)
    if (tokenLife(accessToken, clock.nowMs()) !== 'fresh') undatableToken = accessToken
  })

  async function usableTokens(): Promise<Tokens> {
    const { tokens } = await credentials.load()
    if (!tokens || account.get().signedOut) throw new ServerError({ kind: 'signed-out' })
    return tokens
  }

  function lifeOf(tokens: Tokens) {
    const { accessToken, refreshToken } = tokens
    if (accessToken === lastRefusedToken && attempts.isInDoubt(tokens)) return 'spent'
    if (refreshToken === null || accessToken === undatableToken) return 'fresh'
    return tokenLife(accessToken, clock.nowMs())
  }

  const run = singleFlight(() => {
    const attempt = attempts.run().then(route.apply)
    latest = attempt.catch((error) => log.note('accounts', 'could not refresh', error))
    return attempt
  })

  /** A caller gives up as on any silent server, while the refresh goes on. */
  async function refresh() {
    if (!(await waitAtMost(scheduler, CALLER_WAIT_MS, run())))
      throw new ServerError({ kind: 'unreachable', cause: 'timed-out' })
  }

  function refreshEarly(): Promise<void> {
    if (ports.clock.monotonicMs() < nextEarlyAttemptMs) return Promise.resolve()
    return refresh().catch(() => void (nextEarlyAttemptMs = ports.clock.monotonicMs() + EARLY_ATTEMPT_GAP_MS))
  }

  return {
    async token(ageing) {
      const life = lifeOf(await usableTokens())
      const isProfileOld = Math.abs(ports.clock.nowMs() - account.get().profileReadAtMs) > PROFILE_LIFE_MS
      if (life === 'spent') await refresh()
      else if (life === 'ageing' && ageing === 'wait') await refreshEarly()
      else if (life === 'ageing' || isProfileOld) void refreshEarly()
      return (await usableTokens()).accessToken
    },
    async replace(refusedToken) {
      if ((await usableTokens()).accessToken === refusedToken) {
        lastRefusedToken = refusedToken
        await refresh()
      }
      return (await usableTokens()).accessToken
    },
    run,
    settled: () => latest,
  }
}
