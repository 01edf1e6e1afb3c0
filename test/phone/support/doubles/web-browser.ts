import { Platform } from 'react-native'
import { handset } from '../handset'

export async function openAuthSessionAsync(url: string, redirectUrl: string) {
  const returned = await handset.browse(url)
  if (returned?.startsWith(redirectUrl)) return { type: 'success', url: returned }
  return { type: Platform.OS === 'ios' ? 'cancel' : 'dismiss' }
}

export function dismissAuthSession() {
  if (Platform.OS === 'android') throw new Error('WebBrowser.dismissBrowser is not available on android')
}
