import type { ItemDetail, Track } from '../../model/item'
import { playableOf } from '../../model/playable'
import type { PlayableRef } from '../../model/refs'
import type { Download } from '../contract'

/** What a download consists of. A show is cut down to the one episode. */
export interface Manifest {
  item: ItemDetail
  /** One for each track. */
  fileNames: string[]
  /** By file name, the sizes that turned out to differ from what the server had stored. */
  trueSizesBytes: Record<string, number>
}

export interface AudioFile {
  name: string
  path: string
  track: Track
  trueSizeBytes: number | undefined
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

export function audioFilesOf(
  { ref, folder }: Pick<Download, 'ref' | 'folder'>,
  manifest: Manifest | undefined,
): AudioFile[] {
  if (!manifest) return []
  return tracksOf(manifest.item, ref).map((track, index) => {
    const name = manifest.fileNames[index] ?? ''
    return { name, path: `${folder}/${name}`, track, trueSizeBytes: manifest.trueSizesBytes[name] }
  })
}

export function cutDownTo({ episodeId }: PlayableRef, item: ItemDetail): ItemDetail {
  return { ...item, episodes: item.episodes.filter(({ id }) => id === episodeId) }
}

/** File numbers say nothing here: they all change when a library moves to another disk. */
export function haveSameLengths(here: Track[], there: Track[]): boolean {
  const isClose = ({ durationSec }: Track, index: number) =>
    Math.abs(durationSec - (there[index]?.durationSec ?? 0)) <= SAME_LENGTH_WITHIN_SEC
  return here.length === there.length && here.every(isClose)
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
    item: cutDownTo(ref, item),
    trueSizesBytes: earlier?.trueSizesBytes ?? {},
    fileNames: tracksOf(item, ref).map(
      (track) => known.get(identity(track)) ?? `${newId()}.${EXTENSIONS.get(track.mimeType) ?? 'mp3'}`,
    ),
  }
}

/** Takes the server's words for a complete download, and its chapters too while they fit the audio that is here. */
export function mergeDetails(
  saved: ItemDetail,
  fresh: ItemDetail,
  ref: PlayableRef,
): { item: ItemDetail; onServer: Download['onServer'] } {
  const here = playableOf(saved, ref)
  const there = playableOf(fresh, ref)
  if (!here || !there) return { item: saved, onServer: 'gone' }

  const fits = haveSameLengths(here.tracks, there.tracks)
  const timing = { durationSec: here.durationSec, chapters: fits ? there.chapters : here.chapters }
  const episodes = fresh.episodes
    .filter(({ id }) => id === ref.episodeId)
    .map((episode) => ({ ...episode, ...timing, track: here.tracks[0] ?? null }))
  const item = ref.episodeId === null ? { ...fresh, ...timing, tracks: here.tracks } : { ...fresh, episodes }
  return { item, onServer: fits ? 'same' : 'changed' }
}
