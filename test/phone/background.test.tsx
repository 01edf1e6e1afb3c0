import { Platform } from 'react-native'
import { dumpDatabase } from './support/doubles/sqlite'
import { launchPhone } from './support/phone'

const library = {
  books: [{ id: 'tide', title: 'Tide', authors: ['Ann Weir'], files: [60, 60, 60], chapters: 3 }],
}

/** No screen is mounted in any of these. */
async function playLocked(options = {}) {
  const phone = await launchPhone({ library, url: null, ...options })
  await phone.run((core) => core.player.play(phone.ref('tide')))
  await phone.wait(1)
  await phone.lock()
  return phone
}

const heardAtSec = (phone) => phone.sound().index * 60 + phone.sound().offsetSec

test('a lock-screen skip crosses into the next file and back, with nothing mounted and timers frozen', async () => {
  const phone = await playLocked()
  phone.freezeTimers()
  await phone.wait(39)
  await phone.pressLockScreen('skip-forward')
  await phone.wait(1)
  expect(phone.sound()).toMatchObject({ playing: true, index: 1, offsetSec: 11 })
  expect(phone.lockScreen()).toMatchObject({ title: 'Tide', artist: 'Chapter 2', albumTitle: 'Ann Weir' })
  await phone.pressLockScreen('skip-back')
  await phone.wait(1)
  expect(phone.sound()).toMatchObject({ playing: true, index: 0, offsetSec: 57 })
  await phone.pressLockScreen('pause')
  await phone.wait(1)
  expect(phone.server.control.progress('tide').currentTime).toBeCloseTo(57, 0)
})

test('a locked phone plays a whole book through expiring tokens, and the server hears of its end', async () => {
  const phone = await playLocked({ accessTokenSec: 20 })
  await phone.until(() => phone.server.control.progress('tide')?.isFinished, 400)
  expect(Math.abs(phone.sound().soundedSec - 180)).toBeLessThan(1)
})

test('a locked phone resumes by itself after a dead zone, at the last second heard', async () => {
  const phone = await playLocked()
  const restore = phone.server.control.fault({ kind: 'refuse' })
  await phone.wait(60)
  expect(phone.sound().playing).toBe(false)
  restore()
  await phone.until(() => phone.sound().playing, 20)
  expect(heardAtSec(phone)).toBeCloseTo(phone.sound().soundedSec, 0)
})

test.each(['pressLockScreen', 'unplugHeadphones'])(
  'after %s stops it in a dead zone, the book stays silent when the signal returns',
  async (stop) => {
    const phone = await playLocked()
    const restore = phone.server.control.fault({ kind: 'refuse' })
    await phone.wait(25)
    await phone[stop]('pause')
    restore()
    await phone.wait(30)
    expect(phone.sound()).toMatchObject({ playing: false, soundedSec: 20 })
  },
)

test('Play on the lock screen revives a stream that died, and whose token has expired since', async () => {
  const phone = await playLocked()
  const restore = phone.server.control.fault({ kind: 'refuse' })
  await phone.wait(25)
  await phone.run((core) => core.player.pause())
  restore()
  phone.server.control.expireAccessTokens()
  await phone.pressLockScreen('play')
  await phone.until(() => phone.sound().playing, 30)
  expect(heardAtSec(phone)).toBeCloseTo(20, 0)
})

test('an hour and five minutes on a locked phone, across 13 files and the token’s expiry, has no gap or repeat', async () => {
  const books = [{ id: 'tide', title: 'Tide', files: Array(14).fill(300) }]
  const phone = await playLocked({ library: { books }, accessTokenSec: 3600 })
  await phone.wait(3900)
  const { playing, uri, offsetSec, soundedSec } = phone.sound()
  expect(playing).toBe(true)
  expect(soundedSec).toBeGreaterThan(3898)
  const index = phone.server.control
    .item('tide')
    .media.audioFiles.findIndex(({ ino }) => uri.endsWith(`/${ino}`))
  expect(Math.abs(index * 300 + offsetSec - soundedSec)).toBeLessThan(2)
  expect(soundedSec - phone.server.control.progress('tide').currentTime).toBeLessThan(17)
})

test('a book of many files downloads to its end on a locked phone with nothing playing', async () => {
  const books = [{ id: 'tide', title: 'Tide', files: Array(9).fill(60) }]
  const phone = await launchPhone({ library: { books }, url: null })
  phone.handset.transferBytesPerSec = phone.server.control.fileBytes('tide').length / 40
  await phone.run((core) => core.downloads.add([phone.ref('tide')]))
  await phone.wait(1)
  await phone.lock()
  await phone.until(() => phone.core.downloads.local(phone.ref('tide')), 125)
  const whole = phone.server.control.requests.filter(
    ({ path, headers }) => path.endsWith('/download') && !headers.range,
  )
  expect(whole).toHaveLength(9)
})

test('a locked phone pauses for a call and goes on after it, and the call is not listening time', async () => {
  const phone = await playLocked()
  await phone.wait(9)
  await phone.startCall()
  await phone.wait(40)
  await phone.endCall()
  await phone.wait(10)
  await phone.unplugHeadphones()
  await phone.wait(5)
  expect(phone.sound()).toMatchObject({ playing: false, soundedSec: 20 })
  expect(Math.abs(phone.server.control.stats().totalTime - 20)).toBeLessThanOrEqual(1)
})

test('a kill on a locked phone loses at most two seconds', async () => {
  const phone = await playLocked()
  await phone.wait(23.75)
  const heardSec = heardAtSec(phone)
  await phone.restart()
  await phone.unlock()
  await phone.run((core) => core.player.play(phone.ref('tide')))
  await phone.until(() => phone.sound().playing)
  expect(Math.abs(heardSec - heardAtSec(phone))).toBeLessThanOrEqual(2)
})

test('a file that the phone cannot decode plays through the transcode', async () => {
  const codec = Platform.OS === 'ios' ? 'wma' : 'alac'
  const phone = await playLocked({
    library: { books: [{ id: 'tide', title: 'Tide', durationSec: 90, codec }] },
  })
  await phone.until(() => phone.sound().offsetSec > 30)
  expect(phone.sound().uri).toMatch(/\.m3u8$/)
})

test('tokens are in the keychain and in no file', async () => {
  const phone = await playLocked()
  await phone.wait(20)
  const onDisk = [...phone.handset.files.values()]
    .map((bytes) => Buffer.from(dumpDatabase(bytes) ?? bytes))
    .join()
  const token = /eyJ[\w-]+\.eyJ/
  expect([...phone.handset.keychain.values()].map(({ value }) => value).join()).toMatch(token)
  expect(onDisk).toContain('books.test')
  expect(onDisk).not.toMatch(token)
})
