import * as v from 'valibot'
import type { Welcome } from '../protocol'
import type { DiskCache } from '../storage/disk-cache'

const LIST_KEY = 'first-reads'
const LARGEST_CHARS = 100_000
const listSchema = v.fallback(v.pipe(v.string(), v.parseJson(), v.array(v.string())), [])

export async function readPreloadedCache(cache: DiskCache): Promise<Welcome['preloadedCache']> {
  const read = async (key: string): Promise<[string, string | null]> => [
    key,
    (await cache.read(key))?.toString() ?? null,
  ]
  const [, list] = await read(LIST_KEY)
  const entries = await Promise.all(v.parse(listSchema, list).map(read))
  return { listKey: LIST_KEY, entries: entries.filter(([, text]) => (text?.length ?? 0) <= LARGEST_CHARS) }
}
