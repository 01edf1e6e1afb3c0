import { Platform } from 'react-native'
import type { Clock } from '@/core/ports'
import { findCarModule } from './native-module'

/**
 * While the app is active, React Native's timers run on the frames of the phone's screen. CarPlay keeps it active
 * with that screen off, so each timer is set in the module too, and the first to end counts.
 */
export function withCarPlayTimers(clock: Clock): Clock {
  const native = findCarModule()
  if (!native || Platform.OS !== 'ios') return clock
  return {
    ...clock,
    setTimer(delayMs, run) {
      let isPending = true
      const cancelTimer = clock.setTimer(delayMs, fire)
      void native.wait(delayMs).then(fire)

      function cancel() {
        isPending = false
        cancelTimer()
      }

      function fire() {
        if (!isPending) return
        cancel()
        run()
      }

      return cancel
    },
  }
}
