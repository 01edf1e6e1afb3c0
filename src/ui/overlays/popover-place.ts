interface Box {
  x: number
  y: number
  width: number
  height: number
}

export const POPOVER_WIDTH = 360
const MARGIN = 8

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
