import { expect, test } from 'vitest'
import { setUp } from './download-setup'

const long = (id: string) => ({
  id,
  title: id,
  durationSec: 3000,
  codec: 'mp3',
  files: [{ durationSec: 3000, kbps: 8 }],
})
const longBooks = { library: { books: [long('tide'), long('moor')] } }

async function listen({ world, device }, id: string, seconds: number, fromSec?: number) {
  await world.until(device.core.player.play(device.ref(id), { fromSec }))
  await world.wait(seconds)
}

test('Acceptance 4, Offline playback, and 5, Offline sync: a download plays in airplane mode and syncs after it', async () => {
  const setup = await setUp()
  const { world, control, device, download, progress } = setup
  await download('tide')
  device.setConnection('none')
  await listen(setup, 'tide', 70)
  expect(device.audio.now()).toMatchObject({
    phase: 'playing',
    source: { uri: expect.stringMatching(/^file:/) },
  })
  expect(progress('tide').dirty).toBe(true)
  expect(progress('tide').positionSec).toBeGreaterThan(68)

  device.core.player.pause()
  await world.wait(1)
  device.setConnection('unmetered')
  await world.wait(30)
  expect(control.progress('tide').currentTime).toBeCloseTo(70, 0)
  expect(progress('tide').dirty).toBe(false)
})

test('Acceptance 9, Episode download: only that episode is complete', async () => {
  const { world, device, fileRequests } = await setUp()
  const { downloads } = device.core
  downloads.add([device.ref('show', 'e2')])
  await world.wait(1)
  expect(downloads.rows.all()).toMatchObject([{ title: 'e2', byline: 'Show', state: 'complete' }])
  expect(fileRequests()).toHaveLength(1)
  expect(downloads.local(device.ref('show', 'e1'))).toBeNull()
  expect(downloads.savedDetails(device.ref('show')).episodes.map(({ id }) => id)).toEqual(['e2'])
})

test('reconnecting keeps what was heard offline, even when the library refreshes first', async () => {
  const setup = await setUp(longBooks)
  const { world, control, device, download, progress } = setup
  await download('tide')
  await listen(setup, 'tide', 5, 595)
  device.core.player.pause()
  await world.wait(2)
  expect(control.progress('tide').currentTime).toBeCloseTo(600, 0)

  device.setConnection('none')
  await listen(setup, 'tide', 30, 2370)
  device.core.player.pause()
  await world.wait(1)
  const shown = []
  device.core.progress.rows.watchAll(() => shown.push(progress('tide').positionSec))
  device.setConnection('unmetered')
  await world.until(device.core.libraries.refresh())
  await world.wait(15)
  expect(control.progress('tide').currentTime).toBeCloseTo(2400, 0)
  expect(new Set(shown.map(Math.round))).toEqual(new Set([2400]))
})

test('a place reached offline survives a kill and goes up later', async () => {
  const setup = await setUp(longBooks)
  const { world, control, device, download, progress } = setup
  await download('tide')
  const restore = control.fault({ kind: 'refuse' })
  await listen(setup, 'tide', 30, 690)
  await device.restart()
  expect(progress('tide').positionSec).toBeGreaterThanOrEqual(718)
  expect(device.core.downloads.local(device.ref('tide'))).not.toBeNull()
  restore()
  await world.wait(15)
  expect(control.progress('tide').currentTime).toBe(progress('tide').positionSec)
})

test('a book finished offline is finished on the server, dated when it happened', async () => {
  const setup = await setUp(longBooks)
  const { world, control, device, download } = setup
  await download('tide', 'moor')
  device.setConnection('none')
  const endMs = world.time.nowMs() + 30_000
  await listen(setup, 'tide', 32, 2970)
  await listen(setup, 'moor', 60)
  device.core.player.pause()
  await world.wait(1)
  world.time.skip(24 * 3600_000)
  device.setConnection('unmetered')
  await world.wait(15)
  expect(control.progress('tide').isFinished).toBe(true)
  expect(Math.abs(control.progress('tide').finishedAt - endMs)).toBeLessThan(3000)
  expect(control.progress('moor').currentTime).toBeCloseTo(60, 0)
})

test('a download takes new chapters without fetching the audio again', async () => {
  const { world, control, device, download, fileRequests } = await setUp()
  await download('moor')
  expect(device.core.downloads.savedDetails(device.ref('moor')).chapters).toEqual([])
  control.editBook('moor', { chapters: 5, description: 'Peat.' })
  await device.restart()
  await world.wait(10)

  device.setConnection('none')
  device.disk.cache.clear()
  await device.restart()
  await world.until(device.core.player.play(device.ref('moor')))
  expect(device.core.player.state.get().playable.chapters).toHaveLength(5)
  const kept = device.core.downloads.savedDetails(device.ref('moor'))
  expect([kept.chapters.length, kept.descriptionHtml]).toEqual([5, 'Peat.'])
  expect(fileRequests()).toHaveLength(10)
})

test('a download keeps its own chapters when the server’s belong to another recording', async () => {
  const { world, control, device, download, row } = await setUp()
  await download('tide')
  const before = device.core.downloads.local(device.ref('tide'))
  control.replaceFile('tide', 0, { durationSec: 300 })
  control.editBook('tide', { chapters: 9 })
  await world.until(device.core.downloads.refresh(device.ref('tide').accountId))
  const after = device.core.downloads.local(device.ref('tide'))
  expect(row('tide').onServer).toBe('changed')
  expect([after.sources, after.playable.chapters]).toEqual([before.sources, before.playable.chapters])
})

test('the cover is kept, replaced when it changes, and leaves with the last episode', async () => {
  const { world, control, device } = await setUp()
  const { downloads } = device.core
  const [first, second] = [device.ref('show', 'e1'), device.ref('show', 'e2')]
  downloads.add([first, second])
  await world.wait(1)
  const old = downloads.cover(first)
  expect(device.files.read(old).length).toBeGreaterThan(0)

  control.addEpisode('show', { title: 'e4' })
  await world.until(downloads.refresh(first.accountId))
  expect(device.files.read(old)).toBeUndefined()
  await downloads.remove(first)
  expect(device.files.read(downloads.cover(second)).length).toBeGreaterThan(0)
  await downloads.remove(second)
  expect([downloads.cover(second), device.files.paths()]).toEqual([null, []])
})

test('an item deleted on the server stays playable, also when signed out', async () => {
  const setup = await setUp()
  const { world, control, device, download, row } = setup
  await download('tide')
  const { accountId } = device.ref('tide')
  control.removeItem('tide')
  await world.until(device.core.libraries.refresh())
  await world.until(device.core.downloads.refresh(accountId))
  expect(row('tide')).toMatchObject({ state: 'complete', onServer: 'gone' })
  await world.until(device.core.accounts.signOut(accountId))
  await device.restart()
  await listen(setup, 'tide', 5)
  expect(device.audio.now().phase).toBe('playing')
})

test('a download that completes during streaming takes over at the same place', async () => {
  const setup = await setUp()
  const { world, device, download } = setup
  await listen(setup, 'tide', 20)
  await download('tide')
  device.setConnection('none')
  await world.wait(100)
  expect(device.audio.now().phase).toBe('playing')
  expect(Math.abs(device.audio.now().positionSec - 121)).toBeLessThan(1.5)
})

test('removing the download that is playing goes on as a stream from the same place', async () => {
  const setup = await setUp()
  const { world, device, download } = setup
  await download('tide')
  await listen(setup, 'tide', 20)
  await world.until(device.core.downloads.remove(device.ref('tide')))
  await world.wait(10)
  expect(device.audio.now()).toMatchObject({
    phase: 'playing',
    source: { uri: expect.stringMatching(/^https:/) },
  })
  expect(Math.abs(device.audio.now().positionSec - 30)).toBeLessThan(1.5)
})
