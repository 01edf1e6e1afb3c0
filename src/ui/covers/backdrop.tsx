import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { TINT_OPACITY, clothFor, themes, tintedThemes } from '../theme/palette'
import { ThemeContext, useTheme } from '../theme/theme'
import { Artwork } from './artwork'
import type { CoverProps } from './cover'

export type Tint = Pick<CoverProps, 'source' | 'title'>

interface Props extends Tint {
  /** Tints only the top, and fades into the ground below. */
  fades?: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Fills its parent with the colours of a cover, and strengthens the text on it to match. Black stays black. */
export function Backdrop({ source, title, fades, style, children }: Props) {
  const { name } = useTheme()
  const theme = name === 'black' ? themes.black : tintedThemes[name]
  const { ground } = theme.colors
  const fade = { backgroundImage: `linear-gradient(180deg, ${ground}00 15%, ${ground} 100%)` }
  return (
    <View style={[styles.backdrop, { backgroundColor: ground }, style]}>
      {name !== 'black' && (
        <View
          aria-hidden
          style={[styles.tint, fades && styles.top, !source && { backgroundColor: clothFor(title) }]}
        >
          {source && <Artwork source={source} blurred />}
          {fades && <View style={[StyleSheet.absoluteFill, fade]} />}
        </View>
      )}
      <ThemeContext value={theme}>{children}</ThemeContext>
    </View>
  )
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, flexShrink: 1 },
  tint: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '100%',
    opacity: TINT_OPACITY,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  top: { height: 460, maxHeight: '100%' },
})
