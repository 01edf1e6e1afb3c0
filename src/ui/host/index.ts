import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { AccessibilityInfo, Appearance, Linking, Platform } from 'react-native'
import type { Host } from './contract'

const nothing = () => {}

export const host: Host = {
  isDesktop: false,
  hasKeyboard: false,
  hasPointer: false,
  hasVolumeButtons: true,
  backBehavior: 'firstRoute',
  // The font is built into the app. iOS knows it by its PostScript name, Android by its file name.
  serifFamily: Platform.OS === 'ios' ? 'Literata-SemiBold' : 'Literata_600SemiBold',
  textScale: 1,
  loadFonts: nothing,
  applyTheme({ colors, dark }, choice) {
    Appearance.setColorScheme(choice === 'system' ? 'auto' : dark ? 'dark' : 'light')
    void setBackgroundColorAsync(colors.ground)
  },
  setLanguage: nothing,
  setTitle: nothing,
  noteTab: nothing,
  keepFocus: () => nothing,
  openLink: (url) => Linking.openURL(url),
  giveHaptic() {
    // On Android an impact would use the vibrator, which needs a permission and ignores the touch setting.
    if (Platform.OS === 'ios') void impactAsync(ImpactFeedbackStyle.Light)
    else void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
  },
  announce(message) {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message)
  },
  onShortcut: () => nothing,
}
