import type { Connection, ServerRequest } from '../api/connection'
import { isOutage, ServerError } from '../api/errors'
import type { Http, HttpReply, HttpRequest } from '../api/http'
import { expectSuccess, failureIn, readReplyInSlices } from '../api/http-reply'
import type { Foundation } from '../foundation'
import { createUrgentSlicer } from '../time/slicer'
import type { AccountRecord } from '../model/account'
import { sendPastProxy } from './proxy-refusals'
import { isTurnedAway } from './check-address'
import type { AccountRoute } from './route'
import type { Reachability } from './reachability'
import type { TokenRefresh } from './token-refresh'
import type { ServerClock } from './server-clock'

interface Parts {
  account: AccountRecord
  http: Http
  route: AccountRoute
  tokenRefresh: TokenRefresh
  reachability: Reachability
  clock: ServerClock
  /** Resolves once a search for the better address, if one is under way, is over. */
  located(): Promise<void>
  signal: AbortSignal
}

const FUTILE_REFRESH_GAP_MS = 30_000

export function createRequests(
  { log, ports, scheduler }: Foundation,
  { account, http, route, tokenRefresh, reachability, clock, located, signal }: Parts,
): Pick<Connection, 'request' | 'requestIfChanged' | 'ready'> {
  const inSlices = createUrgentSlicer({ ports, scheduler })
  let nextRefreshMs = 0
  const hasTwoAddresses = () => account.get().secondUrl !== null

  async function sendOnce(request: HttpRequest): Promise<HttpReply> {
    await route.prepare()
    const reply = await sendPastProxy((each) => http.send(account.get().id, each), request)
    const failure = failureIn(reply)
    if (failure) log.note('http', `${request.method ?? 'GET'} ${request.path} answered ${reply.status}`)
    if (failure && isOutage(new ServerError(failure))) throw new ServerError(failure)
    if (!failure && !account.get().signedOut) clock.observe(reply)
    return reply
  }

  /** A write that got 401 was not carried out, so it may go again. */
  async function sendSignedIn(request: HttpRequest): Promise<HttpReply> {
    const token = await tokenRefresh.token()
    let reply = await sendOnce(request)
    if (reply.status === 401 && ports.clock.monotonicMs() >= nextRefreshMs) {
      await tokenRefresh.replace(token)
      reply = await sendOnce(request)
      // A new token did not help, and more of them would use up the server's allowance for signing in.
      if (reply.status === 401) nextRefreshMs = ports.clock.monotonicMs() + FUTILE_REFRESH_GAP_MS
    }
    if (reply.status === 401 && hasTwoAddresses()) {
      route.makeLastResort()
      throw new ServerError({ kind: 'unreachable', cause: 'other' })
    }
    reachability.answered()
    return reply
  }

  async function send(
    request: HttpRequest,
    mayRepeat = (request.method ?? 'GET') === 'GET',
  ): Promise<HttpReply> {
    await located()
    if (signal.aborted) throw new ServerError({ kind: 'cancelled' })
    const address = route.address()
    try {
      return await sendSignedIn(request)
    } catch (error) {
      if (!isOutage(error)) throw error
      if (route.address() === address) {
        if (isTurnedAway(error)) route.noteTurnedAway()
        route.doubt()
        reachability.missed(error)
      }
      if (!hasTwoAddresses()) throw error
      await route.locate().catch((nowhere) => {
        reachability.missed(nowhere)
        throw nowhere
      })
      // Turning online at the same address would wake every waiting caller into the same failure, endlessly.
      if (route.address() === address) throw error
      reachability.found()
      if (!mayRepeat) throw error
      return send(request, false)
    }
  }

  async function bodyOf<Reply>(reply: HttpReply, { schema, path }: ServerRequest<Reply>): Promise<Reply> {
    expectSuccess(reply)
    // Without a schema, Reply is void.
    if (!schema) return undefined as Reply
    try {
      return await inSlices(readReplyInSlices(reply, schema))
    } catch (error) {
      log.note('http', `${path} answered in an unknown shape`)
      throw error
    }
  }

  return {
    request: async (request) => bodyOf(await send(request), request),
    async requestIfChanged(request, etag) {
      // Without a Cache-Control of ours, fetch adds "no-cache", and the server then never answers 304.
      const headers = etag ? { 'if-none-match': etag, 'cache-control': 'max-age=0' } : undefined
      const reply = await send({ ...request, headers })
      return reply.status === 304 ? null : { reply: await bodyOf(reply, request), etag: reply.header('etag') }
    },
    async ready({ renew = false } = {}) {
      if (account.get().signedOutBy === 'listener') throw new ServerError({ kind: 'signed-out' })
      if (hasTwoAddresses() || reachability.state.get() !== 'online') await reachability.check()
      try {
        await route.prepare()
        const before = route.version.get()
        const token = await tokenRefresh.token('wait')
        if (renew && route.version.get() === before) await tokenRefresh.replace(token)
        await route.apply()
      } catch (error) {
        if (isOutage(error)) reachability.missed(error)
        throw error
      }
    },
  }
}
