import { ActivityIndicator, View } from 'react-native'
import { useLayout } from '../layout/layout'
import { Text } from '../text/text'
import { makeStyles, useTheme } from '../theme/theme'
import { TARGET, radius, space } from '../theme/tokens'
import type { IconName } from './glyphs'
import { Icon } from './icon'
import { IconButton } from './icon-button'
import { percentOf } from './progress'
import { Tap, type TapProps } from './tap'

const TONES = {
  primary: 'onAccent',
  secondary: 'ink',
  quiet: 'accent',
  plain: 'ink',
  danger: 'danger',
} as const

interface ButtonProps extends Omit<TapProps, 'children' | 'feedback'> {
  title: string
  variant?: keyof typeof TONES
  icon?: IconName
  /** Follows the title in a lighter weight, as in "Resume  3 h left". */
  detail?: string
  /** The accessible name, where it should differ from the title. */
  label?: string
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean
  /** Fills the button from the left, from 0 to 1. */
  progress?: number
  /** Where room is short, shows this icon in place of the title. */
  shortIcon?: IconName
}

const useStyles = makeStyles(({ colors, dark }) => ({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.track, paddingHorizontal: space.lg },
  plain: { paddingHorizontal: space.xs },
  quiet: { paddingHorizontal: space.md },
  danger: { borderWidth: 1, borderColor: colors.danger, paddingHorizontal: space.lg },
  idle: { backgroundColor: colors.sunken, opacity: 1 },
  fill: { position: 'absolute', left: 0, top: 0, bottom: 0, backgroundColor: colors.accentWash },
  primaryFill: { backgroundColor: dark ? 'rgba(255,255,255,0.35)' : 'rgba(0,0,0,0.3)' },
  title: { flexShrink: 1 },
  detail: { fontWeight: '400' },
}))

export function Button({
  title,
  variant = 'primary',
  icon,
  detail,
  label,
  busy,
  progress,
  shortIcon,
  style,
  onPress,
  ...rest
}: ButtonProps) {
  const styles = useStyles()
  const { colors } = useTheme()
  const { cramped } = useLayout()
  if (cramped && shortIcon)
    return <IconButton icon={shortIcon} tone="accent" label={label ?? title} onPress={onPress} {...rest} />

  // A disabled main action often says why, so it loses its colour and stays readable.
  const isIdle = variant === 'primary' && rest.disabled
  const tone = isIdle ? 'soft' : TONES[variant]
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      feedback={variant === 'primary' ? 'dim' : 'wash'}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], isIdle && styles.idle, style]}
      {...rest}
    >
      {progress !== undefined && !isIdle && (
        <View
          style={[styles.fill, variant === 'primary' && styles.primaryFill, { width: percentOf(progress) }]}
        />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[TONES[variant]]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text variant="label" tone={tone} center tabular style={styles.title}>
        {title}
        {detail ? (
          <Text variant="label" tone={tone} style={styles.detail}>
            {(cramped ? '\n' : ' · ') + detail}
          </Text>
        ) : null}
      </Text>
    </Tap>
  )
}
