/** A long computation that yields wherever it may be interrupted. */
export type Work<Result> = Generator<void, Result>

const LIGHT_STEPS_PER_YIELD = 128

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
