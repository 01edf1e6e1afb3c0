import { expect, test } from 'vitest'
import { nightLeftMin } from './nightly'

test.each([
  [21, 59, 0],
  [22, 0, 480],
  [0, 30, 330],
  [6, 0, 0],
])('at %d:%d a night from 22:00 to 6:00 has %d minutes left', (hour, minute, left) => {
  const night = { nightlySleep: true, nightlyFromMinute: 22 * 60, nightlyUntilMinute: 6 * 60 }
  expect(nightLeftMin(night, new Date(2027, 0, 12, hour, minute).getTime())).toBe(left)
})
