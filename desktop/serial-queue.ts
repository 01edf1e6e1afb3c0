// The core has the same function, but the host imports only its ports.

/** Runs jobs one after another. A failure reaches only its own caller. */
export function createSerialQueue() {
  let last: Promise<unknown> = Promise.resolve()
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job)
    last = result.catch(() => {})
    return result
  }
}
