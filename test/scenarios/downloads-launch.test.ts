import { expect, test } from 'vitest'
import { setUp } from './download-setup'

test('a kill before any one save leaves a download that completes, with no stray files', async () => {
  for (let saves = 0; saves < 4; saves++) {
    const { world, device, download, pace, expectSameAsServer } = await setUp()
    await world.wait(5)
    pace(1)
    let left = saves
    device.disk.beforeWrite = (changes) =>
      changes.some(([key]) => key.startsWith('download')) && left-- === 0 && device.kill()
    await download('tide')
    await world.wait(5)
    expect(left).toBeLessThan(0)
    await device.restart()
    await download('tide')
    await world.wait(10)
    expectSameAsServer('tide')
    expect(device.files.paths()).toHaveLength(4)
  }
})

test('a download whose last file arrived while the app was dead is complete at launch, with no network', async () => {
  const { world, control, device, download, pace, expectSameAsServer } = await setUp()
  pace(2)
  await download('fen')
  await world.wait(2)
  const [{ path }] = device.files.running()
  device.kill()
  device.files.volume.partial.delete(path)
  device.files.volume.finished.set(path, control.fileBytes('fen', 1))
  device.setConnection('none')
  await device.restart()
  await world.wait(1)
  expectSameAsServer('fen')
})

test('a download whose files a backup did not restore is failed, streams meanwhile, and can be retried', async () => {
  const { world, device, download, row, expectSameAsServer } = await setUp()
  await download('tide')
  device.files.volume.finished.clear()
  await device.restart()
  await world.wait(1)
  const { downloads } = device.core
  const ref = device.ref('tide')
  expect(row('tide')).toMatchObject({ state: 'failed', failure: 'files-lost' })
  expect([downloads.local(ref), downloads.cover(ref), downloads.usedBytes.get()]).toEqual([null, null, 0])
  downloads.resume(ref)
  await world.wait(1)
  expectSameAsServer('tide')
})

test('a single lost file is found on request, and is the only one fetched again', async () => {
  const { device, download, row, fileRequests, expectSameAsServer } = await setUp()
  await download('tide')
  device.files.volume.finished.delete(device.files.paths().find((path) => path.endsWith('.mp3')))
  await device.core.downloads.verify(device.ref('tide'))
  expect(row('tide').failure).toBe('files-lost')
  await download('tide')
  expectSameAsServer('tide')
  expect(fileRequests()).toHaveLength(4)
})

test('after a kill in mid-file, what has arrived counts at once, with no network', async () => {
  const { world, control, device, download, pace, activity } = await setUp()
  pace(4)
  await download('tide')
  await world.wait(5)
  device.kill()
  const [part] = device.files.volume.partial.values()
  const onDiskBytes = control.fileBytes('tide').length + part.sizeBytes
  device.setConnection('none')
  await device.restart()
  await world.wait(1)
  expect(part.sizeBytes).toBeGreaterThan(0)
  expect([activity('tide').receivedBytes, device.core.downloads.usedBytes.get()]).toEqual([
    onDiskBytes,
    onDiskBytes,
  ])
})

test('a download that lost one file is not complete at the next start, and is again once the file is back', async () => {
  const { world, device, download, row, expectSameAsServer } = await setUp()
  await download('tide')
  const { finished } = device.files.volume
  const [path, bytes] = [...finished].find(([name]) => name.endsWith('.mp3'))
  finished.delete(path)
  await device.restart()
  await world.wait(1)
  expect(row('tide')).toMatchObject({
    state: 'failed',
    failure: 'files-lost',
    receivedBytes: bytes.length * 2,
  })
  finished.set(path, bytes)
  await world.until(device.core.downloads.verifyAll())
  expectSameAsServer('tide')
})
