import { atom } from 'nanostores'
import type { Scheduler } from '../time/scheduler'

// Just over the longest skip.
const LARGE_JUMP_SEC = 61
const OFFERED_FOR_MS = 15_000

/** Remembers where a large jump began. A run of jumps counts as one, so Undo goes back to the first place. */
export function createUndoOffer(scheduler: Scheduler) {
  const fromSec = atom<number | null>(null)
  let cancelExpiry = () => {}

  function withdraw() {
    cancelExpiry()
    fromSec.set(null)
  }

  return {
    fromSec,
    withdraw,
    jumped(jumpFromSec: number, toSec: number) {
      if (Math.abs(toSec - jumpFromSec) < LARGE_JUMP_SEC) return
      cancelExpiry()
      fromSec.set(fromSec.get() ?? jumpFromSec)
      cancelExpiry = scheduler.after(OFFERED_FOR_MS, withdraw)
    },
  }
}
