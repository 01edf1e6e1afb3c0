import type { Playable } from '../model/item'
import { isDecodable } from '../model/playable'
import type { Ports } from '../ports'

export type Delivery = 'local' | 'direct' | 'transcode'

// An MP4 file lists each AAC frame, 43 a second, in 4 bytes, and a player reads that whole list before any sound.
const INDEX_BYTES_PER_SEC = 172
const SLOW_INDEX_BYTES = 4e6

export function largestIndexBytes({ tracks }: Playable): number {
  const indexed = tracks.filter(({ mimeType }) => mimeType === 'audio/mp4')
  return Math.max(0, ...indexed.map(({ durationSec }) => durationSec)) * INDEX_BYTES_PER_SEC
}

/** The ways to play an item, best first. */
export function deliveriesFor(playable: Playable, downloaded: boolean, ports: Ports): Delivery[] {
  if (!isDecodable(playable, ports.audio)) return ['transcode']
  // The server's segments need no index. A phone reads it anyway: a file is the sturdier source on the move.
  const slowToOpen = ports.device.platform === 'desktop' && largestIndexBytes(playable) > SLOW_INDEX_BYTES
  const streams: Delivery[] =
    slowToOpen && playable.ref.episodeId === null ? ['transcode', 'direct'] : ['direct', 'transcode']
  return downloaded ? ['local', ...streams] : streams
}
