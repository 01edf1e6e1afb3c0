import type { Foundation } from '../foundation'
import { oneAtATime } from '../async/one-at-a-time'
import { createBackoff } from '../time/backoff'

const FIRST_RETRY_MS = 5_000
const LONGEST_RETRY_MS = 10 * 60_000

/** A job that nobody waits for. Requests for it fold into one run, and a run that fails is made again later. */
export function createBackgroundJob({ scheduler, log }: Foundation, job: () => Promise<void>) {
  const backoff = createBackoff(FIRST_RETRY_MS, LONGEST_RETRY_MS)
  let cancelRetry = () => {}
  let isScheduled = false

  const run = oneAtATime(async () => {
    cancelRetry()
    try {
      await job()
      backoff.reset()
    } catch (error) {
      if (!backoff.hasFailed()) log.note('restore', 'could not check the server', error)
      cancelRetry = scheduler.after(backoff.nextMs(), () => void run())
    }
  })

  return {
    runNow: () => void run(),
    runIn(delayMs: number) {
      if (isScheduled) return
      isScheduled = true
      scheduler.after(delayMs, () => {
        isScheduled = false
        void run()
      })
    },
  }
}
