import { atom } from 'nanostores'
import * as v from 'valibot'
import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import { createAccountSync } from './account-sync'
import type { ListedChange, Sync, SyncPart, SyncState } from './contract'
import { openItemNames } from './item-names'
import { openLosses } from './losses'
import { openReceipts } from './session-receipts'

const NO_CHANGES = atom<readonly ListedChange[]>([])
const NEVER_SYNCED = atom<SyncState>({
  waiting: 0,
  refused: 0,
  lastSyncedAtMs: null,
  lastRun: { outcome: 'none' },
})

export function createSync(base: Foundation, { accounts }: { accounts: Accounts }): Sync {
  const successes = base.store.table('synced', v.object({ atMs: v.number() }))
  const itemNames = openItemNames(base.store)
  const parts: SyncPart[] = []

  const syncs = accounts.perAccount((scope) => {
    const { accountId, connection } = scope
    scope.own(
      connection.status.listen((status) => status === 'online' && wake(accountId)),
      connection.onLive('connected', () => wake(accountId)),
    )
    return createAccountSync(base, scope, { parts, successes, itemNames })
  })

  /** An inactive account only sends; nobody is looking at its progress. */
  function wake(accountId: string): void {
    const sync = syncs.get(accountId)
    sync?.allowRetries()
    void (accountId === accounts.activeId.get() ? sync?.refresh() : sync?.push())
  }

  function wakeAll() {
    for (const { id } of accounts.rows.all()) wake(id)
  }

  accounts.activeId.listen((accountId) => accountId !== null && wake(accountId))
  base.ports.device.inForeground.listen((inForeground) => inForeground && wakeAll())
  // Deferred, so that every part has been added.
  base.scheduler.after(0, wakeAll)

  return {
    itemNames,
    losses: openLosses(base.store),
    receipts: openReceipts(base.store),
    state: (accountId) => syncs.get(accountId)?.state ?? NEVER_SYNCED,
    changes: (accountId) => syncs.get(accountId)?.changes ?? NO_CHANGES,
    add: (part) => void parts.push(part),
    recount: (accountId) => syncs.get(accountId)?.recount(),
    push: async (accountId) => syncs.get(accountId)?.push(),
    refresh: async (accountId) => syncs.get(accountId)?.refresh(),
    discard: (accountId, changeId) => syncs.get(accountId)?.discard(changeId),
  }
}
