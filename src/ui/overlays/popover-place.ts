interface Box {
  x: number
  y: number
  width: number
  height: number
}

export const POPOVER_WIDTH = 360
const MARGIN = 8
const LONGEST_MENU = 560

export type Point = Pick<Box, 'x' | 'y'>

/** To the side of the pointer, and moved along it as far as a long menu needs to fit. */
export function placeAtPointer({ x, y }: Point, window: Pick<Box, 'width' | 'height'>) {
  const fitsRight = x + POPOVER_WIDTH + 2 * MARGIN <= window.width
  const left = Math.max(MARGIN, fitsRight ? x + MARGIN : x - POPOVER_WIDTH - MARGIN)
  const gap = Math.max(MARGIN, Math.min(y, window.height - y, window.height - LONGEST_MENU))
  const maxHeight = window.height - gap - MARGIN
  return y < window.height / 2 ? { left, top: gap, maxHeight } : { left, bottom: gap, maxHeight }
}

/** Beside its button, on the side with more room, and inside the window. */
export function popoverPlace(button: Box, window: Pick<Box, 'width' | 'height'>, topInset: number) {
  const centred = button.x + (button.width - POPOVER_WIDTH) / 2
  const left = Math.max(MARGIN, Math.min(centred, window.width - POPOVER_WIDTH - MARGIN))
  const roomAbove = button.y - topInset
  const below = button.y + button.height
  const roomBelow = window.height - below
  return roomAbove > roomBelow
    ? { left, bottom: window.height - button.y + MARGIN, maxHeight: roomAbove - 2 * MARGIN }
    : { left, top: below + MARGIN, maxHeight: roomBelow - 2 * MARGIN }
}
