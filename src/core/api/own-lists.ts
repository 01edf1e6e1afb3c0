import * as v from 'valibot'
import type { Connection } from './connection'
import { hasStatus } from './errors'

/** A list in which an odd entry is left out instead of spoiling the rest. */
export function listOf<Entry>(entrySchema: v.GenericSchema<unknown, Entry>) {
  return v.pipe(
    v.array(v.unknown()),
    v.transform((entries) =>
      entries.flatMap((entry) => {
        const parsed = v.safeParse(entrySchema, entry)
        return parsed.success ? [parsed.output] : []
      }),
    ),
  )
}

/** Servers before 2.36 give these lists only as part of the whole user. */
export function fetchOwnList<Reply>(
  connection: Connection,
  list: 'progress' | 'bookmarks',
  schema: v.GenericSchema<unknown, Reply>,
  etag: string | null,
) {
  const fetchFrom = (path: string) => connection.requestIfChanged({ path, schema }, etag)
  return fetchFrom(`/api/me/${list}`).catch((error: unknown) =>
    hasStatus(error, 404) ? fetchFrom('/api/me') : Promise.reject(error),
  )
}
