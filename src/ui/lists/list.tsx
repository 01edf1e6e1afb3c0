import { LegendList, type LegendListRef } from '@legendapp/list/react-native'
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react'
import { View } from 'react-native'
import { host } from '../host'
import { space } from '../theme/tokens'

export interface ListHandle {
  jumpTo(index: number): void
}

export interface ListProps<T> {
  ref?: Ref<ListHandle>
  data: readonly T[]
  keyOf: (item: T, index: number) => string
  /** Rows are reused for other items, so they must keep no state of their own. */
  renderItem: (item: T, index: number) => ReactNode
  /** Give it whenever rows have a known height: nothing is then measured. */
  itemHeight?: number | ((item: T) => number)
  /** Keeps unlike rows, such as headings, from being reused for each other. */
  typeOf?: (item: T) => string
  header?: ReactElement | null
  footer?: ReactElement | null
  empty?: ReactElement | null
  /** The list returns to its top when this changes, as for a new sort or filter. */
  resetKey?: string
  initialIndex?: number
  /** Pull to refresh, on phones. */
  onRefresh?: () => void
}

// On the web these go straight to the DOM, so they must be plain CSS.
const FILL = { flex: 1, minHeight: 0 }
const END = { paddingBottom: space.xxl }

export function List<T>({
  ref,
  data,
  keyOf,
  renderItem,
  itemHeight,
  typeOf,
  header,
  footer,
  empty,
  resetKey,
  initialIndex,
  onRefresh,
}: ListProps<T>) {
  const list = useRef<LegendListRef>(null)
  const shownKey = useRef(resetKey)
  useEffect(() => {
    if (shownKey.current !== resetKey) void list.current?.scrollToOffset({ offset: 0, animated: false })
    shownKey.current = resetKey
  }, [resetKey])

  useImperativeHandle(ref, () => ({
    jumpTo(index) {
      // The first row comes with the header above it.
      if (index === 0) void list.current?.scrollToOffset({ offset: 0, animated: false })
      else void list.current?.scrollToIndex({ index, animated: false })
    },
  }))

  const heightOf = useCallback(
    (item: T) => (typeof itemHeight === 'function' ? itemHeight(item) : itemHeight),
    [itemHeight],
  )
  const render = useCallback(
    ({ item, index }: { item: T; index: number }) => (
      <View style={{ height: heightOf(item), justifyContent: 'center' }}>{renderItem(item, index)}</View>
    ),
    [heightOf, renderItem],
  )
  const touch =
    !host.isDesktop &&
    ({
      keyboardShouldPersistTaps: 'handled',
      keyboardDismissMode: 'on-drag',
      onRefresh,
      refreshing: false,
    } as const)

  return (
    <LegendList
      ref={list}
      data={data}
      dataKey={typeof itemHeight === 'number' ? itemHeight : undefined}
      keyExtractor={keyOf}
      renderItem={render}
      extraData={render}
      recycleItems
      getItemType={typeOf}
      getFixedItemSize={itemHeight === undefined ? undefined : heightOf}
      estimatedItemSize={typeof itemHeight === 'number' ? itemHeight : 64}
      initialScrollIndex={
        initialIndex && initialIndex > 0 ? { index: initialIndex, viewPosition: 0.4 } : undefined
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      style={FILL}
      contentContainerStyle={END}
      {...touch}
    />
  )
}
