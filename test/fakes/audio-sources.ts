import { HEAD_BYTES, measureAudio } from '../../demo-server/media/audio'
import { SEGMENT_SEC } from '../../demo-server/media/hls'
import type { AudioSource } from '../../src/core/ports'
import { HLS_MIME_TYPE } from '../../src/core/ports/audio'

/** Files hold whole frames, so one is up to a frame longer than it was asked to be. */
const FRAME_SEC = 0.025

export interface SourceAccess {
  /** With it, http sources are really asked for, a buffer at a time, so that tokens and outages matter. */
  fetch?: (url: string, init: { headers: Record<string, string> }) => Promise<Response>
  /** The bytes of a download. */
  readFile?: (source: AudioSource) => Buffer | undefined
}

export interface OpenedSource {
  lengthSec: number
  isSeekable: boolean
}

function lengthSecOf({ durationSec }: AudioSource, bytes?: Buffer, sizeBytes = bytes?.length) {
  const measuredSec = bytes && measureAudio(bytes.subarray(0, HEAD_BYTES), sizeBytes)
  return measuredSec && Math.abs(measuredSec - durationSec) > FRAME_SEC ? measuredSec : durationSec
}

export const openLocal = (source: AudioSource, { readFile }: SourceAccess): OpenedSource => ({
  lengthSec: lengthSecOf(source, readFile?.(source)),
  isSeekable: true,
})

/** Null when the server does not serve the audio at that place. */
export async function openRemote(
  source: AudioSource,
  atSec: number,
  { fetch }: SourceAccess,
): Promise<OpenedSource | null> {
  const isTranscode = source.mimeType === HLS_MIME_TYPE
  // The server may never make the last segment, which the port hides.
  const segment = Math.floor(Math.max(0, Math.min(atSec, source.durationSec - SEGMENT_SEC)) / SEGMENT_SEC)
  const url = isTranscode ? source.uri.replace('output.m3u8', `output-${segment}.ts`) : source.uri
  const response = await fetch(url, { headers: { ...source.headers, range: `bytes=0-${HEAD_BYTES - 1}` } })
  const bytes = Buffer.from(await response.arrayBuffer())
  if (!response.ok || response.headers.get('content-type')?.includes('html')) return null
  if (isTranscode) return { lengthSec: source.durationSec, isSeekable: true }
  const sizeBytes = Number(response.headers.get('content-range')?.split('/')[1] ?? bytes.length)
  return { lengthSec: lengthSecOf(source, bytes, sizeBytes), isSeekable: response.status === 206 }
}
