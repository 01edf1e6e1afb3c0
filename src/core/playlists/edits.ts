import * as v from 'valibot'
import { entryKey, playlistEntrySchema, type PlaylistContent, type PlaylistEntry } from '../model/playlist'

/** What was done to a playlist here. Applying it twice is the same as once, so a lost reply does no harm. */
export const editsSchema = v.object({
  name: v.nullable(v.string()),
  added: v.array(playlistEntrySchema),
  removedKeys: v.array(v.string()),
  orderedKeys: v.array(v.string()),
  deleted: v.boolean(),
})

export type PlaylistEdits = v.InferOutput<typeof editsSchema>

export const NO_EDITS: PlaylistEdits = {
  name: null,
  added: [],
  removedKeys: [],
  orderedKeys: [],
  deleted: false,
}

export const holds = (entries: readonly PlaylistEntry[], entry: PlaylistEntry) =>
  entries.some((other) => entryKey(other) === entryKey(entry))

export const without = (entries: readonly PlaylistEntry[], entry: PlaylistEntry) =>
  entries.filter((other) => entryKey(other) !== entryKey(entry))

/** Entries that the order does not name, such as another device's, keep their places. */
export function inOrder(entries: PlaylistEntry[], orderedKeys: string[]): PlaylistEntry[] {
  const ranks = new Map(orderedKeys.map((key, rank) => [key, rank]))
  const rankOf = (entry: PlaylistEntry) => ranks.get(entryKey(entry)) ?? -1
  const named = entries.filter((entry) => rankOf(entry) >= 0).sort((a, b) => rankOf(a) - rankOf(b))
  return entries.map((entry) => (rankOf(entry) >= 0 ? (named.shift() ?? entry) : entry))
}

export function applyEdits(base: PlaylistContent, edits: PlaylistEdits): PlaylistContent & { gone: boolean } {
  const remaining = base.entries.filter((entry) => !edits.removedKeys.includes(entryKey(entry)))
  const entries = [...remaining, ...edits.added.filter((entry) => !holds(remaining, entry))]
  return {
    name: edits.name ?? base.name,
    entries: inOrder(entries, edits.orderedKeys),
    gone: edits.deleted || (entries.length === 0 && edits.removedKeys.length > 0),
  }
}
