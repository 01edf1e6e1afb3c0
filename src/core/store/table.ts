import type { Unsubscribe } from '../async/emitter'

/** A row keeps its identity until it changes, and so does `all()`. Listeners run after the transaction. */
export interface Rows<Row> {
  get(id: string): Row | undefined
  all(): readonly Row[]
  /** The same rows, each read only as it is reached. For work in slices over a table that may be long. */
  oneByOne(): Iterable<Row>
  ids(): string[]
  watch(id: string, listener: () => void): Unsubscribe
  watchAll(listener: () => void): Unsubscribe
}

type FlagOf<Row> = { [Name in keyof Row]-?: Row[Name] extends boolean ? Name : never }[keyof Row] & string

/** The id of a row that belongs to an account starts with `<accountId>/`, so that it leaves with the account. */
export interface Table<Row> extends Rows<Row> {
  /** The rows in which any of these is true. It costs little, since the others stay unread. */
  flagged(...flags: FlagOf<Row>[]): Row[]
  set(id: string, row: Row): void
  /** Does nothing when there is no such row. */
  update(id: string, change: Partial<Row>): void
  remove(id: string): void
}
