import type { ReadableAtom } from 'nanostores'
import type { Unsubscribe } from '../async/emitter'

export interface Clock {
  nowMs(): number
  /** Never goes back, whatever is done to the wall clock. */
  monotonicMs(): number
  /** May not fire while a phone is locked; the core uses it through its scheduler. */
  setTimer(delayMs: number, run: () => void): () => void
}

export type ConnectionType = 'none' | 'cellular' | 'unmetered'

export interface Device {
  platform: 'ios' | 'android' | 'desktop'
  appVersion: string
  /** A name for the server's list of sessions, such as "iPhone" or "Linux". */
  model: string
  connection: ReadableAtom<ConnectionType>
  /** Tells one network from another as well as the system allows, by the device's own address on it. */
  networkId: ReadableAtom<string>
  inForeground: ReadableAtom<boolean>
  /** The force on the device in g, five times a second or more, also when locked. Absent without a sensor. */
  watchMotion?(listener: (forceG: number) => void): Unsubscribe
  /** A random UUID from a secure source. */
  newId(): string
}
