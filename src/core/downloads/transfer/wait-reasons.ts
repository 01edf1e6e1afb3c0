import type { Accounts } from '../../accounts/contract'
import type { Foundation } from '../../foundation'
import { createEmitter } from '../../async/emitter'
import type { WaitReason } from '../contract'

export type WaitReasons = ReturnType<typeof createWaitReasons>

export function createWaitReasons({ ports: { device }, settings }: Foundation, accounts: Accounts) {
  const changed = createEmitter<void>()
  const statuses = accounts.perAccount(({ connection: { status }, own }) => {
    own(status.listen(() => changed.emit()))
    return status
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
