import { fireEvent, screen } from '@testing-library/react-native'
import { feel, isSensing } from './support/doubles/sensors'
import { launchPhone } from './support/phone'

const episodes = ['e1', 'e2'].map((id) => ({ id, title: id, durationSec: 60 }))
const library = {
  books: [{ id: 'tide', title: 'Tide', files: [300, 300] }],
  shows: [{ id: 'talk', title: 'Talk', episodes }],
}

async function lock(phone) {
  await phone.lock()
  phone.freezeTimers()
}

/** Five seconds before a timer of one minute ends. */
async function inTheFade({ isLocked = true } = {}) {
  const phone = await launchPhone({ library, url: null })
  await phone.run((core) => core.player.play(phone.ref('tide')))
  await phone.wait(1)
  phone.core.sleep.startMinutes(1)
  if (isLocked) await lock(phone)
  expect(isSensing()).toBe(false)
  await phone.wait(55)
  expect(phone.sound().volume).toBeLessThan(0.7)
  return phone
}

async function expectAnotherMinute(phone) {
  await phone.wait(45)
  expect(phone.sound()).toMatchObject({ playing: true, volume: 1 })
  expect(isSensing()).toBe(false)
  await phone.wait(20)
  expect(phone.sound().playing).toBe(false)
}

test.each([
  ['before', true],
  ['during', false],
])('a shake runs the timer again on a phone that was locked %s the fade', async (_, isLocked) => {
  const phone = await inTheFade({ isLocked })
  if (!isLocked) await lock(phone)
  for (const forceG of [2.1, 0.5, 1.8]) {
    feel(forceG)
    await phone.wait(0.25)
  }
  await expectAnotherMinute(phone)
})

test('a headset press in the fade runs the timer again, and so does Play soon after the stop', async () => {
  const phone = await inTheFade()
  await phone.pressLockScreen('pause')
  await expectAnotherMinute(phone)
  await phone.pressLockScreen('play')
  await expectAnotherMinute(phone)
})

test.each(['unplugHeadphones', 'startCall'])('%s in the fade is no headset press', async (stop) => {
  const phone = await inTheFade()
  await phone[stop]()
  await phone.wait(3)
  expect([phone.sound().playing, isSensing()]).toEqual([false, false])
})

test('a locked phone skips the opening and closing of one episode after another', async () => {
  const phone = await launchPhone({ library, url: null })
  phone.core.shows.change(phone.ref('talk'), { skipStartSec: 10, skipEndSec: 20 })
  phone.core.upNext.add([phone.ref('talk', 'e2')])
  await phone.run((core) => core.player.play(phone.ref('talk', 'e1')))
  await phone.wait(1)
  expect(phone.sound().offsetSec).toBeCloseTo(11, 0)
  await lock(phone)
  await phone.until(() => phone.server.control.progress('talk', { episode: 'e2' })?.isFinished, 70)
  expect(phone.server.control.progress('talk', { episode: 'e1' }).isFinished).toBe(true)
  expect(Math.abs(phone.sound().soundedSec - 60)).toBeLessThan(2)
})

test('next morning the samples sound, and the book goes on from the last one remembered', async () => {
  const phone = await launchPhone({ library })
  await phone.run((core) => core.player.play(phone.ref('tide'), { fromSec: 200 }))
  phone.core.sleep.startMinutes(4)
  await phone.closeWindow()
  await lock(phone)
  await phone.wait(250)
  await phone.unlock()
  await phone.restart()
  for (const [name, fromSec] of [
    ['Where did I drift off?', 320],
    ['No', 260],
  ] as const) {
    await fireEvent.press(screen.getByRole('button', { name }))
    await phone.wait(2)
    const { playing, index, offsetSec } = phone.sound()
    expect([playing, index * 300 + offsetSec]).toEqual([true, expect.closeTo(fromSec + 2, -0.5)])
  }
  await fireEvent.press(screen.getByRole('button', { name: 'Yes' }))
  await phone.wait(1)
  expect(phone.server.control.progress('tide').currentTime).toBeCloseTo(440, -0.5)
  await fireEvent.press(screen.getByRole('button', { name: /^Play from 4:/ }))
  await phone.wait(2)
  expect(phone.sound()).toMatchObject({ playing: true, index: 0, offsetSec: expect.closeTo(262, -0.5) })
  expect(phone.lockScreen()).toMatchObject({ title: 'Tide' })
})
