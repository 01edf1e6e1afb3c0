import type { Foundation } from '../foundation'
import { bookmarkLossId } from '../model/loss'
import type { PlayableRef } from '../model/refs'
import type { Sync } from '../sync/contract'
import { applyEdits, openBookmarkTable } from './bookmark-row'
import { createBookmarkSync } from './bookmark-sync'
import { MAX_BOOKMARK_TITLE_LENGTH, type Bookmarks } from './contract'

/** The server's bookmarks name no episode, so those of episodes travel only in the shared state. */
export function createBookmarks({ store }: Foundation, { sync }: { sync: Sync }): Bookmarks {
  const table = openBookmarkTable(store)
  sync.add(createBookmarkSync(store, table, sync.losses))

  const titleAt = (ref: PlayableRef, timeSec: number) =>
    table.rowOf(ref).marks.find((mark) => mark.timeSec === timeSec)?.title ?? null

  function edit(ref: PlayableRef, timeSec: number, typedTitle: string | null) {
    const title = typedTitle?.trim().slice(0, MAX_BOOKMARK_TITLE_LENGTH) ?? null
    if (title === '') return
    const row = table.rowOf(ref)
    const earlier = row.unsent.find((other) => other.timeSec === timeSec)
    const change = { timeSec, title, titleBefore: earlier ? earlier.titleBefore : titleAt(ref, timeSec) }
    const unsent = ref.episodeId ? [] : [...row.unsent.filter((other) => other !== earlier), change]
    table.save({ ...row, marks: applyEdits(row.marks, [change]), unsent })
    sync.losses.drop(bookmarkLossId(ref, timeSec))
    void sync.push(ref.accountId)
  }

  return {
    rows: table.rows,
    add(ref, positionSec, title) {
      const timeSec = Math.floor(positionSec)
      if (titleAt(ref, timeSec) === null) edit(ref, timeSec, title)
    },
    rename(ref, timeSec, title) {
      if (titleAt(ref, timeSec) !== null) edit(ref, timeSec, title)
    },
    remove: (ref, timeSec) => edit(ref, timeSec, null),
    carryOver(from, to) {
      for (const { timeSec, title } of table.rowOf(from).marks) {
        if (titleAt(to, timeSec) === null) edit(to, timeSec, title)
        sync.losses.drop(bookmarkLossId(from, timeSec))
      }
      table.save({ ...table.rowOf(from), marks: [], unsent: [] })
      sync.recount(from.accountId)
    },
  }
}
