import type { ItemDetail, Track } from '../model/item'
import { playableOf } from '../model/playable'
import type { PlayableRef } from '../model/refs'
import type { Download } from './contract'

/** What a download consists of. A show is cut down to the one episode. */
export interface Manifest {
  item: ItemDetail
  /** One for each track. */
  fileNames: string[]
}

export interface AudioFile {
  path: string
  track: Track
}

// iOS picks a decoder by the extension.
const EXTENSIONS = new Map([
  ['audio/mp4', 'm4a'],
  ['audio/aac', 'aac'],
  ['audio/ogg', 'ogg'],
  ['audio/flac', 'flac'],
  ['audio/wav', 'wav'],
  ['audio/webm', 'webm'],
  ['audio/amr-wb', 'awb'],
  ['audio/x-aiff', 'aiff'],
  ['audio/x-caf', 'caf'],
  ['audio/x-matroska', 'mka'],
  ['audio/x-ms-wma', 'wma'],
])

const SAME_LENGTH_WITHIN_SEC = 1

export const totalBytesOf = (tracks: Track[]) => tracks.reduce((sum, track) => sum + track.sizeBytes, 0)

const tracksOf = (item: ItemDetail, ref: PlayableRef) => playableOf(item, ref)?.tracks ?? []

export function audioFilesOf({ ref, folder }: Download, manifest: Manifest | undefined): AudioFile[] {
  if (!manifest) return []
  return tracksOf(manifest.item, ref).map((track, index) => ({
    path: `${folder}/${manifest.fileNames[index]}`,
    track,
  }))
}

/** A file that the server has replaced gets a new name, so that its bytes can never join the old one's. */
export function planManifest(
  item: ItemDetail,
  ref: PlayableRef,
  earlier: Manifest | undefined,
  newId: () => string,
): Manifest {
  const identity = (track: Track) => `${track.fileId}/${track.sizeBytes}`
  const known = new Map(
    earlier && tracksOf(earlier.item, ref).map((track, index) => [identity(track), earlier.fileNames[index]]),
  )
  return {
    item: { ...item, episodes: item.episodes.filter(({ id }) => id === ref.episodeId) },
    fileNames: tracksOf(item, ref).map(
      (track) => known.get(identity(track)) ?? `${newId()}.${EXTENSIONS.get(track.mimeType) ?? 'mp3'}`,
    ),
  }
}

/** Takes the server's words for a complete download, and its chapters too while they fit the audio that is here. */
export function refreshKept(
  kept: ItemDetail,
  fresh: ItemDetail,
  ref: PlayableRef,
): { item: ItemDetail; onServer: Download['onServer'] } {
  const here = playableOf(kept, ref)
  const there = playableOf(fresh, ref)
  if (!here || !there) return { item: kept, onServer: 'gone' }

  // File numbers say nothing here: they all change when a library moves to another disk.
  const fits =
    here.tracks.length === there.tracks.length &&
    here.tracks.every(
      (track, index) =>
        Math.abs(track.durationSec - (there.tracks[index]?.durationSec ?? 0)) <= SAME_LENGTH_WITHIN_SEC,
    )
  const timing = { durationSec: here.durationSec, chapters: fits ? there.chapters : here.chapters }
  const episodes = fresh.episodes
    .filter(({ id }) => id === ref.episodeId)
    .map((episode) => ({ ...episode, ...timing, track: here.tracks[0] ?? null }))
  const item = ref.episodeId === null ? { ...fresh, ...timing, tracks: here.tracks } : { ...fresh, episodes }
  return { item, onServer: fits ? 'same' : 'changed' }
}
