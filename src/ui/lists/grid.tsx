import { useCallback, useImperativeHandle, useMemo, useRef, type ReactNode } from 'react'
import { List, type ListHandle, type ListProps } from './list'
import { TileRow, useTileRows } from './tile-row'

interface Props<T> extends Pick<
  ListProps<T>,
  'ref' | 'data' | 'header' | 'footer' | 'empty' | 'resetKey' | 'onRefresh'
> {
  /** Draws one `Tile` of the given size. */
  renderItem: (item: T, size: number) => ReactNode
}

/** The grid is a list of rows, which leaves the list several times fewer entries to place. */
export function Grid<T>({ ref, data, renderItem, ...list }: Props<T>) {
  const { columns, height } = useTileRows()
  const rowCount = Math.ceil(data.length / columns)
  const rows = useMemo(() => Array.from({ length: rowCount }, (_, row) => row), [rowCount])
  const rowList = useRef<ListHandle>(null)
  useImperativeHandle(ref, () => ({
    jumpTo: (index) => rowList.current?.jumpTo(Math.floor(index / columns)),
  }))

  const renderRow = useCallback(
    (row: number) => (
      <TileRow items={data.slice(row * columns, (row + 1) * columns)} renderItem={renderItem} />
    ),
    [data, renderItem, columns],
  )

  return (
    <List {...list} ref={rowList} data={rows} keyOf={String} renderItem={renderRow} itemHeight={height} />
  )
}
