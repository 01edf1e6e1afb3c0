import {
  authorize,
  readStatus,
  refresh,
  STATUS_PATH,
  type Grant,
  type RefreshRefusal,
  type Tokens,
} from '../api/auth'
import { failureOf, hasStatus, ServerError } from '../api/errors'
import type { Send } from '../api/http'
import { isOlder } from '../model/server-version'
import type { AccountRoute } from './route'

// An older server never repeats its reply to a refresh, so giving up on a slow one would end the sign-in.
const GRACE_SINCE = { major: 2, minor: 35 }
const SLOW_REFRESH_MS = 60_000

/** Asks the server for new tokens, or whether a lasting one still holds. A refusal is the server's own. */
export async function requestTokens(
  route: AccountRoute,
  { accessToken, refreshToken }: Tokens,
  serverVersion: string,
): Promise<Grant | RefreshRefusal> {
  const timeoutMs = isOlder(serverVersion, GRACE_SINCE) ? SLOW_REFRESH_MS : undefined

  function ask(send: Send): Promise<Grant | RefreshRefusal> {
    if (refreshToken === null)
      return authorize(send, accessToken).catch((error) =>
        hasStatus(error, 401) ? 'certain' : Promise.reject(error),
      )
    return refresh(send, refreshToken, timeoutMs).catch((error) =>
      mayHaveArrived(error) ? refresh(send, refreshToken, timeoutMs) : Promise.reject(error),
    )
  }

  const send = await route.senderOfRefresh()
  const answer = await ask(send)
  if (typeof answer !== 'string') return answer

  // One of two addresses can lead to another server, whose refusal means nothing.
  const otherAnswer = await route
    .otherSenderOfRefresh()
    .then((other) => other && ask(other))
    .catch(() => null)
  if (otherAnswer && typeof otherAnswer !== 'string') return otherAnswer

  // A proxy that refuses everything refuses this too, which proves that the server was never asked.
  const reply = await send({ path: STATUS_PATH })
  if (reply.status === 401) throw new ServerError({ kind: 'bad-reply', cause: 'web-page' })
  readStatus(reply)
  return answer
}

/** Then the reply may have been lost, and the server repeats it only for a short while. */
function mayHaveArrived(error: unknown): boolean {
  const failure = failureOf(error)
  if (failure?.kind === 'unreachable') return failure.cause === 'other' || failure.cause === 'timed-out'
  return hasStatus(error, 502, 504)
}
