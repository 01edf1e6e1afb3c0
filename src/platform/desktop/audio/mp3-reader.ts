import { findFrames, isHeaderlessVbr, tagSizeBytes } from './mp3-frames'

const SAMPLE_BYTES = 32 * 1024
const PIECE_BYTES = 512 * 1024
/** After this, the rest of the way is reckoned from the average so far: a slow link must not mean silence. */
const COUNTING_LIMIT_MS = 3000
/** A reckoned jump lands this far before its goal, so that skipping back counts from the same frame. */
const RUN_UP_SEC = 120

/** The start of a frame. */
interface Mp3Place {
  offsetBytes: number
  offsetSec: number
}

interface Mp3Piece {
  /** Whole frames, and nothing between them. */
  frames: Uint8Array<ArrayBuffer>
  from: Mp3Place
  to: Mp3Place
  isLast: boolean
}

export type Mp3Reader = ReturnType<typeof createMp3Reader>

/** Finds a time in an MP3 file by counting its frames. */
export function createMp3Reader(uri: string) {
  const knownPlaces: Mp3Place[] = []
  let sizeBytes = Infinity

  async function read(start: number, count: number, signal: AbortSignal) {
    const response = await fetch(uri, { headers: { range: `bytes=${start}-${start + count - 1}` }, signal })
    if (response.status !== 206) {
      void response.body?.cancel()
      throw new Error(`HTTP ${response.status} in place of a range`)
    }
    sizeBytes = Number(response.headers.get('content-range')?.split('/')[1])
    return new Uint8Array(await response.arrayBuffer())
  }

  async function readPiece(from: Mp3Place, signal: AbortSignal): Promise<Mp3Piece> {
    const bytes = await read(from.offsetBytes, PIECE_BYTES, signal)
    const frames = new Uint8Array(bytes.length)
    const to = { offsetBytes: from.offsetBytes + bytes.length, offsetSec: from.offsetSec }
    const isLast = to.offsetBytes >= sizeBytes
    let filled = 0
    for (const frame of findFrames(bytes)) {
      frames.set(bytes.subarray(frame.at, frame.at + frame.sizeBytes), filled)
      filled += frame.sizeBytes
      to.offsetBytes = from.offsetBytes + frame.at + frame.sizeBytes
      to.offsetSec += frame.lengthSec
    }
    if (!knownPlaces.includes(from)) knownPlaces.push(from)
    return { frames: frames.subarray(0, filled), from, to, isLast }
  }

  async function firstPlace(signal: AbortSignal): Promise<Mp3Place> {
    return { offsetBytes: tagSizeBytes(await read(0, 10, signal)), offsetSec: 0 }
  }

  function reckon(counted: Mp3Piece, start: Mp3Place, goalSec: number): Mp3Place {
    const bytesPerSec =
      (counted.to.offsetBytes - start.offsetBytes) / (counted.to.offsetSec - start.offsetSec)
    const roomSec = (sizeBytes - PIECE_BYTES - counted.to.offsetBytes) / bytesPerSec
    const jumpSec = Math.min(goalSec - RUN_UP_SEC - counted.to.offsetSec, roomSec)
    if (!(jumpSec > 0)) return counted.to
    const offsetBytes = counted.to.offsetBytes + Math.round(jumpSec * bytesPerSec)
    return { offsetBytes, offsetSec: counted.to.offsetSec + jumpSec }
  }

  return {
    readPiece,
    async needsCounting(signal: AbortSignal): Promise<boolean> {
      const head = await read(0, SAMPLE_BYTES, signal)
      const tagBytes = tagSizeBytes(head)
      const isMostlyTag = tagBytes > SAMPLE_BYTES / 2
      return isHeaderlessVbr(
        isMostlyTag ? await read(tagBytes, SAMPLE_BYTES, signal) : head.subarray(tagBytes),
      )
    },
    /** The piece that holds a time, or the last one. */
    async findPiece(goalSec: number, signal: AbortSignal): Promise<Mp3Piece> {
      const before = knownPlaces.filter(({ offsetSec }) => offsetSec <= goalSec)
      const start = before.sort((a, b) => a.offsetSec - b.offsetSec).at(-1) ?? (await firstPlace(signal))
      const giveUpAtMs = performance.now() + COUNTING_LIMIT_MS
      let piece = await readPiece(start, signal)
      while (!piece.isLast && piece.to.offsetSec <= goalSec) {
        const isSlow = performance.now() > giveUpAtMs
        piece = await readPiece(isSlow ? reckon(piece, start, goalSec) : piece.to, signal)
      }
      return piece
    },
  }
}
