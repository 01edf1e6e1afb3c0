import type { AudioFile } from './audio-file'
import { type Bytes, joined, onDisk, stampedFrames } from './bytes'
import { silentMp3, silentMp3Sec } from './mp3'
import { silentMp4, silentMp4Sec } from './mp4'

const ASF_SIGNATURE = Buffer.from('3026b2758e66cf11a6d900aa0062ce6c', 'hex')
const WMA_BYTES_PER_SEC = 2000

export function audioBytes({ clips, codec, durationSec, trueDurationSec, kbps, ino }: AudioFile): Bytes {
  if (clips) return onDisk(clips)
  const mark = Number(ino)
  const lengthSec = trueDurationSec ?? durationSec
  if (codec === 'mp3') return silentMp3(lengthSec, kbps, mark)
  if (codec === 'wma')
    return joined(
      ASF_SIGNATURE,
      stampedFrames(Buffer.alloc(WMA_BYTES_PER_SEC), Math.ceil(lengthSec), 0, mark),
    )
  return silentMp4(lengthSec, codec, mark)
}

export const HEAD_BYTES = 64

/** How long a generated file plays, told from its first bytes and its size. Null for anything else. */
export function measureAudio(head: Buffer, sizeBytes: number): number | null {
  if (head.indexOf(ASF_SIGNATURE) === 0) return (sizeBytes - ASF_SIGNATURE.length) / WMA_BYTES_PER_SEC
  return silentMp3Sec(head, sizeBytes) ?? silentMp4Sec(head)
}
