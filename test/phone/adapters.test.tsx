import { Platform } from 'react-native'
import { createStandIn } from '../../demo-server/stand-in'
import { redirectSystemPath } from '@/app/+native-intent'
import { createPorts } from '@/platform/create-ports'
import { createDisk, createFakeStorage } from '../fakes/storage'
import { handset } from './support/handset'
import { killProcess, lock, playlist, setLink } from './support/system'
import { freezeTimers, pass } from './support/time'

const onIos = Platform.OS === 'ios'
const onlyOn = (platform: string) => (Platform.OS === platform ? test : () => {})
const library = { books: [{ id: 'tide', title: 'Tide', files: [60, 60, 60] }] }

let server
beforeEach(() => {
  server = createStandIn({ now: () => Date.now(), library })
  handset.server = { ...server, at: () => server }
})

const signIn = (ports, baseUrl = 'https://books.test') =>
  ports.network.setRoute('home', {
    baseUrl,
    headers: { Authorization: `Bearer ${server.control.accessToken()}`, 'X-Gate': 'open' },
  })

async function start() {
  const ports = await createPorts()
  await signIn(ports)
  const events = []
  ports.audio.listen((event) => events.push(event))
  ports.files.listen((event) => events.push(event))
  const all = (type) => events.filter((event) => event.type === type)
  return { ...ports, events, all, last: (type) => all(type).at(-1) }
}

const trackPaths = () =>
  server.control.item('tide').media.audioFiles.map(({ ino }) => `/api/items/tide/file/${ino}`)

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
    expect(await storage.load()).toEqual({ entries: [['a', '1']], setAside: null })
    expect(await Promise.all([cache.read('k'), cache.write('k', 'v')])).toEqual([null, undefined])
    expect(await cache.read('k')).toBe('v')
  })
})

describe('Network and device', () => {
  const get = (headers = {}) => ({ method: 'GET', headers, signal: new AbortController().signal })

  test("a request's header replaces the route's, whatever its case; no reply is stored, and no redirect followed", async () => {
    const { network } = await start()
    server.control.fault({ kind: 'redirect', to: 'https://elsewhere.test/' })
    const response = await network.fetch(
      'home',
      '/status',
      get({ authorization: 'Bearer other', 'cache-control': 'max-age=0' }),
    )
    expect(response.headers.get('location')).toContain('elsewhere.test')
    expect(server.control.requests.map(({ headers }) => headers)).toEqual([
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
    await signIn(ports, 'https://books.test/audiobookshelf')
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

describe('Audio', () => {
  const nowPlaying = {
    title: 'Tide',
    byline: 'Ann',
    chapterTitle: 'One',
    artwork: null,
    skipBackSec: 15,
    skipForwardSec: 45,
  }
  const sourcesOf = (app) =>
    trackPaths().map((path) => ({
      ...app.network.media('home', path),
      mimeType: 'audio/mpeg',
      durationSec: 60,
    }))

  async function play(from = { index: 0, offsetSec: 0 }) {
    const app = await start()
    app.audio.setNowPlaying(nowPlaying)
    app.audio.load(1, sourcesOf(app), from, true)
    await pass(1)
    return app
  }

  test('starts at the place asked for, reports no other on the way, and sends the headers', async () => {
    server.control.fault({ kind: 'require-header', name: 'x-gate', value: 'open' })
    const app = await play({ index: 1, offsetSec: 20 })
    expect(app.last('status')).toMatchObject({ cue: 1, phase: 'playing', index: 1, offsetSec: 21 })
    expect(app.events.filter(({ index, offsetSec }) => index !== 1 || offsetSec < 20)).toEqual([])
  })

  test('plays at 3x across files with timers frozen, and ends once at the end of the last', async () => {
    const app = await play()
    app.audio.setRate(3)
    lock()
    freezeTimers()
    await pass(30)
    expect(app.last('status')).toMatchObject({ phase: 'playing', index: 1 })
    expect(app.events.some(({ phase }) => phase === 'ended')).toBe(false)
    await pass(31)
    expect(app.last('status')).toMatchObject({ phase: 'ended', index: 2, offsetSec: 60 })
    expect(app.all('failed')).toEqual([])
    playlist().press('play')
    await pass(1)
    expect(playlist().sound().playing).toBe(false)
  })

  test('a load over a playing one is not an end, and keeps the rate, the volume and the lock screen', async () => {
    const app = await play()
    app.audio.setRate(1.5)
    app.audio.setVolume(0.5)
    lock()
    app.audio.load(2, sourcesOf(app), { index: 2, offsetSec: 10 }, true)
    await pass(2)
    expect(app.events.filter(({ phase }) => phase === 'ended' || phase === 'paused')).toEqual([])
    expect(playlist().sound()).toMatchObject({
      playing: true,
      index: 2,
      offsetSec: 13,
      rate: 1.5,
      volume: 0.5,
    })
  })

  test('of two quick seeks the later stands, and a paused player stays paused', async () => {
    const app = await play()
    app.audio.pause()
    app.audio.seek(2, { index: 2, offsetSec: 5 })
    app.audio.seek(3, { index: 1, offsetSec: 40 })
    await pass(2)
    expect(app.last('status')).toMatchObject({ cue: 3, phase: 'paused', index: 1, offsetSec: 40 })
    expect(playlist().sound()).toMatchObject({ playing: false, index: 1, offsetSec: 40 })
  })

  test('a seek made before a load has opened is where it starts', async () => {
    const app = await start()
    app.audio.load(1, sourcesOf(app), { index: 0, offsetSec: 5 }, true)
    app.audio.seek(2, { index: 2, offsetSec: 30 })
    await pass(1)
    expect(app.last('status')).toMatchObject({ cue: 2, phase: 'playing', index: 2, offsetSec: 31 })
  })

  test('a call pauses, its end resumes, and unplugging pauses', async () => {
    const app = await play()
    const phases = []
    for (const happening of ['startCall', 'endCall', 'unplug']) {
      playlist()[happening]()
      await pass(1)
      phases.push(app.last('status').phase)
    }
    expect(phases).toEqual(['paused', 'playing', 'paused'])
  })

  test('a dead stream goes on reporting its last second on a locked phone, and a new load revives it', async () => {
    const app = await play()
    lock()
    const restore = server.control.fault({ kind: 'refuse' })
    await pass(30)
    app.events.length = 0
    await pass(5)
    expect(app.all('status').length).toBeGreaterThanOrEqual(10)
    expect(app.last('status')).toMatchObject({ phase: 'waiting', index: 0, offsetSec: 20 })
    restore()
    app.audio.load(2, sourcesOf(app), { index: 0, offsetSec: 20 }, true)
    await pass(1)
    expect(app.last('status')).toMatchObject({ cue: 2, phase: 'playing', offsetSec: 21 })
  })

  test('a file that cannot be opened is a failure, and the one after it is never reported', async () => {
    server.control.fault({ kind: 'status', status: 401, route: trackPaths()[1] })
    const app = await play({ index: 0, offsetSec: 55 })
    await pass(10)
    expect(app.all('failed')).toMatchObject([{ cue: 1, reason: onIos ? 'unknown' : 'network' }])
    expect(app.events.some(({ index }) => index === 2)).toBe(false)
    expect(playlist().sound().playing).toBe(false)
  })

  test('lock-screen buttons become commands, and move nothing by themselves', async () => {
    const app = await play({ index: 1, offsetSec: 0 })
    playlist().press('skip-back')
    playlist().press('seek', 42)
    await pass(0)
    expect(app.all('command').map(({ command }) => command)).toEqual([
      { name: 'skip-back' },
      { name: 'seek', to: { index: 1, offsetSec: 42 } },
    ])
    expect(playlist().sound().offsetSec).toBe(1)
  })

  test('the lock screen gets the chapter, the intervals and the cover as a file, until an unload', async () => {
    const app = await play()
    app.audio.setNowPlaying({ ...nowPlaying, artwork: app.network.media('home', '/api/items/tide/cover') })
    await pass(0)
    const { artworkUrl, ...shown } = playlist().lockScreen
    expect(shown).toMatchObject({
      title: 'Tide',
      artist: 'One',
      options: { seekBackwardIntervalSeconds: 15, seekForwardIntervalSeconds: 45 },
    })
    expect(handset.files.get(artworkUrl.replace('file://', '')).length).toBeGreaterThan(0)
    app.audio.unload()
    expect(playlist().lockScreen).toBeNull()
  })

  test.each([
    ['audio/mpeg', 'mp3', true],
    ['audio/mp4', null, true],
    ['application/vnd.apple.mpegurl', null, true],
    ['audio/mp4', 'alac', onIos],
    ['audio/ogg', 'opus', !onIos],
    ['audio/ogg', 'flac', !onIos],
    ['audio/x-ms-wma', 'wmav2', false],
  ])('knows whether it decodes %s with %s', async (mimeType, codec, expected) => {
    expect((await start()).audio.canDecode(mimeType, codec)).toBe(expected)
  })
})

describe('Files', () => {
  const path = 'book/one.mp3'
  const transfer = (more = {}) => ({
    path,
    routeId: 'home',
    sourcePath: `${trackPaths()[0]}/download`,
    allowCellular: true,
    ...more,
  })
  const original = () => Buffer.from(server.control.fileBytes('tide', 0))
  const saved = () => Buffer.from(handset.files.get(`/app/documents/downloads/${path}`) ?? [])
  const downloadsOnDisk = () => [...handset.files.keys()].filter((name) => name.includes('/downloads/'))
  const ranges = () =>
    server.control.requests.map(({ headers }) => headers.range).filter((range) => range !== 'bytes=0-0')

  async function halfway() {
    handset.transferBytesPerSec = original().length / 10
    const app = await start()
    await app.files.start(transfer())
    await pass(5)
    return app
  }

  test('a file appears only when it is whole, and leaves nothing else behind', async () => {
    const app = await halfway()
    expect(await app.files.inspect(path)).toBeNull()
    expect(app.last('progressed').receivedBytes).toBeGreaterThan(0)
    await pass(6)
    expect(app.last('finished')).toEqual({ type: 'finished', path })
    expect(await app.files.inspect(path)).toEqual({
      sizeBytes: original().length,
      head: Uint8Array.from(original().subarray(0, 64)),
    })
    expect(downloadsOnDisk()).toEqual([app.files.source(path).uri.replace('file://', '')])
    expect(await app.files.folders()).toEqual(['book'])
  })

  test('a paused transfer continues by range after a restart', async () => {
    await (await halfway()).files.pause(path)
    killProcess()
    const app = await start()
    expect(await app.files.reattach()).toEqual([])
    await app.files.start(transfer())
    await pass(6)
    expect(saved().equals(original())).toBe(true)
    expect(ranges()).toEqual([undefined, expect.stringMatching(/^bytes=[1-9]/)])
  })

  test('a transfer survives a kill: iOS goes on by itself, and Android continues the file', async () => {
    await halfway()
    killProcess()
    const app = await start()
    expect(await app.files.reattach()).toEqual(onIos ? [path] : [])
    if (!onIos) await app.files.start(transfer())
    await pass(6)
    expect(app.all('finished')).toHaveLength(1)
    expect(saved().equals(original())).toBe(true)
  })

  test('after its token has expired, Android continues a file and iOS fetches it again', async () => {
    const app = await halfway()
    await app.files.pause(path)
    server.control.expireAccessTokens()
    await signIn(app)
    await app.files.start(transfer())
    await pass(6)
    expect(app.all('failed')).toEqual(onIos ? [{ type: 'failed', path, reason: 'refused', status: 401 }] : [])
    if (onIos) await app.files.start(transfer())
    await pass(onIos ? 11 : 0)
    expect(saved().equals(original())).toBe(true)
  })

  test('a paused transfer goes on at the new address, never the old', async () => {
    const app = await halfway()
    await app.files.pause(path)
    await signIn(app, 'https://away.test')
    await app.files.start(transfer())
    expect([...handset.transfers.values()].map(({ options }) => new URL(options.url).host)).toEqual([
      'away.test',
    ])
  })

  test('a transfer paused before its first byte still runs when started again', async () => {
    const { files } = await start()
    await Promise.all([files.start(transfer()), files.pause(path), files.start(transfer())])
    await pass(1)
    expect(saved().equals(original())).toBe(true)
  })

  onlyOn('android')('a file whose source has changed is not spliced onto the old part', async () => {
    const app = await halfway()
    await app.files.pause(path)
    expect(handset.transfers.size).toBe(0)
    const sourcePath = `${trackPaths()[1]}/download`
    handset.files.set(`/app/documents/downloads/${path}.version`, Buffer.from('W/"older"'))
    await app.files.start(transfer({ sourcePath }))
    await pass(11)
    expect(saved().equals(Buffer.from(server.control.fileBytes('tide', 1)))).toBe(true)
  })

  onlyOn('android')('a file that arrived whole while the app was dead is not asked for again', async () => {
    await halfway()
    killProcess()
    handset.transfers.clear()
    handset.files.set(`/app/documents/downloads/${path}.part`, original())
    const app = await start()
    await app.files.start(transfer())
    expect(app.events).toEqual([{ type: 'finished', path }])
    expect(ranges()).toHaveLength(1)
  })

  test('a Wi-Fi only transfer waits on cellular', async () => {
    const app = await start()
    setLink('cellular')
    await app.files.start(transfer({ allowCellular: false }))
    await pass(2)
    expect(ranges()).toEqual([])
    setLink('wifi')
    await pass(1)
    expect(app.all('finished')).toHaveLength(1)
  })

  test('a refusal and a full disk are named, and leave no file', async () => {
    const app = await start()
    const restore = server.control.fault({ kind: 'status', status: 403 })
    await app.files.start(transfer())
    await pass(1)
    restore()
    handset.freeBytes = 1000
    await app.files.start(transfer())
    await pass(1)
    expect(app.all('failed')).toMatchObject([{ reason: 'refused', status: 403 }, { reason: 'no-space' }])
    expect(await app.files.inspect(path)).toBeNull()
  })

  test.each([path, 'book'])(
    'removing %s ends its transfer, running or paused, and its partial file',
    async (target) => {
      for (const paused of [false, true]) {
        const app = await halfway()
        if (paused) await app.files.pause(path)
        await app.files.remove('boo')
        expect(handset.transfers.size + downloadsOnDisk().length).toBeGreaterThan(0)
        await app.files.remove(target)
        await pass(6)
        expect([...handset.transfers.keys(), ...downloadsOnDisk()]).toEqual([])
      }
    },
  )

  onlyOn('ios')('an app woken by a transfer has time to hand over more before it sleeps', async () => {
    const { files } = await start()
    await files.start(transfer())
    await pass(5)
    expect(handset.sleepRequests).toBe(0)
    await pass(20)
    expect(handset.sleepRequests).toBe(1)
  })

  test('a path cannot leave the downloads folder', async () => {
    const { files } = await start()
    await expect(files.remove('../store')).rejects.toThrow("Not a download's path")
  })
})
