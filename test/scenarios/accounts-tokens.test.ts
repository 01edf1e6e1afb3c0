import { expect, test } from 'vitest'
import { ADDRESS } from '../fakes/world'
import { failWith, setUp } from './account-setup'

const HOME = 'http://home.test:13378'
const AWAY = 'http://away.test:13378'

async function signedIn(serverOptions = {}) {
  const context = await setUp(serverOptions)
  await context.signIn()
  const { refreshToken } = JSON.parse(context.device.disk.secrets.get(`tokens.${context.id()}`))
  const reuse = { method: 'POST', headers: { 'x-refresh-token': refreshToken } }
  const isRevoked = async () =>
    (await context.world.server.fetch(`${ADDRESS}/auth/refresh`, reuse)).status === 401
  return { ...context, isRevoked, signOut: () => context.run(context.accounts().signOut(context.id())) }
}

test('a server without a grace period that is slow to answer a refresh signs nobody out', async () => {
  const { world, device, link, ask, status, calls } = await signedIn({ version: '2.34.0' })
  // As when its disks have to spin up.
  link.intercept = async (url, request) => {
    const reply = await world.server.fetch(request)
    if (url.pathname === '/auth/refresh') await new Promise((done) => device.clock.setTimer(25_000, done))
    return reply
  }
  world.time.skip(2 * 3_600_000)
  expect(await ask()).toEqual({ kind: 'unreachable', cause: 'timed-out' })
  await world.wait(30)
  expect([status(), await ask(), calls('/auth/refresh').length]).toEqual(['online', 'ok', 1])
})

test('a server whose clock is behind its proxy’s is not asked for a new token with every request', async () => {
  const { world, link, ask, calls } = await signedIn()
  link.intercept = async (_url, request) => {
    const reply = await world.server.fetch(request)
    const headers = new Headers(reply.headers)
    headers.set('date', new Date(world.time.nowMs() + 2 * 3_600_000).toUTCString())
    return new Response(reply.body, { status: reply.status, headers })
  }
  for (let count = 0; count < 10; count++) expect(await ask()).toBe('ok')
  expect(calls('/auth/refresh')).toHaveLength(1)
})

test('another Audiobookshelf server at one of two http addresses signs nobody out', async () => {
  const { world, signIn, edit, ask, device, status } = await setUp()
  world.addAddress(HOME)
  world.addAddress(AWAY)
  await signIn({ address: HOME, allowHttp: true })
  await edit({ address: HOME, secondAddress: AWAY, allowHttp: true })
  world.addServer(HOME, { seed: 2 })
  device.setConnection('cellular')
  await ask()
  await world.wait(5)
  expect([status(), await ask()]).toEqual(['online', 'ok'])
})

test('with two addresses, a sign-in that the server has ended still signs out', async () => {
  const { world, signIn, edit, ask, control, status } = await setUp()
  world.addAddress(HOME)
  world.addAddress(AWAY)
  await signIn({ address: HOME, allowHttp: true })
  await edit({ address: HOME, secondAddress: AWAY, allowHttp: true })
  control.revokeRefreshTokens()
  control.expireAccessTokens()
  await ask()
  await world.wait(35)
  expect([await ask(), status()]).toEqual([{ kind: 'signed-out' }, 'signed-out'])
})

test.each([
  ['the network returns', ({ device }) => device.setConnection('unmetered')],
  [
    'the app starts again',
    async ({ device }) => {
      device.kill()
      device.setConnection('unmetered')
      await device.restart()
    },
  ],
])('a sign-out made offline revokes the refresh token when %s', async (_moment, comeBack) => {
  const context = await signedIn()
  const { world, device, status, isRevoked, signOut } = context
  device.setConnection('none')
  expect(await signOut()).toEqual({ revoked: false })
  await comeBack(context)
  await world.wait(1)
  expect([await isRevoked(), status(), device.disk.secrets.size]).toEqual([true, 'signed-out', 0])
})

test('a late sign-out waits for the server itself, asks seldom, and spares the next sign-in', async () => {
  const { world, link, sent, signOut, signIn, isRevoked, ask, control } = await signedIn()
  link.intercept = () => failWith('ECONNREFUSED')
  await signOut()
  link.intercept = () => new Response('<html>Hotel Wi-Fi</html>')
  sent.length = 0
  await world.wait(600)
  expect(sent.filter(({ headers }) => headers['x-refresh-token'])).toEqual([])
  expect(sent.length).toBeLessThan(10)

  link.intercept = () => {}
  await signIn()
  control.expireAccessTokens()
  expect([await isRevoked(), await ask()]).toEqual([true, 'ok'])
})

test('deleting a server that could not be told of a sign-out leaves no secret', async () => {
  const { world, device, accounts, id, run, signOut } = await signedIn()
  device.setConnection('none')
  await signOut()
  await run(accounts().remove(id()))
  await world.wait(1)
  expect(device.disk.secrets.size).toBe(0)
})
