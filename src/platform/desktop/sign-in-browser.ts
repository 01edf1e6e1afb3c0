import type { SignInBrowser } from '@/core/ports'
import type { HostLink } from './host-link'

export function createSignInBrowser(link: HostLink): SignInBrowser {
  return {
    redirectUri: link.welcome.signInRedirectUri,

    open: (url, signal) =>
      new Promise<string | null>((resolve, reject) => {
        if (signal.aborted) return resolve(null)
        const stop = link.listen((message) => message.type === 'signed-in' && finish(message.url))
        function finish(reply: string | null) {
          stop()
          resolve(reply)
        }
        signal.addEventListener('abort', () => finish(null))
        link.call('openSignIn', { url }).catch((error) => {
          stop()
          reject(error)
        })
      }),

    async sha256Base64(text) {
      const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))
      return btoa(String.fromCharCode(...new Uint8Array(digest)))
    },
  }
}
