/** Calls made during a run fold into one more run. Each resolves when a run that began after it has ended. */
export function oneAtATime(run: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null
  let next: Promise<void> | null = null

  function start(): Promise<void> {
    next = null
    running = run().finally(() => (running = null))
    return running
  }

  return () => next ?? (running ? (next = running.then(start, start)) : start())
}
