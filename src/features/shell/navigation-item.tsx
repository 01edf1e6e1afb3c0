import type { ComponentProps } from 'react'
import { View } from 'react-native'
import { Icon, TARGET, Tap, Text, makeStyles, radius, space, useLayout, type IconName } from '@/ui'

const useStyles = makeStyles(({ colors }) => ({
  phone: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 3 },
  rail: {
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md,
  },
  sharing: { flexGrow: 1, minHeight: TARGET, gap: 2 },
  sidebar: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.accentWash },
  ribbon: { position: 'absolute', top: -1, width: 28, height: 3, backgroundColor: colors.accent },
  title: { flexShrink: 1, fontWeight: '500' },
}))

interface Props extends ComponentProps<typeof Tap> {
  icon: IconName
  title: string
  /** The tab that is open. */
  chosen?: boolean
}

export function NavigationItem({ icon, title, chosen, children, ...tap }: Props) {
  const styles = useStyles()
  const { mode, wide, short } = useLayout()
  const tone = chosen ? 'accent' : mode === 'sidebar' ? 'ink' : 'soft'
  return (
    <Tap
      feedback={chosen ? 'dim' : 'wash'}
      style={[styles[mode], wide && short && styles.sharing, wide && chosen && styles.chosen]}
      {...tap}
    >
      {!wide && chosen && <View style={styles.ribbon} />}
      <Icon name={icon} size={mode === 'sidebar' ? 20 : 23} tone={tone} />
      <Text
        variant={mode === 'sidebar' ? 'label' : 'tab'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={mode === 'sidebar' ? 1.6 : 1.15}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </Tap>
  )
}
