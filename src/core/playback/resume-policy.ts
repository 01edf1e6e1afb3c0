import { chapterAt } from '../model/chapters'
import { isMarkedFinished, overtakingConflict, showsAsFinished } from '../model/progress'
import type { PlaybackFailure } from './contract'
import { fileIndexOf, filePlaceAt, positionOfPlace, toRealSec, toSavedSec, type Timelines } from './timelines'
import { contentStartSec } from './episode-skips'
import type { Facts } from './events'
import { hasLostAudio, placeFor, type FileMemory, type FilePlace } from './file-memory'
import type { LoadedItem, PlayRequest, Versions } from './state'

const MINUTE_MS = 60_000
const REWINDS = [
  { afterMs: 24 * 60 * MINUTE_MS, bySec: 30 },
  { afterMs: 60 * MINUTE_MS, bySec: 20 },
  { afterMs: 10 * MINUTE_MS, bySec: 10 },
  { afterMs: MINUTE_MS, bySec: 3 },
]
/** Players and the server disagree by this much about a length. */
const SAME_LENGTH_SEC = 1

/** Where a paused player stands. A marked item stands at the place that it was marked at. */
export const restingSec = (item: LoadedItem) => positionOfPlace(item, item.memory.place)

/**
 * A kill in mid-play leaves a place whose file was not noted. It was heard among the files as last known here,
 * unlike another device's, which may count on a newer set of them.
 */
export function placeOnLoading(timelines: Timelines, memory: FileMemory, { row }: Facts): FilePlace {
  const place = placeFor(memory, row?.positionSec ?? 0)
  const isOwn =
    memory.fullest.fileCount > 0 && !overtakingConflict(row) && !hasLostAudio(memory, timelines.stated)
  if (place.inFile || !isOwn || place.savedSec >= timelines.stated.durationSec) return place
  return { ...filePlaceAt(timelines, toRealSec(timelines, place.savedSec)), savedSec: place.savedSec }
}

export const isPastEnd = (item: LoadedItem, positionSec = item.positionSec) =>
  positionSec > item.real.durationSec + SAME_LENGTH_SEC

/** Where Play starts. A rewind stays inside the chapter, and spares a place that the listener has yet to hear. */
export function resumeSec(item: LoadedItem, { row, settings, serverNowMs, skips }: Facts): number {
  const startSec = contentStartSec(item, skips)
  const fromSec = restingSec(item)
  if (!row || isMarkedFinished(row) || (fromSec === 0 && !item.isPlaceChosen)) return startSec
  const isExact = overtakingConflict(row) || showsAsFinished(row) || isPastEnd(item, fromSec)
  if (isExact || !settings.smartRewind) return fromSec
  const bySec = REWINDS.find(({ afterMs }) => serverNowMs - row.updatedAtMs >= afterMs)?.bySec ?? 0
  const chapterStartSec = Math.min(chapterAt(item.real.chapters, fromSec)?.startSec ?? 0, fromSec)
  return Math.max(fromSec - bySec, chapterStartSec, fromSec < startSec ? 0 : startSec)
}

/** What to do about another device's newer place. With no place of our own there is nothing to choose. */
export function conflictAnswer(
  by: PlayRequest['by'],
  { row, inForeground }: Facts,
): 'none' | 'ask' | 'follow' {
  const conflict = overtakingConflict(row)
  if (!conflict) return 'none'
  return conflict.here && by === 'screen' && inForeground ? 'ask' : 'follow'
}

/** Whether the saved place lies in audio that the item has lost. */
export function isPlaceMissing(item: LoadedItem, { row }: Facts): boolean {
  if (isMarkedFinished(row) || !hasLostAudio(item.memory, item.stated)) return false
  const { place } = item.memory
  return isPastEnd(item) || (place.inFile !== null && fileIndexOf(item, place) === -1)
}

function serverHasMore({ download, server }: Versions): boolean {
  return download !== null && server !== null && server.durationSec > download.durationSec + SAME_LENGTH_SEC
}

/** The download plays for as long as it has the place. After that, the server's longer version goes on. */
export function versionToPlay(item: LoadedItem, { isOnline }: Facts, isAtEnd: boolean) {
  const { download, server } = item.versions
  if (!download || !server || !serverHasMore(item.versions)) return download ?? server ?? item.stated
  const isBeyond = isAtEnd || item.memory.place.savedSec > download.durationSec - SAME_LENGTH_SEC
  const isStreamed = item.stated.durationSec > download.durationSec + SAME_LENGTH_SEC
  const prefersServer = isStreamed ? isBeyond || isOnline : isBeyond && isOnline
  return prefersServer ? server : download
}

/** Why the end of the loaded audio is not the end of the item, or null when it is. */
export function reasonNotToFinish({ versions, stated, memory }: LoadedItem): PlaybackFailure | null {
  const { server, isDownloadChanged } = versions
  const hasMore = server ? server.durationSec > stated.durationSec + SAME_LENGTH_SEC : isDownloadChanged
  if (hasMore) return { kind: 'download-outdated' }
  return hasLostAudio(memory, stated) ? { kind: 'audio-missing' } : null
}

/** The length that progress is measured against, so that what is left of an item never shows as all of it. */
export function wholeLengthSec(item: LoadedItem): number {
  const lostFromSec = hasLostAudio(item.memory, item.stated) ? item.memory.fullest.statedSec : 0
  const onServerSec = serverHasMore(item.versions) ? (item.versions.server?.durationSec ?? 0) : 0
  const isStreamed = item.stated.durationSec >= onServerSec
  return Math.max(toSavedSec(item, item.real.durationSec), lostFromSec, isStreamed ? 0 : onServerSec)
}
