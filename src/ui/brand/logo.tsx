import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { FOIL, themes } from '../theme/palette'
import { MARK_PATH } from './mark'

export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={8} fill={themes.light.colors.accent} />
        <Path d={MARK_PATH} fill={FOIL} fillRule="evenodd" />
      </Svg>
    </View>
  )
}
