import { once } from 'node:events'
import { createServer, type IncomingMessage } from 'node:http'
import type { Socket } from 'node:net'
import type { Duplex } from 'node:stream'
import { getRequestListener } from '@hono/node-server'
import type { Hono } from 'hono'
import { codeOf, ExplainedError } from '../errors'
import type { HostEnv } from './context'
import { isFromApp } from './guard'

export type Upgrade = (request: IncomingMessage, socket: Duplex, head: Buffer) => void

export interface Site {
  app: Hono<HostEnv>
  upgrade?: Upgrade
}

export type Listener = Awaited<ReturnType<typeof listen>>

export class PortUnavailable extends ExplainedError {}

export function refuseUpgrade(socket: Duplex, status = '403 Forbidden'): void {
  socket.end(`HTTP/1.1 ${status}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`)
}

function explain(error: unknown, port: number): unknown {
  const problem = { EADDRINUSE: 'is in use by another program', EACCES: 'is not open to this user' }
  const code = codeOf(error)
  if (code !== 'EADDRINUSE' && code !== 'EACCES') return error
  return new PortUnavailable(`Port ${port} ${problem[code]}. Choose another with --port.`)
}

/** Listens on loopback for the app alone. Requests wait until `serve` has been called. */
export async function listen(wantedPort: number, appOrigin?: string) {
  let serve: (site: Site) => void = () => {}
  const site = new Promise<Site>((resolve) => (serve = resolve))
  // A connection that the host closes just as the browser reuses it would fail a request.
  const server = createServer({ keepAliveTimeout: 0 })
  const sockets = new Set<Socket>()
  try {
    await once(server.listen(wantedPort, '127.0.0.1'), 'listening')
  } catch (error) {
    throw explain(error, wantedPort)
  }
  const address = server.address()
  const port = typeof address === 'object' && address ? address.port : wantedPort
  const origin = `http://127.0.0.1:${port}`
  const answer = getRequestListener(async (request, env) => (await site).app.fetch(request, env), {
    overrideGlobalObjects: false,
  })

  server.on('connection', (socket) => {
    sockets.add(socket)
    socket.on('close', () => sockets.delete(socket))
  })
  server.on('request', (request, response) => {
    if (isFromApp(request, appOrigin ?? origin)) return void answer(request, response)
    response.writeHead(403, { 'content-type': 'text/plain' }).end('Open the address that the app printed.')
  })
  server.on('upgrade', async (request, socket, head) => {
    socket.on('error', () => socket.destroy())
    const { upgrade } = await site
    if (upgrade && isFromApp(request, appOrigin ?? origin)) upgrade(request, socket, head)
    else refuseUpgrade(socket)
  })

  return {
    port,
    origin,
    serve,
    close: () =>
      new Promise<void>((resolve) => {
        server.close(() => resolve())
        sockets.forEach((socket) => socket.destroy())
      }),
  }
}
