import type { Unsubscribe } from '../async/emitter'

/** A row keeps its identity until it changes, and so does `all()`. Listeners run after the transaction. */
export interface Rows<Row> {
  get(id: string): Row | undefined
  all(): readonly Row[]
  ids(): string[]
  watch(id: string, listener: () => void): Unsubscribe
  watchAll(listener: () => void): Unsubscribe
}

/** The id of a row that belongs to an account starts with `<accountId>/`, so that it leaves with the account. */
export interface Table<Row> extends Rows<Row> {
  set(id: string, row: Row): void
  /** Does nothing when there is no such row. */
  update(id: string, change: Partial<Row>): void
  remove(id: string): void
}
