import { useEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { useTranslation } from '@/i18n'
import { host } from './host'
import { GutterContext, LayoutContext, useWindowLayout } from './layout/layout'
import { ConfirmProvider } from './overlays/confirm-provider'
import { ToastProvider } from './overlays/toast'
import { ReducedMotionContext, useSystemReducedMotion } from './theme/motion'
import { themes } from './theme/palette'
import { ThemeContext } from './theme/theme'

interface Props {
  scheme?: 'system' | 'light' | 'dark'
  children: ReactNode
}

export function UiProvider({ scheme = 'system', children }: Props) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light'
  const theme = themes[scheme === 'system' ? system : scheme]
  const layout = useWindowLayout()
  const reducedMotion = useSystemReducedMotion()
  const { language } = useTranslation().i18n

  useEffect(() => host.loadFonts(), [])
  useEffect(() => host.setLanguage(language), [language])
  useEffect(() => host.applyTheme(theme, scheme === 'system'), [theme, scheme])

  return (
    <ThemeContext value={theme}>
      <LayoutContext value={layout}>
        <GutterContext value={layout.gutter}>
          <ReducedMotionContext value={reducedMotion}>
            <ToastProvider>
              <ConfirmProvider>{children}</ConfirmProvider>
            </ToastProvider>
          </ReducedMotionContext>
        </GutterContext>
      </LayoutContext>
    </ThemeContext>
  )
}
