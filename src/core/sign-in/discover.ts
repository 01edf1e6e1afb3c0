import { STATUS_PATH } from '../api/auth'
import { failureOf } from '../api/errors'
import { findServer, NotAServerError, type Found, type Visit } from '../connection/find-server'
import { isOlder, OLDEST_SERVER } from '../model/server-version'
import type { Scheduler } from '../time/scheduler'
import type { ServerAddress } from './contract'
import { ProblemError, type ServerInfo } from './problem'
import { parseAddress, urlOf } from './typed-address'

const PLAIN_PROBE_MS = 5_000

/** Finds the server behind what was typed. No header goes over plain http before the warning. */
export async function discover(
  scheduler: Scheduler,
  visit: Visit,
  { address, allowHttp }: Pick<ServerAddress, 'address' | 'allowHttp'>,
): Promise<ServerInfo> {
  const { scheme, places } = parseAddress(address)
  const plainUrl = urlOf('http', places[0])
  const search = (over: 'http' | 'https') => findAmong(visit, places, over)

  if (scheme === 'https') return serverInfoOf(await search('https'))
  if (scheme === null) {
    let overHttp: Promise<boolean> | undefined
    const tryHttp = () => (overHttp ??= answersOverHttp(visit, plainUrl))
    // Overlapping the second half of the wait for https keeps the whole check within its 10 s.
    const cancelEarlyTry = scheduler.after(PLAIN_PROBE_MS, () => void tryHttp())
    try {
      return serverInfoOf(await search('https'))
    } catch (error) {
      if (!mayBePlainHttp(error) || !(await tryHttp())) throw error
    } finally {
      cancelEarlyTry()
    }
  }
  if (!allowHttp) throw new ProblemError({ kind: 'plain-http', address: plainUrl })
  return serverInfoOf(await search('http'))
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
      return await findServer(visit, urlOf(scheme, place))
    } catch (error) {
      if (!(error instanceof NotAServerError)) throw error
      firstRefusal ??= error
    }
  }
  throw firstRefusal
}

/** Throws for a server that the app cannot sign in to. */
export function serverInfoOf({ baseUrl, status }: Found): ServerInfo {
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
