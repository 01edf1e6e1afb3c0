import { entryKey, type PlaylistEntry } from '../model/playlist'
import { itemKeyOf, keyOf, type PlayableRef } from '../model/refs'
import { displace } from './displaced-playlist-entries'
import type { Target } from './item-lookup'
import type { RestoreServices } from './services'
import type { Move, RestoreTables } from './tables'

export function moveOf(from: PlayableRef, { playable }: Target, state: Move['state']): Move {
  const toEntry: PlaylistEntry = { ...playable, ...playable.ref }
  return { from, to: playable.ref, toLibraryId: playable.libraryId, toEntry, state }
}

/** Gives all that hangs on one item to another. Playlists follow afterwards, when the order of all is known. */
export function carryOver(
  services: RestoreServices,
  tables: RestoreTables,
  from: PlayableRef,
  target: Target,
) {
  const { progress, bookmarks, playlists, shows, downloads } = services
  const { item, playable } = target
  const to = playable.ref

  progress.carryOver(from, to, playable.durationSec)
  bookmarks.carryOver(from, to)
  services.carryOver(from, playable)
  progress.leaveBehind(from, to)
  downloads.carryOver(from, to, item)

  const preference = shows.rows.get(itemKeyOf(from))
  if (preference && !shows.rows.get(itemKeyOf(to))) {
    const { accountId, itemId, ...choices } = preference
    shows.change(to, choices)
    shows.change({ accountId, itemId }, { autoDownloadCount: 0 })
  }
  for (const playlist of playlists.rows.all()) {
    const entry = playlist.entries.find((held) => entryKey(held) === entryKey(from))
    if (entry && playlist.accountId === from.accountId && !playlist.gone) displace(tables, playlist, entry)
  }
  tables.moves.set(keyOf(from), moveOf(from, target, 'done'))
}
