import type { ItemDetail, Playable } from '../model/item'
import type { ItemRef, PlayableRef } from '../model/refs'
import type { MediaSource } from '../ports'
import type { Rows } from '../store/table'

export type DownloadState = 'queued' | 'downloading' | 'paused' | 'complete' | 'failed'

export interface Download {
  ref: PlayableRef
  libraryId: string
  title: string
  byline: string
  coverVersion: number | null
  durationSec: number
  state: DownloadState
  totalBytes: number
  addedAtMs: number
}

export interface Downloads {
  /** By `keyOf(ref)`, for all accounts. Rows change with the state, not with each byte. */
  rows: Rows<Download>
  /** Queues books or episodes. Those that are already there are left as they are. */
  add(refs: PlayableRef[]): void
  remove(ref: PlayableRef): Promise<void>
  removeAll(): Promise<void>
  /** A complete download, with one source per track. */
  local(ref: PlayableRef): { playable: Playable; sources: MediaSource[] } | null
  /** The details kept with an item's downloads; a show holds only its downloaded episodes. */
  kept(ref: ItemRef): ItemDetail | null
  /** The cover kept with an item's downloads. */
  cover(ref: ItemRef): MediaSource | null
}
