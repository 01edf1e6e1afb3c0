import { keyOf, type PlayableRef } from '../../model/refs'
import type { Download } from '../contract'

export interface Wish {
  ref: PlayableRef
  sizeBytes: number
}

interface Plan {
  add: PlayableRef[]
  evict: PlayableRef[]
  overLimit: number
}

type Held = Pick<Download, 'ref' | 'automatic' | 'totalBytes' | 'serial'>

/**
 * Fits wishes, most wanted first, within the limit. Only automatic downloads count towards it, and only
 * those that are no longer wished for make room, oldest first.
 */
export function planDownloads<Row extends Held>(
  wishes: readonly Wish[],
  rows: readonly Row[],
  limitBytes: number,
  mayEvict: (row: Row) => boolean,
): Plan {
  const wishedBytes = new Map(wishes.map(({ ref, sizeBytes }) => [keyOf(ref), sizeBytes]))
  const present = new Set(rows.map(({ ref }) => keyOf(ref)))
  const bytesOf = (some: Row[]) =>
    some.reduce((sum, row) => sum + (row.totalBytes || (wishedBytes.get(keyOf(row.ref)) ?? 0)), 0)
  const automatic = rows.filter((row) => row.automatic)
  const spare = automatic
    .filter((row) => !wishedBytes.has(keyOf(row.ref)) && mayEvict(row))
    .sort((a, b) => a.serial - b.serial)

  const plan: Plan = { add: [], evict: [], overLimit: 0 }
  const spareBytes = bytesOf(spare)
  let keptBytes = bytesOf(automatic) - spareBytes
  for (const { ref, sizeBytes } of wishes) {
    if (present.has(keyOf(ref))) continue
    present.add(keyOf(ref))
    if (keptBytes + sizeBytes > limitBytes) plan.overLimit++
    else {
      plan.add.push(ref)
      keptBytes += sizeBytes
    }
  }

  let excessBytes = keptBytes + spareBytes - limitBytes
  for (const row of spare) {
    if (excessBytes <= 0) break
    plan.evict.push(row.ref)
    excessBytes -= row.totalBytes
  }
  return plan
}
