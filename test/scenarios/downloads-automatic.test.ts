import { expect, test } from 'vitest'
import { setUp as setUpDownloads } from './download-setup'

const HOUR_MS = 3600_000
const book = (id: string, sequence?: string) => ({
  id,
  title: id,
  files: [60],
  series: sequence ? [{ name: 'Coast', sequence }] : [],
})
const episode = (day: number) => ({
  id: `e${day}`,
  title: `e${day}`,
  durationSec: 60,
  publishedAtMs: Date.UTC(2026, 0, day),
})
const library = {
  books: [book('tide', '1'), book('ebb', '2'), book('flood', '10'), book('fen')],
  shows: [{ id: 'show', title: 'Show', episodes: [1, 2, 3].map(episode) }],
}

async function setUp(settings = {}) {
  const setup = await setUpDownloads({ library })
  const { world, device, control } = setup
  await world.until(device.core.libraries.refresh())
  device.core.settings.change(settings)
  return {
    ...setup,
    fileBytes: control.fileBytes('tide').length,
    held: () =>
      device.core.downloads.rows
        .all()
        .map(({ ref }) => ref.episodeId ?? ref.itemId)
        .sort(),
    async listen(id: string, seconds = 10, fromSec?: number) {
      await world.until(device.core.player.play(device.ref(id), { fromSec }))
      await world.wait(seconds)
      device.core.player.pause()
      await world.wait(5)
    },
    async passHours(hours: number) {
      world.time.skip(hours * HOUR_MS)
      await world.wait(10)
    },
    async follow(autoDownloadCount: number) {
      device.core.shows.change(device.ref('show'), { autoDownloadCount })
      await world.wait(5)
    },
  }
}

test('nothing is downloaded or removed until the listener opts in', async () => {
  const { device, listen, download, held, passHours } = await setUp()
  await listen('tide')
  await download('fen')
  device.core.progress.markFinished(device.ref('fen'), 60)
  await passHours(48)
  expect(held()).toEqual(['fen'])
})

test('the current book and the next in its series are downloaded, and follow the listener', async () => {
  const { listen, held, row } = await setUp({ autoDownloadCurrent: true, autoDownloadNextInSeries: true })
  await listen('tide')
  expect(held()).toEqual(['ebb', 'tide'])
  expect(row('ebb')).toMatchObject({ state: 'complete', automatic: true })
  await listen('ebb')
  expect(held()).toEqual(['ebb', 'flood', 'tide'])
})

test('the newest episodes of a chosen show are downloaded as they appear, unless played', async () => {
  const { control, device, follow, held, passHours } = await setUp()
  device.core.progress.markFinished(device.ref('show', 'e2'), 60)
  await follow(2)
  expect(held()).toEqual(['e3'])
  control.addEpisode('show', episode(4))
  await passHours(1)
  expect(held()).toEqual(['e3', 'e4'])
})

test('what the listener removed is not downloaded again, even after a restart', async () => {
  const { device, listen, follow, held, passHours } = await setUp({ autoDownloadCurrent: true })
  await listen('tide')
  await follow(1)
  expect(held()).toEqual(['e3', 'tide'])
  await device.core.downloads.remove(device.ref('tide'))
  await device.core.downloads.removeAll()
  await device.restart()
  await listen('tide')
  await passHours(2)
  expect(held()).toEqual([])
})

test('automatic downloads stay within the limit, and make room only from their own kind', async () => {
  const { control, device, download, follow, held, passHours, fileBytes } = await setUp()
  device.core.settings.change({ autoDownloadLimitBytes: fileBytes * 2.5 })
  await download('tide', 'fen')
  await follow(3)
  expect(held()).toEqual(['e2', 'e3', 'fen', 'tide'])
  expect(device.core.automaticDownloads.overLimit.get()).toBe(1)

  await follow(2)
  control.addEpisode('show', episode(4))
  await passHours(1)
  expect(held()).toEqual(['e3', 'e4', 'fen', 'tide'])
  expect(device.core.automaticDownloads.overLimit.get()).toBe(0)
})

test('an automatic download that the listener also asks for is never evicted', async () => {
  const { device, follow, held, passHours } = await setUp()
  await follow(2)
  device.core.downloads.add([device.ref('show', 'e2')])
  await follow(1)
  device.core.settings.change({ autoDownloadLimitBytes: 0 })
  await passHours(48)
  expect(held()).toEqual(['e2', 'e3'])
})

test('a book heard in the last day does not make room', async () => {
  const { device, listen, held, passHours, fileBytes } = await setUp({ autoDownloadCurrent: true })
  device.core.settings.change({ autoDownloadLimitBytes: fileBytes * 1.5 })
  await listen('tide')
  await listen('fen')
  expect(held()).toEqual(['tide'])
  await passHours(25)
  expect(held()).toEqual(['fen'])
})

test('automatic downloads wait for Wi-Fi, and for the listener’s own', async () => {
  const { world, device, follow, download, pace, row, fileRequests } = await setUp()
  device.setConnection('cellular')
  await follow(3)
  expect(fileRequests()).toEqual([])
  pace(10)
  device.setConnection('unmetered')
  await world.wait(5)
  await download('fen')
  await world.wait(8)
  expect(row('fen').state).toBe('downloading')
})

test('clean-up removes a download a day after its true end or a mark, not when it only shows as finished', async () => {
  const { device, download, listen, held, passHours } = await setUp({ removeFinishedDownloads: true })
  await download('tide', 'ebb', 'fen')
  await listen('tide', 6, 55)
  device.core.progress.markFinished(device.ref('ebb'), 60)
  await listen('fen', 2.2, 57)
  device.core.player.close()
  await passHours(23)
  expect(held()).toEqual(['ebb', 'fen', 'tide'])
  await passHours(2)
  expect(held()).toEqual(['fen'])
  expect(device.files.paths()).toHaveLength(2)
})

test('clean-up spares a download with unsent progress until it is sent', async () => {
  const { device, download, listen, held, passHours } = await setUp({ removeFinishedDownloads: true })
  await download('tide')
  device.setConnection('none')
  await listen('tide', 6, 55)
  device.core.player.close()
  await passHours(72)
  expect(held()).toEqual(['tide'])
  device.setConnection('unmetered')
  await passHours(0)
  await passHours(1)
  expect(held()).toEqual([])
})

test('clean-up spares what is loaded, the only copy, and what was fetched to be heard again', async () => {
  const { world, control, device, download, listen, held, passHours } = await setUp({
    removeFinishedDownloads: true,
  })
  const finish = (id: string) => device.core.progress.markFinished(device.ref(id), 60)
  finish('ebb')
  await world.wait(60)
  await download('tide', 'ebb', 'fen', 'flood')
  await listen('tide')
  ;['fen', 'flood'].forEach(finish)
  control.setProgress('tide', { isFinished: true })
  await world.until(device.core.sync.refresh(device.ref('tide').accountId))
  control.removeItem('fen')
  await world.until(device.core.downloads.refresh(device.ref('fen').accountId))
  await passHours(48)
  expect(held()).toEqual(['ebb', 'fen', 'tide'])
  device.core.player.close()
  await passHours(1)
  expect(held()).toEqual(['ebb', 'fen'])
})

test('making a choice downloads what it asks for, even after all downloads were cleared', async () => {
  const { world, device, download, listen, follow, held } = await setUp()
  await download('tide')
  device.core.downloads.add([device.ref('show', 'e3')])
  await listen('tide')
  await world.until(device.core.downloads.removeAll())
  device.core.settings.change({ autoDownloadCurrent: true })
  await world.wait(5)
  expect(held()).toEqual(['tide'])
  await follow(1)
  expect(held()).toEqual(['e3', 'tide'])
})

test('what is left out because the listener removed it is named, and can be let in again', async () => {
  const { world, device, listen, held } = await setUp({ autoDownloadCurrent: true })
  const { downloads, automaticDownloads } = device.core
  await listen('tide')
  await world.until(downloads.removeAll())
  await world.wait(5)
  expect([held(), automaticDownloads.declined.get()]).toEqual([[], [device.ref('tide')]])
  automaticDownloads.allowDeclined()
  await world.wait(5)
  expect([held(), automaticDownloads.declined.get()]).toEqual([['tide'], []])
})
