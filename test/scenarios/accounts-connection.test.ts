import * as v from 'valibot'
import { expect, test } from 'vitest'
import { MAX_REPLY_BYTES } from '@/core/api/errors'
import { failWith, GATE, redirect, setUp, signedIn } from './account-setup'

const HOUR_MS = 3_600_000

test.each([
  { kind: 'refuse' },
  { kind: 'status', status: 502 },
  { kind: 'status', status: 500 },
  { kind: 'status', status: 429, retryAfterSec: 1 },
  { kind: 'status', status: 401 },
  { kind: 'html' },
  { kind: 'html', status: 401 },
  { kind: 'redirect', to: 'https://sso.test/' },
])('being cut off by %j signs nobody out, and keeps downloads and unsent progress', async (fault) => {
  const { world, control, device, account, status, ask, ...user } = await signedIn()
  await user.download()
  const restore = control.fault(fault)
  world.time.skip(2 * HOUR_MS)
  await device.restart()
  await user.listen(30)
  expect(await ask()).not.toBe('ok')
  expect([account().signedOut, user.isDownloaded()]).toEqual([false, true])

  restore()
  await world.wait(30)
  expect(status()).toBe('online')
  expect(user.serverSec()).toBeCloseTo(30, 0)
})

test('a lost refresh reply is asked for again, one refresh at a time, and all requests finish', async () => {
  const { world, control, ask, calls, status } = await signedIn()
  world.time.skip(2 * HOUR_MS)
  control.fault({ kind: 'drop-reply', route: '/auth/refresh', times: 1 })
  expect(await Promise.all([ask(), ask(), ask(), ask()])).toEqual(['ok', 'ok', 'ok', 'ok'])
  expect([calls('/auth/refresh').length, status()]).toEqual([2, 'online'])
})

test('a token is refreshed ahead of its expiry, by the server’s clock, and the new one is saved', async () => {
  const { world, control, device, ask, calls } = await signedIn(
    { refreshGraceSec: 0 },
    { skewMs: -5 * HOUR_MS },
  )
  for (let round = 0; round < 3; round++) {
    world.time.skip(0.9 * HOUR_MS)
    await ask()
    await device.restart()
  }
  expect(calls('/auth/refresh')).toHaveLength(3)
  expect(control.requests.filter((request) => request.status === 401)).toEqual([])
})

test('a 401 brings one refresh, and only a refresh that stays refused signs out', async () => {
  const { control, ask, status, world } = await signedIn()
  control.expireAccessTokens()
  expect(await ask()).toBe('ok')
  control.expireAccessTokens()
  control.revokeRefreshTokens()
  expect([await ask(), status()]).toEqual([{ kind: 'unreachable', cause: 'busy' }, 'unreachable'])
  await world.wait(35)
  expect([await ask(), status()]).toEqual([{ kind: 'signed-out' }, 'signed-out'])
})

test('neither a rate limit nor a 401 that no token cures is answered with more refreshes', async () => {
  const { control, ask, calls, world } = await signedIn()
  const restore = control.fault({ kind: 'status', status: 401, route: '/api/libraries' })
  for (let round = 0; round < 5; round++) await ask()
  expect(calls('/auth/refresh')).toHaveLength(1)
  restore()

  world.time.skip(2 * HOUR_MS)
  control.fault({ kind: 'status', status: 429, retryAfterSec: 60, route: '/auth/refresh', times: 1 })
  for (let round = 0; round < 5; round++) await ask()
  expect(calls('/auth/refresh')).toHaveLength(2)
  await world.wait(60)
  expect(await ask()).toBe('ok')
})

test('offline and not reachable are told apart, and each ends by itself', async () => {
  const { world, control, device, status, ask, calls } = await signedIn()
  device.setConnection('none')
  await world.wait(1)
  expect(status()).toBe('offline')
  const restore = control.fault({ kind: 'refuse' })
  device.setConnection('cellular')
  expect([await ask(), status()]).toEqual([{ kind: 'unreachable', cause: 'refused' }, 'unreachable'])

  await world.wait(3)
  restore()
  await world.wait(5)
  expect(status()).toBe('online')
  const probesWhenBack = calls('/status').length
  await world.wait(600)
  expect(calls('/status')).toHaveLength(probesWhenBack)
})

test('a server that answers is online even while the device reports no connection', async () => {
  const { device, ask, status } = await signedIn()
  device.ports.device.connection.set('none')
  expect([await ask(), status()]).toEqual(['ok', 'online'])
})

test('a start waits for neither the keychain nor the server, and a locked keychain signs nobody out', async () => {
  let read = (_key: string): Promise<string | null> => new Promise(() => {})
  const saved = new Map()
  const secrets = { get: (key) => read(key), set: async (key, value) => void saved.set(key, value) }
  const { device, world, status } = await signedIn({}, { ports: { secrets } })
  await device.restart()
  read = () => Promise.reject(new Error('locked'))
  await device.restart()
  await world.wait(10)
  expect(status()).toBe('unreachable')
  read = async (key) => saved.get(key)
  await world.wait(5)
  expect(status()).toBe('online')
})

test('without a keychain a restart signs out and keeps the downloads', async () => {
  const { device, world, account, download, isDownloaded } = await signedIn()
  await download()
  device.disk.secrets.clear()
  await device.restart()
  await world.wait(1)
  expect([account().signedOutBy, isDownloaded()]).toEqual(['keychain', true])
})

test('a start does not fetch the whole user, and a refresh brings version and time zone along', async () => {
  const { device, world, control, calls, account, ask } = await signedIn()
  await device.restart()
  await world.wait(5)
  expect([...calls('/api/authorize'), ...calls('/api/me')]).toEqual([])
  control.configure({ timeZone: 'Asia/Tokyo', version: '2.37.0' })
  world.time.skip(2 * HOUR_MS)
  await ask()
  expect(account()).toMatchObject({ timeZone: 'Asia/Tokyo', serverVersion: '2.37.0' })
})

test.each([HOUR_MS, -HOUR_MS + 300])(
  'a clock %i ms wrong is corrected, never past the truth, also offline',
  async (skewMs) => {
    const { device, world, connection } = await signedIn({}, { skewMs })
    device.setConnection('none')
    await device.restart()
    const errorMs = connection().serverNowMs() - world.time.nowMs()
    expect(errorMs).toBeLessThanOrEqual(0)
    expect(errorMs).toBeGreaterThan(-1000)
  },
)

test('a slow, steady reply arrives, and a silent one times out', async () => {
  const { world, link, connection, run, ask } = await signedIn()
  const dripping = (parts: string[], gapMs: number) => () =>
    new Response(
      new ReadableStream({
        async pull(stream) {
          await new Promise<void>((resolve) => world.time.setTimer(gapMs, resolve))
          if (parts.length > 0) stream.enqueue(new TextEncoder().encode(parts.shift()))
          else stream.close()
        },
      }),
    )
  link.intercept = dripping(['[1', ',2', ']'], 6_000)
  const reply = connection().request({ path: '/api/slow', schema: v.array(v.number()) })
  await world.wait(24)
  expect(await run(reply)).toEqual([1, 2])
  link.intercept = dripping(['[]'], 11_000)
  expect(await ask()).toEqual({ kind: 'unreachable', cause: 'timed-out' })
})

test('a reply beyond the limit is refused, whether or not it announces its size', async () => {
  const { link, ask } = await signedIn()
  link.intercept = () => new Response('[]', { headers: { 'content-length': String(MAX_REPLY_BYTES + 1) } })
  expect(await ask()).toEqual({ kind: 'too-large' })
  const chunk = new Uint8Array(4_000_000)
  link.intercept = () => new Response(new ReadableStream({ pull: (stream) => stream.enqueue(chunk) }))
  expect(await ask()).toEqual({ kind: 'too-large' })
})

test('a write whose reply is lost is not repeated', async () => {
  const { control, ask, calls } = await signedIn()
  control.fault({ kind: 'drop-reply', route: '/play', times: 1 })
  expect(await ask({ method: 'POST', path: '/api/items/b1/play', body: {} })).toMatchObject({
    kind: 'unreachable',
  })
  expect(calls('/api/items/b1/play')).toHaveLength(1)
})

test('a proxy’s 404 does not pass for a deleted item', async () => {
  const { link, ask } = await signedIn()
  expect(await ask({ path: '/api/items/gone' })).toMatchObject({ kind: 'status', status: 404 })
  for (const page of ['<html>nginx</html>', '404 page not found\n']) {
    link.intercept = () => new Response(page, { status: 404 })
    expect(await ask()).toEqual({ kind: 'bad-reply', cause: 'web-page' })
  }
})

test('a saved server that moves to https is followed there, and one that redirects elsewhere is not', async () => {
  const { signIn, link, ask, world, account, sent, status } = await setUp()
  await signIn({ address: 'http://books.test', allowHttp: true })
  link.intercept = (url) =>
    url.protocol === 'http:' ? redirect(`https://books.test${url.pathname}`) : undefined
  await ask()
  await world.wait(2)
  expect([account().baseUrl, status()]).toEqual(['https://books.test', 'online'])

  link.intercept = (url) => redirect(`https://other.test${url.pathname}`)
  await ask()
  await world.wait(10)
  expect([status(), sent.some(({ url }) => url.host === 'other.test')]).toEqual(['unreachable', false])
})

test('a proxy that requires a header rejects nothing: sign-in, covers, audio, download, refresh, socket', async () => {
  const { signIn, control, device, world, sent, connection, ...user } = await setUp({}, { live: true })
  control.fault({ kind: 'require-header', ...GATE })
  await signIn({ headers: [GATE] })
  await device.restart()
  expect(connection().media('/api/items/b1/cover').headers['x-gate']).toBe(GATE.value)
  await user.listen(5)
  device.core.player.seek(900)
  control.expireAccessTokens()
  await user.listen(5)
  await user.download()
  expect([user.isDownloaded(), world.sockets.count() > 0]).toEqual([true, true])
  await user.run(user.accounts().signOut(user.id()))

  const paths = sent.map(({ url }) => url.pathname).join()
  for (const part of ['/login', '/file/', '/download', '/auth/refresh', '/socket.io', '/logout'])
    expect(paths).toContain(part)
  expect(sent.filter(({ headers }) => headers['x-gate'] !== GATE.value)).toEqual([])
})

test('no token, password or header value is found in storage, the cache, the log or diagnostics', async () => {
  const password = 'correct-horse'
  const { signIn, control, device, link, sent, accounts, ask, ...user } = await setUp(
    { users: [{ username: 'ann', password }] },
    { live: true },
  )
  await signIn({ username: 'ann', password, headers: [GATE] })
  await user.listen(20)
  control.setProgress('b1', { currentTime: 300, user: 'ann' })
  control.expireAccessTokens()
  await user.download()
  link.intercept = (url, request) => failWith(`${url} ${JSON.stringify([...request.headers])}`)
  await ask()
  await user.listen(20)
  await device.core.storage.flush()

  const tokens = sent.flatMap(({ headers }) => [headers.authorization?.slice(7), headers['x-refresh-token']])
  const secrets = [...new Set(tokens.filter(Boolean)), password, GATE.value]
  const everything = JSON.stringify([...device.disk.rows, ...device.disk.cache, accounts().diagnostics()])
  expect(secrets.length).toBeGreaterThan(4)
  expect(accounts().diagnostics()).toContain('[hidden]')
  for (const secret of secrets) expect(everything).not.toContain(secret)
  expect(everything).not.toMatch(/eyJ[\w-]+\./)
})
