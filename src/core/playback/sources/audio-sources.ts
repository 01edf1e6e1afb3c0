import type { Connection } from '../../api/connection'
import { trackPath } from '../../api/paths'
import { playlistPath, type Stream } from '../../api/streams'
import type { Playable } from '../../model/item'
import type { AudioSource, MediaSource } from '../../ports'
import { HLS_MIME_TYPE } from '../../ports/audio'
import type { SourcePlan } from '../state'

export const serverFilesOf = (connection: Connection, { ref, tracks }: Playable) =>
  tracks.map((track) => connection.media(trackPath(ref.itemId, track)))

/** `files` has one entry for each of the item's tracks. */
export function fileSources({ tracks }: Playable, files: MediaSource[], plan: SourcePlan): AudioSource[] {
  return tracks
    .flatMap(({ mimeType, durationSec }, index) => {
      const file = files[index]
      return file ? [{ ...file, mimeType, durationSec }] : []
    })
    .slice(plan.firstIndex, plan.lastIndex + 1)
}

export function transcodeSource(connection: Connection, stream: Stream, stated: Playable): AudioSource {
  return {
    ...connection.media(playlistPath(stream)),
    mimeType: HLS_MIME_TYPE,
    durationSec: stated.durationSec,
    fileStartsSec: stated.tracks.map(({ startSec }) => startSec),
  }
}
