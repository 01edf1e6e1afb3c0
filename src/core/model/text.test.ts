import fc from 'fast-check'
import { expect, test } from 'vitest'
import { compareKeys, fold, matcherFor, sortKeyOf } from './text'

test.each([
  ['Échos de la FORÊT', 'echos de la foret'],
  ['Jörg’s  Größe ', 'jorgs grosse'],
  ['Søren Łukasz', 'soren lukasz'],
  ['İSTANBUL ılık', 'istanbul ilik'],
  ['ＡＢＣ　１２', 'abc 12'],
  ['ﾊﾘｰ', 'はりー'],
  ['ΟΔΟΣ', 'οδοσ'],
])('%s is compared as %s', (text, folded) => {
  expect(fold(text)).toBe(folded)
})

test('titles sort by their letters, numbers by value, and an empty title last', () => {
  const inOrder = [
    '2 Towers',
    '10 Rooms',
    'amber',
    'Ångström',
    '“Bare” Boards',
    'Échos',
    'Part 9',
    'Part 10',
    'Zenith',
    '雪',
    '',
  ]
  const key = (title) => sortKeyOf(fold(title))
  expect([...inOrder].reverse().sort((a, b) => compareKeys(key(a), key(b)))).toEqual(inOrder)
})

test('a filter finds any name that is typed in full, whatever it holds', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => matcherFor(name)(fold(name))),
    { seed: 1 },
  )
})

test('a filter ignores word order, and takes punctuation literally when there is nothing else', () => {
  expect(matcherFor(' archive SALT ')(fold('The Salt Archive'))).toBe(true)
  expect(matcherFor('.*')(fold('The Salt Archive'))).toBe(false)
})
