import * as v from 'valibot'

/** When it was last changed, on the server's clock, and its value. Null says that it was removed. */
export const entrySchema = v.tuple([v.pipe(v.number(), v.finite()), v.unknown()])

export type Entry = v.InferOutput<typeof entrySchema>
/** By `<kind>/<id>`. */
export type Entries = Readonly<Record<string, Entry>>

/** A device that was away for longer may bring back what was removed meanwhile. */
const REMOVALS_KEPT_MS = 90 * 24 * 3_600_000

const textOf = (value: unknown) => JSON.stringify(value)

/** The later stands. A tie goes by the value, so that every device picks the same. */
function replaces([atMs, value]: Entry, other: Entry | undefined): boolean {
  if (!other || atMs !== other[0]) return !other || atMs > other[0]
  return textOf(value) > textOf(other[1])
}

/** Entry by entry. Neither the order nor the number of merges changes the result. */
export function mergeEntries(ours: Entries, theirs: Entries): Entries {
  const newer = Object.entries(theirs).filter(([key, entry]) => replaces(entry, ours[key]))
  return newer.length === 0 ? ours : { ...ours, ...Object.fromEntries(newer) }
}

export const isCoveredBy = (ours: Entries, theirs: Entries) => mergeEntries(theirs, ours) === theirs

export function withoutOldRemovals(entries: Entries, nowMs: number): Entries {
  const isKept = ([atMs, value]: Entry) => value !== null || nowMs - atMs < REMOVALS_KEPT_MS
  return Object.fromEntries(Object.entries(entries).filter(([, entry]) => isKept(entry)))
}

/** One kind's values, by id. */
export function valuesOf(entries: Entries, kind: string): Map<string, unknown> {
  const prefix = `${kind}/`
  const ofKind = Object.entries(entries).filter(
    ([key, [, value]]) => key.startsWith(prefix) && value !== null,
  )
  return new Map(ofKind.map(([key, [, value]]) => [key.slice(prefix.length), value]))
}

/** With one kind's values made `values`. An edit always outdates what it was made on, whatever the clocks say. */
export function withValues(
  entries: Entries,
  kind: string,
  values: Map<string, unknown>,
  atMs: number,
): Entries {
  const before = valuesOf(entries, kind)
  const edits = [...new Set([...before.keys(), ...values.keys()])]
    .filter((id) => textOf(before.get(id)) !== textOf(values.get(id)))
    .map((id): [string, Entry] => {
      const key = `${kind}/${id}`
      return [key, [Math.max(atMs, (entries[key]?.[0] ?? 0) + 1), values.get(id) ?? null]]
    })
  return mergeEntries(entries, Object.fromEntries(edits))
}
