import { memo } from 'react'
import { StyleSheet, Text as NativeText, View } from 'react-native'
import type { Tone } from '../text/text'
import { useTheme } from '../theme/theme'
import { glyphs, type IconName } from './glyphs'

interface Props {
  name: IconName
  size?: number
  tone?: Tone
  /** Overrides the tone. */
  color?: string
  filled?: boolean
  /** Printed inside the skip icons. */
  seconds?: number
}

const SOLID: readonly IconName[] = ['play', 'pause', 'previous', 'next']

export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = 'ink',
  color,
  filled = SOLID.includes(name),
  seconds,
}: Props) {
  const { colors } = useTheme()
  const ink = color ?? colors[tone === 'soft' ? 'inkSoft' : tone]
  const Glyph = glyphs[name]
  return (
    <View aria-hidden style={styles.icon}>
      <Glyph size={size} color={ink} fill={filled ? ink : 'none'} strokeWidth={size > 28 ? 1.4 : 1.75} />
      {seconds !== undefined && (
        <NativeText allowFontScaling={false} style={[styles.seconds, { color: ink, fontSize: size * 0.29 }]}>
          {seconds}
        </NativeText>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  seconds: { position: 'absolute', paddingTop: 1, fontWeight: '700', fontVariant: ['tabular-nums'] },
})
