import type { Accounts } from '../accounts/contract'
import type { Downloads } from '../downloads/contract'
import type { Items } from '../items/create-items'
import type { Libraries } from '../catalogue/contract'
import type { ShowPreferences } from '../podcasts/show-preferences'
import type { EpisodeIndex } from '../podcasts/episodes/episode-index'
import type { ProgressService } from '../progress/contract'
import type { Sync } from '../sync/contract'

export interface PlaybackServices {
  accounts: Accounts
  sync: Pick<Sync, 'push'>
  progress: ProgressService
  libraries: Libraries
  downloads: Downloads
  items: Pick<Items, 'label' | 'cover'>
  shows: ShowPreferences
  episodes: Pick<EpisodeIndex, 'find'>
}
