import type { Unsubscribe } from '../async/emitter'
import type { Scheduler } from './scheduler'

// One listener for each signal, since Node takes more than ten for a leak.
const waiting = new WeakMap<AbortSignal, Set<() => void>>()

function runsFor(signal: AbortSignal): Set<() => void> {
  const known = waiting.get(signal)
  if (known) return known
  const runs = new Set<() => void>()
  waiting.set(signal, runs)
  signal.addEventListener('abort', () => {
    waiting.delete(signal)
    runs.forEach((run) => run())
  })
  return runs
}

/** Runs at once if the signal has fired already. */
export function whenAborted(signal: AbortSignal, run: () => void): Unsubscribe {
  const runs = signal.aborted ? null : runsFor(signal)
  if (runs) runs.add(run)
  else run()
  return () => void runs?.delete(run)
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
