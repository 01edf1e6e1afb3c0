import { describe, expect, test } from 'vitest'
import { setUp as setUpDownloads, unscannedDisk, withLongerTags } from './download-setup'

const DAY_MS = 24 * 3600_000

async function setUp(deviceOptions = {}) {
  const disk = unscannedDisk()
  const setup = await setUpDownloads({}, { link: disk.link, ...deviceOptions })
  const { world, device, download, row } = setup
  await download('tide')
  return {
    ...setup,
    ...disk,
    risk: async () => (await world.until(device.core.downloads.removalRisks([row('tide')])))[0]?.risk ?? null,
    async finishAndWaitADay() {
      device.core.settings.change({ removeFinishedDownloads: true })
      device.core.progress.markFinished(device.ref('tide'), 180)
      await world.wait(15)
      return async () => {
        world.time.skip(DAY_MS)
        await device.restart()
        await world.wait(90)
      }
    },
  }
}

const fault = (given) => (setup) => setup.control.fault(given)

describe.each([
  ['the book was deleted on the server', 'gone', ({ control }) => control.removeItem('tide')],
  ['its files vanished there without a scan', 'gone', ({ changeFiles }) => changeFiles(() => null)],
  [
    'a file was replaced by a longer one',
    'changed',
    ({ control }) => control.replaceFile('tide', 2, { durationSec: 90 }),
  ],
  [
    'a file was replaced by one of the same length and size',
    'changed',
    ({ control }) => control.replaceFile('tide', 1),
  ],
  [
    'its files were cut short without a scan',
    'changed',
    ({ changeFiles }) => changeFiles((bytes) => bytes.subarray(0, -5000)),
  ],
  [
    'the account may no longer download',
    'not-allowed',
    fault({ kind: 'status', status: 403, route: '/download' }),
  ],
  ['the server hangs', 'unconfirmed', fault({ kind: 'hang', route: '/download' })],
  ['the device is offline', 'unconfirmed', ({ device }) => device.setConnection('none')],
])('When %s', (_, risk, happen) => {
  test('removing the download needs a question', async () => {
    const setup = await setUp()
    happen(setup)
    expect(await setup.risk()).toBe(risk)
  })

  test('clean-up leaves the download', async () => {
    const setup = await setUp()
    const reopen = await setup.finishAndWaitADay()
    happen(setup)
    await reopen()
    expect(setup.row('tide').state).toBe('complete')
    expect(setup.device.files.paths().filter((path) => path.endsWith('.mp3'))).toHaveLength(3)
  })
})

test.each([
  ['as it was', () => {}],
  ['with new tags', ({ changeFiles }) => changeFiles(withLongerTags)],
  ['behind a proxy that drops ranges', fault({ kind: 'no-ranges' })],
  ['once the token has been renewed', ({ control }) => control.expireAccessTokens()],
])('audio that the server shows %s needs no question, and clean-up removes it', async (_, happen) => {
  const setup = await setUp()
  const reopen = await setup.finishAndWaitADay()
  happen(setup)
  expect(await setup.risk()).toBeNull()
  await reopen()
  expect([setup.row('tide'), await setup.device.files.folders()]).toEqual([undefined, []])
})

test('an unfinished download is cancelled without asking the server', async () => {
  const { world, control, device, download, pace, row } = await setUp()
  pace(10)
  await download('fen')
  control.removeItem('fen')
  expect(await world.until(device.core.downloads.removalRisks([row('fen')]))).toEqual([])
})

test('of many downloads, just the only copies are named', async () => {
  const { world, control, device, download } = await setUp()
  await download('moor', 'fen')
  control.removeItem('moor')
  const { downloads } = device.core
  expect(await world.until(downloads.removalRisks(downloads.rows.all()))).toMatchObject([
    { download: { title: 'Moor' }, risk: 'gone' },
  ])
})

test('the storage limit passes over an only copy, and makes room with the next oldest', async () => {
  const { world, control, device, row } = await setUp()
  const { settings, shows, downloads, automaticDownloads } = device.core
  const episodes = () =>
    downloads.rows
      .all()
      .flatMap(({ ref }) => ref.episodeId ?? [])
      .sort()
  shows.change(device.ref('show'), { autoDownloadCount: 3 })
  await world.wait(10)
  const [oldest, , newest] = ['e1', 'e2', 'e3'].sort((a, b) => row('show', a).serial - row('show', b).serial)
  control.replaceFile('show', ['e1', 'e2', 'e3'].indexOf(oldest))

  settings.change({ autoDownloadCurrent: true, autoDownloadLimitBytes: row('show', 'e1').totalBytes * 2.5 })
  shows.change(device.ref('show'), { autoDownloadCount: 0 })
  await world.wait(10)
  expect(episodes()).toEqual([oldest, newest].sort())
  expect(automaticDownloads.overLimit.get()).toBe(0)
})

test('a download follows live news of its audio on the server', async () => {
  const { world, control, download, row } = await setUp({ live: true })
  await download('fen')
  await world.wait(10)
  control.replaceFile('tide', 0, { durationSec: 300 })
  control.removeItem('fen')
  await world.wait(1)
  expect([row('tide').onServer, row('fen').onServer]).toEqual(['changed', 'gone'])
})

test('on a full disk a download still plays, and deleting it frees its space', async () => {
  const { world, device } = await setUp()
  device.disk.full = true
  device.setConnection('none')
  await device.restart()
  await world.until(device.core.player.play(device.ref('tide')))
  await world.wait(2)
  expect(device.audio.now().phase).toBe('playing')
  await world.until(device.core.downloads.remove(device.ref('tide')))
  expect(await device.files.folders()).toEqual([])
})

test('a download that a read-only disk will not let go of says so, and stays playable', async () => {
  const { world, device, expectSameAsServer } = await setUp()
  device.files.volume.isReadOnly = true
  await expect(world.until(device.core.downloads.remove(device.ref('tide')))).rejects.toThrow('EROFS')
  expectSameAsServer('tide')
})

test.each([
  ['failed', 'gone', ({ control }) => control.removeItem('tide')],
  ['queued', 'unconfirmed', ({ device }) => device.setConnection('none')],
])('what is left of a download still needs a question when its repair is %s', async (state, risk, happen) => {
  const setup = await setUp()
  const { world, device, row } = setup
  device.files.volume.finished.delete(device.files.paths().find((path) => path.endsWith('.mp3')))
  await device.core.downloads.verifyAll()
  happen(setup)
  device.core.downloads.resume(device.ref('tide'))
  await world.wait(5)
  await device.restart()
  await world.wait(1)
  expect([row('tide').state, await setup.risk()]).toEqual([state, risk])
})
