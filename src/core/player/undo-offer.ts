import { atom } from 'nanostores'
import { isLargeJump } from '../model/timeline'
import type { Scheduler } from '../time/scheduler'

const OFFERED_FOR_MS = 10_000

/** Remembers where a large jump began. A run of jumps counts as one, so Undo goes back to the first place. */
export function createUndoOffer(scheduler: Scheduler) {
  const offer = atom<{ fromSec: number; toSec: number } | null>(null)
  let cancelExpiry = () => {}

  function withdraw() {
    cancelExpiry()
    offer.set(null)
  }

  return {
    offer,
    withdraw,
    jumped(fromSec: number, toSec: number) {
      const startSec = offer.get()?.fromSec ?? fromSec
      if (!isLargeJump(startSec, toSec)) return withdraw()
      if (!isLargeJump(fromSec, toSec)) return
      cancelExpiry()
      offer.set({ fromSec: startSec, toSec })
      cancelExpiry = scheduler.after(OFFERED_FOR_MS, withdraw)
    },
  }
}
