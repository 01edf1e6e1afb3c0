import { authorize, logIn, type Grant } from '../api/auth'
import { hasStatus } from '../api/errors'
import type { Http, Send } from '../api/http'
import type { Foundation } from '../foundation'
import { addressesOf, addressForSecrets, type Account } from './account'
import { likeliestUrl } from './address'
import type { SignInRequest } from './contract'
import { checkHeaders, headerRecord, type CustomHeader } from './custom-headers'
import { discover } from './discover'
import { signInWithOpenId } from './openid'
import { ProblemError, type Problem, type ServerInfo } from './problem'

/** A sign-in that the server has accepted and that is yet to be saved. */
export interface Admission {
  baseUrl: string
  method: Account['method']
  headers: CustomHeader[]
  grant: Grant
}

/** Signs in at the server. `saved` are the accounts whose rules about addresses apply. */
export async function admit(
  base: Foundation,
  http: Http,
  request: SignInRequest,
  saved: readonly Account[],
): Promise<Admission> {
  const headers = checkHeaders(request.headers)
  base.log.hide(headers.map((header) => header.value))
  const typedUrl = likeliestUrl(request.address)
  const known = saved.find(
    (account) => account.id === request.accountId || addressesOf(account).includes(typedUrl),
  )
  const safestUrl = known ? addressForSecrets(known, typedUrl) : typedUrl
  const address = safestUrl === typedUrl ? request.address : safestUrl
  const server = await discover(http, { ...request, address, headers })
  if (known && addressForSecrets(known, server.baseUrl) !== server.baseUrl) {
    return admit(base, http, { ...request, address: addressForSecrets(known, server.baseUrl) }, [])
  }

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
