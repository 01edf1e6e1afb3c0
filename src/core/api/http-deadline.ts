import type { Foundation } from '../foundation'
import { whenAborted } from '../time/until-aborted'
import { ServerError, type ServerFailure } from './errors'

export interface Deadline {
  signal: AbortSignal
  /** Rejects when the request is given up, whether or not the platform honours the signal. */
  guard<Result>(work: Promise<Result>): Promise<Result>
  cancel(): void
  end(): void
}

/** Gives a request up after `silenceMs` in which no guarded step finished, or when it is cancelled. */
export function startDeadline(
  { scheduler }: Pick<Foundation, 'scheduler'>,
  silenceMs: number,
  signal?: AbortSignal,
): Deadline {
  const controller = new AbortController()
  let rejectStep: (error: ServerError) => void = () => {}
  let stopTimer = () => {}

  function giveUp(failure: ServerFailure) {
    rejectStep(new ServerError(failure))
    controller.abort()
  }

  let isCancelled = false
  function cancel() {
    isCancelled = true
    giveUp({ kind: 'cancelled' })
  }
  const stopWaiting = signal && whenAborted(signal, cancel)

  return {
    signal: controller.signal,
    guard: (work) =>
      new Promise((resolve, reject) => {
        rejectStep = reject
        work.then(resolve, reject)
        stopTimer()
        stopTimer = scheduler.after(silenceMs, () => giveUp({ kind: 'unreachable', cause: 'timed-out' }))
        if (isCancelled) cancel()
      }),
    cancel,
    end() {
      stopTimer()
      stopWaiting?.()
    },
  }
}
