import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react'
import { Animated, View } from 'react-native'
import { useTranslation } from '@/i18n'
import { Button } from '../controls/button'
import { IconButton } from '../controls/icon-button'
import { host } from '../host'
import { useLayout } from '../layout/layout'
import { Text } from '../text/text'
import { useEntrance } from '../theme/motion'
import { themes } from '../theme/palette'
import { ThemeContext, makeStyles, useTheme } from '../theme/theme'
import { RAISED, radius, space } from '../theme/tokens'

interface Toast {
  message: string
  action?: { title: string; onPress: () => void }
  /** Without a time limit; see `useHeldToast`. */
  held?: boolean
}

const SHOWN_MS = { plain: 4000, withAction: 10_000 }

const ShowContext = createContext<Dispatch<SetStateAction<Toast | null>>>(() => {})
const CurrentContext = createContext<Toast | null>(null)

/** Returns a function that shows a toast in place of the current one. */
export const useToast = () => useContext(ShowContext)

/** Shows a toast for as long as it is given, unless another takes its place. Memoise it. */
export function useHeldToast(toast: Toast | null) {
  const show = useContext(ShowContext)
  useEffect(() => {
    if (!toast) return
    const held = { ...toast, held: true }
    show(held)
    return () => show((current) => (current === held ? null : current))
  }, [show, toast])
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null)
  useEffect(() => {
    if (!toast) return
    host.announce(toast.message)
    if (toast.held) return
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain)
    return () => clearTimeout(timer)
  }, [toast])
  return (
    <ShowContext value={setToast}>
      <CurrentContext value={toast}>{children}</CurrentContext>
    </ShowContext>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  outlet: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    boxShadow: RAISED,
  },
  message: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingVertical: space.md },
}))

/** Where toasts appear: at this distance from an edge of its parent. */
export function ToastOutlet(edge: { top: number } | { bottom: number }) {
  const toast = useContext(CurrentContext)
  // True black is for dark rooms, where a white toast would dazzle.
  const inverse = themes[useTheme().name === 'dark' ? 'light' : 'dark']
  return (
    <View aria-live="polite" style={[useStyles().outlet, edge]}>
      <ThemeContext value={inverse}>{toast && <ToastView key={toast.message} {...toast} />}</ThemeContext>
    </View>
  )
}

function ToastView({ message, action }: Toast) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { cramped } = useLayout()
  const show = useToast()
  const translateY = useEntrance(16)
  return (
    <Animated.View style={[styles.toast, { transform: [{ translateY }] }]}>
      <Text variant="small" style={[styles.message, { flexBasis: cramped && action ? '100%' : 0 }]}>
        {message}
      </Text>
      {action && (
        <Button
          variant="quiet"
          title={action.title}
          onPress={() => {
            show(null)
            action.onPress()
          }}
        />
      )}
      <IconButton icon="close" size={18} tone="soft" label={t('dismiss')} onPress={() => show(null)} />
    </Animated.View>
  )
}
