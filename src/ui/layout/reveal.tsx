import { createContext, useContext, useEffect, useMemo, useRef, type ReactNode } from 'react'
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
  type ViewInstance,
} from 'react-native'
import { useReducedMotion } from '../theme/motion'

const MOST_ROOM_ABOVE = 96

interface Revealer {
  reveal(view: ViewInstance): void
  /** Null once no field has the focus. */
  noteField(view: ViewInstance | null): void
}

const RevealContext = createContext<Revealer | null>(null)

/** A page that scrolls. It brings a `Reveal` into view, and the focused field when the keyboard takes its room. */
export function Page(props: ScrollViewProps) {
  const scroller = useRef<ScrollViewInstance>(null)
  const height = useRef(0)
  const field = useRef<ViewInstance | null>(null)
  const animated = !useReducedMotion()
  const revealer = useMemo<Revealer>(
    () => ({
      reveal(view) {
        const content = scroller.current?.getInnerViewRef()
        if (!content) return
        view.measureLayout(content, (_, y) => {
          const roomAbove = Math.min(MOST_ROOM_ABOVE, height.current / 5)
          scroller.current?.scrollTo({ y: Math.max(0, y - roomAbove), animated })
        })
      },
      noteField: (view) => void (field.current = view),
    }),
    [animated],
  )
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < height.current
    height.current = layout.height
    if (hasShrunk && field.current) revealer.reveal(field.current)
  }
  return (
    <RevealContext value={revealer}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={onLayout} {...props} />
    </RevealContext>
  )
}

/** Give the result to a field's outer view. */
export function useFieldInView(isFocused: boolean) {
  const revealer = useContext(RevealContext)
  const view = useRef<ViewInstance>(null)
  useEffect(() => {
    if (!isFocused) return
    revealer?.noteField(view.current)
    return () => revealer?.noteField(null)
  }, [revealer, isFocused])
  return view
}

/** For a form's answer, which would otherwise appear under the keyboard or below the window. */
export function Reveal({ children }: { children: ReactNode }) {
  const revealer = useContext(RevealContext)
  const view = useRef<ViewInstance>(null)
  const shown = useRef(false)
  function onLayout() {
    if (!shown.current && view.current) revealer?.reveal(view.current)
    shown.current = true
  }
  return (
    <View ref={view} onLayout={onLayout}>
      {children}
    </View>
  )
}
