import type { Connection } from '../api/connection'
import { isOnServer } from '../api/progress'
import { entryKey, entryRef, playlistsIn, type Playlist, type PlaylistEntry } from '../model/playlist'
import { keyOf } from '../model/refs'
import type { Playlists } from '../playlists/contract'
import type { Losses } from '../sync/losses'
import type { DisplacedEntry, Move, RestoreTables } from './tables'

const rowIdOf = ({ playlistId, entry }: DisplacedEntry) => `${playlistId}/${entryKey(entry)}`

export function displace(
  { displacedEntries }: RestoreTables,
  { id, accountId, name, entries }: Pick<Playlist, 'id' | 'accountId' | 'name' | 'entries'>,
  entry: PlaylistEntry,
) {
  const row = { accountId, playlistId: id, playlistName: name, index: entries.indexOf(entry), entry }
  displacedEntries.set(rowIdOf(row), row)
}

/** The server takes a deleted item out of every playlist, and the playlist with its last. The item may be back under a new id. */
export async function setAsideDeletedEntries(losses: Losses, tables: RestoreTables, connection: Connection) {
  for (const loss of losses.of(connection.accountId)) {
    if (loss.kind !== 'playlist' || loss.isAsked) continue
    const missing = loss.entries.filter((entry) => loss.missingKeys.includes(entryKey(entry)))
    let goneCount = 0
    for (const entry of missing) {
      if (await isOnServer(connection, entryRef(loss.accountId, entry))) continue
      displace(tables, { ...loss, id: loss.playlistId }, entry)
      goneCount += 1
    }
    const isExplained = goneCount > 0 && goneCount === missing.length
    if (isExplained && losses.rows.get(loss.id) === loss) losses.note({ ...loss, isRemoved: false })
  }
}

/** A playlist holds one library's items, so an item that has changed library or account goes to one of the same name. */
function putInPlaylist(playlists: Playlists, displaced: DisplacedEntry, { to, toLibraryId, toEntry }: Move) {
  const { playlistId, playlistName, index, entry } = displaced
  const candidates = playlistsIn(playlists.rows.all(), to.accountId, toLibraryId)
  const target =
    candidates.find(({ id }) => id === playlistId) ?? candidates.find(({ name }) => name === playlistName)
  if (target) playlists.add(target.id, toEntry, index)
  else playlists.recreate(to.accountId, toLibraryId, playlistName, [toEntry])
  const isStillListed = playlists.rows
    .get(playlistId)
    ?.entries.some((held) => entryKey(held) === entryKey(entry))
  if (isStillListed && displaced.accountId === to.accountId) playlists.removeEntry(playlistId, entry)
}

/** In their old order, so that each finds its index free. */
export function placeDisplacedEntries(playlists: Playlists, { displacedEntries, moves }: RestoreTables) {
  for (const displaced of [...displacedEntries.all()].sort((a, b) => a.index - b.index)) {
    const move = moves.get(keyOf(entryRef(displaced.accountId, displaced.entry)))
    if (move?.state !== 'done') continue
    putInPlaylist(playlists, displaced, move)
    displacedEntries.remove(rowIdOf(displaced))
  }
}
