import * as v from 'valibot'
import type { PlaylistEntry, ServerPlaylist } from '../model/playlist'
import type { Connection } from './connection'
import { listOf, readAs } from './fields'
import { readEpisode, readListRow } from './library-items'
import { pathUnder } from './paths'
import { readStatePlaylist } from './state-playlists'

const entrySchema = v.pipe(
  v.object({
    libraryItemId: v.string(),
    episodeId: v.nullish(v.string(), null),
    libraryItem: v.optional(v.unknown()),
    episode: v.optional(v.unknown()),
  }),
  v.transform((found): PlaylistEntry => {
    const row = readListRow(found.libraryItem)
    const episode = readEpisode(found.episode)
    return {
      itemId: found.libraryItemId,
      episodeId: found.episodeId,
      title: (episode ?? row?.item)?.title ?? '',
      byline: (episode ? row?.item.title : row?.joined.authors) ?? '',
      durationSec: (episode ?? row?.item)?.durationSec ?? 0,
      coverVersion: row?.item.coverVersion ?? null,
    }
  }),
)

const schema = v.pipe(
  v.object({ id: v.string(), libraryId: v.string(), name: v.string(), items: listOf(entrySchema) }),
  v.transform(({ id, libraryId, name, items }): ServerPlaylist => ({
    serverId: id,
    libraryId,
    name,
    entries: items,
  })),
)

/** Those that carry the shared state are no playlists to the listener. */
const listSchema = v.pipe(
  v.object({ playlists: v.array(v.unknown()) }),
  v.transform(({ playlists }) => ({
    playlists: playlists.flatMap((input) => (readStatePlaylist(input) ? [] : (readAs(schema, input) ?? []))),
    statePlaylists: playlists.flatMap((input) => readStatePlaylist(input) ?? []),
  })),
)

const PATH = '/api/playlists'
const wireEntry = ({ itemId, episodeId }: PlaylistEntry) => ({
  libraryItemId: itemId,
  ...(episodeId !== null && { episodeId }),
})

/** The server strips tags from a name and decodes its entities once. Before 2.33.1 it does neither. */
const escaped = (name: string) =>
  /<[a-z/!?]|&#?\w/i.test(name) ? name.replace(/&/g, '&amp;').replace(/</g, '&lt;') : name

/** Whether a playlist that was created under `name` may have come to be called `serverName`. */
export const isSentAs = (name: string, serverName: string) =>
  serverName === name || serverName === escaped(name)

export function playlistApi(connection: Connection) {
  const patchName = (serverId: string, name: string) =>
    connection.request({ method: 'PATCH', path: pathUnder(PATH, serverId), body: { name }, schema })

  return {
    list: (etag: string | null) => connection.requestIfChanged({ path: PATH, schema: listSchema }, etag),
    /** Empty, since one deleted book among the entries would have the whole playlist refused. Not safe to repeat. */
    create: (libraryId: string, name: string) =>
      connection.request({
        method: 'POST',
        path: PATH,
        body: { libraryId, name: escaped(name), items: [] },
        schema,
      }),
    async rename(serverId: string, name: string) {
      const renamed = await patchName(serverId, escaped(name))
      return renamed.name !== name && renamed.name === escaped(name) ? patchName(serverId, name) : renamed
    },
    /** It must name exactly the entries that the server has. */
    reorder: (serverId: string, entries: PlaylistEntry[]) =>
      connection.request({
        method: 'PATCH',
        path: pathUnder(PATH, serverId),
        body: { items: entries.map(wireEntry) },
        schema,
      }),
    add: (serverId: string, entry: PlaylistEntry) =>
      connection.request({
        method: 'POST',
        path: pathUnder(PATH, serverId, 'item'),
        body: wireEntry(entry),
        schema,
      }),
    /** Not the batch route, which leaves gaps in the order that misplace the next entry added. */
    removeEntry: (serverId: string, { itemId, episodeId }: PlaylistEntry) =>
      connection.request({
        method: 'DELETE',
        path: pathUnder(PATH, serverId, 'item', itemId, episodeId),
        schema,
      }),
    remove: (serverId: string) => connection.request({ method: 'DELETE', path: pathUnder(PATH, serverId) }),
  }
}

export type PlaylistApi = ReturnType<typeof playlistApi>
