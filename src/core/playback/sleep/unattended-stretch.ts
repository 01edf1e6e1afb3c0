import * as v from 'valibot'
import { keyOf, refFields } from '../../model/refs'
import type { NamedPlace } from './contract'

/** What has played since the listener last did anything: one part for each item, in saved seconds. */
export const stretchSchema = v.array(
  v.object({
    ref: v.object(refFields),
    title: v.optional(v.string()),
    fromSec: v.number(),
    toSec: v.number(),
    listenedSec: v.number(),
  }),
)
export type Stretch = v.InferOutput<typeof stretchSchema>

export function lengthen(stretch: Stretch, { ref, title, positionSec }: NamedPlace, listenedSec: number) {
  const last = stretch.at(-1)
  if (!last || keyOf(last.ref) !== keyOf(ref))
    return [...stretch, { ref, title, fromSec: positionSec, toSec: positionSec, listenedSec: 0 }]
  if (listenedSec === 0) return stretch
  return [
    ...stretch.slice(0, -1),
    { ...last, toSec: positionSec, listenedSec: last.listenedSec + listenedSec },
  ]
}

export const lengthSecOf = (stretch: Stretch) => stretch.reduce((sum, part) => sum + part.listenedSec, 0)

/** What was playing after so much real time, and for how long that item went on. */
export function placeAfter(stretch: Stretch, sec: number): (NamedPlace & { leftSec: number }) | null {
  let intoSec = sec
  for (const { ref, title, fromSec, toSec, listenedSec } of stretch) {
    if (intoSec < listenedSec) {
      const positionSec = fromSec + ((toSec - fromSec) * intoSec) / listenedSec
      return { ref, title, positionSec, leftSec: listenedSec - intoSec }
    }
    intoSec -= listenedSec
  }
  return null
}
