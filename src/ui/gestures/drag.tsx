import { useEffect } from 'react'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useReducedMotion } from '../theme/motion'
import { MOTION_MS } from '../theme/tokens'
import { HANDLE_SLOP_DP, SLOP_DP, dismisses, sideReached } from './rules'
import type { DragHandleProps, DragToDismissProps, MovingViewProps, SwipeProps } from './rules'

/** Needed once around the app, and again inside each modal, which on Android is a window of its own. */
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler'

type Offset = SharedValue<number>

function glideToRest(offset: Offset, reducedMotion: boolean) {
  'worklet'
  offset.set(reducedMotion ? 0 : withTiming(0, { duration: MOTION_MS, easing: Easing.out(Easing.cubic) }))
}

/** Starts at `from`, settles at zero, and follows a drag on the UI thread. */
export function useDragOffset(from: number): Offset {
  const reducedMotion = useReducedMotion()
  const offset = useSharedValue(reducedMotion ? 0 : from)
  const enters = from !== 0
  useEffect(() => {
    if (enters) glideToRest(offset, reducedMotion)
  }, [enters, offset, reducedMotion])
  return offset
}

export function MovingView({ offset, axis, style, ...view }: MovingViewProps<Offset>) {
  const moved = useAnimatedStyle(() => ({
    transform: [axis === 'x' ? { translateX: offset.get() } : { translateY: offset.get() }],
  }))
  return <Animated.View {...view} style={[style, moved]} />
}

export function DragToDismiss({ offset, onDismiss, disabled, ...view }: DragToDismissProps<Offset>) {
  const reducedMotion = useReducedMotion()
  const release = (distanceDp: number, speedDpPerSec: number) => {
    if (dismisses(distanceDp, speedDpPerSec)) onDismiss()
  }
  const pan = usePanGesture({
    testID: 'drag-to-dismiss',
    enabled: !disabled,
    activeOffsetY: SLOP_DP,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      glideToRest(offset, reducedMotion)
      if (!canceled) scheduleOnRN(release, translationY, velocityY)
    },
  })
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  )
}

export function Swipe({ offset, bothWays, onRelease, ...view }: SwipeProps<Offset>) {
  const reducedMotion = useReducedMotion()
  const release = (distanceDp: number) => onRelease(sideReached(distanceDp))
  const pan = usePanGesture({
    testID: 'swipe',
    activeOffsetX: bothWays ? [-SLOP_DP, SLOP_DP] : -SLOP_DP,
    failOffsetY: [-SLOP_DP, SLOP_DP],
    onUpdate: ({ translationX }) => offset.set(bothWays ? translationX : Math.min(0, translationX)),
    onDeactivate: ({ translationX, canceled }) => {
      glideToRest(offset, reducedMotion)
      if (!canceled) scheduleOnRN(release, translationX)
    },
  })
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  )
}

export function DragHandle({ offset, onDrag, onRelease, children }: DragHandleProps<Offset>) {
  const pan = usePanGesture({
    testID: 'drag-handle',
    activeOffsetY: [-HANDLE_SLOP_DP, HANDLE_SLOP_DP],
    onUpdate: ({ translationY }) => {
      offset.set(translationY)
      scheduleOnRN(onDrag, translationY)
    },
    onDeactivate: ({ translationY, canceled }) => {
      offset.set(0)
      scheduleOnRN(onRelease, canceled ? null : translationY)
    },
  })
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  )
}
