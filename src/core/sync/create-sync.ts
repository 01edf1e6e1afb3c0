import * as v from 'valibot'
import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import { createAccountSync, type AccountSync } from './account-sync'
import type { OutboxPart, Sync } from './contract'

export function createSync(base: Foundation, { accounts }: { accounts: Accounts }): Sync {
  const successes = base.store.table('synced', v.object({ atMs: v.number() }))
  const parts: OutboxPart[] = []
  const syncs = new Map<string, AccountSync>()
  const exists = (accountId: string) => accounts.rows.get(accountId) !== undefined

  /** An inactive account only sends; nobody is looking at its progress. */
  function wake(accountId: string) {
    if (!exists(accountId)) return
    const sync = syncOf(accountId)
    void (accountId === accounts.activeId.get() ? sync.refresh() : sync.push())
  }

  function wakeAll() {
    for (const { id } of accounts.rows.all()) wake(id)
  }

  function syncOf(accountId: string): AccountSync {
    const known = syncs.get(accountId)
    if (known) return known
    const connection = accounts.connection(accountId)
    const sync = createAccountSync(base, connection, parts, successes)
    syncs.set(accountId, sync)
    sync.recount()
    connection.status.listen((status) => status === 'online' && wake(accountId))
    connection.onLive('connected', () => wake(accountId))
    return sync
  }

  accounts.activeId.listen((accountId) => accountId !== null && wake(accountId))
  accounts.beforeRemoving(async (accountId) => syncs.get(accountId)?.stop())
  base.ports.device.inForeground.listen((inForeground) => inForeground && wakeAll())
  // Deferred, so that every part has been added.
  base.scheduler.after(0, wakeAll)

  return {
    state: (accountId) => syncOf(accountId).state,
    add: (part) => void parts.push(part),
    recount: (accountId) => syncs.get(accountId)?.recount(),
    push: async (accountId) => (exists(accountId) ? syncOf(accountId).push() : undefined),
    refresh: async (accountId) => (exists(accountId) ? syncOf(accountId).refresh() : undefined),
  }
}
