import { HLS_MIME_TYPE } from '@/core/ports/audio'
import type { MediaFailure } from './media-failure'

const RETRY_MS = 1_000
const BUFFER = { maxBufferLength: 300, backBufferLength: 120 }

/** Most browsers have no HLS, and those that do start at the first segment, so the server transcodes from there. */
export const needsHlsLibrary = (mimeType: string) => mimeType === HLS_MIME_TYPE && 'MediaSource' in window

export async function attachHls(
  element: HTMLAudioElement,
  uri: string,
  startSec: () => number,
  released: AbortSignal,
  fail: (failure: MediaFailure) => void,
): Promise<void> {
  const { default: Hls } = await import('hls.js/light')
  if (released.aborted) return
  const hls = new Hls({ ...BUFFER, startPosition: startSec(), enableWorker: false })
  released.addEventListener('abort', () => hls.destroy())
  hls.on(Hls.Events.ERROR, (_, { fatal, type, details }) => {
    if (type !== Hls.ErrorTypes.NETWORK_ERROR) {
      if (fatal) fail({ reason: 'decode', detail: details })
    } else if (element.readyState < element.HAVE_FUTURE_DATA) {
      // The host has already waited for the segment, so the library's own retries would only delay recovery.
      if (fatal || details === Hls.ErrorDetails.FRAG_LOAD_ERROR) fail({ reason: 'network', detail: details })
    } else if (fatal) {
      // While the buffer plays on, nothing has failed for the listener.
      setTimeout(() => released.aborted || hls.startLoad(element.currentTime), RETRY_MS)
    }
  })
  hls.loadSource(uri)
  hls.attachMedia(element)
}
