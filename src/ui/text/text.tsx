import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native'
import { host } from '../host'
import { makeStyles } from '../theme/theme'
import { typeScale, type TextVariant } from '../theme/tokens'

export type Tone = 'ink' | 'soft' | 'accent' | 'danger' | 'onAccent'

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  tone?: Tone
  heading?: 1 | 2 | 3
  /** Digits of equal width, for times and sizes that change. */
  tabular?: boolean
  strong?: boolean
  center?: boolean
}

const FACES = {
  serif: { fontFamily: host.serifFamily, fontWeight: 'normal' },
  regular: {},
  strong: { fontWeight: '600' },
} satisfies Record<string, TextStyle>

/** Headings start large, so they grow less than body text when the reader asks for more. */
const GROWTH_LIMIT: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.55, section: 1.8 }

function font(variant: TextVariant, scale = host.textScale) {
  const { size, line, face } = typeScale[variant]
  return { ...FACES[face], fontSize: size * scale, lineHeight: line * scale }
}

const useStyles = makeStyles(({ colors }) => ({
  display: { ...font('display'), letterSpacing: -0.4 },
  title: { ...font('title'), letterSpacing: -0.2 },
  section: font('section'),
  book: font('book'),
  tile: font('tile'),
  body: font('body'),
  label: font('label'),
  small: font('small'),
  tab: font('tab'),
  caption: font('caption'),
  ink: { color: colors.ink },
  soft: { color: colors.inkSoft },
  accent: { color: colors.accent },
  danger: { color: colors.danger },
  onAccent: { color: colors.onAccent },
  tabular: { fontVariant: ['tabular-nums'] },
  strong: FACES.strong,
  center: { textAlign: 'center' },
}))

export function Text({
  variant = 'body',
  tone = 'ink',
  heading,
  tabular,
  strong,
  center,
  style,
  ...rest
}: TextProps) {
  const styles = useStyles()
  const limit = rest.maxFontSizeMultiplier ?? GROWTH_LIMIT[variant]
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      maxFontSizeMultiplier={limit}
      style={[
        styles[variant],
        limit != null && host.textScale > limit && font(variant, limit),
        styles[tone],
        tabular && styles.tabular,
        strong && styles.strong,
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  )
}
