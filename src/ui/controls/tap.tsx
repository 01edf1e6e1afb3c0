import type { ReactNode, Ref } from 'react'
import {
  Pressable,
  type GestureResponderEvent,
  type KeyDownEvent,
  type PressableProps,
  type StyleProp,
  type ViewInstance,
  type ViewStyle,
} from 'react-native'
import { host } from '../host'
import { makeStyles } from '../theme/theme'

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'ref'> {
  onPress?: () => void
  /** `wash` shades the background; `dim` fades the whole, for covers and filled shapes. */
  feedback?: 'wash' | 'dim'
  /** Marks the one current entry of a list, such as the chapter that is playing. */
  current?: boolean
  /** For controls that are pressed without looking. */
  haptic?: boolean
  style?: StyleProp<ViewStyle>
  children?: ReactNode
  ref?: Ref<ViewInstance>
}

/** The keys that react-native-web leaves out: it only knows Space on buttons, and Enter on real anchors. */
const EXTRA_KEY: Partial<Record<string, string>> = {
  link: 'Enter',
  switch: ' ',
  radio: ' ',
  checkbox: ' ',
  tab: ' ',
}

const useStyles = makeStyles(({ colors }) => ({
  washPressed: { backgroundColor: colors.pressed },
  dimPressed: { opacity: 0.72 },
  disabled: { opacity: 0.45 },
}))

/** The base of everything that can be pressed. */
export function Tap({
  feedback = 'wash',
  role = 'button',
  current,
  haptic,
  style,
  onPress,
  onKeyDown,
  ...rest
}: TapProps) {
  const styles = useStyles()

  function press() {
    if (haptic) host.giveHaptic()
    onPress?.()
  }

  function handleKey(event: KeyDownEvent) {
    onKeyDown?.(event)
    if (rest.disabled || event.nativeEvent.key !== EXTRA_KEY[role]) return
    event.preventDefault()
    onPress?.()
  }

  // A right click, or the keyboard's menu key, does what a long press does.
  const onContextMenu = (event: GestureResponderEvent) => {
    event.preventDefault()
    rest.onLongPress?.(event)
  }

  const platformProps = host.isDesktop
    ? {
        'aria-current': current || undefined,
        // public/index.html draws the hover.
        dataSet: { feedback },
        onKeyDown: handleKey,
        ...(rest.onLongPress && { onContextMenu }),
      }
    : { 'aria-selected': current }

  return (
    <Pressable
      role={role}
      onPress={onPress && press}
      style={(state) => [
        rest.disabled && styles.disabled,
        style,
        state.pressed && styles[`${feedback}Pressed`],
      ]}
      {...platformProps}
      {...rest}
    />
  )
}
