import { atom } from 'nanostores'

/** The longest gap between the clicks of a double click that systems allow by default. */
export const DOUBLE_TAP_MS = 500
/** A touch older than this did not cause what is happening now. */
const RECENT_MS = 1_500

interface Touch {
  x: number
  y: number
  atMs: number
}

let lastTouch: Touch | null = null
let unblockTimer: ReturnType<typeof setTimeout> | undefined

/** Where taps are being swallowed. */
export const blockedSpot = atom<Touch | null>(null)

export function noteTouch(x: number, y: number) {
  lastTouch = { x, y, atMs: Date.now() }
}

export const wasJustTouched = () => lastTouch !== null && Math.abs(Date.now() - lastTouch.atMs) < RECENT_MS

/** Call it when what is under the finger changes. Taps elsewhere, keys and screen readers are not held up. */
export function blockSecondTap() {
  if (!wasJustTouched()) return
  blockedSpot.set(lastTouch)
  clearTimeout(unblockTimer)
  unblockTimer = setTimeout(() => blockedSpot.set(null), DOUBLE_TAP_MS)
}
