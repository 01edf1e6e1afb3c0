import type { Foundation } from '../foundation'
import type { PlayableRef } from '../model/refs'
import { canPlayNow } from '../player/can-play'
import type { UpNext } from '../player/contract'
import type { Opener } from '../player/opener'
import type { PlaybackServices } from '../player/services'
import type { Slot } from '../player/slot'
import { sequelOf } from './what-follows'

/** At the true end: the queue, then the sequel if that is switched on. What cannot play now stays queued. */
export async function moveOn(
  { settings }: Foundation,
  services: PlaybackServices,
  { slot, opener, upNext }: { slot: Slot; opener: Opener; upNext: UpNext },
  ended: PlayableRef,
): Promise<void> {
  const stateAtEnd = slot.state.get()

  async function isSettledBy(ref: PlayableRef): Promise<boolean> {
    const listenerActed = slot.state.get() !== stateAtEnd || opener.opening.get() !== null
    return listenerActed || (canPlayNow(services, ref) && opener.play(ref, { attended: false }))
  }

  for (const { ref } of upNext.entries.get()) {
    if (await isSettledBy(ref)) return
  }
  if (!settings.values.get().autoplayNext) return
  const sequel = await sequelOf(services, ended)
  if (sequel) await isSettledBy(sequel)
}
