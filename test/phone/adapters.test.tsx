import { redirectSystemPath } from '@/app/+native-intent'
import { createPorts } from '@/platform/create-ports'
import { createDisk, createFakeStorage } from '../fakes/storage'
import { GATE, signIn, start, startServer } from './support/adapters'
import { handset } from './support/handset'
import { lock, setLink } from './support/system'
import { pass } from './support/time'

beforeEach(startServer)

describe.each([
  ['the phone', () => createPorts],
  [
    'the fake',
    (disk = createDisk()) =>
      async () =>
        createFakeStorage(disk, () => true),
  ],
])('Storage, cache and secrets of %s', (_name, prepare) => {
  test('saves, replaces and deletes in one batch, and keeps any text as it is', async () => {
    const launch = prepare()
    const { storage } = await launch()
    const odd = JSON.stringify({ title: `'; DROP TABLE entries; -- "雪" \0 🎧` })
    await storage.load()
    await storage.write([
      ['a', '1'],
      ['b', '2'],
      ['c', 'null'],
    ])
    await Promise.all([
      storage.write([
        ['a', null],
        ['b', odd],
      ]),
      storage.write([[`"d".'e'`, '{}']]),
    ])
    const { entries, setAside } = await (await launch()).storage.load()
    expect(Object.fromEntries(entries)).toEqual({ b: odd, c: 'null', [`"d".'e'`]: '{}' })
    expect(setAside).toBeNull()
  })

  test('removes cached keys by a literal prefix', async () => {
    const { cache } = await prepare()()
    for (const key of ['a_/1', 'ab/1', 'A_/1', 'x/a_/1']) await cache.write(key, key)
    await cache.remove('a_/')
    const left = await Promise.all(['a_/1', 'ab/1', 'A_/1', 'x/a_/1'].map((key) => cache.read(key)))
    expect(left).toEqual([null, 'ab/1', 'A_/1', 'x/a_/1'])
  })

  test('keeps a long secret across launches, and serves it while the phone is locked', async () => {
    const launch = prepare()
    await (await launch()).secrets.set('token.1', 'x'.repeat(9000))
    lock()
    const { secrets } = await launch()
    expect(await secrets.get('token.1')).toHaveLength(9000)
    await secrets.remove('token.1')
    expect(await secrets.get('token.1')).toBeNull()
  })
})

describe('Storage', () => {
  const garbage = () => Buffer.from('not a database '.repeat(100))

  test('a full disk refuses the whole batch, and the next one is saved', async () => {
    const { storage } = await start()
    await storage.write([['a', '1']])
    handset.freeBytes = 0
    await expect(
      storage.write([
        ['a', null],
        ['b', '2'],
      ]),
    ).rejects.toThrow('full')
    handset.freeBytes = 1e9
    await storage.write([['c', '3']])
    expect((await storage.load()).entries).toEqual([
      ['a', '1'],
      ['c', '3'],
    ])
  })

  test('a damaged store is set aside untouched, and a damaged cache starts over', async () => {
    handset.folders.add('/app/documents/store').add('/app/cache/catalogue')
    handset.files
      .set('/app/documents/store/entries.db', garbage())
      .set('/app/cache/catalogue/entries.db', garbage())
    const { storage, cache } = await start()
    const { entries, setAside } = await storage.load()
    await storage.write([['a', '1']])
    expect(entries).toEqual([])
    expect(handset.files.get(`/app/documents/${setAside}/entries.db`)).toEqual(garbage())
    expect(await storage.load()).toMatchObject({ entries: [['a', '1']], setAside: null })
    expect(await Promise.all([cache.read('k'), cache.write('k', 'v')])).toEqual([null, undefined])
    expect(await cache.read('k')).toBe('v')
  })
})

describe('Network and device', () => {
  const get = (headers = {}) => ({ method: 'GET', headers, signal: new AbortController().signal })

  test("a request's header replaces the route's, whatever its case; no reply is stored, and no redirect followed", async () => {
    const { network } = await start(GATE)
    handset.server.control.fault({ kind: 'redirect', to: 'https://elsewhere.test/' })
    const response = await network.fetch(
      'home',
      '/status',
      get({ authorization: 'Bearer other', 'cache-control': 'max-age=0' }),
    )
    expect(response.headers.get('location')).toContain('elsewhere.test')
    expect(handset.server.control.requests.map(({ headers }) => headers)).toEqual([
      { authorization: 'Bearer other', 'x-gate': 'open', 'cache-control': 'no-store' },
    ])
  })

  test('nothing is reached without a route, or by a path that could change the host', async () => {
    const { network } = await start()
    await expect(network.fetch('home', '@elsewhere.test/', get())).rejects.toThrow('slash')
    await network.setRoute('home', null)
    await expect(network.fetch('home', '/status', get())).rejects.toThrow('No route')
  })

  test('cookies are told apart though their dates hold commas', async () => {
    const { network } = await start()
    const cookies = ['a=1; Expires=Wed, 04 Mar 2026 12:00:00 GMT; HttpOnly', 'connect.sid=s%3A2; Path=/']
    const response = new Response('', { headers: cookies.map((cookie) => ['set-cookie', cookie]) })
    expect(network.cookiesOf(response)).toEqual(cookies)
  })

  test("the socket goes to the server's sub-path with the route's headers", async () => {
    const ports = await start()
    const opened = jest.fn()
    await signIn(ports, 'https://books.test/audiobookshelf', GATE)
    ports.network.openSocket('home', { opened, closed() {}, received() {} })
    await pass(0)
    const [socket] = handset.process.sockets
    expect(socket.url).toMatch(/^wss:\/\/books\.test\/audiobookshelf\/socket\.io\/\?/)
    expect(socket.headers['X-Gate']).toBe('open')
    expect(opened).toHaveBeenCalled()
  })

  test('the device follows the connection and the screen', async () => {
    const { device } = await start()
    const seen = () => [device.connection.get(), device.inForeground.get()]
    expect(seen()).toEqual(['unmetered', true])
    setLink('cellular')
    lock()
    expect(seen()).toEqual(['cellular', false])
    setLink('none')
    expect(seen()).toEqual(['none', false])
  })

  test('single sign-on returns its address to the sign-in and not to a screen, and can be given up', async () => {
    const { signInBrowser } = await start()
    const returned = `${signInBrowser.redirectUri}?code=1`
    const stopper = new AbortController()
    handset.browse = async () => returned
    expect(await signInBrowser.open('https://id.test', stopper.signal)).toBe(returned)
    expect(redirectSystemPath({ path: returned })).toBeNull()
    expect(redirectSystemPath({ path: 'audiobookclient://item/1' })).toBe('audiobookclient://item/1')
    handset.browse = () => new Promise(() => {})
    const opening = signInBrowser.open('https://id.test', stopper.signal)
    stopper.abort()
    expect(await opening).toBeNull()
  })
})
