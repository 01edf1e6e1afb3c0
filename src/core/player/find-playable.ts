import type { Playable } from '../model/item'
import { playableOf } from '../model/playable'
import type { PlayableRef } from '../model/refs'
import { PlaybackError } from './failures'
import type { PlaybackServices } from './services'

/** From the download, else the saved details, else the server. */
export async function findPlayable(
  { accounts, downloads, libraries }: PlaybackServices,
  ref: PlayableRef,
): Promise<Playable> {
  const local = downloads.local(ref)
  if (local) return local.playable
  if (accounts.connection(ref.accountId).status.get() === 'offline') throw new PlaybackError('not-downloaded')
  // The saved details may be older than the episode.
  const playable =
    playableOf(await libraries.details.get(ref), ref) ?? playableOf(await libraries.details.refresh(ref), ref)
  if (!playable) throw new PlaybackError('no-audio')
  return playable
}
