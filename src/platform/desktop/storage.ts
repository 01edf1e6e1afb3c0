import type { Secrets, Storage } from '@/core/ports'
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
