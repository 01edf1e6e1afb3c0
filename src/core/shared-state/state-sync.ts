import type { Connection } from '../api/connection'
import { STATE_MARK, statePlaylistApi, type StatePlaylist } from '../api/state-playlists'
import type { SyncPart } from '../sync/contract'
import { describe, hasNewerFormat } from './playlist-description'
import type { LocalState } from './local-state'

interface Fetched {
  playlists: StatePlaylist[]
  /** Those of them that are not among the playlists are gone. */
  askedIds: readonly string[]
}

/** Of several, every device keeps the same one. */
const inKeepingOrder = (playlists: readonly StatePlaylist[]) =>
  [...playlists].sort((a, b) => Number(b.hasEntries) - Number(a.hasEntries) || (a.id < b.id ? -1 : 1))

const sparesOf = (playlists: readonly StatePlaylist[]) =>
  playlists.slice(1).filter(({ hasEntries }) => !hasEntries)

/** The server lets the last write win. So each write follows a read, and whoever finds something missing writes again. */
export function createStateSync(local: LocalState, push: (accountId: string) => void) {
  const isOn = (accountId: string) => local.rowOf(accountId).choice === 'on'

  /** Gives whether the playlist to keep has to be written. */
  function takeAll(accountId: string, { playlists: found, askedIds }: Fetched): boolean {
    const playlists = inKeepingOrder(found)
    const foundIds = playlists.map(({ id }) => id)
    // Another device may have made one while these were on their way.
    const unreadIds = local
      .rowOf(accountId)
      .playlistIds.filter((id) => ![...askedIds, ...foundIds].includes(id))
    const isLacking = local.absorb(accountId, playlists) || !playlists[0]?.description.includes(STATE_MARK)
    const isUnsent = isLacking || sparesOf(playlists).length + unreadIds.length > 0
    local.update(accountId, { playlistIds: [...foundIds, ...unreadIds], isUnsent })
    return isLacking
  }

  /** The whole list repeats every book of every playlist, so it is the last resort. */
  async function fetchAll(connection: Connection): Promise<Fetched> {
    const api = statePlaylistApi(connection)
    const askedIds = local.rowOf(connection.accountId).playlistIds
    const known = await Promise.all(askedIds.map(api.get))
    const found = known.filter((playlist) => playlist !== null)
    const isComplete = found.length > 0 && found.length === known.length
    return { askedIds, playlists: inKeepingOrder(isComplete ? found : await api.list()) }
  }

  async function write(connection: Connection) {
    const { accountId } = connection
    const api = statePlaylistApi(connection)
    const fetched = await fetchAll(connection)
    if (!isOn(accountId)) return
    const { playlists } = fetched
    const isLacking = takeAll(accountId, fetched)
    const { entries, needsUpdate } = local.rowOf(accountId)
    if (needsUpdate) return
    const [kept] = playlists
    const description = describe(entries)
    const written = kept
      ? isLacking
        ? await api.write(kept.id, description)
        : kept
      : await api.create(description)
    if (!written) return void (kept && push(accountId))
    const spares = sparesOf(playlists)
    for (const { id } of spares) await api.remove(id)
    const left = playlists.slice(1).filter((playlist) => !spares.includes(playlist))
    if (isOn(accountId))
      takeAll(accountId, { playlists: [written, ...left], askedIds: playlists.map(({ id }) => id) })
  }

  async function remove(connection: Connection) {
    const { accountId } = connection
    const api = statePlaylistApi(connection)
    for (const { id, hasEntries, description } of await api.list())
      if (!hasEntries && !hasNewerFormat(description) && !isOn(accountId)) await api.remove(id)
    if (!isOn(accountId)) local.update(accountId, { playlistIds: [], isUnsent: false })
  }

  const part: SyncPart = {
    changedElsewhere: ['playlist_added', 'playlist_updated', 'playlist_removed'],
    async pull(connection) {
      if (!isOn(connection.accountId)) return
      const fetched = await fetchAll(connection)
      if (isOn(connection.accountId)) takeAll(connection.accountId, fetched)
    },
    unsent(accountId) {
      const { isUnsent, needsUpdate, choice } = local.rowOf(accountId)
      if (!isUnsent || needsUpdate) return []
      const change = {
        id: `shared-state/${accountId}`,
        version: choice,
        subject: { kind: 'shared-state', edit: choice === 'on' ? 'changed' : 'stopped' },
        send: (connection: Connection) => (isOn(accountId) ? write(connection) : remove(connection)),
        discard: () => local.update(accountId, { choice: 'off', entries: {}, isUnsent: false }),
      } as const
      return [change]
    },
  }
  return part
}
