import { expect, test } from 'vitest'
import { signedIn } from './account-setup'

const HOUR_MS = 3_600_000
const RATE_LIMIT = { max: 40, windowSec: 600 }

/** While locked, the refresh route answers as the real one does when it cannot write its database. */
async function withLockedDatabase() {
  const context = await signedIn({ rateLimit: RATE_LIMIT })
  context.link.intercept = (url) =>
    url.pathname === '/auth/refresh'
      ? Response.json({ error: 'Invalid refresh token' }, { status: 401 })
      : undefined
  return {
    ...context,
    unlock: () => void (context.link.intercept = () => {}),
    refreshes: () => context.sent.filter(({ url }) => url.pathname === '/auth/refresh').length,
  }
}

test.each([
  ['has run out', ({ world }) => world.time.skip(2 * HOUR_MS)],
  ['is refused', ({ control }) => control.expireAccessTokens()],
])('a database locked for 12 s when the token %s signs nobody out', async (_name, endToken) => {
  const context = await withLockedDatabase()
  const statuses = new Set<string>()
  context.connection().status.listen((status) => statuses.add(status))
  endToken(context)
  await context.ask()
  await context.world.wait(12)
  context.unlock()
  await context.world.wait(5)
  expect([...statuses]).toEqual(['unreachable', 'online'])
  expect(await context.ask()).toBe('ok')
})

test('a token that is only ageing goes on working while its refresh is refused', async () => {
  const { world, ask, status } = await withLockedDatabase()
  world.time.skip(0.9 * HOUR_MS)
  expect([await ask(), await ask(), status()]).toEqual(['ok', 'ok', 'online'])
})

test('a lasting refusal asks for a sign-in, leaves most of the rate limit, and mends itself after a restart', async () => {
  const { world, device, ask, status, unlock, refreshes, sent, ...user } = await withLockedDatabase()
  await user.download()
  world.time.skip(2 * HOUR_MS)
  await user.listen(60)
  expect([status(), user.account().signedOutBy]).toEqual(['signed-out', 'server'])
  const whenSignedOut = sent.length
  for (let round = 0; round < 54; round++) await ask().then(() => world.wait(10))
  expect(refreshes()).toBeLessThan(RATE_LIMIT.max / 3)
  expect(sent.slice(whenSignedOut).filter(({ headers }) => headers.authorization)).toEqual([])

  unlock()
  await device.restart()
  await world.wait(15)
  expect([status(), Math.round(user.serverSec())]).toEqual(['online', 60])
})

test('a refresh token that has expired is given up at once', async () => {
  const { world, device, ask, calls } = await signedIn({ refreshTokenSec: 7_000 })
  world.time.skip(2 * HOUR_MS)
  expect(await ask()).toEqual({ kind: 'signed-out' })
  await world.wait(600)
  expect([calls('/auth/refresh').length, device.disk.secrets.size]).toEqual([1, 0])
})

test('a new sign-in is not held up by the refusals of the old one', async () => {
  const { world, control, ask, signIn, id, unlock } = await withLockedDatabase()
  world.time.skip(2 * HOUR_MS)
  await ask()
  await world.wait(20)
  unlock()
  await signIn({ accountId: id() })
  control.expireAccessTokens()
  expect(await ask()).toBe('ok')
})
