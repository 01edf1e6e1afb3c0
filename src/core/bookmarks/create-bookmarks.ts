import * as v from 'valibot'
import type { Accounts } from '../accounts/contract'
import { fetchBookmarks, sendBookmark } from '../api/bookmarks'
import type { Connection } from '../api/connection'
import type { Foundation } from '../foundation'
import { keyOf, refOf, refFields, type PlayableRef } from '../model/refs'
import type { Sync } from '../sync/contract'
import { openEtags } from '../sync/etags'
import { sendEach } from '../sync/send-each'
import { MAX_BOOKMARK_TITLE_LENGTH, type Bookmark, type Bookmarks } from './contract'

const rowSchema = v.object({
  ...refFields,
  marks: v.array(v.object({ timeSec: v.number(), title: v.string() })),
  /** At most one per time. A null title deletes. */
  unsent: v.array(v.object({ timeSec: v.number(), title: v.nullable(v.string()) })),
  refused: v.boolean(),
})

type Row = v.InferOutput<typeof rowSchema>
type Edit = Row['unsent'][number]

function applyEdits(marks: Bookmark[], edits: Edit[]): Bookmark[] {
  const titles = new Map([...marks, ...edits].map(({ timeSec, title }) => [timeSec, title]))
  return [...titles]
    .flatMap(([timeSec, title]) => (title === null ? [] : [{ timeSec, title }]))
    .sort((a, b) => a.timeSec - b.timeSec)
}

/** The server's bookmarks name no episode, so those of episodes stay on this device. */
export function createBookmarks(
  { store }: Foundation,
  { accounts, sync }: { accounts: Accounts; sync: Sync },
): Bookmarks {
  const rows = store.table('bookmarks', rowSchema)
  const etags = openEtags(store, 'bookmarks')
  const bookRows = (accountId: string) =>
    rows.all().filter((row) => row.accountId === accountId && row.episodeId === null)
  const rowOf = (ref: PlayableRef): Row =>
    rows.get(keyOf(ref)) ?? { ...refOf(ref), marks: [], unsent: [], refused: false }
  const has = (ref: PlayableRef, timeSec: number) => rowOf(ref).marks.some((mark) => mark.timeSec === timeSec)

  function save(row: Row) {
    if (row.marks.length + row.unsent.length > 0) rows.set(keyOf(row), row)
    else rows.remove(keyOf(row))
  }

  function edit(ref: PlayableRef, timeSec: number, typedTitle: string | null) {
    const change = { timeSec, title: typedTitle?.trim().slice(0, MAX_BOOKMARK_TITLE_LENGTH) ?? null }
    if (change.title === '') return
    const row = rowOf(ref)
    const unsent = ref.episodeId ? [] : [...row.unsent.filter((other) => other.timeSec !== timeSec), change]
    save({ ...row, marks: applyEdits(row.marks, [change]), unsent, refused: false })
    void sync.push(ref.accountId)
  }

  async function pull(connection: Connection) {
    const { accountId } = connection
    const changed = await fetchBookmarks(connection, etags.get(accountId))
    if (!changed || !accounts.rows.get(accountId)) return
    const byItem = new Map<string, Bookmark[]>(bookRows(accountId).map((row) => [row.itemId, []]))
    for (const { itemId, ...mark } of changed.reply) byItem.set(itemId, [...(byItem.get(itemId) ?? []), mark])
    store.transaction(() => {
      for (const [itemId, marks] of byItem) {
        const row = rowOf({ accountId, itemId, episodeId: null })
        save({ ...row, marks: applyEdits(marks, row.unsent), refused: false })
      }
      etags.set(accountId, changed.etag)
    })
  }

  async function pushRow(connection: Connection, row: Row) {
    for (const sent of row.unsent) {
      await sendBookmark(connection, row.itemId, sent.timeSec, sent.title)
      const latest = rowOf(row)
      const unsent = latest.unsent.filter(
        (edit) => edit.timeSec !== sent.timeSec || edit.title !== sent.title,
      )
      store.transaction(() => {
        save({ ...latest, unsent })
        // Another device may undo this edit, which would bring back the very list that the tag stands for.
        etags.set(row.accountId, null)
      })
    }
  }

  sync.add({
    pull,
    push: (connection) =>
      sendEach(
        bookRows(connection.accountId).filter((row) => row.unsent.length > 0 && !row.refused),
        (row) => pushRow(connection, row),
        (row) => rows.update(keyOf(row), { refused: true }),
      ),
    count(accountId) {
      const counts = { waiting: 0, refused: 0 }
      for (const row of bookRows(accountId)) counts[row.refused ? 'refused' : 'waiting'] += row.unsent.length
      return counts
    },
    changedElsewhere: ['user_updated'],
  })

  return {
    rows,
    add(ref, positionSec, title) {
      const timeSec = Math.floor(positionSec)
      if (!has(ref, timeSec)) edit(ref, timeSec, title)
    },
    rename(ref, timeSec, title) {
      if (has(ref, timeSec)) edit(ref, timeSec, title)
    },
    remove: (ref, timeSec) => edit(ref, timeSec, null),
  }
}
