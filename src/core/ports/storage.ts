/** `repaired` means that a second copy held everything. */
export type StoreDamage = 'repaired' | 'partly-lost'

interface LoadedStore {
  entries: [key: string, json: string][]
  damage?: StoreDamage
  /** Where the damaged file was put, if there was one. */
  setAside: string | null
  /** Asks for a save at once: the adapter has a repair to finish, or doubts that it can write. */
  needsSave?: boolean
}

/** What the user owns, as keys and JSON texts. */
export interface Storage {
  load(): Promise<LoadedStore>
  /** All or nothing, and durable once it resolves. Null deletes a key. Rejects when the save fails. */
  write(changes: [key: string, json: string | null][]): Promise<void>
}

/** Disposable copies of the server's data. Anything in it may vanish. */
export interface Cache {
  read(key: string): Promise<string | null>
  write(key: string, text: string): Promise<void>
  /** Removes every key that starts with `prefix`. */
  remove(prefix: string): Promise<void>
}

/** Keys hold only letters, digits, dots, hyphens and underscores. */
export interface Secrets {
  /** False on a desktop without a keychain, where secrets last for one run. */
  survivesRestart: boolean
  get(key: string): Promise<string | null>
  set(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}
