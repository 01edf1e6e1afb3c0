import { useSyncExternalStore, type ReactNode } from 'react'
import { StyleSheet, View, type GestureResponderEvent } from 'react-native'
import { blockedSpot, noteTouch } from './last-touch'

/** How far a second tap may land from the first. */
const REACH_DP = 40

const subscribe = (listener: () => void) => blockedSpot.listen(listener)
const getSpot = () => blockedSpot.get()

function observeTouch({ nativeEvent }: GestureResponderEvent) {
  noteTouch(nativeEvent.pageX, nativeEvent.pageY)
  return false
}

/** Fills a window or a modal, and covers the place of the last touch while `blockSecondTap` lasts. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={observeTouch}>
      {children}
      <Cover />
    </View>
  )
}

function Cover() {
  const spot = useSyncExternalStore(subscribe, getSpot)
  if (!spot) return null
  return (
    <View aria-hidden style={styles.clip}>
      <View
        testID="second-tap-cover"
        onStartShouldSetResponder={() => true}
        style={[styles.cover, { left: spot.x - REACH_DP, top: spot.y - REACH_DP }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clip: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  cover: { position: 'absolute', width: 2 * REACH_DP, height: 2 * REACH_DP, userSelect: 'none' },
})
