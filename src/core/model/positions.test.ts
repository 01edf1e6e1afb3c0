import fc from 'fast-check'
import { expect, test } from 'vitest'
import { chapterSpanAt, nextChapterSec, previousChapterSec } from './chapters'
import { placeAt, positionAt } from './positions'

test('any position survives the trip to a file and back', () => {
  const lengths = fc.array(fc.double({ min: 1, max: 9000, noNaN: true }), { minLength: 1, maxLength: 200 })
  const trip = fc.property(lengths, fc.double({ min: 0, max: 1, noNaN: true }), (durations, share) => {
    const parts = durations.map((durationSec) => ({ durationSec }))
    const positionSec = share * durations.reduce((sum, sec) => sum + sec)
    expect(positionAt(parts, placeAt(parts, positionSec))).toBeCloseTo(positionSec, 0)
  })
  fc.assert(trip, { seed: 1 })
})

test('the border of two files belongs to the later one, and all past the end to the last', () => {
  const parts = [{ durationSec: 30.01 }, { durationSec: 30 }]
  expect([30, 99].map((sec) => placeAt(parts, sec))).toEqual([
    { index: 1, offsetSec: 0 },
    { index: 1, offsetSec: expect.closeTo(68.99) },
  ])
})

const chapters = [10, 90, 200].map((startSec) => ({ title: '', startSec, endSec: startSec + 50 }))

test.each([
  [5, 0, 10, [0, 10]],
  [93, 10, 200, [90, 200]],
  [93.1, 90, 200, [90, 200]],
  [199.95, 90, null, [200, 300]],
  [290, 200, null, [200, 300]],
])('at %d s, previous is %d, next is %s and the chapter spans %j', (atSec, previous, next, span) => {
  expect(previousChapterSec(chapters, atSec)).toBe(previous)
  expect(nextChapterSec(chapters, atSec)).toBe(next)
  expect(Object.values(chapterSpanAt(chapters, atSec, 300))).toEqual(span)
})

test('an item without chapters is one span', () => {
  expect(chapterSpanAt([], 42, 300)).toEqual({ startSec: 0, endSec: 300 })
})
