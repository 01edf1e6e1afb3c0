import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { TINT_OPACITY, clothFor, tintedThemes } from '../theme/palette'
import { ThemeContext, useTheme } from '../theme/theme'
import { Artwork } from './artwork'
import type { CoverProps } from './cover'

interface Props extends Pick<CoverProps, 'source' | 'title'> {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Fills its parent with the colours of a cover, and strengthens the text on it to match. */
export function Backdrop({ source, title, style, children }: Props) {
  const theme = tintedThemes[useTheme().dark ? 'dark' : 'light']
  return (
    <View style={[styles.backdrop, { backgroundColor: theme.colors.ground }, style]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: clothFor(title) }]}>
        {source && <Artwork source={source} blurred />}
      </View>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </View>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  tint: { opacity: TINT_OPACITY, overflow: 'hidden', pointerEvents: 'none' },
})
