import { View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { FOIL, Spine } from '@/ui'

// Widths and heights in hundredths of the shelf's height. The heights rise and fall like a spoken phrase.
const WIDTHS = [13, 10, 16, 11, 14, 9, 17, 12, 10, 15, 11]
const HEIGHTS = [46, 62, 82, 68, 96, 78, 56, 70, 88, 100, 74, 52, 64, 84, 60, 44, 72]
const GAP = 1.5
const BOARD = 4

function booksFor(length: number) {
  const books = []
  for (let index = 0, x = -4; x < length; index++) {
    const width = WIDTHS[index % WIDTHS.length] ?? 0
    const height = HEIGHTS[index % HEIGHTS.length] ?? 0
    books.push({ index, x, y: 100 - height, width, height })
    x += width + GAP
  }
  return books
}

export function Bookshelf({ width, height }: { width: number; height: number }) {
  const length = ((100 + BOARD) * width) / height
  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={`0 0 ${length} ${100 + BOARD}`}>
        {booksFor(length).map((book) => (
          <Spine key={book.x} {...book}>
            {(stamp) =>
              book.index % 3 !== 1 && (
                <Rect
                  x={book.width / 2 - 0.8}
                  y={13}
                  width={1.6}
                  height={book.height * 0.3}
                  rx={0.8}
                  fill={stamp}
                  opacity={0.55}
                />
              )
            }
          </Spine>
        ))}
        <Rect y={100} width={length} height={BOARD} fill={FOIL} />
      </Svg>
    </View>
  )
}
