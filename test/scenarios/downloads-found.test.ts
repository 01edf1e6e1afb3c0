import { expect, test } from 'vitest'
import { ACCOUNTS } from '../../demo-server/options'
import { library, setUp as setUpDownloads } from './download-setup'

async function setUp() {
  const setup = await setUpDownloads()
  const { world, device, download } = setup
  await download('tide', 'fen')
  device.core.downloads.add([device.ref('show', 'e2')])
  await world.wait(2)
  const audio = () => device.files.paths().filter((path) => path.endsWith('.mp3'))
  return {
    ...setup,
    audio,
    audioBefore: audio(),
    found: () => device.core.downloads.found.get(),
    /** Starts twice, since what is spared at one start could be swept at the next. */
    async loseRows(matches: (key: string) => boolean = () => true) {
      device.kill()
      for (const key of [...device.disk.rows.keys()].filter(matches)) device.disk.rows.delete(key)
      for (let starts = 0; starts < 2; starts++) {
        await device.restart()
        await world.wait(2)
      }
    },
  }
}

test('after a lost store the audio is listed with its owner, and is back once that owner signs in', async () => {
  const { world, device, audio, audioBefore, found, loseRows, fileRequests, row, expectSameAsServer } =
    await setUp()
  const usedBytes = device.core.downloads.usedBytes.get()
  await loseRows()
  expect(
    found()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Fen', 'Tide', 'e2'])
  expect(found()[0].owner).toMatchObject({ username: 'listener', address: 'https://books.test' })
  expect(device.core.downloads.usedBytes.get()).toBe(usedBytes)

  await world.signIn(device)
  await world.wait(2)
  ;['tide', 'fen'].forEach(expectSameAsServer)
  expect([row('show', 'e2').state, found(), audio()]).toEqual(['complete', [], audioBefore])
  expect([device.core.downloads.recoveredCount.get(), fileRequests().length]).toEqual([3, 6])
  expect(device.core.downloads.cover(device.ref('tide'))).not.toBeNull()
})

test('a book that the server has deleted meanwhile comes back too, and plays offline', async () => {
  const { world, control, device, loseRows, row } = await setUp()
  control.removeItem('tide')
  await loseRows()
  await world.signIn(device)
  await world.wait(2)
  expect(row('tide')).toMatchObject({ state: 'complete', onServer: 'gone' })
  device.setConnection('none')
  await world.until(device.core.player.play(device.ref('tide')))
  await world.wait(2)
  expect(device.audio.now().phase).toBe('playing')
})

test.each(['downloads:', 'downloadManifests:', 'download'])(
  'downloads that lost only their rows under "%s" are whole at the next start, with no network',
  async (prefix) => {
    const { device, loseRows, found, expectSameAsServer } = await setUp()
    device.setConnection('none')
    await loseRows((key) => key.startsWith(prefix))
    ;['tide', 'fen'].forEach(expectSameAsServer)
    expect(found()).toEqual([])
  },
)

test('another user of the server is not given the audio', async () => {
  const { world, device, loseRows, found } = await setUp()
  await loseRows()
  await world.signIn(device, ACCOUNTS.admin)
  await world.wait(30)
  expect([device.core.downloads.rows.all(), found().length]).toEqual([[], 3])
})

test.each([
  ['the whole store', () => true],
  ['the account’s row', (key) => key.startsWith('accounts:')],
])(
  'folders that do not describe themselves are matched to their books after losing %s',
  async (_, matches) => {
    const { world, device, loseRows, found, audio, audioBefore, row, expectSameAsServer } = await setUp()
    const { finished, texts } = device.files.volume
    texts.clear()
    device.files.volume.finished = new Map([...finished].reverse())
    await loseRows(matches)
    expect(
      found()
        .map(({ fileCount }) => fileCount)
        .sort(),
    ).toEqual([1, 2, 3])

    await world.signIn(device)
    await world.wait(10)
    ;['tide', 'fen'].forEach(expectSameAsServer)
    expect([row('show', 'e2').state, found(), audio().sort()]).toEqual(['complete', [], audioBefore.sort()])
  },
)

test('audio that matches nothing stays, with its size, until the listener removes it', async () => {
  const { world, control, device, loseRows, found, audio, row } = await setUp()
  const { folder, totalBytes } = row('tide')
  device.files.volume.texts.clear()
  control.replaceFile('tide', 1)
  await loseRows((key) => key.startsWith('download'))
  await world.wait(10)
  expect(found()).toMatchObject([{ folder, title: null, sizeBytes: totalBytes, fileCount: 3 }])

  await world.until(device.core.downloads.removeFound(folder))
  expect([found(), audio().length]).toEqual([[], 3])
})

test('a download from before folders described themselves gets its description at the next start', async () => {
  const { device, loseRows, found } = await setUp()
  device.files.volume.texts.clear()
  await loseRows(() => false)
  await loseRows()
  expect(
    found()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Fen', 'Tide', 'e2'])
})

test('clearing all downloads removes found audio too', async () => {
  const { world, device, loseRows, found } = await setUp()
  await loseRows()
  await world.until(device.core.downloads.removeAll())
  expect([found(), await device.files.folders()]).toEqual([[], []])
})

test('a download handed to a book’s new id keeps its files, and its folder names the new id', async () => {
  const { world, control, device, loseRows, row, audio, audioBefore } = await setUp()
  control.addBook({ ...library.books[0], id: 'moved' })
  const item = await world.until(device.core.libraries.details.refresh(device.ref('moved')))
  device.core.downloads.carryOver(device.ref('tide'), device.ref('moved'), item)
  await world.wait(2)
  await loseRows((key) => key.startsWith('download'))
  expect([row('tide'), audio()]).toEqual([undefined, audioBefore])
  expect(row('moved')).toMatchObject({ state: 'complete', onServer: 'same' })
})
