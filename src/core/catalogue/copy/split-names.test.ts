import fc from 'fast-check'
import { expect, test } from 'vitest'
import { splitNames } from './split-names'

const row = (joined, editedAtMs = 0) => ({
  item: { show: null },
  joined: { authors: '', narrators: '', series: '', ...joined },
  editedAtMs,
})
const known = (names) => ({
  authors: new Set(names),
  narrators: new Set(names),
  series: new Set(names),
  madeAtMs: 100,
})

test('names with commas are kept whole', () => {
  const item = splitNames(
    row({ narrators: 'Zoë Marsh, Tobias Quill, Jr.', series: 'Lights #1, Vell, Old and New #3.5, Loose' }),
    known(['Zoë Marsh', 'Tobias Quill, Jr.', 'Lights', 'Vell, Old and New', 'Loose']),
  )
  expect(item.narrators).toEqual(['Zoë Marsh', 'Tobias Quill, Jr.'])
  expect(item.series).toEqual([
    { name: 'Lights', sequence: '1' },
    { name: 'Vell, Old and New', sequence: '3.5' },
    { name: 'Loose', sequence: null },
  ])
})

test.each([
  ['two readings', row({ authors: 'Ash, Ember' }), ['Ash', 'Ember', 'Ash, Ember']],
  ['a number that may be part of the name', row({ series: 'Room #9' }), ['Room', 'Room #9']],
  ['a name missing from the lists', row({ authors: 'Ash, Oak' }), ['Ash']],
  ['an edit newer than the lists', row({ authors: 'Ash, Ember' }, 101), ['Ash', 'Ember']],
])('it does not guess given %s', (_, doubtful, names) => {
  expect(splitNames(doubtful, known(names))).toBeNull()
})

test('whatever it splits, it splits as the server joined it', () => {
  const name = fc
    .array(fc.constantFrom('A', 'B', 'C #1', 'C'), { minLength: 1, maxLength: 3 })
    .map((parts) => parts.join(', '))
  const entry = fc.record({ name, sequence: fc.constantFrom(null, '1', '2.5') })
  let splitCount = 0
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 4 }), fc.array(name, { maxLength: 4 }), (series, others) => {
      const authors = series.map((one) => one.name)
      const joinedSeries = series
        .map((one) => (one.sequence ? `${one.name} #${one.sequence}` : one.name))
        .join(', ')
      const item = splitNames(
        row({ authors: authors.join(', '), series: joinedSeries }),
        known([...authors, ...others]),
      )
      if (!item) return
      splitCount++
      expect(item).toMatchObject({ authors, series })
    }),
    { seed: 1, numRuns: 500 },
  )
  expect(splitCount).toBeGreaterThan(250)
})
