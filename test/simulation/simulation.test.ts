import { expect, test, vi } from 'vitest'
import * as rule from '@/core/progress/merge'
import { simulate } from './simulate'

const SEEDS_PER_TEST = 50
const seedsFrom = (first) => Array.from({ length: SEEDS_PER_TEST }, (_, index) => first + index)

async function failuresIn(seeds) {
  const failures = []
  for (const seed of seeds) await simulate(seed).catch((error) => failures.push(`${seed}: ${error.message}`))
  return failures
}

test.for([1, 51, 101, 151])(
  'three devices converge with exact listening time and whole histories, from seed %i',
  { timeout: 120_000 },
  async (first) => expect(await failuresIn(seedsFrom(first))).toEqual([]),
)

test.for([
  ["a device's own place always wins", Infinity],
  ['the server always wins', -Infinity],
])('the simulation fails when the merge rule is broken so that %s', async ([, uninformedSinceMs]) => {
  const { merge } = rule
  const broken = vi
    .spyOn(rule, 'merge')
    .mockImplementation((row, record, moment) =>
      merge(row, record, row.revision > 0 ? { ...moment, uninformedSinceMs } : moment),
    )
  const failures = await failuresIn(seedsFrom(1).slice(0, 25))
  broken.mockRestore()
  expect(failures.join()).toContain('the last place listened')
})
