import { useRef } from 'react'
import { View } from 'react-native'
import type { IconName } from '../controls/glyphs'
import { Icon } from '../controls/icon'
import { IconButton } from '../controls/icon-button'
import { MovingView, Swipe, useDragOffset } from '../gestures/drag'
import type { SwipeSide } from '../gestures/rules'
import { Text } from '../text/text'
import { makeStyles, useTheme } from '../theme/theme'
import { space } from '../theme/tokens'
import { Row, type RowProps } from './row'

export interface RowAction {
  label: string
  icon: IconName
  onPress: () => void
}

/** With a `caption` it says what it does. Without one it is drawn as a removal. */
export type Swipes = { left: RowAction & { caption?: string }; right?: RowAction & { caption: string } }

const useStyles = makeStyles(({ colors }) => ({
  clip: { overflow: 'hidden' },
  behind: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '100%',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxl,
    backgroundColor: colors.accent,
  },
  left: { left: '100%', flexDirection: 'row' },
  right: { right: '100%', flexDirection: 'row-reverse' },
  removal: { backgroundColor: colors.danger },
}))

/** A row whose swipes are also a screen reader's actions. */
export function SwipeableRow({ swipes, onPress, ...row }: RowProps & { swipes: Swipes }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const offset = useDragOffset(0)
  const sides = (['left', 'right'] as const).flatMap((side) =>
    swipes[side] ? { side, ...swipes[side] } : [],
  )
  // A browser follows a mouse drag with a click on the row that moved along with it.
  const justDragged = useRef(false)
  function release(side: SwipeSide | null) {
    justDragged.current = true
    setTimeout(() => (justDragged.current = false))
    if (side) swipes[side]?.onPress()
  }

  return (
    <Swipe offset={offset} bothWays={swipes.right !== undefined} onRelease={release} style={styles.clip}>
      <MovingView offset={offset} axis="x">
        <Row
          {...row}
          onPress={onPress && (() => justDragged.current || onPress())}
          accessibilityActions={sides.map(({ side, label }) => ({ name: side, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            sides.find(({ side }) => side === nativeEvent.actionName)?.onPress()
          }
        />
        {sides.map(({ side, icon, caption }) => (
          <View key={side} aria-hidden style={[styles.behind, styles[side], !caption && styles.removal]}>
            <Icon name={icon} color={caption ? colors.onAccent : colors.ground} />
            {caption ? (
              <Text variant="small" tone="onAccent" strong>
                {caption}
              </Text>
            ) : null}
          </View>
        ))}
      </MovingView>
    </Swipe>
  )
}

/** `action` runs after a swipe to the left, and is also a button at the end of the row. */
export function SwipeRow({ action, trailing, ...row }: RowProps & { action: RowAction }) {
  return (
    <SwipeableRow
      {...row}
      swipes={{ left: action }}
      trailing={
        <>
          {trailing}
          <IconButton size={20} tone="soft" {...action} />
        </>
      }
    />
  )
}
