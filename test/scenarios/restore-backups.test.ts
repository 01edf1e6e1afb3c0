import { describe, expect, test } from 'vitest'
import { signInAsClient } from '../fakes/other-client'
import { entryOf, setUp } from './restore-setup'

describe.each([
  ['applied while the device is connected', true, true],
  ['copied back under a restart', true, false],
  ['applied while the device is away', false, true],
])('A backup that is %s', (_, hasSocket, live) => {
  test('loses no place, mark, bookmark or playlist, and nobody is asked', async () => {
    const { world, control, phone, serverMarks, serverPlaylists } = await setUp({ live: hasSocket })
    const backup = control.backup()
    await phone.listen('tide', 40)
    phone.core.progress.markFinished(phone.ref('moor'), 400)
    phone.core.bookmarks.add(phone.ref('tide'), 20, 'Gulls')
    await phone.addPlaylist('Evenings', 'fen', 'tide')
    await world.wait(5)
    const { currentTime, lastUpdate } = control.progress('tide')

    if (hasSocket) control.restoreBackup(backup, { live })
    else await phone.whileAway(() => control.restoreBackup(backup))
    if (!live) world.sockets.breakAll()
    await world.wait(20)

    expect(control.progress('tide')).toMatchObject({ currentTime, lastUpdate })
    expect(control.progress('moor').isFinished).toBe(true)
    expect([phone.marks('tide'), serverMarks('tide')]).toEqual([['Gulls'], ['Gulls']])
    expect(serverPlaylists()).toEqual([['Evenings', 'fen', 'tide']])
    phone.expectSettled()
  })
})

test('what a backup sets back is brought forward, with no offer of the older place', async () => {
  const { world, control, phone, serverMarks, serverPlaylists } = await setUp()
  await phone.listen('tide', 20)
  phone.core.bookmarks.add(phone.ref('tide'), 5, 'Old name')
  const id = await phone.addPlaylist('Old name', 'tide', 'moor')
  const backup = control.backup()
  await phone.listen('tide', 200)
  phone.core.bookmarks.rename(phone.ref('tide'), 5, 'New name')
  phone.core.playlists.rename(id, 'New name')
  phone.core.playlists.add(id, entryOf('fen'), 1)
  phone.core.playlists.move(id, entryOf('moor'), 0)
  await world.wait(5)

  await phone.whileAway(() => control.restoreBackup(backup))

  expect(control.progress('tide').currentTime).toBeGreaterThan(215)
  expect(phone.row('tide').conflict).toBeNull()
  expect(serverMarks('tide')).toEqual(['New name'])
  expect(serverPlaylists()).toEqual([['New name', 'moor', 'tide', 'fen']])
  phone.expectSettled()
})

test('listening time that a backup lost is sent again, and counted once', async () => {
  const { control, phone } = await setUp()
  await phone.listen('tide', 20)
  const backup = control.backup()
  await phone.listen('tide', 30)
  await phone.listen('moor', 40)
  await phone.listen('tide', 50)
  const heard = () =>
    control
      .sessions()
      .map(({ id, timeListening }) => [id, timeListening])
      .sort()
  const places = () => ['tide', 'moor'].map((id) => control.progress(id).currentTime)
  const before = [heard(), places()]

  await phone.whileAway(() => control.restoreBackup(backup))

  expect([heard(), places()]).toEqual(before)
  phone.expectSettled()
})

test('what a backup brings back stays, since that may be why it was restored', async () => {
  const { world, control, phone, serverPlaylists } = await setUp({ live: true })
  const id = await phone.addPlaylist('Evenings', 'tide')
  const backup = control.backup()
  phone.core.playlists.remove(id)
  await world.wait(5)
  control.restoreBackup(backup)
  await world.wait(20)
  expect(serverPlaylists()).toEqual([['Evenings', 'tide']])
  expect(phone.playlists()).toHaveLength(1)
})

test('a restore that has voided the sign-in is made good after signing in again', async () => {
  const { world, control, phone } = await setUp()
  const backup = control.backup()
  await phone.listen('tide', 40)
  await phone.whileAway(() => {
    control.restoreBackup(backup)
    control.revokeRefreshTokens()
    control.expireAccessTokens()
  })
  await world.wait(60)
  expect(phone.core.accounts.rows.all()).toMatchObject([{ signedOut: true }])
  await world.signIn(phone)
  await world.wait(20)
  expect(control.progress('tide').currentTime).toBeGreaterThan(35)
  phone.expectSettled()
})

test('two devices put things back at once, and the server has each playlist once', async () => {
  const { world, control, phone, addDevice, serverMarks, serverPlaylists } = await setUp({ live: true })
  const laptop = await addDevice()
  const backup = control.backup()
  await phone.listen('tide', 30)
  phone.core.bookmarks.add(phone.ref('tide'), 20, 'Gulls')
  await phone.addPlaylist('Evenings', 'fen', 'tide')
  await phone.addPlaylist('Mornings', 'moor')
  await world.wait(5)

  control.restoreBackup(backup)
  await world.wait(30)

  expect(serverPlaylists().sort()).toEqual([
    ['Evenings', 'fen', 'tide'],
    ['Mornings', 'moor'],
  ])
  expect(serverMarks('tide')).toEqual(['Gulls'])
  for (const device of [phone, laptop]) {
    expect(device.playlists()).toHaveLength(2)
    device.expectSettled()
  }
})

test('a device that comes late does not overwrite what was heard after the restore', async () => {
  const { control, phone, addDevice, serverPlaylists } = await setUp()
  const backup = control.backup()
  await phone.listen('tide', 30)
  await phone.listen('moor', 30)
  await phone.addPlaylist('Evenings', 'fen')
  const laptop = await addDevice({ live: true })

  await phone.whileAway(async () => {
    control.restoreBackup(backup)
    await laptop.listen('tide', 100)
  })

  expect(control.progress('tide').currentTime).toBeGreaterThan(120)
  expect(phone.row('tide').positionSec).toBeGreaterThan(120)
  expect(serverPlaylists()).toEqual([['Evenings', 'fen']])
  phone.expectSettled()
})

test('a book that a backup brings back without its record gets its place again', async () => {
  const { world, control, phone } = await setUp({ live: true })
  const backup = control.backup()
  await phone.listen('tide', 30)
  control.removeItem('tide')
  await world.wait(20)
  control.restoreBackup(backup)
  await world.wait(20)
  expect(control.progress('tide').currentTime).toBeGreaterThan(25)
})

async function setUpDoubt() {
  const scene = await setUp()
  const { world, control, phone } = scene
  const backup = control.backup()
  control.setProgress('tide', { currentTime: 100 })
  phone.core.progress.markFinished(phone.ref('moor'), 400)
  phone.core.bookmarks.add(phone.ref('tide'), 20, 'Gulls')
  await phone.addPlaylist('Evenings', 'fen')
  await world.until(phone.core.sync.refresh(phone.ref('').accountId))
  await phone.whileAway(() => control.restoreBackup(backup))
  return scene
}

describe('When nothing shows whether several losses were meant', () => {
  test('one question names them, nothing is erased or sent, and it outlasts a restart', async () => {
    const { world, control, phone } = await setUpDoubt()
    await phone.restart()
    await world.wait(30)
    expect(phone.question()).toMatchObject({ kind: 'lost', bookmarkCount: 1, playlistNames: ['Evenings'] })
    expect(phone.question().places).toHaveLength(2)
    expect([phone.row('tide').positionSec, phone.marks('tide')]).toEqual([100, ['Gulls']])
    expect(phone.playlists()).toHaveLength(1)
    expect([control.progress('tide'), control.bookmarks(), control.playlists()]).toEqual([undefined, [], []])
  })

  test('yes puts all back, even when said offline', async () => {
    const { control, phone, serverMarks, serverPlaylists } = await setUpDoubt()
    await phone.whileAway(() => phone.answer(true))
    expect([control.progress('tide').currentTime, control.progress('moor').isFinished]).toEqual([100, true])
    expect([serverMarks('tide'), serverPlaylists()]).toEqual([['Gulls'], [['Evenings', 'fen']]])
    phone.expectSettled()
  })

  test('no follows the server, and leaves the place in History', async () => {
    const { phone } = await setUpDoubt()
    await phone.answer(false)
    expect([phone.row('tide').positionSec, phone.marks('tide'), phone.playlists()]).toEqual([0, [], []])
    expect(phone.history('tide')).toMatchObject([{ positionSec: 100 }])
    phone.expectSettled()
  })

  test('a book that is played or a playlist that is edited meanwhile is no longer in question', async () => {
    const { control, phone, serverPlaylists } = await setUpDoubt()
    phone.core.playlists.rename(phone.playlists()[0].id, 'Nights')
    await phone.listen('tide', 10)
    await phone.answer(false)
    expect(control.progress('tide').currentTime).toBeGreaterThan(105)
    expect(serverPlaylists()).toEqual([['Nights', 'fen']])
  })
})

describe.each([
  ['connected', true],
  ['away', false],
])('While the device is %s', (_, live) => {
  async function setUpElsewhere() {
    const scene = await setUp({ live })
    const { world, phone } = scene
    const elsewhere = (change: () => unknown) =>
      live ? Promise.resolve(change()).then(() => world.wait(10)) : phone.whileAway(change)
    return { ...scene, elsewhere }
  }

  test('books that are reset on the server start over, with their places in History', async () => {
    const { control, phone, elsewhere } = await setUpElsewhere()
    await phone.listen('tide', 40)
    await phone.listen('moor', 40)
    const { positionSec } = phone.row('tide')
    await elsewhere(() => ['tide', 'moor'].forEach((id) => control.resetProgress(id)))
    expect([phone.row('tide').positionSec, phone.row('moor').positionSec]).toEqual([0, 0])
    expect(phone.core.player.positionSec.get()).toBe(0)
    expect(phone.history('tide')).toContainEqual(expect.objectContaining({ kind: 'replaced', positionSec }))
    expect(control.progress('tide')).toBeUndefined()
    phone.expectSettled()
  })

  test('a bookmark and a playlist that another device deletes go here too', async () => {
    const { control, phone, addDevice, elsewhere } = await setUpElsewhere()
    await phone.listen('tide', 20)
    phone.core.bookmarks.add(phone.ref('tide'), 5, 'Gulls')
    await phone.addPlaylist('Evenings', 'fen')
    const laptop = await addDevice()
    await elsewhere(() => {
      laptop.core.bookmarks.remove(laptop.ref('tide'), 5)
      laptop.core.playlists.remove(laptop.playlists()[0].id)
    })
    expect([phone.marks('tide'), phone.playlists(), control.bookmarks()]).toEqual([[], [], []])
    phone.expectSettled()
  })

  test('a book that is reset after a restore was made good stays reset', async () => {
    const { control, phone, elsewhere } = await setUpElsewhere()
    const backup = control.backup()
    await phone.listen('tide', 40)
    await elsewhere(() => control.restoreBackup(backup))
    await elsewhere(() => control.resetProgress('tide'))
    expect([phone.row('tide').positionSec, control.progress('tide')]).toEqual([0, undefined])
    phone.expectSettled()
  })
})

test('a restore whose losses show only at the server’s next restart is still made good', async () => {
  const { world, control, phone, serverMarks } = await setUp({ live: true })
  const backup = control.backup()
  await phone.listen('tide', 40)
  phone.core.bookmarks.add(phone.ref('tide'), 20, 'Gulls')
  await world.wait(5)
  // The real server goes on answering for places and bookmarks from its cache of the user.
  const cached = control.backup()
  cached.users.forEach((user) => (user.sessions = []))
  control.restoreBackup(cached)
  await world.wait(3600)
  // Neither a change just before the restart nor a read before the socket is back makes it look meant.
  control.setProgress('fen', { currentTime: 10 })
  await world.wait(0.1)
  control.restoreBackup(backup, { live: false })
  world.sockets.breakAll()
  phone.core.progress.check(phone.ref('tide'))
  await world.wait(30)
  expect(control.progress('tide').currentTime).toBeGreaterThan(35)
  expect(serverMarks('tide')).toEqual(['Gulls'])
  phone.expectSettled()
})

test('a lost session that is sent again does not bring back a jump that was undone', async () => {
  const { world, control, phone } = await setUp()
  const call = await signInAsClient(world.server)
  const backup = control.backup()
  await world.until(phone.core.player.play(phone.ref('tide')))
  await world.wait(10)
  phone.core.player.seek(400)
  await world.wait(0)
  phone.core.player.undoJump()
  phone.core.player.pause()
  await world.wait(5)

  const { currentTime, lastUpdate } = control.progress('tide')

  await phone.whileAway(async () => {
    control.restoreBackup(backup, { live: true })
    // A device with a slower clock is first to put the place back. Only a second write sets the date.
    const place = { libraryItemId: 'tide', currentTime, lastUpdate: lastUpdate - 6000 }
    await call('PATCH', '/api/me/progress/batch/update', [place, place])
  })

  expect(control.sessions()).toHaveLength(1)
  expect(control.progress('tide').currentTime).toBe(currentTime)
})
