/** What outlives a process: rows, cache and secrets. */
export function createDisk() {
  return {
    rows: new Map<string, string>(),
    cache: new Map<string, string>(),
    secrets: new Map<string, string>(),
    full: false,
    /** Called before each write of rows, so that a test can kill the process between any two. */
    beforeWrite: (_changes: [string, string | null][]) => {},
  }
}

/** The storage ports of one process. Once it is dead, its writes go nowhere and never finish. */
export function createFakeStorage(disk: ReturnType<typeof createDisk>, isAlive = () => true) {
  const change = async (apply: () => unknown) => {
    if (!isAlive()) await new Promise(() => {})
    apply()
  }
  const needSpace = () => {
    if (disk.full) throw new Error('ENOSPC: no space left on device')
  }
  return {
    storage: {
      load: async () => ({ entries: [...disk.rows], setAside: null }),
      async write(changes: [string, string | null][]) {
        if (isAlive()) disk.beforeWrite(changes)
        await change(() => {
          needSpace()
          for (const [key, json] of changes) {
            if (json === null) disk.rows.delete(key)
            else disk.rows.set(key, json)
          }
        })
      },
    },
    cache: {
      read: async (key: string) => disk.cache.get(key) ?? null,
      write: (key: string, text: string) => change(() => (needSpace(), disk.cache.set(key, text))),
      remove: (prefix: string) =>
        change(() =>
          [...disk.cache.keys()].forEach((key) => key.startsWith(prefix) && disk.cache.delete(key)),
        ),
    },
    secrets: {
      survivesRestart: true,
      get: async (key: string) => disk.secrets.get(key) ?? null,
      set: (key: string, value: string) => change(() => disk.secrets.set(key, value)),
      remove: (key: string) => change(() => disk.secrets.delete(key)),
    },
  }
}
