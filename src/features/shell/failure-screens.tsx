import { SplashScreen, router, type ErrorBoundaryProps } from 'expo-router'
import { useEffect, type ComponentProps } from 'react'
import { ScrollView } from 'react-native'
import { StoreTooNewError } from '@/core/store/user-store'
import { LocaleProvider, useTranslation } from '@/i18n'
import { EmptyState, ErrorState, Screen, Text, UiProvider, useTheme } from '@/ui'

function Failure({ error, ...state }: ComponentProps<typeof ErrorState> & { error: unknown }) {
  return (
    <ScrollView style={{ backgroundColor: useTheme().colors.ground }} contentContainerStyle={{ flexGrow: 1 }}>
      <ErrorState {...state}>
        <Text variant="caption" tone="soft" center selectable>
          {error instanceof Error ? error.message : String(error)}
        </Text>
      </ErrorState>
    </ScrollView>
  )
}

export function StartFailure({ error }: { error: unknown }) {
  const { t } = useTranslation('shell')
  const kind = error instanceof StoreTooNewError ? 'tooNew' : 'unopened'
  return <Failure icon="storage" title={t(`${kind}.title`)} message={t(`${kind}.detail`)} error={error} />
}

/** Replaces the root layout, so it brings its own providers. */
export function CrashScreen(props: ErrorBoundaryProps) {
  useEffect(() => void SplashScreen.hideAsync(), [])
  return (
    <LocaleProvider>
      <UiProvider>
        <Crash {...props} />
      </UiProvider>
    </LocaleProvider>
  )
}

function Crash({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation('shell')
  return (
    <Failure
      title={t('crash.title')}
      message={t('crash.detail')}
      error={error}
      onRetry={() => void retry()}
    />
  )
}

/** Replaces one screen only, so the tabs and the way back still work. */
export function ScreenCrash(props: ErrorBoundaryProps) {
  const { t } = useTranslation('shell')
  return (
    <Screen title={t('crash.title')} hideTitle back scroll={false}>
      <Crash {...props} />
    </Screen>
  )
}

export function NotFoundScreen() {
  const { t } = useTranslation('shell')
  return (
    <Screen title={t('notFound.title')} hideTitle>
      <EmptyState
        icon="search"
        title={t('notFound.title')}
        action={{ title: t('notFound.home'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  )
}
