import type { SecByDay } from '../model/stats'

const DAY_MS = 86_400_000

export interface DayTotal {
  day: string
  sec: number
}

// Dates are counted in UTC, where every day is as long as the next.
const dayAt = (utcMs: number) => new Date(utcMs).toISOString().slice(0, 10)

export const addDays = (day: string, count: number) => dayAt(Date.parse(day) + count * DAY_MS)

export const sumSec = (days: readonly DayTotal[]) => days.reduce((sum, { sec }) => sum + sec, 0)

/** Oldest first, ending with `lastDay`. */
export function daysUpTo(secByDay: SecByDay, lastDay: string, count: number): DayTotal[] {
  return Array.from({ length: count }, (_, index) => {
    const day = addDays(lastDay, index + 1 - count)
    return { day, sec: secByDay[day] ?? 0 }
  })
}

function runEndingOn(secByDay: SecByDay, lastDay: string): number {
  let length = 0
  while (secByDay[addDays(lastDay, -length)]) length++
  return length
}

/** A today without listening does not break it, since the day is not over. */
export function currentStreak(secByDay: SecByDay, today: string): number {
  return runEndingOn(secByDay, secByDay[today] ? today : addDays(today, -1))
}

export function longestStreak(secByDay: SecByDay): number {
  return Object.keys(secByDay)
    .filter((day) => !secByDay[addDays(day, 1)])
    .reduce((longest, day) => Math.max(longest, runEndingOn(secByDay, day)), 0)
}

export interface MonthTotals {
  firstDay: string
  /** Of the first day, with Monday as 0. */
  firstWeekday: number
  days: DayTotal[]
}

/** Twelve whole months, oldest first. The last is that of `today`, `yearsBack` years earlier. */
export function yearOfMonths(secByDay: SecByDay, today: string, yearsBack: number): MonthTotals[] {
  const now = new Date(today)
  return Array.from({ length: 12 }, (_, index) => {
    const dateOf = (dayOfMonth: number, monthsOn = 0) =>
      new Date(
        Date.UTC(now.getUTCFullYear() - yearsBack, now.getUTCMonth() - 11 + index + monthsOn, dayOfMonth),
      )
    const last = dateOf(0, 1)
    return {
      firstDay: dayAt(dateOf(1).getTime()),
      firstWeekday: (dateOf(1).getUTCDay() + 6) % 7,
      days: daysUpTo(secByDay, dayAt(last.getTime()), last.getUTCDate()),
    }
  })
}
