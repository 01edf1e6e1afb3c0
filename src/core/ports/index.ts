import type { Audio } from './audio'
import type { CarScreen } from './car'
import type { Clock, Device } from './device'
import type { Files } from './files'
import type { Network, SignInBrowser } from './network'
import type { Cache, Secrets, Storage } from './storage'

export type * from './audio'
export type * from './car'
export type * from './device'
export type * from './files'
export type * from './network'
export type * from './storage'

/** What the core needs from a platform. Adapters translate and never decide. */
export interface Ports {
  clock: Clock
  device: Device
  storage: Storage
  cache: Cache
  secrets: Secrets
  network: Network
  signInBrowser: SignInBrowser
  audio: Audio
  files: Files
  /** Only in a phone build that has the car module. */
  car?: CarScreen
  /** Starts the bundled demo server, where the platform has one. */
  startDemo: (() => Promise<{ address: string; username: string; password: string }>) | null
}
