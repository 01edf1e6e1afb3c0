import { expect, test } from 'vitest'
import { ACCOUNTS } from '../../demo-server/options'
import { ADDRESS } from '../fakes/world'
import { setUp, unscannedDisk, withLongerTags } from './download-setup'

const stallInFourthFile = { kind: 'stall', route: '/download', skip: 3, times: 1 }

function timesAsked(requests) {
  const paths = requests.map(({ path }) => path)
  return [...new Set(paths)].map((path) => paths.filter((other) => other === path).length)
}

test.each([
  ['', false],
  [', also across a restart', true],
])(
  'a stalled file is noticed and continued, and finished files are not fetched again%s',
  async (_, restarts) => {
    const { world, control, device, download, activity, fileRequests, expectSameAsServer } = await setUp()
    control.fault(stallInFourthFile)
    await download('moor')
    await world.wait(15)
    expect(activity('moor').bytesPerSec).toBe(0)
    if (restarts) await device.restart()
    await world.wait(20)
    expectSameAsServer('moor')
    expect(timesAsked(fileRequests())).toEqual([1, 1, 1, 2, 1, 1, 1, 1, 1, 1])
    expect(fileRequests()[4].headers.range).toBe(
      `bytes=${Math.floor(control.fileBytes('moor', 3).length / 2)}-`,
    )
  },
)

test.each([
  ['a file stalls', stallInFourthFile],
  ['the server never answers', { kind: 'hang', route: '/api/items/moor' }],
])('cancelling works at once while %s', async (_, fault) => {
  const { control, device, download } = await setUp()
  control.fault(fault)
  await download('moor')
  await device.core.downloads.remove(device.ref('moor'))
  expect([device.core.downloads.rows.all(), device.files.paths(), device.files.running()]).toEqual([
    [],
    [],
    [],
  ])
})

test('a file whose reply never begins is asked for again', async () => {
  const { world, control, download, expectSameAsServer } = await setUp()
  control.fault({ kind: 'hang', route: '/download', times: 1 })
  await download('tide')
  await world.wait(35)
  expectSameAsServer('tide')
})

test('a download resumed after its token expired uses a fresh one, and matches byte for byte', async () => {
  const { world, device, download, pace, fileRequests, expectSameAsServer } = await setUp({
    accessTokenSec: 20,
  })
  pace(2)
  await download('tide')
  device.core.downloads.pause(device.ref('tide'))
  await world.wait(40)
  device.core.downloads.resume(device.ref('tide'))
  await world.wait(10)
  expectSameAsServer('tide')
  expect(fileRequests().map(({ status }) => status)).toEqual([200, 206, 200, 200])
})

test('a token that the server refuses early is renewed', async () => {
  const { world, control, download, pace, fileRequests, expectSameAsServer } = await setUp()
  pace(2)
  await download('tide')
  control.expireAccessTokens()
  await world.wait(10)
  expectSameAsServer('tide')
  expect(fileRequests().map(({ status }) => status)).toEqual([200, 401, 200, 200])
})

test('a download waits through a sign-out and carries on after signing in', async () => {
  const { world, device, download, pace, activity, expectSameAsServer } = await setUp()
  pace(2)
  await download('tide')
  await world.until(device.core.accounts.signOut(device.ref('tide').accountId))
  await world.wait(600)
  expect(activity('tide').waitingFor).toBe('signed-out')
  await world.signIn(device)
  await world.wait(10)
  expectSameAsServer('tide')
})

test('a download carries on by range at a new address', async () => {
  const moved = 'https://moved.test'
  let isOldAddressOpen = true
  function link(request, send) {
    if (request.url.startsWith(moved)) return send(new Request(request.url.replace(moved, ADDRESS), request))
    return isOldAddressOpen ? send(request) : Promise.reject(new TypeError('fetch failed: ECONNREFUSED'))
  }
  const { world, control, device, download, fileRequests, expectSameAsServer } = await setUp({}, { link })
  control.fault(stallInFourthFile)
  await download('moor')
  isOldAddressOpen = false
  control.resetConnections()
  await world.wait(20)
  const edit = { address: moved, secondAddress: '', label: '', headers: [] }
  expect(await world.until(device.core.accounts.edit(device.ref('moor').accountId, edit))).toEqual({
    outcome: 'saved',
  })
  await world.wait(10)
  expectSameAsServer('moor')
  expect(fileRequests().map(({ status }) => status)).toEqual([
    200, 200, 200, 200, 206, 200, 200, 200, 200, 200, 200,
  ])
})

test('a link that breaks again and again gets there while each try brings something', async () => {
  const { world, control, download, expectSameAsServer } = await setUp()
  control.fault({
    kind: 'cut',
    route: '/download',
    afterBytes: Math.ceil(control.fileBytes('fen').length / 10),
  })
  await download('fen')
  await world.wait(5)
  expectSameAsServer('fen')
})

test('a file that the server keeps failing ends in a failure, without holding up the others', async () => {
  const { world, control, download, row, activity, fileRequests, expectSameAsServer } = await setUp()
  control.fault({ kind: 'status', status: 500, route: /(tide|moor)\/file/ })
  await download('tide', 'moor', 'fen')
  expectSameAsServer('fen')
  expect(activity('tide').waitingFor).toBe('retry')
  await world.wait(300)
  expect(row('tide')).toMatchObject({ state: 'failed', failure: 'server' })
  expect(timesAsked(fileRequests())).toEqual([8, 8, 1, 1])
})

test('a file in a disc folder with umlauts and quotes is stored under our own relative name', async () => {
  const files = [
    { durationSec: 30, name: 'Disc 1/„Größe“ – Jörg’s #1.mp3' },
    { durationSec: 30, codec: 'aac' },
  ]
  const { world, device, download, expectSameAsServer } = await setUp({
    library: { books: [{ id: 'tide', title: '../Über', files }] },
  })
  await download('tide')
  expectSameAsServer('tide')
  const names = device.files.paths().map((path) => path.replace(/[0-9a-f-]{36}/g, 'ID'))
  expect(names.sort()).toEqual(['ID/ID.m4a', 'ID/ID.mp3', 'ID/cover.jpg'])
  expect([...device.disk.rows.values()].join()).not.toContain('file://')
  device.setConnection('none')
  await world.until(device.core.player.play(device.ref('tide')))
  await world.wait(2)
  expect(device.audio.now().phase).toBe('playing')
})

test('a web page sent with status 200 fails the download, and is not kept', async () => {
  const { world, control, device, download, row } = await setUp()
  control.fault({ kind: 'html', status: 200, route: /download|cover/ })
  await download('tide')
  await world.wait(5)
  expect(row('tide')).toMatchObject({ state: 'failed', failure: 'bad-file' })
  expect([device.core.downloads.local(device.ref('tide')), device.files.paths()]).toEqual([null, []])
})

test.each([
  ['text of the right size', (bytes) => Buffer.alloc(bytes.length, '<p>Sign in</p>\n')],
  ['audio that ends early', (bytes) => bytes.subarray(0, -1)],
])('%s is not taken for the file', async (_, spoil) => {
  async function link(request, send) {
    const response = await send(request)
    return request.url.endsWith('/download')
      ? new Response(spoil(Buffer.from(await response.arrayBuffer())))
      : response
  }
  const { world, download, row } = await setUp({}, { link })
  await download('tide')
  await world.wait(5)
  expect(row('tide')).toMatchObject({ state: 'failed', failure: 'bad-file' })
})

test('a file replaced on the server is fetched whole, never spliced onto the old one', async () => {
  const { world, control, device, download, pace, fileRequests, expectSameAsServer } = await setUp()
  pace(2)
  await download('tide')
  await world.wait(2)
  device.core.downloads.pause(device.ref('tide'))
  control.replaceFile('tide', 1)
  device.core.downloads.resume(device.ref('tide'))
  await world.wait(10)
  expectSameAsServer('tide')
  expect(fileRequests().map(({ headers }) => headers.range)).toEqual([
    undefined,
    undefined,
    undefined,
    undefined,
  ])
  expect(device.files.paths()).toHaveLength(4)
})

test('a file replaced while an earlier one downloads is found at its new address', async () => {
  const { world, control, download, pace, expectSameAsServer } = await setUp()
  pace(2)
  await download('tide')
  control.replaceFile('tide', 2, { durationSec: 90 })
  await world.wait(10)
  expectSameAsServer('tide')
})

test('an item deleted on the server before it has arrived fails, and says so', async () => {
  const { world, control, download, pace, row } = await setUp()
  pace(2)
  await download('tide')
  control.removeItem('tide')
  await world.wait(5)
  expect(row('tide')).toMatchObject({ state: 'failed', failure: 'gone' })
})

test.each([
  ['larger', withLongerTags],
  ['smaller', (bytes) => bytes.subarray(0, -128)],
])(
  'a file that retagging made %s than the server has stored downloads, and stays complete',
  async (_, retag) => {
    const { link, changeFiles } = unscannedDisk()
    const { world, control, device, download, row } = await setUp({}, { link })
    changeFiles(retag)
    await download('fen')
    await world.until(device.core.downloads.refresh(device.ref('fen').accountId))
    device.setConnection('none')
    await device.restart()
    await world.wait(1)
    const totalBytes = retag(control.fileBytes('fen')).length * 2
    expect(row('fen')).toMatchObject({ state: 'complete', totalBytes, receivedBytes: totalBytes })
  },
)

test('a reply with no length that ends early is not taken for the file', async () => {
  const { world, control, download, row } = await setUp()
  control.fault({ kind: 'end-early', route: '/download', afterBytes: 20_000 })
  await download('fen')
  await world.wait(5)
  expect(row('fen')).toMatchObject({ state: 'failed', failure: 'bad-file' })
})

test('a transfer over plain http does not outlive the network on which its address was trusted', async () => {
  const { world, device, download, pace } = await setUp()
  await world.until(device.core.accounts.remove(device.ref('tide').accountId))
  const leaveHome = world.addAddress('http://home.test')
  await world.signIn(device, ACCOUNTS.listener, 'http://home.test')
  pace(20)
  await download('tide')
  expect(device.files.running()).not.toEqual([])
  leaveHome()
  device.setNetwork('cafe')
  await world.wait(1)
  expect(device.files.running()).toEqual([])
})
