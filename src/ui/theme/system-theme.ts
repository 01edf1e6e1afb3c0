import { useSyncExternalStore } from 'react'
import { Appearance } from 'react-native'

function subscribe(notify: () => void) {
  const subscription = Appearance.addChangeListener(notify)
  return () => subscription.remove()
}

/** Not `useColorScheme`, which in a browser subscribes anew at each render and can miss a change. */
export const useSystemTheme = () =>
  useSyncExternalStore(subscribe, () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'))
