import { expect, test } from 'vitest'
import { parseMinutes } from './typed-minutes'

test('minutes are read as people type them', () => {
  const typed = ['1', '007', ' 7,5 ', '12.5', '40 min', '25 Minuten', '90m', '1440']
  expect(typed.map(parseMinutes)).toEqual([1, 7, 7.5, 12.5, 40, 25, 90, 1440])
})

test.each(['', '0', '-5', '1441', '2 h', '1:30', '1e3', '1.000', 'soon'])('%j is refused', (typed) => {
  expect(parseMinutes(typed)).toBeNull()
})
