import { expect, test } from 'vitest'
import { createListener } from '../fakes/listener'

test('Acceptance 7, Background and lock screen: skip forward moves by the set interval and audio continues', async () => {
  const { device, play, wait, heard, control } = await createListener()
  device.core.settings.change({ skipForwardSec: 45 })
  await play('weir', 5, { fromSec: 95 })
  device.setLocked(true)
  expect(heard().nowPlaying).toMatchObject({ title: 'Weir', chapterTitle: 'Chapter 2', skipForwardSec: 45 })

  device.audio.press({ name: 'skip-forward' })
  await wait(60)

  expect(heard().phase).toBe('playing')
  expect(heard().positionSec).toBeCloseTo(205)
  expect(heard().nowPlaying.chapterTitle).toBe('Chapter 3')
  expect(control.progress('weir').currentTime).toBeGreaterThan(189)
})

test('Acceptance 8, Chapter navigation: previous goes to the start of chapter 3, then to chapter 2', async () => {
  const { player, play, wait, heard } = await createListener()
  await play('weir', 5, { fromSec: 200 })
  player.previousChapter()
  await wait(1)
  expect(heard().positionSec).toBeCloseTo(201)
  player.previousChapter()
  await wait(1)
  expect(heard().positionSec).toBeCloseTo(91)
})

test('skips stop at both ends, and the last chapter has no next', async () => {
  const { player, play } = await createListener()
  await play('weir', 5)
  player.pause()
  player.skipBack()
  expect(player.positionSec.get()).toBe(0)
  player.seek(470)
  player.nextChapter()
  expect(player.positionSec.get()).toBe(470)
  player.skipForward()
  expect(player.positionSec.get()).toBeCloseTo(480, 0)
})

test('a seek on the lock screen, which names a file, lands on the one timeline', async () => {
  const { device, player, play } = await createListener()
  await play('weir', 1)
  device.audio.press({ name: 'seek', to: { index: 2, offsetSec: 10 } })
  expect(player.positionSec.get()).toBeCloseTo(250, 0)
})

test('a call pauses and saves, and playback that the system resumes is followed', async () => {
  const { device, play, wait, phase, control } = await createListener()
  await play('weir', 7.2)
  device.audio.interrupt()
  await wait(20)
  expect([phase(), control.progress('weir').currentTime]).toEqual(['paused', expect.closeTo(7.2)])
  device.audio.resumeBySystem()
  await wait(3)
  expect(phase()).toBe('playing')
  expect(device.core.player.positionSec.get()).toBeCloseTo(10.2)
})

test('listening time is real time with sound: not speed, seeks, pauses or a suspended machine', async () => {
  const { device, player, play, wait, time, heard, control } = await createListener()
  await play('weir', 10.2)
  player.setSpeed(3)
  await wait(10.1)
  player.seek(300)
  await wait(5)
  device.audio.suspend(() => time.skip(3_600_000))
  await wait(5.3)
  player.pause()
  await wait(100)
  expect(heard().playedSec).toBeCloseTo(30.6, 0)
  expect(control.stats().totalTime).toBeCloseTo(30.6, -0.3)
})

test('speed is kept within its limits, per book and per show, over the default and across a restart', async () => {
  const { device, player, play, heard } = await createListener()
  await play('weir', 1)
  player.setSpeed(9)
  expect(heard().rate).toBe(3)
  await play('notes', 1, { episodeId: 'e1' })
  expect(heard().rate).toBe(1)
  player.setSpeed(1.1 + 0.1)
  device.core.settings.change({ defaultSpeed: 1.5 })
  await play('bells', 1)

  await device.restart()
  const rates = []
  for (const [itemId, episodeId] of [['bells'], ['weir'], ['notes', 'e2']]) {
    await play(itemId, 1, { episodeId })
    rates.push(heard().rate)
  }
  expect(rates).toEqual([1.5, 3, 1.2])
})

test('Undo returns to where a run of large jumps began, and a skip offers none', async () => {
  const { player, play, wait, heard } = await createListener()
  await play('weir', 5)
  player.skipForward()
  expect(player.undoable.get()).toBeNull()
  player.seek(200)
  player.nextChapter()
  await wait(2)
  player.undoJump()
  await wait(1)
  expect([heard().positionSec, player.undoable.get()]).toEqual([expect.closeTo(36), null])
})

test('the last item comes back paused at launch, with no network, until the player is closed', async () => {
  const { device, play, wait, heard, phase, loadedId } = await createListener()
  await play('weir', 20)
  device.setConnection('none')
  await device.restart()
  expect([loadedId(), phase(), heard().source]).toEqual(['weir', 'paused', undefined])
  expect(device.core.player.positionSec.get()).toBeGreaterThanOrEqual(19)

  device.core.player.close()
  await wait(1)
  await device.restart()
  expect(phase()).toBe('idle')
})

test('switching servers stops playback after a final sync, and switching back restores it', async () => {
  const { device, play, wait, until, signIn, addServer, heard, phase, control } = await createListener()
  const first = device.ref('weir').accountId
  addServer('https://other.test', { seed: 2 })
  await play('weir', 7)
  await signIn(device, undefined, 'https://other.test')
  await wait(1)
  expect([phase(), heard().phase, control.openSessions()]).toEqual(['idle', 'paused', []])
  expect(control.progress('weir').currentTime).toBeCloseTo(7, 0)

  await until(device.core.accounts.switchTo(first))
  expect([phase(), device.core.player.positionSec.get()]).toEqual(['paused', expect.closeTo(7, 0)])
})

test('of two quick presses of Play the later wins', async () => {
  const { device, player, wait, loadedId, row } = await createListener()
  void player.play(device.ref('weir'))
  void player.play(device.ref('bells'))
  await wait(3)
  expect([loadedId(), row('weir')]).toEqual(['bells', undefined])
})

test('an item with no audio says so, and what was playing plays on', async () => {
  const { player, play, heard, loadedId } = await createListener()
  await play('weir', 2)
  await play('paper', 2)
  expect([player.failure.get().cause.kind, loadedId(), heard().phase]).toEqual([
    'no-audio',
    'weir',
    'playing',
  ])
})

test('a jump back to where a run began leaves nothing to undo, and Undo is never offered for itself', async () => {
  const { player, play } = await createListener()
  await play('weir', 5)
  player.seek(200)
  player.seek(10)
  expect(player.undoable.get()).toBeNull()

  const offers = []
  player.undoable.listen((offer) => offers.push(offer))
  player.seek(200)
  player.undoJump()
  expect(offers).toEqual([{ fromSec: 10, toSec: 200 }, null])
})
