import { createSignal } from '../model/signal'

export class Stopped extends Error {}

export type Stopper = ReturnType<typeof createStopper>

/** Ends one try at a download. */
export function createStopper() {
  const stopping = createSignal<void>()
  let isStopped = false

  return {
    isStopped: () => isStopped,
    onStop: stopping.listen,
    stop() {
      isStopped = true
      stopping.emit()
    },
    /** Rejects with `Stopped` as soon as it is, since pause and cancel must not wait for a silent server. */
    unlessStopped: <Value>(work: Promise<Value>) =>
      new Promise<Value>((resolve, reject) => {
        const giveUp = () => reject(new Stopped())
        if (isStopped) giveUp()
        void work.then(resolve, reject).finally(stopping.listen(giveUp))
      }),
  }
}
