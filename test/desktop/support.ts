import { once } from 'node:events'
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { createServer, request, type RequestListener } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { expect, onTestFinished, vi } from 'vitest'
import { WebSocket } from 'ws'
import { startStandIn, type StartOptions } from '../../demo-server'
import { exportedPages, type HostOptions, startHost } from '../../desktop'

export const eventually = <Result>(check: () => Result) =>
  vi.waitFor(check, { timeout: 20_000, interval: 10 })

export async function tempDir() {
  const folder = await mkdtemp(join(tmpdir(), 'audiobook-client-'))
  onTestFinished(() => rm(folder, { recursive: true, force: true, maxRetries: 5 }))
  return folder
}

export async function testHost(options: Partial<HostOptions> = {}) {
  const dataDir = options.dataDir ?? (await tempDir())
  const webDir = join(dataDir, 'web')
  await mkdir(webDir, { recursive: true })
  await writeFile(join(webDir, 'index.html'), 'the app')
  const host = await startHost({
    port: 0,
    pages: exportedPages(webDir),
    openKeychain: async () => null,
    openSignIn: async () => {},
    ...options,
    dataDir,
  })
  onTestFinished(host.close)
  return { ...host, dataDir, webDir }
}

/** A request exactly as written, which `fetch` would tidy up or refuse. */
export async function rawRequest(
  origin: string,
  path: string,
  { method = 'GET', headers = {}, body = '' } = {},
) {
  const { hostname, port } = new URL(origin)
  const [reply] = await once(
    request({ hostname, port, path, method, headers, agent: false }).end(body),
    'response',
  )
  return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) }
}

/** What the page does, without a browser. */
export async function openWindow(url: string, sessionId?: string) {
  const { origin, hash, host } = new URL(url)
  const root = `/host/${hash.replace('#key=', '')}`
  const socket = new WebSocket(`ws://${host}${root}/window${sessionId ? `?session=${sessionId}` : ''}`, {
    origin,
  })
  onTestFinished(() => socket.terminate())
  const messages = []
  socket.on('message', (data) => messages.push(JSON.parse(String(data))))
  await once(socket, 'open')
  const heard = (matches) =>
    eventually(() => {
      expect(messages.some(matches)).toBe(true)
      return messages.find(matches)
    })
  const welcome = sessionId ? null : (await heard(({ type }) => type === 'welcome')).welcome
  let lastId = 0

  async function call(name: string, input: unknown = null) {
    const id = ++lastId
    socket.send(JSON.stringify({ id, name, input }))
    const answer = await heard((message) => message.id === id)
    if (answer.type === 'refused') throw new Error(answer.message)
    return answer.result
  }

  return {
    origin,
    root,
    socket,
    welcome,
    heard,
    call,
    route: (baseUrl: string, headers = {}) =>
      call('setRoute', { routeId: 'home', route: { baseUrl, headers } }),
    async api(path: string, rest = {}) {
      const body = JSON.stringify({ routeId: 'home', path, method: 'GET', headers: {}, ...rest })
      const response = await fetch(`${welcome.lanes.api}${root}/api`, { method: 'POST', body })
      const reply = JSON.parse(decodeURIComponent(response.headers.get('x-reply') ?? 'null'))
      return { response, reply, text: await response.text() }
    },
    audio: (path: string, range = 'bytes=0-') =>
      fetch(`${welcome.lanes.audio}${root}/audio/home${path}`, { headers: { range } }),
    cover: (path: string) => fetch(`${origin}${root}/cover/home${path}`),
    async close() {
      socket.close(1001)
      await once(socket, 'close')
    },
  }
}

export async function plainServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => void server.close().closeAllConnections())
  return `http://127.0.0.1:${server.address().port}`
}

/** A host, its window, and a route to a stand-in that has the book "tide". */
export async function connected(
  files = [{ durationSec: 60, kbps: 128 }],
  options: StartOptions = {},
  hostOptions = {},
) {
  const server = await startStandIn({
    library: { books: [{ id: 'tide', title: 'Tide', files }] },
    ...options,
  })
  onTestFinished(server.close)
  const host = await testHost(hostOptions)
  const window = await openWindow(host.url)
  const { control } = server
  await window.route(server.url, { authorization: `Bearer ${control.accessToken()}` })
  const trackPath = (index = 0) => control.item('tide').media.tracks[index].contentUrl
  const bytes = (index = 0) => Buffer.from(control.fileBytes('tide', index))
  return { server, control, host, window, trackPath, bytes }
}
