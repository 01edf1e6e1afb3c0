import { authorize, logIn, type Grant } from '../api/auth'
import { hasStatus } from '../api/errors'
import type { Http, Send } from '../api/http'
import type { Foundation } from '../foundation'
import type { SignInRequest } from './contract'
import { signInWithOpenId } from './openid'
import { ProblemError, type Problem } from './problem'
import type { Destination } from './where-to-sign-in'

const refusedAs = (problem: Problem) => (error: unknown) => {
  // The server answers 400 to an empty username.
  throw hasStatus(error, 400, 401) ? new ProblemError(problem) : error
}

/** Signs in at the server by password, API key or OpenID. Saves nothing. */
export async function authenticate(
  base: Foundation,
  http: Http,
  { server, headers }: Destination,
  request: SignInRequest,
): Promise<Grant> {
  const { signal } = request
  const send: Send = (each) => http.to({ baseUrl: server.baseUrl, headers })({ ...each, signal })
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
  if (request.method === 'openid') return signInWithOpenId(base, { send, cookie: headers.cookie, signal })
  return logIn(send, request.username.trim(), request.password).catch(refusedAs({ kind: 'wrong-password' }))
}
