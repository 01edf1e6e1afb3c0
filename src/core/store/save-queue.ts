import { atom, type ReadableAtom } from 'nanostores'
import type { Log } from '../log/log'
import type { Storage } from '../ports'
import type { Scheduler } from '../time/scheduler'

interface SaveQueue {
  /** Why the last save failed, until one succeeds. */
  failure: ReadableAtom<string | null>
  add(key: string, json: string | null): void
  /** Resolves, with whether it worked, once everything added so far has been tried. */
  flush(): Promise<boolean>
}

const RETRY_MS = 2_000

/** Writes changed rows in order, one batch at a time. A failed batch joins the next, so none is skipped. */
export function createSaveQueue(storage: Storage, scheduler: Scheduler, log: Log): SaveQueue {
  const failure = atom<string | null>(null)
  let unsaved = new Map<string, string | null>()
  let latest = Promise.resolve(true)
  let nextIsQueued = false
  let cancelRetry = () => {}

  async function writeBatch(): Promise<boolean> {
    nextIsQueued = false
    cancelRetry()
    const batch = unsaved
    unsaved = new Map()
    try {
      await storage.write([...batch])
      failure.set(null)
      return true
    } catch (error) {
      unsaved = new Map([...batch, ...unsaved])
      if (failure.get() === null) log.note('store', 'save failed', error)
      failure.set(error instanceof Error ? error.message : String(error))
      cancelRetry = scheduler.after(RETRY_MS, () => void flush())
      return false
    }
  }

  function flush() {
    if (unsaved.size > 0 && !nextIsQueued) {
      nextIsQueued = true
      latest = latest.then(writeBatch)
    }
    return latest
  }

  return {
    failure,
    flush,
    add(key, json) {
      unsaved.set(key, json)
      void flush()
    },
  }
}
