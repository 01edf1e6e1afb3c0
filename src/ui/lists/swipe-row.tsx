import { useLayoutEffect, useRef, useState } from 'react'
import { Animated, PanResponder, View } from 'react-native'
import type { IconName } from '../controls/glyphs'
import { Icon } from '../controls/icon'
import { IconButton } from '../controls/icon-button'
import { glide, useReducedMotion } from '../theme/motion'
import { makeStyles, useTheme } from '../theme/theme'
import { space } from '../theme/tokens'
import { Row, type RowProps } from './row'

interface Props extends RowProps {
  /** Runs after a swipe to the left. It is also a button at the end of the row, and a screen reader's action. */
  action: { label: string; icon: IconName; onPress: () => void }
}

const TRIGGER_DP = 88
const SLOP_DP = 12

const useStyles = makeStyles(({ colors }) => ({
  clip: { overflow: 'hidden' },
  behind: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingLeft: space.xxl,
    backgroundColor: colors.danger,
  },
}))

export function SwipeRow({ action, trailing, ...row }: Props) {
  const styles = useStyles()
  const { colors } = useTheme()
  const reducedMotion = useReducedMotion()
  const [translateX] = useState(() => new Animated.Value(0))
  const latest = useRef({ action, reducedMotion })
  useLayoutEffect(() => {
    latest.current = { action, reducedMotion }
  })
  // eslint-disable-next-line react-hooks/refs -- read only by the handlers
  const [responder] = useState(() => {
    const settle = () => glide(translateX, 0, latest.current.reducedMotion)
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => dx < -SLOP_DP && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dx }) => translateX.setValue(Math.min(0, dx)),
      onPanResponderTerminate: settle,
      onPanResponderRelease(_, { dx }) {
        settle()
        if (dx < -TRIGGER_DP) latest.current.action.onPress()
      },
    })
  })

  return (
    <View style={styles.clip} {...responder.panHandlers}>
      <Animated.View style={{ transform: [{ translateX }] }}>
        <Row
          {...row}
          accessibilityActions={[{ name: 'swipe', label: action.label }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'swipe' && action.onPress()}
          trailing={
            <>
              {trailing}
              <IconButton size={20} tone="soft" {...action} />
            </>
          }
        />
        <View style={styles.behind}>
          <Icon name={action.icon} color={colors.ground} />
        </View>
      </Animated.View>
    </View>
  )
}
