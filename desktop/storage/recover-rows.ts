import type { StoreDamage } from '../../src/core/ports'
import { checksum, type ParsedLog } from './row-log-format'

const isReadable = ({ state }: ParsedLog) => state === 'whole' || state === 'torn'

function rowsOf(changes: ParsedLog['changes']): Map<string, string> {
  const rows = new Map<string, string>()
  for (const [key, { json }] of changes) if (json !== null) rows.set(key, json)
  return rows
}

function mergeByNewest(main: ParsedLog, copy: ParsedLog) {
  const changes = new Map(copy.changes)
  for (const [key, change] of main.changes) {
    if (change.saveNumber >= (changes.get(key)?.saveNumber ?? 0)) changes.set(key, change)
  }
  const rows = rowsOf(changes)
  // The core finds a lost account's id in these.
  for (const line of main.unreadableLines) rows.set(`damaged:line-${checksum(line)}`, JSON.stringify(line))
  return rows
}

/**
 * The rows that two logs hold between them. A save reaches the copy only once the main log has it whole, so a
 * kill can neither put the copy ahead nor tear both.
 */
export function recoverRows(
  main: ParsedLog,
  copy: ParsedLog,
  wasUsedBefore: boolean,
): { rows: Map<string, string>; damage?: StoreDamage } {
  if (main.state === 'missing' && copy.state === 'missing' && !wasUsedBefore) return { rows: new Map() }
  const areBothTorn = main.state === 'torn' && copy.state === 'torn'
  if (isReadable(main) && main.saveNumber >= copy.saveNumber && !areBothTorn) {
    return { rows: rowsOf(main.changes) }
  }
  if (copy.state === 'whole' && copy.saveNumber >= main.saveNumber) {
    return { rows: rowsOf(copy.changes), damage: 'repaired' }
  }
  return { rows: mergeByNewest(main, copy), damage: 'partly-lost' }
}
