import { hasStatus } from '../api/errors'
import type { PlaylistApi } from '../api/playlists'
import { entryKey, type ServerPlaylist } from '../model/playlist'
import { applyEdits, holds, inOrder, type PlaylistEdits } from './edits'

/** Sends only what the server's version still lacks. Null when the playlist is no more. */
export async function sendEdits(
  api: PlaylistApi,
  found: ServerPlaylist,
  edits: PlaylistEdits,
): Promise<ServerPlaylist | null> {
  const { serverId } = found
  let server = found
  const staysEmpty = found.entries.length === 0 && applyEdits(found, edits).gone
  if (edits.deleted || staysEmpty) return api.remove(serverId).then(() => null)

  // Before the removals, since the server deletes a playlist with its last entry.
  for (const entry of edits.added.filter((added) => !holds(found.entries, added))) {
    try {
      server = await api.add(serverId, entry)
    } catch (error) {
      // The entry is there already, or has left the library.
      if (!hasStatus(error, 400)) throw error
    }
  }
  for (const entry of server.entries.filter((held) => edits.removedKeys.includes(entryKey(held)))) {
    server = await api.removeEntry(serverId, entry)
    if (server.entries.length === 0) return null
  }
  if (edits.name !== null && edits.name !== server.name) server = await api.rename(serverId, edits.name)
  const { entries } = server
  const ordered = inOrder(entries, edits.orderedKeys)
  return ordered.some((entry, index) => entry !== entries[index]) ? api.reorder(serverId, ordered) : server
}
