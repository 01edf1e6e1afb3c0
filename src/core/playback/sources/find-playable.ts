import type { Playable } from '../../model/item'
import { playableOf, playableOfEpisode } from '../../model/playable'
import type { PlayableRef } from '../../model/refs'
import { PlaybackError } from './failures'
import type { PlaybackServices } from '../services'

async function findStreamed({ libraries, episodes }: PlaybackServices, ref: PlayableRef) {
  if (ref.episodeId !== null) {
    const found = await episodes.find(ref)
    return found && playableOfEpisode(found)
  }
  // The saved details may be older than the book's audio.
  return (
    playableOf(await libraries.details.get(ref), ref) ?? playableOf(await libraries.details.refresh(ref), ref)
  )
}

/** From the download, else the saved details, else the server. */
export async function findPlayable(services: PlaybackServices, ref: PlayableRef): Promise<Playable> {
  const { accounts, downloads } = services
  const local = downloads.local(ref)
  if (local) return local.playable
  if (accounts.connection(ref.accountId).status.get() === 'offline') throw new PlaybackError('not-downloaded')
  const playable = await findStreamed(services, ref)
  if (!playable) throw new PlaybackError('no-audio')
  return playable
}
