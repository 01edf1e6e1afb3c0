import { fireEvent, screen } from '@testing-library/react-native'
import { launchPhone } from './support/phone'

const library = {
  books: [
    { id: 'tide', title: 'Tide', files: [40, 40, 40, 40], chapters: 4 },
    { id: 'long', title: 'Long', files: [7200] },
    { id: 'coda', title: 'Coda', files: [60] },
  ],
}

const heardAtSec = (phone) => phone.sound().index * 40 + phone.sound().offsetSec

async function press(phone, name) {
  await fireEvent.press(screen.getByRole('button', { name }))
  await phone.wait(0.25)
}

async function inPlayer(fromSec) {
  const phone = await launchPhone({ library, url: '/player' })
  await phone.run((core) => core.player.play(phone.ref('tide'), { fromSec }))
  await phone.until(() => phone.sound().playing)
  return phone
}

async function lockWithTimersFrozen(phone) {
  await phone.lock()
  phone.freezeTimers()
}

test('Acceptance 6, Progress on another device: a resume prompt offers 1:00:00', async () => {
  const phone = await launchPhone({ library, url: null })
  phone.server.control.listen('long', { toSec: 3600, listenedSec: 3600 })
  await phone.open('/item/long')
  await phone.until(() => screen.queryByText('Resume at 1:00:00 from another device?'))
  await press(phone, /^Resume/)
  await phone.until(() => phone.sound().playing)
  expect(phone.sound().offsetSec).toBeCloseTo(3600, -0.5)
})

test('Acceptance 7, Background and lock screen: skip forward moves by the set interval and audio continues', async () => {
  const phone = await launchPhone({ library, url: null })
  await phone.run((core) => core.settings.change({ skipForwardSec: 45 }))
  await phone.run((core) => core.player.play(phone.ref('tide')))
  await phone.wait(5)
  await lockWithTimersFrozen(phone)
  const beforeSec = heardAtSec(phone)
  await phone.pressLockScreen('skip-forward')
  await phone.wait(3)
  expect(phone.sound().playing).toBe(true)
  expect(heardAtSec(phone) - beforeSec).toBeCloseTo(48, -0.3)
})

test('Acceptance 8, Chapter navigation: previous goes to the start of chapter 3, then to chapter 2', async () => {
  const phone = await inPlayer(85)
  await press(phone, 'Previous chapter')
  expect(heardAtSec(phone)).toBeCloseTo(80, -0.3)
  expect(screen.getByText('Chapter 3')).toBeTruthy()
  await press(phone, 'Previous chapter')
  expect(heardAtSec(phone)).toBeCloseTo(40, -0.3)
  expect(screen.getByText('Chapter 2')).toBeTruthy()
})

test('with timers frozen, the sleep timer fades out and stops at the end of the chapter at double speed', async () => {
  const phone = await inPlayer(50)
  await press(phone, 'Sleep timer')
  await press(phone, 'End of chapter')
  await phone.run((core) => core.player.setSpeed(2))
  await lockWithTimersFrozen(phone)
  await phone.wait(10)
  expect(phone.sound().playing).toBe(true)
  expect(phone.sound().volume).toBeLessThan(0.7)
  await phone.wait(10)
  expect(phone.sound()).toMatchObject({ playing: false, volume: 1 })
  expect(phone.server.control.progress('tide').currentTime).toBeCloseTo(80)

  await phone.pressLockScreen('play')
  await phone.wait(5)
  expect(phone.sound().playing).toBe(true)
  expect(heardAtSec(phone)).toBeCloseTo(90, -0.5)
})

test('with timers frozen and no screen, the true end moves on to Up Next', async () => {
  const phone = await launchPhone({ library, url: null })
  await phone.run((core) => core.upNext.add([phone.ref('coda')]))
  await phone.run((core) => core.player.play(phone.ref('tide'), { fromSec: 155 }))
  await phone.wait(1)
  await lockWithTimersFrozen(phone)
  await phone.wait(10)
  expect([phone.lockScreen().title, phone.sound().playing]).toEqual(['Coda', true])
  expect(phone.server.control.progress('tide').isFinished).toBe(true)
})

test('the reason for a failure leaves once there is sound again', async () => {
  const phone = await launchPhone({ library, url: '/item/tide' })
  await phone.wait(1)
  await phone.run((core) => core.player.play(phone.ref('tide'), { fromSec: 900 }))
  expect(screen.getByText(/ends before your place/)).toBeTruthy()
  await phone.run((core) => core.player.play(phone.ref('tide')))
  await phone.until(() => phone.sound().playing)
  expect(screen.queryByText(/ends before your place/)).toBeNull()
})
