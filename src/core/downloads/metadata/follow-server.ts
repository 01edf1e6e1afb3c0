import { hasStatus } from '../../api/errors'
import { readAs } from '../../api/fields'
import { libraryEvent } from '../../api/library-requests'
import { oneAtATime } from '../../async/one-at-a-time'
import { openAccountCache } from '../../cache/account-cache'
import type { ItemDetail } from '../../model/item'
import { playableOf } from '../../model/playable'
import { keyOf, type ItemRef } from '../../model/refs'
import type { DownloadContext } from '../context'
import type { Covers } from './covers'
import { openItemChecks, type ItemCheck, type ItemChecks, type ItemRows } from './item-checks'
import { mergeDetails } from '../rows/manifest'

const REFRESH_DELAY_MS = 5000
const TURNS_EVERY_MS = 60 * 60_000

/** Keeps the saved details, covers and `onServer` in step with the server. Returns how to ask for all of an account's. */
export function followServer(context: DownloadContext, covers: Covers) {
  const { ports, accounts, libraries, details, tables, waitReasons, scheduler, log } = context
  let cancelRefresh = () => {}

  const perAccount = accounts.perAccount(({ accountId, connection, own }) => {
    own(
      connection.onLive('item_removed', (payload) => {
        const itemId = readAs(libraryEvent, payload)?.id
        if (itemId) markGone({ accountId, itemId })
      }),
    )
    return {
      tookTurnsAtMs: -Infinity,
      checks: openItemChecks(context, openAccountCache(context, connection)),
    }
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

  function completeItemsOf(accountId: string) {
    const items = new Map<string, ItemRows>()
    for (const row of tables.rows.all()) {
      const { ref, state } = row
      if (ref.accountId === accountId && state === 'complete')
        items.set(ref.itemId, [row, ...(items.get(ref.itemId) ?? [])])
    }
    return items
  }

  /** Resolves with whether the server was there throughout. */
  async function ask(accountId: string, checks: ItemChecks, due: ItemCheck[]): Promise<boolean> {
    for (const check of due) {
      try {
        await take(accountId, await details.refresh(check.rows[0].ref))
        await checks.note(check, true)
      } catch (error) {
        log.note('downloads', 'saved details were not refreshed', error)
        await checks.note(check, hasStatus(error, 403, 404))
      }
      if (!waitReasons.isOnline(accountId)) break
    }
    if (due.length > 0) await checks.save()
    return waitReasons.isOnline(accountId)
  }

  async function fetchMissingCovers(items: Iterable<ItemRows>) {
    for (const [{ ref, onServer }] of items) {
      const item = tables.manifests.get(keyOf(ref))?.item
      const isMissing = item && !item.unplayable && onServer !== 'gone' && !covers.isSaved(ref)
      if (isMissing && waitReasons.isOnline(ref.accountId)) await covers.update(ref, item.coverVersion)
    }
  }

  const refreshDue = oneAtATime(async () => {
    const accountId = accounts.activeId.get()
    if (accountId === null || tables.rows.all().length === 0 || waitReasons.of(accountId)) return
    const account = perAccount.get(accountId)
    if (!account || !libraries.listStatus.get().known) return
    const items = completeItemsOf(accountId)
    const takesTurns = ports.clock.nowMs() - account.tookTurnsAtMs >= TURNS_EVERY_MS
    const due = await account.checks.pick(items, takesTurns)
    // The copies that it was compared with are the active account's.
    if (accounts.activeId.get() !== accountId) return
    if (!(await ask(accountId, account.checks, due)) || !takesTurns) return
    account.tookTurnsAtMs = ports.clock.nowMs()
    await fetchMissingCovers(items.values())
  })

  // It waits a little, so that what the listener is looking at loads first.
  function refreshSoon() {
    const accountId = accounts.activeId.get()
    // Starts following its live events.
    if (accountId !== null) perAccount.get(accountId)
    cancelRefresh()
    cancelRefresh = scheduler.after(REFRESH_DELAY_MS, () => void refreshDue())
  }

  details.onRefreshed(({ accountId, item }) => void take(accountId, item))
  details.onGone(markGone)
  waitReasons.onChanged(refreshSoon)
  accounts.activeId.listen(refreshSoon)
  libraries.catalogues.listen(refreshSoon)
  ports.device.inForeground.listen((inForeground) => inForeground && refreshSoon())
  refreshSoon()

  return async function refreshAll(accountId: string) {
    const checks = perAccount.get(accountId)?.checks
    if (checks) await ask(accountId, checks, [...completeItemsOf(accountId).values()].map(checks.checkOf))
  }
}
