import { hasStatus } from '../api/errors'
import type { ItemDetail } from '../model/item'
import { playableOf } from '../model/playable'
import { keyOf, type ItemRef, type PlayableRef } from '../model/refs'
import type { Covers } from './covers'
import { audioFilesOf, refreshKept } from './manifest'
import type { Parts } from './parts'

const REFRESH_DELAY_MS = 5000
const REFRESH_EVERY_MS = 60 * 60_000

/** The details that are kept with downloads, and their upkeep. */
export function createKept(parts: Parts, covers: Covers) {
  const { ports, accounts, details, records, obstacles, scheduler, log } = parts
  const shows = new WeakMap<ItemDetail, { items: ItemDetail[]; show: ItemDetail }>()
  const refreshedAtMs = new Map<string, number>()
  let cancelRefresh = () => {}

  const completeOf = (ref: ItemRef) => records.ofItem(ref).filter(({ state }) => state === 'complete')

  /** The same object for as long as nothing in it changes. */
  function kept(ref: ItemRef): ItemDetail | null {
    const items = completeOf(ref).flatMap((row) => records.manifests.get(keyOf(row.ref))?.item ?? [])
    const newest = items[items.length - 1]
    if (!newest || items.length === 1) return newest ?? null
    const known = shows.get(newest)
    if (known?.items.length === items.length && known.items.every((item, index) => item === items[index]))
      return known.show
    const show = { ...newest, episodes: items.flatMap(({ episodes }) => episodes) }
    shows.set(newest, { items, show })
    return show
  }

  function take(accountId: string, fresh: ItemDetail) {
    const rows = completeOf({ accountId, itemId: fresh.id })
    if (rows.length === 0) return
    records.transaction(() => {
      for (const { ref } of rows) {
        const manifest = records.manifests.get(keyOf(ref))
        if (!manifest) continue
        const { item, onServer } = refreshKept(manifest.item, fresh, ref)
        const playable = playableOf(item, ref)
        records.manifests.set(keyOf(ref), { ...manifest, item })
        records.rows.update(keyOf(ref), { onServer })
        if (playable) records.describe(playable)
      }
    })
    if (!fresh.unplayable) return covers.keep({ accountId, itemId: fresh.id }, fresh.coverVersion)
  }

  async function refreshItem(ref: ItemRef) {
    try {
      await take(ref.accountId, await details.refresh(ref))
    } catch (error) {
      if (!hasStatus(error, 404)) return log.note('downloads', 'kept details were not refreshed', error)
      for (const row of completeOf(ref)) records.rows.update(keyOf(row.ref), { onServer: 'gone' })
    }
  }

  async function refresh(accountId: string) {
    const rows = records.rows
      .all()
      .filter((row) => row.ref.accountId === accountId && row.state === 'complete')
    refreshedAtMs.set(accountId, ports.clock.nowMs())
    for (const itemId of new Set(rows.map(({ ref }) => ref.itemId))) {
      await refreshItem({ accountId, itemId })
      const obstacle = obstacles.of(accountId)
      if (obstacle && obstacle !== 'wifi') return void refreshedAtMs.delete(accountId)
    }
  }

  // It waits a little, so that what the listener is looking at loads first.
  function refreshSoon() {
    cancelRefresh()
    cancelRefresh = scheduler.after(REFRESH_DELAY_MS, () => {
      const accountId = accounts.activeId.get()
      if (accountId === null || records.rows.all().length === 0 || obstacles.of(accountId)) return
      const ageMs = ports.clock.nowMs() - (refreshedAtMs.get(accountId) ?? -Infinity)
      if (ageMs >= REFRESH_EVERY_MS) void refresh(accountId)
    })
  }

  details.onRefreshed(({ accountId, item }) => void take(accountId, item))
  obstacles.onChange(refreshSoon)
  accounts.activeId.listen(refreshSoon)
  ports.device.inForeground.listen((inForeground) => inForeground && refreshSoon())
  refreshSoon()

  return {
    refresh,
    kept,
    local(ref: PlayableRef) {
      const row = records.rows.get(keyOf(ref))
      const manifest = records.manifests.get(keyOf(ref))
      const playable = row?.state === 'complete' && manifest ? playableOf(manifest.item, row.ref) : null
      if (!row || !playable) return null
      return { playable, sources: audioFilesOf(row, manifest).map(({ path }) => ports.files.source(path)) }
    },
  }
}
