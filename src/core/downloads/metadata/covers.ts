import { savedCoverPath } from '../../api/paths'
import { itemKeyOf, type ItemRef } from '../../model/refs'
import type { DownloadContext } from '../context'
import { looksLikeMedia } from '../disk/looks-like-media'

export type Covers = ReturnType<typeof createCovers>

export const COVER_FILE = 'cover.jpg'

const pathIn = (folder: string) => `${folder}/${COVER_FILE}`

export function createCovers({ ports: { files, device }, tables, transfers, log }: DownloadContext) {
  const fetching = new Map<string, Promise<void>>()
  const arriving = new Set<string>()

  async function replace(ref: ItemRef, next: { folder: string; version: number } | null) {
    const old = tables.covers.get(itemKeyOf(ref))
    if (next) tables.covers.set(itemKeyOf(ref), { accountId: ref.accountId, itemId: ref.itemId, ...next })
    else tables.covers.remove(itemKeyOf(ref))
    if (old) await files.remove(old.folder)
  }

  async function fetchCover(ref: ItemRef, version: number) {
    const folder = device.newId()
    const path = pathIn(folder)
    const sourcePath = savedCoverPath(ref.itemId, version)
    arriving.add(folder)
    try {
      const transfer = { path, routeId: ref.accountId, sourcePath, allowCellular: true }
      await transfers.run(transfer, new AbortController().signal)
      const found = await files.inspect(path)
      const isWanted = found && looksLikeMedia(found.head) && tables.ofItem(ref).length > 0
      await (isWanted ? replace(ref, { folder, version }) : files.remove(folder))
    } finally {
      arriving.delete(folder)
    }
  }

  return {
    source(ref: ItemRef) {
      const cover = tables.covers.get(itemKeyOf(ref))
      return cover ? files.source(pathIn(cover.folder)) : null
    },

    isSaved: (ref: ItemRef) => tables.covers.get(itemKeyOf(ref)) !== undefined,

    /** Never rejects: a download does without its cover until the next refresh. */
    update(ref: ItemRef, version: number | null): Promise<void> {
      const key = itemKeyOf(ref)
      if ((tables.covers.get(key)?.version ?? null) === version) return Promise.resolve()
      const work =
        fetching.get(key) ??
        (version === null ? replace(ref, null) : fetchCover(ref, version))
          .catch((error) => log.note('downloads', 'a cover was not saved', error))
          .finally(() => fetching.delete(key))
      fetching.set(key, work)
      return work
    },

    async release(ref: ItemRef) {
      if (tables.ofItem(ref).length === 0) await replace(ref, null)
    },

    folders: () => [...arriving, ...tables.covers.all().map(({ folder }) => folder)],

    /** Forgets the covers whose file or whose downloads are gone. */
    prune(isPresent: (folder: string) => boolean) {
      const downloaded = new Set(tables.rows.all().map(({ ref }) => itemKeyOf(ref)))
      for (const cover of tables.covers.all()) {
        const key = itemKeyOf(cover)
        if (!isPresent(cover.folder) || !downloaded.has(key)) tables.covers.remove(key)
      }
    },
  }
}
