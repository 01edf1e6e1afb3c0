import type { WantToListen } from '../browse/want-to-listen'
import type { Player } from '../playback/contract'
import type { PlaybackServices } from '../playback/services'
import type { UpNext } from '../playback/up-next/queue'
import type { Podcasts } from '../podcasts/create-podcasts'

export interface TripServices extends PlaybackServices {
  wantToListen: Pick<WantToListen, 'itemIds'>
  player: Pick<Player, 'listenSecOf'>
  upNext: Pick<UpNext, 'entriesOf'>
  podcasts: Pick<Podcasts, 'shelvesOf'>
}
