import { atom } from 'nanostores'
import type { ConnectionType, Device } from '@/core/ports'
import type { HostLink } from './host-link'

export function createDevice(link: HostLink): Device & { leaveForeground(): void } {
  const readConnection = (): ConnectionType => (navigator.onLine ? 'unmetered' : 'none')
  const connection = atom(readConnection())
  const inForeground = atom(!document.hidden)
  const noteVisibility = () => inForeground.set(!document.hidden)

  for (const event of ['online', 'offline']) addEventListener(event, () => connection.set(readConnection()))
  document.addEventListener('visibilitychange', noteVisibility)
  link.listen(({ type }) => type === 'restored' && noteVisibility())

  return {
    platform: 'desktop',
    appVersion: link.welcome.version,
    model: link.welcome.system,
    connection,
    inForeground,
    newId: () => crypto.randomUUID(),
    leaveForeground: () => inForeground.set(false),
  }
}
