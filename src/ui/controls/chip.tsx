import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { host } from '../host'
import { useGutter } from '../layout/layout'
import { Text } from '../text/text'
import { makeStyles } from '../theme/theme'
import { TARGET, radius, space } from '../theme/tokens'
import type { IconName } from './glyphs'
import { Icon } from './icon'
import { Tap, type TapProps } from './tap'

interface Props extends Omit<TapProps, 'children'> {
  title: string
  label?: string
  icon?: IconName
  selected?: boolean
  /** Opens a list of choices, and shows an arrow to say so. */
  menu?: boolean
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.track,
  },
  selected: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  title: { flexShrink: 1, fontWeight: '500' },
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, alignItems: 'center' },
}))

export function Chip({ title, label, icon, selected, menu, style, ...rest }: Props) {
  const styles = useStyles()
  const tone = selected ? 'accent' : 'ink'
  const state = menu ? {} : host.isDesktop ? { 'aria-pressed': selected } : { 'aria-selected': selected }
  return (
    <Tap aria-label={label} feedback="dim" style={[styles.target, style]} {...state} {...rest}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="small" tone={tone} tabular numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {menu && <Icon name="down" size={14} tone={tone} />}
      </View>
    </Tap>
  )
}

export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.chips, { paddingHorizontal: useGutter() }]}
    >
      {children}
    </ScrollView>
  )
}
