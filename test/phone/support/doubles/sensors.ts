import { Platform } from 'react-native'
import { handset } from '../handset'

const sensors = new WeakMap()

function sensor() {
  const { process } = handset
  if (!sensors.has(process)) sensors.set(process, { listeners: new Set(), startedLocked: false })
  return sensors.get(process)
}

export const Accelerometer = {
  setUpdateInterval() {},
  addListener(listener) {
    const state = sensor()
    if (state.listeners.add(listener).size === 1) state.startedLocked = handset.locked
    return { remove: () => state.listeners.delete(listener) }
  },
}

export const isSensing = () => sensor().listeners.size > 0

/** As in SensorProxy.kt, Android stops a running sensor on leaving the foreground, but not one started later. */
export function feel(forceG: number) {
  const { listeners, startedLocked } = sensor()
  if (Platform.OS === 'android' && handset.locked && !startedLocked) return
  for (const listener of [...listeners]) listener({ x: 0.6 * forceG, y: 0, z: -0.8 * forceG })
}
