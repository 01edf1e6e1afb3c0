import { expect, test } from 'vitest'
import { reviewYear, yearsToReview } from './year'

const HOUR = 3600
const BOOKS = {
  a: {
    title: 'A',
    durationSec: 10 * HOUR,
    authors: ['Zoé Marsh'],
    narrators: ['Tom'],
    genres: ['Audiobook', 'Sea'],
  },
  b: {
    title: 'B',
    durationSec: 2 * HOUR,
    authors: ['zoe marsh', 'Ben'],
    narrators: ['Una'],
    genres: ['Crime'],
  },
  c: { title: 'C', durationSec: 40 * HOUR, authors: ['Cy'], narrators: ['Una'], genres: ['Hörbuch'] },
}
const row = (itemId, at, positionSec?) => ({
  itemId,
  positionSec: positionSec ?? 0,
  durationSec: BOOKS[itemId]?.durationSec ?? HOUR,
  finishedAtMs: positionSec === undefined ? Date.parse(at) : null,
  updatedAtMs: Date.parse(at),
})
const factsWith = (progress, today = '2027-03-01') => ({
  secByDay: { '2025-12-31': 60, '2026-01-01': HOUR, '2026-07-04': 2 * HOUR, '2027-01-02': 5 },
  today,
  timeZone: 'Europe/Berlin',
  progress,
  summaryOf: ({ itemId }) => BOOKS[itemId],
})

test('a year has its own time, its books in the order of finishing, and the names heard most', () => {
  const progress = [
    row('b', '2026-09-01'),
    row('gone', '2026-10-01'),
    row('a', '2026-02-01'),
    row('c', '2026-12-01', 11 * HOUR),
  ]
  expect(reviewYear(2026, factsWith(progress))).toEqual({
    year: 2026,
    listenedSec: 3 * HOUR,
    daysListened: 2,
    finished: [
      { itemId: 'a', title: 'A', durationSec: 10 * HOUR },
      { itemId: 'b', title: 'B', durationSec: 2 * HOUR },
      { itemId: 'gone', title: '', durationSec: HOUR },
    ],
    top: { authors: ['Zoé Marsh', 'Cy', 'Ben'], narrators: ['Una', 'Tom'], genres: ['Sea', 'Crime'] },
  })
})

test("New Year comes in the server's time zone", () => {
  const facts = factsWith([row('a', '2026-12-31T23:30:00Z'), row('b', '2026-12-31T22:30:00Z')])
  expect([2026, 2027].map((year) => reviewYear(year, facts).finished[0].title)).toEqual(['B', 'A'])
})

test('January suggests the year before, and a year with only a finished book is offered', () => {
  expect(yearsToReview(factsWith([row('a', '2019-05-01')]))).toEqual({
    years: [2019, 2025, 2026, 2027],
    suggested: 2027,
  })
  expect(yearsToReview(factsWith([], '2027-01-06')).suggested).toBe(2026)
})
