import { entryRef, type Playlist } from '../model/playlist'
import { statusOf } from '../model/progress'
import { keyOf, type PlayableRef } from '../model/refs'
import { canPlayNow } from './can-play'
import type { Player } from './contract'
import type { UpNext } from './up-next/queue'
import type { PlaybackServices } from './services'

type Services = Pick<PlaybackServices, 'accounts' | 'downloads' | 'progress'> & {
  player: Player
  upNext: UpNext
}

/**
 * Plays one entry. Of the playlist, Up Next then holds only the unfinished entries after it, at its front.
 * Unless told, it starts with the first that is unfinished and can play now; a finished playlist plays again.
 */
export function playPlaylist(services: Services, playlist: Playlist, fromIndex?: number): Promise<void> {
  const { player, progress, upNext } = services
  const refs = playlist.entries.map((entry) => entryRef(playlist.accountId, entry))
  const isUnfinished = (ref: PlayableRef) => statusOf(progress.rows.get(keyOf(ref))) !== 'finished'
  const due = refs.some(isUnfinished) ? refs.filter(isUnfinished) : refs
  const first =
    fromIndex === undefined ? (due.find((ref) => canPlayNow(services, ref)) ?? due[0]) : refs[fromIndex]
  if (!first) return Promise.resolve()
  if (canPlayNow(services, first)) {
    const following = refs.slice(refs.indexOf(first) + 1).filter((ref) => due.includes(ref))
    upNext.remove(...refs)
    upNext.playNext(following)
  }
  return player.play(first)
}
