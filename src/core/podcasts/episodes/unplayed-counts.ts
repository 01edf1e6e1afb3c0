import type { ItemSummary } from '../../model/item'
import { showsAsFinished } from '../../model/progress'
import { itemKeyOf } from '../../model/refs'
import type { ProgressService } from '../../progress/contract'

/** A show's episodes less those played. Both are known without loading the show. */
export function createUnplayedCounts(progress: Pick<ProgressService, 'rows' | 'listVersion' | 'isOnlyHere'>) {
  let played = { listVersion: -1, byShow: new Map<string, number>() }

  function countPlayed() {
    const byShow = new Map<string, number>()
    for (const row of progress.rows.all()) {
      // The server deletes a record with its episode, which the show's count then leaves out too.
      if (row.episodeId === null || !showsAsFinished(row) || progress.isOnlyHere(row)) continue
      byShow.set(itemKeyOf(row), (byShow.get(itemKeyOf(row)) ?? 0) + 1)
    }
    return byShow
  }

  /** It changes with `progress.listVersion`. Zero for a book. */
  return function unplayedCount(accountId: string, { id, show }: Pick<ItemSummary, 'id' | 'show'>): number {
    if (!show) return 0
    const listVersion = progress.listVersion.get()
    if (played.listVersion !== listVersion) played = { listVersion, byShow: countPlayed() }
    return Math.max(show.episodeCount - (played.byShow.get(itemKeyOf({ accountId, itemId: id })) ?? 0), 0)
  }
}
