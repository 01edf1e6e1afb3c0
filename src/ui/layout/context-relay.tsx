import { useLayoutEffect, useReducer, type ReactNode } from 'react'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { ReducedMotionContext, useReducedMotion } from '../theme/motion'
import { ThemeContext, useTheme } from '../theme/theme'
import { GutterContext, LayoutContext, useLayout } from './layout'

/**
 * React does not carry a context's change past the first reader in a hidden Activity,
 * so memoised rows would keep the old theme and margins. This provides them anew as the screen comes back.
 */
export function ContextRelay({ children }: { children: ReactNode }) {
  const [, readAgain] = useReducer((count: number) => count + 1, 0)
  useLayoutEffect(() => readAgain(), [])
  const layout = useLayout()
  return (
    <SafeAreaInsetsContext value={useSafeAreaInsets()}>
      <ThemeContext value={useTheme()}>
        <LayoutContext value={layout}>
          <GutterContext value={layout.gutter}>
            <ReducedMotionContext value={useReducedMotion()}>{children}</ReducedMotionContext>
          </GutterContext>
        </LayoutContext>
      </ThemeContext>
    </SafeAreaInsetsContext>
  )
}
