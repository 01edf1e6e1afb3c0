import { Redirect, usePathname, useSegments } from 'expo-router'
import { TabSlot, useTabsWithTriggers } from 'expo-router/ui'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import { InShellContext, ToastOutlet, host, makeStyles, space, useLayout, useToast } from '@/ui'
import { Navigation } from './navigation'
import { useInShell } from './stacks'
import { StatusLine } from './status-line'
import { StorageNotices } from './storage-notices'
import { TABS } from './tabs'
import { useProbeOnAction } from './use-probe-on-action'

const triggers = [...TABS]

const useStyles = makeStyles(({ colors }) => ({
  shell: { flex: 1, backgroundColor: colors.surface },
  panes: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  main: { flex: 1, backgroundColor: colors.ground },
  slot: { flex: 1, flexShrink: 1 },
}))

export function Shell({ miniPlayer }: { miniPlayer: ReactNode }) {
  const signedIn = useValue(useCore().accounts.activeId) !== null
  return signedIn ? <Tabs miniPlayer={miniPlayer} /> : <Redirect href="/add-server" />
}

function Tabs({ miniPlayer }: { miniPlayer: ReactNode }) {
  const { accounts } = useCore()
  const styles = useStyles()
  const toast = useToast()
  const probeOnTouch = useProbeOnAction()
  const { wide, short } = useLayout()
  const isRailFullHeight = wide && short
  const { left, right, bottom } = useSafeAreaInsets()
  const clearOfRight = { paddingRight: right }
  const { NavigationContent, state, navigation } = useTabsWithTriggers({
    triggers,
    backBehavior: host.backBehavior,
    activityEnabled: true,
  })

  // Open books, groups and toasts belong to the account that is being left. A switch made in Settings stays there.
  const closeDetails = useEffectEvent(() => {
    toast(null)
    state.routes.forEach(({ name, state: stack }, index) => {
      const staysOpen = name === '(settings)' && index === state.index
      if (!staysOpen && stack?.index) navigation.dispatch({ type: 'POP_TO_TOP', target: stack.key })
    })
  })
  useEffect(() => accounts.activeId.listen(() => closeDetails()), [accounts])

  return (
    <NavigationContent>
      <View style={[styles.shell, { paddingLeft: left, paddingBottom: bottom }]} {...probeOnTouch}>
        <View style={styles.panes}>
          {wide && <Navigation />}
          <View style={styles.column}>
            <View role="main" style={styles.main}>
              <InShellContext value>
                <TabSlot style={styles.slot} />
              </InShellContext>
              <Notices />
              <TabNote />
            </View>
            <StatusLine />
            {isRailFullHeight && <View style={clearOfRight}>{miniPlayer}</View>}
          </View>
        </View>
        <View style={clearOfRight}>
          {!isRailFullHeight && miniPlayer}
          {!wide && <Navigation />}
        </View>
      </View>
    </NavigationContent>
  )
}

function Notices() {
  const { right } = useSafeAreaInsets()
  if (!useInShell()) return null
  return (
    <>
      <View style={{ paddingRight: right }}>
        <StorageNotices />
      </View>
      <ToastOutlet bottom={space.md} />
    </>
  )
}

function TabNote() {
  const pathname = usePathname()
  const [shell, tab]: string[] = useSegments()
  useEffect(() => {
    if (shell === '(tabs)' && tab && pathname !== '/') host.noteTab(pathname, `/${shell}/${tab}`)
  }, [pathname, shell, tab])
  return null
}
