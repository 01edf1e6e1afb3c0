import { expect, test } from 'vitest'
import { ADDRESS } from '../fakes/world'
import { setUp, signedIn } from './account-setup'

const AWAY = 'https://away.test'
const BASIC = { status: 401, headers: { 'www-authenticate': 'Basic realm="Private"' } }

test.each(['2.26.0', '2.36.0'])(
  'a new book syncs with %s behind a proxy that replaces its errors with pages',
  async (version) => {
    const { world, link, signIn, listen, serverSec, status, ask } = await setUp({ version })
    link.intercept = async (_url, request) => {
      const reply = await world.server.fetch(request)
      return reply.status === 404 ? new Response('<html>Sorry</html>', { status: 404 }) : reply
    }
    await signIn()
    await listen(30)
    expect([Math.round(serverSec()), status()]).toEqual([30, 'online'])
    expect(await ask({ path: '/api/items/gone' })).toMatchObject({ kind: 'status', status: 404 })
  },
)

test('a proxy’s 404 just before the server is back does not pass for a deleted item', async () => {
  const { control, ask } = await signedIn()
  control.fault({ kind: 'html', status: 404, route: '/api/items/b1', times: 1 })
  expect(await ask({ path: '/api/items/b1' })).toBe('ok')
})

test.each([
  [403, 'Forbidden'],
  [403, ''],
  [404, ''],
  [200, ''],
])('a proxy that answers everything with %i "%s" is an outage, and nothing is lost', async (code, text) => {
  const { world, device, link, control, status, id, ...user } = await signedIn()
  await user.download()
  link.intercept = () => new Response(text, { status: code })
  device.core.bookmarks.add(device.ref('b1'), 450, 'Storm')
  await user.listen(30)
  expect([status(), device.core.sync.state(id()).get().refused]).toEqual(['unreachable', 0])
  link.intercept = () => {}
  await world.wait(5)
  expect([Math.round(user.serverSec()), control.bookmarks().length]).toEqual([30, 1])
})

test('an address whose proxy refuses this network gives way to the second', async () => {
  const { world, edit, link, ask } = await signedIn()
  world.addAddress(AWAY)
  await edit({ secondAddress: AWAY })
  await ask()
  link.intercept = (url) => (url.origin === ADDRESS ? new Response('Forbidden', { status: 403 }) : undefined)
  expect(await ask()).toBe('ok')
})

test('a proxy that asks for HTTP Basic is named, when adding a server and later, and signs nobody out', async () => {
  const { link, ask, signIn, status, world, connection, run } = await signedIn()
  const failure = { kind: 'bad-reply', cause: 'basic-auth' }
  link.intercept = () => new Response('401 Unauthorized\n', BASIC)
  expect((await signIn()).problem).toEqual({ kind: 'request-failed', failure })
  expect([await ask(), status()]).toEqual([failure, 'unreachable'])
  expect(
    await run(
      connection()
        .ready()
        .catch((error) => error.failure),
    ),
  ).toEqual(failure)
  link.intercept = () => {}
  await world.wait(4)
  expect(status()).toBe('online')
})
