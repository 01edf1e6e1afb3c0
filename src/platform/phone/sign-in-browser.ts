import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto'
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser'
import { Platform } from 'react-native'
import type { SignInBrowser } from '@/core/ports'

const redirectUri = 'audiobookclient://oauth'

export const signInBrowser: SignInBrowser = {
  redirectUri,
  open: (url, signal) =>
    new Promise((resolve, reject) => {
      if (signal.aborted) return resolve(null)
      const giveUp = () => {
        // An app cannot close Android's browser tab, and the library throws when asked to.
        if (Platform.OS === 'ios') dismissAuthSession()
        resolve(null)
      }
      signal.addEventListener('abort', giveUp)
      openAuthSessionAsync(url, redirectUri)
        .finally(() => signal.removeEventListener('abort', giveUp))
        .then((result) => resolve(result.type === 'success' ? result.url : null), reject)
    }),
  sha256Base64: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
}
