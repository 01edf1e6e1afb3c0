import { useLayoutEffect, useRef, useState } from 'react'
import { PanResponder, type Animated } from 'react-native'
import { glide, useReducedMotion } from '../theme/motion'

const FAR_DP = 96
const FAST_DP_PER_MS = 0.8

/** Props for a view that follows a downward drag through `offset`, and dismisses past a distance. */
export function useDragToDismiss(offset: Animated.Value, onDismiss: () => void) {
  const reducedMotion = useReducedMotion()
  // A responder rebuilt in mid-gesture would forget how far the finger has moved.
  const latest = useRef({ onDismiss, reducedMotion })
  useLayoutEffect(() => {
    latest.current = { onDismiss, reducedMotion }
  })
  // eslint-disable-next-line react-hooks/refs -- read only by the handlers
  const [responder] = useState(() => {
    const settle = () => glide(offset, 0, latest.current.reducedMotion)
    return PanResponder.create({
      // Inside a modal, a touch that nothing claims at its start is never offered again.
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
      onPanResponderTerminate: settle,
      onPanResponderRelease(_, { dy, vy }) {
        if (dy > FAR_DP || (dy > 0 && vy > FAST_DP_PER_MS)) latest.current.onDismiss()
        settle()
      },
    })
  })
  return responder.panHandlers
}
