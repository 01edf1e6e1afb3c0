import * as v from 'valibot'
import type { Connection } from './connection'
import { hasStatus } from './errors'
import { listOf, readAs, text, uncheckedList } from './fields'
import { librariesRequest } from './library-requests'
import { pathUnder } from './paths'

export const STATE_PLAYLIST_NAME = 'Audiobook Client sync'
/** The state follows this in the description. */
export const STATE_MARK = 'audiobook-client-state:'

/** A playlist whose description carries what the account's devices share. */
export interface StatePlaylist {
  id: string
  description: string
  /** Someone has put books in it, with another client. */
  hasEntries: boolean
}

/** Either sign is enough, since another client can change the name or the description. */
const schema = v.pipe(
  v.object({ id: v.string(), name: text, description: text, items: uncheckedList }),
  v.check(
    ({ name, description, items }) =>
      description.includes(STATE_MARK) || (name === STATE_PLAYLIST_NAME && items.length === 0),
  ),
  v.transform(({ id, description, items }): StatePlaylist => ({
    id,
    description,
    hasEntries: items.length > 0,
  })),
)

/** Null for any other playlist. */
export const readStatePlaylist = (input: unknown) => readAs(schema, input)

const PATH = '/api/playlists'
const nullWhenGone = (error: unknown) => (hasStatus(error, 403, 404) ? null : Promise.reject(error))

export function statePlaylistApi(connection: Connection) {
  return {
    async list() {
      const reply = await connection.request({ path: PATH, schema: v.object({ playlists: listOf(schema) }) })
      return reply.playlists
    },
    get: (id: string) =>
      connection
        .request({ path: pathUnder(PATH, id), schema: v.unknown() })
        .then(readStatePlaylist, nullWhenGone),
    /** A playlist has to be in a library, and any will do. Null when the account has none. */
    async create(description: string) {
      const [library] = (await connection.request(librariesRequest)).libraries
      if (!library) return null
      const body = { libraryId: library.id, name: STATE_PLAYLIST_NAME, description, items: [] }
      return connection.request({ method: 'POST', path: PATH, body, schema })
    },
    /** Null when it is gone. */
    write: (id: string, description: string) =>
      connection
        .request({ method: 'PATCH', path: pathUnder(PATH, id), body: { description }, schema })
        .catch(nullWhenGone),
    remove: (id: string) =>
      connection.request({ method: 'DELETE', path: pathUnder(PATH, id) }).catch(nullWhenGone),
  }
}
