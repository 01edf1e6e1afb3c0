import type { ReadableAtom } from 'nanostores'
import type { BookDocument } from '../model/documents'
import type { ItemDetail, Playable } from '../model/item'
import type { ItemRef, PlayableRef } from '../model/refs'
import type { Unsubscribe } from '../async/emitter'
import type { MediaSource } from '../ports'
import type { Rows } from '../store/table'

/** Left free, so that the listener's place can still be saved. */
export const SPARE_BYTES = 50e6

export const DOWNLOAD_STATES = ['queued', 'downloading', 'paused', 'complete', 'failed'] as const
export type DownloadState = (typeof DOWNLOAD_STATES)[number]

export const DOWNLOAD_FAILURES = [
  'no-space',
  'not-allowed',
  'gone',
  'bad-file',
  'files-lost',
  'format',
  'server',
] as const
export type DownloadFailure = (typeof DOWNLOAD_FAILURES)[number]

export interface Download extends Omit<Playable, 'chapters' | 'tracks'> {
  state: DownloadState
  failure: DownloadFailure | null
  /** 0 until the item's details are known. */
  totalBytes: number
  fileCount: number
  /** As of the last change of state. `activity` has the live figure. */
  receivedBytes: number
  /** On the server's clock. */
  addedAtMs: number
  /** Its place in the order of adding. */
  serial: number
  automatic: boolean
  /** Files that went missing are being fetched again. Those that are left may still be an only copy. */
  isRepair: boolean
  /** Whether the server still has files of this number and length. It follows every news of the item. */
  onServer: 'same' | 'changed' | 'gone'
  /** Holds its files. A random id, so that nothing from a server reaches a path. */
  folder: string
}

/** What keeps all of an account's downloads from starting. */
export type WaitReason = 'offline' | 'wifi' | 'unreachable' | 'signed-out'

export interface Activity {
  receivedBytes: number
  bytesPerSec: number
  /** Set while it is queued, here or by the platform. */
  waitingFor: WaitReason | 'turn' | 'retry' | null
}

/** Why a download's audio may be impossible to fetch again. */
export type RemovalRisk = 'gone' | 'changed' | 'not-allowed' | 'unconfirmed'

export interface RiskyRemoval {
  download: Download
  risk: RemovalRisk
}

/** Audio on the disk that no download accounts for, as after a lost store. */
export interface FoundFolder {
  folder: string
  sizeBytes: number
  fileCount: number
  /** Null when the folder does not describe itself. */
  title: string | null
  /** The account that gets it back by signing in, when that is known. */
  owner: { username: string; address: string } | null
}

export type DocumentProblem =
  'offline' | 'no-space' | 'not-allowed' | 'gone' | 'not-fetched' | 'not-a-document' | 'no-viewer'

export interface Downloads {
  /** By `keyOf(ref)`, for all accounts. Rows change with the state, not with each byte. */
  rows: Rows<Download>
  /** Held in memory only. */
  activity(ref: PlayableRef): ReadableAtom<Activity>
  /** What the downloads of all accounts take up, unfinished ones and found folders included. */
  usedBytes: ReadableAtom<number>
  /** False where "Wi-Fi only" would do nothing. */
  canAvoidCellular: boolean
  /** Queues books or episodes, and those of them that had failed. Any others that are there stay as they are. */
  add(refs: PlayableRef[]): 'queued' | 'not-allowed'
  pause(ref: PlayableRef): void
  /** Queues a paused or failed download again. What has arrived is kept. */
  resume(ref: PlayableRef): void
  /** Those that could not be fetched again, by what the server says within a few seconds. Never rejects. */
  removalRisks(downloads: readonly Download[]): Promise<RiskyRemoval[]>
  /** Cancels or deletes, and keeps the item out of automatic downloads. Rejects when files stay on the disk. */
  remove(ref: PlayableRef): Promise<void>
  /** Found folders too. Rejects when files stay on the disk. */
  removeAll(): Promise<void>
  /** They become downloads again by themselves once their account or book is known, and leave only on request. */
  found: ReadableAtom<readonly FoundFolder[]>
  removeFound(folder: string): Promise<void>
  /** How many found folders have become downloads again since the start. */
  recoveredCount: ReadableAtom<number>
  /**
   * Gives a download to the book or episode that has taken its place; `item` is the server's detail of `to`.
   * An unfinished one starts over. Does nothing when `to` has a download of its own.
   */
  carryOver(from: PlayableRef, to: PlayableRef, item: ItemDetail): void
  /** A complete download, with one source per track. */
  local(ref: PlayableRef): { playable: Playable; sources: MediaSource[] } | null
  /** Looks at a complete download's files, and marks it failed when one is lost. Never rejects. */
  verify(ref: PlayableRef): Promise<void>
  /** The same for all downloads. */
  verifyAll(): Promise<void>
  /** The details saved with an item's downloads; a show holds only its downloaded episodes. */
  savedDetails(ref: ItemRef): ItemDetail | null
  /** The cover saved with an item's downloads. */
  cover(ref: ItemRef): MediaSource | null
  /** Shows it in the system's viewer, after fetching it if need be. Never rejects. */
  openDocument(ref: ItemRef, document: BookDocument): Promise<DocumentProblem | null>
  /** Brings the saved details and covers of an account up to date. Never rejects. */
  refresh(accountId: string): Promise<void>
}

/** What automatic downloads need beyond the listener's commands. */
export interface UnattendedDownloads {
  add(ref: PlayableRef): void
  /** Whether the server confirms, now, that this account could download the same audio again. */
  isReplaceable(download: Download): Promise<boolean>
  /** Removes a download without holding it against the item. Call it only straight after `isReplaceable`. */
  evict(download: Download): Promise<void>
  /** Whether the listener removed this item's download and has not asked for it since. */
  isDeclined(ref: PlayableRef): boolean
  forgetDeclined(refs: PlayableRef[]): void
  waitReason(accountId: string): WaitReason | null
  onWaitReasonChanged(listener: () => void): Unsubscribe
}
