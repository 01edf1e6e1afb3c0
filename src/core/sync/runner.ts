/** Runs one job at a time. Calls made during a run fold into one more run, which they all wait for. */
export function createRunner(job: () => Promise<void>): () => Promise<void> {
  let latest = Promise.resolve()
  let nextIsQueued = false
  return () => {
    if (!nextIsQueued) {
      nextIsQueued = true
      latest = latest.then(() => {
        nextIsQueued = false
        return job()
      })
    }
    return latest
  }
}
