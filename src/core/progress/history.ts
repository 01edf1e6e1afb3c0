import * as v from 'valibot'
import type { UserStore } from '../store/user-store'
import type { HistoryEntry } from './contract'

const MAX_ENTRIES = 100

const entrySchema = v.object({
  kind: v.picklist(['paused', 'jumped', 'replaced', 'elsewhere', 'finished', 'unfinished']),
  positionSec: v.number(),
  toSec: v.nullable(v.number()),
  atMs: v.number(),
})

export function openHistory(store: UserStore) {
  const rows = store.table('history', v.object({ entries: v.array(entrySchema) }))
  return {
    rows,
    add(key: string, entry: HistoryEntry) {
      const [latest, ...older] = rows.get(key)?.entries ?? []
      const repeats = latest?.kind === entry.kind && latest.positionSec === entry.positionSec
      const entries = latest && !repeats ? [entry, latest, ...older] : [entry, ...older]
      entries.sort((a, b) => b.atMs - a.atMs)
      if (entries.length > MAX_ENTRIES) entries.splice(leastMissed(entries), 1)
      rows.set(key, { entries })
    },
  }
}

/** An old pause goes before a jump or a conflict does, but the recent half is always kept. */
function leastMissed(entries: HistoryEntry[]): number {
  const oldestPause = entries.map(({ kind }) => kind).lastIndexOf('paused')
  return oldestPause >= MAX_ENTRIES / 2 ? oldestPause : entries.length - 1
}
