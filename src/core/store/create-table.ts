import * as v from 'valibot'
import type { Table } from './table'
import type { Transactions } from './transactions'

interface TableParts<Row> {
  schema: v.GenericSchema<unknown, Row>
  /** A removed row stays as undefined until its transaction commits, so that an undo keeps the order. */
  rows: Map<string, Row | undefined>
  transactions: Transactions
  accepts(id: string): boolean
  save(id: string, json: string | null): void
}

/** Wrapped, so that one function can be subscribed twice and unsubscribed once. */
type Subscription = { listener(): void }

const toJson = (row: unknown) => (row === undefined ? null : JSON.stringify(row))

export function createTable<Row extends object>(parts: TableParts<Row>) {
  const { schema, rows, transactions, accepts, save } = parts
  const rowListeners = new Map<string, Set<Subscription>>()
  const tableListeners = new Set<Subscription>()
  /** For each row that the open transaction has changed, its JSON before and now. */
  const uncommitted = new Map<string, { before: string | null; now: string | null }>()
  let list: Row[] | null = null

  function commit(id: string) {
    const json = uncommitted.get(id)
    if (!json) return []
    uncommitted.delete(id)
    if (json.now === null) rows.delete(id)
    if (json.now === json.before) return []
    save(id, json.now)
    return [...(rowListeners.get(id) ?? []), ...tableListeners].map(({ listener }) => listener)
  }

  function put(id: string, row: Row | undefined) {
    const previous = { row: rows.get(id), existed: rows.has(id), json: uncommitted.get(id), list }
    const [previousJson, json] = [toJson(previous.row), toJson(row)]
    if (json === previousJson) return
    transactions.run(() => {
      rows.set(id, row)
      uncommitted.set(id, { before: previous.json ? previous.json.before : previousJson, now: json })
      list = null
      transactions.record({
        commit: () => commit(id),
        undo() {
          if (previous.existed) rows.set(id, previous.row)
          else rows.delete(id)
          if (previous.json) uncommitted.set(id, previous.json)
          else uncommitted.delete(id)
          list = previous.list
        },
      })
    })
  }

  const table: Table<Row> = {
    get: (id) => rows.get(id),
    all: () => (list ??= [...rows.values()].filter((row) => row !== undefined)),
    ids: () => [...rows.keys()].filter((id) => rows.get(id) !== undefined),
    set(id, row) {
      if (accepts(id)) put(id, v.parse(schema, row))
    },
    update(id, change) {
      const row = rows.get(id)
      if (row) table.set(id, { ...row, ...change })
    },
    remove: (id) => put(id, undefined),
    watch(id, listener) {
      const listeners = rowListeners.get(id) ?? new Set()
      const subscription = { listener }
      rowListeners.set(id, listeners.add(subscription))
      return () => {
        if (listeners.delete(subscription) && listeners.size === 0) rowListeners.delete(id)
      }
    },
    watchAll(listener) {
      const subscription = { listener }
      tableListeners.add(subscription)
      return () => void tableListeners.delete(subscription)
    },
  }

  function removeByPrefix(prefix: string) {
    for (const id of [...rows.keys()]) if (id.startsWith(prefix)) table.remove(id)
  }

  return { table, removeByPrefix }
}
