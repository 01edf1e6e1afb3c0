import { Platform } from 'react-native'
import { handset, whileAlive } from '../handset'

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1
const WHEN_UNLOCKED = 5

async function guard(key: string, accessible: number | undefined) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore')
  if (Platform.OS === 'ios' && handset.locked && accessible === WHEN_UNLOCKED) {
    throw new Error('User interaction is not allowed.')
  }
}

export async function getItemAsync(key) {
  await whileAlive(guard(key, handset.keychain.get(key)?.accessible))
  return handset.keychain.get(key)?.value ?? null
}

export async function setItemAsync(key, value, { keychainAccessible = WHEN_UNLOCKED } = {}) {
  await whileAlive(guard(key, keychainAccessible))
  handset.keychain.set(key, { value, accessible: keychainAccessible })
}

export async function deleteItemAsync(key) {
  await whileAlive(guard(key, undefined))
  handset.keychain.delete(key)
}
