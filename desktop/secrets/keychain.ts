import { COMMAND } from '../product'

export interface Keychain {
  get(name: string): Promise<string | null>
  set(name: string, value: string): Promise<void>
  remove(name: string): Promise<void>
}

/** The system's keychain, or null where none takes a secret. */
export async function openSystemKeychain(): Promise<Keychain | null> {
  try {
    const { AsyncEntry } = await import('@napi-rs/keyring')
    // Left to choose, the library falls back to kernel memory, which a reboot clears.
    const entry = (name: string) => new AsyncEntry(COMMAND, name, { linux: { store: 'secret-service' } })
    // Bytes, because Windows holds 2,560 of them and would spend two on each character of a password.
    const keychain: Keychain = {
      async get(name) {
        const bytes = await entry(name).getSecret()
        return bytes ? Buffer.from(bytes).toString() : null
      },
      set: (name, value) => entry(name).setSecret(Buffer.from(value)),
      remove: async (name) => void (await entry(name).deleteCredential()),
    }
    const probe = `probe-${process.pid}`
    await keychain.set(probe, 'probe')
    await keychain.remove(probe)
    return keychain
  } catch {
    return null
  }
}
