import { fetchBookmarks, sendBookmark } from '../api/bookmarks'
import type { Connection } from '../api/connection'
import { keyOf, refOf } from '../model/refs'
import type { UserStore } from '../store/user-store'
import type { SyncPart, UnsentChange } from '../sync/contract'
import { openEtags } from '../sync/etags'
import type { Losses } from '../sync/losses'
import { applyEdits, type BookmarkEdit, type BookmarkRow, type BookmarkTable } from './bookmark-row'
import type { Bookmark } from './contract'
import { trackLostBookmarks } from './lost-bookmarks'

export function createBookmarkSync(store: UserStore, table: BookmarkTable, losses: Losses): SyncPart {
  const { rows, rowOf, save } = table
  const noteLosses = trackLostBookmarks(table, losses)
  const etags = openEtags(store, 'bookmarks')
  const bookRows = (accountId: string) =>
    rows.all().filter((row) => row.accountId === accountId && row.episodeId === null)

  async function pull(connection: Connection) {
    const { accountId } = connection
    const changed = await fetchBookmarks(connection, etags.get(accountId))
    if (!changed) return
    const byItem = new Map<string, Bookmark[]>(bookRows(accountId).map((row) => [row.itemId, []]))
    for (const { itemId, ...mark } of changed.reply) byItem.set(itemId, [...(byItem.get(itemId) ?? []), mark])
    store.transaction(() => {
      for (const [itemId, marks] of byItem) {
        const row = rowOf({ accountId, itemId, episodeId: null })
        const missing = noteLosses(row, marks, etags.unchangedSinceMs(accountId))
        save({ ...row, marks: applyEdits([...marks, ...missing], row.unsent) })
      }
      etags.set(accountId, changed.etag, connection.serverNowMs())
    })
  }

  /** The tag goes too: the server's list may yet be the very one that it stands for, while the row has moved on. */
  function saveOutOfStep(row: BookmarkRow) {
    store.transaction(() => {
      save(row)
      etags.set(row.accountId, null)
    })
  }

  function changeOf(row: BookmarkRow, { timeSec, title, titleBefore }: BookmarkEdit): UnsentChange {
    const isThis = (edit: BookmarkEdit) => edit.timeSec === timeSec && edit.title === title
    const rowWithout = () => ({ ...rowOf(row), unsent: rowOf(row).unsent.filter((edit) => !isThis(edit)) })
    const edit = title === null ? 'deleted' : titleBefore === null ? 'added' : 'renamed'
    return {
      id: `bookmark/${keyOf(row)}/${timeSec}`,
      version: title ?? '',
      subject: { kind: 'bookmark', ref: refOf(row), edit, title: title ?? titleBefore ?? '' },
      async send(connection) {
        if (!rowOf(row).unsent.some(isThis)) return
        await sendBookmark(connection, row.itemId, timeSec, title)
        saveOutOfStep(rowWithout())
      },
      discard: () =>
        saveOutOfStep({
          ...rowWithout(),
          marks: applyEdits(rowOf(row).marks, [{ timeSec, title: titleBefore }]),
        }),
    }
  }

  return {
    pull,
    unsent: (accountId) =>
      bookRows(accountId).flatMap((row) => row.unsent.map((edit) => changeOf(row, edit))),
    changedElsewhere: ['user_updated'],
  }
}
