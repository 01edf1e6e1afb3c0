import type { Clock, MediaSource, TransferFailure } from '@/core/ports'
import { fetchDirectly } from './network'

const PATIENCE_MS = 10_000

/**
 * The player and the background session of iOS follow any redirect, headers and all. So an address is first asked
 * for one byte, by a request that follows none. Null means that the system may have it.
 */
export async function checkRedirects(source: MediaSource, clock: Clock): Promise<TransferFailure | null> {
  const stopper = new AbortController()
  const cancelTimer = clock.setTimer(PATIENCE_MS, () => stopper.abort())
  try {
    const request = { method: 'GET', headers: { Range: 'bytes=0-0' }, signal: stopper.signal }
    const { status } = await fetchDirectly(source, request)
    // Any other reply may be the whole file.
    if (status !== 206) stopper.abort()
    return status >= 300 && status < 400 ? { reason: 'refused', status } : null
  } catch (error) {
    return { reason: 'network', detail: String(error) }
  } finally {
    cancelTimer()
  }
}
