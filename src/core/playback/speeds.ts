import * as v from 'valibot'
import type { Foundation } from '../foundation'
import { itemKeyOf, type ItemRef } from '../model/refs'
import { nearestSpeed, speedSchema } from '../settings/settings'

export function openSpeeds({ store, settings }: Foundation) {
  const speeds = store.table('speeds', v.object({ speed: speedSchema }))

  return {
    speeds,
    /** One speed per book or show, over the default. */
    speedOf: (ref: ItemRef) => speeds.get(itemKeyOf(ref))?.speed ?? settings.values.get().defaultSpeed,
    saveSpeed(ref: ItemRef, speed: number) {
      if (!Number.isNaN(speed)) speeds.set(itemKeyOf(ref), { speed: nearestSpeed(speed) })
    },
    copySpeed(from: ItemRef, to: ItemRef) {
      const row = speeds.get(itemKeyOf(from))
      if (row) speeds.set(itemKeyOf(to), row)
    },
  }
}
