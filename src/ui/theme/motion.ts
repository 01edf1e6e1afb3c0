import { createContext, useContext, useEffect, useState } from 'react'
import { AccessibilityInfo, Animated, Easing } from 'react-native'
import { host } from '../host'
import { MOTION_MS } from './tokens'

export const ReducedMotionContext = createContext(false)

export const useReducedMotion = () => useContext(ReducedMotionContext)

export function useSystemReducedMotion() {
  const [reduced, setReduced] = useState(false)
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced)
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced)
    return () => subscription.remove()
  }, [])
  return reduced
}

export function glide(value: Animated.Value, toValue: number, reducedMotion: boolean) {
  if (reducedMotion) return value.setValue(toValue)
  const easing = Easing.out(Easing.cubic)
  Animated.timing(value, { toValue, easing, duration: MOTION_MS, useNativeDriver: !host.isDesktop }).start()
}

/** An offset that starts at `from` and settles at zero once the component appears. */
export function useEntrance(from: number) {
  const reduced = useReducedMotion()
  const [offset] = useState(() => new Animated.Value(reduced ? 0 : from))
  const enters = from !== 0
  useEffect(() => {
    if (enters) glide(offset, 0, reduced)
  }, [enters, offset, reduced])
  return offset
}
