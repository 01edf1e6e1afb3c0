import { atom, computed } from 'nanostores'
import * as v from 'valibot'
import { overtakingConflict } from '../../model/progress'
import { keyOf, refFields } from '../../model/refs'
import type { UserStore } from '../../store/user-store'
import type { Controller } from '../controller'
import { describeItem, restoreSnapshots, type PlaybackParts } from '../effect-runner'
import { snapshotSchema } from '../undo-snapshot'
import { holds, isPlayIntended } from '../state'
import type { NamedPlace } from './contract'
import { stretchSchema } from './unattended-stretch'

const placeSchema = v.object({
  ref: v.object(refFields),
  positionSec: v.number(),
  title: v.optional(v.string()),
  /** The items that Up Next has started since, as they were before. */
  sleptThrough: v.optional(v.array(snapshotSchema), () => []),
  stretch: v.optional(stretchSchema, () => []),
  ranOutOfAudio: v.optional(v.boolean(), false),
})
export type SleepPlace = v.InferOutput<typeof placeSchema>
export type WayBack = ReturnType<typeof createWayBack>

// Long enough to notice that none of this sounds familiar.
const OFFERED_FOR_SEC = 120

/** The offer to return to where the timer was set. It is not made while another item is in the player. */
export function createWayBack(store: UserStore, parts: PlaybackParts, controller: Controller) {
  const rows = store.table('sleep', v.object({ stoppedKey: v.string(), place: placeSchema }))
  const allRows = atom(rows.all())
  const loadedRef = computed(controller.state, ({ item }) => item?.stated.ref)
  const rowId = computed(
    [loadedRef, parts.accounts.activeId],
    (ref, activeId) => `${ref?.accountId ?? activeId}/way-back`,
  )
  const offer = computed([loadedRef, rowId, allRows], (ref, id) => {
    const row = rows.get(id)
    return row && (!ref || row.stoppedKey === keyOf(ref)) ? row.place : null
  })
  const dismiss = () => rows.remove(rowId.get())
  let listenedSinceSec = 0

  rows.watchAll(() => allRows.set(rows.all()))

  return {
    offer,
    dismiss,
    keep(place: SleepPlace) {
      const ref = loadedRef.get()
      listenedSinceSec = 0
      if (ref) rows.set(rowId.get(), { stoppedKey: keyOf(ref), place })
    },
    heard(listenedSec: number) {
      listenedSinceSec += listenedSec
      if (listenedSinceSec > OFFERED_FOR_SEC) dismiss()
    },
    /** Plays from a place that was passed that night, and puts back the items that came after it. */
    async take(to: NamedPlace | null = offer.get()) {
      const sleptThrough = offer.get()?.sleptThrough
      if (!sleptThrough || !to) return
      const stoppedIn = controller.state.get().item?.stated
      await controller.play({ ref: to.ref, by: 'screen', fromSec: to.positionSec })
      // A book that was deleted overnight opens from its saved details, and only then fails.
      const { item, failure } = await controller.until(
        (now) => !holds(now.item, to.ref) || !isPlayIntended(now.item) || now.item.hasSounded.sincePlay,
      )
      if (failure && stoppedIn && !holds(item, stoppedIn.ref))
        controller.dispatch({
          type: 'item-restored',
          found: describeItem(parts, stoppedIn),
          wantsSound: false,
        })
      if (failure || !holds(item, to.ref)) return
      dismiss()
      const later = sleptThrough.slice(sleptThrough.findIndex(({ ref }) => holds(item, ref)) + 1)
      // What another device has gone on with since was not slept through.
      const untouched = later.filter(({ ref }) => !overtakingConflict(parts.progress.rows.get(keyOf(ref))))
      restoreSnapshots(parts, untouched)
    },
  }
}
