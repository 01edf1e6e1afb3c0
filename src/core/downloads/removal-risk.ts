import type { ConnectionStatus } from '../api/connection'
import type { Download } from './contract'

/** Why downloading again could not undo a removal, if there is a reason. */
export function removalRisk(
  { state, onServer }: Download,
  status: ConnectionStatus,
): 'onlyCopy' | 'away' | null {
  if (state !== 'complete') return null
  if (onServer !== 'same') return 'onlyCopy'
  return status === 'online' ? null : 'away'
}
