import type { ReactNode } from 'react'
import { View } from 'react-native'
import { DragHandle, MovingView, useDragOffset } from '../gestures/drag'
import { useTheme } from '../theme/theme'
import { RAISED } from '../theme/tokens'
import type { RowDrag } from './use-row-drag'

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

export function DraggableRow({ drag, index, onMove, children }: Props) {
  const { rowHeightDp, move } = drag
  const { colors } = useTheme()
  const offset = useDragOffset(0)
  const isHeld = move?.fromIndex === index

  function release(distanceDp: number | null) {
    const toIndex = drag.release(index, distanceDp)
    if (toIndex !== index) onMove(toIndex)
  }

  const asHandle = (part: ReactNode) => (
    <DragHandle offset={offset} onDrag={(distanceDp) => drag.follow(index, distanceDp)} onRelease={release}>
      {part}
    </DragHandle>
  )
  const shifted = {
    transform: [{ translateY: isHeld ? move.scrolledDp : rowsShifted(index, move) * rowHeightDp }],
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
