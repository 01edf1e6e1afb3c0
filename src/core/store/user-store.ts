import { atom, type ReadableAtom } from 'nanostores'
import * as v from 'valibot'
import type { Log } from '../log/log'
import type { Storage, StoreDamage } from '../ports'
import type { Scheduler } from '../time/scheduler'
import { createTable } from './create-table'
import { createSaveQueue } from './save-queue'
import type { Table } from './table'
import { createTransactions } from './transactions'

export const FORMAT_VERSION = 2
const FORMAT_KEY = 'format'

export class StoreTooNewError extends Error {
  constructor(version: number) {
    super(`The stored data has format ${version}, and this version of the app reads up to ${FORMAT_VERSION}.`)
  }
}

/** Everything that the user owns. Only changed rows are saved, so a save costs the same at any size. */
export interface UserStore {
  /** Opens a table, once. Rows hold JSON values and no undefined. */
  table<Row extends object>(name: string, schema: v.GenericSchema<unknown, Row>): Table<Row>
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

export async function openUserStore(storage: Storage, scheduler: Scheduler, log: Log): Promise<UserStore> {
  const loaded = await storage.load()
  const unopened = new Map(loaded.entries)
  const saves = createSaveQueue(storage, scheduler, log)
  const setAside = atom(loaded.setAside)
  const damage = atom(loaded.damage ?? null)
  const transactions = createTransactions()
  const removers: ((prefix: string) => void)[] = []
  const removedPrefixes: string[] = []

  const version = Number(unopened.get(FORMAT_KEY))
  if (version > FORMAT_VERSION) throw new StoreTooNewError(version)
  if (version !== FORMAT_VERSION || loaded.needsSave) saves.add(FORMAT_KEY, String(FORMAT_VERSION))

  function readRows<Row>(name: string, schema: v.GenericSchema<unknown, Row>) {
    const rows = new Map<string, Row>()
    const fromJson = v.pipe(v.string(), v.parseJson(), schema)
    for (const [key, json] of unopened) {
      if (!key.startsWith(`${name}:`)) continue
      unopened.delete(key)
      const parsed = v.safeParse(fromJson, json)
      if (parsed.success) rows.set(key.slice(name.length + 1), parsed.output)
      else keepDamaged(key, json)
    }
    return rows
  }

  function keepDamaged(key: string, json: string) {
    let copyKey = `damaged:${key}`
    while (unopened.has(copyKey)) copyKey += '+'
    saves.add(copyKey, JSON.stringify(json))
    saves.add(key, null)
    unopened.set(copyKey, JSON.stringify(json))
    damage.set('partly-lost')
    setAside.set(copyKey)
    log.note('store', `kept an unreadable row as ${copyKey}`)
  }

  return {
    table(name, schema) {
      const { table, removeByPrefix } = createTable({
        schema,
        transactions,
        rows: readRows(name, schema),
        accepts: (id) => !removedPrefixes.some((prefix) => id.startsWith(prefix)),
        save: (id, json) => saves.add(`${name}:${id}`, json),
      })
      removers.push(removeByPrefix)
      return table
    },
    transaction: transactions.run,
    removeAccountRows: (accountId) =>
      transactions.run(() => {
        removedPrefixes.push(`${accountId}/`)
        transactions.record({ undo: () => removedPrefixes.pop(), commit: () => [] })
        for (const remove of removers) remove(`${accountId}/`)
      }),
    flush: saves.flush,
    saveFailure: saves.failure,
    damage,
    dismissDamage: () => damage.set(null),
    damagedTexts: () =>
      [...unopened].filter(([key]) => key.startsWith('damaged:')).map((entry) => entry.join(' ')),
    loadedAccountIds() {
      const prefixes = new Set(loaded.entries.flatMap(([key]) => /^[^:]+:([^/]+\/)/.exec(key)?.[1] ?? []))
      return [...prefixes]
        .filter((prefix) => !removedPrefixes.includes(prefix))
        .map((prefix) => prefix.slice(0, -1))
    },
    setAside,
  }
}
