import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { bindingTheme, clothFor } from '../theme/palette'
import { ThemeContext, useTheme } from '../theme/theme'

const FALLING_LIGHT = 'linear-gradient(180deg, rgba(0,0,0,0) 0%, rgba(0,0,0,0.3) 100%)'

interface Props {
  title: string
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** A title's cloth, with foil for what is on it. A blurred cover would turn pastel or muddy. Black stays black. */
export function Binding({ title, style, children }: Props) {
  const theme = useTheme()
  const isBare = theme.name === 'black'
  return (
    <View style={[!isBare && { backgroundColor: clothFor(title), backgroundImage: FALLING_LIGHT }, style]}>
      <ThemeContext value={isBare ? theme : bindingTheme}>{children}</ThemeContext>
    </View>
  )
}
