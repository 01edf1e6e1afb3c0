import type { LoadedItem } from '../state'

const CLEAR_OF_LEAP_SEC = 120

/**
 * Whether the engine may shorten this item's silences now. One that is too long to tell from a fault is treated
 * as a fault once, and then played at its full length.
 */
export function maySkipSilence({ recovery: { lastFault }, positionSec, cue }: LoadedItem): boolean {
  // The engine may be playing samples of another.
  if (cue === null) return false
  const hasLeapt = lastFault?.fault === 'misplaced' || lastFault?.fault === 'cut-short'
  return !hasLeapt || Math.abs(positionSec - lastFault.atSec) > CLEAR_OF_LEAP_SEC
}
