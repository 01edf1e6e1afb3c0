import type { ItemDetail } from '../../model/item'
import { playableOf } from '../../model/playable'
import { keyOf, type ItemRef, type PlayableRef } from '../../model/refs'
import type { DownloadContext } from '../context'

/** What complete downloads can tell without a server. */
export function createOfflineDetails({ ports, tables }: DownloadContext) {
  const shows = new WeakMap<ItemDetail, { items: ItemDetail[]; show: ItemDetail }>()

  return {
    /** The same object for as long as nothing in it changes. */
    savedDetails(ref: ItemRef): ItemDetail | null {
      const complete = tables.ofItem(ref).filter(({ state }) => state === 'complete')
      const items = complete.flatMap((row) => tables.manifests.get(keyOf(row.ref))?.item ?? [])
      const newest = items[items.length - 1]
      if (!newest || items.length === 1) return newest ?? null
      const known = shows.get(newest)
      if (known?.items.length === items.length && known.items.every((item, index) => item === items[index]))
        return known.show
      const show = { ...newest, episodes: items.flatMap(({ episodes }) => episodes) }
      shows.set(newest, { items, show })
      return show
    },

    local(ref: PlayableRef) {
      const row = tables.rows.get(keyOf(ref))
      const manifest = tables.manifests.get(keyOf(ref))
      const playable = row?.state === 'complete' && manifest ? playableOf(manifest.item, row.ref) : null
      if (!row || !playable) return null
      return { playable, sources: tables.audioFiles(row).map(({ path }) => ports.files.source(path)) }
    },
  }
}
