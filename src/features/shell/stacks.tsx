import { DarkTheme, DefaultTheme, Stack, ThemeProvider, useSegments } from 'expo-router'
import { Fragment, useMemo, type ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import { TARGET, ToastOutlet, space, useReducedMotion, useTheme } from '@/ui'
import { ScreenCrash } from './failure-screens'
import { StorageNotices } from './storage-notices'

/** A covered screen keeps its state, and stops rendering until it is uncovered. */
const SCREENS_ABOVE_TO_REST = 1

export function RootStack() {
  const { dark, colors } = useTheme()
  const still = useReducedMotion()
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme
    return { ...base, colors: { ...base.colors, background: colors.ground } }
  }, [dark, colors])

  return (
    <ThemeProvider value={theme}>
      <Stack
        unstable_screenErrorBoundary={ScreenCrash}
        activityEnabled={SCREENS_ABOVE_TO_REST}
        screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }}
      >
        <Stack.Screen name="(tabs)" />
        {/* A card and not a native modal, which on iOS would cover toasts and block the root's sheets. */}
        <Stack.Screen
          name="player"
          options={{
            animation: still ? 'none' : 'slide_from_bottom',
            animationDuration: 200,
            // iOS would take a drag of the scrubber for this gesture. The player's top bar has its own.
            gestureEnabled: false,
          }}
        />
      </Stack>
      <NoticesOutsideShell />
      <ToastsOutsideShell />
    </ThemeProvider>
  )
}

function NoticesOutsideShell() {
  const { bottom } = useSafeAreaInsets()
  return useInShell() ? null : <StorageNotices bottomInset={bottom} />
}

/** The shell has an outlet of its own, above its bars. Other screens have their controls at the bottom. */
function ToastsOutsideShell() {
  const { top } = useSafeAreaInsets()
  return useInShell() ? null : <ToastOutlet top={top + TARGET + space.lg} />
}

export const useInShell = () => useSegments()[0] === '(tabs)'

/** What one person has typed, chosen or could undo on a screen is gone when another takes over. */
function PerAccount({ children }: { children: ReactNode }) {
  return <Fragment key={useValue(useCore().accounts.activeId)}>{children}</Fragment>
}

const perAccount = ({ children }: { children: ReactNode }) => <PerAccount>{children}</PerAccount>

export function TabStack() {
  const still = useReducedMotion()
  return (
    <Stack
      screenLayout={perAccount}
      activityEnabled={SCREENS_ABOVE_TO_REST}
      screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }}
    />
  )
}
