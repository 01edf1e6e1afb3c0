import { GATE, onIos, start, startServer, trackPaths } from './support/adapters'
import { handset } from './support/handset'
import { launchPhone } from './support/phone'
import { killProcess, playlist } from './support/system'
import { pass } from './support/time'

beforeEach(startServer)

const path = 'book/one.mp3'
const transfer = () => ({
  path,
  routeId: 'home',
  sourcePath: `${trackPaths()[0]}/download`,
  allowCellular: true,
})
const saved = () => Buffer.from(handset.files.get(`/app/documents/downloads/${path}`) ?? [])

/** A proxy that lets a first look pass, and sends what follows elsewhere. Gives the hosts that were asked. */
function redirectAfterCheck() {
  const { fetch } = handset.server
  const hosts = new Set()
  handset.server.fetch = async (uri, init) => {
    const { host } = new URL(uri)
    hosts.add(host)
    const isRedirected = host === 'books.test' && new Headers(init.headers).get('range') !== 'bytes=0-0'
    const location = uri.replace(host, 'elsewhere.test')
    return isRedirected ? new Response(null, { status: 302, headers: { location } }) : fetch(uri, init)
  }
  return hosts
}

describe.each([
  ['A custom header', () => GATE],
  ['An API key', () => ({ Authorization: `Bearer ${handset.server.control.createApiKey()}` })],
  ['A user agent of its own', () => ({ 'User-Agent': 'let-me-in' })],
  ["A proxy's password", () => ({ Authorization: 'Basic YW5uOndlaXI=' })],
])('%s', (_name, headers) => {
  test('follows no redirect of audio', async () => {
    const app = await start(headers())
    const hosts = redirectAfterCheck()
    const source = { ...app.network.media('home', trackPaths()[0]), mimeType: 'audio/mpeg', durationSec: 60 }
    app.audio.load(1, [source], { index: 0, offsetSec: 0 }, true)
    await pass(2)
    expect([...hosts]).toEqual(['books.test'])
    expect(playlist().sound().soundedSec).toBe(0)
  })

  test('follows no redirect of a download', async () => {
    const app = await start(headers())
    const hosts = redirectAfterCheck()
    await app.files.start(transfer())
    await pass(2)
    expect([...hosts]).toEqual(['books.test'])
    expect(app.all('failed')).toMatchObject([{ reason: 'refused', status: 302 }])
  })

  test("is given to neither iOS's player nor its downloads, which store what they are given", async () => {
    const app = await start(headers())
    const source = { ...app.network.media('home', trackPaths()[0]), mimeType: 'audio/mpeg', durationSec: 60 }
    await app.files.start(transfer())
    expect(handset.transfers.size).toBe(onIos ? 0 : 1)
    app.audio.load(1, [source], { index: 0, offsetSec: 0 }, true)
    await pass(0)
    expect(playlist().engine.sources[0].headers).toEqual(onIos ? undefined : source.headers)
  })
})

test('with a custom header, a download that was cut off continues by range after a restart', async () => {
  const { control } = handset.server
  const restore = control.fault({ kind: 'cut', afterBytes: 20_000 })
  await (await start(GATE)).files.start(transfer())
  await pass(2)
  restore()
  killProcess()
  const app = await start(GATE)
  expect(await app.files.list('book')).toEqual([{ name: 'one.mp3', sizeBytes: 20_000, isFinished: false }])
  await app.files.start(transfer())
  await pass(2)
  expect(saved().equals(Buffer.from(control.fileBytes('tide', 0)))).toBe(true)
  expect(control.requests.map(({ headers }) => headers.range)).toEqual([undefined, 'bytes=20000-'])
})

test('with a custom header, a full disk is named', async () => {
  const app = await start(GATE)
  handset.freeBytes = 1000
  await app.files.start(transfer())
  await pass(2)
  expect(app.all('failed')).toMatchObject([{ reason: 'no-space' }])
})

test("an account with a password uses the system's own player and downloads", async () => {
  const phone = await launchPhone({
    library: { books: [{ id: 'tide', title: 'Tide', files: [60] }] },
    url: null,
  })
  handset.transferBytesPerSec = 100
  await phone.run((core) => core.player.play(phone.ref('tide')))
  await phone.run((core) => core.downloads.add([phone.ref('tide')]))
  await phone.until(() => handset.transfers.size > 0, 5)
  expect(phone.sound().uri).toMatch(/^https:\/\/books.test/)
})
