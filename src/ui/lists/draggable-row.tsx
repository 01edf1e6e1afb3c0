import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { DragHandle, MovingView, useDragOffset } from '../gestures/drag'
import { useTheme } from '../theme/theme'
import { RAISED } from '../theme/tokens'

export type RowDrag = ReturnType<typeof useRowDrag>

/** What the rows of one list share while one of them is dragged. They all have the same height. */
export function useRowDrag(count: number, rowHeightDp: number) {
  const [move, setMove] = useState<{ fromIndex: number; toIndex: number } | null>(null)
  return { count, rowHeightDp, move, setMove }
}

/** By how many rows one makes way for the dragged one. */
function rowsShifted(index: number, move: RowDrag['move']): number {
  if (!move) return 0
  if (index > move.fromIndex && index <= move.toIndex) return -1
  return index < move.fromIndex && index >= move.toIndex ? 1 : 0
}

interface Props {
  drag: RowDrag
  index: number
  onMove: (toIndex: number) => void
  /** Draws the row, with `asHandle` around the part that it is dragged by. */
  children: (asHandle: (part: ReactNode) => ReactNode) => ReactNode
}

export function DraggableRow({
  drag: { count, rowHeightDp, move, setMove },
  index,
  onMove,
  children,
}: Props) {
  const { colors } = useTheme()
  const offset = useDragOffset(0)
  const isHeld = move?.fromIndex === index
  const indexAt = (distanceDp: number) =>
    Math.min(Math.max(index + Math.round(distanceDp / rowHeightDp), 0), count - 1)

  function follow(distanceDp: number) {
    const toIndex = indexAt(distanceDp)
    setMove((before) => (before?.toIndex === toIndex ? before : { fromIndex: index, toIndex }))
  }

  function release(distanceDp: number | null) {
    setMove(null)
    if (distanceDp !== null && indexAt(distanceDp) !== index) onMove(indexAt(distanceDp))
  }

  const asHandle = (part: ReactNode) => (
    <DragHandle offset={offset} onDrag={follow} onRelease={release}>
      {part}
    </DragHandle>
  )
  const shifted = {
    transform: [{ translateY: rowsShifted(index, move) * rowHeightDp }],
    zIndex: Number(isHeld),
  }
  const held = isHeld && { backgroundColor: colors.surface, boxShadow: RAISED }
  return (
    <View style={shifted}>
      <MovingView offset={offset} axis="y" style={[{ height: rowHeightDp, justifyContent: 'center' }, held]}>
        {children(asHandle)}
      </MovingView>
    </View>
  )
}
