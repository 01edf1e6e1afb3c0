import type { Unsubscribe } from '../async/emitter'
import type { MediaSource } from './network'

export { documentFormatOf } from '../model/documents'

export interface Transfer {
  /** `<folder>/<name>.<extension>` in the downloads folder, made of our own ids. It also names the transfer. */
  path: string
  routeId: string
  sourcePath: string
  allowCellular: boolean
}

export type TransferFailure =
  { reason: 'no-space' } | { reason: 'refused'; status: number } | { reason: 'network'; detail: string }

export type TransferEvent =
  /** The first one comes when the transfer leaves the platform's queue. It counts bytes from earlier tries. */
  | { type: 'progressed'; path: string; receivedBytes: number }
  | { type: 'finished'; path: string }
  | ({ type: 'failed'; path: string } & TransferFailure)

export interface StoredFile {
  name: string
  /** Of an unfinished file, what has arrived. */
  sizeBytes: number
  isFinished: boolean
}

/** Moves and keeps bytes. What runs, when it has stalled and whether to try again is the core's to decide. */
export interface Files {
  /** How many audio files to hand over at once. Those of one folder may be moved one after another. */
  transferLimit: number
  /** Whether the app is put to sleep in the background, while the system works through what it was handed. */
  hasSystemQueue: boolean
  /** Whether `allowCellular` has any effect. */
  canAvoidCellular: boolean
  /**
   * Uses the route's present headers, and continues a partial file by byte range unless the source has changed.
   * A file appears at `path` only when its transfer has brought as many bytes as it announced.
   */
  start(transfer: Transfer): Promise<void>
  /** Keeps what has arrived. */
  pause(path: string): Promise<void>
  /** Picks up the transfers that went on while the app was away, and names them. */
  reattach(): Promise<string[]>
  /** A finished file's size and first 64 bytes; null when there is none. */
  inspect(path: string): Promise<{ sizeBytes: number; head: Uint8Array } | null>
  /** Part of a finished file; shorter where the file ends. */
  readBytes(path: string, startByte: number, lengthBytes: number): Promise<Uint8Array>
  /** Null when there is no such file. */
  readText(path: string): Promise<string | null>
  /** Creates the folder if need be. */
  writeText(path: string, text: string): Promise<void>
  /** A folder's files, unfinished ones under the name that they will have. Empty when there is no such folder. */
  list(folder: string): Promise<StoredFile[]>
  /** Removes a file or folder, with its transfers and partial files. */
  remove(path: string): Promise<void>
  /** The names of the folders directly inside the downloads folder. Rejects when it cannot tell. */
  folders(): Promise<string[]>
  freeBytes(): Promise<number>
  source(path: string): MediaSource
  /** Hands a document to the system's viewer. Rejects when there is none. */
  view(path: string, document: { title: string; mimeType: string }): Promise<void>
  listen(listener: (event: TransferEvent) => void): Unsubscribe
}
