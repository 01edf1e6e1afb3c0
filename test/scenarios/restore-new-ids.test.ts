import { describe, expect, test } from 'vitest'
import { setUp } from './restore-setup'

async function setUpWithTide(deviceOptions = { live: true }) {
  const scene = await setUp(deviceOptions)
  const { world, phone } = scene
  const { core } = phone
  core.downloads.add([phone.ref('tide')])
  await phone.listen('tide', 40)
  core.player.setSpeed(1.5)
  core.bookmarks.add(phone.ref('tide'), 20, 'Gulls')
  await phone.addPlaylist('Evenings', 'moor', 'tide', 'fen')
  await phone.addPlaylist('Alone', 'tide')
  await world.wait(5)
  return { ...scene, positionSec: phone.row('tide').positionSec }
}

describe.each(['missing', 'removed'] as const)('A moved folder whose old item is %s', (oldItem) => {
  test('takes the place, history, bookmarks, playlists, download, speed and loaded item along', async () => {
    const { world, control, phone, positionSec, serverMarks, serverPlaylists } = await setUpWithTide()
    const { core } = phone
    const downloadCount = () => control.requests.filter(({ path }) => path.endsWith('/download')).length
    const downloadsBefore = downloadCount()

    const id = control.moveFolder('tide', { oldItem })
    await world.wait(20)

    expect([phone.row(id).positionSec, control.progress(id).currentTime]).toEqual([positionSec, positionSec])
    expect(phone.history(id)).toMatchObject([{ kind: 'paused' }])
    expect(serverMarks(id)).toEqual(['Gulls'])
    expect(serverPlaylists().sort()).toEqual([
      ['Alone', id],
      ['Evenings', 'moor', id, 'fen'],
    ])
    expect(core.downloads.rows.all()).toMatchObject([{ ref: { itemId: id }, state: 'complete' }])
    expect(downloadCount()).toBe(downloadsBefore)
    expect([core.player.state.get().playable.ref.itemId, core.player.speedOf(phone.ref(id))]).toEqual([
      id,
      1.5,
    ])
    expect(core.home.shelves.get().continueListening.map((item) => item.id)).toEqual([id])
    phone.expectSettled()
  })

  test('plays on under its new id, and the old one leaves Continue listening', async () => {
    const { world, control, phone, positionSec } = await setUpWithTide()
    phone.core.player.resume()
    await world.wait(3)
    const id = control.moveFolder('tide', { oldItem })
    await world.wait(27)
    phone.core.player.pause()
    await world.wait(20)

    expect(control.progress(id).currentTime).toBeCloseTo(positionSec + 30 * 1.5, -0.6)
    expect(control.stats().totalTime).toBeCloseTo(70, -0.6)
    const underOldId = control.sessions().filter(({ libraryItemId }) => libraryItemId === 'tide')
    expect(underOldId).toMatchObject([{ timeListening: expect.closeTo(40, -0.3) }])
    expect(phone.core.home.shelves.get().continueListening.map((item) => item.id)).toEqual([id])
    phone.expectSettled()
  })

  test('gets what was heard offline meanwhile, counted once', async () => {
    const { control, phone } = await setUpWithTide()
    let id = ''
    await phone.whileAway(async () => {
      id = control.moveFolder('tide', { oldItem })
      await phone.listen('tide', 60)
    })
    expect(control.progress(id).currentTime).toBeGreaterThan(125)
    expect(Math.round(control.stats().totalTime / 10)).toBe(10)
    phone.expectSettled()
  })

  test('is followed by two devices without doubling anything', async () => {
    const { world, control, phone, addDevice, positionSec, serverPlaylists } = await setUpWithTide()
    const laptop = await addDevice()
    const id = control.moveFolder('tide', { oldItem })
    await world.wait(30)
    expect(control.progress(id)).toMatchObject({ currentTime: positionSec, hideFromContinueListening: false })
    expect(serverPlaylists()).toHaveLength(2)
    for (const device of [phone, laptop]) device.expectSettled()
  })
})

const TIDE = { title: 'Tide', authors: ['Ada Marsh'], files: [300, 300] }

test('a book that returns days after its deletion is found again, across a restart', async () => {
  const { world, control, phone, positionSec, serverPlaylists } = await setUpWithTide()
  phone.core.upNext.add([phone.ref('fen'), phone.ref('moor')])
  await world.wait(1)
  control.removeItem('tide')
  control.removeItem('fen')
  await world.wait(600)
  await phone.restart()
  const id = control.addBook({ ...TIDE, title: 'TIDE!' })
  const fenId = control.addBook({ title: 'Fen', authors: ['Lind, Ivo'], durationSec: 200 })
  await world.wait(30)
  expect(control.progress(id).currentTime).toBe(positionSec)
  expect(serverPlaylists()).toContainEqual(['Evenings', 'moor', id, fenId])
  expect(phone.core.upNext.entries.get().map(({ ref }) => ref.itemId)).toEqual([fenId, 'moor'])
})

test('newer listening in the new item stands, and the old place goes to its History', async () => {
  const { control, phone, positionSec } = await setUpWithTide()
  let id = ''
  await phone.whileAway(() => {
    id = control.moveFolder('tide', { oldItem: 'removed' })
    control.listen(id, { toSec: 500, listenedSec: 30 })
  })
  expect([control.progress(id).currentTime, phone.row(id).positionSec]).toEqual([500, 500])
  expect(phone.history(id)).toContainEqual(expect.objectContaining({ kind: 'replaced', positionSec }))
})

test('items that have left and have no match cause no further requests', async () => {
  const { world, control, phone } = await setUpWithTide()
  await phone.listen('notes', 20, 'Frost')
  control.removeItem('tide')
  control.removeItem('notes')
  control.addShow({ title: 'Notes', episodes: [{ title: 'Other', guid: 'other' }] })
  await world.wait(150)
  const countBefore = control.requests.length
  await world.wait(120)
  expect([control.requests.length, phone.question()]).toEqual([countBefore, null])
})

test('a second copy beside the book takes nothing from it', async () => {
  const { world, control, phone } = await setUpWithTide()
  const id = control.addBook(TIDE)
  await world.wait(30)
  expect([control.progress(id), phone.row('tide').hidden]).toEqual([undefined, false])
})

describe('A book replaced by another recording', () => {
  async function setUpReplaced() {
    const scene = await setUpWithTide()
    scene.control.removeItem('tide')
    const id = scene.control.addBook({ ...TIDE, files: [700] })
    await scene.world.wait(20)
    await scene.phone.restart()
    await scene.world.wait(20)
    return { ...scene, id }
  }

  test('is asked about, and carried over on yes', async () => {
    const { control, phone, id, positionSec } = await setUpReplaced()
    expect(phone.question()).toMatchObject({
      kind: 'moved',
      pairs: [{ from: { title: 'Tide' }, to: { title: 'Tide' } }],
    })
    expect(control.progress(id)).toBeUndefined()
    await phone.answer(true)
    expect(control.progress(id).currentTime).toBe(positionSec)
    phone.expectSettled()
  })

  test('is left alone on no, and not asked about again', async () => {
    const { world, control, phone, id, positionSec } = await setUpReplaced()
    await phone.answer(false)
    await phone.restart()
    await world.wait(30)
    expect([phone.question(), control.progress(id)]).toEqual([null, undefined])
    expect(phone.row('tide').positionSec).toBe(positionSec)
  })
})

test('a moved show takes its episodes’ places, marks, bookmarks and downloads along, and its order', async () => {
  const { world, control, phone } = await setUp({ live: true })
  const { core } = phone
  core.shows.change(phone.ref('notes'), { order: 'oldest' })
  core.downloads.add([phone.ref('notes', 'Frost')])
  await phone.listen('notes', 30, 'Frost')
  core.bookmarks.add(phone.ref('notes', 'Frost'), 10, 'Ice')
  control.setProgress('notes', { episode: 'Thaw', isFinished: true })
  await world.wait(150)

  const id = control.moveFolder('notes', { oldItem: 'removed' })
  await world.wait(30)

  const frostKey = phone.keyFor(id, control.episodeId(id, 'Frost'))
  expect(control.progress(id, { episode: 'Frost' }).currentTime).toBeGreaterThan(25)
  expect(control.progress(id, { episode: 'Thaw' }).isFinished).toBe(true)
  expect(core.bookmarks.rows.get(frostKey).marks).toHaveLength(1)
  expect(core.downloads.rows.get(frostKey).state).toBe('complete')
  expect(core.shows.of(phone.ref(id)).order).toBe('oldest')
  phone.expectSettled()
})

describe('After a reinstall, signing in again', () => {
  async function setUpReinstalled(beforehand = (_control) => {}) {
    const scene = await setUpWithTide()
    const { world, control, phone } = scene
    await phone.addPlaylist('Later')
    phone.core.progress.markFinished(phone.ref('fen'), 200)
    phone.core.upNext.add([phone.ref('notes', 'Thaw'), phone.ref('moor'), phone.ref('tide')])
    await world.until(phone.core.libraries.details.get(phone.ref('notes')))
    await world.wait(5)
    await phone.whileAway(() => {
      beforehand(control)
      control.reinstall()
    })
    await world.wait(60)
    await world.signIn(phone)
    await world.wait(10)
    return scene
  }

  test('offers to carry everything over, and leaves one account', async () => {
    const { control, phone, positionSec, serverMarks, serverPlaylists } = await setUpReinstalled()
    expect(phone.question()).toMatchObject({ kind: 'replaced' })
    await phone.answer(true)

    const [tide, moor, fen] = ['Tide', 'Moor', 'Fen'].map(control.itemId)
    expect([control.progress(tide).currentTime, control.progress(fen).isFinished]).toEqual([
      positionSec,
      true,
    ])
    expect(phone.core.player.state.get().playable.ref.itemId).toBe(tide)
    expect(serverMarks(tide)).toEqual(['Gulls'])
    expect(serverPlaylists()).toContainEqual(['Evenings', moor, tide, fen])
    expect(serverPlaylists().filter(([name]) => name === 'Later')).toEqual([['Later']])
    expect(phone.core.upNext.entries.get().map(({ ref }) => ref.itemId)).toEqual([
      control.itemId('Notes'),
      moor,
      tide,
    ])
    expect(phone.core.accounts.rows.all()).toHaveLength(1)
    phone.expectSettled()
    phone.setConnection('none')
    await phone.restart()
    await phone.listen(tide, 10)
    expect(phone.row(tide).positionSec).toBeGreaterThan(positionSec + 10)
  })

  test('keeps what has no match under the earlier account, until its book appears', async () => {
    const { world, control, phone, positionSec } = await setUpReinstalled((server) =>
      server.removeItem('tide'),
    )
    await phone.answer(true)
    expect(phone.question()).toMatchObject({ kind: 'unmatched', count: 1 })
    await phone.answer(true)
    expect(phone.core.accounts.rows.all()).toHaveLength(2)
    expect(phone.core.downloads.rows.all()).toMatchObject([{ state: 'complete' }])

    const id = control.addBook(TIDE)
    await world.wait(30)
    expect(control.progress(id).currentTime).toBe(positionSec)
    expect(phone.core.accounts.rows.all()).toHaveLength(1)
    phone.expectSettled()
  })

  test('takes up a match that was still in question before', async () => {
    const { world, control, phone, positionSec } = await setUpWithTide()
    control.removeItem('tide')
    control.addBook({ ...TIDE, files: [700] })
    await world.wait(20)
    await phone.whileAway(control.reinstall)
    await world.signIn(phone)
    await phone.answer(true)
    expect(phone.question()).toMatchObject({ kind: 'moved' })
    await phone.answer(true)
    expect(control.progress('Tide').currentTime).toBe(positionSec)
    expect(phone.core.accounts.rows.all()).toHaveLength(1)
  })

  test('moves nothing for a listener who keeps the accounts separate', async () => {
    const { world, control, phone } = await setUpReinstalled()
    await phone.answer(false)
    await phone.restart()
    await world.wait(30)
    expect([phone.question(), control.progress('Tide')]).toEqual([null, undefined])
    expect(phone.core.accounts.rows.all()).toHaveLength(2)
  })
})

test('an older place under the old id does not replace a new start under the new one', async () => {
  const { world, control, phone } = await setUpWithTide({ live: false })
  const pull = () => world.until(phone.core.sync.refresh(phone.ref('tide').accountId))
  const showLibrary = control.fault({ kind: 'refuse', route: '/api/libraries' })
  const id = control.moveFolder('tide')
  for (const toSec of [100, 0]) {
    await world.wait(10)
    control.listen(id, { toSec, listenedSec: 5 })
    await pull()
  }
  showLibrary()
  await world.until(phone.core.libraries.refresh())
  await world.wait(60)
  expect(phone.core.player.state.get().playable.ref.itemId).toBe(id)
  expect([phone.row(id).positionSec, control.progress(id).currentTime]).toEqual([0, 0])
})
