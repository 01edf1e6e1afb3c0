import { router } from 'expo-router'
import { useTabTrigger } from 'expo-router/ui'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTranslation } from '@/i18n'
import { Icon, Logo, TARGET, Tap, Text, makeStyles, radius, space, useLayout, type IconName } from '@/ui'
import { TABS, type TabName } from './tabs'

const ICONS: Record<TabName, IconName> = {
  home: 'home',
  browse: 'browse',
  downloads: 'download',
  stats: 'stats',
  settings: 'settings',
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.rule },
  side: { borderRightWidth: 1, borderColor: colors.rule },
  across: { flexDirection: 'row' },
  down: { gap: space.xs, paddingHorizontal: space.sm },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    marginVertical: space.lg,
    paddingHorizontal: space.xl,
  },
  railBrand: { justifyContent: 'center' },
  name: { flex: 1 },
  phone: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 3 },
  rail: {
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md,
  },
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
  title: { fontWeight: '500' },
}))

/** Tabs along the bottom of a phone, a rail on a tablet, a sidebar on a wide screen. */
export function Navigation() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { mode, wide, navigationWidth } = useLayout()
  const { top } = useSafeAreaInsets()
  const tabs = (
    <View
      role="tablist"
      aria-label={t('tabs.label')}
      aria-orientation={wide ? 'vertical' : 'horizontal'}
      style={wide ? styles.down : styles.across}
    >
      {TABS.map(({ name }) => (
        <Tab key={name} name={name} />
      ))}
    </View>
  )
  if (!wide)
    return (
      <View role="navigation" style={styles.bar}>
        {tabs}
      </View>
    )

  return (
    <View role="navigation" style={[styles.side, { width: navigationWidth, paddingTop: top }]}>
      <ScrollView>
        <View aria-hidden style={[styles.brand, mode === 'rail' && styles.railBrand]}>
          <Logo size={36} />
          {mode === 'sidebar' && (
            <Text variant="book" maxFontSizeMultiplier={1.4} style={styles.name}>
              {t('appName')}
            </Text>
          )}
        </View>
        {tabs}
      </ScrollView>
    </View>
  )
}

function Tab({ name }: { name: TabName }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { mode, wide } = useLayout()
  const { switchTab, trigger } = useTabTrigger({ name })
  const isFocused = trigger?.isFocused === true

  function onPress() {
    if (!isFocused) switchTab(name, {})
    else if (trigger.route?.state?.index) router.dismissAll()
  }

  const tone = isFocused ? 'accent' : mode === 'sidebar' ? 'ink' : 'soft'
  return (
    <Tap
      role="tab"
      aria-selected={isFocused}
      feedback={isFocused ? 'dim' : 'wash'}
      onPress={onPress}
      style={[styles[mode], wide && isFocused && styles.chosen]}
    >
      {!wide && isFocused && <View style={styles.ribbon} />}
      <Icon name={ICONS[name]} size={mode === 'sidebar' ? 20 : 23} tone={tone} />
      <Text
        variant={mode === 'sidebar' ? 'label' : 'tab'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={mode === 'sidebar' ? 1.6 : 1.15}
        style={styles.title}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Tap>
  )
}
