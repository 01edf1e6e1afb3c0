import { expect, test } from 'vitest'
import { createListeningMeter } from './listening-meter'

function meterAfterWaiting(waitedMs: number) {
  let nowMs = 0
  const meter = createListeningMeter({ monotonicMs: () => nowMs })
  meter.read(100, 1, false)
  nowMs += waitedMs
  return meter
}

test('sound that began before it was reported counts, and the wait before it does not', () => {
  expect(meterAfterWaiting(1000).read(100.75, 1, true)).toBe(0.75)
})

test('a leap while waiting counts no more than the time that passed', () => {
  expect(meterAfterWaiting(250).read(160, 1, true)).toBe(0.25)
  expect(meterAfterWaiting(250).read(160, 1, false)).toBe(0)
})

test('stopping while waiting counts nothing', () => {
  expect(meterAfterWaiting(250).stop()).toBe(0)
})

function totalOver(positionsSec: number[], rate = 1) {
  let nowMs = 0
  const meter = createListeningMeter({ monotonicMs: () => nowMs })
  return positionsSec.reduce((sum, positionSec) => {
    nowMs += 1000
    return sum + meter.read(positionSec, rate, true)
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
