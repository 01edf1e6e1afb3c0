import * as v from 'valibot'
import type { UserStore } from '../store/user-store'

const etagSchema = v.object({
  etag: v.nullable(v.string()),
  readAtMs: v.optional(v.nullable(v.number()), null),
})

/** Kept beside the rows that they vouch for, and never in the cache, which may be older or newer than those. */
export function openEtags(store: UserStore, listName: string) {
  const table = store.table(`${listName}-etags`, etagSchema)
  return {
    get: (accountId: string) => table.get(`${accountId}/all`)?.etag ?? null,
    /** Since when the rows have been as they are, on the server's clock. Null after an edit here. */
    unchangedSinceMs: (accountId: string) => table.get(`${accountId}/all`)?.readAtMs ?? null,
    set: (accountId: string, etag: string | null, readAtMs: number | null = null) =>
      table.set(`${accountId}/all`, { etag, readAtMs }),
  }
}
