import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus'
import { uniformInt } from 'pure-rand/distribution/uniformInt'

export function createDice(seed: number) {
  const generator = xoroshiro128plus(seed)
  // Neighbouring seeds start with alike numbers.
  generator.jump()
  const between = (low: number, high: number) => uniformInt(generator, low, high)
  return {
    between,
    chance: (percent: number) => between(1, 100) <= percent,
    pick: <Value>(values: readonly Value[]) => values[between(0, values.length - 1)],
  }
}
