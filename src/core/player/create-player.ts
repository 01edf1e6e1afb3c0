import type { Foundation } from '../foundation'
import { nextChapterSec, previousChapterSec } from '../model/chapters'
import type { Playable } from '../model/item'
import { keyOf } from '../model/refs'
import { wantsSound, type Player } from './contract'
import type { Opener } from './opener'
import { prepare } from './prepare'
import type { PlaybackServices } from './services'
import type { Slot } from './slot'

/** The commands that screens and the lock screen share. */
export function createPlayer(
  base: Foundation,
  services: PlaybackServices,
  slot: Slot,
  opener: Opener,
): Player {
  const { state, positionSec, speed, question, failure, undo } = slot
  const settings = base.settings.values

  function jump(target: (fromSec: number, playable: Playable) => number | null) {
    const current = slot.current()
    if (!current) return
    current.deck.settle()
    const toSec = target(current.deck.positionSec(), current.playable())
    if (toSec !== null) current.seek(toSec)
  }

  function pause() {
    opener.cancel()
    slot.current()?.pause()
  }

  const resume = () => opener.resume({ attended: true })

  return {
    state,
    positionSec,
    speed,
    question,
    failure,
    opening: opener.opening,
    undoable: undo.offer,
    async play(ref, options) {
      await opener.play(ref, { attended: true, fromSec: options?.fromSec })
    },
    prepare(ref) {
      if (slot.current()?.key === keyOf(ref) && wantsSound(state.get())) return
      prepare(base, services, ref).catch((error: unknown) =>
        base.log.note('player', 'could not prepare', error),
      )
    },
    holdsSound: () => state.get().phase !== 'failed' && (slot.current()?.deck.isLoaded() ?? false),
    resume,
    pause,
    toggle: () => (wantsSound(state.get()) ? pause() : resume()),
    seek: (toSec) => jump(() => (Number.isNaN(toSec) ? null : toSec)),
    skipBack: () => jump((fromSec) => fromSec - settings.get().skipBackSec),
    skipForward: () => jump((fromSec) => fromSec + settings.get().skipForwardSec),
    previousChapter: () => jump((fromSec, { chapters }) => previousChapterSec(chapters, fromSec)),
    nextChapter: () => jump((fromSec, { chapters }) => nextChapterSec(chapters, fromSec)),
    setSpeed: slot.setSpeed,
    speedOf: slot.speedOf,
    undoJump: () => jump(() => undo.offer.get()?.fromSec ?? null),
    dismissQuestion: () => question.set(null),
    close() {
      const accountId = state.get().playable?.ref.accountId
      opener.cancel()
      void slot.empty()
      if (accountId) slot.lastItem.forget(accountId)
    },
  }
}
