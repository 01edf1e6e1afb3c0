import { computed } from 'nanostores'
import type { Accounts } from '../../accounts/contract'
import type { Foundation } from '../../foundation'
import { createEmitter } from '../../async/emitter'
import { rowsAtom } from '../../store/rows-atom'
import type { Rows } from '../../store/table'
import type { Download, WaitReason } from '../contract'

export type WaitReasons = ReturnType<typeof createWaitReasons>

export function createWaitReasons(
  { ports: { device }, settings }: Foundation,
  accounts: Accounts,
  rows: Rows<Download>,
) {
  const changed = createEmitter<void>()
  const queued = computed(rowsAtom(rows), (all) => all.filter(({ state }) => state === 'queued'))
  const statuses = accounts.perAccount(({ accountId, connection, own }) => {
    own(connection.status.listen(() => changed.emit()))
    connection.probeOftenWhile(computed(queued, (all) => all.some(({ ref }) => ref.accountId === accountId)))
    return connection.status
  })
  device.connection.listen(() => changed.emit())
  settings.values.listen((now, before) => now.wifiOnly !== before?.wifiOnly && changed.emit())

  function of(accountId: string): WaitReason | null {
    const status = statuses.get(accountId)?.get() ?? 'signed-out'
    if (status === 'signed-out' || status === 'offline') return status
    if (settings.values.get().wifiOnly && device.connection.get() === 'cellular') return 'wifi'
    return status === 'online' ? null : status
  }

  return {
    /** Fires for the accounts that have been asked about. */
    onChanged: changed.listen,
    of,
    isOnline: (accountId: string) => statuses.get(accountId)?.get() === 'online',
  }
}
