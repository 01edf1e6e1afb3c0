import * as v from 'valibot'
import type { Playable, Track } from '../model/item'

/** A saved place, with the file that it was in when this device saved it. */
export const filePlaceSchema = v.object({
  savedSec: v.number(),
  inFile: v.nullable(
    v.object({ fileId: v.string(), offsetSec: v.number(), nextFileId: v.optional(v.string()) }),
  ),
})
export type FilePlace = v.InferOutput<typeof filePlaceSchema>

/** What this device has learned of one item's files by playing them. */
export const fileMemorySchema = v.object({
  place: filePlaceSchema,
  /** Only of files that differ from what is stated, by `lengthKeyOf`. A guess stands until the end is heard. */
  lengths: v.record(v.string(), v.object({ sec: v.number(), isGuess: v.boolean() })),
  /** The most audio that the item has had. */
  fullest: v.object({ fileCount: v.number(), statedSec: v.number(), excludedSec: v.optional(v.number(), 0) }),
})
export type FileMemory = v.InferOutput<typeof fileMemorySchema>

export const NO_MEMORY: FileMemory = {
  place: { savedSec: 0, inFile: null },
  lengths: {},
  fullest: { fileCount: 0, statedSec: 0, excludedSec: 0 },
}

/** A file that is rewritten in place keeps its id. */
export const lengthKeyOf = ({ fileId, durationSec }: Track) => `${fileId}/${durationSec}`

const SAME_AUDIO_WITHIN_SEC = 5

/** Files that were merged, or that the library's keeper has excluded, are not lost. */
export function hasLostAudio({ fullest }: FileMemory, stated: Playable): boolean {
  const heldSec = stated.durationSec + (stated.excludedSec ?? 0)
  return (
    stated.tracks.length < fullest.fileCount &&
    heldSec < fullest.statedSec + fullest.excludedSec - SAME_AUDIO_WITHIN_SEC
  )
}

export function withVersion(memory: FileMemory, stated: Playable): FileMemory {
  if (hasLostAudio(memory, stated)) return memory
  const { tracks, durationSec: statedSec, excludedSec = 0 } = stated
  return { ...memory, fullest: { fileCount: tracks.length, statedSec, excludedSec } }
}

/** Adds what was learned under an item's old id. Its files have new ids too, and are known by their stated lengths. */
export function withCarriedOver(memory: FileMemory, old: FileMemory, { tracks }: Playable): FileMemory {
  const carried = { ...memory, lengths: { ...memory.lengths } }
  const { inFile, savedSec } = old.place
  for (const [key, length] of Object.entries(old.lengths)) {
    const [track, twin] = tracks.filter(({ durationSec }) => key.endsWith(`/${durationSec}`))
    if (!track || twin) continue
    carried.lengths[lengthKeyOf(track)] ??= length
    if (inFile && key === lengthKeyOf({ ...track, fileId: inFile.fileId }))
      carried.place = { savedSec, inFile: { fileId: track.fileId, offsetSec: inFile.offsetSec } }
  }
  return carried
}

const SAVED_TO_SEC = 0.002

/** The remembered file holds only for the very place that this device saved. */
export function placeFor({ place }: Pick<FileMemory, 'place'>, savedSec: number): FilePlace {
  return Math.abs(place.savedSec - savedSec) < SAVED_TO_SEC ? place : { savedSec, inFile: null }
}
