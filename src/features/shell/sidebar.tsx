import { router, usePathname } from 'expo-router'
import { View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import { useTranslation } from '@/i18n'
import { Icon, TARGET, Tap, Text, host, makeStyles, radius, space } from '@/ui'
import { NavigationItem } from './navigation-item'

const useStyles = makeStyles(({ colors }) => ({
  search: {
    minHeight: TARGET,
    marginBottom: space.md,
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  fill: { flex: 1 },
  group: { marginTop: space.md, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.rule },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  mark: { marginLeft: 'auto' },
}))

export function SidebarSearch() {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Tap
      aria-label={t('search')}
      feedback="dim"
      style={styles.search}
      onPress={() => router.navigate('/search')}
    >
      <Icon name="search" size={20} tone="soft" />
      <Text tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.6} style={styles.fill}>
        {t('search')}
      </Text>
      {host.hasKeyboard && (
        <Text variant="small" tone="soft" aria-hidden>
          /
        </Text>
      )}
    </Tap>
  )
}

/** Playlists, and the libraries that Home and Browse show one of. */
export function SidebarLibraries() {
  const { libraries } = useCore()
  const { t } = useTranslation('library')
  const styles = useStyles()
  const list = useValue(libraries.list)
  const selected = useValue(libraries.selected)
  const isHome = usePathname() === '/'
  const heading = t('libraries', { ns: 'shell' })

  function choose(libraryId: string) {
    libraries.select(libraryId)
    if (!isHome) router.dismissTo('/browse')
  }

  return (
    <View role="group" aria-label={heading} style={styles.group}>
      <Text variant="caption" tone="soft" aria-hidden style={styles.heading}>
        {heading}
      </Text>
      {list.map(({ id, name, mediaType }) => (
        <NavigationItem
          key={id}
          icon={mediaType}
          title={name}
          aria-label={`${name}, ${t(`libraryKind.${mediaType}`)}`}
          current={id === selected?.id}
          onPress={() => choose(id)}
        >
          {id === selected?.id && (
            <View style={styles.mark}>
              <Icon name="check" size={16} tone="accent" />
            </View>
          )}
        </NavigationItem>
      ))}
      <NavigationItem icon="playlist" title={t('playlists')} onPress={() => router.navigate('/playlists')} />
    </View>
  )
}
