import type { Accounts } from '../accounts/contract'
import type { Unsubscribe } from '../async/emitter'
import type { Search } from '../browse/search/create-search'
import type { Libraries } from '../catalogue/contract'
import type { Downloads } from '../downloads/contract'
import type { Items } from '../items/create-items'
import type { PlayableRef } from '../model/refs'
import type { Player, Remote } from '../playback/contract'
import type { UpNext } from '../playback/up-next/queue'
import type { createPodcasts } from '../podcasts/create-podcasts'
import type { ShowPreferences } from '../podcasts/show-preferences'
import type { CarCommand } from '../ports'
import type { ProgressService } from '../progress/contract'
import type { Sync } from '../sync/contract'

export interface CarEntry {
  /** Stays the same across starts, since a car may keep it. */
  id: string
  ref: PlayableRef
  title: string
  byline: string
  leftSec: number
  isBegun: boolean
}

/** Across all libraries of the active account. Each holds only what can play now. */
export type CarLists = Record<'continue' | 'upNext' | 'downloads' | 'books' | 'episodes', CarEntry[]>

export type CarProblem =
  'signed-out' | 'not-found' | 'nothing-to-play' | 'not-downloaded' | 'unreachable' | 'unplayable'

export type CarOutcome = 'playing' | CarProblem

/** Nothing here needs a screen or asks a question, and nothing runs until it is called. */
export interface Car {
  /** Calls `listener` with the lists soon, and whenever they may have changed. */
  watchLists(listener: (lists: CarLists) => void): Unsubscribe
  /** Null for a command that chooses nothing to play, or that a later one has overtaken. Never rejects. */
  obey(command: CarCommand): Promise<CarOutcome | null>
}

export interface CarServices {
  accounts: Accounts
  libraries: Libraries
  progress: ProgressService
  downloads: Downloads
  items: Items
  search: Search
  shows: ShowPreferences
  podcasts: Pick<ReturnType<typeof createPodcasts>, 'shelvesOf'>
  player: Player
  remote: Remote
  upNext: UpNext
  sync: Pick<Sync, 'refresh'>
  canPlay(ref: PlayableRef): boolean
}
