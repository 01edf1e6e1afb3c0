import { createContext, use } from 'react'
import type { AccessibilityActionEvent } from 'react-native'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'

export const CoverMenuContext = createContext<(ref: PlayableRef) => void>(() => {})

/** Props for a tile or row, which open the menu of its book or episode. A screen reader gets an action for it. */
export function useCoverMenu(ref: PlayableRef | null) {
  const open = use(CoverMenuContext)
  const { t } = useTranslation()
  return (
    ref && {
      onLongPress: () => open(ref),
      accessibilityActions: [{ name: 'menu', label: t('more') }],
      onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
        if (nativeEvent.actionName === 'menu') open(ref)
      },
    }
  )
}
