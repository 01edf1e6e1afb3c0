import { expect, test } from 'vitest'
import { surnameKeyOf } from './surname'

test.each([
  ['J. K. Rowling', 'rowling j k'],
  ['Ursula K. Le Guin', 'le guin ursula k'],
  ['Le Guin, Ursula K.', 'le guin ursula k'],
  ['Barnaby Finch, Jr.', 'finch barnaby'],
  ['Van Morrison', 'morrison van'],
  ['Ann Lee - translator', 'lee ann'],
  ['Homer', 'homer'],
  ['森山灯', '森山灯'],
])('%s sorts as “%s”', (name, key) => {
  expect(surnameKeyOf(name)).toBe(key)
})
