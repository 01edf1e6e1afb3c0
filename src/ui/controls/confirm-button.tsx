import { useEffect, useState, type ComponentProps } from 'react'
import { host } from '../host'
import { DOUBLE_TAP_MS, wasJustTouched } from '../taps/last-touch'
import { Button } from './button'

/**
 * Accepts a warning. It is disabled for an instant after it appears, so that the second half of a double tap, or
 * of a doubled Enter, cannot reach it. Give it a new `key` for a new warning.
 */
export function ConfirmButton({ disabled, ...button }: ComponentProps<typeof Button>) {
  const [isTooSoon, setIsTooSoon] = useState(() => host.isDesktop || wasJustTouched())
  useEffect(() => {
    const timer = isTooSoon ? setTimeout(() => setIsTooSoon(false), DOUBLE_TAP_MS) : undefined
    return () => clearTimeout(timer)
  }, [isTooSoon])
  return <Button {...button} disabled={disabled || isTooSoon} />
}
