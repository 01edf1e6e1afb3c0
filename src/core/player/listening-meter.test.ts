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
