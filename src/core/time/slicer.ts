import type { Work } from '../async/interruptible-work'
import type { Clock, Ports } from '../ports'
import type { Scheduler } from './scheduler'

export type RunInSlices = <Result>(work: Work<Result>) => Promise<Result>

const SLICE_MS = 10

interface Base {
  ports: Ports
  scheduler: Scheduler
}

/** All work shares one allowance of time, so that several short jobs in a row cannot add up to a long one. */
export const createSlicer = ({ ports, scheduler }: Base) => slicerWith(ports.clock, () => scheduler.sleep(0))

/** For work that a sync or the next episode waits for. Out of sight it takes no rests, as a locked phone stops timers. */
export function createUrgentSlicer({ ports, scheduler }: Base): RunInSlices {
  const { inForeground } = ports.device
  return slicerWith(ports.clock, async () => {
    if (!inForeground.get()) return
    let stopListening = () => {}
    await new Promise<unknown>((resolve) => {
      stopListening = inForeground.listen(resolve)
      scheduler.after(0, () => resolve(null))
    })
    stopListening()
  })
}

function slicerWith(clock: Clock, takeRest: () => Promise<void>): RunInSlices {
  let spentMs = 0
  let rest: Promise<void> | null = null

  return async (work) => {
    for (;;) {
      while (spentMs >= SLICE_MS) {
        await (rest ??= takeRest().then(() => {
          spentMs = 0
          rest = null
        }))
      }
      const startMs = clock.monotonicMs() - spentMs
      let step
      do {
        step = work.next()
        spentMs = clock.monotonicMs() - startMs
      } while (!step.done && spentMs < SLICE_MS)
      if (step.done) return step.value
    }
  }
}
