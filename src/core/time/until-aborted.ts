import type { Scheduler } from './scheduler'

/** Runs at once if the signal has fired already. */
export function whenAborted(signal: AbortSignal, run: () => void): void {
  if (signal.aborted) run()
  else signal.addEventListener('abort', run)
}

/** The same scheduler, except that nothing scheduled through it runs once `signal` has fired. */
export function schedulerUntil(signal: AbortSignal, scheduler: Scheduler): Scheduler {
  const cancels = new Set<() => void>()
  const stop = () => cancels.forEach((cancel) => cancel())
  whenAborted(signal, stop)

  function after(delayMs: number, run: () => void) {
    if (signal.aborted) return () => {}
    const cancelTask = scheduler.after(delayMs, () => {
      cancels.delete(cancel)
      run()
    })
    function cancel() {
      cancels.delete(cancel)
      cancelTask()
    }
    cancels.add(cancel)
    return cancel
  }

  return { ...scheduler, after, stop, sleep: (delayMs) => new Promise((wake) => after(delayMs, wake)) }
}
