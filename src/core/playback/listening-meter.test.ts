import { expect, test } from 'vitest'
import { readMeter, unreadSec, type Meter } from './listening-meter'

const waiting: Meter = { atMs: 0, positionSec: 100, isPlaying: false, spareSec: 0 }
const afterWaiting = (atMs: number, positionSec: number, isPlaying: boolean) =>
  readMeter(waiting, { atMs, positionSec, isPlaying }, 1).listenedSec

test('sound that began before it was reported counts, and the wait before it does not', () => {
  expect(afterWaiting(1000, 100.75, true)).toBe(0.75)
})

test('a leap while waiting counts no more than the time that passed', () => {
  expect(afterWaiting(250, 160, true)).toBe(0.25)
  expect(afterWaiting(250, 160, false)).toBe(0)
})

test('stopping while waiting counts nothing', () => {
  expect(unreadSec(waiting, 250)).toBe(0)
})

function totalOver(positionsSec: number[], speed = 1) {
  let last: Meter = null
  return positionsSec.reduce((sum, positionSec, second) => {
    const { meter, listenedSec } = readMeter(
      last,
      { atMs: second * 1000, positionSec, isPlaying: true },
      speed,
    )
    last = meter
    return sum + listenedSec
  }, 0)
}

test('a position that trails the sound and then catches up loses nothing', () => {
  expect(totalOver([0, 1, 1, 3, 3.25, 5])).toBe(5)
  expect(totalOver([0, 2, 2, 6], 2)).toBe(3)
})

test('breaks in the sound count nothing, however short, and neither does a leap', () => {
  expect(totalOver([0, 0.75, 1.5, 2.25])).toBe(2.25)
  expect(totalOver([0, 1, 500, 501])).toBe(3)
})
