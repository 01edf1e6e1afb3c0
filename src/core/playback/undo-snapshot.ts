import * as v from 'valibot'
import { isMarkedFinished, type Progress } from '../model/progress'
import { refFields, type PlayableRef } from '../model/refs'
import { filePlaceSchema, placeFor, type FilePlace } from './file-memory'

/** All that playing an item can change about it, so that it can be put back. */
export const snapshotSchema = v.object({
  ref: v.object(refFields),
  place: filePlaceSchema,
  progress: v.object({
    positionSec: v.number(),
    durationSec: v.number(),
    finishedAtMs: v.nullable(v.number()),
    finishedFromSec: v.nullable(v.number()),
    hidden: v.boolean(),
    updatedAtMs: v.optional(v.nullable(v.number()), null),
  }),
  /** -1 when it was not in Up Next. */
  queueIndex: v.number(),
})
export type Snapshot = v.InferOutput<typeof snapshotSchema>

export function snapshotOf(
  ref: PlayableRef,
  reached: FilePlace,
  { row, queueIndex }: { row: Progress | undefined; queueIndex: number },
): Snapshot {
  const {
    durationSec = 0,
    finishedAtMs = null,
    finishedFromSec = null,
    hidden = false,
    updatedAtMs = 0,
  } = row ?? {}
  // Sound that has only just begun is not in the row yet, and a mark belongs with the place where it was set.
  const place = row && isMarkedFinished(row) ? placeFor({ place: reached }, row.positionSec) : reached
  const progress = {
    positionSec: place.savedSec,
    durationSec,
    finishedAtMs,
    finishedFromSec,
    hidden,
    updatedAtMs,
  }
  return { ref, place, progress, queueIndex }
}
