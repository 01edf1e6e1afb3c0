interface Mp3Frame {
  /** Where it starts in the bytes that were searched. */
  at: number
  sizeBytes: number
  lengthSec: number
  kbps: number
}

const MPEG1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320]
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160]
const MPEG1_SAMPLE_RATES = [44_100, 48_000, 32_000]
/** By the header's version bits: MPEG 2.5, none, MPEG 2 and MPEG 1. */
const SAMPLE_RATE_DIVISORS = [4, 0, 2, 1]

const textOf = (bytes: Uint8Array) => String.fromCharCode(...bytes)

function frameAt(bytes: Uint8Array, at: number): Mp3Frame | null {
  const [first, second, third] = [bytes[at], bytes[at + 1] ?? 0, bytes[at + 2] ?? 0]
  const isLayer3 = first === 0xff && (second & 0xe6) === 0xe2
  if (!isLayer3) return null
  const divisor = SAMPLE_RATE_DIVISORS[(second >> 3) & 3]
  const kbps = (divisor === 1 ? MPEG1_KBPS : MPEG2_KBPS)[third >> 4]
  const fullRate = MPEG1_SAMPLE_RATES[(third >> 2) & 3]
  if (!divisor || !kbps || !fullRate) return null
  const [samples, sampleRate] = [divisor === 1 ? 1152 : 576, fullRate / divisor]
  const sizeBytes = Math.floor((samples * kbps * 125) / sampleRate) + ((third >> 1) & 1)
  return { at, sizeBytes, lengthSec: samples / sampleRate, kbps }
}

/** The whole frames in a piece of a file. After a tag or damage, a header counts only if another follows it. */
export function findFrames(bytes: Uint8Array): Mp3Frame[] {
  const frames: Mp3Frame[] = []
  for (let at = 0, isInStep = false; at < bytes.length;) {
    const frame = frameAt(bytes, at)
    const end = at + (frame?.sizeBytes ?? 0)
    if (isInStep && end > bytes.length) break
    isInStep = frame !== null && (isInStep || end === bytes.length || frameAt(bytes, end) !== null)
    if (frame && isInStep) frames.push(frame)
    at = isInStep ? end : at + (tagSizeBytes(bytes.subarray(at, at + 10)) || 1)
  }
  return frames
}

/** The size of the ID3 tag that these bytes begin with, which may hold a picture; zero without one. */
export function tagSizeBytes(bytes: Uint8Array): number {
  const isTag = bytes[0] === 0x49 && textOf(bytes.subarray(0, 3)) === 'ID3' && (bytes[3] ?? 0) <= 4
  if (!isTag) return 0
  return 10 + bytes.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0)
}

/** Frames of differing sizes with no header to count them: a browser guesses the length, and each place in it. */
export function isHeaderlessVbr(start: Uint8Array): boolean {
  const [first, ...rest] = findFrames(start)
  if (!first || /Xing|Info|VBRI/.test(textOf(start.subarray(first.at, first.at + 48)))) return false
  return rest.some(({ kbps }) => kbps !== first.kbps)
}
