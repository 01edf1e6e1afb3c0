import * as v from 'valibot'
import type { Progress } from '../model/progress'
import { refFields, type PlayableRef } from '../model/refs'
import { filePlaceSchema, type FilePlace } from './file-memory'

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
  place: FilePlace,
  { row, queueIndex }: { row: Progress | undefined; queueIndex: number },
): Snapshot {
  const {
    durationSec = 0,
    finishedAtMs = null,
    finishedFromSec = null,
    hidden = false,
    updatedAtMs = 0,
  } = row ?? {}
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
