import type { Playable, Track } from '../../model/item'
import { placeAt, positionAt } from '../../model/positions'
import type { AudioPlace } from '../../ports'
import { endOfFileSec, toRealSec, toSavedSec, type Timelines } from '../timelines'
import type { Facts } from '../events'
import { lengthKeyOf } from '../file-memory'
import type { Delivery, SourcePlan } from '../state'

// An MP4 file lists each AAC frame, 43 a second, in 4 bytes, and a player reads that whole list before any sound.
const INDEX_BYTES_PER_SEC = 172
const SLOW_INDEX_BYTES = 4e6

export function largestIndexBytes({ tracks }: Playable): number {
  const indexed = tracks.filter(({ mimeType }) => mimeType === 'audio/mp4')
  return Math.max(0, ...indexed.map(({ durationSec }) => durationSec)) * INDEX_BYTES_PER_SEC
}

export const hasSameFiles = (a: Playable, b: Playable | null) =>
  a.tracks.map(lengthKeyOf).join() === b?.tracks.map(lengthKeyOf).join()

function runAround(fits: boolean[], index: number) {
  if (!fits[index]) return null
  const nextMisfit = fits.indexOf(false, index)
  return {
    firstIndex: fits.lastIndexOf(false, index) + 1,
    lastIndex: (nextMisfit === -1 ? fits.length : nextMisfit) - 1,
  }
}

const formatOf = (track: Track | undefined) => track?.codec ?? track?.mimeType

/**
 * The server joins the files as if all had the first one's codec, and silently drops those that have another.
 * It also cuts each at its stated length. So a transcode is sound only as far as the first such file.
 */
function transcodableFiles({ stated, real }: Timelines): boolean[] {
  const isMisfit = (track: Track, index: number) =>
    formatOf(track) !== formatOf(stated.tracks[0]) ||
    (real.tracks[index]?.durationSec ?? 0) > track.durationSec
  const firstMisfit = stated.tracks.findIndex(isMisfit)
  return stated.tracks.map((_, index) => firstMisfit === -1 || index < firstMisfit)
}

/** The ways to play an item from a place, best first. */
export function plansFor(
  item: Timelines & { positionSec: number },
  isDownloaded: boolean,
  { canDecode, platform, hasNetwork }: Pick<Facts, 'canDecode' | 'platform' | 'hasNetwork'>,
): SourcePlan[] {
  const { stated, real, positionSec } = item
  const { index } = placeAt(real.tracks, positionSec)
  const files = runAround(
    stated.tracks.map(({ mimeType, codec }) => canDecode(mimeType, codec)),
    index,
  )
  const transcode = positionSec > real.durationSec ? null : runAround(transcodableFiles(item), index)
  // The server's segments need no index. A phone reads it anyway: a file is the sturdier source on the move.
  const isSlowToOpen =
    platform === 'desktop' && stated.ref.episodeId === null && largestIndexBytes(stated) > SLOW_INDEX_BYTES
  const streams: Delivery[] = isSlowToOpen ? ['transcode', 'direct'] : ['direct', 'transcode']
  const deliveries: Delivery[] = isDownloaded ? ['local', ...(hasNetwork ? streams : [])] : streams
  return deliveries.flatMap((delivery) => {
    const run = delivery === 'transcode' ? transcode : files
    return run ? [{ delivery, ...run }] : []
  })
}

export function planCovers({ real }: Timelines, plan: SourcePlan, positionSec: number): boolean {
  const { index } = placeAt(real.tracks, positionSec)
  return index >= plan.firstIndex && index <= plan.lastIndex
}

export const planEndSec = ({ real }: Timelines, plan: SourcePlan) => endOfFileSec(real, plan.lastIndex)

/** A transcode is one source, which counts in stated lengths. */
export function toEnginePlace(item: Timelines, plan: SourcePlan, positionSec: number): AudioPlace {
  if (plan.delivery === 'transcode') return { index: 0, offsetSec: toSavedSec(item, positionSec) }
  const { index, offsetSec } = placeAt(item.real.tracks, positionSec)
  return { index: index - plan.firstIndex, offsetSec }
}

export function fromEnginePlace(item: Timelines, plan: SourcePlan, { index, offsetSec }: AudioPlace): number {
  if (plan.delivery === 'transcode') return toRealSec(item, offsetSec)
  return positionAt(item.real.tracks, { index: plan.firstIndex + index, offsetSec })
}
