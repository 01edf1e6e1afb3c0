import * as v from 'valibot'
import { playlistEntrySchema } from '../model/playlist'
import { refFields } from '../model/refs'
import type { UserStore } from '../store/user-store'
import { openSavedIdentities } from './saved-identities'

const moveSchema = v.object({
  from: v.object(refFields),
  to: v.object(refFields),
  toLibraryId: v.string(),
  toEntry: playlistEntrySchema,
  state: v.picklist(['proposed', 'declined', 'accepted', 'done']),
})

/** An item that is taken to have a new id. */
export type Move = v.InferOutput<typeof moveSchema>

const displacedEntrySchema = v.object({
  accountId: v.string(),
  playlistId: v.string(),
  playlistName: v.string(),
  index: v.number(),
  entry: playlistEntrySchema,
})

/** Where an item stood in a playlist, until its new id is known. */
export type DisplacedEntry = v.InferOutput<typeof displacedEntrySchema>

const replacementSchema = v.object({
  state: v.picklist(['declined', 'accepted', 'partly-done', 'acknowledged']),
  unmatchedCount: v.number(),
})

const restoreSchema = v.object({
  atMs: v.number(),
  /** False from the server's announcement until its lists have been compared. */
  isReviewed: v.boolean(),
})

export const singleRowId = (accountId: string) => `${accountId}/only`

export type RestoreTables = ReturnType<typeof openRestoreTables>

export function openRestoreTables(store: UserStore) {
  return {
    identities: openSavedIdentities(store),
    /** By `keyOf(from)`. */
    moves: store.table('moves', moveSchema),
    displacedEntries: store.table('displacedEntries', displacedEntrySchema),
    /** By `singleRowId`: how far carrying over from a replaced account has come. Without a row, it is proposed. */
    replacements: store.table('replacements', replacementSchema),
    /** By `singleRowId`: a restored backup whose losses may yet show. */
    restores: store.table('restores', restoreSchema),
  }
}
