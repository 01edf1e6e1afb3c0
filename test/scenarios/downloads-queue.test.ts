import { expect, test } from 'vitest'
import { ACCOUNTS } from '../../demo-server/options'
import { library, setUp } from './download-setup'

test('two downloads run at a time, in the order that they were added', async () => {
  const { world, device, download, pace, row, activity, expectSameAsServer } = await setUp()
  pace(4)
  await download('tide', 'moor', 'fen')
  expect(['tide', 'moor', 'fen'].map((id) => row(id).state)).toEqual(['downloading', 'downloading', 'queued'])
  expect(device.files.running()).toHaveLength(2)
  expect([activity('fen').waitingFor, row('fen').totalBytes > 0]).toEqual(['turn', true])
  await world.wait(13)
  expect(['tide', 'moor', 'fen'].map((id) => row(id).state)).toEqual([
    'complete',
    'downloading',
    'downloading',
  ])
  await world.wait(30)
  ;['tide', 'moor', 'fen'].forEach(expectSameAsServer)
})

test('where the system queues transfers, it gets all the files of the two running downloads', async () => {
  const { world, device, download, pace, expectSameAsServer } = await setUp()
  device.files.volume.transferLimit = 100
  pace(4)
  await download('tide', 'moor', 'fen')
  expect(device.files.running()).toHaveLength(13)
  await world.wait(10)
  ;['tide', 'moor', 'fen'].forEach(expectSameAsServer)
})

test('the system gets the rest of the queue while the app is away, and two remain when it is back', async () => {
  const { world, device, download, pace, row, expectSameAsServer } = await setUp()
  device.files.volume.transferLimit = 100
  pace(10)
  await download('tide', 'moor', 'fen')
  device.setLocked(true)
  await world.wait(1)
  expect(device.files.running()).toHaveLength(15)
  device.setLocked(false)
  await world.wait(1)
  expect([row('fen').state, device.files.running().length]).toEqual(['queued', 13])
  await world.wait(20)
  ;['tide', 'moor', 'fen'].forEach(expectSameAsServer)
})

test('files that arrived while the app slept count, even if it wakes offline', async () => {
  const { world, control, device, download, pace, expectSameAsServer } = await setUp()
  device.files.volume.transferLimit = 100
  pace(10)
  await download('fen')
  const { finished } = device.files.volume
  device.files.running().forEach(({ path }, index) => finished.set(path, control.fileBytes('fen', index)))
  device.setConnection('none')
  await world.wait(1)
  expectSameAsServer('fen')
})

test('the queue moves on while the phone is locked and its timers are frozen', async () => {
  const { world, control, device, download, pace, expectSameAsServer } = await setUp()
  pace(2)
  await download('tide', 'moor', 'fen')
  device.setLocked(true)
  control.fault({ kind: 'cut', route: '/download', times: 1 })
  await world.wait(1)
  expect(device.files.running()).toHaveLength(2)
  await world.wait(30)
  ;['tide', 'moor', 'fen'].forEach(expectSameAsServer)
})

test('progress and speed are live, and a tick saves nothing and touches no row', async () => {
  const { world, control, device, download, pace, activity } = await setUp()
  pace(10)
  await download('tide')
  const changes = []
  device.disk.beforeWrite = (written) =>
    changes.push(...written.filter(([key]) => key.startsWith('download')))
  device.core.downloads.rows.watchAll(() => changes.push('row'))
  await world.wait(14)
  const fileBytes = control.fileBytes('tide').length
  expect(activity('tide').receivedBytes / fileBytes).toBeCloseTo(1.5, 1)
  expect(activity('tide').bytesPerSec / fileBytes).toBeCloseTo(0.1, 2)
  expect(device.core.downloads.usedBytes.get()).toBe(activity('tide').receivedBytes)
  expect(changes).toEqual([])
})

test('with Wi-Fi only, a download waits on cellular and stops when Wi-Fi is lost', async () => {
  const { world, device, download, pace, activity, fileRequests, expectSameAsServer } = await setUp()
  pace(4)
  device.setConnection('cellular')
  await download('tide')
  expect([activity('tide').waitingFor, fileRequests()]).toEqual(['wifi', []])

  device.setConnection('unmetered')
  await world.wait(2)
  expect(device.files.running()).toMatchObject([{ allowCellular: false }])
  device.setConnection('cellular')
  await world.wait(60)
  expect([activity('tide').waitingFor, device.files.running()]).toEqual(['wifi', []])

  device.core.settings.change({ wifiOnly: false })
  await world.wait(1)
  expect(device.files.running()).toMatchObject([{ allowCellular: true }])
  await world.wait(12)
  expectSameAsServer('tide')
})

test('a download asked for offline says why it waits, and starts by itself', async () => {
  const { world, control, device, download, row, activity, expectSameAsServer } = await setUp()
  await world.until(device.core.libraries.refresh())
  device.setConnection('none')
  await download('tide')
  expect([row('tide').title, activity('tide').waitingFor]).toEqual(['Tide', 'offline'])

  const restore = control.fault({ kind: 'refuse' })
  device.setConnection('unmetered')
  await world.wait(400)
  expect(activity('tide').waitingFor).toBe('unreachable')
  restore()
  await world.wait(30)
  expectSameAsServer('tide')
})

test('a paused download lets the next one run, stays paused after a restart, and goes on by range', async () => {
  const { world, device, download, pace, row, activity, fileRequests, expectSameAsServer } = await setUp()
  pace(4)
  await download('tide', 'moor', 'fen')
  device.core.downloads.pause(device.ref('tide'))
  await world.wait(1)
  const { receivedBytes } = activity('tide')
  expect([row('fen').state, receivedBytes > 0]).toEqual(['downloading', true])

  await device.restart()
  await world.wait(60)
  expect([row('tide').state, activity('tide').receivedBytes]).toEqual(['paused', receivedBytes])
  device.core.downloads.resume(device.ref('tide'))
  await world.wait(12)
  expectSameAsServer('tide')
  const ranges = fileRequests()
    .filter(({ path }) => path.includes('/tide/'))
    .map(({ headers }) => headers.range)
  expect(ranges).toEqual([undefined, `bytes=${receivedBytes}-`, undefined, undefined])
})

test('quick pauses, resumes and removals never start a file twice or leave one behind', async () => {
  const { world, device, pace, expectSameAsServer } = await setUp()
  const { downloads } = device.core
  const ref = device.ref('tide')
  pace(1)
  for (let turns = 0; turns < 40; turns++) {
    downloads.add([ref])
    for (let turn = 0; turn < turns * 5; turn++) await Promise.resolve()
    downloads.pause(ref)
    downloads.resume(ref)
    await world.wait(turns / 100)
    void downloads.remove(ref)
  }
  downloads.add([ref])
  await world.wait(5)
  expectSameAsServer('tide')
  expect(device.files.paths()).toHaveLength(4)
  expect(device.core.log.text()).not.toContain('twice')
})

test('a download that cannot fit fails with "Not enough space" before any byte, and the next one runs', async () => {
  const { world, control, device, download, row, fileRequests, expectSameAsServer } = await setUp()
  device.files.volume.capacityBytes = 50e6 + control.fileBytes('moor').length * 5
  await download('moor', 'fen')
  expect(row('moor')).toMatchObject({ state: 'failed', failure: 'no-space' })
  expectSameAsServer('fen')
  expect(fileRequests()).toHaveLength(2)

  device.files.volume.capacityBytes = 1e9
  device.core.downloads.resume(device.ref('moor'))
  await world.wait(1)
  expectSameAsServer('moor')
})

test('a disk that fills up during a download fails it and keeps what arrived', async () => {
  const { world, device, download, pace, row, fileRequests, expectSameAsServer } = await setUp()
  pace(2)
  await download('tide')
  await world.wait(2)
  device.files.volume.capacityBytes = 0
  await world.wait(1)
  expect(row('tide')).toMatchObject({ state: 'failed', failure: 'no-space' })
  device.files.volume.capacityBytes = 1e9
  await download('tide')
  await world.wait(5)
  expectSameAsServer('tide')
  expect(fileRequests()).toHaveLength(4)
})

test('an account without the permission is told so, and so is one that loses it', async () => {
  const refused = await setUp({}, { account: ACCOUNTS.noDownload })
  expect(refused.device.core.downloads.add([refused.device.ref('tide')])).toBe('not-allowed')
  expect(refused.device.core.downloads.rows.all()).toEqual([])

  const { control, download, row } = await setUp()
  control.fault({ kind: 'status', status: 403, route: '/download' })
  await download('tide')
  expect(row('tide')).toMatchObject({ state: 'failed', failure: 'not-allowed' })
})

test('deleting a server removes its downloads and no others; clearing removes all', async () => {
  const { world, device, download, pace } = await setUp()
  const { downloads, accounts } = device.core
  await download('tide')
  pace(10)
  await download('moor')
  const first = accounts.activeId.get()
  world.addServer('https://other.test', { seed: 2, library })
  const second = await world.signIn(device, ACCOUNTS.listener, 'https://other.test')
  pace(0.1)
  await download('tide')

  await world.until(accounts.remove(first))
  await world.wait(1)
  expect(downloads.rows.all().map(({ ref }) => ref.accountId)).toEqual([second])
  expect([device.files.paths().length, device.files.running()]).toEqual([4, []])
  expect([...device.disk.rows.keys()].filter((key) => key.includes(first))).toEqual([])

  await world.until(downloads.removeAll())
  expect([downloads.rows.all(), device.files.paths(), downloads.usedBytes.get()]).toEqual([[], [], 0])
})

test('a format that the device cannot decode is refused before any byte, and never passes for ready', async () => {
  const books = [{ id: 'lossless', title: 'Lossless', durationSec: 60, codec: 'alac' }]
  const { device, download, row, fileRequests } = await setUp({ library: { books } })
  await download('lossless')
  expect(row('lossless')).toMatchObject({ title: 'Lossless', state: 'failed', failure: 'format' })
  expect(fileRequests()).toEqual([])

  device.audio.traits.undecodable = []
  await download('lossless')
  expect(row('lossless').state).toBe('complete')
})

test('where the app never sleeps, two downloads run at a time in the background too', async () => {
  const { world, device, download, pace, row } = await setUp()
  Object.assign(device.files.volume, { transferLimit: 2000, hasSystemQueue: false })
  pace(10)
  await download('tide', 'moor', 'fen')
  device.ports.device.inForeground.set(false)
  await world.wait(1)
  expect(['tide', 'moor', 'fen'].map((id) => row(id).state)).toEqual(['downloading', 'downloading', 'queued'])
})
