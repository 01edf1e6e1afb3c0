import * as v from 'valibot'
import { keyOf, refFields, refOf, type PlayableRef } from '../model/refs'
import type { UserStore } from '../store/user-store'
import type { Bookmark } from './contract'

const editSchema = v.object({
  timeSec: v.number(),
  /** Null deletes. */
  title: v.nullable(v.string()),
  /** What the server had at that time, if anything. */
  titleBefore: v.optional(v.nullable(v.string()), null),
})

const rowSchema = v.object({
  ...refFields,
  /** The server's bookmarks with the unsent edits applied. */
  marks: v.array(v.object({ timeSec: v.number(), title: v.string() })),
  /** At most one per time. */
  unsent: v.array(editSchema),
})

export type BookmarkEdit = v.InferOutput<typeof editSchema>
export type BookmarkRow = v.InferOutput<typeof rowSchema>
export type BookmarkTable = ReturnType<typeof openBookmarkTable>

export function applyEdits(marks: Bookmark[], edits: Pick<BookmarkEdit, 'timeSec' | 'title'>[]): Bookmark[] {
  const titles = new Map([...marks, ...edits].map(({ timeSec, title }) => [timeSec, title]))
  return [...titles]
    .flatMap(([timeSec, title]) => (title === null ? [] : [{ timeSec, title }]))
    .sort((a, b) => a.timeSec - b.timeSec)
}

export function openBookmarkTable(store: UserStore) {
  const rows = store.table('bookmarks', rowSchema)
  return {
    rows,
    rowOf: (ref: PlayableRef): BookmarkRow =>
      rows.get(keyOf(ref)) ?? { ...refOf(ref), marks: [], unsent: [] },
    save(row: BookmarkRow) {
      if (row.marks.length + row.unsent.length > 0) rows.set(keyOf(row), row)
      else rows.remove(keyOf(row))
    },
  }
}
