import type { ReactNode } from 'react'
import { Text as NativeText, type KeyDownEvent } from 'react-native'
import { useTranslation } from '@/i18n'
import { host } from '../host'
import { useToast } from '../overlays/toast'
import { makeStyles } from '../theme/theme'
import { safeLink } from './safe-link'

const useStyles = makeStyles(({ colors }) => ({
  link: { color: colors.accent, textDecorationLine: 'underline' },
  name: { color: colors.accent, fontWeight: '600' },
}))

/** A link inside a `Text`, whose size and face it takes. */
export function LinkText({
  onPress,
  label,
  look = 'link',
  children,
}: {
  onPress: () => void
  label?: string
  /** A `name` stands out by its weight, for credits, where lines would crowd. */
  look?: 'link' | 'name'
  children: ReactNode
}) {
  const keyboard = host.isDesktop && {
    onKeyDown: (event: KeyDownEvent) => event.nativeEvent.key === 'Enter' && onPress(),
  }
  return (
    <NativeText role="link" aria-label={label} onPress={onPress} style={useStyles()[look]} {...keyboard}>
      {children}
    </NativeText>
  )
}

/** Opens a web or mail address outside the app, and ignores any other kind. */
export function useOpenLink() {
  const { t } = useTranslation()
  const toast = useToast()
  return (address: string) => {
    const link = safeLink(address)
    if (link) host.openLink(link).catch(() => toast({ message: t('linkFailed') }))
  }
}
