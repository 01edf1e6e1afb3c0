export type Unsubscribe = () => void

export interface Emitter<Event> {
  listen(listener: (event: Event) => void): Unsubscribe
  emit(event: Event): void
}

/** For things that happen, as opposed to state, which lives in atoms and tables. */
export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>()
  return {
    listen(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event)
    },
  }
}
