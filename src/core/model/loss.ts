import * as v from 'valibot'
import { playlistEntrySchema } from './playlist'
import { keyOf, refFields, type ItemRef } from './refs'

const shared = {
  id: v.string(),
  accountId: v.string(),
  /** False when the server still has the thing, in what may be an earlier state. */
  isRemoved: v.boolean(),
  /** A time by which the server had it, on the server's clock. Null when that is not known. */
  knownAtMs: v.nullable(v.number()),
  /** The listener has been asked about it, and has yet to answer. */
  isAsked: v.boolean(),
}

/** Something that the server had and now lacks. A deliberate change and a restored backup look the same. */
export const lossSchema = v.variant('kind', [
  v.object({ ...shared, kind: v.literal('place'), ref: v.object(refFields) }),
  v.object({
    ...shared,
    kind: v.literal('bookmark'),
    ref: v.object(refFields),
    timeSec: v.number(),
    title: v.string(),
  }),
  v.object({
    ...shared,
    kind: v.literal('playlist'),
    playlistId: v.string(),
    libraryId: v.string(),
    name: v.string(),
    /** All that it held here, in order. */
    entries: v.array(playlistEntrySchema),
    missingKeys: v.array(v.string()),
    isDeleted: v.boolean(),
  }),
])

export type Loss = v.InferOutput<typeof lossSchema>
export type LossOf<Kind extends Loss['kind']> = Extract<Loss, { kind: Kind }>

/** What becomes of a loss: the device's version goes back to the server, or the server's stands. */
export type LossDecision = 'put-back' | 'accept'

export const placeLossId = (ref: ItemRef) => `${keyOf(ref)}#place`
export const bookmarkLossId = (ref: ItemRef, timeSec: number) => `${keyOf(ref)}#bookmark-${timeSec}`
export const playlistLossId = (playlistId: string) => `${playlistId}#playlist`
