import { once } from 'node:events'
import { gzipSync } from 'node:zlib'
import { io } from 'socket.io-client'
import { expect, onTestFinished, test } from 'vitest'
import { BLOCK_BYTES } from '../../desktop/relay/audio-cache'
import { connected, openWindow, plainServer, testHost } from './support'

const bytesOf = async (response: Promise<Response>) => Buffer.from(await (await response).arrayBuffer())

test('a reply reaches the window as the server sent it, and a redirect is not followed', async () => {
  const seen = []
  const server = await plainServer((request, response) => {
    seen.push({ url: request.url, port: request.socket.remotePort, ...request.headers })
    const headers = { location: '/elsewhere', etag: 'W/"7"', date: 'then', 'content-encoding': 'gzip' }
    response.writeHead(302, { ...headers, 'set-cookie': ['a=1', 'b=2'] }).end(gzipSync('moved'))
  })
  const window = await openWindow((await testHost()).url)
  await window.route(`${server}/books`, { Authorization: 'Bearer route', 'X-Gate': 'open' })
  const { reply, text } = await window.api('/login?a=%2F')
  await window.api('/next', { headers: { authorization: 'Bearer own', cookie: 'a=1' } })

  expect(text).toBe('moved')
  expect(reply).toMatchObject({ status: 302, cookies: ['a=1', 'b=2'] })
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    location: '/elsewhere',
    etag: 'W/"7"',
    date: 'then',
  })
  expect(seen).toMatchObject([
    { url: '/books/login?a=%2F', authorization: 'Bearer route', 'x-gate': 'open' },
    { url: '/books/next', authorization: 'Bearer own', cookie: 'a=1', port: seen[0].port },
  ])
  expect(seen[0]).not.toHaveProperty('cookie')
})

test('a failure names its cause', async () => {
  const { server, window } = await connected()
  await server.stop()
  expect(await window.api('/status')).toMatchObject({
    reply: null,
    text: expect.stringContaining('ECONNREFUSED'),
  })
})

test('any range of audio is right, whatever mix of disk and server it comes from', async () => {
  const { window, trackPath, bytes } = await connected()
  const whole = bytes()
  const ranges = [
    [BLOCK_BYTES - 5, 3 * BLOCK_BYTES + 9],
    [BLOCK_BYTES + 1, 5 * BLOCK_BYTES],
    [0, 0],
    [7, whole.length - 1],
  ]
  for (const [start, end] of [...ranges, ...ranges]) {
    const part = await bytesOf(window.audio(trackPath(), `bytes=${start}-${end}`))
    expect(part.equals(whole.subarray(start, end + 1))).toBe(true)
  }
})

test('audio and covers seen before need no server, until their account is deleted', async () => {
  const { server, window, trackPath, bytes } = await connected()
  const coverPath = '/api/items/tide/cover?width=400&ts=1'
  const cover = await bytesOf(window.cover(coverPath))
  await bytesOf(window.audio(trackPath()))
  await server.stop()
  expect((await bytesOf(window.audio(trackPath()))).equals(bytes())).toBe(true)
  expect(cover.length).toBeGreaterThan(100)
  expect((await window.cover(coverPath)).redirected).toBe(false)
  expect(await bytesOf(window.cover(coverPath))).toEqual(cover)

  await fetch(`${window.origin}${window.root}/cache?key=home%2F`, { method: 'DELETE' })
  expect((await window.cover(coverPath)).ok).toBe(false)
  expect((await window.audio(trackPath())).ok).toBe(false)
})

test('cached audio is never spliced onto a file that has changed in place', async () => {
  let edition = 'a'
  const size = 3 * BLOCK_BYTES
  const server = await plainServer(({ headers }, response) => {
    const [start, end] = headers.range!.match(/\d+/g)!.map(Number)
    response.writeHead(206, { etag: edition, 'content-range': `bytes ${start}-${end}/${size}` })
    response.end(edition.repeat(end - start + 1))
  })
  const window = await openWindow((await testHost()).url)
  await window.route(server)
  const read = (start: number, end: number) =>
    bytesOf(window.audio('/api/items/a/file/1', `bytes=${start}-${end}`))
  await read(0, BLOCK_BYTES - 1)
  edition = 'b'
  await expect(read(1, size - 1)).rejects.toThrow()
  expect(new Set(String(await read(1, size - 1)))).toEqual(new Set('b'))
})

test('the window can ask why audio did not come', async () => {
  const { control, window, trackPath } = await connected()
  control.expireAccessTokens()
  const { url } = await window.audio(trackPath())
  expect(await window.call('takeMediaFailure', { uri: url })).toBe('HTTP 401')
  expect(await window.call('takeMediaFailure', { uri: url })).toBeNull()
})

test('a segment that is still being made is waited for, and one of an ended stream is not', async () => {
  const { window } = await connected(undefined, { hlsMisses: 2 })
  const body = JSON.stringify({ forceTranscode: true })
  const headers = { 'content-type': 'application/json' }
  const { id } = JSON.parse(
    (await window.api('/api/items/tide/play', { method: 'POST', headers, body })).text,
  )
  expect((await window.audio(`/hls/${id}/output-0.ts`)).ok).toBe(true)
  expect(await (await window.audio('/hls/ended/output-0.ts')).text()).toBe('HTTP 404')
})

test('the server’s socket opens through the host with the route’s headers', async () => {
  const { server, control, window } = await connected()
  control.fault({ kind: 'require-header', name: 'x-gate', value: 'open' })
  await window.route(server.url, { 'x-gate': 'open' })
  const socket = io(window.origin, {
    path: `${window.root}/socket/home/socket.io`,
    transports: ['websocket'],
  })
  onTestFinished(() => void socket.close())
  socket.emit('auth', control.accessToken())
  expect((await once(socket, 'init'))[0]).toMatchObject({ username: 'listener' })
})

test('a write still arrives when its window has gone', async () => {
  let finish = () => {}
  let wasCut = false
  const server = await plainServer((request, response) => {
    if (request.method === 'GET') return void response.end()
    response.on('close', () => (wasCut = !response.writableEnded))
    finish = () => void response.end()
    dropped.abort()
  })
  const window = await openWindow((await testHost()).url)
  await window.route(server)
  const dropped = new AbortController()
  const body = JSON.stringify({ routeId: 'home', path: '/save', method: 'POST', headers: {} })
  const sent = fetch(`${window.welcome.lanes.api}${window.root}/api`, {
    method: 'POST',
    body,
    signal: dropped.signal,
  })
  await expect(sent).rejects.toThrow()
  await window.api('/status')
  expect(wasCut).toBe(false)
  finish()
})
