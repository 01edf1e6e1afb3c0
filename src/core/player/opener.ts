import { atom } from 'nanostores'
import type { Foundation } from '../foundation'
import type { Playable } from '../model/item'
import { keyOf, refOf, type PlayableRef } from '../model/refs'
import { playbackFailureOf } from './failures'
import { findPlayable } from './find-playable'
import type { PlaybackServices } from './services'
import type { Slot } from './slot'

interface PlayOptions {
  /** Whether the listener is at the screen, and can be asked. */
  attended: boolean
  fromSec?: number
}

export type Opener = ReturnType<typeof createOpener>

/** Takes a press of Play as far as sound. What is playing goes on until the next item is ready to start. */
export function createOpener(base: Foundation, services: PlaybackServices, slot: Slot) {
  const opening = atom<PlayableRef | null>(null)

  function mustAsk({ ref }: Playable, { attended, fromSec }: PlayOptions): boolean {
    const conflict = services.progress.rows.get(keyOf(ref))?.conflict
    if (!attended || fromSec !== undefined || !base.ports.device.inForeground.get()) return false
    return conflict?.newer === 'there' && conflict.here !== null
  }

  function start(playable: Playable, options: PlayOptions) {
    opening.set(null)
    slot.failure.set(null)
    if (mustAsk(playable, options)) return slot.question.set(playable)
    slot.question.set(null)
    const current = slot.current()
    const listening = current?.key === keyOf(playable.ref) ? current : slot.load(playable)
    listening.play(options)
  }

  return {
    opening,
    cancel: () => opening.set(null),
    resume(options: PlayOptions) {
      const current = slot.current()
      if (current) start(current.playable(), options)
    },
    /** Resolves with false when the item could not be opened. */
    async play(target: PlayableRef, options: PlayOptions): Promise<boolean> {
      const ref = refOf(target)
      const current = slot.current()
      if (current?.key === keyOf(ref)) {
        start(current.playable(), options)
        return true
      }
      opening.set(ref)
      try {
        const playable = await findPlayable(services, ref)
        if (opening.get() === ref) start(playable, options)
        return true
      } catch (error) {
        base.log.note('player', 'could not open an item', error)
        if (opening.get() !== ref) return true
        opening.set(null)
        slot.failure.set({ ref, cause: playbackFailureOf(error) })
        return false
      }
    },
  }
}
