import { bookmarkLossId, type LossOf, type LossDecision } from '../model/loss'
import { refOf } from '../model/refs'
import type { Losses } from '../sync/losses'
import { applyEdits, type BookmarkRow, type BookmarkTable } from './bookmark-row'
import type { Bookmark } from './contract'

const titleIn = (marks: Bookmark[], timeSec: number) => marks.find((mark) => mark.timeSec === timeSec)?.title
const hasEdit = (row: BookmarkRow, timeSec: number) => row.unsent.some((edit) => edit.timeSec === timeSec)

/** Bookmarks that the server no longer has, or has under another title. */
export function trackLostBookmarks({ rowOf, save }: BookmarkTable, losses: Losses) {
  function settle({ ref, timeSec, title, isRemoved }: LossOf<'bookmark'>, outcome: LossDecision) {
    const row = rowOf(ref)
    if (outcome === 'put-back') {
      const edit = { timeSec, title, titleBefore: isRemoved ? null : (titleIn(row.marks, timeSec) ?? null) }
      save({ ...row, marks: applyEdits(row.marks, [edit]), unsent: [...row.unsent, edit] })
    } else if (isRemoved) save({ ...row, marks: applyEdits(row.marks, [{ timeSec, title: null }]) })
  }

  losses.onSettled(({ loss, outcome }) => loss.kind === 'bookmark' && settle(loss, outcome))

  /** Gives the bookmarks that are missing, which stay on show until that is settled. */
  return function noteLosses(row: BookmarkRow, onServer: Bookmark[], knownAtMs: number | null): Bookmark[] {
    const sentMarks = row.marks.filter(({ timeSec }) => !hasEdit(row, timeSec))
    for (const { timeSec, title } of sentMarks) {
      const id = bookmarkLossId(row, timeSec)
      const serverTitle = titleIn(onServer, timeSec)
      const about = { id, accountId: row.accountId, ref: refOf(row), timeSec, title, knownAtMs }
      if (serverTitle !== title)
        losses.note({ kind: 'bookmark', ...about, isRemoved: serverTitle === undefined })
      else if (losses.rows.get(id)?.isRemoved) losses.drop(id)
    }
    return sentMarks.filter(({ timeSec }) => titleIn(onServer, timeSec) === undefined)
  }
}
