import { createContext, use } from 'react'
import type { AccessibilityActionEvent, GestureResponderEvent } from 'react-native'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import type { Point } from '@/ui'

export const CoverMenuContext = createContext<(ref: PlayableRef, at?: Point) => void>(() => {})

/** Props for a tile or row, which open the menu of its book, show or episode. A screen reader gets an action for it. */
export function useCoverMenu(ref: PlayableRef | null) {
  const open = use(CoverMenuContext)
  const { t } = useTranslation()
  return (
    ref && {
      onLongPress: (event?: GestureResponderEvent) =>
        open(ref, event?.nativeEvent && { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY }),
      accessibilityActions: [{ name: 'menu', label: t('more') }],
      onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
        if (nativeEvent.actionName === 'menu') open(ref)
      },
    }
  )
}
