import type { Scheduler } from './scheduler'

/** Waits for `work`, but no longer than `limitMs`. Resolves with whether it was done by then. */
export function waitAtMost(scheduler: Scheduler, limitMs: number, work: Promise<unknown>): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const cancel = scheduler.after(limitMs, () => resolve(false))
    work.finally(cancel).then(() => resolve(true), reject)
  })
}
