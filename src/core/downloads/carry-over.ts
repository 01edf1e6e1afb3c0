import type { ItemDetail } from '../model/item'
import { playableOf } from '../model/playable'
import { keyOf, refOf, type PlayableRef } from '../model/refs'
import type { DownloadContext } from './context'
import type { Download } from './contract'
import { writeDescription } from './disk/description-file'
import type { Enqueue } from './queue/enqueue'
import type { Covers } from './metadata/covers'
import { mergeDetails } from './rows/manifest'
import { hasBeenComplete } from './rows/tables'

interface Helpers {
  covers: Covers
  enqueue: Enqueue
  removeDownloads(rows: Download[]): Promise<void>
}

export function createCarryOver(context: DownloadContext, { covers, enqueue, removeDownloads }: Helpers) {
  const { tables, activities, log } = context
  const note = (error: unknown) => log.note('downloads', 'old files stayed after a carry-over', error)

  return (from: PlayableRef, given: PlayableRef, fresh: ItemDetail) => {
    const to = refOf(given)
    const row = tables.rows.get(keyOf(from))
    const manifest = tables.manifests.get(keyOf(from))
    if (!row || tables.rows.get(keyOf(to))) return
    if (!manifest || !hasBeenComplete(row)) {
      removeDownloads([row]).catch(note)
      return enqueue([to], row)
    }

    const episodes = manifest.item.episodes.map((episode) => ({ ...episode, id: to.episodeId ?? episode.id }))
    const { item, onServer } = mergeDetails({ ...manifest.item, id: to.itemId, episodes }, fresh, to)
    const moved = { ...row, ref: to, onServer }
    const playable = playableOf(item, to)
    tables.transaction(() => {
      tables.remove(row)
      activities.clear(from)
      tables.rows.set(keyOf(to), moved)
      tables.manifests.set(keyOf(to), { ...manifest, item })
      if (playable) tables.label(playable)
    })
    void writeDescription(context, moved)
    void covers.update(to, fresh.coverVersion)
    covers.release(from).catch(note)
  }
}
