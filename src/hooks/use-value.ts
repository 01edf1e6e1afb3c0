import type { ReadableAtom } from 'nanostores'
import { useCallback, useSyncExternalStore } from 'react'
import type { Rows } from '@/core/store/table'

export function useValue<Value>(source: ReadableAtom<Value>): Value {
  return useSelected(source, (value) => value)
}

/** Renders again only when the selected part changes. `select` must not build a new object. */
export function useSelected<Value, Part>(source: ReadableAtom<Value>, select: (value: Value) => Part): Part {
  const subscribe = useCallback((notify: () => void) => source.listen(notify), [source])
  return useSyncExternalStore(subscribe, () => select(source.get()))
}

export function useRow<Row>(rows: Rows<Row>, id: string | null): Row | undefined {
  return useRowPart(rows, id, (row) => row)
}

/** Renders again only when the selected part changes. `select` must not build a new object. */
export function useRowPart<Row, Part>(
  rows: Rows<Row>,
  id: string | null,
  select: (row: Row | undefined) => Part,
): Part {
  const subscribe = useCallback(
    (notify: () => void) => (id === null ? () => {} : rows.watch(id, notify)),
    [rows, id],
  )
  return useSyncExternalStore(subscribe, () => select(id === null ? undefined : rows.get(id)))
}

export function useRows<Row>(rows: Rows<Row>): readonly Row[] {
  return useSyncExternalStore(rows.watchAll, rows.all)
}
