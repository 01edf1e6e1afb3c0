import { handset } from './handset'

const STEP_MS = 250
const SETTLING_ROUNDS = 4
const { setImmediate } = jest.requireActual('node:timers')

let overdue: Map<unknown, () => void> | null = null

export function installTime() {
  jest.useFakeTimers({
    now: new Date('2026-03-02T12:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  })
  overdue = null
  for (const name of ['Timeout', 'Interval']) {
    const set = globalThis[`set${name}`]
    const clear = globalThis[`clear${name}`]
    const setUnlessFrozen = (run, delayMs, ...args) => {
      const id = set(() => (overdue ? overdue.set(id, () => run(...args)) : run(...args)), delayMs)
      return id
    }
    const clearOverdueToo = (id) => {
      overdue?.delete(id)
      clear(id)
    }
    globalThis[`set${name}`] = Object.assign(setUnlessFrozen, set)
    globalThis[`clear${name}`] = Object.assign(clearOverdueToo, clear)
  }
}

/** The clocks go on, and no timer fires. */
export function freezeTimers() {
  overdue ??= new Map()
}

export function thawTimers() {
  const due = overdue
  overdue = null
  due?.forEach((run) => run())
}

export function dropTimers() {
  overdue?.clear()
  // Unlike clearAllTimers, this leaves the clocks where they are.
  for (const id of [...(setTimeout.clock.timers?.keys() ?? [])]) clearTimeout(id)
}

/** Lets everything happen that takes no time. */
export async function settle() {
  for (let round = 0; round < SETTLING_ROUNDS; round++) {
    await new Promise((resolve) => setImmediate(resolve))
    jest.advanceTimersByTime(0)
  }
}

export async function pass(seconds: number) {
  await settle()
  for (let leftMs = seconds * 1000; leftMs > 0; leftMs -= STEP_MS) {
    const stepMs = Math.min(leftMs, STEP_MS)
    jest.advanceTimersByTime(stepMs)
    handset.process.ticks.emit(stepMs)
    for (const transfer of [...handset.transfers.values()]) transfer.tick(stepMs)
    await settle()
  }
}
