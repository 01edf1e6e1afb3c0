import http, { type ClientRequest, type IncomingMessage } from 'node:http'
import https from 'node:https'
import type { Route } from '../../src/core/ports'
import { codeOf, ExplainedError } from '../errors'
import { loadTrust } from './certificate-authorities'

export interface UpstreamRequest {
  routeId: string
  path: string
  method?: string
  headers?: Record<string, string | undefined>
  body?: string
  signal?: AbortSignal
}

export type Upstream = ReturnType<typeof createUpstream>

// Node gives each address 250 ms by default, which a distant server misses.
const AGENT = { keepAlive: true, timeout: 60_000, autoSelectFamilyAttemptTimeout: 1_000 }
/** Idle connections die without a word when the computer changes network, and each would cost a timeout. */
const SUSPECT_SILENCE_MS = 5_000
const UNTRUSTED = /SELF_SIGNED|UNABLE_TO_(GET_ISSUER|VERIFY)/

function addressOf(baseUrl: string, path: string): URL {
  const base = new URL(baseUrl)
  const root = `${base.origin}${base.pathname.replace(/\/$/, '')}`
  const url = path.startsWith('/') ? new URL(root + path) : null
  if (!url?.href.startsWith(`${root}/`)) throw new ExplainedError('That path is outside the server.')
  return url
}

/** The only way out to a server: by the id of a route that the app has set. It follows no redirect. */
export function createUpstream(locate: (baseUrl: string) => Promise<string>) {
  const routes = new Map<string, Route>()
  const plainAgent = new http.Agent(AGENT)
  let secureAgent: Promise<https.Agent> | undefined

  async function open({ routeId, path, method = 'GET', headers, signal }: UpstreamRequest) {
    const route = routes.get(routeId)
    if (!route) throw new ExplainedError('That server is not saved.')
    const url = addressOf(await locate(route.baseUrl), path)
    const isSecure = url.protocol === 'https:'
    const agent = isSecure
      ? await (secureAgent ??= loadTrust().then(
          (secureContext) => new https.Agent({ ...AGENT, secureContext }),
        ))
      : plainAgent
    const all = Object.entries({ ...route.headers, ...headers }).filter(([, value]) => value !== undefined)
    return (isSecure ? https : http).request(url, { method, agent, signal, headers: Object.fromEntries(all) })
  }

  function replyTo(outgoing: ClientRequest, body?: string) {
    return new Promise<IncomingMessage>((resolve, reject) => {
      outgoing.on('error', reject).on('response', resolve).end(body)
    })
  }

  async function dropIdle() {
    for (const agent of [plainAgent, await secureAgent])
      for (const socket of Object.values(agent?.freeSockets ?? {}).flat()) socket?.destroy()
  }

  async function send(request: UpstreamRequest): Promise<IncomingMessage> {
    const outgoing = await open(request)
    const sentAtMs = Date.now()
    try {
      return await replyTo(outgoing, request.body)
    } catch (error) {
      const code = codeOf(error) ?? ''
      // The listener may install the authority and try again.
      if (UNTRUSTED.test(code)) secureAgent = undefined
      if (outgoing.reusedSocket && Date.now() - sentAtMs >= SUSPECT_SILENCE_MS) await dropIdle()
      const wasStale = outgoing.reusedSocket && code === 'ECONNRESET'
      if (wasStale && outgoing.method === 'GET') return send(request)
      throw error
    }
  }

  return {
    open,
    send,
    setRoute(routeId: string, route: Route | null) {
      if (route === null) return void routes.delete(routeId)
      if (!/^https?:\/\//i.test(route.baseUrl))
        throw new ExplainedError('A server address starts with http or https.')
      routes.set(routeId, route)
    },
    keepOnlyRoutes(routeIds: string[]) {
      for (const routeId of routes.keys()) if (!routeIds.includes(routeId)) routes.delete(routeId)
    },
    async close() {
      plainAgent.destroy()
      ;(await secureAgent)?.destroy()
    },
  }
}
