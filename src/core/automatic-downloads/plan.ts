import { keyOf, type PlayableRef } from '../model/refs'
import type { Download } from '../downloads/contract'

export interface Wanted {
  ref: PlayableRef
  sizeBytes: number
}

interface Plan {
  add: PlayableRef[]
  evict: PlayableRef[]
  overLimit: number
}

type Counted = Pick<Download, 'ref' | 'automatic' | 'totalBytes' | 'serial'>

/**
 * Fits what is wanted, most wanted first, within the limit. Only automatic downloads count towards it, and only
 * those that are no longer wanted make room, oldest first.
 */
export function planDownloads<Row extends Counted>(
  wanted: readonly Wanted[],
  rows: readonly Row[],
  limitBytes: number,
  mayEvict: (row: Row) => boolean,
): Plan {
  const wantedBytes = new Map(wanted.map(({ ref, sizeBytes }) => [keyOf(ref), sizeBytes]))
  const present = new Set(rows.map(({ ref }) => keyOf(ref)))
  const bytesOf = (some: Row[]) =>
    some.reduce((sum, row) => sum + (row.totalBytes || (wantedBytes.get(keyOf(row.ref)) ?? 0)), 0)
  const automatic = rows.filter((row) => row.automatic)
  const spare = automatic
    .filter((row) => !wantedBytes.has(keyOf(row.ref)) && mayEvict(row))
    .sort((a, b) => a.serial - b.serial)

  const plan: Plan = { add: [], evict: [], overLimit: 0 }
  const spareBytes = bytesOf(spare)
  let stayingBytes = bytesOf(automatic) - spareBytes
  for (const { ref, sizeBytes } of wanted) {
    if (present.has(keyOf(ref))) continue
    present.add(keyOf(ref))
    if (stayingBytes + sizeBytes > limitBytes) plan.overLimit++
    else {
      plan.add.push(ref)
      stayingBytes += sizeBytes
    }
  }

  let excessBytes = stayingBytes + spareBytes - limitBytes
  for (const row of spare) {
    if (excessBytes <= 0) break
    plan.evict.push(row.ref)
    excessBytes -= row.totalBytes
  }
  return plan
}
