import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { tileHeight } from '../covers/tile'
import { useLayout } from '../layout/layout'
import { space } from '../theme/tokens'

/** Three covers fit across a phone of 360 dp. */
const COMPACT = { smallest: 98, gap: space.md, spaceAround: space.md }
const ROOMY = { smallest: 148, gap: 24, spaceAround: space.xl }

/** How covers fill the screen's width. */
export function useTileRows() {
  const { contentWidth, gutter, wide, short, fontScale } = useLayout()
  const { smallest, gap, spaceAround } = wide && !short ? ROOMY : COMPACT
  const room = contentWidth - 2 * gutter
  const columns = Math.max(
    2,
    Math.floor((room + gap) / (smallest * Math.min(1.5, Math.max(1, fontScale)) + gap)),
  )
  const size = Math.floor((room - gap * (columns - 1)) / columns)
  return { columns, size, gap, height: tileHeight(size, fontScale) + spaceAround }
}

interface Props<T> {
  items: readonly T[]
  renderItem: (item: T, size: number) => ReactNode
}

/** One row of a list of covers. */
export function TileRow<T>({ items, renderItem }: Props<T>) {
  const { gutter } = useLayout()
  const { size, gap } = useTileRows()
  return (
    <View style={[styles.row, { gap, paddingLeft: gutter }]}>
      {items.map((item, column) => (
        <View key={column}>{renderItem(item, size)}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row', paddingTop: space.sm } })
