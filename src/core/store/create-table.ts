import * as v from 'valibot'
import type { Work } from '../async/interruptible-work'
import type { Table } from './table'
import type { Transactions } from './transactions'

interface TableParts<Row> {
  schema: v.GenericSchema<unknown, Row>
  /**
   * A row is its saved text until it is first needed.
   * A removed row stays as undefined until its transaction commits, so that an undo keeps the order.
   */
  rows: Map<string, Row | string | undefined>
  transactions: Transactions
  accepts(id: string): boolean
  save(id: string, json: string | null): void
  keepDamaged(id: string, json: string): void
}

/** Wrapped, so that one function can be subscribed twice and unsubscribed once. */
type Subscription = { listener(): void }

const toJson = (row: unknown) => (row === undefined ? null : JSON.stringify(row))

export function createTable<Row extends object>(parts: TableParts<Row>) {
  const { schema, rows, transactions, accepts, save, keepDamaged } = parts
  const fromJson = v.pipe(v.string(), v.parseJson(), schema)
  const rowListeners = new Map<string, Set<Subscription>>()
  const tableListeners = new Set<Subscription>()
  /** For each row that the open transaction has changed, its JSON before and now. */
  const uncommitted = new Map<string, { before: string | null; now: string | null }>()
  let list: Row[] | null = null

  function get(id: string): Row | undefined {
    const held = rows.get(id)
    if (typeof held !== 'string') return held
    const { success, output } = v.safeParse(fromJson, held)
    if (success) {
      rows.set(id, output)
      return output
    }
    rows.delete(id)
    keepDamaged(id, held)
    return undefined
  }

  function* readEach(): Generator<Row> {
    for (const id of rows.keys()) {
      const row = get(id)
      if (row) yield row
    }
  }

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
    const previous = { row: get(id), existed: rows.has(id), json: uncommitted.get(id), list }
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
    get,
    all: () => (list ??= [...rows.keys()].map(get).filter((row) => row !== undefined)),
    oneByOne: () => list ?? readEach(),
    ids: () => [...rows.keys()].filter((id) => get(id) !== undefined),
    flagged(...flags) {
      const marks = flags.map((flag) => `"${flag}":true`)
      const found: Row[] = []
      rows.forEach((held, id) => {
        if (typeof held === 'string' && !marks.some((mark) => held.includes(mark))) return
        const row = get(id)
        if (row && flags.some((flag) => row[flag])) found.push(row)
      })
      return found
    },
    set(id, row) {
      if (accepts(id)) put(id, v.parse(schema, row))
    },
    update(id, change) {
      const row = get(id)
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

  function* checkRows(): Work<void> {
    for (const [id, held] of rows) if (typeof held === 'string') yield void get(id)
  }

  return { table, checkRows, removeByPrefix }
}
