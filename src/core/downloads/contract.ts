import type { ReadableAtom } from 'nanostores'
import type { ItemDetail, Playable } from '../model/item'
import type { ItemRef, PlayableRef } from '../model/refs'
import type { MediaSource } from '../ports'
import type { Rows } from '../store/table'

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
  /** What has become of its audio on the server since. */
  onServer: 'same' | 'changed' | 'gone'
  /** Holds its files. A random id, so that nothing from a server reaches a path. */
  folder: string
}

/** What keeps all of an account's downloads from starting. */
export type Obstacle = 'offline' | 'wifi' | 'unreachable' | 'signed-out'

export interface Activity {
  receivedBytes: number
  bytesPerSec: number
  /** Set while it is queued, here or by the platform. */
  waitingFor: Obstacle | 'turn' | 'retry' | null
}

export interface Downloads {
  /** By `keyOf(ref)`, for all accounts. Rows change with the state, not with each byte. */
  rows: Rows<Download>
  /** Held in memory only. */
  activity(ref: PlayableRef): ReadableAtom<Activity>
  /** What the downloads of all accounts take up, unfinished ones included. */
  usedBytes: ReadableAtom<number>
  /** Queues books or episodes, and those of them that had failed. Any others that are there stay as they are. */
  add(refs: PlayableRef[]): 'queued' | 'not-allowed'
  pause(ref: PlayableRef): void
  /** Queues a paused or failed download again. What has arrived is kept. */
  resume(ref: PlayableRef): void
  /** Cancels or deletes. The item is not downloaded automatically afterwards. */
  remove(ref: PlayableRef): Promise<void>
  /** Rejects when some files could not be deleted. */
  removeAll(): Promise<void>
  /**
   * Gives a download to the book or episode that has taken its place; `item` is the server's detail of `to`.
   * An unfinished one starts over. Does nothing when `to` has a download of its own.
   */
  handOver(from: PlayableRef, to: PlayableRef, item: ItemDetail): void
  /** A complete download, with one source per track. */
  local(ref: PlayableRef): { playable: Playable; sources: MediaSource[] } | null
  /** Looks at a complete download's files, and marks it failed when one is lost. Never rejects. */
  verify(ref: PlayableRef): Promise<void>
  /** The details kept with an item's downloads; a show holds only its downloaded episodes. */
  kept(ref: ItemRef): ItemDetail | null
  /** The cover kept with an item's downloads. */
  cover(ref: ItemRef): MediaSource | null
  /** Brings the kept details and covers of an account up to date. Never rejects. */
  refresh(accountId: string): Promise<void>
}

/** What automatic downloads need beyond the listener's commands. */
export interface DownloadUpkeep {
  add(ref: PlayableRef): void
  /** Removes a download without holding it against the item. */
  evict(ref: PlayableRef): Promise<void>
  /** Whether the listener removed this item's download and has not asked for it since. */
  isDeclined(ref: PlayableRef): boolean
}

export interface AutomaticDownloads {
  /** How many wanted books and episodes do not fit within the storage limit. */
  overLimit: ReadableAtom<number>
}
