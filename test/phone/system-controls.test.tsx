import { onIos, onlyOn } from './support/adapters'
import { launchPhone } from './support/phone'
import { playlist } from './support/system'

const tide = { id: 'tide', title: 'Tide', files: [600], chapters: 3 }

async function playLocked(book = tide, fromSec = undefined) {
  const phone = await launchPhone({ library: { books: [book] }, url: null })
  await phone.run((core) => core.player.play(phone.ref('tide'), { fromSec }))
  await phone.wait(10)
  await phone.lock()
  return phone
}

describe('A headset or a car', () => {
  onlyOn('android')('stops the book for good with Stop, and Play goes on from there', async () => {
    const phone = await playLocked()
    await phone.pressLockScreen('stop')
    await phone.wait(40)
    expect(phone.sound()).toMatchObject({ playing: false, soundedSec: 10 })
    await phone.pressLockScreen('play')
    await phone.until(() => phone.sound().playing)
    expect(Math.abs(phone.sound().offsetSec - 10)).toBeLessThan(5)
  })

  test('moves on with Next and back with Previous, in a book of one file too', async () => {
    const phone = await playLocked()
    await phone.pressLockScreen('next')
    await phone.wait(0)
    expect(phone.sound().offsetSec).toBe(onIos ? 40 : 200)
    await phone.pressLockScreen('previous')
    await phone.wait(0)
    expect(phone.sound().offsetSec).toBe(onIos ? 25 : 0)
  })

  onlyOn('android')('resumes the last book after Android has ended the app, with no screen', async () => {
    const phone = await playLocked()
    await phone.pressLockScreen('pause')
    await phone.pressPlayWhileEnded()
    await phone.until(() => phone.sound().playing, 5)
    expect(Math.abs(phone.sound().offsetSec - 10)).toBeLessThan(5)
    expect(phone.lockScreen()).toMatchObject({ title: 'Tide' })
  })

  onlyOn('android')('resumes a downloaded book after the end of the app with no signal', async () => {
    const phone = await playLocked()
    await phone.run((core) => core.downloads.add([phone.ref('tide')]))
    await phone.until(() => phone.core.downloads.local(phone.ref('tide')))
    await phone.goOffline()
    await phone.pressPlayWhileEnded()
    await phone.until(() => phone.sound().playing, 5)
    expect(phone.sound().uri).toMatch(/^file:/)
  })

  onlyOn('android')(
    'starts nothing after the end of the app if the listener had closed the book',
    async () => {
      const phone = await playLocked()
      await phone.run((core) => core.player.close())
      await phone.pressPlayWhileEnded()
      await phone.wait(5)
      expect(phone.sound().soundedSec).toBe(0)
    },
  )

  onlyOn('android')('starts the last book in an app that was opened and has not played yet', async () => {
    const phone = await playLocked()
    await phone.restart()
    await phone.unlock()
    playlist().play()
    await phone.until(() => phone.sound().playing, 5)
    expect(phone.lockScreen()).toMatchObject({ title: 'Tide' })
  })
})

describe("The lock screen's scrubber", () => {
  const chapters = [0, 100, 450].map((startSec) => ({ title: 'Part', startSec }))
  const book = { ...tide, files: [200, 200, 200], chapters }

  test('spans the chapter across files, and moves on to one of the same name', async () => {
    const phone = await playLocked(book, 180)
    expect(playlist().scrubber()).toEqual({ atSec: 90, lengthSec: 350 })
    await phone.wait(20)
    expect(playlist().scrubber().atSec).toBeCloseTo(110, 0)
    await phone.pressLockScreen('seek', 345)
    await phone.wait(10)
    expect(playlist().scrubber()).toEqual({ atSec: 5, lengthSec: 150 })
  })

  test('seeks back into an earlier file of the chapter', async () => {
    const phone = await playLocked(book, 410)
    await phone.pressLockScreen('seek', 20)
    await phone.wait(1)
    expect(phone.sound()).toMatchObject({ playing: true, index: 0, offsetSec: 121 })
  })

  test('spans the book if the player is set to, and its far end does not finish it', async () => {
    const phone = await playLocked(book, 180)
    await phone.run((core) => core.settings.change({ scrubberSpan: 'book' }))
    expect(playlist().scrubber()).toEqual({ atSec: 190, lengthSec: 600 })
    await phone.pressLockScreen('pause')
    await phone.pressLockScreen('seek', 600)
    expect(phone.core.player.positionSec.get()).toBe(599)
  })

  test('spans the chapter in a transcode', async () => {
    const phone = await playLocked({ ...book, codec: 'wma' }, 420)
    expect(phone.sound().uri).toContain('.m3u8')
    expect(playlist().scrubber().lengthSec).toBe(350)
    expect(playlist().scrubber().atSec).toBeCloseTo(phone.core.player.positionSec.get() - 100, -0.3)
  })
})

describe('A call', () => {
  test('that comes while the book waits for data keeps it silent, and its end resumes', async () => {
    const phone = await playLocked()
    const restore = phone.server.control.fault({ kind: 'hang' })
    await phone.until(() => !phone.sound().playing)
    await phone.startCall()
    restore()
    phone.server.control.resetConnections()
    const { soundedSec } = phone.sound()
    await phone.wait(60)
    expect(phone.sound().soundedSec).toBe(soundedSec)
    await phone.endCall()
    await phone.until(() => phone.sound().playing)
  })

  test('during which the headphones are taken out does not resume on the speaker', async () => {
    const phone = await playLocked()
    await phone.startCall()
    await phone.unplugHeadphones()
    await phone.endCall()
    await phone.wait(20)
    expect(phone.sound()).toMatchObject({ playing: false, soundedSec: 10 })
  })
})

onlyOn('android')('a book plays on when the app is swiped out of Recents', async () => {
  const phone = await playLocked()
  await phone.swipeFromRecents()
  await phone.wait(20)
  expect(phone.sound()).toMatchObject({ playing: true, soundedSec: 30 })
})

describe('A book of 100 files', () => {
  const many = { ...tide, files: Array(100).fill(5) }
  const heardFile = (phone) => phone.sound().uri.split('/').at(-1)
  const fileAt = (phone, sec) => phone.server.control.item('tide').media.audioFiles[Math.floor(sec / 5)].ino

  test('starts with a few of them, and plays on through the rest on a locked phone', async () => {
    const phone = await playLocked(many, 201)
    expect(playlist().addedCount).toBeLessThan(30)
    await phone.wait(121)
    expect(phone.core.player.positionSec.get()).toBeCloseTo(201 + phone.sound().soundedSec, -0.5)
    expect(phone.sound().soundedSec).toBeGreaterThan(125)
    expect(heardFile(phone)).toBe(fileAt(phone, phone.core.player.positionSec.get()))
  })

  test('seeks to any of them, and finishes only at the last', async () => {
    const phone = await playLocked(many, 201)
    for (const sec of [12, 302, 297, 487]) {
      await phone.run((core) => core.player.seek(sec))
      await phone.wait(1)
      expect(phone.sound()).toMatchObject({ playing: true, offsetSec: 3 })
      expect(heardFile(phone)).toBe(fileAt(phone, sec))
    }
    await phone.until(() => phone.server.control.progress('tide').isFinished)
  })
})
