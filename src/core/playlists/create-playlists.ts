import type { Foundation } from '../foundation'
import { cleanName, entryKey, nameProblem, type PlaylistEntry } from '../model/playlist'
import type { Sync } from '../sync/contract'
import { applyEdits, holds, NO_EDITS, without, type PlaylistEdits } from './edits'
import type { Playlists } from './contract'
import { trackLostPlaylists } from './lost-playlists'
import { blankRow, playlistRowSchema, type PlaylistRow } from './playlist-row'
import { createPlaylistSync } from './playlist-sync'
import { mergeDuplicates } from './duplicates'

function checkedName(typed: string): string {
  const problem = nameProblem(typed)
  if (problem) throw new RangeError(`Not a playlist name: ${problem}`)
  return cleanName(typed)
}

function keysWith(entries: PlaylistEntry[], entry: PlaylistEntry, index: number): string[] {
  const keys = without(entries, entry).map(entryKey)
  keys.splice(Math.max(index, 0), 0, entryKey(entry))
  return keys
}

export function createPlaylists(base: Foundation, { sync }: { sync: Sync }): Playlists {
  const rows = base.store.table('playlists', playlistRowSchema)
  const watchForDuplicate = mergeDuplicates(base, rows, () => playlists)
  const followServer = trackLostPlaylists(rows, sync.losses, watchForDuplicate)
  const { part, failures, isKnown, onStatePlaylists } = createPlaylistSync(base, rows, followServer)
  sync.add(part)

  function save(row: PlaylistRow, unsent: PlaylistEdits) {
    const beforeEdits = row.unsent || row.serverId === null ? row.beforeEdits : row
    rows.set(row.id, { ...row, ...applyEdits(row, unsent), unsent, beforeEdits })
    void sync.push(row.accountId)
  }

  function edit(
    id: string,
    change: (unsent: PlaylistEdits, entries: PlaylistEntry[]) => Partial<PlaylistEdits> | null,
  ) {
    const row = rows.get(id)
    const unsent = row?.unsent ?? NO_EDITS
    const more = row && change(unsent, row.entries)
    if (more) save(row, { ...unsent, ...more })
  }

  const playlists: Playlists = {
    rows,
    failures,
    isKnown,
    onStatePlaylists,
    create(accountId, libraryId, name, entries = []) {
      const row = blankRow(accountId, libraryId, base.ports.device.newId())
      save(row, { ...NO_EDITS, name: checkedName(name), added: entries })
      return row.id
    },
    recreate(accountId, libraryId, name, entries) {
      const row = { ...blankRow(accountId, libraryId, base.ports.device.newId()), offeredName: name }
      watchForDuplicate(row.id)
      save(row, { ...NO_EDITS, name, added: entries })
    },
    rename: (id, name) => edit(id, () => ({ name: checkedName(name) })),
    add: (id, entry, atIndex) =>
      edit(id, ({ added, removedKeys, orderedKeys }, entries) => {
        if (holds(entries, entry)) return null
        // The server may still hold a removed entry at its old place.
        const needsPlacing = atIndex !== undefined || removedKeys.includes(entryKey(entry))
        return {
          added: [...added, entry],
          removedKeys: removedKeys.filter((key) => key !== entryKey(entry)),
          orderedKeys: needsPlacing ? keysWith(entries, entry, atIndex ?? entries.length) : orderedKeys,
        }
      }),
    move: (id, entry, toIndex) =>
      edit(id, (_, entries) => ({ orderedKeys: keysWith(entries, entry, toIndex) })),
    removeEntry: (id, entry) =>
      edit(id, ({ added, removedKeys }) => ({
        added: without(added, entry),
        removedKeys: [...removedKeys, entryKey(entry)],
      })),
    remove: (id) => edit(id, () => ({ deleted: true })),
  }
  return playlists
}
