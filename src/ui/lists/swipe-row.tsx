import { useRef } from 'react'
import { View } from 'react-native'
import type { IconName } from '../controls/glyphs'
import { Icon } from '../controls/icon'
import { IconButton } from '../controls/icon-button'
import { MovingView, SwipeLeft, useDragOffset } from '../gestures/drag'
import { makeStyles, useTheme } from '../theme/theme'
import { space } from '../theme/tokens'
import { Row, type RowProps } from './row'

interface Props extends RowProps {
  /** Runs after a swipe to the left. It is also a button at the end of the row, and a screen reader's action. */
  action: { label: string; icon: IconName; onPress: () => void }
}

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

export function SwipeRow({ action, trailing, onPress, ...row }: Props) {
  const styles = useStyles()
  const { colors } = useTheme()
  const offset = useDragOffset(0)
  // A browser follows a mouse drag with a click on the row that moved along with it.
  const justDragged = useRef(false)
  function release(isFarEnough: boolean) {
    justDragged.current = true
    setTimeout(() => (justDragged.current = false))
    if (isFarEnough) action.onPress()
  }

  return (
    <SwipeLeft offset={offset} onRelease={release} style={styles.clip}>
      <MovingView offset={offset} axis="x">
        <Row
          {...row}
          onPress={onPress && (() => justDragged.current || onPress())}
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
      </MovingView>
    </SwipeLeft>
  )
}
