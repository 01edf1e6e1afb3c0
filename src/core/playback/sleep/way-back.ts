import { atom, computed } from 'nanostores'
import * as v from 'valibot'
import { overtakingConflict } from '../../model/progress'
import { keyOf, refFields } from '../../model/refs'
import type { UserStore } from '../../store/user-store'
import type { Controller } from '../controller'
import { restoreSnapshots, type PlaybackParts } from '../effect-runner'
import { snapshotSchema } from '../snapshot'
import { holds } from '../state'

const placeSchema = v.object({
  ref: v.object(refFields),
  positionSec: v.number(),
  title: v.optional(v.string()),
  /** The items that Up Next has started since, as they were before. */
  sleptThrough: v.optional(v.array(snapshotSchema), () => []),
})
export type SleepPlace = v.InferOutput<typeof placeSchema>

// Long enough to notice that none of this sounds familiar.
const OFFERED_FOR_SEC = 120

/** The offer to return to where the timer was set. It belongs to the item that was playing when it stopped. */
export function createWayBack(store: UserStore, parts: PlaybackParts, controller: Controller) {
  const rows = store.table('sleep', v.object({ stoppedKey: v.string(), place: placeSchema }))
  const allRows = atom(rows.all())
  const loadedRef = computed(controller.state, ({ item }) => item?.stated.ref)
  const idOf = (accountId: string) => `${accountId}/way-back`
  const offer = computed([loadedRef, allRows], (ref) => {
    const row = ref && rows.get(idOf(ref.accountId))
    return ref && row?.stoppedKey === keyOf(ref) ? row.place : null
  })
  let listenedSinceSec = 0

  function dismiss() {
    const ref = loadedRef.get()
    if (ref) rows.remove(idOf(ref.accountId))
  }

  rows.watchAll(() => allRows.set(rows.all()))

  return {
    offer,
    dismiss,
    keep(place: SleepPlace) {
      const ref = loadedRef.get()
      listenedSinceSec = 0
      if (ref) rows.set(idOf(ref.accountId), { stoppedKey: keyOf(ref), place })
    },
    heard(listenedSec: number) {
      listenedSinceSec += listenedSec
      if (listenedSinceSec > OFFERED_FOR_SEC) dismiss()
    },
    async take() {
      const place = offer.get()
      if (!place) return
      await controller.play({ ref: place.ref, by: 'screen', fromSec: place.positionSec })
      const { item, failure } = controller.state.get()
      if (failure || !holds(item, place.ref)) return
      dismiss()
      // What another device has gone on with since was not slept through.
      const untouched = place.sleptThrough.filter(
        ({ ref }) => !overtakingConflict(parts.progress.rows.get(keyOf(ref))),
      )
      restoreSnapshots(parts, untouched)
    },
  }
}
