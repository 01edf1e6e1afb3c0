import type { StandIn } from '../../demo-server/stand-in'
import type { OpenSocket } from './network'

type Fetch = (request: Request) => Promise<Response>

/** The server's socket in process. Its handshake is a request, so the stand-in's faults apply to it. */
export function createFakeSockets(serverAt: (baseUrl: string) => StandIn) {
  const open = new Set<() => void>()

  const over =
    (fetch: Fetch): OpenSocket =>
    ({ baseUrl, headers }, listener) => {
      let isClosed = false
      let stopEvents = () => {}

      function close() {
        isClosed = true
        open.delete(breakOff)
        stopEvents()
      }

      function breakOff() {
        if (isClosed) return
        close()
        listener.closed('transport close')
      }

      async function authenticate(token: unknown) {
        const reply = await serverAt(baseUrl).fetch(`${baseUrl}/api/me`, {
          headers: { ...headers, authorization: `Bearer ${token}` },
        })
        const user = reply.ok ? await reply.json() : null
        if (isClosed) return
        if (!user) return listener.received('auth_failed', { message: 'Invalid token' })
        stopEvents = serverAt(baseUrl).control.onEvent(({ name, payload, userId = user.id }) => {
          const sent = JSON.parse(JSON.stringify(payload ?? null))
          if (userId === user.id) queueMicrotask(() => isClosed || listener.received(name, sent))
        })
        listener.received('init', { userId: user.id })
      }

      // In process no socket.io serves this path, so a 404 shows that the request came through.
      fetch(new Request(`${baseUrl}/socket.io/`, { headers })).then(({ status }) => {
        if (isClosed || status !== 404) return breakOff()
        open.add(breakOff)
        listener.opened()
      }, breakOff)

      return { send: (_event, token) => void authenticate(token).catch(breakOff), close }
    }

  return { over, count: () => open.size, breakAll: () => [...open].forEach((breakOff) => breakOff()) }
}
