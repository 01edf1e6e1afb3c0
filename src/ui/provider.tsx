import { useEffect, useLayoutEffect, type ReactNode } from 'react'
import { useTranslation } from '@/i18n'
import { GestureRoot } from './gestures/drag'
import { host } from './host'
import { GutterContext, LayoutContext, useWindowLayout } from './layout/layout'
import { SafeArea } from './layout/safe-area'
import { ConfirmProvider } from './overlays/confirm-provider'
import { ToastProvider } from './overlays/toast'
import { SheetQueue } from './overlays/sheet-queue'
import { DoubleTapGuard } from './taps/double-tap-guard'
import { ReducedMotionContext, useSystemReducedMotion } from './theme/motion'
import { themes, type ThemeChoice } from './theme/palette'
import { useSystemTheme } from './theme/system-theme'
import { ThemeContext } from './theme/theme'

interface Props {
  /** Left out while it is not known: the window then keeps the colour that it opened with. */
  themeChoice?: ThemeChoice
  children: ReactNode
}

export function UiProvider(props: Props) {
  return (
    <SafeArea>
      <Providers {...props} />
    </SafeArea>
  )
}

function Providers({ themeChoice, children }: Props) {
  const ofSystem = useSystemTheme()
  const theme = themes[!themeChoice || themeChoice === 'system' ? ofSystem : themeChoice]
  const layout = useWindowLayout()
  const reducedMotion = useSystemReducedMotion()
  const { language } = useTranslation().i18n

  useEffect(() => host.loadFonts(), [])
  useEffect(() => host.setLanguage(language), [language])
  useLayoutEffect(() => {
    if (themeChoice) host.applyTheme(theme, themeChoice)
  }, [theme, themeChoice])

  return (
    <ThemeContext value={theme}>
      <LayoutContext value={layout}>
        <GutterContext value={layout.gutter}>
          <ReducedMotionContext value={reducedMotion}>
            <ToastProvider>
              <ConfirmProvider>
                <SheetQueue>
                  <GestureRoot>
                    <DoubleTapGuard>{children}</DoubleTapGuard>
                  </GestureRoot>
                </SheetQueue>
              </ConfirmProvider>
            </ToastProvider>
          </ReducedMotionContext>
        </GutterContext>
      </LayoutContext>
    </ThemeContext>
  )
}
