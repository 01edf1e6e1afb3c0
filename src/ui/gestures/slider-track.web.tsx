import { useRef } from 'react'
import { View, type GestureResponderEvent } from 'react-native'
import { clampFraction, percentOf } from '../controls/progress'
import type { SliderTrackProps } from './rules'
import { useTrackStyles } from './slider-styles'

export function SliderTrack({ fraction, isHeld, disabled, onDrag, onRelease }: SliderTrackProps) {
  const styles = useTrackStyles()
  const frame = useRef({ left: 0, width: 1 })
  const fractionAt = ({ nativeEvent }: GestureResponderEvent) =>
    clampFraction((nativeEvent.pageX - frame.current.left) / frame.current.width)

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) =>
        void (frame.current.width = nativeEvent.layout.width || frame.current.width)
      }
      onStartShouldSetResponder={() => !disabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        frame.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX
        onDrag(fractionAt(event))
      }}
      onResponderMove={(event) => onDrag(fractionAt(event))}
      onResponderRelease={(event) => onRelease(fractionAt(event))}
      onResponderTerminate={() => onRelease(null)}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: percentOf(fraction) }]}>
          <View style={[styles.thumb, isHeld && styles.held]} />
        </View>
      </View>
    </View>
  )
}
