/** Anything that is played in order: an item's files, or the one stream that stands for them. */
type Parts = readonly { durationSec: number }[]

interface PlaceInParts {
  index: number
  offsetSec: number
}

export function clampPosition(positionSec: number, durationSec: number): number {
  return Number.isNaN(positionSec) ? 0 : Math.min(Math.max(positionSec, 0), durationSec)
}

// Just over the longest skip.
const LARGE_JUMP_SEC = 61

/** Only such a jump can be undone and enters the history, where skips would crowd it out. */
export const isLargeJump = (fromSec: number, toSec: number) => Math.abs(toSec - fromSec) >= LARGE_JUMP_SEC

// Chapter marks and file lengths are rounded differently, and a file's last instant is not worth loading.
const BORDER_SEC = 0.05

/** A position on the border of two parts belongs to the later one. The last part may be longer than it says. */
export function placeAt(parts: Parts, positionSec: number): PlaceInParts {
  let offsetSec = positionSec
  for (const [index, { durationSec }] of parts.entries()) {
    if (offsetSec < durationSec - BORDER_SEC || index === parts.length - 1) {
      return { index, offsetSec: Math.max(offsetSec, 0) }
    }
    offsetSec -= durationSec
  }
  return { index: 0, offsetSec: 0 }
}

export function positionAt(parts: Parts, { index, offsetSec }: PlaceInParts): number {
  return parts.slice(0, index).reduce((sum, part) => sum + part.durationSec, 0) + offsetSec
}
