import * as v from 'valibot'
import type { Foundation } from '../foundation'
import { itemKeyOf, type ItemRef } from '../model/refs'
import { SPEED } from '../settings/settings'

const speedSchema = v.object({ speed: v.pipe(v.number(), v.minValue(SPEED.min), v.maxValue(SPEED.max)) })

function nearestSpeed(speed: number): number {
  const stepped = Math.round(speed / SPEED.step) / Math.round(1 / SPEED.step)
  return Math.min(Math.max(stepped, SPEED.min), SPEED.max)
}

/** One speed per book or show, over the default. */
export function createSpeeds({ store, settings }: Foundation) {
  const rows = store.table('speeds', speedSchema)
  return {
    of: (ref: ItemRef) => rows.get(itemKeyOf(ref))?.speed ?? settings.values.get().defaultSpeed,
    remember(ref: ItemRef, speed: number) {
      if (!Number.isNaN(speed)) rows.set(itemKeyOf(ref), { speed: nearestSpeed(speed) })
    },
  }
}
