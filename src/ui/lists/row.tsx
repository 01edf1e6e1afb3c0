import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { IconName } from '../controls/glyphs'
import { Icon } from '../controls/icon'
import { Tap, type TapProps } from '../controls/tap'
import { useGutter, useLayout } from '../layout/layout'
import { Text } from '../text/text'
import { useTheme } from '../theme/theme'
import { space, typeScale } from '../theme/tokens'

export interface RowProps extends Omit<TapProps, 'feedback'> {
  title: string
  subtitle?: string
  /** Quiet text at the end, such as a duration or the current choice. */
  value?: string
  icon?: IconName
  leading?: ReactNode
  /** Decoration at the end, inside the pressed area. */
  accessory?: ReactNode
  /** Buttons of their own, beside the pressed area. */
  trailing?: ReactNode
  chevron?: boolean
  /** Sets the title in the book face. */
  serif?: boolean
  danger?: boolean
  /** Sets the title back, for what is over and done. */
  muted?: boolean
  /** Cuts the title at this many lines and the subtitle at one. Needed for a fixed height. */
  lines?: number
  /** Draws a hairline underneath. */
  divider?: boolean
  label?: string
}

const MIN_HEIGHT = 52
const PADDING = space.sm

/** The height of a row with this many lines of title and subtitle, and a leading picture of this size. */
export const rowHeight = (fontScale: number, { lines = 2, leading = 0 } = {}) =>
  Math.ceil(Math.max(MIN_HEIGHT, 2 * PADDING + Math.max(leading, lines * typeScale.body.line * fontScale)))

export function Row(props: RowProps) {
  const {
    title,
    subtitle,
    value,
    icon,
    leading,
    accessory,
    trailing,
    chevron,
    serif,
    danger,
    muted,
    lines,
    divider,
    label,
    children,
    style,
    ...tap
  } = props
  const gutter = useGutter()
  const { colors } = useTheme()
  const { cramped } = useLayout()
  const stacksValue = cramped && !lines
  const tone = danger ? 'danger' : tap.current ? 'accent' : muted ? 'soft' : 'ink'
  // With no margin to sit in, the pressed shade reaches a little past the text.
  const side = gutter || space.md
  const padding = {
    paddingVertical: lines ? PADDING : space.md,
    paddingLeft: side,
    paddingRight: trailing ? space.sm : side,
  }

  const content = (
    <>
      {cramped && trailing
        ? null
        : (leading ?? (icon && <Icon name={icon} tone={tone === 'ink' ? 'soft' : tone} />))}
      <View style={styles.words}>
        <Text
          variant={serif ? 'book' : 'body'}
          tone={tone}
          strong={tap.current && !serif}
          numberOfLines={lines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="soft" numberOfLines={lines && 1}>
            {subtitle}
          </Text>
        ) : null}
        {value && stacksValue ? (
          <Text variant="small" tone="accent" tabular>
            {value}
          </Text>
        ) : null}
        {children}
      </View>
      {value && !stacksValue ? (
        <Text variant="small" tone="soft" tabular numberOfLines={lines ?? 2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {accessory}
      {chevron && <Icon name="forward" size={18} tone="soft" />}
    </>
  )

  return (
    <View style={[styles.row, { marginHorizontal: gutter - side }, style]}>
      {tap.onPress ? (
        <Tap aria-label={label} style={[styles.main, padding]} {...tap}>
          {content}
        </Tap>
      ) : (
        <View
          accessible
          aria-label={label}
          role={label ? 'group' : undefined}
          accessibilityActions={tap.accessibilityActions}
          onAccessibilityAction={tap.onAccessibilityAction}
          style={[styles.main, padding]}
        >
          {content}
        </View>
      )}
      {trailing ? <View style={[styles.trailing, { paddingRight: side - space.md }]}>{trailing}</View> : null}
      {tap.current && (
        <View style={[styles.ribbon, { left: side - space.md, backgroundColor: colors.accent }]} />
      )}
      {divider && (
        <View style={[styles.divider, { left: side, right: side, backgroundColor: colors.rule }]} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 0 },
  main: {
    flex: 1,
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  words: { flex: 1, minWidth: 0 },
  value: { maxWidth: '45%', textAlign: 'right' },
  trailing: { flexDirection: 'row', alignItems: 'center' },
  ribbon: { position: 'absolute', top: space.md, bottom: space.md, width: 3 },
  divider: { position: 'absolute', bottom: 0, height: StyleSheet.hairlineWidth },
})
