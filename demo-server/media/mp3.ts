import { type Bytes, stampedFrames } from './bytes'

const KBPS = [8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160]
const FRAME_MS = 24
const HEADER_AND_SIDE_INFO_BYTES = 13

/** MPEG-2 layer III, 24 kHz mono: at this rate every frame has the same whole number of bytes. */
export function silentMp3(durationSec: number, kbps: number, mark: number): Bytes {
  if (!KBPS.includes(kbps)) throw new RangeError(`An MP3's kbps must be one of ${KBPS.join(', ')}`)
  const frame = Buffer.alloc((kbps * FRAME_MS) / 8)
  frame.set([0xff, 0xf3, ((KBPS.indexOf(kbps) + 1) << 4) | 0x04, 0xc0])
  return stampedFrames(frame, Math.ceil((durationSec * 1000) / FRAME_MS), HEADER_AND_SIDE_INFO_BYTES, mark)
}

/** Null for any MP3 that `silentMp3` did not make. */
export function silentMp3Sec(head: Buffer, sizeBytes: number): number | null {
  const isSilent =
    head.length > 17 && head.readUInt16BE(0) === 0xfff3 && head.subarray(4, 17).every((byte) => !byte)
  const kbps = KBPS[((head[2] ?? 0) >> 4) - 1]
  return isSilent && kbps ? sizeBytes / (kbps * 125) : null
}
