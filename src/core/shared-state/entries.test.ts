import { describe as suite, expect, test } from 'vitest'
import { seededRandom } from '../../../demo-server/library/random'
import { describe, readDescription } from './playlist-description'
import { isCoveredBy, mergeEntries, valuesOf, withoutOldRemovals, withValues } from './entries'
import { inRankOrder, rank } from './ranks'

const SEEDS = Array.from({ length: 300 }, (_, seed) => seed)
const accept = () => true

const diceFor = (seed) => seededRandom(seed).below

/** Few keys, times and values, so that ties are common. */
const someEntries = (below) =>
  Object.fromEntries(
    Array.from({ length: below(6) }, () => [
      `k/${below(5)}`,
      [below(3), [null, 1, 2, 'a', { b: 1 }][below(5)]],
    ]),
  )

test('merging gives the same in any order and grouping, however often it is repeated', () => {
  for (const below of SEEDS.map(diceFor)) {
    const [a, b, c] = [someEntries(below), someEntries(below), someEntries(below)]
    const all = mergeEntries(mergeEntries(a, b), c)
    expect(mergeEntries(c, mergeEntries(b, a))).toEqual(all)
    expect([a, b, c].map((part) => isCoveredBy(part, all))).toEqual([true, true, true])
    expect(readDescription(describe(all), accept)).toEqual(all)
  }
})

test('an edit stands over what it was made on, even with a clock that is behind', () => {
  const theirs = { 'k/a': [5000, 1], 'k/b': [5000, 1], 'other/a': [1, 1] }
  const edited = withValues(theirs, 'k', new Map([['a', 2]]), 10)
  expect(valuesOf(mergeEntries(theirs, edited), 'k')).toEqual(new Map([['a', 2]]))
  expect(edited['other/a']).toEqual([1, 1])
})

test('only removals are ever forgotten', () => {
  const entries = { 'k/a': [0, null], 'k/b': [0, 1], 'k/c': [9e9, null] }
  expect(Object.keys(withoutOldRemovals(entries, 9e9))).toEqual(['k/b', 'k/c'])
})

test('a description cut anywhere reads as nothing or as what was written, and never as a newer format', () => {
  const entries = { 'k/a': [1, { title: '} audiobook-client-state:9 {' }], 'k/b': [2, null] }
  const whole = describe(entries)
  for (let length = 0; length <= whole.length; length++)
    expect([{}, entries]).toContainEqual(readDescription(whole.slice(0, length), accept))
})

suite('ranks', () => {
  test('always give the order, and one move or addition changes one rank', () => {
    for (const below of SEEDS.slice(0, 60).map(diceFor)) {
      let [ids, ranks] = [[], new Map()]
      for (let step = 0; step < 40; step++) {
        const id = `${below(12)}`
        ids = ids.filter((other) => other !== id)
        if (below(5) > 0) ids.splice(below(ids.length + 1), 0, id)
        const next = rank(ids, ranks, 1.8e12 + step * 5000)
        expect(inRankOrder(next)).toEqual(ids)
        expect(ids.filter((one) => next.get(one) !== ranks.get(one)).length).toBeLessThanOrEqual(1)
        ranks = next
      }
    }
  })

  test('make room where there is none', () => {
    const tied = new Map(Object.entries({ a: 1, b: 1 }))
    expect(inRankOrder(rank(['a', 'z', 'b'], tied, 100))).toEqual(['a', 'z', 'b'])
  })
})
