import type { Core } from './core/create-core'
import { startCore } from './runtime-start'

/** Started once per process and outside React, so playback and sync go on with no screen mounted. */
export const startingCore: Promise<Core> = startCore()
