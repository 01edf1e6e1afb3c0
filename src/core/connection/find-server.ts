import { readStatus, STATUS_PATH, type ServerStatus } from '../api/auth'
import { ServerError } from '../api/errors'
import type { Http, HttpReply } from '../api/http'
import { asksForBasic, failureIn, isRedirect } from '../api/http-reply'
import { isSecure } from '../model/account'

const MAX_REDIRECTS = 4

export interface Visit {
  http: Http
  headers: Record<string, string>
  signal?: AbortSignal
}

export interface Found {
  baseUrl: string
  status: ServerStatus
  reply: HttpReply
}

export type NotAServer =
  | { kind: 'not-a-server'; cause: 'sign-in-page' | 'redirect-to-http' | 'other' }
  /** Another origin, to which nothing is sent until the listener enters it. */
  | { kind: 'moved'; address: string }

/** An outage to a saved account. Someone who is signing in is told the `reason`. */
export class NotAServerError extends ServerError {
  constructor(readonly reason: NotAServer) {
    super({ kind: 'bad-reply', cause: 'web-page' })
  }
}

const notAServer = (cause: 'sign-in-page' | 'redirect-to-http' | 'other') =>
  new NotAServerError({ kind: 'not-a-server', cause })

/** Asks for the status, following a redirect only within the origin or up to https on the same host. */
export async function findServer(visit: Visit, baseUrl: string, redirects = 0): Promise<Found> {
  const { http, headers, signal } = visit
  const reply = await http.to({ baseUrl, headers })({ path: STATUS_PATH, signal })
  if (!isRedirect(reply)) return { baseUrl, status: statusIn(reply), reply }

  const from = new URL(baseUrl + STATUS_PATH)
  const to = redirectTarget(reply, from)
  if (!to?.pathname.endsWith(STATUS_PATH)) throw notAServer('sign-in-page')
  if (to.origin !== from.origin && !isSecure(to.href)) throw notAServer('redirect-to-http')
  if (redirects === MAX_REDIRECTS) throw notAServer('other')

  const address = to.origin + to.pathname.slice(0, -STATUS_PATH.length)
  const isUpgrade = to.hostname === from.hostname && !isSecure(from.href)
  if (to.origin === from.origin || isUpgrade) return findServer(visit, address, redirects + 1)
  throw new NotAServerError({ kind: 'moved', address })
}

function redirectTarget(reply: HttpReply, from: URL): URL | null {
  try {
    return new URL(reply.header('location') ?? '/', from.href)
  } catch {
    return null
  }
}

function statusIn(reply: HttpReply): ServerStatus {
  const failure = failureIn(reply)
  if (failure && (reply.status >= 500 || reply.status === 429 || asksForBasic(reply)))
    throw new ServerError(failure)
  const isGuarded = [401, 403, 407].includes(reply.status)
  const asksToSignIn = reply.status === 200 && failure && /password|(sign|log)[ -]?in/i.test(reply.text)
  if (isGuarded || asksToSignIn) throw notAServer('sign-in-page')
  try {
    return readStatus(reply)
  } catch {
    throw notAServer('other')
  }
}
