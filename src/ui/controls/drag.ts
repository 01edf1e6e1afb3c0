import { useLayoutEffect, useRef, useState } from 'react'
import { PanResponder, type Animated, type PanResponderGestureState } from 'react-native'
import { glide, useReducedMotion } from '../theme/motion'

interface Drag {
  /** `start` takes any touch that no child wants; a function takes over a moving touch from the children. */
  claims: 'start' | ((gesture: PanResponderGestureState) => boolean)
  follow(gesture: PanResponderGestureState): number
  onRelease(gesture: PanResponderGestureState): void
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
      onPanResponderTerminate: settle,
      onPanResponderRelease(_, gesture) {
        settle()
        latest.current.onRelease(gesture)
      },
    })
  })
  return responder.panHandlers
}

const SLOP_DP = 12
const FAR_DP = 92
const FAST_DP_PER_MS = 0.8

export function useDragToDismiss(offset: Animated.Value, onDismiss: () => void) {
  return usePan(offset, {
    // Inside a modal, a touch that nothing claims at its start is never offered again.
    claims: 'start',
    follow: ({ dy }) => Math.max(0, dy),
    onRelease({ dy, vy }) {
      if (dy > FAR_DP || (dy > SLOP_DP && vy > FAST_DP_PER_MS)) onDismiss()
    },
  })
}

export function useSwipeLeft(offset: Animated.Value, onRelease: (farEnough: boolean) => void) {
  return usePan(offset, {
    claims: ({ dx, dy }) => dx < -SLOP_DP && Math.abs(dx) > 2 * Math.abs(dy),
    follow: ({ dx }) => Math.min(0, dx),
    onRelease: ({ dx }) => onRelease(dx < -FAR_DP),
  })
}
