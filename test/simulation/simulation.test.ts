import { expect, test } from 'vitest'
import { simulate } from './simulate'

const SEEDS_PER_TEST = 50

test.for([1, 51, 101, 151])('the six rules hold and the devices converge, from seed %i', async (first) => {
  const failures = []
  for (let seed = first; seed < first + SEEDS_PER_TEST; seed++)
    await simulate(seed).catch((error) => failures.push(`${seed}: ${error.message}`))
  expect(failures).toEqual([])
})
