import type { Foundation } from '../foundation'
import type { Clock } from '../ports'

/** A long computation that yields wherever it may be interrupted. */
export type Work<Result> = Generator<void, Result>
export type RunInSlices = <Result>(work: Work<Result>) => Promise<Result>

const SLICE_MS = 10
const LIGHT_STEPS_PER_YIELD = 128

type Base = Pick<Foundation, 'ports' | 'scheduler'>

/** All work shares one allowance of time, so that several short jobs in a row cannot add up to a long one. */
export const createSlicer = ({ ports, scheduler }: Base) => slicerWith(ports.clock, () => scheduler.sleep(0))

/** For work that a sync or the next episode waits for. Out of sight it takes no rests, as a locked phone stops timers. */
export function createUrgentSlicer({ ports, scheduler }: Base): RunInSlices {
  const { inForeground } = ports.device
  return slicerWith(ports.clock, async () => {
    if (!inForeground.get()) return
    let stopListening = () => {}
    await new Promise<unknown>((resolve) => {
      stopListening = inForeground.listen(resolve)
      scheduler.after(0, () => resolve(null))
    })
    stopListening()
  })
}

function slicerWith(clock: Clock, takeRest: () => Promise<void>): RunInSlices {
  let spentMs = 0
  let rest: Promise<void> | null = null

  return async (work) => {
    for (;;) {
      while (spentMs >= SLICE_MS) {
        await (rest ??= takeRest().then(() => {
          spentMs = 0
          rest = null
        }))
      }
      const startMs = clock.monotonicMs() - spentMs
      let step
      do {
        step = work.next()
        spentMs = clock.monotonicMs() - startMs
      } while (!step.done && spentMs < SLICE_MS)
      if (step.done) return step.value
    }
  }
}

export function atOnce<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next()
    if (step.done) return step.value
  }
}

/** For steps so cheap that yielding after each would cost more than they do. */
export function* each<Entry>(
  entries: Iterable<Entry>,
  visit: (entry: Entry, index: number) => void,
): Work<void> {
  let index = 0
  for (const entry of entries) {
    visit(entry, index)
    if (++index % LIGHT_STEPS_PER_YIELD === 0) yield
  }
}

/** Keeps the results that are not null. */
export function* collect<Entry, Result>(
  entries: Iterable<Entry>,
  read: (entry: Entry) => Result | null,
): Work<Result[]> {
  const results: Result[] = []
  yield* each(entries, (entry) => {
    const result = read(entry)
    if (result !== null) results.push(result)
  })
  return results
}

type Compare<Entry> = (a: Entry, b: Entry) => number
const SORTED_AT_ONCE = 512

/** A stable merge sort. The built-in one cannot be interrupted, and would freeze a phone on a large library. */
export function* sorted<Entry extends object>(
  entries: readonly Entry[],
  compare: Compare<Entry>,
): Work<Entry[]> {
  if (entries.length <= SORTED_AT_ONCE) {
    yield
    return [...entries].sort(compare)
  }
  const middle = entries.length >> 1
  const left = yield* sorted(entries.slice(0, middle), compare)
  const right = yield* sorted(entries.slice(middle), compare)
  const merged: Entry[] = []
  for (let l = 0, r = 0; ;) {
    const a = left[l]
    const b = right[r]
    if (!a || !b) return merged.concat(left.slice(l), right.slice(r))
    const takesLeft = compare(a, b) <= 0
    merged.push(takesLeft ? a : b)
    if (takesLeft) l++
    else r++
    if (merged.length % SORTED_AT_ONCE === 0) yield
  }
}
