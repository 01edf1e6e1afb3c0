import { test } from 'vitest'
import { simulateBetweenDevices } from './simulate'

test.for([1, 2, 3, 4, 5, 6, 7, 8])('one device plays and what is shared converges, with seed %i', (seed) =>
  simulateBetweenDevices(seed),
)
