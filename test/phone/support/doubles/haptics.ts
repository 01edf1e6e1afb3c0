import { Platform } from 'react-native'
import { handset } from '../handset'

export const ImpactFeedbackStyle = { Light: 'light' }
export const AndroidHaptics = { Virtual_Key: 'virtual-key' }

export async function impactAsync(style: string) {
  if (Platform.OS === 'android') throw new Error('Requires VIBRATE permission')
  handset.haptics.push(style)
}

export async function performAndroidHapticsAsync(type: string) {
  if (Platform.OS === 'android') handset.haptics.push(type)
}
