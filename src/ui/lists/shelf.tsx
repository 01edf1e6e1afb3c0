import { useDeferredValue, useRef, useState, type ReactNode } from 'react'
import { ScrollView, View, type ScrollViewInstance } from 'react-native'
import { useTranslation } from '@/i18n'
import { IconButton } from '../controls/icon-button'
import { host } from '../host'
import { useGutter, useLayout } from '../layout/layout'
import { useReducedMotion } from '../theme/motion'
import { makeStyles } from '../theme/theme'
import { RAISED, TARGET, radius, space } from '../theme/tokens'

interface Props<T> {
  data: readonly T[]
  keyOf: (item: T) => string
  /** Draws one `Tile` of the given size. */
  renderItem: (item: T, size: number) => ReactNode
  size?: number
  /** For a shelf that stands beside something else. It then has no margin at its start. */
  width?: number
}

const WIDE = { size: 160, gap: 24 }

/** The room that this many covers take on a wide screen. */
export const wideShelfWidth = (count: number) => count * (WIDE.size + WIDE.gap) - WIDE.gap

const useStyles = makeStyles(({ colors }) => ({
  shelf: { flexDirection: 'row', paddingVertical: 6 },
  arrow: {
    position: 'absolute',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    boxShadow: RAISED,
  },
}))

/** A row of covers that scrolls sideways. Covers are drawn as they come near. */
export function Shelf<T>({ data, keyOf, renderItem, size: givenSize, width: givenWidth }: Props<T>) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { wide, contentWidth } = useLayout()
  const gutter = useGutter()
  const animated = !useReducedMotion()
  const scroller = useRef<ScrollViewInstance>(null)
  const [hovered, setHovered] = useState(false)
  const [passed, setPassed] = useState({ now: 0, most: 0 })
  // The covers beyond the edge wait until the screen has been drawn.
  const ahead = useDeferredValue(3, 1)

  const size = givenSize ?? (wide ? WIDE.size : 128)
  const gap = wide ? WIDE.gap : space.lg
  const stride = size + gap
  const start = givenWidth ? 0 : gutter
  const perPage = Math.max(1, Math.floor(((givenWidth ?? contentWidth) - start - gutter + gap) / stride))
  const width = data.length * stride - gap + start + gutter

  function onScroll(offset: number) {
    const now = Math.ceil((offset - 1) / stride)
    if (now !== passed.now) setPassed({ now, most: Math.max(now, passed.most) })
  }

  function turn(pages: number) {
    scroller.current?.scrollTo({ x: (passed.now + pages * perPage) * stride, animated })
  }

  const arrow = [styles.arrow, { top: 6 + (size - TARGET) / 2 }]
  const arrows = host.isDesktop && hovered

  return (
    <View
      style={{ width: givenWidth }}
      onPointerEnter={({ nativeEvent }) => setHovered(nativeEvent.pointerType === 'mouse')}
      onPointerLeave={() => setHovered(false)}
    >
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.x)}
      >
        <View style={[styles.shelf, { gap, width, paddingLeft: start }]}>
          {data.slice(0, passed.most + perPage + ahead).map((item) => (
            <View key={keyOf(item)}>{renderItem(item, size)}</View>
          ))}
        </View>
      </ScrollView>
      {arrows && passed.now > 0 && (
        <View style={[arrow, { left: space.sm }]}>
          <IconButton icon="back" label={t('scrollBack')} tabIndex={-1} onPress={() => turn(-1)} />
        </View>
      )}
      {arrows && passed.now + perPage < data.length && (
        <View style={[arrow, { right: space.sm }]}>
          <IconButton icon="forward" label={t('scrollOn')} tabIndex={-1} onPress={() => turn(1)} />
        </View>
      )}
    </View>
  )
}
