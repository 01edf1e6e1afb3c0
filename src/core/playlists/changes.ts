import * as v from 'valibot'
import { entryKey, playlistEntrySchema, type PlaylistContent, type PlaylistEntry } from '../model/playlist'

/** What was done to a playlist here. Applying it twice is the same as once, so a lost reply does no harm. */
export const changesSchema = v.object({
  name: v.nullable(v.string()),
  added: v.array(playlistEntrySchema),
  removedKeys: v.array(v.string()),
  orderedKeys: v.array(v.string()),
  deleted: v.boolean(),
})

export type Changes = v.InferOutput<typeof changesSchema>

export const NO_CHANGES: Changes = { name: null, added: [], removedKeys: [], orderedKeys: [], deleted: false }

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

export function applyChanges(base: PlaylistContent, changes: Changes): PlaylistContent & { gone: boolean } {
  const kept = base.entries.filter((entry) => !changes.removedKeys.includes(entryKey(entry)))
  const entries = [...kept, ...changes.added.filter((entry) => !holds(kept, entry))]
  return {
    name: changes.name ?? base.name,
    entries: inOrder(entries, changes.orderedKeys),
    gone: changes.deleted || (entries.length === 0 && changes.removedKeys.length > 0),
  }
}
