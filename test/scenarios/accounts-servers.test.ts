import { expect, test } from 'vitest'
import { ACCOUNTS } from '../../demo-server/options'
import { ADDRESS } from '../fakes/world'
import { failWith, GATE, setUp } from './account-setup'

const OTHER = 'https://other.test'
const HOME = 'http://home.test:13378'

async function signedIn(deviceOptions = {}) {
  const context = await setUp({}, deviceOptions)
  await context.signIn()
  const closed = new Set<string>()
  context.link.intercept = (url) => (closed.has(url.origin) ? failWith('ECONNREFUSED') : undefined)
  return { ...context, closed }
}

test('Acceptance 11, Two servers: switching changes the libraries and stops playback after a sync', async () => {
  const { world, device, signIn, accounts, id, run, serverSec } = await signedIn()
  const first = id()
  const other = world.addServer(OTHER, { seed: 2 })
  const { accountId: second } = await signIn({ address: OTHER })
  await run(accounts().switchTo(first))
  await run(device.core.player.play(device.ref('b1')))
  await world.wait(8)

  let syncedAtSwitch = 0
  accounts().activeId.listen(() => (syncedAtSwitch = serverSec()))
  await run(accounts().switchTo(second))
  expect(syncedAtSwitch).toBeCloseTo(8, 0)
  expect(device.audio.now().phase).not.toBe('playing')
  expect(device.core.libraries.list.get().map((library) => library.id)).toEqual(
    Object.values(other.control.libraryIds),
  )
})

test('a silent server holds up a switch for seconds only, and gets its progress when it returns', async () => {
  const { world, control, signIn, listen, download, serverSec, id, link } = await signedIn()
  await download()
  world.addServer(OTHER, { seed: 2 })
  link.intercept = (url) => (url.origin === ADDRESS ? new Promise(() => {}) : undefined)
  await listen(40)
  const startMs = world.time.nowMs()
  expect((await signIn({ address: OTHER })).accountId).toBe(id())
  expect(world.time.nowMs() - startMs).toBeLessThan(7_000)

  link.intercept = (url) => (url.origin === ADDRESS ? failWith('ECONNREFUSED') : undefined)
  await world.wait(120)
  link.intercept = () => {}
  await world.wait(4)
  expect([Math.round(serverSec()), control.openSessions().length]).toEqual([40, 0])
})

test.each([
  ['editing', (context) => context.edit({ address: OTHER })],
  ['adding a second address', (context) => context.edit({ secondAddress: OTHER })],
  ['Add Server', async (context) => context.run((await context.signIn({ address: OTHER })).join())],
])(
  'a server reached anew by %s keeps its one entry and its download, and progress syncs',
  async (_way, point) => {
    const context = await signedIn()
    await context.download()
    context.world.addAddress(OTHER)
    context.closed.add(ADDRESS)
    context.world.time.skip(2 * 3_600_000)
    await point(context)
    await context.listen(30)
    expect([context.accounts().rows.all().length, context.isDownloaded()]).toEqual([1, true])
    expect(context.serverSec()).toBeCloseTo(30, 0)
  },
)

test('an edit refuses a different server, and saves a silent address only when told to', async () => {
  const { world, edit, account } = await signedIn()
  world.addServer(OTHER, { seed: 2 })
  expect(await edit({ address: OTHER })).toMatchObject({
    problem: { kind: 'other-server' },
    field: 'address',
  })
  const silent = { secondAddress: 'away.test', label: ' Attic ' }
  expect(await edit(silent)).toMatchObject({ field: 'secondAddress', isUnreachable: true })
  expect(account()).toMatchObject({ baseUrl: ADDRESS, secondUrl: null })
  await edit({ ...silent, allowUnreachable: true })
  expect(account()).toMatchObject({ label: 'Attic', secondUrl: 'https://away.test' })
})

test('a header added by an edit reaches the proxy at once', async () => {
  const { control, edit, ask } = await signedIn()
  control.fault({ kind: 'require-header', ...GATE })
  expect(await ask()).toEqual({ kind: 'bad-reply', cause: 'web-page' })
  await edit({ headers: [GATE] })
  expect(await ask()).toBe('ok')
})

test('a stream moves to the second address when the first goes away', async () => {
  const { world, device, edit, run, closed, control, serverSec } = await signedIn()
  world.addAddress(OTHER)
  await edit({ secondAddress: OTHER })
  await run(device.core.player.play(device.ref('b1')))
  await world.wait(10)
  closed.add(ADDRESS)
  control.resetConnections()
  await world.wait(80)
  expect(device.audio.now()).toMatchObject({
    phase: 'playing',
    source: { uri: expect.stringContaining(OTHER) },
  })
  expect(serverSec()).toBeGreaterThan(60)
})

test('a first address that stays silent delays a start by half a second', async () => {
  const { world, device, edit, link, ask } = await signedIn()
  world.addAddress(OTHER)
  await edit({ secondAddress: OTHER })
  link.intercept = (url) => (url.origin === ADDRESS ? new Promise(() => {}) : undefined)
  await device.restart()
  const startMs = world.time.nowMs()
  expect(await ask()).toBe('ok')
  expect(world.time.nowMs() - startMs).toBeLessThan(1_000)
})

test('a plain-http address becomes a fallback only knowingly, even one that was the only address', async () => {
  const { world, signIn, edit, sent, account } = await setUp()
  world.addAddress(HOME)
  await signIn({ address: HOME, allowHttp: true })
  const warning = { problem: { kind: 'plain-http', address: HOME } }
  expect(await edit({ address: HOME, secondAddress: ADDRESS })).toMatchObject(warning)
  await edit({ address: ADDRESS })
  sent.length = 0
  expect(await edit({ secondAddress: HOME })).toMatchObject(warning)
  expect([account().secondUrl, sent.some(({ url }) => url.origin === HOME)]).toEqual([null, false])
})

test('beside an https address, plain http never gets the password or the refresh token', async () => {
  const { world, edit, ask, sent, closed, signIn, accounts, id, run, account } = await signedIn()
  world.addAddress(HOME)
  await edit({ address: HOME, secondAddress: ADDRESS, allowHttp: true })
  closed.add(ADDRESS)
  expect(await ask()).toBe('ok')
  world.time.skip(2 * 3_600_000)
  expect(await ask()).toMatchObject({ kind: 'unreachable' })
  expect(await signIn({ address: HOME, allowHttp: true })).toMatchObject({
    problem: { kind: 'https-needed' },
  })
  closed.clear()
  expect(await ask()).toBe('ok')
  await run(accounts().signOut(id()))
  await signIn({ address: HOME, allowHttp: true, accountId: id() })

  expect(account()).toMatchObject({ baseUrl: HOME, secondUrl: ADDRESS, signedOut: false })
  const plain = sent.filter(({ url }) => url.origin === HOME)
  expect(
    plain.filter(({ headers, body }) => headers['x-refresh-token'] || body.includes('password')),
  ).toEqual([])
})

test.each([
  ['web page gets no token', (world) => world.addServer(HOME).control.fault({ kind: 'html' })],
  ['server gets none either', (world) => world.addServer(HOME, { seed: 9 })],
])('at the home address on another network, a stranger’s %s', async (_name, moveIn) => {
  const { world, device, edit, ask, sent, status } = await signedIn()
  world.addAddress(HOME)
  await edit({ address: HOME, secondAddress: ADDRESS, allowHttp: true })
  device.kill()
  moveIn(world)
  sent.length = 0
  await device.restart()
  expect([await ask(), status()]).toEqual(['ok', 'online'])
  expect(sent.some(({ url, headers }) => url.origin === HOME && headers.authorization)).toBe(false)
})

test('a stranger at the home address gets no token while the other address is down too', async () => {
  const { world, device, edit, ask, sent, closed } = await signedIn()
  world.addAddress(HOME)
  await edit({ address: HOME, secondAddress: ADDRESS, allowHttp: true })
  await ask()
  world.addServer(HOME).control.fault({ kind: 'html' })
  closed.add(ADDRESS)
  sent.length = 0
  device.setConnection('cellular')
  expect(await ask()).not.toBe('ok')
  expect(sent.filter(({ url, headers }) => url.origin === HOME && headers.authorization)).toEqual([])
})

test.each([401, 502])(
  'two addresses that answer probes and give %i to all else are not hammered',
  async (status) => {
    const { world, control, edit, listen, download, sent } = await signedIn()
    await download()
    world.addAddress(OTHER)
    await edit({ secondAddress: OTHER })
    control.fault({ kind: 'status', status, route: '/api/' })
    sent.length = 0
    await listen(60)
    expect(sent.length).toBeLessThan(200)
  },
)

test('signing out revokes the refresh token and keeps downloads and unsent progress', async () => {
  const { world, device, accounts, id, run, calls, signIn, status, ...user } = await signedIn()
  await user.download()
  const { refreshToken } = JSON.parse(device.disk.secrets.get(`tokens.${id()}`))
  expect(await run(accounts().signOut(id()))).toEqual({ revoked: true })
  const reuse = { method: 'POST', headers: { 'x-refresh-token': refreshToken } }
  expect((await world.server.fetch(`${ADDRESS}/auth/refresh`, reuse)).status).toBe(401)
  expect([calls('/logout').length, device.disk.secrets.size]).toEqual([1, 0])

  await device.restart()
  await user.listen(30)
  expect([status(), user.serverSec()]).toEqual(['signed-out', 0])
  await signIn({ accountId: id() })
  await world.wait(1)
  expect(user.serverSec()).toBeCloseTo(30, 0)
})

test('two accounts on one server share nothing, and deleting one leaves no trace of it', async () => {
  const { device, control, accounts, id, signIn, run, ask, world, ...user } = await signedIn()
  const listener = id()
  await user.edit({ headers: [GATE] })
  await user.download()
  await user.listen(30)
  const { accountId: admin } = await signIn(ACCOUNTS.admin)
  expect([user.isDownloaded(), control.progress('b1', { user: 'admin' }) ?? null]).toEqual([false, null])
  expect(
    accounts()
      .rows.all()
      .map((account) => account.canAddPodcasts),
  ).toEqual([false, true])

  await run(accounts().switchTo(listener))
  await run(accounts().remove(listener))
  await world.wait(30)
  const { rows, cache, secrets } = device.disk
  expect(
    JSON.stringify([...rows, ...cache.keys(), ...secrets.keys(), ...device.ports.network.routes.keys()]),
  ).not.toContain(listener)
  expect([id(), await ask(), device.files.paths()]).toEqual([admin, 'ok', []])
})

test('a saved server added by another address while the first answers becomes its second address', async () => {
  const { world, signIn, edit, run, accounts, account, id, closed, ...user } = await signedIn()
  await edit({ label: 'Attic', headers: [GATE] })
  await user.download()
  world.addAddress(HOME)
  const question = await signIn({ address: HOME, allowHttp: true })
  expect(question).toMatchObject({ outcome: 'already-saved', label: 'Attic', plainAddress: HOME })
  expect(account().secondUrl).toBeNull()

  expect(await run(question.join())).toEqual({ outcome: 'signed-in', accountId: id() })
  expect(accounts().rows.all()).toMatchObject([{ label: 'Attic', baseUrl: ADDRESS, secondUrl: HOME }])
  expect(await accounts().headersOf(id())).toEqual([GATE])
  closed.add(ADDRESS)
  await user.listen(30)
  expect([user.isDownloaded(), Math.round(user.serverSec())]).toEqual([true, 30])
})

test('a copy of a saved server can be kept apart from it', async () => {
  const { world, signIn, run, accounts } = await signedIn()
  world.addServer(OTHER)
  const question = await signIn({ address: OTHER })
  await run(question.keepApart())
  expect(accounts().rows.all()).toMatchObject([
    { baseUrl: ADDRESS, secondUrl: null },
    { baseUrl: OTHER, secondUrl: null },
  ])
})
