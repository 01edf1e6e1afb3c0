import type { Ports } from '../ports'
import type { Scheduler } from './scheduler'

/** Runs `work` at most `count` times in any `withinMs`. Calls beyond that become one later run. */
export function rateLimited(
  { ports, scheduler }: { ports: Ports; scheduler: Scheduler },
  { count, withinMs }: { count: number; withinMs: number },
  work: () => void,
) {
  const ranAtMs: number[] = []
  let cancelLater: (() => void) | null = null

  function run() {
    cancelLater = null
    if (ranAtMs.push(ports.clock.monotonicMs()) > count) ranAtMs.shift()
    work()
  }

  return {
    ask() {
      const waitMs = (ranAtMs[ranAtMs.length - count] ?? -Infinity) + withinMs - ports.clock.monotonicMs()
      if (waitMs > 0) cancelLater ??= scheduler.after(waitMs, run)
      else if (!cancelLater) run()
    },
    cancel: () => cancelLater?.(),
  }
}
