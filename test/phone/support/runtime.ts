import { startCore } from '@/runtime-start'

/** Stands in for src/runtime.ts, which can start only once in a process. */
export let startingCore

export function startRuntime() {
  return (startingCore = startCore())
}
