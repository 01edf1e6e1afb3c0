import type { AudioFailureReason } from '@/core/ports'
import type { HostLink } from '../host-link'

export interface MediaFailure {
  reason: AudioFailureReason
  detail: string
}

/** An element takes a refused request for a format that it does not know, so the host is asked which it was. */
export async function explainError(link: HostLink, uri: string, error: MediaError): Promise<MediaFailure> {
  const detail = error.message || `Media error ${error.code}`
  if (uri.startsWith(`${location.origin}/`)) {
    const isThere = await fetch(uri, { headers: { range: 'bytes=0-0' } }).then(
      ({ ok }) => ok,
      () => false,
    )
    return isThere ? { reason: 'decode', detail } : { reason: 'unknown', detail: 'The file is not on disk' }
  }
  const trouble = await link.call('takeMediaFailure', { uri })
  if (trouble !== null || error.code === error.MEDIA_ERR_NETWORK)
    return { reason: 'network', detail: trouble ?? detail }
  return { reason: 'decode', detail }
}
