import { atom } from 'nanostores'
import * as v from 'valibot'
import { keyOf, refFields } from '../model/refs'
import type { Player } from '../player/contract'
import type { UserStore } from '../store/user-store'

const placeSchema = v.object({ ref: v.object(refFields), positionSec: v.number() })
export type SleepPlace = v.InferOutput<typeof placeSchema>

// Long enough to notice that none of this sounds familiar.
const OFFERED_FOR_SEC = 120

/** The offer to return to where the timer was set. It belongs to the item that was playing when it stopped. */
export function createWayBack(store: UserStore, player: Player) {
  const rows = store.table('sleep', v.object({ stoppedKey: v.string(), place: placeSchema }))
  const offer = atom<SleepPlace | null>(null)
  const idOf = (accountId: string) => `${accountId}/way-back`
  let listenedSinceSec = 0

  function show() {
    const ref = player.state.get().playable?.ref
    const row = ref && rows.get(idOf(ref.accountId))
    offer.set(ref && row?.stoppedKey === keyOf(ref) ? row.place : null)
  }

  function dismiss() {
    const ref = player.state.get().playable?.ref
    if (ref) rows.remove(idOf(ref.accountId))
  }

  rows.watchAll(show)
  player.state.subscribe(show)

  return {
    offer,
    dismiss,
    keep(place: SleepPlace) {
      const ref = player.state.get().playable?.ref
      listenedSinceSec = 0
      if (ref) rows.set(idOf(ref.accountId), { stoppedKey: keyOf(ref), place })
    },
    heard(listenedSec: number) {
      listenedSinceSec += listenedSec
      if (listenedSinceSec > OFFERED_FOR_SEC) dismiss()
    },
    async take() {
      const place = offer.get()
      dismiss()
      if (place) await player.play(place.ref, { fromSec: place.positionSec })
    },
  }
}
