// A browser has no second thread to gain, so the desktop does not load the phones' gesture libraries.
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react'
import { Animated, PanResponder, View, type PanResponderGestureState } from 'react-native'
import { glide, useReducedMotion } from '../theme/motion'
import { HANDLE_SLOP_DP, SLOP_DP, dismisses, sideReached } from './rules'
import type { DragHandleProps, DragToDismissProps, MovingViewProps, SwipeProps } from './rules'

export { useEntrance as useDragOffset } from '../theme/motion'

export const GestureRoot = ({ children }: { children: ReactNode }) => children

export function MovingView({ offset, axis, style, ...view }: MovingViewProps<Animated.Value>) {
  const transform = [axis === 'x' ? { translateX: offset } : { translateY: offset }]
  return <Animated.View {...view} style={[style, { transform }]} />
}

interface Drag {
  /** `start` takes any touch that no child wants; a function takes over a moving touch from the children. */
  claims: 'start' | ((gesture: PanResponderGestureState) => boolean)
  follow(gesture: PanResponderGestureState): number
  onRelease(gesture: PanResponderGestureState): void
  onCancel?(): void
}

/** Props for a view whose `offset` follows a finger and returns to zero afterwards. */
function usePan(offset: Animated.Value, drag: Drag) {
  const reducedMotion = useReducedMotion()
  // A responder rebuilt in mid-gesture would forget how far the finger has moved.
  const latest = useRef({ ...drag, reducedMotion })
  useLayoutEffect(() => {
    latest.current = { ...drag, reducedMotion }
  })
  // eslint-disable-next-line react-hooks/refs -- read only by the handlers
  const [responder] = useState(() => {
    const settle = () => glide(offset, 0, latest.current.reducedMotion)
    return PanResponder.create({
      onStartShouldSetPanResponder: () => latest.current.claims === 'start',
      onMoveShouldSetPanResponderCapture: (_, gesture) =>
        latest.current.claims !== 'start' && latest.current.claims(gesture),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, gesture) => offset.setValue(latest.current.follow(gesture)),
      onPanResponderTerminate() {
        settle()
        latest.current.onCancel?.()
      },
      onPanResponderRelease(_, gesture) {
        settle()
        latest.current.onRelease(gesture)
      },
    })
  })
  return responder.panHandlers
}

export function DragToDismiss({ offset, onDismiss, disabled, ...view }: DragToDismissProps<Animated.Value>) {
  const handlers = usePan(offset, {
    // Inside a modal, a touch that nothing claims at its start is never offered again.
    claims: 'start',
    follow: ({ dy }) => Math.max(0, dy),
    onRelease({ dy, vy }) {
      if (dismisses(dy, vy * 1000)) onDismiss()
    },
  })
  return <View {...view} {...(disabled ? {} : handlers)} />
}

export function Swipe({ offset, bothWays, onRelease, ...view }: SwipeProps<Animated.Value>) {
  const handlers = usePan(offset, {
    claims: ({ dx, dy }) => (bothWays ? Math.abs(dx) : -dx) > SLOP_DP && Math.abs(dx) > 2 * Math.abs(dy),
    follow: ({ dx }) => (bothWays ? dx : Math.min(0, dx)),
    onRelease: ({ dx }) => onRelease(sideReached(dx)),
  })
  return <View {...view} {...handlers} />
}

/** Without this, a finger on the handle would scroll the list. */
const NO_SCROLLING: object = { touchAction: 'none' }

export function DragHandle({ offset, onDrag, onRelease, children }: DragHandleProps<Animated.Value>) {
  const handlers = usePan(offset, {
    claims: ({ dy }) => Math.abs(dy) > HANDLE_SLOP_DP,
    follow({ dy }) {
      onDrag(dy)
      return dy
    },
    onRelease({ dy }) {
      offset.setValue(0)
      onRelease(dy)
    },
    onCancel: () => onRelease(null),
  })
  return (
    <View style={NO_SCROLLING} {...handlers}>
      {children}
    </View>
  )
}
