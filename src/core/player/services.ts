import type { Accounts } from '../accounts/contract'
import type { Downloads } from '../downloads/contract'
import type { Libraries } from '../library/contract'
import type { ShowPreferences } from '../library/show-preferences'
import type { EpisodeIndex } from '../podcasts/episode-index'
import type { ProgressKeeper } from '../progress/contract'

export interface PlaybackServices {
  accounts: Accounts
  progress: ProgressKeeper
  libraries: Libraries
  downloads: Downloads
  shows: ShowPreferences
  episodes: Pick<EpisodeIndex, 'find'>
}
