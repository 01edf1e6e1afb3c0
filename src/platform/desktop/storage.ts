import type { Cache, Secrets, Storage } from '@/core/ports'
import type { HostLink } from './host-link'

export function createStorage(link: HostLink): Storage {
  return {
    load: async () => link.welcome.stored,
    write: (changes) => link.call('saveRows', { changes }),
  }
}

export function createSecrets(link: HostLink): Secrets {
  return {
    survivesRestart: link.welcome.hasKeychain,
    get: (key) => link.call('getSecret', { key }),
    set: (key, value) => link.call('setSecret', { key, value }),
    remove: (key) => link.call('setSecret', { key, value: null }),
  }
}

/** In the data folder, so that it belongs to that folder whichever browser or port shows the app. */
export function createCache(link: HostLink): Cache {
  const addressOf = (key: string) => `${link.root}/cache?key=${encodeURIComponent(key)}`
  let changes: Promise<unknown> = Promise.resolve()

  function change(key: string, request: RequestInit): Promise<void> {
    const done = changes.then(async () => {
      const response = await fetch(addressOf(key), request)
      if (!response.ok) throw new Error(await response.text())
    })
    changes = done.catch(() => {})
    return done
  }

  return {
    async read(key) {
      await changes
      const response = await fetch(addressOf(key), { cache: 'no-store' }).catch(() => null)
      return response?.status === 200 ? response.text() : null
    },
    write: (key, text) => change(key, { method: 'PUT', body: text }),
    remove: (prefix) => change(prefix, { method: 'DELETE' }),
  }
}
