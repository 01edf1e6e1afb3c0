import { authorize, logIn, type Grant } from '../api/auth'
import { hasStatus, isOutage } from '../api/errors'
import type { Http, Send } from '../api/http'
import type { Foundation } from '../foundation'
import { addressesOf, addressForSecrets, type Account } from '../model/account'
import { likeliestUrl } from './typed-address'
import type { SignInRequest } from '../accounts/contract'
import { checkHeaders, headerRecord, type CustomHeader } from '../connection/custom-headers'
import { discover } from './discover'
import { signInWithOpenId } from './openid'
import { ProblemError, type Problem, type ServerInfo } from './problem'

/** A sign-in that the server has accepted and that is yet to be saved. */
export interface Authenticated {
  baseUrl: string
  method: Account['method']
  headers: CustomHeader[]
  grant: Grant
}

/** Signs in at the server. Of a saved pair of addresses, only the https one gets the password. */
export async function authenticate(
  base: Foundation,
  http: Http,
  request: SignInRequest,
  saved: readonly Account[],
): Promise<Authenticated> {
  const headers = checkHeaders(request.headers)
  base.log.hide(headers.map((header) => header.value))
  const server = await findServer(base, http, request, saved)
  const route = { baseUrl: server.baseUrl, headers: headerRecord(headers) }
  const send: Send = (each) => http.to(route)({ ...each, signal: request.signal })
  const grant = await present(base, send, server, request, route.headers.cookie)
  const profile = { serverVersion: server.version, ...grant.profile }
  return {
    baseUrl: server.baseUrl,
    method: request.method ?? 'password',
    headers,
    grant: { ...grant, profile },
  }
}

async function findServer(base: Foundation, http: Http, request: SignInRequest, saved: readonly Account[]) {
  // A key is the bearer itself, which an allowed address gets anyway.
  if (request.method === 'api-key') return discover(base, http, request)
  const saferThan = (url: string) =>
    saved
      .filter((account) => addressesOf(account).includes(url))
      .map((account) => addressForSecrets(account, url))
      .find((safest) => safest !== url)
  const findInstead = (address: string) =>
    discover(base, http, { ...request, address }).catch((error) => {
      throw isOutage(error) ? new ProblemError({ kind: 'https-needed', address }) : error
    })

  const saferThanTyped = saferThan(likeliestUrl(request.address))
  if (saferThanTyped) return findInstead(saferThanTyped)
  // An address typed without a scheme shows only now which one it is.
  const server = await discover(base, http, request)
  const safer = saferThan(server.baseUrl)
  return safer ? findInstead(safer) : server
}

function present(base: Foundation, send: Send, server: ServerInfo, request: SignInRequest, cookie?: string) {
  const refusedAs = (problem: Problem) => (error: unknown) => {
    // The server answers 400 to an empty username.
    throw hasStatus(error, 400, 401) ? new ProblemError(problem) : error
  }
  if (request.method === 'api-key') {
    const key = request.apiKey
      .trim()
      .replace(/^bearer\s+/i, '')
      .replace(/\s/g, '')
    if (!/^[!-~]+$/.test(key)) throw new ProblemError({ kind: 'wrong-api-key' })
    return authorize(send, key).catch(refusedAs({ kind: 'wrong-api-key' }))
  }
  const isOffered = request.method === 'openid' ? server.openId !== null : server.hasPassword
  if (!isOffered) throw new ProblemError({ kind: 'method-not-offered', server })
  if (request.method === 'openid') return signInWithOpenId(base, { send, cookie, signal: request.signal })
  return logIn(send, request.username.trim(), request.password).catch(refusedAs({ kind: 'wrong-password' }))
}
