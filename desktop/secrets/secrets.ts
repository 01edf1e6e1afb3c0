import { createTurns } from '../../src/core/async/one-at-a-time'
import type { Keychain } from './keychain'

export type HostSecrets = ReturnType<typeof createSecrets>

/** One data folder's secrets. Without a keychain they are only ever in this process's memory. */
export function createSecrets(opening: Promise<Keychain | null>, folderId: string) {
  const known = new Map<string, string | null>()
  const enqueue = createTurns()
  const nameOf = (key: string) => `${folderId.slice(0, 12)}.${key}`

  return {
    hasKeychain: async () => (await opening) !== null,
    get: (key: string) =>
      enqueue(async () => {
        if (!known.has(key)) known.set(key, (await (await opening)?.get(nameOf(key))) ?? null)
        return known.get(key) ?? null
      }),
    set: (key: string, value: string | null) =>
      enqueue(async () => {
        const keychain = await opening
        // Kept first: a rotated token that the keychain refuses is still the only one that works.
        known.set(key, value)
        await (value === null ? keychain?.remove(nameOf(key)) : keychain?.set(nameOf(key), value))
      }),
    settle: () => enqueue(async () => {}),
  }
}
