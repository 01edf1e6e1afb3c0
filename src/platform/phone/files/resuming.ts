import type { BeginHandlerParams, DownloadTask } from '@kesha-antonov/react-native-background-downloader'
import type { MediaSource, Transfer } from '@/core/ports'

/** How one system keeps and continues a partial file. */
export interface Resuming {
  transferLimit: number
  /** Starts a transfer. `watch` must be given the task before it runs. */
  start(transfer: Transfer, source: MediaSource, watch: (task: DownloadTask) => void): Promise<Started>
  pause(path: string, task: DownloadTask): Promise<void>
  /** Takes over a task that an earlier run of the app left paused. */
  adopt(path: string, task: DownloadTask): Promise<void>
  began(path: string, reply: BeginHandlerParams): void
  /** Whether the last byte arrived while the app was not running. */
  isWhole(path: string): boolean
  /** Puts the finished file in its place. */
  finish(path: string): void
  /** Drops the partial files at or under a path. */
  forget(path: string): Promise<void>
}

/** The bytes already there, or null while the transfer waits in the system's queue. */
export type Started = { receivedBytes: number } | null
