import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { BINDING_SHADE, bindingTheme, clothFor } from '../theme/palette'
import { ThemeContext, useTheme } from '../theme/theme'
import { Artwork } from './artwork'
import type { Tint } from './backdrop'

const SHADE_FADES_OVER_DP = 160

interface Props extends Tint {
  /** How far down from the top there are controls. */
  controlsHeight: number
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** A panel in a cover's own colours at full strength, for that cover to stand on. Black stays black. */
export function Binding({ source, title, controlsHeight, style, children }: Props) {
  const theme = useTheme()
  const isBare = theme.name === 'black'
  const top = `rgba(0,0,0,${BINDING_SHADE}) ${controlsHeight}px`
  const below = `rgba(0,0,0,${theme.dark ? 0.4 : 0.25}) ${controlsHeight + SHADE_FADES_OVER_DP}px`
  return (
    <View style={[{ backgroundColor: isBare ? theme.colors.ground : clothFor(title) }, style]}>
      {!isBare && (
        <View aria-hidden style={styles.cloth}>
          {source && <Artwork source={source} blurred />}
          <View style={[styles.cloth, { backgroundImage: `linear-gradient(180deg, ${top}, ${below})` }]} />
        </View>
      )}
      <ThemeContext value={isBare ? theme : bindingTheme}>{children}</ThemeContext>
    </View>
  )
}

const styles = StyleSheet.create({
  cloth: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
})
