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

test('files that no download knows are removed at launch, but not beside a damaged store', async () => {
  const { world, device, download, expectSameAsServer } = await setUp()
  await download('tide', 'fen')
  device.disk.rows.set(`downloads:${device.ref('fen').accountId}/fen`, '{')
  await device.restart()
  await world.wait(1)
  expect(device.files.paths()).toHaveLength(7)
  await device.restart()
  await world.wait(1)
  expect(device.files.paths()).toHaveLength(4)
  expectSameAsServer('tide')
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
