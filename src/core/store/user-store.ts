import { atom, type ReadableAtom } from 'nanostores'
import type * as v from 'valibot'
import type { Work } from '../async/interruptible-work'
import type { Log } from '../log/log'
import type { Storage, StoreDamage } from '../ports'
import type { Scheduler } from '../time/scheduler'
import { createTable } from './create-table'
import { createSaveQueue } from './save-queue'
import type { Table } from './table'
import { createTransactions } from './transactions'

export const FORMAT_VERSION = 2
const FORMAT_KEY = 'format'
const DAMAGED = 'damaged'

export class StoreTooNewError extends Error {
  constructor(version: number) {
    super(`The stored data has format ${version}, and this version of the app reads up to ${FORMAT_VERSION}.`)
  }
}

/** Everything that the user owns. Only changed rows are saved, so a save costs the same at any size. */
export interface UserStore {
  /** Opens a table, once. Rows hold JSON values and no undefined, and each is parsed when first needed. */
  table<Row extends object>(name: string, schema: v.GenericSchema<unknown, Row>): Table<Row>
  /** Reads the rows that nothing has needed yet, so that damage to any is reported. */
  checkAllRows(): Work<void>
  /** Changes made inside are saved together. If `change` throws, they are undone and no listener hears of them. */
  transaction<Result>(change: () => Result): Result
  /** Also drops every later write to that account's rows, so that late work cannot bring one back. */
  removeAccountRows(accountId: string): void
  /** Resolves, with whether it worked, once all changes so far have been written. */
  flush(): Promise<boolean>
  saveFailure: ReadableAtom<string | null>
  /** What this start found wrong with the stored data. */
  damage: ReadableAtom<StoreDamage | null>
  dismissDamage(): void
  /** The key and remains of each row that has ever been found unreadable. */
  damagedTexts(): string[]
  /** The accounts that had rows at this start, and have not been removed since. */
  loadedAccountIds(): string[]
  /** Where unreadable data found at this start was kept. */
  setAside: ReadableAtom<string | null>
}

/** Gives a table's saved texts by row id. */
function groupByTable(entries: [key: string, json: string][]) {
  const tables = new Map<string, Map<string, string>>()
  function textsOf(name: string) {
    const texts = tables.get(name) ?? new Map<string, string>()
    if (texts.size === 0) tables.set(name, texts)
    return texts
  }
  entries.forEach((entry) => {
    const colonAt = entry[0].indexOf(':')
    if (colonAt > 0) textsOf(entry[0].slice(0, colonAt)).set(entry[0].slice(colonAt + 1), entry[1])
  })
  return textsOf
}

export async function openUserStore(storage: Storage, scheduler: Scheduler, log: Log): Promise<UserStore> {
  const loaded = await storage.load()
  const textsOf = groupByTable(loaded.entries)
  const damaged = textsOf(DAMAGED)
  const saves = createSaveQueue(storage, scheduler, log)
  const setAside = atom(loaded.setAside)
  const damage = atom(loaded.damage ?? null)
  const transactions = createTransactions()
  const opened: { checkRows(): Work<void>; removeByPrefix(prefix: string): void }[] = []
  const removedPrefixes: string[] = []

  const version = Number(loaded.entries.find((entry) => entry[0] === FORMAT_KEY)?.[1])
  if (version > FORMAT_VERSION) throw new StoreTooNewError(version)
  if (version !== FORMAT_VERSION || loaded.needsSave) saves.add(FORMAT_KEY, String(FORMAT_VERSION))

  function keepDamaged(key: string, json: string) {
    let copyId = key
    while (damaged.has(copyId)) copyId += '+'
    const copyKey = `${DAMAGED}:${copyId}`
    saves.add(copyKey, JSON.stringify(json))
    saves.add(key, null)
    damaged.set(copyId, JSON.stringify(json))
    damage.set('partly-lost')
    setAside.set(copyKey)
    log.note('store', `kept an unreadable row as ${copyKey}`)
  }

  return {
    table(name, schema) {
      const created = createTable({
        schema,
        transactions,
        rows: textsOf(name),
        accepts: (id) => !removedPrefixes.some((prefix) => id.startsWith(prefix)),
        save: (id, json) => saves.add(`${name}:${id}`, json),
        keepDamaged: (id, json) => keepDamaged(`${name}:${id}`, json),
      })
      opened.push(created)
      return created.table
    },
    *checkAllRows() {
      for (const { checkRows } of opened) yield* checkRows()
    },
    transaction: transactions.run,
    removeAccountRows: (accountId) =>
      transactions.run(() => {
        removedPrefixes.push(`${accountId}/`)
        transactions.record({ undo: () => removedPrefixes.pop(), commit: () => [] })
        for (const { removeByPrefix } of opened) removeByPrefix(`${accountId}/`)
      }),
    flush: saves.flush,
    saveFailure: saves.failure,
    damage,
    dismissDamage: () => damage.set(null),
    damagedTexts: () => [...damaged].map((entry) => `${DAMAGED}:${entry.join(' ')}`),
    loadedAccountIds() {
      const prefixes = new Set(loaded.entries.flatMap(([key]) => /^[^:]+:([^/]+\/)/.exec(key)?.[1] ?? []))
      return [...prefixes]
        .filter((prefix) => !removedPrefixes.includes(prefix))
        .map((prefix) => prefix.slice(0, -1))
    },
    setAside,
  }
}
