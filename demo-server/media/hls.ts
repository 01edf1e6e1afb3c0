import { AAC } from './mp4'

export const SEGMENT_SEC = 6
const PACKET_BYTES = 188
const AUDIO_PID = 0x100
const CLOCK_HZ = 90_000
const FRAME_SEC = AAC.samplesPerFrame / AAC.sampleRate

const ADTS_FRAME = Buffer.concat([Buffer.from('fff16040017ffc', 'hex'), AAC.silentFrame])
/** The program table, and the table that lists one AAC stream, each ending in its checksum. */
const TABLES = [
  { pid: 0, hex: '0000b00d0001c100000001f0002ab104b2' },
  { pid: 0x1000, hex: '0002b0120001c10000e100f0000fe100f000b69bc0d9' },
]

const segmentCount = (durationSec: number) => Math.ceil(durationSec / SEGMENT_SEC)

export function hlsPlaylist(durationSec: number): string {
  const segments = Array.from(
    { length: segmentCount(durationSec) },
    (_, index) => `#EXTINF:${Math.min(SEGMENT_SEC, durationSec - index * SEGMENT_SEC)},\noutput-${index}.ts`,
  )
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    '#EXT-X-ALLOW-CACHE:NO',
    `#EXT-X-TARGETDURATION:${SEGMENT_SEC}`,
    '#EXT-X-MEDIA-SEQUENCE:0',
    '#EXT-X-PLAYLIST-TYPE:VOD',
    ...segments,
    '#EXT-X-ENDLIST',
  ].join('\n')
}

function packet(pid: number, counter: number, payload: Buffer, clockTicks?: number): Buffer {
  const buffer = Buffer.alloc(PACKET_BYTES, 0xff)
  const hasClock = clockTicks !== undefined
  buffer.set([0x47, 0x40 | (pid >> 8), pid & 0xff, (hasClock ? 0x30 : 0x10) | (counter % 16)])
  const payloadAt = hasClock ? PACKET_BYTES - payload.length : 4
  if (hasClock) {
    buffer.set([payloadAt - 5, 0x50], 4)
    buffer.writeUInt32BE(Math.floor(clockTicks / 2), 6)
    buffer.set([((clockTicks % 2) << 7) | 0x7e, 0], 10)
  }
  payload.copy(buffer, payloadAt)
  return buffer
}

function audioPacket(frame: number): Buffer {
  const ticks = Math.round(frame * FRAME_SEC * CLOCK_HZ) % 2 ** 33
  const header = Buffer.from([0, 0, 1, 0xc0, 0, ADTS_FRAME.length + 8, 0x80, 0x80, 5, 0, 0, 0, 0, 0])
  header.writeUInt8(0x21 | (Math.floor(ticks / 2 ** 30) << 1), 9)
  header.writeUInt16BE(((Math.floor(ticks / 2 ** 15) % 2 ** 15) << 1) | 1, 10)
  header.writeUInt16BE(((ticks % 2 ** 15) << 1) | 1, 12)
  return packet(AUDIO_PID, frame, Buffer.concat([header, ADTS_FRAME]), ticks)
}

/** Silent AAC in an MPEG transport stream, stamped with these times. */
export function hlsSegment(index: number, fromSec: number, toSec: number): Buffer {
  const [first, end] = [Math.ceil(fromSec / FRAME_SEC), Math.ceil(toSec / FRAME_SEC)]
  return Buffer.concat([
    ...TABLES.map(({ pid, hex }) => packet(pid, index, Buffer.from(hex, 'hex'))),
    ...Array.from({ length: end - first }, (_, offset) => audioPacket(first + offset)),
  ])
}
