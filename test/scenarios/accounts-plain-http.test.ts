import { expect, test } from 'vitest'
import { ADDRESS } from '../fakes/world'
import { failWith, GATE, setUp } from './account-setup'

const HOME = 'http://home.test:13378'
const book = (id: string, more = {}) => ({ id, title: id, files: [600], ...more })
const NO_COVERS = { library: { books: [book('b1', { cover: false })] } }
const refusal = () => new Response('Forbidden', { status: 403 })

async function atHome(serverOptions = {}, signInWith = {}, needsHeader = false) {
  const context = await setUp(serverOptions, { live: true })
  const { world, link, sent, accounts, id } = context
  world.addAddress(HOME)
  const asUsual = (url: URL, request: Request) =>
    needsHeader && url.origin === HOME && request.headers.get(GATE.name) !== GATE.value
      ? refusal()
      : undefined
  link.intercept = asUsual
  await context.signIn({ address: HOME, allowHttp: true, headers: [GATE], ...signInWith })
  await world.wait(1)
  const status = await (await world.server.fetch(`${HOME}/status`)).json()
  const imitation = (url: URL) =>
    url.pathname === '/status'
      ? Response.json(status)
      : new Response('The quick brown fox jumps over the lazy dog')
  return {
    ...context,
    /** From now on `answer` is at the home address. By default it copies the status and says yes to all else. */
    strangerMovesIn(answer: (url: URL) => Response = imitation) {
      sent.length = 0
      link.intercept = (url) => (url.origin === HOME ? answer(url) : undefined)
    },
    strangerLeaves: () => void (link.intercept = asUsual),
    secretsSentHome: () =>
      sent.filter(
        ({ url, headers, body }) =>
          url.origin === HOME &&
          (headers.authorization || headers['x-refresh-token'] || headers['x-gate'] || body),
      ),
    unproven: () => accounts().unprovenAddress(id()).get(),
    trust: () => context.run(accounts().trustAddress(id(), HOME)),
  }
}

test.each([
  ['a start', ({ device }) => device.restart()],
  ['a move to another Wi-Fi', ({ device }) => device.setNetwork('cafe')],
  ['a move to cellular', ({ device }) => device.setConnection('cellular')],
  ['a return to the app', ({ device }) => [true, false].forEach(device.setLocked)],
  ['a broken socket', ({ world }) => world.sockets.breakAll()],
])('after %s, an imitation of the server is sent nothing secret', async (_name, change) => {
  const context = await atHome()
  const { world, ask, status, accounts, id, run, connection } = context
  context.strangerMovesIn()
  await change(context)
  expect(await ask()).toEqual({ kind: 'unreachable', cause: 'unproven' })
  world.time.skip(2 * 3_600_000)
  await context.listen(5)
  await context.download()
  expect(Object.keys(connection().media('/api/items/b1/cover').headers)).toEqual(['User-Agent'])
  expect([status(), context.unproven()]).toEqual(['unreachable', HOME])
  expect((await context.edit({ headers: [{ ...GATE, value: 'new' }] })).problem.kind).toBe('unproven')
  await run(accounts().signOut(id()))
  expect((await run(accounts().inspect({ address: HOME, accountId: id() }))).problem.kind).toBe('unproven')
  expect((await context.signIn({ address: HOME, accountId: id() })).problem.kind).toBe('unproven')
  expect(context.secretsSentHome()).toEqual([])

  context.strangerLeaves()
  expect((await context.signIn({ address: HOME, accountId: id() })).outcome).toBe('signed-in')
  expect([await ask(), context.unproven()]).toEqual(['ok', null])
})

test('an imitation is not sent an API key, nor the headers for pretending to want them', async () => {
  const context = await atHome()
  await context.signIn({
    address: HOME,
    allowHttp: true,
    method: 'api-key',
    apiKey: context.control.createApiKey({}),
  })
  for (const answer of [undefined, refusal]) {
    context.strangerMovesIn(answer)
    await context.device.restart()
    expect([await context.ask(), context.secretsSentHome()]).toEqual([
      { kind: 'unreachable', cause: 'unproven' },
      [],
    ])
  }
})

test('the server itself is recognised on any network, also when a cover has changed', async () => {
  const { device, link, world, ask, account } = await atHome({
    library: { books: ['b1', 'b2'].map((id) => book(id)) },
  })
  const [{ itemId, sample }] = account().knownCovers
  link.intercept = (url) =>
    url.pathname.includes(`${itemId}/cover`)
      ? world.server.fetch(`${HOME}/api/items/${itemId}/cover?width=90`)
      : undefined
  device.setNetwork('new router')
  world.time.skip(25 * 3_600_000)
  expect(await ask()).toBe('ok')
  await world.wait(10)
  expect(account().knownCovers).toHaveLength(2)
  expect(account().knownCovers.map((cover) => cover.sample)).not.toContain(sample)
})

test.each([
  ['a server without covers', NO_COVERS, false],
  ['a proxy that wants its header first', {}, true],
])(
  '%s is trusted on the network of the sign-in, and elsewhere once the listener says so',
  async (_name, server, needsHeader) => {
    const { device, ask, sent, trust, unproven, secretsSentHome } = await atHome(server, {}, needsHeader)
    await device.restart()
    expect(await ask()).toBe('ok')

    sent.length = 0
    device.setNetwork('cafe')
    expect([await ask(), unproven(), secretsSentHome()]).toEqual([
      { kind: 'unreachable', cause: 'unproven' },
      HOME,
      [],
    ])
    await trust()
    await device.restart()
    expect(await ask()).toBe('ok')
  },
)

test('an imitation in the place of a proxy that wants a header is not sent it', async () => {
  const { device, ask, strangerMovesIn, secretsSentHome } = await atHome({}, {}, true)
  strangerMovesIn()
  await device.restart()
  expect([await ask(), secretsSentHome()]).toEqual([{ kind: 'unreachable', cause: 'unproven' }, []])
})

test('an account saved before covers were known is asked about once', async () => {
  const { device, world, ask, id, trust, unproven } = await atHome()
  await device.core.storage.flush()
  device.kill()
  const key = `accounts:${id()}`
  const added = [
    'knownCovers',
    'knownCoversReadAtMs',
    'trustedNetworks',
    'addressesNeedingHeaders',
    'headerNames',
  ]
  const row = JSON.parse(device.disk.rows.get(key), (name, value) =>
    added.includes(name) ? undefined : value,
  )
  device.disk.rows.set(key, JSON.stringify(row))
  await device.restart()
  await ask()
  expect(unproven()).toBe(HOME)
  await trust()
  await world.wait(1)
  device.setNetwork('new router')
  expect(await ask()).toBe('ok')
})

test('after a reinstall the listener is asked, signs in again, and keeps the set-up', async () => {
  const { device, world, ask, id, trust, status, signIn, account, accounts, edit } = await atHome()
  await edit({ label: 'Attic' })
  const oldId = id()
  world.addServer(HOME, { seed: 5, library: { books: [book('new')] } })
  await device.restart()
  expect(await ask()).toEqual({ kind: 'unreachable', cause: 'unproven' })
  await trust()
  await world.wait(40)
  expect(status()).toBe('signed-out')
  await signIn({ address: HOME, accountId: oldId })
  expect([account(), await accounts().headersOf(id())]).toMatchObject([
    { label: 'Attic', replacesId: oldId },
    [GATE],
  ])
  await device.restart()
  expect(await ask()).toBe('ok')
})

test('the headers of the https address never go to a home address that works without them', async () => {
  const { world, signIn, edit, link, ask, sent, device, accounts, id } = await setUp({}, { live: true })
  world.addAddress(HOME)
  await signIn({ headers: [GATE] })
  await edit({ address: HOME, secondAddress: ADDRESS, allowHttp: true })
  await device.restart()
  expect([await ask(), accounts().addressInUse(id()).get()]).toEqual(['ok', HOME])
  link.intercept = (url) => (url.origin === HOME ? failWith('ECONNREFUSED') : undefined)
  expect([await ask(), accounts().addressInUse(id()).get()]).toEqual(['ok', ADDRESS])
  const withHeader = sent.filter(({ headers }) => headers['x-gate'])
  expect(new Set(withHeader.map(({ url }) => url.origin))).toEqual(new Set([ADDRESS]))
  expect(sent.at(-1).headers['x-gate']).toBe(GATE.value)
})

test.each([
  ['everything', () => true],
  ['all but the status', (url) => url.pathname !== '/status'],
])('a second address whose proxy wants the headers for %s gets them', async (_name, isGuarded) => {
  const AWAY = 'https://away.test'
  const { world, signIn, edit, link, ask } = await setUp()
  await signIn({ headers: [GATE] })
  await edit({ secondAddress: AWAY, allowUnreachable: true })
  world.addAddress(AWAY)
  link.intercept = (url, request) => {
    if (url.origin === ADDRESS) failWith('ECONNREFUSED')
    if (isGuarded(url) && !request.headers.has(GATE.name)) return refusal()
  }
  await ask()
  await world.wait(5)
  expect(await ask()).toBe('ok')
})

test('the only cover going with its book while the app is open brings no question', async () => {
  const { control, world, device, ask, account } = await atHome()
  expect(account().knownCovers).toHaveLength(1)
  control.removeItem('b1')
  await world.wait(1)
  await device.restart()
  expect(await ask()).toBe('ok')
})
