import { atom } from 'nanostores'
import type { ConnectionType, Device } from '@/core/ports'
import type { HostLink } from './host-link'

/** A browser reports no move from one network to another, so the host is asked. */
const NETWORK_POLL_MS = 2_000

export function createDevice(link: HostLink): Device & { leaveForeground(): void } {
  const readConnection = (): ConnectionType => (navigator.onLine ? 'unmetered' : 'none')
  const connection = atom(readConnection())
  const inForeground = atom(!document.hidden)
  const noteVisibility = () => inForeground.set(!document.hidden)

  for (const event of ['online', 'offline']) addEventListener(event, () => connection.set(readConnection()))
  document.addEventListener('visibilitychange', noteVisibility)
  link.listen(({ type }) => type === 'restored' && noteVisibility())

  const networkId = atom(link.welcome.networkId)
  let isAsking = false
  async function askForNetworkId() {
    if (isAsking) return
    isAsking = true
    networkId.set(await link.call('networkId', null).catch(() => networkId.get()))
    isAsking = false
  }
  setInterval(askForNetworkId, NETWORK_POLL_MS)
  addEventListener('online', askForNetworkId)

  return {
    platform: 'desktop',
    appVersion: link.welcome.version,
    model: link.welcome.system,
    connection,
    networkId,
    inForeground,
    newId: () => crypto.randomUUID(),
    leaveForeground: () => inForeground.set(false),
  }
}
