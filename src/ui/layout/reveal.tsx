import { createContext, useCallback, useContext, useRef, type ReactNode } from 'react'
import {
  ScrollView,
  View,
  type ScrollViewInstance,
  type ScrollViewProps,
  type ViewInstance,
} from 'react-native'
import { useReducedMotion } from '../theme/motion'

const ROOM_ABOVE = 96

const RevealContext = createContext<((view: ViewInstance) => void) | null>(null)

/** A page that scrolls, and brings a `Reveal` inside it into view. */
export function Page(props: ScrollViewProps) {
  const scroller = useRef<ScrollViewInstance>(null)
  const animated = !useReducedMotion()
  const reveal = useCallback(
    (view: ViewInstance) => {
      const content = scroller.current?.getInnerViewRef()
      if (!content) return
      view.measureLayout(content, (_, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_ABOVE), animated }),
      )
    },
    [animated],
  )
  return (
    <RevealContext value={reveal}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...props} />
    </RevealContext>
  )
}

/** For a form's answer, which would otherwise appear under the keyboard or below the window. */
export function Reveal({ children }: { children: ReactNode }) {
  const reveal = useContext(RevealContext)
  const view = useRef<ViewInstance>(null)
  const shown = useRef(false)
  function onLayout() {
    if (!shown.current && view.current) reveal?.(view.current)
    shown.current = true
  }
  return (
    <View ref={view} onLayout={onLayout}>
      {children}
    </View>
  )
}
