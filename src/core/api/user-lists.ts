import type * as v from 'valibot'
import type { Connection } from './connection'
import { hasStatus } from './errors'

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
