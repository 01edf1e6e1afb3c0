import type { DownloadContext } from '../context'
import type { Download } from '../contract'
import type { Queue } from '../queue/queue'
import type { Covers } from '../metadata/covers'

export type RemoveDownloads = (rows: readonly Download[]) => Promise<void>

/**
 * Rows go at once, so that the player lets go. The files do not wait for that to be saved: on a full disk,
 * deleting them is what lets it be. Rejects when some stay, and those are found again like any rowless folder.
 */
export function createRemoveDownloads(
  context: DownloadContext,
  queue: Queue,
  covers: Covers,
): RemoveDownloads {
  const { ports, tables, activities, store, log } = context

  return async (rows) => {
    const stopping = Promise.all(rows.map(queue.stop))
    tables.transaction(() => {
      for (const row of rows) {
        tables.remove(row)
        activities.clear(row.ref)
      }
    })
    await stopping
    const errors: unknown[] = []
    for (const { ref, folder } of rows) {
      await ports.files.remove(folder).catch((error) => errors.push(error))
      await covers.release(ref).catch((error) => log.note('downloads', 'a cover was not removed', error))
    }
    await store.flush()
    if (errors.length === 0) return
    log.note('downloads', 'files were not removed', errors[0])
    throw errors[0]
  }
}
