import { expect, test } from 'vitest'
import { isMarkedFinished, percentHeard, resumePositionSec, showsAsFinished, timeLeftSec } from './progress'

const at = (positionSec: number, more = {}) => ({
  positionSec,
  durationSec: 1000,
  finishedAtMs: null,
  ...more,
})

test('the percentage is whole, and is 0 only before the start', () => {
  expect([0, 1, 70, 413, 1200].map((sec) => percentHeard(at(sec)))).toEqual([0, 1, 7, 42, 100])
})

test.each([
  ['in its credits', at(990)],
  ['past the library’s threshold', at(910, { finishedFromSec: 900 })],
])('an item %s shows as finished, is not marked, and keeps its place', (_, progress) => {
  expect([showsAsFinished(progress), isMarkedFinished(progress)]).toEqual([true, false])
  expect(resumePositionSec(progress)).toBe(progress.positionSec)
})

test('time left is measured against the whole length once the place is past the stated one', () => {
  expect([timeLeftSec(at(500), 600), timeLeftSec(at(604), 600)]).toEqual([100, 396])
})
