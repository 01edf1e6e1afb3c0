import type { Network, Route, SignInBrowser, Socket, SocketListener } from '../../src/core/ports'

export type OpenSocket = (route: Route, listener: SocketListener) => Socket

interface FakeNetwork extends Network {
  routes: Map<string, Route>
}

const silentSocket: OpenSocket = () => ({ send() {}, close() {} })

/** The network port over any fetch. Without `openSocket`, the socket never opens. */
export function createFakeNetwork(
  fetch: (request: Request) => Promise<Response>,
  openSocket = silentSocket,
): FakeNetwork {
  const routes = new Map<string, Route>()

  function routeOf(routeId: string) {
    const route = routes.get(routeId)
    if (!route) throw new Error(`There is no route ${routeId}`)
    return route
  }

  return {
    routes,
    async setRoute(routeId, route) {
      if (route) routes.set(routeId, route)
      else routes.delete(routeId)
    },
    async fetch(routeId, path, request) {
      const route = routeOf(routeId)
      const headers = { ...route.headers, ...request.headers }
      return fetch(new Request(route.baseUrl + path, { ...request, headers, redirect: 'manual' }))
    },
    cookiesOf: (response) => response.headers.getSetCookie(),
    media(routeId, path) {
      const { baseUrl, headers } = routeOf(routeId)
      return { uri: baseUrl + path, headers }
    },
    openSocket: (routeId, listener) => openSocket(routeOf(routeId), listener),
  }
}

/** `visit` plays the listener's part at the provider. By default the listener gives up. */
export function createFakeSignInBrowser(
  visit: (url: string) => Promise<string | null> = async () => null,
  redirectUri = 'audiobookclient://oauth',
): SignInBrowser {
  return {
    redirectUri,
    open: visit,
    async sha256Base64(text) {
      const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))
      return btoa(String.fromCharCode(...new Uint8Array(digest)))
    },
  }
}
