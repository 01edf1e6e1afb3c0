import type { Foundation } from '../foundation'
import { ServerError, type ServerFailure } from './errors'

export interface Deadline {
  signal: AbortSignal
  /** Rejects when the request is given up, whether or not the platform honours the signal. */
  guard<Result>(work: Promise<Result>): Promise<Result>
  end(): void
}

/** Gives a request up after `silenceMs` in which no guarded step finished, or when one of `cancels` fires. */
export function startDeadline(
  { scheduler }: Pick<Foundation, 'scheduler'>,
  silenceMs: number,
  cancels: AbortSignal[],
): Deadline {
  const controller = new AbortController()
  let rejectStep: (error: ServerError) => void = () => {}
  let stopTimer = () => {}

  function giveUp(failure: ServerFailure) {
    rejectStep(new ServerError(failure))
    controller.abort()
  }

  const onCancel = () => giveUp({ kind: 'cancelled' })
  for (const cancel of cancels) cancel.addEventListener('abort', onCancel)

  return {
    signal: controller.signal,
    guard: (work) =>
      new Promise((resolve, reject) => {
        rejectStep = reject
        work.then(resolve, reject)
        stopTimer()
        stopTimer = scheduler.after(silenceMs, () => giveUp({ kind: 'unreachable', cause: 'timed-out' }))
        if (cancels.some(({ aborted }) => aborted)) onCancel()
      }),
    end() {
      stopTimer()
      for (const cancel of cancels) cancel.removeEventListener('abort', onCancel)
    },
  }
}
