import { createTurns } from '@/core/async/one-at-a-time'
import type { Cache } from '@/core/ports'
import type { HostLink } from './host-link'

const FIRST_READS = 4

/** In the data folder, so that it belongs to that folder whichever browser or port shows the app. */
export function createCache(link: HostLink): Cache {
  const addressOf = (key: string) => `${link.root}/cache?key=${encodeURIComponent(key)}`
  const { listKey, entries } = link.welcome.preloadedCache
  const preloaded = new Map(entries)
  const firstReads = new Set<string>()
  const inTurn = createTurns()

  function change(key: string, request: RequestInit): Promise<void> {
    return inTurn(async () => {
      const response = await fetch(addressOf(key), request)
      if (!response.ok) throw new Error(await response.text())
    })
  }

  /** The next start gets these with its welcome, and draws Home without another round trip. */
  function noteRead(key: string) {
    if (firstReads.size === FIRST_READS) return
    firstReads.add(key)
    if (preloaded.has(key)) return
    change(listKey, { method: 'PUT', body: JSON.stringify([...firstReads]) }).catch(() => {})
  }

  return {
    async read(key) {
      const earlierChanges = inTurn(async () => {})
      noteRead(key)
      const text = preloaded.get(key)
      if (text !== undefined) return text
      await earlierChanges
      const response = await fetch(addressOf(key), { cache: 'no-store' }).catch(() => null)
      return response?.status === 200 ? response.text() : null
    },
    write(key, text) {
      preloaded.delete(key)
      return change(key, { method: 'PUT', body: text })
    },
    remove(prefix) {
      preloaded.clear()
      return change(prefix, { method: 'DELETE' })
    },
  }
}
