import { router } from 'expo-router'
import { useTabTrigger } from 'expo-router/ui'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTranslation } from '@/i18n'
import { Logo, Text, makeStyles, space, useLayout, type IconName } from '@/ui'
import { NavigationItem } from './navigation-item'
import { SidebarLibraries, SidebarSearch } from './sidebar'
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
  column: { flexGrow: 1, paddingHorizontal: space.sm, paddingVertical: space.xs },
  across: { flexDirection: 'row' },
  fill: { flexGrow: 1 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    marginVertical: space.md,
    paddingHorizontal: space.md,
  },
  railBrand: { justifyContent: 'center' },
  name: { flex: 1 },
}))

/** Tabs along the bottom of a phone, a rail on a tablet or a phone on its side, a sidebar on a wide screen. */
export function Navigation() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { mode, wide, short, navigationWidth } = useLayout()
  const { top } = useSafeAreaInsets()
  const tabs = (
    <View
      role="tablist"
      aria-label={t('tabs.label')}
      aria-orientation={wide ? 'vertical' : 'horizontal'}
      style={wide ? short && styles.fill : styles.across}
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
      <ScrollView contentContainerStyle={styles.column}>
        {!short && (
          <View aria-hidden style={[styles.brand, mode === 'rail' && styles.railBrand]}>
            <Logo size={36} />
            {mode === 'sidebar' && (
              <Text variant="book" maxFontSizeMultiplier={1.4} style={styles.name}>
                {t('appName')}
              </Text>
            )}
          </View>
        )}
        {mode === 'sidebar' && <SidebarSearch />}
        {tabs}
        {mode === 'sidebar' && <SidebarLibraries />}
      </ScrollView>
    </View>
  )
}

function Tab({ name }: { name: TabName }) {
  const { t } = useTranslation()
  const { switchTab, trigger } = useTabTrigger({ name })
  const isFocused = trigger?.isFocused === true

  function onPress() {
    if (!isFocused) switchTab(name, {})
    else if (trigger.route?.state?.index) router.dismissAll()
  }

  return (
    <NavigationItem
      role="tab"
      aria-selected={isFocused}
      icon={ICONS[name]}
      title={t(`tabs.${name}`)}
      chosen={isFocused}
      onPress={onPress}
    />
  )
}
