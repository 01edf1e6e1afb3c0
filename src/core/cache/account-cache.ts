import type { Connection } from '../api/connection'
import type { Foundation } from '../foundation'
import { parseInSlices, stringifyInSlices } from '../async/json-in-slices'
import { createUrgentSlicer } from '../time/slicer'

/** Raise it when a saved shape changes: older copies then read as absent and are fetched again. */
const FORMAT = '1:'

/** One account's disposable copies. Nothing here rejects, since all of it can be fetched again. */
export interface AccountCache {
  /** Trusts what this format of the app wrote: checking each item again would double the time to load. */
  read<Value>(name: string): Promise<Value | null>
  /** Resolves with the length of the saved text, or null when it could not be saved. */
  write(name: string, value: object): Promise<number | null>
  removeFolder(name: string): Promise<void>
}

export function openAccountCache(
  { ports, log, scheduler }: Foundation,
  { accountId, signal }: Pick<Connection, 'accountId' | 'signal'>,
): AccountCache {
  const inSlices = createUrgentSlicer({ ports, scheduler })

  async function attempt<Result>(action: string, run: () => Promise<Result>): Promise<Result | null> {
    try {
      return await run()
    } catch (error) {
      log.note('library', `could not ${action} a saved copy`, error)
      return null
    }
  }

  return {
    read: <Value>(name: string) =>
      attempt('read', async () => {
        const text = await ports.cache.read(`${accountId}/${name}`)
        return text?.startsWith(FORMAT)
          ? ((await inSlices(parseInSlices(text.slice(FORMAT.length)))) as Value)
          : null
      }),
    write: (name, value) =>
      attempt('write', async () => {
        const text = FORMAT + (await inSlices(stringifyInSlices(value)))
        if (signal.aborted) return null
        await ports.cache.write(`${accountId}/${name}`, text)
        return text.length
      }),
    removeFolder: async (name) =>
      void (await attempt('remove', () => ports.cache.remove(`${accountId}/${name}/`))),
  }
}
