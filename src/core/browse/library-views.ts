import * as v from 'valibot'
import type { UserStore } from '../store/user-store'
import { filterSchema, orderSchema } from './titles/view'

const viewSchema = v.object({
  order: v.optional(orderSchema, {}),
  filter: v.optional(filterSchema, {}),
  layout: v.optional(v.picklist(['covers', 'list']), 'covers'),
  hiddenShelves: v.optional(v.array(v.string()), () => []),
})

/** How the listener has chosen to see one library. */
export type LibraryView = v.InferOutput<typeof viewSchema>
export type LibraryViews = ReturnType<typeof createLibraryViews>

const UNCHANGED = v.parse(viewSchema, {})

export function createLibraryViews(store: UserStore) {
  const rows = store.table('libraryViews', viewSchema)
  const get = (accountId: string, libraryId: string) => rows.get(`${accountId}/${libraryId}`) ?? UNCHANGED
  return {
    rows,
    get,
    change: (accountId: string, libraryId: string, change: Partial<LibraryView>) =>
      rows.set(`${accountId}/${libraryId}`, { ...get(accountId, libraryId), ...change }),
  }
}
