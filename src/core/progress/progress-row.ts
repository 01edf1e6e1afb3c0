import * as v from 'valibot'
import { refFields, refOf, type PlayableRef } from '../model/refs'

const placeSchema = v.object({
  positionSec: v.number(),
  atMs: v.number(),
  deviceName: v.optional(v.string()),
})

export const progressRowSchema = v.object({
  ...refFields,
  positionSec: v.number(),
  durationSec: v.number(),
  startedAtMs: v.optional(v.nullable(v.number()), null),
  finishedAtMs: v.nullable(v.number()),
  finishedFromSec: v.optional(v.nullable(v.number()), null),
  hidden: v.boolean(),
  updatedAtMs: v.number(),
  dirty: v.boolean(),
  conflict: v.nullable(
    v.object({
      here: v.nullable(placeSchema),
      there: placeSchema,
      newer: v.picklist(['here', 'there']),
      /** How long the listener has played on from `here` without choosing. */
      ignoredSec: v.optional(v.number()),
    }),
  ),
  /** Another device has gone on from the place that was reached here. */
  isHandedOver: v.optional(v.boolean(), false),
  /** Counts local changes of place, so that a reply clears only what was sent. */
  revision: v.number(),
  /** The unsent change is one that a session cannot carry, such as a mark. */
  needsOverwrite: v.boolean(),
  /** Past this place a session would finish the item too soon, so the place is sent by itself. */
  overwriteFromSec: v.optional(v.nullable(v.number()), null),
  hiddenUnsent: v.boolean(),
  /** The server's record when we last knew it. */
  seen: v.nullable(
    v.object({ positionSec: v.number(), finishedAtMs: v.nullable(v.number()), updatedAtMs: v.number() }),
  ),
  /** Saved before each upload, so that our own write is recognised even when its reply was lost. */
  sent: v.array(placeSchema),
})

export type ProgressRow = v.InferOutput<typeof progressRowSchema>

export function blankRow(ref: PlayableRef): ProgressRow {
  return {
    ...refOf(ref),
    positionSec: 0,
    durationSec: 0,
    startedAtMs: null,
    finishedAtMs: null,
    finishedFromSec: null,
    hidden: false,
    updatedAtMs: 0,
    dirty: false,
    conflict: null,
    isHandedOver: false,
    revision: 0,
    needsOverwrite: false,
    overwriteFromSec: null,
    hiddenUnsent: false,
    seen: null,
    sent: [],
  }
}

/** The row after the listener changed its place or mark on this device. */
export function changedHere(row: ProgressRow, atMs: number, change: Partial<ProgressRow>): ProgressRow {
  return {
    ...row,
    updatedAtMs: atMs,
    dirty: true,
    isHandedOver: false,
    revision: row.revision + 1,
    ...change,
  }
}

/** The row as one that the server must be given anew. It keeps its time, so that newer listening still stands. */
export const sentAgain = (row: ProgressRow) => changedHere(row, row.updatedAtMs, { needsOverwrite: true })
