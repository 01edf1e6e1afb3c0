/** Waits that double with each failure in a row, up to a limit. */
export function createBackoff(firstMs: number, longestMs: number) {
  let failures = 0
  return {
    /** Counts a failure, and gives the wait before the next try. */
    nextMs: () => Math.min(firstMs * 2 ** failures++, longestMs),
    hasFailed: () => failures > 0,
    reset() {
      failures = 0
    },
  }
}
