import type { Playable } from '../model/item'
import { placeAt, positionAt } from '../model/positions'
import { lengthKeyOf, type FileMemory, type FilePlace } from './file-memory'

/** One item twice: as the server states it, and with the lengths that its files have turned out to have. */
export interface Timelines {
  stated: Playable
  real: Playable
}

/** A place this far before a file's end is still read as being in that file. */
const INSIDE_SEC = 0.1

export function timelinesOf(stated: Playable, lengths: FileMemory['lengths']): Timelines {
  if (!stated.tracks.some((track) => lengthKeyOf(track) in lengths)) return { stated, real: stated }
  let shiftSec = 0
  const tracks = stated.tracks.map((track) => {
    const durationSec = lengths[lengthKeyOf(track)]?.sec ?? track.durationSec
    const startSec = track.startSec + shiftSec
    shiftSec += durationSec - track.durationSec
    return { ...track, startSec, durationSec }
  })
  const resized = { ...stated, tracks, durationSec: stated.durationSec + shiftSec }
  const shifted = (sec: number) =>
    sec >= stated.durationSec - INSIDE_SEC ? resized.durationSec : toRealSec({ stated, real: resized }, sec)
  const chapters = stated.chapters.map(({ title, startSec, endSec }) => ({
    title,
    startSec: shifted(startSec),
    endSec: shifted(endSec),
  }))
  return { stated, real: { ...resized, chapters } }
}

/** An offset past a file's end stays in that file, since it would otherwise name audio of the next. */
export function positionInFile({ tracks }: Playable, index: number, offsetSec: number): number {
  const lastSec = index < tracks.length - 1 ? (tracks[index]?.durationSec ?? 0) - INSIDE_SEC : Infinity
  return positionAt(tracks, { index, offsetSec: Math.max(Math.min(offsetSec, lastSec), 0) })
}

export const endOfFileSec = ({ tracks }: Playable, index: number) =>
  positionAt(tracks, { index: index + 1, offsetSec: 0 })

function convert(from: Playable, to: Playable, sec: number): number {
  if (from === to) return sec
  const { index, offsetSec } = placeAt(from.tracks, sec)
  return positionInFile(to, index, offsetSec)
}

export const toRealSec = ({ stated, real }: Timelines, savedSec: number) => convert(stated, real, savedSec)

/** A device that knows only stated lengths may hear a little again from this place, but never misses any. */
export const toSavedSec = ({ stated, real }: Timelines, positionSec: number) =>
  convert(real, stated, positionSec)

export function filePlaceAt(timelines: Timelines, positionSec: number): FilePlace {
  const { index, offsetSec } = placeAt(timelines.real.tracks, positionSec)
  const [fileId, nextFileId] = timelines.real.tracks.slice(index, index + 2).map((track) => track.fileId)
  // The start of an item stays its start, whichever file comes first.
  const inFile = fileId === undefined || positionSec === 0 ? null : { fileId, offsetSec, nextFileId }
  return { savedSec: toSavedSec(timelines, positionSec), inFile }
}

/** -1 when the place names no file, or one that the item no longer has. */
export const fileIndexOf = ({ real }: Timelines, { inFile }: FilePlace) =>
  real.tracks.findIndex(({ fileId }) => fileId === inFile?.fileId)

/** A place follows its file when others are added, removed or reordered. */
export function positionOfPlace(timelines: Timelines, place: FilePlace): number {
  const index = fileIndexOf(timelines, place)
  if (place.inFile && index !== -1) return positionInFile(timelines.real, index, place.inFile.offsetSec)
  // Its file was replaced or taken out. In either case, none of the one that followed has been heard.
  const next = timelines.real.tracks.find(({ fileId }) => fileId === place.inFile?.nextFileId)
  return Math.min(toRealSec(timelines, place.savedSec), next?.startSec ?? Infinity)
}

const OVERRUN_GUESS = { afterSec: 1, aheadSec: 30, renewWithinSec: 15 }

/** A new guess at the length of a file that is playing past its end, or null while the present one will do. */
export function guessLengthSec(
  statedSec: number,
  known: FileMemory['lengths'][string] | undefined,
  offsetSec: number,
): number | null {
  const { afterSec, aheadSec, renewWithinSec } = OVERRUN_GUESS
  const limitSec = known?.isGuess ? known.sec - renewWithinSec : (known?.sec ?? statedSec) + afterSec
  return offsetSec > limitSec ? offsetSec + aheadSec + Math.max(offsetSec - statedSec, 0) / 2 : null
}
