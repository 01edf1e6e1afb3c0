import type { Accounts } from '../accounts/contract'
import type { Bookmarks } from '../bookmarks/contract'
import type { Downloads } from '../downloads/contract'
import type { Items } from '../items/create-items'
import type { Libraries } from '../catalogue/contract'
import type { ShowPreferences } from '../podcasts/show-preferences'
import type { Playable } from '../model/item'
import type { PlayableRef } from '../model/refs'
import type { Player } from '../playback/contract'
import type { UpNext } from '../playback/up-next/queue'
import type { Playlists } from '../playlists/contract'
import type { EpisodeIndex } from '../podcasts/episodes/episode-index'
import type { ProgressService } from '../progress/contract'
import type { Sync } from '../sync/contract'

export interface SyncServices {
  accounts: Accounts
  sync: Sync
}

export interface RestoreServices extends SyncServices {
  episodes: Pick<EpisodeIndex, 'known'>
  progress: ProgressService
  bookmarks: Bookmarks
  playlists: Playlists
  libraries: Libraries
  shows: ShowPreferences
  items: Items
  downloads: Downloads
  player: Player
  upNext: UpNext
  /** Moves an item's speed, its turn in Up Next and its being loaded. */
  carryOver(from: PlayableRef, to: Playable): void
}
