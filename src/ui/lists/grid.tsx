import { useCallback, useImperativeHandle, useMemo, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { tileHeight } from '../covers/tile'
import { useLayout } from '../layout/layout'
import { space } from '../theme/tokens'
import { List, type ListHandle, type ListProps } from './list'

interface Props<T> extends Pick<
  ListProps<T>,
  'ref' | 'data' | 'header' | 'footer' | 'empty' | 'resetKey' | 'onRefresh'
> {
  /** Draws one `Tile` of the given size. */
  renderItem: (item: T, size: number, index: number) => ReactNode
  /** For a grid that is narrower than the screen's content. */
  width?: number
}

/** The grid is a list of rows, which leaves the list several times fewer entries to place. */
export function Grid<T>({ ref, data, renderItem, width, ...list }: Props<T>) {
  const { contentWidth, gutter, wide, fontScale } = useLayout()
  const gap = wide ? 24 : space.lg
  const room = (width ?? contentWidth) - 2 * gutter
  const smallest = (wide ? 148 : 132) * Math.min(1.5, Math.max(1, fontScale))
  const columns = Math.max(2, Math.floor((room + gap) / (smallest + gap)))
  const size = Math.floor((room - gap * (columns - 1)) / columns)
  const rowCount = Math.ceil(data.length / columns)
  const rows = useMemo(() => Array.from({ length: rowCount }, (_, row) => row), [rowCount])
  const rowList = useRef<ListHandle>(null)
  useImperativeHandle(ref, () => ({
    jumpTo: (index) => rowList.current?.jumpTo(Math.floor(index / columns)),
  }))

  const renderRow = useCallback(
    (row: number) => (
      <View style={[styles.row, { gap, paddingLeft: gutter }]}>
        {data.slice(row * columns, (row + 1) * columns).map((item, column) => (
          <View key={column}>{renderItem(item, size, row * columns + column)}</View>
        ))}
      </View>
    ),
    [data, renderItem, columns, size, gap, gutter],
  )

  return (
    <List
      {...list}
      ref={rowList}
      data={rows}
      keyOf={String}
      renderItem={renderRow}
      itemHeight={tileHeight(size, fontScale) + space.xl}
    />
  )
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row', paddingTop: space.md } })
