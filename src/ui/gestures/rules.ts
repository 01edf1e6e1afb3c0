import type { ReactNode, Ref } from 'react'
import type { StyleProp, ViewInstance, ViewProps, ViewStyle } from 'react-native'

/** How far a finger moves before it is dragging. */
export const SLOP_DP = 12
/** Less than a list waits for before it scrolls, so that a handle has the touch first. */
export const HANDLE_SLOP_DP = 4
const FAR_DP = 92
const FAST_DP_PER_SEC = 800

const isFarEnough = (distanceDp: number) => distanceDp > FAR_DP

export type SwipeSide = 'left' | 'right'

export const sideReached = (distanceDp: number): SwipeSide | null =>
  isFarEnough(Math.abs(distanceDp)) ? (distanceDp < 0 ? 'left' : 'right') : null

export const dismisses = (distanceDp: number, speedDpPerSec: number) =>
  isFarEnough(distanceDp) || (distanceDp > SLOP_DP && speedDpPerSec > FAST_DP_PER_SEC)

export interface MovingViewProps<Offset> extends ViewProps {
  offset: Offset
  axis: 'x' | 'y'
  ref?: Ref<ViewInstance>
}

export interface DragToDismissProps<Offset> {
  offset: Offset
  onDismiss: () => void
  disabled?: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export interface SwipeProps<Offset> {
  offset: Offset
  /** Otherwise it only goes to the left. */
  bothWays: boolean
  /** Null when it did not go far enough. */
  onRelease: (side: SwipeSide | null) => void
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export interface DragHandleProps<Offset> {
  offset: Offset
  onDrag: (distanceDp: number) => void
  /** Null when the system took the touch away. */
  onRelease: (distanceDp: number | null) => void
  children: ReactNode
}

/** Fractions run from 0 to 1. */
export interface SliderTrackProps {
  fraction: number
  isHeld: boolean
  disabled?: boolean
  onDrag: (fraction: number) => void
  /** Null when the system took the touch away. */
  onRelease: (fraction: number | null) => void
}
