import * as SecureStore from 'expo-secure-store'
import type { Secrets } from '@/core/ports'

// Tokens are renewed while the phone is locked, and must not travel to another phone in a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secrets: Secrets = {
  survivesRestart: true,
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
}
