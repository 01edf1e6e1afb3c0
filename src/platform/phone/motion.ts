import { Accelerometer } from 'expo-sensors'
import { AppState } from 'react-native'

const READING_EVERY_MS = 50

export function watchMotion(listener: (forceG: number) => void) {
  const listen = () => Accelerometer.addListener(({ x, y, z }) => listener(Math.hypot(x, y, z)))
  Accelerometer.setUpdateInterval(READING_EVERY_MS)
  let readings = listen()
  // Android's module stops the sensor when the app leaves the screen, but starts it for a listener that comes later.
  const appStates = AppState.addEventListener('change', (state) => {
    if (state !== 'background') return
    readings.remove()
    readings = listen()
  })
  return () => {
    appStates.remove()
    readings.remove()
  }
}
