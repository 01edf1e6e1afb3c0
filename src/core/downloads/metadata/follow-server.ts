import { readAs } from '../../api/fields'
import { libraryEvent } from '../../api/library-requests'
import type { ItemDetail } from '../../model/item'
import { playableOf } from '../../model/playable'
import { keyOf, type ItemRef } from '../../model/refs'
import type { DownloadContext } from '../context'
import type { Covers } from './covers'
import { mergeDetails } from '../rows/manifest'

const REFRESH_DELAY_MS = 5000
const REFRESH_EVERY_MS = 60 * 60_000

/** Keeps the saved details, covers and `onServer` in step with the server. Returns how to refresh an account's. */
export function followServer(context: DownloadContext, covers: Covers) {
  const { ports, accounts, details, tables, waitReasons, scheduler, log } = context
  let cancelRefresh = () => {}

  const perAccount = accounts.perAccount(({ accountId, connection, own }) => {
    own(
      connection.onLive('item_removed', (payload) => {
        const itemId = readAs(libraryEvent, payload)?.id
        if (itemId) markGone({ accountId, itemId })
      }),
    )
    return { refreshedAtMs: -Infinity }
  })

  function markGone(ref: ItemRef) {
    for (const row of tables.ofItem(ref)) tables.rows.update(keyOf(row.ref), { onServer: 'gone' })
  }

  function take(accountId: string, fresh: ItemDetail) {
    const rows = tables.ofItem({ accountId, itemId: fresh.id })
    tables.transaction(() => {
      for (const { ref, state } of rows) {
        const manifest = tables.manifests.get(keyOf(ref))
        if (!manifest) continue
        const { item, onServer } = mergeDetails(manifest.item, fresh, ref)
        tables.rows.update(keyOf(ref), { onServer })
        const playable = state === 'complete' && playableOf(item, ref)
        if (!playable) continue
        tables.manifests.update(keyOf(ref), { item })
        tables.label(playable)
      }
    })
    const wantsCover = !fresh.unplayable && rows.some(({ state }) => state === 'complete')
    return wantsCover && covers.update({ accountId, itemId: fresh.id }, fresh.coverVersion)
  }

  async function refresh(accountId: string) {
    const account = perAccount.get(accountId)
    if (!account) return
    const rows = tables.rows
      .all()
      .filter((row) => row.ref.accountId === accountId && row.state === 'complete')
    account.refreshedAtMs = ports.clock.nowMs()
    for (const itemId of new Set(rows.map(({ ref }) => ref.itemId))) {
      try {
        await take(accountId, await details.refresh({ accountId, itemId }))
      } catch (error) {
        log.note('downloads', 'saved details were not refreshed', error)
      }
      if (!waitReasons.isOnline(accountId)) return void (account.refreshedAtMs = -Infinity)
    }
  }

  // It waits a little, so that what the listener is looking at loads first.
  function refreshSoon() {
    const accountId = accounts.activeId.get()
    const account = accountId === null ? undefined : perAccount.get(accountId)
    cancelRefresh()
    if (accountId === null || !account) return
    cancelRefresh = scheduler.after(REFRESH_DELAY_MS, () => {
      if (tables.rows.all().length === 0 || waitReasons.of(accountId)) return
      if (ports.clock.nowMs() - account.refreshedAtMs >= REFRESH_EVERY_MS) void refresh(accountId)
    })
  }

  details.onRefreshed(({ accountId, item }) => void take(accountId, item))
  details.onGone(markGone)
  waitReasons.onChanged(refreshSoon)
  accounts.activeId.listen(refreshSoon)
  ports.device.inForeground.listen((inForeground) => inForeground && refreshSoon())
  refreshSoon()

  return refresh
}
