import { router, useFocusEffect } from 'expo-router'
import { useCallback, useRef } from 'react'
import type { ViewInstance } from 'react-native'
import { useTranslation } from '@/i18n'
import { host } from '../host'

/** Goes back, or to Home on a screen that was opened by its address. */
export function goBack() {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export function useWindowTitle(title: string) {
  const appName = useTranslation().t('appName')
  useFocusEffect(
    useCallback(
      () => host.setTitle(title && title !== appName ? `${title} – ${appName}` : appName),
      [title, appName],
    ),
  )
}

/** Give the result to a screen's outer view, which then takes the keyboard's focus as it comes into view. */
export function useScreenFocus() {
  const area = useRef<ViewInstance>(null)
  useFocusEffect(useCallback(() => host.keepFocus(area.current), []))
  return area
}
