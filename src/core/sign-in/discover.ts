import { readStatus, STATUS_PATH, type ServerStatus } from '../api/auth'
import { failureOf, ServerError } from '../api/errors'
import type { Http, HttpReply } from '../api/http'
import { asksForBasic, failureIn, isRedirect } from '../api/http-reply'
import type { Foundation } from '../foundation'
import { isSecure, parseAddress, urlOf } from './typed-address'
import type { ServerAddress } from '../accounts/contract'
import { checkHeaders, headerRecord } from '../connection/custom-headers'
import { ProblemError, type ServerInfo } from './problem'
import { isOlder } from '../model/server-version'

export const OLDEST_SERVER = { major: 2, minor: 26 }
const MAX_REDIRECTS = 4
const PLAIN_PROBE_MS = 5_000

interface Visit {
  http: Http
  headers: Record<string, string>
  signal?: AbortSignal
}

export interface Found {
  baseUrl: string
  status: ServerStatus
  reply: HttpReply
}

const notAServer = (cause: 'sign-in-page' | 'redirect-to-http' | 'other') =>
  new ProblemError({ kind: 'not-a-server', cause })

/** Finds the server behind what was typed. No header goes over plain http before the warning. */
export async function discover(
  { scheduler }: Foundation,
  http: Http,
  request: ServerAddress,
): Promise<ServerInfo> {
  const { scheme, places } = parseAddress(request.address)
  const visit = { http, headers: headerRecord(checkHeaders(request.headers)), signal: request.signal }
  const plainUrl = urlOf('http', places[0])
  const search = (over: 'http' | 'https') => findAmong(visit, places, over)

  if (scheme === 'https') return describe(await search('https'))
  if (scheme === null) {
    let overHttp: Promise<boolean> | undefined
    const tryHttp = () => (overHttp ??= answersOverHttp(visit, plainUrl))
    // Overlapping the second half of the wait for https keeps the whole check within its 10 s.
    const cancelEarlyTry = scheduler.after(PLAIN_PROBE_MS, () => void tryHttp())
    try {
      return describe(await search('https'))
    } catch (error) {
      if (!mayBePlainHttp(error) || !(await tryHttp())) throw error
    } finally {
      cancelEarlyTry()
    }
  }
  if (!request.allowHttp) throw new ProblemError({ kind: 'plain-http', address: plainUrl })
  return describe(await search('http'))
}

// A bad certificate is never a reason to offer plain http.
function mayBePlainHttp(error: unknown): boolean {
  const failure = failureOf(error)
  if (failure?.kind !== 'unreachable') return failure?.kind === 'offline'
  return failure.cause !== 'certificate' && failure.cause !== 'name-not-found'
}

function answersOverHttp({ http, signal }: Visit, baseUrl: string): Promise<boolean> {
  return http
    .to({ baseUrl, headers: {} })({ path: STATUS_PATH, signal, timeoutMs: PLAIN_PROBE_MS })
    .then(
      () => true,
      () => false,
    )
}

async function findAmong(visit: Visit, places: string[], scheme: 'http' | 'https'): Promise<Found> {
  let firstRefusal: unknown
  for (const place of places) {
    try {
      return await findAt(visit, urlOf(scheme, place))
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error
      firstRefusal ??= error
    }
  }
  throw firstRefusal
}

/** Asks for the status, following a redirect only within the origin or up to https on the same host. */
export async function findAt(visit: Visit, baseUrl: string, redirects = 0): Promise<Found> {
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
  if (to.origin === from.origin || isUpgrade) return findAt(visit, address, redirects + 1)
  throw new ProblemError({ kind: 'moved', address })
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

function describe({ baseUrl, status }: Found): ServerInfo {
  const version = status.serverVersion
  if (!version || isOlder(version, OLDEST_SERVER)) throw new ProblemError({ kind: 'too-old', version })
  if (!status.isInit) throw new ProblemError({ kind: 'not-set-up' })
  const buttonText = status.authFormData.authOpenIDButtonText
  return {
    baseUrl,
    version,
    hasPassword: status.authMethods.includes('local'),
    openId: status.authMethods.includes('openid') ? { buttonText } : null,
  }
}
