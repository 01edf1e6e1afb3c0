import { useEffect, useEffectEvent, useRef, useState } from 'react'
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

const SCROLLS_A_ROW_EVERY_MS = 100

export interface RowMove {
  fromIndex: number
  toIndex: number
  /** How far the list has scrolled since the row was picked up. */
  scrolledDp: number
  /** The end of the list that the row is being held against. */
  edge: -1 | 0 | 1
}

interface Held {
  index: number
  distanceDp: number
  startOffsetDp: number
}

export type RowDrag = ReturnType<typeof useRowDrag>

/**
 * What the rows of one list share while one of them is dragged. They all have the same height.
 * Give the list `onScroll` and `onLayout`, and it scrolls while a row is held at its edge.
 */
export function useRowDrag(count: number, rowHeightDp: number, scrollTo: (offsetDp: number) => void) {
  const [move, setMove] = useState<RowMove | null>(null)
  const view = useRef({ offsetDp: 0, heightDp: Infinity })
  const held = useRef<Held | null>(null)

  function moveOf({ index, distanceDp, startOffsetDp }: Held): RowMove {
    const scrolledDp = view.current.offsetDp - startOffsetDp
    const rows = Math.round((distanceDp + scrolledDp) / rowHeightDp)
    const toIndex = Math.min(Math.max(index + rows, 0), count - 1)
    const topDp = index * rowHeightDp + distanceDp - startOffsetDp
    const isAtTop = distanceDp < 0 && topDp < 0 && toIndex > 0
    const isAtBottom =
      distanceDp > 0 && topDp + 1.5 * rowHeightDp > view.current.heightDp && toIndex < count - 1
    return { fromIndex: index, toIndex, scrolledDp, edge: isAtTop ? -1 : isAtBottom ? 1 : 0 }
  }

  function show() {
    const next = held.current && moveOf(held.current)
    setMove((before) => (JSON.stringify(before) === JSON.stringify(next) ? before : next))
  }

  const edge = move?.edge ?? 0
  const scrollOn = useEffectEvent(() => scrollTo(Math.max(view.current.offsetDp + edge * rowHeightDp, 0)))
  useEffect(() => {
    if (edge === 0) return
    const timer = setInterval(() => scrollOn(), SCROLLS_A_ROW_EVERY_MS)
    return () => clearInterval(timer)
  }, [edge])

  function follow(index: number, distanceDp: number) {
    held.current = { index, distanceDp, startOffsetDp: held.current?.startOffsetDp ?? view.current.offsetDp }
    show()
  }

  return {
    count,
    rowHeightDp,
    move,
    follow,
    /** Gives the index that the row was dropped at. */
    release(index: number, distanceDp: number | null): number {
      const startOffsetDp = held.current?.startOffsetDp ?? view.current.offsetDp
      held.current = null
      show()
      return distanceDp === null ? index : moveOf({ index, distanceDp, startOffsetDp }).toIndex
    },
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      view.current.offsetDp = nativeEvent.contentOffset.y
      if (held.current) show()
    },
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      view.current.heightDp = nativeEvent.layout.height
    },
  }
}
