import type { Playable } from '../model/item'
import { playableOf } from '../model/playable'
import { keyOf } from '../model/refs'
import type { Unsubscribe } from '../model/signal'
import type { PlaybackServices } from './services'

/** Reports edits to an item, and changes of its files: a download that came or went, or a file replaced. */
export function watchPlayable(
  { downloads, libraries }: PlaybackServices,
  first: Playable,
  onChange: (playable: Playable, filesChanged: boolean) => void,
): Unsubscribe {
  const { ref } = first
  const filesOf = ({ tracks }: Playable) =>
    [downloads.local(ref) !== null, ...tracks.map(({ fileId }) => fileId)].join()
  let known = first
  let knownFiles = filesOf(first)

  function consider(streamed: Playable) {
    const next = downloads.local(ref)?.playable ?? streamed
    const filesChanged = filesOf(next) !== knownFiles
    if (!filesChanged && JSON.stringify(next) === JSON.stringify(known)) return
    known = next
    knownFiles = filesOf(next)
    onChange(next, filesChanged)
  }

  const stopDownloads = downloads.rows.watch(keyOf(ref), () => consider(known))
  const stopDetails = libraries.details.onRefreshed(({ accountId, item }) => {
    if (accountId === ref.accountId && item.id === ref.itemId) consider(playableOf(item, ref) ?? known)
  })
  return () => {
    stopDownloads()
    stopDetails()
  }
}
