import { atom, type ReadableAtom } from 'nanostores'
import type { Rows } from './table'

/** A table's rows as an atom, to derive state from with `computed`. */
export function rowsAtom<Row>(rows: Rows<Row>): ReadableAtom<readonly Row[]> {
  const all = atom(rows.all())
  rows.watchAll(() => all.set(rows.all()))
  return all
}
