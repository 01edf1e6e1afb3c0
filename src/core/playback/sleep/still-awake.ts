import { computed, type ReadableAtom } from 'nanostores'
import type { Ports, RemoteCommand } from '../../ports'
import type { Controller } from '../controller'
import { isPlayIntended } from '../state'
import { createShakeDetector } from './shake'

/** A phone pauses by itself, and says only afterwards that a button was the cause. */
const PRESS_REPORTED_WITHIN_MS = 2000

interface Timer {
  isFading: ReadableAtom<boolean>
  /** Whether it is fading or has stopped, and was heard or set a short while ago. */
  hasJustEnded(): boolean
  runAgain(): void
  turnOff(): void
}

/** Runs the timer again at each sign that the listener is still awake: a shake, a button, or Play. */
export function watchForWakefulness({ clock, device }: Ports, controller: Controller, timer: Timer) {
  const { state } = controller
  let heardAtMs = -Infinity
  let stopSensing: (() => void) | undefined

  // The sensor costs battery, so it runs for the fade only.
  computed([timer.isFading, state], (isFading, { item }) => isFading && isPlayIntended(item)).listen(
    (shouldSense) => {
      const completesShake = createShakeDetector()
      stopSensing?.()
      stopSensing = shouldSense
        ? device.watchMotion?.((forceG) => completesShake(forceG, clock.monotonicMs()) && timer.runAgain())
        : undefined
    },
  )
  state.listen(({ item }, before) => {
    const isPlayPressed =
      item?.intent.kind === 'play' && item.intent.by !== 'queue' && !isPlayIntended(before?.item ?? null)
    if (isPlayPressed && timer.hasJustEnded()) timer.runAgain()
    // A pause in the fade has lasted the night.
    else if (isPlayPressed && timer.isFading.get()) timer.turnOff()
  })
  controller.notices.listen(({ type }) => type === 'heard' && void (heardAtMs = clock.nowMs()))

  /** What a remote command means now. A headset's one button says "pause", which in the fade means "go on". */
  return function interpret(command: RemoteCommand): RemoteCommand {
    const isAudible = clock.nowMs() - heardAtMs < PRESS_REPORTED_WITHIN_MS
    if (!timer.isFading.get() || !isAudible || command.name === 'interrupt') return command
    timer.runAgain()
    return command.name === 'pause' ? { name: 'play' } : command
  }
}
