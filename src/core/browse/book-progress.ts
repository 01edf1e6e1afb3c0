import type { ItemSummary } from '../model/item'
import { statusOf, type ListeningStatus, type Progress } from '../model/progress'
import { each, type Work } from '../async/interruptible-work'

/** One account's progress in books, by item id, which spares a pass over a library from building keys. */
export interface BookProgress {
  rows: ReadonlyMap<string, Progress>
  statusOf(item: ItemSummary): ListeningStatus
}

export function* bookProgressOf(accountId: string, all: Iterable<Progress>): Work<BookProgress> {
  const rows = new Map<string, Progress>()
  yield* each(all, (row) => {
    if (row.accountId === accountId && row.episodeId === null) rows.set(row.itemId, row)
  })
  return { rows, statusOf: ({ id }) => statusOf(rows.get(id)) }
}
