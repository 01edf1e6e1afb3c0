import { expect, test } from 'vitest'
import { createI18n } from './create-i18n'
import { createFormat } from './format'

function formatFor(deviceLocale) {
  const { i18n, locale } = createI18n([deviceLocale])
  return createFormat(i18n.t, locale)
}
const en = formatFor('en-US')
const de = formatFor('de-DE')

test.each([
  [0, '0:00', '0 min', '0 seconds'],
  [NaN, '0:00', '0 min', '0 seconds'],
  [-4, '0:00', '0 min', '0 seconds'],
  [59.9, '0:59', '59 s', '59 seconds'],
  [3599, '59:59', '1 h', '59 minutes 59 seconds'],
  [3600, '1:00:00', '1 h', '1 hour'],
  [108_061, '30:01:01', '30 h 1 min', '30 hours 1 minute 1 second'],
])('%d seconds read as %s, %s and %s', (sec, clock, short, spoken) => {
  expect([en.clock(sec), en.duration(sec), en.spoken(sec)]).toEqual([clock, short, spoken])
})

test('sizes change unit before they reach four digits', () => {
  expect([0, 999, 999_600, 1_250_000_000].map(en.bytes)).toEqual(['0 B', '999 B', '1 MB', '1.3 GB'])
})

test('numbers follow the locale', () => {
  expect([de.speed(1.5), de.bytes(2_500_000), de.number(10_000)]).toEqual(['1,5×', '2,5 MB', '10.000'])
})

test('only what is complete reads 100%', () => {
  expect([0.29, 0.999, 1, 7, NaN].map(en.percent)).toEqual(['29%', '99%', '100%', '100%', '0%'])
})

test('a calendar day keeps its date, and an impossible one is blank', () => {
  expect([en.day('2025-03-01'), en.day('soon'), en.date(1e20)]).toEqual(['Mar 1', '', ''])
})

test('how long ago goes from minutes to a date, and the future is now', () => {
  const nowMs = Date.UTC(2025, 5, 15, 12)
  expect([-60, 90, 7200, 86_400, 86_400 * 40].map((sec) => en.ago(nowMs - sec * 1000, nowMs))).toEqual([
    'just now',
    '1 minute ago',
    '2 hours ago',
    '1 day ago',
    en.date(nowMs - 86_400_000 * 40),
  ])
})

test.each(['C', 'c', 'POSIX', 'C.UTF-8', 'en_US.UTF-8', 'en-US@posix', '', 'constructor'])(
  'the system locale "%s" gives English numbers and dates',
  (locale) => {
    expect(formatFor(locale).number(1234)).toBe('1,234')
    expect(formatFor(locale).day('2025-03-31')).toBe('Mar 31')
  },
)

test('a German locale in the POSIX form is German', () => {
  expect(formatFor('de_DE.UTF-8@euro').number(1234)).toBe('1.234')
})
