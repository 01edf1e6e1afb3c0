import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { io } from 'socket.io-client'
import { expect, it, onTestFinished } from 'vitest'
import { DEMO_ACCOUNT, startStandIn } from '..'

async function start(options = {}) {
  const server = await startStandIn(options)
  onTestFinished(server.close)
  return server
}

function connect(url, options = {}) {
  const socket = io(url, { forceNew: true, reconnection: false, ...options })
  onTestFinished(() => void socket.close())
  return { socket, next: (event) => new Promise((resolve) => socket.once(event, resolve)) }
}

it('keeps answering on a second port while the first is closed', async () => {
  const server = await start()
  const second = await server.listen()
  await server.stop()
  await expect(fetch(`${server.url}/ping`)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } })
  expect((await fetch(`${second.url}/ping`)).status).toBe(200)
  await server.resume()
  expect((await fetch(`${server.url}/ping`)).status).toBe(200)
})

it('drops sockets on a restart, and takes new ones', async () => {
  const server = await start()
  const first = connect(server.url)
  await first.next('connect')
  const dropped = first.next('disconnect')
  server.restart()
  await dropped
  const { socket, next } = connect(server.url)
  socket.emit('auth', server.control.accessToken())
  await next('init')
  server.control.editBook('Low Water', { title: 'High Water' })
  expect(await next('item_updated')).toMatchObject({ media: { metadata: { title: 'High Water' } } })
})

it.each(['websocket', 'polling'])(
  'holds %s sockets to the same faults as other requests',
  async (transport) => {
    const server = await start()
    server.control.fault({ kind: 'require-header', name: 'x-gate', value: 'open' })
    const transports = [transport]
    await connect(server.url, { transports }).next('connect_error')
    const allowed = { transports, extraHeaders: { 'x-gate': 'open' } }
    const open = connect(server.url, allowed)
    await open.next('connect')
    const dropped = open.next('disconnect')
    server.control.fault({ kind: 'block-sockets' })
    await dropped
    expect(await connect(server.url, allowed).next('connect_error')).toBeInstanceOf(Error)
  },
)

it('keeps progress in a state file, and no token', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'stand-in-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const options = { library: 'demo', stateFile: join(folder, 'demo', 'state.json') }
  const first = await start(options)
  const headers = { 'content-type': 'application/json', 'x-return-tokens': 'true' }
  const login = await fetch(`${first.url}/login`, {
    method: 'POST',
    headers,
    body: JSON.stringify(DEMO_ACCOUNT),
  })
  const { accessToken, refreshToken } = (await login.json()).user
  const path = `/api/me/progress/${first.control.itemId('Contour Lines')}?token=${accessToken}`
  await fetch(first.url + path, { method: 'PATCH', headers, body: '{"currentTime":77}' })
  await first.close()
  expect(readFileSync(options.stateFile, 'utf8')).not.toContain(refreshToken)
  expect((await start(options)).control.progress('Contour Lines').currentTime).toBe(77)
})
