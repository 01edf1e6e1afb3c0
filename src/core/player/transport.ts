import type { AudioPhase, Ports } from '../ports'

const OBEYS_WITHIN_MS = 1500

/** What the listener wants, and whether a status is the system overruling it or only a late one from before. */
export function createTransport({ clock }: Ports) {
  let wanted = false
  let obeyed = true
  let askedAtMs = 0

  return {
    wanted: () => wanted,
    ask(sound: boolean) {
      wanted = sound
      obeyed = false
      askedAtMs = clock.monotonicMs()
    },
    overruledBy(phase: AudioPhase): boolean {
      if (phase === 'ended') return false
      if ((phase !== 'paused') === wanted) {
        obeyed = true
        return false
      }
      if (phase === 'waiting') return false
      return obeyed || clock.monotonicMs() - askedAtMs > OBEYS_WITHIN_MS
    },
  }
}
