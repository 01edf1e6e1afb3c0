import { createContext, useContext, useLayoutEffect, useRef, useState, type RefObject } from 'react'
import { View, type ViewInstance, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { host } from '../host'
import { useLayout } from '../layout/layout'
import { placeAtPointer, popoverPlace, type Point } from './popover-place'

/** What a sheet opens at: a button, or the point that was clicked. */
export const AnchorContext = createContext<RefObject<ViewInstance | null> | Point | null>(null)

/** Holds a button and its sheet. In a large desktop window that sheet opens as a popover at the button. */
export function Anchor(props: ViewProps) {
  const view = useRef<ViewInstance>(null)
  return (
    <AnchorContext value={view}>
      <View ref={view} {...props} />
    </AnchorContext>
  )
}

/** Null for a sheet that is no popover. */
export function usePopoverPlace() {
  const anchor = useContext(AnchorContext)
  const { wide, short, width, height } = useLayout()
  const { top } = useSafeAreaInsets()
  const fits = host.hasPointer && wide && !short
  const [place, setPlace] = useState<ReturnType<typeof popoverPlace> | null>(null)
  useLayoutEffect(() => {
    const button = fits && anchor && 'current' in anchor && anchor.current?.getBoundingClientRect()
    // eslint-disable-next-line react-hooks/set-state-in-effect -- a measurement, taken before the first paint
    setPlace(button ? popoverPlace(button, { width, height }, top) : null)
  }, [anchor, fits, width, height, top])
  return fits && anchor && 'x' in anchor ? placeAtPointer(anchor, { width, height }) : place
}
