import { once } from 'node:events'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { Socket } from 'node:net'
import { Readable } from 'node:stream'
import type { Server as Engine } from 'engine.io'
import type { Assembly } from '../stand-in'

const HOST = '127.0.0.1'

function toRequest(incoming: IncomingMessage, init: RequestInit = {}): Request {
  const headers = Object.entries(incoming.headers).map(([name, value]): [string, string] => [
    name,
    String(value),
  ])
  const scheme = incoming.headers['x-forwarded-proto'] === 'https' ? 'https' : 'http'
  return new Request(`${scheme}://${incoming.headers.host}${incoming.url}`, {
    method: incoming.method,
    headers,
    ...init,
  })
}

/** Written by hand because a fault must break the connection, where an adapter would answer 500. */
async function send(response: Response, outgoing: ServerResponse): Promise<void> {
  outgoing.writeHead(response.status, [...response.headers].flat())
  const reader = response.body?.getReader()
  for (let read = await reader?.read(); read?.value && !outgoing.destroyed; read = await reader?.read()) {
    const { value } = read
    await new Promise((written) => outgoing.write(value, written))
  }
  outgoing.end()
}

export async function openPort({ state, link, receive }: Assembly, engine: Engine, wantedPort: number) {
  const connections = new Set<Socket>()
  const isLive = ({ url = '' }: IncomingMessage) =>
    ['', state.settings.basePath].some((prefix) => url.startsWith(`${prefix}/socket.io/`))
  const passes = (incoming: IncomingMessage) => receive(toRequest(incoming), async () => new Response())

  async function answer(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
    if (isLive(incoming)) {
      const verdict = await passes(incoming)
      return verdict.body || !verdict.ok ? send(verdict, outgoing) : engine.handleRequest(incoming, outgoing)
    }
    const left = new AbortController()
    outgoing.once('close', () => left.abort())
    const body = Buffer.concat(await Readable.from(incoming).toArray())
    await send(
      await receive(toRequest(incoming, { signal: left.signal, body: body.length ? body : null })),
      outgoing,
    )
  }

  const server = createServer({ keepAliveTimeout: 120_000 }, (incoming, outgoing) => {
    answer(incoming, outgoing).catch(() => outgoing.destroy())
  })
  server.on('connection', (socket) => {
    connections.add(socket)
    socket.on('error', () => socket.destroy()).once('close', () => connections.delete(socket))
  })
  server.on('upgrade', (incoming, socket, head) => {
    if (!isLive(incoming)) return void socket.destroy()
    passes(incoming).then(
      ({ ok, body, status }) => {
        if (ok && !body) engine.handleUpgrade(incoming, socket, head)
        else socket.end(`HTTP/1.1 ${status} Blocked\r\nconnection: close\r\n\r\n`)
      },
      () => socket.destroy(),
    )
  })

  const dropConnections = () => connections.forEach((socket) => socket.destroy())
  link.resetListeners.add((what) => what === 'all' && dropConnections())

  await once(server.listen(wantedPort, HOST), 'listening')
  const address = server.address()
  const port = typeof address === 'object' && address ? address.port : wantedPort
  return {
    port,
    url: `http://${HOST}:${port}`,
    async close(): Promise<void> {
      const closed = new Promise((resolve) => server.close(resolve))
      dropConnections()
      await closed
    },
    async reopen(): Promise<void> {
      if (!server.listening) await once(server.listen(port, HOST), 'listening')
    },
  }
}
