import { useEffect, useReducer } from 'react'
import { View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { SliderTrackProps } from './rules'
import { useTrackStyles } from './slider-styles'

/** By default a finger that rests for half a second is no tap, and its release would do nothing. */
const LONGEST_TAP_MS = 60_000

/** The thumb follows the finger on the UI thread, however busy JavaScript is. */
export function SliderTrack({ fraction, isHeld, disabled, onDrag, onRelease }: SliderTrackProps) {
  const styles = useTrackStyles()
  const widthDp = useSharedValue(1)
  const underFinger = useSharedValue<number | null>(null)
  // Busy JavaScript may hear of a drag and its release in one render, in which no prop changes.
  const [releases, countRelease] = useReducer((count: number) => count + 1, 0)
  const released = (at: number | null) => {
    onRelease(at)
    countRelease()
  }
  // Only once the new value has been drawn, or the thumb would jump back for a frame.
  useEffect(() => {
    if (!isHeld) underFinger.set(null)
  }, [fraction, isHeld, releases, underFinger])

  const fractionAt = (x: number) => {
    'worklet'
    return Math.min(1, Math.max(0, x / widthDp.get()))
  }
  const follow = ({ x }: { x: number }) => {
    'worklet'
    underFinger.set(fractionAt(x))
    scheduleOnRN(onDrag, fractionAt(x))
  }
  const release = ({ x, canceled }: { x: number; canceled: boolean }) => {
    'worklet'
    scheduleOnRN(released, canceled ? null : fractionAt(x))
  }
  const pan = usePanGesture({
    testID: 'slider-drag',
    enabled: !disabled,
    // Sooner than a scroll view around it can take the touch.
    minDistance: 1,
    onActivate: follow,
    onUpdate: follow,
    onDeactivate: release,
  })
  const tap = useTapGesture({
    testID: 'slider-tap',
    enabled: !disabled,
    maxDuration: LONGEST_TAP_MS,
    onDeactivate: release,
  })
  const gesture = useCompetingGestures(pan, tap)
  const filled = useAnimatedStyle(() => ({ width: `${100 * (underFinger.get() ?? fraction)}%` }))

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.area}
        onLayout={({ nativeEvent }) => widthDp.set(nativeEvent.layout.width || 1)}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, filled]}>
            <View style={[styles.thumb, isHeld && styles.held]} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  )
}
