import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { makeStyles, useTheme } from '../theme/theme'

export const clampFraction = (value: number) => (value > 0 ? Math.min(1, value) : 0)
export const percentOf = (fraction: number) => `${clampFraction(fraction) * 100}%` as const

interface ProgressProps {
  /** From 0 to 1. */
  value: number
  /** Without a name it is decoration, for use beside text that says the same. */
  label?: string
}

function semantics({ value, label }: ProgressProps) {
  if (!label) return { 'aria-hidden': true }
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(clampFraction(value) * 100),
  } as const
}

const useStyles = makeStyles(({ colors }) => ({
  track: { backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.accent },
  ring: { alignItems: 'center', justifyContent: 'center' },
}))

export function ProgressBar({
  height = 3,
  style,
  ...progress
}: ProgressProps & { height?: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles()
  return (
    <View {...semantics(progress)} style={[styles.track, { height }, style]}>
      <View style={[styles.fill, { width: percentOf(progress.value) }]} />
    </View>
  )
}

export function ProgressRing({
  size = 32,
  children,
  ...progress
}: ProgressProps & { size?: number; children?: ReactNode }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const circle = { cx: size / 2, cy: size / 2, r: size / 2 - 1, strokeWidth: 2, fill: 'none' }
  const around = 2 * Math.PI * circle.r
  return (
    <View {...semantics(progress)} style={[styles.ring, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeDasharray={`${around * clampFraction(progress.value)} ${around}`}
          />
        </Svg>
      </View>
      {children}
    </View>
  )
}
