import { useEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { useTranslation } from '@/i18n'
import { GestureRoot } from './gestures/drag'
import { host } from './host'
import { GutterContext, LayoutContext, useWindowLayout } from './layout/layout'
import { ConfirmProvider } from './overlays/confirm-provider'
import { ToastProvider } from './overlays/toast'
import { SheetQueue } from './overlays/sheet-queue'
import { DoubleTapGuard } from './taps/double-tap-guard'
import { ReducedMotionContext, useSystemReducedMotion } from './theme/motion'
import { themes } from './theme/palette'
import { ThemeContext } from './theme/theme'

export function UiProvider({ children }: { children: ReactNode }) {
  const theme = themes[useColorScheme() === 'dark' ? 'dark' : 'light']
  const layout = useWindowLayout()
  const reducedMotion = useSystemReducedMotion()
  const { language } = useTranslation().i18n

  useEffect(() => host.loadFonts(), [])
  useEffect(() => host.setLanguage(language), [language])
  useEffect(() => host.applyTheme(theme), [theme])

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
