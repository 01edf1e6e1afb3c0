import { map } from 'nanostores'
import type { Connection } from '../api/connection'
import { failureOf, type ServerFailure } from '../api/errors'
import { isSentAs, playlistApi, type PlaylistApi } from '../api/playlists'
import { readStatePlaylist, type StatePlaylist } from '../api/state-playlists'
import { createEmitter } from '../async/emitter'
import type { Foundation } from '../foundation'
import type { ServerPlaylist } from '../model/playlist'
import type { Table } from '../store/table'
import type { SyncPart, UnsentChange } from '../sync/contract'
import { openEtags } from '../sync/etags'
import type { FollowServer } from './lost-playlists'
import { blankRow, orphaned, rebased, type PlaylistRow } from './playlist-row'
import { sendEdits } from './send-edits'
import { isNamesake } from './duplicates'

export function createPlaylistSync(
  { store }: Foundation,
  rows: Table<PlaylistRow>,
  followServer: FollowServer,
) {
  const etags = openEtags(store, 'playlists')
  const failures = map<Record<string, ServerFailure | null>>({})
  const statePlaylists = createEmitter<{ accountId: string; listed: StatePlaylist[] }>()
  const rowsOf = (accountId: string) => rows.all().filter((row) => row.accountId === accountId)

  const replace = (row: PlaylistRow, next: PlaylistRow | null) =>
    next ? rows.set(row.id, next) : rows.remove(row.id)

  function absorb(accountId: string, playlists: ServerPlaylist[]) {
    const unclaimed = new Map(playlists.map((playlist) => [playlist.serverId, playlist]))
    const knownIds = new Set(rowsOf(accountId).map((row) => row.serverId))
    // A new playlist under the name of one that is gone is that one, put back by another device.
    const successorOf = (row: PlaylistRow) =>
      [...unclaimed.values()].find(
        (other) => !row.gone && !knownIds.has(other.serverId) && isNamesake(row, other),
      )
    for (const row of rowsOf(accountId)) {
      if (row.serverId === null) continue
      const server = unclaimed.get(row.serverId) ?? successorOf(row) ?? null
      replace(row, followServer(row, playlists, server, etags.unchangedSinceMs(accountId)))
      if (server) unclaimed.delete(server.serverId)
    }
    for (const playlist of unclaimed.values()) {
      // A new playlist under a name that we offered is ours: the reply to its creation was lost.
      const ours = rowsOf(accountId).find(
        ({ offeredName, libraryId }) =>
          offeredName !== null && isSentAs(offeredName, playlist.name) && libraryId === playlist.libraryId,
      )
      const row = ours ?? blankRow(accountId, playlist.libraryId, playlist.serverId)
      rows.set(row.id, rebased(row, playlist))
    }
  }

  async function read(connection: Connection, etag: string | null): Promise<ServerPlaylist[]> {
    const { accountId } = connection
    try {
      const changed = await playlistApi(connection).list(etag)
      if (changed) {
        store.transaction(() => {
          absorb(accountId, changed.reply.playlists)
          etags.set(accountId, changed.etag, connection.serverNowMs())
        })
        statePlaylists.emit({ accountId, listed: changed.reply.statePlaylists })
      }
      failures.setKey(accountId, null)
      return changed?.reply.playlists ?? []
    } catch (error) {
      failures.setKey(accountId, failureOf(error))
      throw error
    }
  }

  async function createOnServer(api: PlaylistApi, row: PlaylistRow) {
    rows.update(row.id, { offeredName: row.name })
    // Unless the offer is on disk, a kill during the request would make a second playlist.
    if (!(await store.flush())) throw new Error('A new playlist could not be saved on the device')
    const created = await api.create(row.libraryId, row.name)
    rows.update(row.id, { serverId: created.serverId, offeredName: null })
    return created
  }

  async function send(connection: Connection, id: string) {
    const api = playlistApi(connection)
    const playlists = await read(connection, null)
    // Another device may undo these edits, which would bring back the very list that the tag stands for.
    etags.set(connection.accountId, null)
    const row = rows.get(id)
    if (!row?.unsent) return
    const found = playlists.find(({ serverId }) => serverId === row.serverId)
    if (!found && row.gone) return rows.remove(id)
    const server = await sendEdits(api, found ?? (await createOnServer(api, row)), row.unsent)
    const latest = rows.get(id)
    if (!latest) return
    const editedMeanwhile = JSON.stringify(latest.unsent) !== JSON.stringify(row.unsent)
    const sent = { ...latest, unsent: editedMeanwhile ? latest.unsent : null }
    // An entry that the server would not take may be for an item that has a new id.
    replace(sent, server ? followServer(sent, playlists, server, null) : orphaned(sent))
  }

  function discard({ id, accountId, beforeEdits }: PlaylistRow) {
    store.transaction(() => {
      if (beforeEdits) rows.update(id, { ...beforeEdits, gone: false, unsent: null, beforeEdits: null })
      else rows.remove(id)
      etags.set(accountId, null)
    })
  }

  function changeOf(row: PlaylistRow): UnsentChange {
    const edit = row.gone ? 'deleted' : row.serverId === null ? 'created' : 'edited'
    return {
      id: `playlist/${row.id}`,
      version: JSON.stringify(row.unsent),
      subject: { kind: 'playlist', name: row.name, edit },
      send: (connection) => send(connection, row.id),
      discard: () => discard(row),
    }
  }

  const part: SyncPart = {
    pull: async (connection) => void (await read(connection, etags.get(connection.accountId))),
    unsent: (accountId) => rowsOf(accountId).flatMap((row) => (row.unsent ? changeOf(row) : [])),
    changedElsewhere: ['playlist_added', 'playlist_updated', 'playlist_removed'],
    concerns: (event, payload) => event !== 'playlist_updated' || !readStatePlaylist(payload),
  }

  const isKnown = (accountId: string) => etags.get(accountId) !== null || failures.get()[accountId] === null
  return { part, failures, isKnown, onStatePlaylists: statePlaylists.listen }
}
