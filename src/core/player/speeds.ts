import * as v from 'valibot'
import type { Foundation } from '../foundation'
import { itemKeyOf, type ItemRef } from '../model/refs'
import { nearestSpeed, speedSchema } from '../settings/settings'

/** One speed per book or show, over the default. */
export function createSpeeds({ store, settings }: Foundation) {
  const rows = store.table('speeds', v.object({ speed: speedSchema }))
  return {
    of: (ref: ItemRef) => rows.get(itemKeyOf(ref))?.speed ?? settings.values.get().defaultSpeed,
    remember(ref: ItemRef, speed: number) {
      if (!Number.isNaN(speed)) rows.set(itemKeyOf(ref), { speed: nearestSpeed(speed) })
    },
  }
}
