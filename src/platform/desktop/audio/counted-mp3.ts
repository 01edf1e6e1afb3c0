import type { Mp3Reader } from './mp3-reader'

const MP3_TYPE = 'audio/mpeg'
const AHEAD_SEC = 120
const RETRY_MS = 1000
/** Stands for the length until the last frame has been counted. */
const UNKNOWN_LENGTH_SEC = 1e7

export const canCountFrames = (mimeType: string) =>
  mimeType === MP3_TYPE && 'MediaSource' in window && MediaSource.isTypeSupported(MP3_TYPE)

function nextEvent(target: EventTarget, name: string, signal: AbortSignal) {
  return new Promise((resolve) => target.addEventListener(name, resolve, { once: true, signal }))
}

/** Feeds an element an MP3's frames from a place on, each at its true time. */
export async function attachCountedMp3(
  element: HTMLAudioElement,
  reader: Mp3Reader,
  startSec: number,
  signal: AbortSignal,
): Promise<void> {
  const media = new MediaSource()
  const url = (element.src = URL.createObjectURL(media))
  signal.addEventListener('abort', () => URL.revokeObjectURL(url))
  await nextEvent(media, 'sourceopen', signal)
  media.duration = UNKNOWN_LENGTH_SEC
  const buffer = media.addSourceBuffer(MP3_TYPE)
  let piece = await reader.findPiece(startSec, signal)
  buffer.timestampOffset = piece.from.offsetSec

  async function readOn(): Promise<typeof piece> {
    try {
      return await reader.readPiece(piece.to, signal)
    } catch (error) {
      // While the buffer plays on, nothing has failed for the listener.
      if (signal.aborted || element.readyState < element.HAVE_FUTURE_DATA) throw error
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS))
      return readOn()
    }
  }

  for (; ; piece = await readOn()) {
    buffer.appendBuffer(piece.frames)
    await nextEvent(buffer, 'updateend', signal)
    if (piece.isLast) return media.endOfStream()
    while (piece.to.offsetSec > Math.max(startSec, element.currentTime) + AHEAD_SEC)
      await nextEvent(element, 'timeupdate', signal)
  }
}
