/** Runs jobs one after another. A failure reaches only its own caller. */
export function createTurns() {
  let last: Promise<unknown> = Promise.resolve()
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job)
    last = result.catch(() => {})
    return result
  }
}

/** Calls made before a run starts fold into that run. So each waits for a run that began after it. */
export function oneAtATime(run: () => Promise<void>): () => Promise<void> {
  const inTurn = createTurns()
  let next: Promise<void> | null = null
  return () =>
    (next ??= inTurn(() => {
      next = null
      return run()
    }))
}

/** Calls made during a run share its result. */
export function singleFlight<Result>(run: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<Result> | null = null
  return () => (running ??= run().finally(() => (running = null)))
}
