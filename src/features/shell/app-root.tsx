import { SplashScreen } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { atom, type ReadableAtom } from 'nanostores'
import { useEffect, useState, type ReactNode } from 'react'
import { CoverMenuProvider } from '@/components/cover-menu'
import { CoreContext } from '@/hooks/core-context'
import { useSelected } from '@/hooks/use-value'
import type { Core } from '@/core/create-core'
import type { SettingValues } from '@/core/settings/settings'
import { LocaleProvider } from '@/i18n'
import { UiProvider, useTheme } from '@/ui'
import { StartFailure } from './failure-screens'
import { Shortcuts } from './shortcuts'
import { RootStack } from './stacks'
import { TinyWindow } from './tiny-window'

void SplashScreen.preventAutoHideAsync()

const NO_SETTINGS = atom(null)

type Start = { state: 'starting' } | { state: 'ready'; core: Core } | { state: 'failed'; error: unknown }

/** `children` are mounted over every screen. */
export function AppRoot({ starting, children }: { starting: Promise<Core>; children: ReactNode }) {
  // Not Suspense: React holds a fallback for 300 ms, and the core is ready sooner.
  const [start, setStart] = useState<Start>({ state: 'starting' })
  useEffect(() => {
    starting.then(
      (core) => setStart({ state: 'ready', core }),
      (error: unknown) => setStart({ state: 'failed', error }),
    )
  }, [starting])
  useEffect(() => {
    if (start.state !== 'starting') void SplashScreen.hideAsync()
  }, [start])
  const settings: ReadableAtom<SettingValues | null> =
    start.state === 'ready' ? start.core.settings.values : NO_SETTINGS
  const themeChoice = useSelected(settings, (values) => values?.theme)

  return (
    <LocaleProvider>
      <UiProvider themeChoice={themeChoice}>
        <ThemedStatusBar />
        {start.state === 'failed' && <StartFailure error={start.error} />}
        {start.state === 'ready' && (
          <CoreContext value={start.core}>
            <CoverMenuProvider>
              <RootStack />
            </CoverMenuProvider>
            <Shortcuts />
            <TinyWindow />
            {children}
          </CoreContext>
        )}
      </UiProvider>
    </LocaleProvider>
  )
}

function ThemedStatusBar() {
  return <StatusBar style={useTheme().dark ? 'light' : 'dark'} />
}
