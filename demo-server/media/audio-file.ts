import type { Clip, Codec } from '../library/specs'

export interface AudioFile {
  ino: string
  name: string
  durationSec: number
  trueDurationSec?: number
  codec: Codec
  kbps: number
  modifiedAtMs: number
  clips?: Clip[]
  /** The file whose bytes this one has. */
  copiedFromIno?: string
  tagBytes?: number
  /** What the server still states, when the file has changed since it was scanned. */
  lastScan?: { sizeBytes: number; modifiedAtMs: number }
  /** While the scan that found it announces it, its track has no type. */
  isJustScanned?: boolean
}
