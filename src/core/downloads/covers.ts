import { keptCoverPath } from '../api/paths'
import { itemKeyOf, type ItemRef } from '../model/refs'
import { looksLikeMedia } from './content'
import type { Parts } from './parts'
import { createStopper } from './stopper'

export type Covers = ReturnType<typeof createCovers>

const pathIn = (folder: string) => `${folder}/cover.jpg`

export function createCovers({ ports: { files, device }, records, transfers, store, log }: Parts) {
  const fetching = new Map<string, Promise<void>>()
  const arriving = new Set<string>()

  async function replace(ref: ItemRef, next: { folder: string; version: number } | null) {
    const old = records.covers.get(itemKeyOf(ref))
    if (next) records.covers.set(itemKeyOf(ref), { accountId: ref.accountId, itemId: ref.itemId, ...next })
    else records.covers.remove(itemKeyOf(ref))
    if (!old) return
    await store.flush()
    await files.remove(old.folder)
  }

  async function fetchCover(ref: ItemRef, version: number) {
    const folder = device.newId()
    const path = pathIn(folder)
    const sourcePath = keptCoverPath(ref.itemId, version)
    arriving.add(folder)
    try {
      const transfer = { path, routeId: ref.accountId, sourcePath, allowCellular: true }
      await transfers.carry(transfer, createStopper())
      const found = await files.inspect(path)
      const isWanted = found && looksLikeMedia(found.head) && records.ofItem(ref).length > 0
      await (isWanted ? replace(ref, { folder, version }) : files.remove(folder))
    } finally {
      arriving.delete(folder)
    }
  }

  return {
    source(ref: ItemRef) {
      const cover = records.covers.get(itemKeyOf(ref))
      return cover ? files.source(pathIn(cover.folder)) : null
    },

    /** Never rejects: a download does without its cover until the next refresh. */
    keep(ref: ItemRef, version: number | null): Promise<void> {
      const key = itemKeyOf(ref)
      if ((records.covers.get(key)?.version ?? null) === version) return Promise.resolve()
      const work =
        fetching.get(key) ??
        (version === null ? replace(ref, null) : fetchCover(ref, version))
          .catch((error) => log.note('downloads', 'a cover was not kept', error))
          .finally(() => fetching.delete(key))
      fetching.set(key, work)
      return work
    },

    async release(ref: ItemRef) {
      if (records.ofItem(ref).length === 0) await replace(ref, null)
    },

    folders: () => [...arriving, ...records.covers.all().map(({ folder }) => folder)],

    /** Forgets the covers whose file or whose downloads are gone. */
    prune(isPresent: (folder: string) => boolean) {
      const downloaded = new Set(records.rows.all().map(({ ref }) => itemKeyOf(ref)))
      for (const cover of records.covers.all()) {
        const key = itemKeyOf(cover)
        if (!isPresent(cover.folder) || !downloaded.has(key)) records.covers.remove(key)
      }
    },
  }
}
