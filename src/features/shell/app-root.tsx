import { SplashScreen } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type ReactNode } from 'react'
import { CoreContext } from '@/hooks/core-context'
import type { Core } from '@/core/create-core'
import { LocaleProvider } from '@/i18n'
import { UiProvider } from '@/ui'
import { StartFailure } from './failure-screens'
import { Shortcuts } from './shortcuts'
import { RootStack } from './stacks'

void SplashScreen.preventAutoHideAsync()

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

  return (
    <LocaleProvider>
      <UiProvider>
        <StatusBar style="auto" />
        {start.state === 'failed' && <StartFailure error={start.error} />}
        {start.state === 'ready' && (
          <CoreContext value={start.core}>
            <RootStack />
            <Shortcuts />
            {children}
          </CoreContext>
        )}
      </UiProvider>
    </LocaleProvider>
  )
}
