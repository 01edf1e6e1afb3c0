import type { AudioFile } from '../state/model'
import { type Bytes, joined, onDisk, stampedFrames } from './bytes'
import { silentMp3 } from './mp3'
import { silentMp4 } from './mp4'

const ASF_SIGNATURE = Buffer.from('3026b2758e66cf11a6d900aa0062ce6c', 'hex')

export function audioBytes({ clips, codec, durationSec, kbps, ino }: AudioFile): Bytes {
  if (clips) return onDisk(clips)
  const mark = Number(ino)
  if (codec === 'mp3') return silentMp3(durationSec, kbps, mark)
  if (codec === 'wma')
    return joined(ASF_SIGNATURE, stampedFrames(Buffer.alloc(2000), Math.ceil(durationSec), 0, mark))
  return silentMp4(durationSec, codec, mark)
}
