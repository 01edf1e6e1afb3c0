import { expect, test } from 'vitest'
import { saysPlaying } from '@/core/progress/hand-off/play-stamp'
import { createListener } from '../fakes/listener'

/** The phone has heard 100 s and gone offline, and another device has since gone on to 5,000 s. */
async function overtakenWhileAway() {
  const listener = await createListener()
  const { control, player, play, wait } = listener
  await play('long', 5, { fromSec: 95 })
  player.pause()
  await wait(20)
  const comeBack = control.fault({ kind: 'refuse' })
  control.listen('long', { toSec: 5000, listenedSec: 60 })
  await wait(20)
  return {
    ...listener,
    async placesOnceBack() {
      comeBack()
      await wait(120)
      return [listener.row('long').positionSec, control.progress('long').currentTime]
    },
  }
}

test("a jump that is undone without a network does not replace another device's listening", async () => {
  const { player, wait, placesOnceBack } = await overtakenWhileAway()
  player.seek(9000)
  await wait(2)
  player.undoJump()
  expect(await placesOnceBack()).toEqual([5000, 5000])
})

test("a tap that is refused for lack of a network does not replace another device's listening", async () => {
  const { device, player, play, placesOnceBack } = await overtakenWhileAway()
  player.close()
  await play('long', 60, { fromSec: 9000 })
  expect(player.failure.get()?.ref).toEqual(device.ref('long'))
  expect(await placesOnceBack()).toEqual([5000, 5000])
})

test('a skip to the stated end never shows other devices a finished book', async () => {
  const { control, player, play, wait } = await createListener()
  const finished = []
  control.onEvent(() => finished.push(control.progress('weir')?.isFinished))
  await play('weir', 5, { fromSec: 400 })
  player.pause()
  await wait(1)
  player.seek(480)
  await wait(20)
  expect(control.progress('weir').currentTime).toBe(480)
  expect(finished).not.toContain(true)
})

test('playing a marked book again offline clears the mark on the server, also at the same place', async () => {
  const { device, control, player, play, wait, row, download } = await createListener()
  await download('weir')
  await play('weir', 7)
  player.pause()
  await wait(10)
  control.setProgress('weir', { isFinished: true })
  device.core.progress.check(device.ref('weir'))
  await wait(10)
  const { positionSec } = row('weir')
  device.setConnection('none')
  await play('weir', 3)
  player.pause()
  player.seek(positionSec)
  device.setConnection('unmetered')
  await wait(30)
  expect(control.progress('weir')).toMatchObject({ currentTime: positionSec, isFinished: false })
})

test('a book that gains a file is not finished at its old end for other devices', async () => {
  const { control, player, play, wait } = await createListener()
  await play('bells', 20)
  player.pause()
  control.addFile('bells', 300)
  await play('bells', 3)
  const finished = []
  control.onEvent(() => finished.push(control.progress('bells').isFinished))
  player.seek(89)
  await wait(30)
  expect(control.progress('bells')).toMatchObject({ duration: 390, isFinished: false })
  expect(finished).not.toContain(true)
})

test('a page of the ebook does not bring back an older place whose reply was lost', async () => {
  const { control, player, play, wait, row } = await createListener()
  await play('long', 5)
  player.pause()
  await wait(20)
  control.fault({ kind: 'drop-reply', route: '/api/session/local-all' })
  player.seek(1000)
  await wait(0)
  control.fault({ kind: 'refuse' })
  player.seek(2000)
  await wait(20)
  expect(control.progress('long').currentTime).toBe(1000)
  control.readEbook('long')
  control.clearFaults()
  await wait(120)
  expect([row('long').positionSec, control.progress('long').currentTime]).toEqual([2000, 2000])
})

test('a seek after a mark in mid-play does not tell other devices that this one is playing', async () => {
  const { device, control, player, play, wait } = await createListener()
  await play('long', 5)
  device.core.progress.markFinished(device.ref('long'), 0)
  player.seek(1000)
  await wait(2)
  expect(control.progress('long').currentTime).toBe(1000)
  expect(saysPlaying(control.progress('long').lastUpdate)).toBe(false)
})

test("a newer mark that survives this device's first write is taken over", async () => {
  const { device, control, delay, wait, row } = await createListener()
  delay('/batch/update', 2000)
  device.core.progress.record(device.ref('weir'), 480).moved(0)
  await wait(1)
  control.setProgress('weir', { isFinished: true })
  await wait(30)
  expect(control.progress('weir').isFinished).toBe(true)
  expect(row('weir').finishedAtMs).toBe(control.progress('weir').finishedAt)
})

test('the true end is saved as the last session has it, since a session that moves the place unfinishes', async () => {
  const { device, wait, row } = await createListener()
  const recorder = device.core.progress.record(device.ref('weir'), 480.0004)
  recorder.advanced(480.0004, 5)
  const heardSec = row('weir').positionSec
  recorder.ended()
  await wait(2)
  expect(row('weir').positionSec).toBe(heardSec)
})
