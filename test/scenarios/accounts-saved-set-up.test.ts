import { expect, test } from 'vitest'
import { ADDRESS } from '../fakes/world'
import { failWith, GATE, setUp } from './account-setup'

const OTHER = 'https://other.test'

async function withHeader() {
  const context = await setUp({}, { live: true })
  context.world.addAddress(OTHER)
  await context.signIn({ headers: [GATE], label: 'Attic' })
  const closed = new Set<string>()
  context.link.intercept = (url) => (closed.has(url.origin) ? failWith('ECONNREFUSED') : undefined)
  return { ...context, closed, headers: () => context.accounts().headersOf(context.id()) }
}

test.each([
  [[], 'AudiobookClient/0.0.0 (android)'],
  [[{ name: 'user-AGENT', value: 'Mine/1' }], 'Mine/1'],
])('with the headers %j, every request names the app as %s', async (headers, userAgent) => {
  const { signIn, sent, listen, download, control, run, accounts, id } = await setUp({}, { live: true })
  await signIn({ headers })
  control.expireAccessTokens()
  await listen(5)
  await download()
  await run(accounts().signOut(id()))
  const paths = sent.map(({ url }) => url.pathname).join()
  for (const part of [
    '/status',
    '/login',
    '/file/',
    '/download',
    '/cover',
    '/refresh',
    '/socket.io',
    '/logout',
  ])
    expect(paths).toContain(part)
  expect(new Set(sent.map((request) => request.headers['user-agent']))).toEqual(new Set([userAgent]))
})

test.each([
  [ADDRESS, OTHER],
  ['http://home.test', 'http://away.test'],
])('signing in again uses whichever of %s and %s answers', async (address, secondAddress) => {
  const { world, signIn, edit, run, accounts, id, link, account, ask } = await setUp()
  for (const each of [address, secondAddress]) world.addAddress(each)
  await signIn({ address, allowHttp: true })
  await edit({ secondAddress, allowHttp: true })
  await run(accounts().signOut(id()))
  link.intercept = (url) => (url.origin === address ? failWith('ECONNREFUSED') : undefined)
  expect((await run(accounts().inspect({ address, accountId: id() }))).outcome).toBe('found')
  expect(await signIn({ address, accountId: id() })).toEqual({ outcome: 'signed-in', accountId: id() })
  expect([account(), await ask()]).toMatchObject([{ baseUrl: address, secondUrl: secondAddress }, 'ok'])
})

test('an edit, or a sign-in, changes only what it names', async () => {
  const { edit, signIn, id, account, headers } = await withHeader()
  await edit({ secondAddress: OTHER })
  await signIn({ accountId: id() })
  await signIn()
  await signIn({ address: OTHER })
  expect([account(), await headers()]).toMatchObject([
    { label: 'Attic', baseUrl: ADDRESS, secondUrl: OTHER },
    [GATE],
  ])
  await edit({ label: 'Loft' })
  expect([account(), await headers()]).toMatchObject([{ label: 'Loft', secondUrl: OTHER }, [GATE]])
  await signIn({ accountId: id(), headers: [] })
  expect(await headers()).toEqual([])
})

test('a saved account added by another address while its own is down loses nothing, and each keeps its header', async () => {
  const { signIn, run, closed, account, ask, sent, device } = await withHeader()
  closed.add(ADDRESS)
  const offer = await signIn({ address: OTHER, headers: [{ ...GATE, value: 'other-word' }] })
  expect([offer.outcome, account().secondUrl]).toEqual(['already-saved', null])
  await run(offer.join())
  await device.restart()
  expect([await ask(), account()]).toMatchObject([
    'ok',
    { label: 'Attic', baseUrl: ADDRESS, secondUrl: OTHER },
  ])
  const sentTo = (origin: string) =>
    new Set(sent.filter(({ url }) => url.origin === origin).map(({ headers }) => headers['x-gate']))
  expect([sentTo(ADDRESS), sentTo(OTHER)]).toEqual([new Set([GATE.value]), new Set(['other-word'])])
})

test.each([
  ['a wrong value', [{ ...GATE, value: 'wrong' }], undefined],
  ['a needed header removed', [], undefined],
  ['a wrong value where only the API is guarded', [{ ...GATE, value: 'wrong' }], '/api/'],
])('an edit with %s is refused, and the old header stays', async (_name, typed, route) => {
  const { control, edit, headers, ask } = await withHeader()
  control.fault({ kind: 'require-header', ...GATE, route })
  expect((await edit({ headers: typed })).problem).toEqual({ kind: 'headers-refused', address: ADDRESS })
  expect([await headers(), await ask()]).toEqual([[GATE], 'ok'])
})

test('headers that cannot be checked now are saved only when told to', async () => {
  const { edit, closed, headers } = await withHeader()
  closed.add(ADDRESS)
  expect(await edit({ headers: [] })).toMatchObject({ outcome: 'failed', isUnreachable: true })
  await edit({ headers: [], allowUnreachable: true })
  expect(await headers()).toEqual([])
})

test('without a keychain a restart remembers a header’s name and asks for its value', async () => {
  const { device, headers, signIn, edit, id } = await withHeader()
  device.disk.secrets.clear()
  await device.restart()
  await edit({ label: 'Loft' })
  expect(await headers()).toEqual([{ name: GATE.name, value: '' }])
  expect((await signIn({ accountId: id() })).problem).toEqual({
    kind: 'bad-header',
    cause: 'value',
    name: GATE.name,
  })
  await signIn({ headers: [GATE] })
  expect(await headers()).toEqual([GATE])
})

test('two servers on one host get different names', async () => {
  const { world, signIn, link, accounts } = await setUp()
  await signIn()
  const second = world.addServer(OTHER, { seed: 2 })
  link.intercept = (url, request) =>
    url.pathname.startsWith('/audiobookshelf') ? second.fetch(request) : undefined
  await signIn({ address: `${ADDRESS}/audiobookshelf` })
  expect(accounts().rows.all()).toMatchObject([
    { label: 'books.test' },
    { label: 'books.test/audiobookshelf', replacesId: null },
  ])
})
