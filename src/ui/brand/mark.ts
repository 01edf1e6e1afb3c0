/** The app's mark on a square of 100: five book spines whose heights make a sound wave. */
const SPINES = [
  { x: 19, height: 22 },
  { x: 32, height: 44 },
  { x: 45, height: 62 },
  { x: 58, height: 36 },
  { x: 71, height: 48 },
]
const WIDTH = 10
const BAND = { inset: 4.5, height: 1.7 }

const box = (x: number, y: number, height: number) => `M${x} ${y}h${WIDTH}v${height}h${-WIDTH}z`

/** The bands are holes, so draw it with the even-odd rule. */
export const MARK_PATH = SPINES.map(({ x, height }) => {
  const top = 50 - height / 2
  const bands = [top + BAND.inset, top + height - BAND.inset - BAND.height]
  return box(x, top, height) + bands.map((y) => box(x, y, BAND.height)).join('')
}).join('')
