import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import { createSignal } from '../model/signal'
import type { Obstacle } from './contract'

export type Obstacles = ReturnType<typeof createObstacles>

export function createObstacles({ ports: { device }, settings }: Foundation, accounts: Accounts) {
  const changed = createSignal<void>()
  const watched = new Set<string>()
  device.connection.listen(() => changed.emit())
  settings.values.listen((now, before) => now.wifiOnly !== before?.wifiOnly && changed.emit())

  return {
    /** Fires for the accounts that have been asked about. */
    onChange: changed.listen,
    of(accountId: string): Obstacle | null {
      if (!accounts.rows.get(accountId)) return 'signed-out'
      const { status } = accounts.connection(accountId)
      if (!watched.has(accountId)) status.listen(() => changed.emit())
      watched.add(accountId)
      const now = status.get()
      if (now === 'signed-out' || now === 'offline') return now
      if (settings.values.get().wifiOnly && device.connection.get() === 'cellular') return 'wifi'
      return now === 'online' ? null : now
    },
  }
}
