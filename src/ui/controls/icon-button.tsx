import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Text, type Tone } from '../text/text'
import { useTheme } from '../theme/theme'
import { TARGET, radius, space } from '../theme/tokens'
import type { IconName } from './glyphs'
import { Icon } from './icon'
import { ProgressRing } from './progress'
import { Tap, type TapProps } from './tap'

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName
  label: string
  /** The size of the icon. The target is never under 48. */
  size?: number
  tone?: Tone
  filled?: boolean
  seconds?: number
  /** Short visible text under the icon. */
  caption?: string
  /** Draws a ring around the icon, from 0 to 1. */
  progress?: number
}

export function IconButton({
  icon,
  label,
  size = 22,
  tone,
  filled,
  seconds,
  caption,
  progress,
  style,
  ...rest
}: IconButtonProps) {
  const glyph = (
    <Icon
      name={icon}
      size={progress === undefined ? size : size * 0.64}
      tone={tone}
      filled={filled}
      seconds={seconds}
    />
  )
  return (
    <Tap aria-label={label} style={[styles.button, style]} {...rest}>
      {progress === undefined ? (
        glyph
      ) : (
        <ProgressRing value={progress} size={size + 10}>
          {glyph}
        </ProgressRing>
      )}
      {caption ? (
        <Text
          variant="caption"
          tone={tone ?? 'soft'}
          tabular
          center
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {caption}
        </Text>
      ) : null}
    </Tap>
  )
}

interface PlayButtonProps extends Omit<TapProps, 'children'> {
  playing: boolean
  label: string
  size?: number
  /** Waiting for sound. The button still works, so that the wait can be called off. */
  busy?: boolean
}

export function PlayButton({ playing, label, size = TARGET, busy, style, ...rest }: PlayButtonProps) {
  const { colors } = useTheme()
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.accent }
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      haptic
      feedback="dim"
      style={[styles.play, { borderRadius: size }, style]}
      {...rest}
    >
      <View style={[styles.disc, disc]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.onAccent} size={size > 60 ? 'large' : 'small'} />
        ) : (
          <Icon name={playing ? 'pause' : 'play'} size={size * 0.4} tone="onAccent" />
        )}
      </View>
    </Tap>
  )
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const

const styles = StyleSheet.create({
  button: {
    ...centred,
    minWidth: TARGET,
    minHeight: TARGET,
    padding: space.xs,
    gap: 2,
    borderRadius: radius.md,
  },
  play: { ...centred, minWidth: TARGET, minHeight: TARGET },
  disc: centred,
})
