import { expect, test } from 'vitest'
import { ACCOUNTS } from '../../demo-server/options'
import { createFakeSignInBrowser } from '../fakes/network'
import { ADDRESS } from '../fakes/world'
import { failWith, GATE, redirect, setUp } from './account-setup'

const failed = (problem) => ({ outcome: 'failed', problem })
const unreachable = (cause) => failed({ kind: 'request-failed', failure: { kind: 'unreachable', cause } })

test('Acceptance 1, First connection: the libraries appear and one server is saved and active', async () => {
  const { signIn, device, accounts, id } = await setUp()
  await signIn({ address: ' Books.TEST/ ', username: ' Listener ' })
  expect(device.core.libraries.list.get().map((library) => library.name)).toEqual(['Audiobooks', 'Podcasts'])
  await device.restart()
  expect(accounts().rows.all()).toMatchObject([
    { id: id(), baseUrl: ADDRESS, label: 'books.test', username: 'listener' },
  ])
})

test('Acceptance 2, Wrong password: it is named and nothing is saved', async () => {
  const { signIn, device, accounts } = await setUp()
  const rowsBefore = new Map(device.disk.rows)
  expect(await signIn({ password: 'wrong' })).toEqual(failed({ kind: 'wrong-password' }))
  expect(accounts().rows.all()).toEqual([])
  expect(device.disk.rows).toEqual(rowsBefore)
  expect([device.disk.secrets.size, device.ports.network.routes.size]).toEqual([0, 0])
})

test.each([
  ['ENOTFOUND', 'name-not-found'],
  ['ECONNREFUSED', 'refused'],
  ['UNABLE_TO_VERIFY_LEAF_SIGNATURE', 'certificate'],
])('%s is reported as %s', async (code, cause) => {
  const { signIn, link } = await setUp()
  link.intercept = () => failWith(code)
  expect(await signIn({ address: 'books.test' })).toEqual(unreachable(cause))
})

test('the check gives up after 10 s, with or without a scheme', async () => {
  const { accounts, control, world } = await setUp()
  control.fault({ kind: 'hang' })
  const results = []
  for (const address of [ADDRESS, 'books.test'])
    void accounts()
      .inspect({ address })
      .then((result) => results.push(result))
  await world.wait(9.9)
  expect(results).toEqual([])
  await world.wait(0.1)
  expect(results).toEqual([unreachable('timed-out'), unreachable('timed-out')])
})

test.each([
  [{ kind: 'html' }, { kind: 'not-a-server', cause: 'sign-in-page' }],
  [
    { kind: 'require-header', ...GATE },
    { kind: 'not-a-server', cause: 'sign-in-page' },
  ],
  [
    { kind: 'redirect', to: 'https://sso.test/?rd=/status' },
    { kind: 'not-a-server', cause: 'sign-in-page' },
  ],
  [
    { kind: 'redirect', to: 'http://books.test/status' },
    { kind: 'not-a-server', cause: 'redirect-to-http' },
  ],
  [
    { kind: 'redirect', to: '/status' },
    { kind: 'not-a-server', cause: 'other' },
  ],
  [
    { kind: 'status', status: 404 },
    { kind: 'not-a-server', cause: 'other' },
  ],
  [{ kind: 'html', status: 401, route: '/login' }, { failure: { kind: 'bad-reply', cause: 'web-page' } }],
  [
    { kind: 'status', status: 429, retryAfterSec: 90, route: '/login' },
    { failure: { status: 429, retryAfterSec: 90 } },
  ],
])('a proxy answering %j is not taken for the server', async (fault, problem) => {
  const { signIn, control } = await setUp()
  control.fault(fault)
  expect(await signIn()).toMatchObject(failed(problem))
})

test.each([
  [{ version: '2.25.1' }, { kind: 'too-old', version: '2.25.1' }],
  [{ initialised: false }, { kind: 'not-set-up' }],
])('a server with %j gets no password', async (options, problem) => {
  const { signIn, calls } = await setUp(options)
  expect(await signIn()).toEqual(failed(problem))
  expect(calls('/login')).toEqual([])
})

test('a link to a page of the web client signs in under the sub-path', async () => {
  const { signIn, account } = await setUp()
  await signIn({ address: `${ADDRESS}/audiobookshelf/library/abc/bookshelf?sort=title` })
  expect(account().baseUrl).toBe(`${ADDRESS}/audiobookshelf`)
})

test('a server that answers only over http gets no secret before the warning', async () => {
  const { signIn, link, sent, account } = await setUp()
  link.intercept = (url) => (url.protocol === 'https:' ? failWith('ERR_SSL_WRONG_VERSION_NUMBER') : undefined)
  const request = { address: 'books.test', headers: [GATE] }
  expect(await signIn(request)).toEqual(failed({ kind: 'plain-http', address: 'http://books.test' }))
  expect(JSON.stringify(sent.filter(({ url }) => url.protocol === 'http:'))).not.toMatch(/sesame|password/)
  await signIn({ ...request, allowHttp: true })
  expect(account().baseUrl).toBe('http://books.test')
})

test('an untrusted certificate never leads to plain http', async () => {
  const { signIn, link } = await setUp()
  link.intercept = (url) => (url.protocol === 'https:' ? failWith('DEPTH_ZERO_SELF_SIGNED_CERT') : undefined)
  expect(await signIn({ address: 'books.test', allowHttp: true })).toEqual(unreachable('certificate'))
})

test('a redirect to https is followed and saved', async () => {
  const { signIn, link, account } = await setUp()
  link.intercept = (url) => (url.protocol === 'http:' ? redirect(ADDRESS + url.pathname) : undefined)
  await signIn({ address: 'http://books.test', allowHttp: true })
  expect(account().baseUrl).toBe(ADDRESS)
})

test('nothing follows a redirect to another host until the listener enters it', async () => {
  const { signIn, link, sent } = await setUp()
  link.intercept = (url) => redirect(`https://other.test${url.pathname}`)
  expect(await signIn({ headers: [GATE] })).toEqual(failed({ kind: 'moved', address: 'https://other.test' }))
  expect(sent.map(({ url }) => url.host)).toEqual(['books.test'])
})

test('an API key signs in, lasts, and opens no socket', async () => {
  const { signIn, control, world, ask, account, calls } = await setUp({}, { live: true })
  expect(await signIn({ method: 'api-key', apiKey: 'nonsense' })).toEqual(failed({ kind: 'wrong-api-key' }))
  await signIn({ method: 'api-key', apiKey: ` Bearer ${control.createApiKey({})}\n` })
  world.time.skip(48 * 3_600_000)
  expect([await ask(), account().username]).toEqual(['ok', 'listener'])
  expect([...calls('/auth/refresh'), ...calls('/socket.io/')]).toEqual([])
})

test('a keychain that refuses leaves no half-saved server', async () => {
  const refuse = () => Promise.reject(new Error('locked'))
  const { signIn, accounts } = await setUp(
    {},
    { ports: { secrets: { get: refuse, set: refuse, remove: refuse } } },
  )
  expect(await signIn()).toEqual(failed({ kind: 'not-saved' }))
  expect(accounts().rows.all()).toEqual([])
})

async function setUpOpenId(options = {}, tamper = (returned: string): string | null => returned) {
  const signInBrowser = createFakeSignInBrowser(async (url) => {
    const follow = async (from) => (await context.world.server.fetch(from)).headers.get('location')
    return tamper(await follow(await follow(`${url}&user=${ACCOUNTS.listener.username}`)))
  })
  const server = { authMethods: ['openid'], openIdRedirects: [signInBrowser.redirectUri], ...options }
  const context = await setUp(server, { ports: { signInBrowser } })
  return context
}

test('an SSO user whose session ended signs in with SSO again, and keeps downloads and unsent progress', async () => {
  const { signIn, control, device, accounts, account, id, world, status, ...user } = await setUpOpenId()
  expect(await signIn()).toMatchObject(failed({ kind: 'method-not-offered', server: { hasPassword: false } }))
  const { accountId } = await signIn({ method: 'openid' })
  await user.download()
  control.revokeRefreshTokens()
  control.expireAccessTokens()
  await device.restart()
  await user.listen(60)
  expect([status(), account().method, user.serverSec()]).toEqual(['signed-out', 'openid', 0])

  await signIn({ method: 'openid', accountId })
  await world.wait(2)
  expect([accounts().rows.all().length, id(), user.isDownloaded()]).toEqual([1, accountId, true])
  expect(user.serverSec()).toBeCloseTo(60, 0)
})

test('a redirect address that is not on the allow-list is named for the admin', async () => {
  const { signIn } = await setUpOpenId({ openIdRedirects: ['audiobookshelf://oauth'] })
  expect(await signIn({ method: 'openid' })).toEqual(
    failed({ kind: 'redirect-not-allowed', redirectUri: 'audiobookclient://oauth' }),
  )
})

test.each([
  ['another state', (url) => url.replace(/state=[^&]*/, 'state=other'), 'openid-failed'],
  ['a wrong code', (url) => url.replace(/code=[^&]*/, 'code=other'), 'openid-failed'],
  ['nothing', () => null, 'cancelled'],
])('a browser that returns with %s signs nobody in', async (_name, tamper, kind) => {
  const { signIn } = await setUpOpenId({}, tamper)
  expect(await signIn({ method: 'openid' })).toEqual(failed({ kind }))
})

test('the demo signs itself in again after a restart, on a fresh server at another address', async () => {
  let address = 'http://demo.test:1'
  const startDemo = async () => ({ address, ...ACCOUNTS.listener })
  const { world, device, accounts, run, ask, account } = await setUp({}, { ports: { startDemo } })
  world.addServer(address)
  await run(accounts().tryDemo())
  world.addServer((address = 'http://demo.test:2'), { seed: 7 })
  await device.restart()
  expect([await ask(), account().baseUrl]).toEqual(['ok', address])

  world.addServer(address, { seed: 8 })
  expect(await ask()).toBe('ok')
  await run(accounts().tryDemo())
  expect([accounts().rows.all().length, device.disk.secrets.size]).toEqual([1, 0])
})
