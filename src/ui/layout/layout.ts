import { createContext, useContext, useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { host } from '../host'
import { GUTTER, layoutFor } from './window-shape'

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
