import { entryRef, type Playlist } from '../model/playlist'
import { keyOf, type PlayableRef } from '../model/refs'
import { canPlayNow } from '../player/can-play'
import type { Player, UpNext } from '../player/contract'
import type { PlaybackServices } from '../player/services'

type Services = Pick<PlaybackServices, 'accounts' | 'downloads' | 'progress'> & {
  player: Player
  upNext: UpNext
}

/**
 * Plays one entry and puts the unfinished ones after it at the front of Up Next.
 * Unless told, it starts with the first that is unfinished and can play now; a finished playlist plays again.
 */
export function playPlaylist(services: Services, playlist: Playlist, fromIndex?: number): Promise<void> {
  const refs = playlist.entries.map((entry) => entryRef(playlist.accountId, entry))
  const isUnfinished = (ref: PlayableRef) =>
    (services.progress.rows.get(keyOf(ref))?.finishedAtMs ?? null) === null
  const due = refs.some(isUnfinished) ? refs.filter(isUnfinished) : refs
  const first =
    fromIndex === undefined ? (due.find((ref) => canPlayNow(services, ref)) ?? due[0]) : refs[fromIndex]
  if (!first) return Promise.resolve()
  if (canPlayNow(services, first)) {
    services.upNext.playNext(refs.slice(refs.indexOf(first) + 1).filter((ref) => due.includes(ref)))
  }
  return services.player.play(first)
}
