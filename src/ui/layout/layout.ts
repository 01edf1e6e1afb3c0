import { createContext, useContext, useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { host } from '../host'

const NAVIGATION_WIDTH = { phone: 0, rail: 88, sidebar: 240 }
const GUTTER = { phone: 20, rail: 32, sidebar: 40 }
const CRAMPED_BELOW_WIDTH = 260

function layoutFor(width: number, height: number, fontScale: number, sideInsets: number) {
  const mode: keyof typeof GUTTER = width < 700 ? 'phone' : width < 1100 ? 'rail' : 'sidebar'
  const navigationWidth = NAVIGATION_WIDTH[mode]
  const contentWidth = width - navigationWidth - sideInsets
  return {
    mode,
    wide: mode !== 'phone',
    /** Large text on a narrow screen: words need the room that other things have beside them. */
    cramped: contentWidth / fontScale < CRAMPED_BELOW_WIDTH,
    width,
    height,
    fontScale,
    navigationWidth,
    contentWidth,
    gutter: GUTTER[mode],
  }
}

export const LayoutContext = createContext(layoutFor(360, 720, 1, 0))

/** The side margin of whatever holds a row: a screen, a sheet or a pane. */
export const GutterContext = createContext<number>(GUTTER.phone)

export const useLayout = () => useContext(LayoutContext)
export const useGutter = () => useContext(GutterContext)

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions()
  const { left, right } = useSafeAreaInsets()
  return useMemo(
    () => layoutFor(width, height, fontScale * host.textScale, left + right),
    [width, height, fontScale, left, right],
  )
}
