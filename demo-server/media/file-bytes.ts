import type { AudioFile } from './audio-file'
import { audioBytes } from './audio'
import type { Bytes } from './bytes'

export const TAG_BYTES = 128

/** The file as it is on disk: its audio, then any tags that were written to it. */
export function fileBytes(file: AudioFile): Bytes {
  const audio = audioBytes({ ...file, ino: file.copiedFromIno ?? file.ino })
  if (!file.tagBytes) return audio
  const tags = Buffer.alloc(file.tagBytes, 'TAG'.padEnd(TAG_BYTES, '\0'))
  return {
    size: audio.size + tags.length,
    read: (start, end) =>
      Buffer.concat([
        audio.read(Math.min(start, audio.size), Math.min(end, audio.size)),
        tags.subarray(Math.max(0, start - audio.size), Math.max(0, end - audio.size)),
      ]),
  }
}
