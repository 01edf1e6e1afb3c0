import type { AudioSource } from '@/core/ports'

export const SEGMENT_SEC = 6
const PACKET_BYTES = 188
/** The first sound comes after three or four packets of tables. */
export const SEGMENT_HEAD_BYTES = 16 * PACKET_BYTES
const CLOCK_HZ = 90_000
const CLOCK_PERIOD_SEC = 2 ** 33 / CLOCK_HZ
/** The server gives ffmpeg a `max_delay` of 5 s, and ffmpeg adds twice that to every stamp. */
const STAMP_DELAY_SEC = 10
/** A transcode begins up to one segment after the time that its number stands for. */
const USUAL_LEAD_SEC = SEGMENT_SEC / 2
const MAX_LEAD_SEC = 15

export const segmentAt = (atSec: number) => Math.floor(atSec / SEGMENT_SEC)
export const segmentUri = ({ uri }: AudioSource, segment: number) =>
  uri.replace(/\.m3u8(?=\?|$)/, `-${segment}.ts`)

/** The time of the first sound in an MPEG transport stream. Null when these bytes hold none. */
export function firstStampSec(bytes: Uint8Array): number | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  for (let packet = 0; packet + PACKET_BYTES <= bytes.length; packet += PACKET_BYTES) {
    const header = view.getUint32(packet)
    const at = packet + 4 + (header & 0x20 ? 1 + view.getUint8(packet + 4) : 0)
    const startsPayload = header >>> 24 === 0x47 && header & 0x400000 && at + 14 <= packet + PACKET_BYTES
    const isStampedAudio =
      startsPayload && view.getUint32(at) >>> 5 === 0x1c0 >>> 5 && view.getUint8(at + 7) & 0x80
    if (!isStampedAudio) continue
    const high = (view.getUint8(at + 9) >> 1) & 7
    const ticks = high * 2 ** 30 + (view.getUint16(at + 10) >> 1) * 2 ** 15 + (view.getUint16(at + 12) >> 1)
    return ticks / CLOCK_HZ
  }
  return null
}

/**
 * How far a segment's sound is ahead of its place in the playlist. Its stamp counts from the start of the file in
 * which the server began to transcode, so each file is tried. Null when the segment holds another part of the item.
 */
export function leadSecOf(source: AudioSource, segment: number, stampSec: number): number | null {
  const leads = (source.fileStartsSec ?? [0]).map((startSec) => {
    const leadSec = startSec + stampSec - STAMP_DELAY_SEC - segment * SEGMENT_SEC
    return leadSec - Math.round(leadSec / CLOCK_PERIOD_SEC) * CLOCK_PERIOD_SEC
  })
  const [likeliest] = leads.sort((a, b) => Math.abs(a - USUAL_LEAD_SEC) - Math.abs(b - USUAL_LEAD_SEC))
  return likeliest !== undefined && Math.abs(likeliest) <= MAX_LEAD_SEC ? likeliest : null
}
