import { createCore } from '@/core/create-core'
import { createPorts } from '@/platform/create-ports'

/** Stands in for src/runtime.ts, which can start only once in a process. */
export let startingCore

export function startRuntime() {
  return (startingCore = createPorts().then(createCore))
}
