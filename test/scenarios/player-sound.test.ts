import { expect, test } from 'vitest'
import { timeSavedId } from '@/core/playback/sound/create-sound'
import { createListener } from '../fakes/listener'

const OFF = { voiceBoost: false, shortSilences: false }

async function withSilences(itemId: string, silences: [number, number][]) {
  const listener = await createListener()
  const { device, play } = listener
  device.audio.traits.silences = () => silences
  await play(itemId, 0.1)
  device.core.sound.change({ shortSilences: true })
  const savedSec = () => device.core.sound.timeSaved.get(timeSavedId(device.ref(itemId).accountId))?.sec
  return { ...listener, savedSec }
}

test('effects are remembered for each book, and for all episodes of a show', async () => {
  const { device, play, wait, heard } = await createListener()
  await play('notes', 1, { episodeId: 'e1' })
  device.core.sound.change({ voiceBoost: true })
  await play('weir', 1)
  expect(heard().effects).toEqual(OFF)
  device.core.sound.change({ shortSilences: true })
  await wait(1)
  await device.restart()
  await play('weir', 1)
  expect(heard().effects).toEqual({ ...OFF, shortSilences: true })
  await play('notes', 1, { episodeId: 'e2' })
  expect(heard().effects).toEqual({ ...OFF, voiceBoost: true })
})

test('skipped silence moves the place, and counts as time saved, not as listening', async () => {
  const { device, control, wait, heard, savedSec } = await withSilences('bells', [
    [5, 15],
    [24, 30],
  ])
  await wait(60)
  expect(control.progress('bells').isFinished).toBe(true)
  expect(heard().playedSec).toBeLessThan(46)
  expect(control.stats().totalTime).toBeCloseTo(heard().playedSec, -0.5)
  expect(savedSec()).toBeCloseTo(90 - heard().playedSec, -0.5)
  expect(device.audio.heard().map(({ fromSec, toSec }) => [fromSec, toSec])).toEqual(Array(3).fill([0, 30]))
})

test('time that a higher speed saves is not counted with it', async () => {
  const { player, wait, savedSec } = await withSilences('weir', [[20, 40]])
  player.setSpeed(2)
  await wait(30)
  expect(savedSec()).toBeCloseTo(10, -0.2)
})

test('a silence too long to tell from a fault is played, and no speech after it is lost', async () => {
  const { wait, heard, phase, row } = await withSilences('weir', [[10, 80]])
  await wait(90)
  expect([phase(), heard().positionSec]).toEqual(['playing', expect.closeTo(90, -0.7)])
  expect(row('weir').positionSec).toBeCloseTo(90, -0.7)
})

test('a seek that lands ahead of its place is still no skipped silence', async () => {
  const { device, player, wait, row, heard } = await withSilences('weir', [])
  await wait(30)
  device.audio.traits.seekOutcome = () => 'ignored'
  player.skipBack()
  await wait(0.1)
  device.audio.traits.seekOutcome = () => 'lands'
  await wait(3)
  expect([row('weir').positionSec, heard().positionSec]).toEqual(Array(2).fill(expect.closeTo(18, -0.5)))
})
