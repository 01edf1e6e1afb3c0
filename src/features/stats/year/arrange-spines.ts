import type { YearReview } from '@/core/stats/year'

const MOST_SHELVES = 3
const FEW_BOOKS_SCALE = 1.6
const GAP = 1
const WIDTH = { least: 17, most: 34, perHour: 0.7 }
const HEIGHT_SHARES = [0.94, 0.86, 1, 0.9, 0.82, 0.97, 0.88]
export const BOARD = 4
const HEADROOM = 8

interface PlacedSpine {
  itemId: string
  title: string
  x: number
  y: number
  width: number
  height: number
}

/** A longer book is thicker. Too many for three shelves all get thinner, so that every one stands there. */
export function arrangeSpines(books: YearReview['finished'], room: { width: number; height: number }) {
  const widths = books.map(
    ({ durationSec }) => Math.min(WIDTH.least + (durationSec / 3600) * WIDTH.perHour, WIDTH.most) + GAP,
  )
  const length = widths.reduce((sum, width) => sum + width, 0)
  // A shelf ends with the book that reaches its share, which may be the thickest.
  const usable = room.width - WIDTH.most - GAP
  const shelfCount = Math.min(Math.max(Math.ceil(length / usable), 1), MOST_SHELVES)
  const scale = Math.min(shelfCount === 1 ? FEW_BOOKS_SCALE : 1, (usable * shelfCount) / length)
  const share = (length * scale) / shelfCount
  const shelfHeight = room.height / shelfCount

  const spines: PlacedSpine[] = []
  let shelf = 0
  let x = 0
  const indent = shelfCount === 1 ? (room.width - share) / 2 : 0
  books.forEach(({ itemId, title }, index) => {
    if (x >= share && shelf < shelfCount - 1) {
      shelf++
      x = 0
    }
    const width = (widths[index] ?? 0) * scale
    const height = (shelfHeight - BOARD - HEADROOM) * (HEIGHT_SHARES[index % HEIGHT_SHARES.length] ?? 1)
    spines.push({
      itemId,
      title,
      x: x + indent,
      y: (shelf + 1) * shelfHeight - BOARD - height,
      width: width - GAP * scale,
      height,
    })
    x += width
  })
  return {
    spines,
    boardYs: Array.from({ length: shelfCount }, (_, index) => (index + 1) * shelfHeight - BOARD),
  }
}
