import * as v from 'valibot'
import { playlistEntrySchema, type ServerPlaylist } from '../model/playlist'
import { applyEdits, editsSchema, NO_EDITS } from './edits'

export const playlistRowSchema = v.object({
  id: v.string(),
  accountId: v.string(),
  libraryId: v.string(),
  /** With `entries` and `gone`: the server's version with the unsent edits applied. */
  name: v.string(),
  entries: v.array(playlistEntrySchema),
  gone: v.boolean(),
  serverId: v.nullable(v.string()),
  /** The name under which the server was asked to create it, until its id is known. */
  offeredName: v.nullable(v.string()),
  unsent: v.nullable(editsSchema),
  /** The server's version, kept while there are unsent edits so that they can be discarded. */
  beforeEdits: v.optional(
    v.nullable(v.object({ name: v.string(), entries: v.array(playlistEntrySchema) })),
    null,
  ),
})

export type PlaylistRow = v.InferOutput<typeof playlistRowSchema>

export function blankRow(accountId: string, libraryId: string, ownId: string): PlaylistRow {
  const content = { name: '', entries: [], gone: false }
  const standing = { serverId: null, offeredName: null, unsent: null, beforeEdits: null }
  return { id: `${accountId}/${ownId}`, accountId, libraryId, ...content, ...standing }
}

export function rebased(row: PlaylistRow, server: ServerPlaylist): PlaylistRow {
  const shown = applyEdits(server, row.unsent ?? NO_EDITS)
  return {
    ...row,
    ...shown,
    serverId: server.serverId,
    offeredName: null,
    beforeEdits: row.unsent && server,
  }
}

/** For a playlist that the server no longer has. What was added here meanwhile starts it anew. */
export function orphaned(row: PlaylistRow): PlaylistRow | null {
  if (!row.unsent || row.gone || row.unsent.added.length === 0) return null
  const unsent = { ...row.unsent, name: row.name }
  return {
    ...row,
    ...applyEdits({ name: row.name, entries: [] }, unsent),
    unsent,
    serverId: null,
    beforeEdits: null,
  }
}
