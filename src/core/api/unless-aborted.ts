import { whenAborted } from '../time/until-aborted'
import { ServerError } from './errors'

/** Rejects as cancelled as soon as the signal fires, so that nothing waits for a silent server. */
export function unlessAborted<Value>(signal: AbortSignal, work: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const stopWaiting = whenAborted(signal, () => reject(new ServerError({ kind: 'cancelled' })))
    void work.then(resolve, reject).finally(stopWaiting)
  })
}
