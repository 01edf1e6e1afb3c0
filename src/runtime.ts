import { createCore, type Core } from './core/create-core'
import { createPorts } from './platform/create-ports'

/** Started once per process and outside React, so playback and sync go on with no screen mounted. */
export const startingCore: Promise<Core> = createPorts().then(createCore)
