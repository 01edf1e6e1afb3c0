import type { StoreDamage } from '@/core/ports'
import type { Changes } from './entries-file'

/** SQLite has no checksums, so each save also writes its own number and a checksum of all rows. */
const CHECK_KEY = '~check'

export interface Snapshot {
  rows: Map<string, string>
  /** 0 in a store of format 1, and in an empty one. */
  saveNumber: number
  checksum: number
}

/** FNV-1a. The rows' hashes are combined by exclusive or, so a save costs only its own rows. */
function hashRow(key: string, json: string | null | undefined): number {
  if (json === null || json === undefined) return 0
  const text = `${key}\n${json}`
  let hash = 0x811c9dc5
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193)
  return hash
}

const checksumOf = (rows: Snapshot['rows']) => [...rows].reduce((sum, row) => sum ^ hashRow(...row), 0)

export const checkRowOf = ({ saveNumber, checksum }: Omit<Snapshot, 'rows'>) =>
  [CHECK_KEY, JSON.stringify([saveNumber, checksum])] as const

export function checkAfter({ rows, saveNumber, checksum }: Snapshot, changes: Changes) {
  for (const [key, json] of changes) checksum ^= hashRow(key, rows.get(key)) ^ hashRow(key, json)
  return { saveNumber: saveNumber + 1, checksum }
}

function parseSnapshot(json: string | null): Snapshot | null {
  if (json === null) return null
  try {
    const rows = new Map(Object.entries<string>(JSON.parse(json)))
    const [saveNumber, checksum] = JSON.parse(rows.get(CHECK_KEY) ?? '[0]')
    rows.delete(CHECK_KEY)
    return { rows, saveNumber: Number(saveNumber), checksum: checksum ?? checksumOf(rows) }
  } catch {
    return null
  }
}

const isIntact = (snapshot: Snapshot) =>
  snapshot.rows.size > 0 && snapshot.checksum === checksumOf(snapshot.rows)

/** What the two databases hold between them. Checksums are computed only when they disagree. */
export function recoverEntries(mainJson: string | null, copyJson: string | null) {
  const found = (snapshot: Snapshot, damage?: StoreDamage) => ({ snapshot, damage })
  const main = parseSnapshot(mainJson)
  if (main && mainJson === copyJson) return found(main)
  const copy = parseSnapshot(copyJson)
  const isCopyIntact = copy !== null && isIntact(copy)
  const isBehind = isCopyIntact && main !== null && main.saveNumber > 0 && main.saveNumber < copy.saveNumber
  if (main && isIntact(main) && !isBehind) return found(main)
  if (isCopyIntact)
    return found(copy, copy.saveNumber >= (main?.saveNumber ?? 0) ? 'repaired' : 'partly-lost')
  const rows = new Map([...(copy?.rows ?? []), ...(main?.rows ?? [])])
  return found({ rows, saveNumber: 0, checksum: checksumOf(rows) }, 'partly-lost')
}
