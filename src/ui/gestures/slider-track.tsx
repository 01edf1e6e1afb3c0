import { useEffect } from 'react'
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

/** The thumb follows the finger on the UI thread, however busy JavaScript is. */
export function SliderTrack({ fraction, isHeld, disabled, onDrag, onRelease }: SliderTrackProps) {
  const styles = useTrackStyles()
  const widthDp = useSharedValue(1)
  const underFinger = useSharedValue<number | null>(null)
  // Only once the new value has been drawn, or the thumb would jump back for a frame.
  useEffect(() => {
    if (!isHeld) underFinger.set(null)
  }, [fraction, isHeld, underFinger])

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
    scheduleOnRN(onRelease, canceled ? null : fractionAt(x))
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
  const tap = useTapGesture({ testID: 'slider-tap', enabled: !disabled, onDeactivate: release })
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
