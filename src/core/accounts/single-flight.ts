/** Calls made while one is running share its result. */
export function singleFlight<Result>(run: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<Result> | null = null
  return () => (running ??= run().finally(() => (running = null)))
}
