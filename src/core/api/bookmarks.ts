import * as v from 'valibot'
import type { Connection } from './connection'
import { hasStatus } from './errors'
import { listOf, readAs } from './fields'
import { fetchOwnList } from './user-lists'
import { pathUnder } from './paths'

const bookmarksSchema = v.pipe(
  v.object({
    bookmarks: listOf(v.object({ libraryItemId: v.string(), time: v.number(), title: v.string() })),
  }),
  v.transform(({ bookmarks }) =>
    bookmarks.map(({ libraryItemId, time, title }) => ({ itemId: libraryItemId, timeSec: time, title })),
  ),
)

export const fetchBookmarks = (connection: Connection, etag: string | null) =>
  fetchOwnList(connection, 'bookmarks', bookmarksSchema, etag)

export const bookmarksInUserEvent = (payload: unknown) => readAs(bookmarksSchema, payload)

/** Safe to repeat: posting a time again renames it, and a null title deletes. */
export async function sendBookmark(
  connection: Connection,
  itemId: string,
  timeSec: number,
  title: string | null,
) {
  const path = pathUnder('/api/me/item', itemId, 'bookmark')
  if (title !== null) return connection.request({ method: 'POST', path, body: { time: timeSec, title } })
  await connection.request({ method: 'DELETE', path: pathUnder(path, timeSec) }).catch((error: unknown) => {
    if (!hasStatus(error, 404)) throw error
  })
}
