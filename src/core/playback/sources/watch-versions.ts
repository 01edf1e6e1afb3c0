import type { ItemDetail, Playable } from '../../model/item'
import { playableOf } from '../../model/playable'
import { keyOf, type PlayableRef } from '../../model/refs'
import type { Unsubscribe } from '../../async/emitter'
import type { PlaybackServices } from '../services'
import type { Versions } from '../state'

export function versionsOf(
  { downloads }: PlaybackServices,
  ref: PlayableRef,
  server: Playable | null,
): Versions {
  const download = downloads.local(ref)?.playable ?? null
  const isDownloadChanged = download !== null && downloads.rows.get(keyOf(ref))?.onServer === 'changed'
  return { download, server, isDownloadChanged }
}

/** Reports edits to an item, a change of its files, and a download that comes or goes. */
export function watchVersions(
  services: PlaybackServices,
  ref: PlayableRef,
  first: Versions,
  onChange: (versions: Versions) => void,
): Unsubscribe {
  const { downloads, libraries } = services
  let { server } = first
  let isWatching = true

  const report = () => isWatching && onChange(versionsOf(services, ref, server))

  function take(item: ItemDetail) {
    server = playableOf(item, ref) ?? server
    report()
  }

  // Without the server's version, the end of a changed download is never taken for the item's end.
  if (first.isDownloadChanged) libraries.details.get(ref).then(take, () => {})
  const stopDownloads = downloads.rows.watch(keyOf(ref), report)
  const stopDetails = libraries.details.onRefreshed(({ accountId, item }) => {
    if (accountId === ref.accountId && item.id === ref.itemId) take(item)
  })
  return () => {
    isWatching = false
    stopDownloads()
    stopDetails()
  }
}
