import { atom, type ReadableAtom } from 'nanostores'
import { createStore } from 'tinybase/store'
import * as v from 'valibot'
import type { Log } from '../log/log'
import type { Storage } from '../ports'
import type { Scheduler } from '../time/scheduler'
import { createSaveQueue } from './save-queue'
import type { Table } from './table'

export const FORMAT_VERSION = 1
const FORMAT_KEY = 'format'
const REMOVED = ''

export class StoreTooNewError extends Error {
  constructor(version: number) {
    super(`The stored data has format ${version}, and this version of the app reads up to ${FORMAT_VERSION}.`)
  }
}

/** Everything that the user owns. Only changed rows are saved, so a save costs the same at any size. */
export interface UserStore {
  /** Opens a table, once. Rows hold JSON values and no undefined. */
  table<Row extends object>(name: string, schema: v.GenericSchema<unknown, Row>): Table<Row>
  /** Changes made inside are saved together or not at all. */
  transaction<Result>(change: () => Result): Result
  removeAccountRows(accountId: string): void
  /** Resolves, with whether it worked, once all changes so far have been written. */
  flush(): Promise<boolean>
  saveFailure: ReadableAtom<string | null>
  /** Where unreadable data found at this start was kept. */
  setAside: ReadableAtom<string | null>
}

export async function openUserStore(storage: Storage, scheduler: Scheduler, log: Log): Promise<UserStore> {
  const loaded = await storage.load()
  const unopened = new Map(loaded.entries)
  const saves = createSaveQueue(storage, scheduler, log)
  const setAside = atom(loaded.setAside)
  const store = createStore()
  const removers: ((prefix: string) => void)[] = []

  const version = Number(unopened.get(FORMAT_KEY))
  if (version > FORMAT_VERSION) throw new StoreTooNewError(version)
  if (version !== FORMAT_VERSION) saves.add(FORMAT_KEY, String(FORMAT_VERSION))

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
    setAside.set(copyKey)
    log.note('store', `kept an unreadable row as ${copyKey}`)
  }

  function table<Row extends object>(name: string, schema: v.GenericSchema<unknown, Row>): Table<Row> {
    // Rows live in this map. tinybase runs the transactions and listeners, and sees only the JSON of rows changed
    // in this run: it copies a row on each read, and took Hermes seconds to take in 10,000 at the start.
    const rows = readRows(name, schema)
    let list: Row[] | null = null

    function set(id: string, row: Row) {
      const checked = v.parse(schema, row)
      const json = JSON.stringify(checked)
      if (json === JSON.stringify(rows.get(id))) return
      rows.set(id, checked)
      list = null
      saves.add(`${name}:${id}`, json)
      store.setCell(name, id, 'json', json)
    }

    function remove(id: string) {
      if (!rows.delete(id)) return
      list = null
      saves.add(`${name}:${id}`, null)
      store.setCell(name, id, 'json', REMOVED)
    }

    // tinybase ignores writes made by its listeners, so ours run once its transaction is over.
    const stopper = (listenerId: string) => () => void store.delListener(listenerId)
    removers.push((prefix) => [...rows.keys()].filter((id) => id.startsWith(prefix)).forEach(remove))

    return {
      get: (id) => rows.get(id),
      all: () => (list ??= [...rows.values()]),
      watch: (id, listener) => stopper(store.addRowListener(name, id, () => due.add(listener))),
      watchAll: (listener) => stopper(store.addTableListener(name, () => due.add(listener))),
      set: (id, row) => transaction(() => set(id, row)),
      update(id, change) {
        const row = rows.get(id)
        if (row) transaction(() => set(id, { ...row, ...change }))
      },
      remove: (id) => transaction(() => remove(id)),
    }
  }

  const due = new Set<() => void>()
  let depth = 0

  function transaction<Result>(change: () => Result): Result {
    if (depth++ === 0) store.startTransaction()
    try {
      return change()
    } finally {
      if (--depth === 0) {
        store.finishTransaction()
        for (const listener of due) {
          due.delete(listener)
          listener()
        }
      }
    }
  }

  return {
    table,
    transaction,
    removeAccountRows: (accountId) =>
      transaction(() => removers.forEach((remove) => remove(`${accountId}/`))),
    flush: saves.flush,
    saveFailure: saves.failure,
    setAside,
  }
}
