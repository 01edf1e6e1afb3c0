import { fetch } from 'expo/fetch'
import type { MediaSource, Network, NetworkRequest, Route } from '@/core/ports'
import { openSocket } from '../open-socket'

/** The phone joins Set-Cookie lines with commas, and an expiry date holds a comma too. */
const BETWEEN_COOKIES = /,\s*(?=[^\s;,=]+=)/

export function fetchDirectly({ uri, headers }: MediaSource, request?: NetworkRequest): Promise<Response> {
  // The system's HTTP cache is an ordinary file, and some replies hold tokens.
  const all = { ...headers, ...request?.headers, 'Cache-Control': 'no-store' }
  const merged = new Headers()
  for (const [name, value] of Object.entries(all)) merged.set(name, value)
  return fetch(uri, { ...request, headers: merged, redirect: 'manual', credentials: 'omit' })
}

export function createNetwork(): Network {
  const routes = new Map<string, Route>()

  function media(routeId: string, path: string): MediaSource {
    const route = routes.get(routeId)
    if (!route) throw new Error(`No route ${routeId}`)
    if (!path.startsWith('/')) throw new Error('A path must start with a slash')
    return { uri: route.baseUrl + path, headers: route.headers }
  }

  return {
    async setRoute(routeId, route) {
      if (route) routes.set(routeId, route)
      else routes.delete(routeId)
    },
    fetch: async (routeId, path, request) => fetchDirectly(media(routeId, path), request),
    cookiesOf: (response) => response.headers.get('set-cookie')?.split(BETWEEN_COOKIES) ?? [],
    media,
    openSocket(routeId, listener) {
      const { uri, headers } = media(routeId, '/socket.io/')
      const { origin, pathname } = new URL(uri)
      return openSocket({ url: origin, path: pathname, headers }, listener)
    },
  }
}
