import { expect, test } from 'vitest'
import { createListener } from '../fakes/listener'

async function inBed() {
  const listener = await createListener()
  listener.device.setLocked(true)
  return { ...listener, sleep: listener.device.core.sleep }
}

test('the end-of-chapter timer stops at the boundary at any speed, and Play then carries on', async () => {
  const { player, sleep, play, wait, heard, phase, row } = await inBed()
  await play('weir', 1, { fromSec: 139 })
  sleep.startUntilChapterEnd()
  player.setSpeed(2)
  expect(sleep.remainingSec.get()).toBe(30)
  await wait(29)
  expect(phase()).toBe('playing')
  await wait(120)
  expect([phase(), heard().positionSec, row('weir').positionSec]).toEqual([
    'paused',
    expect.closeTo(200),
    200,
  ])

  player.resume()
  await wait(10)
  expect([phase(), heard().positionSec, heard().volume]).toEqual(['playing', expect.closeTo(220), 1])
})

test('minutes count only while there is sound, then it fades out and stops', async () => {
  const { device, player, sleep, play, wait, heard, phase } = await inBed()
  device.core.settings.change({ volume: 0.8 })
  await play('long', 1)
  sleep.startMinutes(1)
  await wait(20)
  player.pause()
  await wait(50)
  player.resume()
  await wait(35)
  expect([sleep.remainingSec.get(), heard().volume]).toEqual([5, expect.closeTo(0.4)])
  await wait(10)
  expect([phase(), heard().playedSec, heard().volume]).toEqual(['paused', expect.closeTo(61), 0.8])
})

test('one tap extends it by ten minutes or by a chapter, and ends the fade', async () => {
  const { sleep, play, wait, heard } = await inBed()
  await play('weir', 1, { fromSec: 79 })
  sleep.startUntilChapterEnd()
  await wait(5)
  sleep.extend()
  expect([sleep.remainingSec.get(), heard().volume]).toEqual([115, 1])
  sleep.startMinutes(5)
  sleep.extend()
  expect(sleep.remainingSec.get()).toBe(900)
})

test('after a jump, the timer ends with the chapter that is then playing', async () => {
  const { player, sleep, play, wait, heard } = await inBed()
  await play('weir', 1)
  sleep.startUntilChapterEnd()
  player.seek(390)
  await wait(20)
  expect([heard().phase, heard().positionSec]).toEqual(['paused', expect.closeTo(400)])
})

test('a timer left running on a paused player never pulls back a place reached elsewhere', async () => {
  const { device, player, sleep, play, wait, control } = await inBed()
  await play('weir', 5)
  sleep.startUntilChapterEnd()
  player.pause()
  await wait(10)
  control.listen('weir', { toSec: 380, listenedSec: 375 })
  device.audio.press({ name: 'play' })
  await wait(30)
  expect([player.positionSec.get(), control.progress('weir').currentTime]).toEqual([400, 400])
})

test('in the last chapter the book finishes, and nothing follows it', async () => {
  const { device, sleep, play, wait, loadedId, row } = await inBed()
  device.core.upNext.add([device.ref('bells')])
  await play('weir', 1, { fromSec: 460 })
  sleep.startUntilChapterEnd()
  await wait(30)
  expect([loadedId(), row('weir').finishedAtMs, sleep.mode.get()]).toEqual([
    'weir',
    expect.any(Number),
    'off',
  ])
})

test('next morning, after a restart, it offers to go back to where it was set', async () => {
  const { device, sleep, play, wait, until, heard } = await inBed()
  await play('weir', 10)
  sleep.startMinutes(1)
  await wait(70)
  await device.restart()
  expect(device.core.sleep.wayBack.get().positionSec).toBeCloseTo(10)
  await until(device.core.sleep.goBack())
  await wait(1.5)
  expect([heard().positionSec, device.core.sleep.wayBack.get()]).toEqual([expect.closeTo(12), null])
})

test('the nightly schedule starts it by itself, and rests for the night once turned off', async () => {
  const { device, player, sleep, play, wait, time, phase } = await inBed()
  const now = new Date(time.nowMs())
  const inMinutes = (minutes) => (now.getHours() * 60 + now.getMinutes() + minutes) % 1440
  device.core.settings.change({
    nightlySleep: true,
    nightlyFromMinute: inMinutes(1),
    nightlyUntilMinute: inMinutes(480),
    nightlySleepMinutes: 1,
  })
  await play('long', 30)
  expect(sleep.mode.get()).toBe('off')
  await wait(100)
  expect(phase()).toBe('paused')

  player.resume()
  await wait(1)
  expect(sleep.mode.get()).toBe('minutes')
  sleep.cancel()
  await wait(70)
  expect([phase(), sleep.mode.get()]).toEqual(['playing', 'off'])

  player.pause()
  time.skip(86_400_000)
  player.resume()
  await wait(2)
  expect(sleep.mode.get()).toBe('minutes')
})

test('a seek past the end of the chapter moves the timer along, also between two statuses', async () => {
  const { player, sleep, play, wait, phase, row } = await inBed()
  await play('weir', 2.2, { fromSec: 100 })
  sleep.startUntilChapterEnd()
  player.seek(300)
  expect([phase(), row('weir').positionSec, sleep.remainingSec.get()]).toEqual(['playing', 300, 100])
  await wait(120)
  expect([phase(), row('weir').positionSec]).toEqual(['paused', 400])
})
