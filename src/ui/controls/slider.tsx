import { useState } from 'react'
import { View, type KeyDownEvent, type StyleProp, type ViewStyle } from 'react-native'
import { SliderTrack } from '../gestures/slider-track'
import { host } from '../host'
import { makeStyles } from '../theme/theme'
import { TARGET, radius } from '../theme/tokens'
import { clampFraction } from './progress'

interface Props {
  label: string
  value: number
  min?: number
  max: number
  /** How far an arrow key or a screen reader's swipe moves. */
  step: number
  /** Makes dragging stop at multiples of the step. */
  snap?: boolean
  valueText: (value: number) => string
  /** The value under the finger, and null once it lifts. */
  onPreview?: (value: number | null) => void
  /** Called on release and for each key press. */
  onChange: (value: number) => void
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -5,
  PageUp: 5,
  Home: -Infinity,
  End: Infinity,
}
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const BROWSER_DRAG = host.isDesktop && { touchAction: 'none', userSelect: 'none' as const }

const useStyles = makeStyles(() => ({
  slider: {
    height: TARGET,
    cursor: 'pointer',
    borderRadius: radius.md,
    outlineOffset: 4,
    ...BROWSER_DRAG,
  },
  disabled: { opacity: 0.45 },
}))

export function Slider({
  label,
  value,
  min = 0,
  max,
  step,
  snap,
  valueText,
  onPreview,
  onChange,
  disabled,
  style,
}: Props) {
  const styles = useStyles()
  const [dragged, setDragged] = useState<number | null>(null)
  const shown = dragged ?? value
  const fraction = clampFraction((shown - min) / (max - min))

  function settle(raw: number) {
    const snapped = snap ? Number((Math.round(raw / step) * step).toFixed(6)) : raw
    return Math.min(max, Math.max(min, snapped))
  }
  const valueAt = (at: number) => settle(min + at * (max - min))

  function preview(next: number | null) {
    setDragged(next)
    onPreview?.(next)
  }

  function nudge(steps: number) {
    if (!disabled) onChange(settle(value + steps * step))
  }

  function onKeyDown(event: KeyDownEvent) {
    const steps = KEY_STEPS[event.nativeEvent.key]
    if (steps === undefined) return
    event.preventDefault()
    nudge(steps)
  }

  // Phones take whole numbers only, so they are given a percentage.
  const range = host.isDesktop
    ? { min, max, now: Number(shown.toFixed(2)) }
    : { min: 0, max: 100, now: Math.round(fraction * 100) }

  return (
    <View
      accessible
      role="slider"
      accessibilityRole="adjustable"
      tabIndex={disabled ? -1 : 0}
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={range.now}
      aria-valuetext={valueText(shown)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName === 'increment' ? 1 : -1)}
      onKeyDown={onKeyDown}
      style={[styles.slider, disabled && styles.disabled, style]}
    >
      <SliderTrack
        fraction={fraction}
        isHeld={dragged !== null}
        disabled={disabled}
        onDrag={(at) => preview(valueAt(at))}
        onRelease={(at) => {
          if (at !== null) {
            host.giveHaptic()
            onChange(valueAt(at))
          }
          preview(null)
        }}
      />
    </View>
  )
}
