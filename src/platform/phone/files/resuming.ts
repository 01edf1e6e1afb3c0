import type {
  BeginHandlerParams,
  ErrorHandlerParams,
} from '@kesha-antonov/react-native-background-downloader'
import type { MediaSource, StoredFile, Transfer, TransferFailure } from '@/core/ports'

export const PROGRESS_INTERVAL_MS = 1000

/** What is used of the downloader's task. */
export interface Task {
  bytesDownloaded: number
  begin(listener: (reply: BeginHandlerParams) => void): unknown
  progress(listener: (progress: { bytesDownloaded: number }) => void): unknown
  done(listener: () => void): unknown
  error(listener: (error: ErrorHandlerParams) => void): unknown
  start(): void
  stop(): Promise<void>
}

export interface TaskOptions {
  id: string
  url: string
  destination: string
  headers: Record<string, string>
  isAllowedOverMetered: boolean
}

/** How one system keeps and continues a partial file. */
export interface Resuming {
  /** Why a source must not be handed to the system, if there is a reason. */
  check(path: string, source: MediaSource): Promise<TransferFailure | null>
  /** Starts a transfer. `watch` must be given the task before it runs. */
  start(transfer: Transfer, source: MediaSource, watch: (task: Task) => void): Promise<Started>
  pause(path: string, task: Task): Promise<void>
  /** Takes over a task that an earlier run of the app left paused. */
  adopt(path: string, task: Task): Promise<void>
  began(path: string, reply: BeginHandlerParams, task: Task): void
  /** Whether the last byte arrived while the app was not running. */
  isWhole(path: string): boolean
  /** A folder's files, with the unfinished ones wherever this system keeps them. */
  list(folder: string, running: ReadonlyMap<string, Task>): StoredFile[]
  /** Puts the finished file in its place. Throws when it is shorter than its reply announced. A whole one has no task. */
  finish(path: string, task: Task | null): void
  /** A transfer has finished or failed. */
  ended(path: string): void
  /** Drops the partial files at or under a path. */
  forget(path: string): Promise<void>
}

/** The bytes already there. Null for a new file, which reports when it leaves the system's queue. */
export type Started = { receivedBytes: number } | null
