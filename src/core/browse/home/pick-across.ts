import type { Work } from '../../async/interruptible-work'

const GOLDEN_SHARE = 0.618
const STEPS_PER_YIELD = 64

const commonDivisor = (a: number, b: number): number => (b === 0 ? a : commonDivisor(b, a % b))

interface Wanted<Entry> {
  count: number
  seed: number
  fits(entry: Entry): boolean
}

/** Entries from all over a list. It looks at each once at most, and at few when most fit. */
export function* pickAcross<Entry>(
  entries: readonly Entry[],
  { count, seed, fits }: Wanted<Entry>,
): Work<Entry[]> {
  const { length } = entries
  let stride = Math.ceil(length * GOLDEN_SHARE)
  while (commonDivisor(stride, length) > 1) stride++
  const found: Entry[] = []
  for (let step = 0; step < length && found.length < count; step++) {
    const entry = entries[(Math.floor(seed) + step * stride) % length]
    if (entry !== undefined && fits(entry)) found.push(entry)
    if (step % STEPS_PER_YIELD === 0) yield
  }
  return found
}
