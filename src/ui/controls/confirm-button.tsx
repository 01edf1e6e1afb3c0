import { useEffect, useState, type ComponentProps } from 'react'
import { host } from '../host'
import { blockSecondTap, DOUBLE_TAP_MS, wasJustTouched } from '../taps/last-touch'
import { Button } from './button'

/**
 * Accepts a warning. It is disabled for an instant after it appears, so that the second half of a double tap, or
 * of a doubled Enter, cannot reach it. Give it a new `key` for a new warning.
 */
export function ConfirmButton({ disabled, onPress, ...button }: ComponentProps<typeof Button>) {
  const [isTooSoon, setIsTooSoon] = useState(() => host.isDesktop || wasJustTouched())
  useEffect(() => {
    const timer = isTooSoon ? setTimeout(() => setIsTooSoon(false), DOUBLE_TAP_MS) : undefined
    return () => clearTimeout(timer)
  }, [isTooSoon])

  function accept() {
    // What lay below the warning moves under the finger.
    blockSecondTap()
    onPress?.()
  }

  return <Button {...button} onPress={accept} disabled={disabled || isTooSoon} />
}
