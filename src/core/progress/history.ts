import * as v from 'valibot'
import type { UserStore } from '../store/user-store'
import { HISTORY_KINDS, type HistoryEntry, type HistoryKind } from './contract'
import { LONGEST_REPORT_GAP_MS, speedBetween } from './hand-off/other-device'

const MAX_ENTRIES = 100
const SAME_PLACE_SEC = 0.01
const PLACES_LEFT: HistoryKind[] = ['jumped', 'replaced', 'elsewhere']

const entrySchema = v.object({
  kind: v.picklist(HISTORY_KINDS),
  positionSec: v.number(),
  toSec: v.nullable(v.number()),
  atMs: v.number(),
  deviceName: v.optional(v.string()),
})

export function openHistory(store: UserStore) {
  const rows = store.table('history', v.object({ entries: v.array(entrySchema) }))
  return {
    rows,
    add(key: string, entry: HistoryEntry) {
      const earlier = rows.get(key)?.entries ?? []
      const entries = [entry, ...earlier.filter((other) => !supersedes(entry, other))]
      entries.sort((a, b) => b.atMs - a.atMs)
      if (entries.length > MAX_ENTRIES) entries.splice(leastMissed(entries), 1)
      rows.set(key, { entries })
    },
    /** For a device whose name was found after its place had been listed. */
    name(key: string, positionSec: number, deviceName: string) {
      const isFromIt = (entry: HistoryEntry) =>
        entry.kind === 'replaced'
          ? entry.toSec === positionSec
          : entry.kind === 'elsewhere' && entry.positionSec === positionSec
      const entries = rows
        .get(key)
        ?.entries.map((entry) => (isFromIt(entry) ? { ...entry, deviceName } : entry))
      if (entries) rows.set(key, { entries })
    },
  }
}

/** An old pause goes before a jump or a conflict does, but the recent half is always kept. */
function leastMissed(entries: HistoryEntry[]): number {
  const oldestPause = entries.map(({ kind }) => kind).lastIndexOf('paused')
  return oldestPause >= MAX_ENTRIES / 2 ? oldestPause : entries.length - 1
}

/** A device that plays on beside this one is listed once, at its latest place. */
const isNextReport = (entry: HistoryEntry, other: HistoryEntry) =>
  entry.kind === 'elsewhere' &&
  other.kind === 'elsewhere' &&
  entry.deviceName !== undefined &&
  entry.deviceName === other.deviceName &&
  entry.atMs - other.atMs < LONGEST_REPORT_GAP_MS &&
  speedBetween(other, entry) !== null

/** One move is seen from several sides: as a pause, a jump and a conflict. It is listed once. */
function supersedes(entry: HistoryEntry, other: HistoryEntry): boolean {
  if (isNextReport(entry, other)) return true
  if (Math.abs(entry.positionSec - other.positionSec) > SAME_PLACE_SEC) return false
  if (other.kind === entry.kind || other.kind === 'paused') return true
  return PLACES_LEFT.includes(entry.kind) && PLACES_LEFT.includes(other.kind)
}
