import { atom } from 'nanostores'
import { AppRegistry } from 'react-native'
import type { Audio, Clock } from '@/core/ports'

/** Android keeps the processor awake while the task runs. By its end, the player does. */
const AWAKE_MS = 20_000

/**
 * For a headset's Play that finds the app ended (modules/play-button). It must be called while the bundle loads,
 * since Android starts the task right after that. The press is kept until the core listens.
 */
export function registerPlayButton(clock: Clock): (audio: Audio) => Audio {
  const presses = atom(0)
  AppRegistry.registerHeadlessTask('PlayButton', () => () => {
    presses.set(presses.get() + 1)
    return new Promise<void>((resolve) => clock.setTimer(AWAKE_MS, resolve))
  })

  return (audio) => ({
    ...audio,
    listen(listener) {
      const play = () => listener({ type: 'command', command: { name: 'play' } })
      // The core restores its last item just after it has begun to listen.
      const stops = [audio.listen(listener), presses.subscribe((count) => count > 0 && queueMicrotask(play))]
      return () => stops.forEach((stop) => stop())
    },
  })
}
