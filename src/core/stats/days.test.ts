import fc from 'fast-check'
import { expect, test } from 'vitest'
import { addDays, currentStreak, daysUpTo, longestStreak, yearOfMonths } from './days'

const heardOn = (days: string[]) => Object.fromEntries(days.map((day) => [day, 60]))

test.each([
  ['no listening', [], '2026-03-02', 0, 0],
  ['only today', ['2026-03-02'], '2026-03-02', 1, 1],
  ['an empty today', ['2026-02-28', '2026-03-01'], '2026-03-02', 2, 2],
  ['an empty yesterday', ['2026-02-27', '2026-02-28'], '2026-03-02', 0, 2],
  ['a new start', ['2026-02-27', '2026-02-28', '2026-03-02'], '2026-03-02', 1, 2],
  ['a missed leap day', ['2028-02-28', '2028-03-01'], '2028-03-01', 1, 1],
  ['the turn of the year', ['2025-12-31', '2026-01-01'], '2026-01-01', 2, 2],
  ['a change of the clocks', ['2026-03-28', '2026-03-29', '2026-03-30'], '2026-03-30', 3, 3],
  ['a day in the future', ['2026-03-02', '2026-03-09'], '2026-03-02', 1, 1],
])('the streaks with %s', (_, days, today, current, longest) => {
  expect([currentStreak(heardOn(days), today), longestStreak(heardOn(days))]).toEqual([current, longest])
})

test('on any date, the streaks are the runs in a row of marks', () => {
  const marks = fc.array(fc.constantFrom('x', 'x', 'x', '.'), { minLength: 1, maxLength: 90, size: 'max' })
  const property = fc.property(marks, fc.nat(20_000), (newestFirst, dayNumber) => {
    const today = addDays('2000-01-01', dayNumber)
    const secByDay = heardOn(newestFirst.flatMap((mark, ago) => (mark === 'x' ? [addDays(today, -ago)] : [])))
    const runs = newestFirst
      .join('')
      .replace(/^\./, '')
      .split('.')
      .map((run) => run.length)
    expect(currentStreak(secByDay, today)).toBe(runs[0])
    expect(longestStreak(secByDay)).toBe(Math.max(...runs))
  })
  fc.assert(property, { seed: 12 })
})

test('a chart’s days include the empty ones', () => {
  expect(daysUpTo({ '2026-02-28': 90, '2026-02-01': 5 }, '2026-03-01', 2)).toEqual([
    { day: '2026-02-28', sec: 90 },
    { day: '2026-03-01', sec: 0 },
  ])
})

test('a year is twelve whole months that end with the present one', () => {
  const months = yearOfMonths({}, '2028-03-31', 0)
  expect(months.map(({ days }) => days.length)).toEqual([30, 31, 30, 31, 31, 30, 31, 30, 31, 31, 29, 31])
  expect(months[11]).toMatchObject({ firstDay: '2028-03-01', firstWeekday: 2 })
  expect(yearOfMonths({}, '2028-03-31', 1)[0]?.firstDay).toBe('2026-04-01')
})
