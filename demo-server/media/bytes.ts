import { readFileSync } from 'node:fs'
import type { Clip } from '../library/specs'

/** Content of any size that is produced a range at a time. `end` is exclusive. */
export interface Bytes {
  size: number
  read(start: number, end: number): Buffer
}

export const inMemory = (buffer: Buffer): Bytes => ({
  size: buffer.length,
  read: (start, end) => buffer.subarray(start, end),
})

export const onDisk = (clips: Clip[]): Bytes => ({
  size: clips.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
  read(start, end) {
    const parts: Buffer[] = []
    let at = 0
    for (const { path, sizeBytes } of clips) {
      if (at < end && at + sizeBytes > start)
        parts.push(readFileSync(path).subarray(Math.max(0, start - at), end - at))
      at += sizeBytes
    }
    return Buffer.concat(parts)
  },
})

export const joined = (head: Buffer, rest: Bytes): Bytes => ({
  size: head.length + rest.size,
  read: (start, end) =>
    Buffer.concat([
      head.subarray(start, end),
      rest.read(Math.max(0, start - head.length), Math.max(0, end - head.length)),
    ]),
})

export const STAMP_BYTES = 8

/**
 * One frame repeated. Each copy is stamped with its number and the file's mark, in bytes that decoders skip,
 * so that a download which splices or shifts content never compares equal.
 */
export const stampedFrames = (frame: Buffer, count: number, stampAt: number, mark: number): Bytes => ({
  size: frame.length * count,
  read(start, end) {
    const first = Math.floor(start / frame.length)
    const frames = Math.ceil(end / frame.length) - first
    const buffer = Buffer.alloc(frames * frame.length, frame)
    for (let index = 0; index < frames; index++) {
      const at = index * frame.length + stampAt
      buffer.writeUInt32BE(sevenBitsAByte(first + index), at)
      buffer.writeUInt32BE(sevenBitsAByte(mark), at + 4)
    }
    return buffer.subarray(start - first * frame.length, end - first * frame.length)
  },
})

/** Keeps the top bit of every byte clear, so that a stamp never looks like the start of a frame. */
const sevenBitsAByte = (value: number) =>
  (value & 0x7f) | ((value << 1) & 0x7f00) | ((value << 2) & 0x7f0000) | ((value << 3) & 0x7f000000)
