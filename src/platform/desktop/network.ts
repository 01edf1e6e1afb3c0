import type { Network } from '@/core/ports'
import type { RelayReply, RelayRequest } from '../../../desktop/protocol'
import { openSocket } from '../open-socket'
import type { HostLink } from './host-link'

const PICTURE_PATH = /^\/api\/[^?]*\/(cover|image)(\?|$)/
const BODILESS = [204, 205, 304]
/** Browsers let only 64 kB of requests outlive their page, all together. */
const OUTLIVING_CHARS = 4_000

export function createNetwork(link: HostLink): Network {
  const { root } = link
  const { lanes } = link.welcome
  const cookies = new WeakMap<Response, string[]>()
  const seenRoutes = new Set<string>()
  let routesSet: Promise<unknown> = Promise.resolve()

  return {
    setRoute(routeId, route) {
      const set = link.call('setRoute', { routeId, route })
      routesSet = set.catch(() => {})
      // Start-up need not wait for a new route: `fetch` does, and the first picture is a render away.
      const isNew = !seenRoutes.has(routeId)
      if (route) seenRoutes.add(routeId)
      else seenRoutes.delete(routeId)
      return isNew ? Promise.resolve() : set
    },

    async fetch(routeId, path, { signal, method, headers, body }) {
      await routesSet
      const request: RelayRequest = { routeId, path, method, headers, body }
      const text = JSON.stringify(request)
      const keepalive = method !== 'GET' && text.length < OUTLIVING_CHARS
      const relayed = await fetch(`${lanes.api}${root}/api`, {
        method: 'POST',
        body: text,
        signal,
        keepalive,
      })
      const header = relayed.headers.get('x-reply')
      if (header === null) throw new TypeError(await relayed.text())
      const reply: RelayReply = JSON.parse(decodeURIComponent(header))
      const response = new Response(BODILESS.includes(reply.status) ? null : relayed.body, reply)
      cookies.set(response, reply.cookies)
      return response
    },

    cookiesOf: (response) => cookies.get(response) ?? [],

    media(routeId, path) {
      const start = PICTURE_PATH.test(path)
        ? `${location.origin}${root}/cover`
        : `${lanes.audio}${root}/audio`
      return { uri: `${start}/${encodeURIComponent(routeId)}${path}` }
    },

    openSocket(routeId, listener) {
      const path = `${root}/socket/${encodeURIComponent(routeId)}/socket.io`
      return openSocket({ url: location.origin, path }, listener)
    },
  }
}
