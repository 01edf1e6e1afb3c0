import type { PlayableRef } from '../model/refs'
import type { Rows } from '../store/table'

export const MAX_BOOKMARK_TITLE_LENGTH = 500

export interface Bookmark {
  /** Whole seconds. With the item, it identifies the bookmark. */
  timeSec: number
  title: string
}

export interface Bookmarks {
  /** By `keyOf(ref)`, in order of time. */
  rows: Rows<PlayableRef & { marks: Bookmark[] }>
  /** Leaves a bookmark that is already at that second as it is. */
  add(ref: PlayableRef, positionSec: number, title: string): void
  rename(ref: PlayableRef, timeSec: number, title: string): void
  remove(ref: PlayableRef, timeSec: number): void
  /** Gives an item's bookmarks to the item that has taken its place. */
  carryOver(from: PlayableRef, to: PlayableRef): void
}
