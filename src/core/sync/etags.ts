import * as v from 'valibot'
import type { UserStore } from '../store/user-store'

/** Kept beside the rows that they vouch for, and never in the cache, which may be older or newer than those. */
export function openEtags(store: UserStore, listName: string) {
  const table = store.table(`${listName}-etags`, v.object({ etag: v.nullable(v.string()) }))
  return {
    get: (accountId: string) => table.get(`${accountId}/all`)?.etag ?? null,
    set: (accountId: string, etag: string | null) => table.set(`${accountId}/all`, { etag }),
  }
}
